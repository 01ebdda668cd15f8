import isEqual from 'fast-deep-equal';
import { RECORD_KINDS, type LearnerRecord, type RecordKind, type RecordOf } from '../records/kinds';
import { isTombstone } from '../records/mutableRecord';
import {
  applyGuestPolicy,
  getPartitionName,
  getRecordKey,
  mergeRecords,
  type TaggedRecord,
} from '../records/taggedRecord';
import type { Checkpoint } from './checkpoint';

export const SYNC_STATUSES = ['pending', 'synced', 'refused', 'overQuota'] as const;
export type SyncStatus = (typeof SYNC_STATUSES)[number];

/** A record is stored together with its status, so no kill can leave a change saved but not queued. */
export interface RecordEntry {
  record: LearnerRecord;
  status: SyncStatus;
}

/** The entries that are stored as one value, by record key. */
export type RecordPartition = Record<string, RecordEntry>;

/** A device's copy of one learner's records. */
export interface Replica {
  /** By kind, then by partition name. */
  partitions: Partial<Record<RecordKind, Record<string, RecordPartition>>>;
  checkpoint: Checkpoint;
}

export function listPartitions(partitions: Replica['partitions']) {
  return RECORD_KINDS.flatMap((kind) =>
    Object.entries(partitions[kind] ?? {}).map(([name, partition]) => ({ kind, name, partition })),
  );
}

export function listEntries({ partitions }: Replica): (TaggedRecord & RecordEntry)[] {
  return listPartitions(partitions).flatMap(({ kind, partition }) =>
    Object.values(partition).map((entry) => ({ kind, ...entry })),
  );
}

/** The records in one kind's `partitions`, without tombstones. */
export function listLiveRecords<Kind extends RecordKind>(partitions: Replica['partitions'][Kind]): RecordOf<Kind>[] {
  return Object.values<RecordPartition>(partitions ?? {})
    .flatMap((partition) => Object.values(partition))
    .map(({ record }) => record)
    .filter((record) => !isTombstone(record));
}

export function findEntry(replica: Replica, tagged: TaggedRecord): RecordEntry | undefined {
  return replica.partitions[tagged.kind]?.[getPartitionName(tagged)]?.[getRecordKey(tagged)];
}

/** Also finds a tombstone. */
export function findRecordById<Kind extends RecordKind>(
  replica: Replica,
  kind: Kind,
  id: string,
): RecordOf<Kind> | undefined {
  const key = getRecordKey({ kind, record: { id } });
  return Object.values<RecordPartition>(replica.partitions[kind] ?? {}).find((partition) => key in partition)?.[key]
    ?.record;
}

// The functions below mutate `replica`, which is an Immer draft.

export function upsertRecord(replica: Replica, tagged: TaggedRecord, status: SyncStatus): void {
  const entry = { record: tagged.record, status };
  // An unchanged partition keeps its identity, so it is neither saved nor rendered again.
  if (isEqual(findEntry(replica, tagged), entry)) return;
  const partitions = (replica.partitions[tagged.kind] ??= {});
  (partitions[getPartitionName(tagged)] ??= {})[getRecordKey(tagged)] = entry;
}

export function deleteEntry(replica: Replica, tagged: TaggedRecord): void {
  delete replica.partitions[tagged.kind]?.[getPartitionName(tagged)]?.[getRecordKey(tagged)];
}

/** Safe to repeat after a kill. A guest's tombstones are skipped, so they delete nothing from the account. */
export function mergeGuestRecords(replica: Replica, guest: Replica, signedInAt: number): void {
  for (const guestEntry of listEntries(guest)) {
    if (isTombstone(guestEntry.record)) continue;
    const stored = findEntry(replica, guestEntry)?.record;
    upsertRecord(replica, mergeRecords(stored, applyGuestPolicy(guestEntry, signedInAt)), 'pending');
  }
}
