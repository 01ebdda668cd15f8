import * as v from 'valibot';
import { ClassAttemptSchema } from '../../domain/classes/attempt';
import { RECORD_KINDS, type RecordKind } from '../../domain/records/kinds';
import { CursorSchema } from '../../domain/sync/protocol';
import { entrySchema, type Shelf } from '../../domain/sync/replica';
import { parseStored } from '../../services/storage';
import { newLearner, type Learner } from '../slices/learners';
import { attemptKey, cursorKey, shelfKey } from './layout';

export interface ReadValue {
  key: string;
  text: string | null;
  /** All that could be read of it. */
  value: unknown;
  damaged: boolean;
}

/** Makes a learner of their stored values. A damaged record is left out, and the rest of its shelf still opens. */
export function readLearner(
  owner: string,
  stored: readonly (readonly [key: string, text: string | null])[],
): { learner: Learner; values: ReadValue[] } {
  const learner = newLearner();
  const values = stored.flatMap(([key, text]): ReadValue[] => {
    if (key === attemptKey(owner)) {
      const attempt = parseStored(v.nullable(ClassAttemptSchema), text);
      learner.attempt = attempt ?? null;
      return [{ key, text, value: learner.attempt, damaged: attempt === undefined }];
    }
    if (key === cursorKey(owner)) {
      learner.cursor = parseStored(CursorSchema, text) ?? 0;
      return [{ key, text, value: learner.cursor, damaged: false }];
    }
    const kind = RECORD_KINDS.find((candidate) => key.startsWith(shelfKey(owner, candidate)));
    if (!kind) return [];
    const { shelf, damaged } = readShelf(kind, text);
    (learner.shelves[kind] ??= {})[key.slice(shelfKey(owner, kind).length)] = shelf;
    return [{ key, text, value: shelf, damaged }];
  });
  return { learner, values };
}

function readShelf(kind: RecordKind, text: string | null): { shelf: Shelf; damaged: boolean } {
  const candidates = parseStored(v.record(v.string(), v.unknown()), text);
  const schema = entrySchema(kind);
  const shelf: Shelf = {};
  let damaged = candidates === undefined;
  for (const [key, candidate] of Object.entries(candidates ?? {})) {
    const parsed = v.safeParse(schema, candidate);
    if (parsed.success) shelf[key] = parsed.output;
    else damaged = true;
  }
  // Immer skips what is already frozen, which spares launch a walk over every log.
  return { shelf: Object.freeze(shelf), damaged };
}
