import { randomBytes } from 'node:crypto';

/** A device that has missed more writes than this gets a reset, which costs it one full exchange. */
export const MAX_COMMIT_IDS = 500;
const COMMIT_ID_BYTES = 6;

export function appendCommitId(commitIds: readonly string[]): string[] {
  return [...commitIds, randomBytes(COMMIT_ID_BYTES).toString('hex')].slice(-MAX_COMMIT_IDS);
}
