// Runs the program described by its JSON argument, and stops it when the IPC channel to the launcher closes. The
// operating system closes that channel however the launcher exits, SIGKILL included.
import { appendFileSync, writeFileSync } from 'node:fs';
import { execa, sendMessage } from 'execa';
import { STOP_SIGNALS } from './command';
import type { Program } from './program';
import { markShutdown, SHUTDOWN_TIMEOUT_MS } from './shutdown';

const { command, args, cwd, env, logFile, readyText } = JSON.parse(process.argv[2] ?? '') as Program;

const stopRequested = new Promise<void>((resolve) => {
  for (const event of ['disconnect', ...STOP_SIGNALS]) process.on(event, resolve);
});
if (!process.connected) process.exit();

writeFileSync(logFile, '');
const child = execa(command, args, {
  cwd,
  env,
  stdin: 'ignore',
  all: true,
  buffer: false,
  reject: false,
  // The default would kill the program 5 seconds after SIGTERM, during its export.
  forceKillAfterDelay: false,
});

const ready = new Promise<void>((resolve) => {
  let recentOutput = '';
  child.all.on('data', (chunk: Buffer) => {
    appendFileSync(logFile, chunk);
    recentOutput = recentOutput.slice(-readyText.length) + String(chunk);
    if (recentOutput.includes(readyText)) resolve();
  });
});

async function stopChild() {
  markShutdown();
  setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  // Signalled during start-up, the Firebase CLI replaces its saved data with an export of the emulators started so far.
  await ready;
  child.kill('SIGTERM');
}

// Sending fails only if the launcher has disconnected, which `stopRequested` handles.
ready.then(() => sendMessage('ready')).catch(() => undefined);
void stopRequested.then(stopChild);

const { shortMessage = '' } = await child;
appendFileSync(logFile, shortMessage);
process.exit();
