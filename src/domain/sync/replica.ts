import * as v from 'valibot';
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  recordKey,
  type KindedRecord,
  type LearnerRecord,
  type RecordKind,
  type RecordOf,
} from '../records/kinds';
import { readLists, type SyncReply } from './protocol';
import { toGuestContribution, settle, stampOf } from './versions';

export function entrySchema(kind: RecordKind) {
  return v.object({ record: RECORD_SCHEMAS[kind], status: v.picklist(['pending', 'synced', 'refused']) });
}

/** A record is stored together with its status, so no kill can leave a change saved but out of the queue. */
export type Entry = v.InferOutput<ReturnType<typeof entrySchema>>;

/** The entries that are saved as one value, by record key. */
export type Shelf = Record<string, Entry>;

/** A device's copy of one learner's records. Logs are shelved by month, and each other kind on one shelf. */
export interface Replica {
  shelves: Partial<Record<RecordKind, Record<string, Shelf>>>;
  /** The last server revision that this copy has seen. */
  cursor: number;
}

const ONLY_SHELF = 'all';

function shelfName(record: LearnerRecord): string {
  return 'localDate' in record ? record.localDate.slice(0, 'YYYY-MM'.length) : ONLY_SHELF;
}

function entryFor(replica: Replica, { kind, record }: KindedRecord): Entry | undefined {
  return replica.shelves[kind]?.[shelfName(record)]?.[recordKey(kind, record.id)];
}

function entriesOf(shelves: Record<string, Shelf> = {}): Entry[] {
  return Object.values(shelves).flatMap((shelf) => Object.values(shelf));
}

/** The records on one kind's shelves that have not been removed. */
export function liveRecords<Kind extends RecordKind>(shelves: Replica['shelves'][Kind]): RecordOf<Kind>[] {
  return entriesOf(shelves)
    .map(({ record }) => record)
    .filter((record) => !('deletedAt' in record));
}

/** The present version of a record that can change, also when it has been removed. */
export function versionOf(replica: Replica, kind: Exclude<RecordKind, 'logs'>, id: string): LearnerRecord | undefined {
  return replica.shelves[kind]?.[ONLY_SHELF]?.[recordKey(kind, id)]?.record;
}

export function recordsThatAre(shelves: Replica['shelves'], ...statuses: Entry['status'][]): KindedRecord[] {
  return RECORD_KINDS.flatMap((kind) =>
    entriesOf(shelves[kind])
      .filter(({ status }) => statuses.includes(status))
      .map(({ record }) => ({ kind, record })),
  );
}

// The functions below change the replica in place: the store hands them a draft.

export function shelve(replica: Replica, { kind, record }: KindedRecord, status: Entry['status']): void {
  const shelves = (replica.shelves[kind] ??= {});
  (shelves[shelfName(record)] ??= {})[recordKey(kind, record.id)] = { record, status };
}

/** Adopts the server's versions, except where the learner has changed a record that the server has yet to see. */
export function adoptReply(replica: Replica, sent: readonly KindedRecord[], reply: SyncReply): void {
  const sentStamps = new Map(sent.map(({ kind, record }) => [recordKey(kind, record.id), stampOf(record)]));
  const hasUnseenChange = (item: KindedRecord) => {
    const entry = entryFor(replica, item);
    const sentStamp = sentStamps.get(recordKey(item.kind, item.record.id));
    return entry !== undefined && entry.status !== 'synced' && stampOf(entry.record) !== sentStamp;
  };

  const refusedKeys = new Set(reply.refused.map(({ kind, id }) => recordKey(kind, id ?? '')));
  for (const item of sent) {
    const refused = refusedKeys.has(recordKey(item.kind, item.record.id));
    if (refused && !hasUnseenChange(item)) shelve(replica, item, 'refused');
  }
  for (const item of readLists(reply).records) {
    if (!hasUnseenChange(item)) shelve(replica, item, 'synced');
  }
  replica.cursor = reply.cursor;
}

/** Safe to repeat, which is how a move that was cut short is finished. */
export function absorbGuest(account: Replica, guest: Replica): void {
  for (const { kind, record } of recordsThatAre(guest.shelves, 'pending')) {
    const held = entryFor(account, { kind, record })?.record;
    const kept = settle(held, toGuestContribution(kind, record), Infinity);
    if (kept !== held) shelve(account, { kind, record: kept }, 'pending');
  }
}
