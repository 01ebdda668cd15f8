import which from 'which';

const NAMES = process.env.CHROMIUM ? [process.env.CHROMIUM] : ['chromium', 'chromium-browser', 'google-chrome'];

export const LAUNCH_OPTIONS = {
  executablePath: NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean),
  // No name but the loopback's resolves, so neither a test nor the browser itself can reach another host.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--disable-quic'],
};

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'Europe/Amsterdam' };

export async function chromiumCheck() {
  return LAUNCH_OPTIONS.executablePath ? null : 'Chromium is missing. Put it on PATH, or set CHROMIUM to its program.';
}
