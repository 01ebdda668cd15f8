import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** npm runs a script with `sh -c`. Most shells replace themselves with the script, but Debian's stays as its parent. */
async function getNpmPid(): Promise<number> {
  const parentStat = await readFile(`/proc/${process.ppid}/stat`, 'utf8').catch(() => '');
  const shellParentPid = /^\d+ \(sh\) \S (\d+)/.exec(parentStat)?.[1];
  return Number(shellParentPid ?? process.ppid);
}

async function waitForReparenting(): Promise<void> {
  const initialPid = await getNpmPid();
  while ((await getNpmPid()) === initialPid) await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
}

/** Calls `listener` when the npm process that runs this script exits. Killing npm sends the script no signal. */
export function onNpmExit(listener: () => void): void {
  if (process.env.npm_lifecycle_event) void waitForReparenting().then(listener);
}
