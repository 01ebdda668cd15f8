import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { beforeEach, expect, test, vi } from 'vitest';
import { ROOT } from '../../dev/run/paths';
import { assertPrerequisites } from '../../dev/run/prerequisites';

const CLEAN_RUN_LOG = 'starting\nready\nsaving\nsaved\n';
const LAUNCHER_ARGS = ['--import=tsx', 'test/dev/support/launcher.ts'];

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'aplomb-program-'));
  return () => rmSync(directory, { recursive: true });
});

const startLauncher = (options = {}) =>
  execa('node', [...LAUNCHER_ARGS, directory], { cwd: ROOT, reject: false, ...options });
const readLog = () => readFileSync(path.join(directory, 'output.log'), 'utf8');
const waitForLog = (text) => vi.waitFor(() => expect(readLog()).toContain(text), { timeout: 30_000 });

test.each(['SIGINT', 'SIGKILL'])('%s to the launcher’s process group stops the program cleanly', async (signal) => {
  const launcher = startLauncher({ detached: true });
  await waitForLog('ready');
  process.kill(-launcher.pid, signal);
  await waitForLog('saved');
  expect(readLog()).toBe(CLEAN_RUN_LOG);
});

test('SIGKILL to npm stops the program cleanly', async () => {
  const script = ['node', ...LAUNCHER_ARGS, directory].join(' ');
  const npm = execa('npm', ['exec', '--offline', '--call', script], { cwd: ROOT, reject: false });
  await waitForLog('ready');
  npm.kill('SIGKILL');
  await npm;
  expect(readLog()).toBe(CLEAN_RUN_LOG);
});

test('a program is not signalled before it is ready', async () => {
  const launcher = startLauncher();
  await waitForLog('starting');
  launcher.kill('SIGTERM');
  await launcher;
  expect(readLog()).toBe(CLEAN_RUN_LOG);
});

test('the next start waits until the program of a killed launcher has saved its data', async () => {
  const launcher = startLauncher();
  await waitForLog('ready');
  launcher.kill('SIGKILL');
  await waitForLog('saving');
  await assertPrerequisites([]);
  expect(readLog()).toBe(CLEAN_RUN_LOG);
});

test('a program that exits fails the launcher with the end of its log', async () => {
  const { exitCode, stderr } = await startLauncher({ env: { FAIL_ON_START: '1' } });
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/The fake emulator stopped.*starting/s);
});
