import * as v from 'valibot';
import { RECORD_DESCRIPTORS, RECORD_KINDS } from '../../../src/domain/records/kinds';
import type { TaggedRecord } from '../../../src/domain/records/taggedRecord';
import { MAX_SYNC_RECORDS, type RecordLists, type RefusedRecord } from '../../../src/domain/sync/protocol';
import { ApiError } from '../ApiError';

const IdentifiedSchema = v.object({ id: v.string() });

export function validateRecords(lists: RecordLists): { records: TaggedRecord[]; refused: RefusedRecord[] } {
  if (RECORD_KINDS.reduce((count, kind) => count + (lists[kind]?.length ?? 0), 0) > MAX_SYNC_RECORDS) {
    throw new ApiError('too-large', `Send at most ${MAX_SYNC_RECORDS} records at once.`);
  }
  const records: TaggedRecord[] = [];
  const refused: RefusedRecord[] = [];
  for (const kind of RECORD_KINDS) {
    for (const input of lists[kind] ?? []) {
      const result = v.safeParse(RECORD_DESCRIPTORS[kind].schema, input, { abortEarly: true });
      if (result.success) {
        records.push({ kind, record: result.output });
      } else {
        const [issue] = result.issues;
        const id = v.is(IdentifiedSchema, input) ? input.id : null;
        refused.push({ kind, id, code: 'invalid', reason: `${v.getDotPath(issue) ?? 'record'}: ${issue.message}` });
      }
    }
  }
  return { records, refused };
}
