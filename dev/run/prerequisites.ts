import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import which from 'which';
import { LOOPBACK, PORTS } from '../addresses';
import { CommandError } from './command';
import { EMULATOR_PORTS } from './emulators';
import { waitForShutdowns } from './shutdown';

/** Resolves to an error message, or to null if the check passes. */
export type Check = () => Promise<string | null>;

// macOS has a `java` on PATH even with no Java installed, so it has to be run.
const checkJava: Check = async () =>
  (await execa('java', ['-version'], { reject: false })).failed
    ? 'Java is missing. The Firestore emulator needs version 17 or later.'
    : null;

const checkFirebaseCli: Check = async () =>
  (await which('firebase', { nothrow: true }))
    ? null
    : 'The Firebase CLI is missing. Install it with: npm install --global firebase-tools@14';

export function createPortCheck(port: number, serviceName: string): Check {
  return async () => {
    const probe = createServer().listen(port, LOOPBACK);
    try {
      await once(probe, 'listening');
      await once(probe.close(), 'close');
      return null;
    } catch {
      return `Port ${port}, for ${serviceName}, is taken.`;
    }
  };
}

export const BACKEND_CHECKS = [
  checkJava,
  checkFirebaseCli,
  createPortCheck(PORTS.standIns, 'the stand-in server'),
  ...EMULATOR_PORTS.map(({ name, port }) => createPortCheck(port, `the ${name} emulator`)),
];

/** Rejects with one error that lists every failed check. */
export async function assertPrerequisites(checks: Check[]): Promise<void> {
  await waitForShutdowns();
  const messages = (await Promise.all(checks.map((check) => check()))).filter((message) => message !== null);
  if (messages.length > 0) throw new CommandError(['Cannot start:', ...messages].join('\n  '));
}
