import { FALLBACK_TIMESTAMP } from '../../../src/domain/records/guestPolicies';
import { clampTimestamps } from '../../../src/domain/records/mutableRecord';
import { mergeRecords, trackChanges, type TaggedRecord } from '../../../src/domain/records/taggedRecord';
import type { SyncRequest } from '../../../src/domain/sync/protocol';
import type { RevisedRecord } from './RecordStore';

/** The version to store when `request` sends `incoming`. */
export function resolveConflict(
  stored: RevisedRecord | undefined,
  incoming: TaggedRecord,
  request: Pick<SyncRequest, 'cursor' | 'commitId'>,
  now: number,
): TaggedRecord {
  // Without the upper limit, a device whose clock is ahead would win against every change until that time.
  const clamped = { kind: incoming.kind, record: clampTimestamps(incoming.record, 0, now) };
  if (!stored) return clamped;

  // Once a guest's choice is stored it is the account's, and so wins against the next guest's.
  const base = clampTimestamps(stored.record, FALLBACK_TIMESTAMP + 1, Infinity);
  // Version 1.0.0 does not track its changes. If it had received `stored`, they are its differences from that.
  const isUntrackedEdit = request.commitId === undefined && stored.revision <= request.cursor;
  return mergeRecords(base, isUntrackedEdit ? trackChanges(base, clamped) : clamped);
}
