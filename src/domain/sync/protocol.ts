import * as v from 'valibot';
import { RECORD_KINDS, type RecordKind } from '../records/kinds';
import type { TaggedRecord } from '../records/taggedRecord';
import { createIntegerSchema, IdSchema } from '../values';

/** The most records in one request. The server writes them in one transaction. */
export const MAX_SYNC_RECORDS = 200;
export const MAX_SYNC_BYTES = 1_000_000;
const MAX_BYTES_PER_CHARACTER = 3;

export const CursorSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
export const CommitIdSchema = v.nullable(IdSchema);

// Records are validated one by one, so that an invalid record never blocks the others.
const RECORD_LIST_ENTRIES = v.entriesFromList(RECORD_KINDS, v.optional(v.array(v.unknown())));
export type RecordLists = Partial<Record<RecordKind, unknown[]>>;

const RefusedRecordSchema = v.object({
  kind: v.picklist(RECORD_KINDS),
  id: v.nullable(v.string()),
  code: v.fallback(v.picklist(['invalid', 'over-quota']), 'invalid'),
  reason: v.string(),
});
export type RefusedRecord = v.InferOutput<typeof RefusedRecordSchema>;

export const SyncRequestSchema = v.object({
  ...RECORD_LIST_ENTRIES,
  cursor: v.optional(CursorSchema, 0),
  /** From the previous response, or null if there was none. Version 1.0.0 omits it. */
  commitId: v.optional(CommitIdSchema),
});
export type SyncRequest = v.InferOutput<typeof SyncRequestSchema>;

/** The lists hold the server's version of each accepted record, and one page of the changes after the cursor. */
export const SyncResponseSchema = v.object({
  ...RECORD_LIST_ENTRIES,
  cursor: CursorSchema,
  more: v.boolean(),
  refused: v.array(RefusedRecordSchema),
  /** Identifies the account's latest write. */
  commitId: v.optional(CommitIdSchema),
  /** The request's `commitId` is not in the account's history, so the server may lack records that it once accepted. */
  reset: v.optional(v.boolean()),
});
export type SyncResponse = v.InferOutput<typeof SyncResponseSchema>;

export function toRecordLists(records: readonly TaggedRecord[]): RecordLists {
  const lists: RecordLists = {};
  for (const { kind, record } of records) (lists[kind] ??= []).push(record);
  return lists;
}

/** The longest prefix of `records` that is certain to fit one request. */
export function takeBatch(records: readonly TaggedRecord[]): TaggedRecord[] {
  let remainingLength = MAX_SYNC_BYTES / MAX_BYTES_PER_CHARACTER;
  return records.slice(0, MAX_SYNC_RECORDS).filter((record) => {
    remainingLength -= JSON.stringify(record).length;
    return remainingLength > 0;
  });
}
