import { RECORD_KINDS, type RecordKind } from '../../domain/records/kinds';
import { deviceKey, learnerKey } from '../../services/storage';
import type { RootState } from '../rootReducer';
import type { Learner } from '../slices/learners';

export const shelfKey = (owner: string, kind: RecordKind, shelf = '') => learnerKey(owner, `${kind}/${shelf}`);
export const attemptKey = (owner: string) => learnerKey(owner, 'attempt');
export const cursorKey = (owner: string) => learnerKey(owner, 'cursor');

type StoredValue = [key: string, value: unknown];

/**
 * The state as stored values, in the order that makes a kill between any two writes harmless: the claim on guest data
 * before that data moves, a log before its attempt is cleared, and the cursor after the records that it has passed.
 */
export function storedValuesOf({ session, settings, downloads, learners }: RootState): Map<string, unknown> {
  return new Map([
    [deviceKey('session'), session],
    ...Object.entries(learners).flatMap(([owner, learner]) => learnerValues(owner, learner)),
    [deviceKey('settings'), settings],
    [deviceKey('downloads'), downloads],
  ]);
}

function learnerValues(owner: string, { shelves, attempt, cursor }: Learner): StoredValue[] {
  return [
    ...RECORD_KINDS.flatMap((kind) =>
      Object.entries(shelves[kind] ?? {}).map(([name, shelf]): StoredValue => [shelfKey(owner, kind, name), shelf]),
    ),
    [attemptKey(owner), attempt],
    [cursorKey(owner), cursor],
  ];
}
