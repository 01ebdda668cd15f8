import { exchange, type Ledger, type LedgerEntry } from '../../functions/src/sync/exchange';
import type { SyncRequest } from '../../src/domain/sync/protocol';

function memoryLedger(entries: Map<string, LedgerEntry>): Ledger {
  const inOrder = [...entries.values()].sort((a, b) => a.revision - b.revision);
  return {
    revision: inOrder.at(-1)?.revision ?? 0,
    find: async (keys) => keys.flatMap((key) => entries.get(key) ?? []),
    after: async (cursor, limit) => inOrder.filter(({ revision }) => revision > cursor).slice(0, limit),
    put: (key, entry) => entries.set(key, entry),
  };
}

/** The server's own exchange over records in memory. A small `pageSize` makes short histories take several pages. */
export function createMemorySync({ pageSize }: { pageSize?: number } = {}) {
  const accounts = new Map<string, Map<string, LedgerEntry>>();
  // Exchanges take turns, as transactions do.
  let lastTurn: Promise<unknown> = Promise.resolve();

  return (uid: string, request: SyncRequest, now: number) => {
    const entries = accounts.get(uid) ?? new Map<string, LedgerEntry>();
    accounts.set(uid, entries);
    const reply = lastTurn.then(() => exchange(memoryLedger(entries), request, now, pageSize));
    lastTurn = Promise.allSettled([reply]);
    return reply;
  };
}
