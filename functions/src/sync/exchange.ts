import { isDeepStrictEqual } from 'node:util';
import { getRecordKey } from '../../../src/domain/records/taggedRecord';
import { toRecordLists, type SyncRequest, type SyncResponse } from '../../../src/domain/sync/protocol';
import { appendCommitId } from './commitIds';
import { addUsage, createQuotaRefusal, exceedsQuota } from './quota';
import type { RecordStore } from './RecordStore';
import { resolveConflict } from './resolveConflict';
import { validateRecords } from './validateRecords';

export const PAGE_SIZE = 500;
const REVISIONS_PER_MS = 1000;

/** Revisions follow the clock, so that a write after a restored backup is still ahead of every cursor. */
function getNextRevision(revision: number, now: number): number {
  return Math.max(revision + 1, now * REVISIONS_PER_MS);
}

/** Merges the records of `request` into `store`, and returns their stored versions with one page of other changes. */
export async function exchangeRecords(
  store: RecordStore,
  request: SyncRequest,
  now: number,
  pageSize = PAGE_SIZE,
): Promise<SyncResponse> {
  const { records: incomingRecords, refused } = validateRecords(request);
  const { state } = store;
  const { commitId } = request;
  const reset = commitId !== undefined && !state.commitIds.some((id) => id === commitId);
  const cursor = reset || request.cursor > state.revision ? 0 : request.cursor;

  const keys = [...new Set(incomingRecords.map(getRecordKey))];
  const storedRecords = keys.length > 0 ? await store.findByKeys(keys) : [];
  const page = cursor < state.revision ? await store.listAfter(cursor, pageSize) : [];
  const recordsByKey = new Map([...page, ...storedRecords].map((stored) => [getRecordKey(stored), stored]));

  let { revision, usage, commitIds } = state;
  for (const incoming of incomingRecords) {
    const stored = recordsByKey.get(getRecordKey(incoming));
    const merged = resolveConflict(stored, incoming, { cursor, commitId }, now);
    if (isDeepStrictEqual(merged.record, stored?.record)) continue;
    const nextUsage = addUsage(usage, merged, stored?.record);
    if (exceedsQuota(merged.kind, usage, nextUsage)) {
      refused.push(createQuotaRefusal(merged));
    } else {
      usage = nextUsage;
      revision = getNextRevision(revision, now);
      recordsByKey.set(getRecordKey(merged), { ...merged, revision });
    }
  }

  const records = [...recordsByKey.values()];
  if (revision > state.revision) {
    commitIds = appendCommitId(commitIds);
    const changedRecords = records.filter((record) => record.revision > state.revision);
    store.commit(changedRecords, { revision, commitIds, usage });
  }

  const pageEnd = page.at(-1)?.revision ?? state.revision;
  const more = pageEnd < state.revision;
  const response = { ...toRecordLists(records), cursor: more ? pageEnd : revision, more, refused };
  return commitId === undefined ? response : { ...response, commitId: commitIds.at(-1) ?? null, reset };
}
