import isEqual from 'fast-deep-equal';
import { getRecordKey, mergeRecords, type TaggedRecord } from '../records/taggedRecord';
import { parseKnownRecords } from './parseKnownRecords';
import type { RefusedRecord, SyncResponse } from './protocol';
import { deleteEntry, findEntry, listEntries, upsertRecord, type Replica, type SyncStatus } from './replica';

export interface SyncExchange {
  sentRecords: readonly TaggedRecord[];
  response: SyncResponse;
  appVersion: string;
}

/** Mutates `replica`. A change that was made after `sentRecords` were sent stays pending. */
export function applySyncResponse(replica: Replica, { sentRecords, response, appVersion }: SyncExchange): void {
  if (response.reset) requeueSyncedRecords(replica);

  const serverRecords = parseKnownRecords(response);
  const serverKeys = new Set(serverRecords.map(getRecordKey));
  for (const sent of sentRecords) {
    if (!isEqual(findEntry(replica, sent)?.record, sent.record)) continue;
    const refusal = response.refused.find(({ kind, id }) => kind === sent.kind && id === sent.record.id);
    // The server's version replaces an accepted record, whose timestamps it may have lowered.
    if (!refusal && serverKeys.has(getRecordKey(sent))) deleteEntry(replica, sent);
    else upsertRecord(replica, sent, getRefusedStatus(refusal));
  }
  for (const serverRecord of serverRecords) applyServerRecord(replica, serverRecord);

  const checkpoint = {
    cursor: response.cursor,
    commitId: response.commitId ?? null,
    appVersion,
    isHistoryLoaded: replica.checkpoint.isHistoryLoaded || !response.more,
  };
  if (!isEqual(replica.checkpoint, checkpoint)) replica.checkpoint = checkpoint;
}

/** Each record that the server still has turns `synced` again when its page arrives. The others are sent. */
function requeueSyncedRecords(replica: Replica): void {
  for (const entry of listEntries(replica)) if (entry.status === 'synced') upsertRecord(replica, entry, 'pending');
}

/** `refusal` is undefined when the server does not know the record's kind. */
function getRefusedStatus(refusal: RefusedRecord | undefined): SyncStatus {
  return refusal?.code === 'over-quota' ? 'overQuota' : 'refused';
}

function applyServerRecord(replica: Replica, serverRecord: TaggedRecord): void {
  const entry = findEntry(replica, serverRecord);
  if (!entry || entry.status === 'synced') return upsertRecord(replica, serverRecord, 'synced');
  const merged = mergeRecords(entry.record, serverRecord);
  upsertRecord(replica, merged, isEqual(merged.record, serverRecord.record) ? 'synced' : entry.status);
}
