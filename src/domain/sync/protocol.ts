import * as v from 'valibot';
import { RECORD_KINDS, RECORD_SCHEMAS, type KindedRecord, type RecordKind } from '../records/kinds';
import { createIntegerSchema } from '../values';

/** The most records in one request. The server writes them in one transaction. */
export const MAX_SYNC_RECORDS = 200;
export const MAX_SYNC_BYTES = 1_000_000;

export const CursorSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);

// Records are checked one by one in `readLists`, so that one bad record never blocks the others.
const LISTS = v.entriesFromList(RECORD_KINDS, v.optional(v.array(v.unknown())));
export type RecordLists = Partial<Record<RecordKind, unknown[]>>;

const RefusalSchema = v.object({ kind: v.picklist(RECORD_KINDS), id: v.nullable(v.string()), reason: v.string() });
export type Refusal = v.InferOutput<typeof RefusalSchema>;

export const SyncRequestSchema = v.object({ ...LISTS, cursor: v.optional(CursorSchema, 0) });
export type SyncRequest = v.InferOutput<typeof SyncRequestSchema>;

/** Holds the server's version of each record that was sent and not refused, and a page of changes since the cursor. */
export const SyncReplySchema = v.object({
  ...LISTS,
  cursor: CursorSchema,
  more: v.boolean(),
  refused: v.array(RefusalSchema),
});
export type SyncReply = v.InferOutput<typeof SyncReplySchema>;

export function toLists(records: readonly KindedRecord[]): RecordLists {
  const lists: RecordLists = {};
  for (const { kind, record } of records) (lists[kind] ??= []).push(record);
  return lists;
}

const IdentifiedSchema = v.object({ id: v.string() });

export function readLists(lists: RecordLists): { records: KindedRecord[]; refused: Refusal[] } {
  const records: KindedRecord[] = [];
  const refused: Refusal[] = [];
  for (const kind of RECORD_KINDS) {
    for (const candidate of lists[kind] ?? []) {
      const parsed = v.safeParse(RECORD_SCHEMAS[kind], candidate, { abortEarly: true });
      if (parsed.success) {
        records.push({ kind, record: parsed.output });
      } else {
        const [issue] = parsed.issues;
        const id = v.is(IdentifiedSchema, candidate) ? candidate.id : null;
        refused.push({ kind, id, reason: `${v.getDotPath(issue) ?? 'record'}: ${issue.message}` });
      }
    }
  }
  return { records, refused };
}

const MAX_BYTES_PER_CHARACTER = 3;

/** As many of the records as one request is sure to hold. */
export function firstBatch(records: readonly KindedRecord[]): KindedRecord[] {
  let room = MAX_SYNC_BYTES / MAX_BYTES_PER_CHARACTER;
  return records.slice(0, MAX_SYNC_RECORDS).filter((record) => (room -= JSON.stringify(record).length) > 0);
}
