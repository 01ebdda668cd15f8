import * as v from 'valibot';
import { RECORD_DESCRIPTORS, type LearnerRecord } from '../../../src/domain/records/kinds';
import { InstantSchema } from '../../../src/domain/values';
import type { StoredRecord } from '../firestore/documents';
import type { RevisedRecord } from './RecordStore';

/** Format 1 accepted logs whose `startedAt` does not exist. */
const UnreadableStartSchema = v.looseObject({
  localDate: v.string(),
  startedAt: v.custom((startedAt) => !v.is(InstantSchema, startedAt)),
});

export function parseStoredRecord({ kind, revision, json }: StoredRecord): RevisedRecord {
  const input: unknown = JSON.parse(json);
  if (kind === 'logs' && v.is(UnreadableStartSchema, input)) input.startedAt = `${input.localDate}T12:00:00.000Z`;
  const record: LearnerRecord = v.parse(RECORD_DESCRIPTORS[kind].schema, input);
  return { kind, revision, record };
}

export function serializeRecord({ kind, revision, record }: RevisedRecord): StoredRecord {
  return { kind, revision, json: JSON.stringify(record) };
}
