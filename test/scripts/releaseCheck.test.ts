import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { inRoot, ROOT } from '../../dev/run/paths';
import { ADAPTER_ENTRIES, findAdapterErrors } from '../../scripts/release/adapters';
import { findSettingErrors, SETTING_SCHEMAS } from '../../scripts/release/settings';

const SETTING_NAMES = Object.keys(SETTING_SCHEMAS);
const VALID_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://example.com/api',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'aplomb',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: '2.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '3.apps.googleusercontent.com',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@example.com/1',
  EXPO_PUBLIC_CONTACT_EMAIL: 'hello@example.com',
  EXPO_PUBLIC_WEBSITE_URL: 'https://example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  CONSOLE_MEDIA_URL: 'https://example.com/{id}?token={token}',
  MEDIA_TOKEN_SECRET: 'x'.repeat(32),
};
const DECLARATIONS = `
  declare function createServices(config: object, adapters?: { billing?: object; push?: object | null }): void;
  declare function createFunctions(adapters: { mail: object | null }): void;
`;

function createProject(files) {
  mkdirSync(inRoot('.cache'), { recursive: true });
  const directory = mkdtempSync(inRoot('.cache/release-check-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
    writeFileSync(path.join(directory, name), text);
  }
  return directory;
}

function runCheck({ settings, mailAdapter }) {
  const cwd = createProject({
    '.env': Object.entries(settings)
      .map((entry) => entry.join('='))
      .join('\n'),
    'index.ts': `${DECLARATIONS} createServices({}, { billing: {}, push: {} });`,
    'functions/src/index.ts': `${DECLARATIONS} createFunctions({ mail: ${mailAdapter} });`,
  });
  return execa('node', ['--import=tsx', inRoot('scripts/release/check.ts')], { cwd, reject: false });
}

test('passes when .env has every setting and the entries pass every adapter', async () => {
  expect(await runCheck({ settings: VALID_SETTINGS, mailAdapter: '{}' })).toMatchObject({ exitCode: 0, stderr: '' });
});

test('fails with every missing setting and adapter in one report', async () => {
  const { exitCode, stderr } = await runCheck({ settings: {}, mailAdapter: 'null' });
  expect(exitCode).toBe(1);
  for (const name of SETTING_NAMES) expect(stderr).toContain(`${name} is not set.`);
  expect(stderr).toContain('functions/src/index.ts passes no mail adapter');
});

test.each([
  ['EXPO_PUBLIC_API_URL', 'http://example.com', 'must be an https URL'],
  ['EXPO_PUBLIC_TERMS_URL', 'example.com/terms', 'must be an https URL'],
  ['EXPO_PUBLIC_FIREBASE_API_KEY', ' ', 'is not set'],
  ['EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'demo-project', 'must not be an emulator-only demo- project'],
  ['CONSOLE_MEDIA_URL', 'https://example.com/', 'must contain {id}'],
  ['CONSOLE_MEDIA_URL', 'https://example.com/{id}', 'must contain {token}'],
  ['MEDIA_TOKEN_SECRET', 'x'.repeat(31), 'must have at least 32 characters'],
])('rejects %s=%s', (name, value, message) => {
  expect(findSettingErrors({ ...VALID_SETTINGS, [name]: value })).toEqual([`${name} ${message}.`]);
});

test.each([
  ['createServices({});', ['no billing adapter', 'no push adapter']],
  ['createServices({}, { billing: undefined, push: null });', ['no billing adapter', 'no push adapter']],
  ['const adapters = { push: {} }; createServices({}, { ...adapters });', ['no billing adapter']],
  ['// createServices({}, { billing: {}, push: {} });', ['does not call createServices']],
])('reports the adapters missing from %s', (source, expected) => {
  const file = path.join(createProject({ 'index.ts': DECLARATIONS + source }), 'index.ts');
  expect(findAdapterErrors({ file, factoryName: 'createServices' })).toEqual(
    expected.map((text) => expect.stringContaining(text)),
  );
});

test.each(ADAPTER_ENTRIES)('finds the adapters parameter in the release entry $file', (entry) => {
  expect(findAdapterErrors(entry).join()).not.toContain('does not call');
});

test('checks every variable that the app and the web pages read', async () => {
  const args = ['-rhoE', 'process\\.env\\.(EXPO_PUBLIC|CONSOLE)_\\w+', 'src', 'admin', 'account'];
  const { stdout } = await execa('grep', args, { cwd: ROOT, lines: true });
  expect(SETTING_NAMES).toEqual(expect.arrayContaining(stdout.map((match) => match.split('.').at(-1))));
});

test('docs/releasing.md describes every setting', () => {
  const documentation = readFileSync(inRoot('docs/releasing.md'), 'utf8');
  expect(SETTING_NAMES.filter((name) => !documentation.includes(`\`${name}\``))).toEqual([]);
});
