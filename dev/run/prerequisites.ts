import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import which from 'which';
import { LOOPBACK, PORTS } from '../addresses';
import { Problem } from './command';
import { EMULATOR_PORTS } from './emulators';

/** Says what is wrong, or gives null. */
export type Check = () => Promise<string | null>;

// macOS has a `java` on PATH even with no Java installed, so it has to be run.
const java: Check = async () =>
  (await execa('java', ['-version'], { reject: false })).failed
    ? 'Java is missing. The Firestore emulator needs version 17 or later.'
    : null;

const firebaseCli: Check = async () =>
  (await which('firebase', { nothrow: true }))
    ? null
    : 'The Firebase CLI is missing. Install it with: npm install --global firebase-tools@14';

export function freePort(port: number, user: string): Check {
  return async () => {
    const probe = createServer().listen(port, LOOPBACK);
    try {
      await once(probe, 'listening');
      await once(probe.close(), 'close');
      return null;
    } catch {
      return `Port ${port}, for ${user}, is taken.`;
    }
  };
}

export const BACKEND_CHECKS = [
  java,
  firebaseCli,
  freePort(PORTS.standIns, 'the stand-in server'),
  ...EMULATOR_PORTS.map(({ name, port }) => freePort(port, `the ${name} emulator`)),
];

/** Names everything that is wrong at once. */
export async function requireAll(checks: Check[]): Promise<void> {
  const problems = (await Promise.all(checks.map((check) => check()))).filter((problem) => problem !== null);
  if (problems.length > 0) throw new Problem(['Cannot start:', ...problems].join('\n  '));
}
