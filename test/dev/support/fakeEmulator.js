// Like the Firebase CLI, this program takes time to start, and writes output while it saves its data on SIGTERM.
import { setTimeout as sleep } from 'node:timers/promises';

const STEP_DURATION_MS = 300;
const MAX_LIFETIME_MS = 60_000;

process.on('SIGTERM', async () => {
  console.log('saving');
  await sleep(STEP_DURATION_MS);
  console.log('saved');
  process.exit();
});

console.log('starting');
if (process.env.FAIL_ON_START) process.exit(1);
await sleep(STEP_DURATION_MS);
console.log('ready');
await sleep(MAX_LIFETIME_MS);
