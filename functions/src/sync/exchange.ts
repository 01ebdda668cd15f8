import { RECORD_KINDS, recordKey, type KindedRecord } from '../../../src/domain/records/kinds';
import {
  MAX_SYNC_RECORDS,
  readLists,
  toLists,
  type SyncReply,
  type SyncRequest,
} from '../../../src/domain/sync/protocol';
import { settle } from '../../../src/domain/sync/versions';
import { ApiError } from '../ApiError';

export const PAGE_SIZE = 500;

export interface LedgerEntry extends KindedRecord {
  revision: number;
}

/** One learner's records, for the length of one exchange, during which nothing else changes them. */
export interface Ledger {
  /** The highest revision of any entry, or 0. */
  revision: number;
  find(keys: string[]): Promise<LedgerEntry[]>;
  /** Lowest revision first. */
  after(revision: number, limit: number): Promise<LedgerEntry[]>;
  /** Replaces the entry with the same key. Called only once all reading is done. */
  put(key: string, entry: LedgerEntry): void;
}

const keyOf = ({ kind, record }: KindedRecord) => recordKey(kind, record.id);

export async function exchange(
  ledger: Ledger,
  request: SyncRequest,
  now: number,
  pageSize = PAGE_SIZE,
): Promise<SyncReply> {
  if (RECORD_KINDS.reduce((count, kind) => count + (request[kind]?.length ?? 0), 0) > MAX_SYNC_RECORDS) {
    throw new ApiError('too-large', `Send at most ${MAX_SYNC_RECORDS} records at once.`);
  }
  const { records: offered, refused } = readLists(request);
  // A cursor that the server never gave, as after a restored backup, would hide every change up to it.
  const cursor = request.cursor > ledger.revision ? 0 : request.cursor;
  const held = offered.length > 0 ? await ledger.find([...new Set(offered.map(keyOf))]) : [];
  const page = cursor < ledger.revision ? await ledger.after(cursor, pageSize) : [];

  const versions = new Map([...page, ...held].map((entry) => [keyOf(entry), entry]));
  let revision = ledger.revision;
  for (const offer of offered) {
    const key = keyOf(offer);
    const before = versions.get(key)?.record;
    const record = settle(before, offer.record, now);
    if (record === before) continue;
    const entry = { kind: offer.kind, record, revision: ++revision };
    versions.set(key, entry);
    ledger.put(key, entry);
  }

  const pageEnd = page.at(-1)?.revision ?? ledger.revision;
  const more = pageEnd < ledger.revision;
  return { ...toLists([...versions.values()]), cursor: more ? pageEnd : revision, more, refused };
}
