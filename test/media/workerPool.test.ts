import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createWorkerPool } from '../../dev/media/library/workerPool';

const WORKER_SOURCE = `
  import os from 'node:os';
  export default ({ shouldCrash }) => (shouldCrash ? process.kill(process.pid, 'SIGKILL') : os.getPriority());`;

/** Returns a function that runs a task in a worker that reports its CPU priority. */
async function startPool(options) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'aplomb-pool-'));
  const filename = path.join(directory, 'worker.mjs');
  await writeFile(filename, WORKER_SOURCE);
  const pool = createWorkerPool({ processCount: 1, ...options });
  onTestFinished(() => pool.destroy().then(() => rm(directory, { recursive: true })));
  return (task) => pool.run(task, { filename, signal: new AbortController().signal });
}

it('replaces a worker that crashed', async () => {
  const runTask = await startPool();
  await expect(runTask({ shouldCrash: true })).rejects.toThrow('exited');
  expect(await runTask({})).toBe(os.getPriority());
});

it('lowers the CPU priority of a background worker', async () => {
  const runTask = await startPool({ hasLowCpuPriority: true });
  expect(await runTask({})).toBe(os.constants.priority.PRIORITY_LOW);
});
