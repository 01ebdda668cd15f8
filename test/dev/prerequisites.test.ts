import { expect, onTestFinished, test, vi } from 'vitest';
import { BACKEND_CHECKS, createPortCheck, assertPrerequisites } from '../../dev/run/prerequisites';
import { startStandIns } from './standIns';

test('a taken port is named with what needs it, until it is free', async () => {
  const { url, stop } = await startStandIns();
  const { port } = new URL(url);
  const checks = [createPortCheck(Number(port), 'the app')];
  await expect(assertPrerequisites(checks)).rejects.toThrow(`Port ${port}, for the app, is taken.`);
  await stop();
  await expect(assertPrerequisites(checks)).resolves.toBeUndefined();
});

test('every missing program is named at once', async () => {
  vi.stubEnv('PATH', import.meta.dirname);
  onTestFinished(() => void vi.unstubAllEnvs());
  await expect(assertPrerequisites(BACKEND_CHECKS)).rejects.toThrow(/Java is missing.*Firebase CLI is missing/s);
});
