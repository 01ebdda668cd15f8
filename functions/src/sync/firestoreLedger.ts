import type { QuerySnapshot } from 'firebase-admin/firestore';
import { RECORD_SCHEMAS, type LearnerRecord } from '../../../src/domain/records/kinds';
import type { SyncReply, SyncRequest } from '../../../src/domain/sync/protocol';
import { withAccount, type Account } from '../accounts/account';
import type { Backend, Caller } from '../backend';
import { parseStored, type StoredRecord } from '../firestore/documents';
import { records } from '../firestore/layout';
import { exchange, type Ledger, type LedgerEntry } from './exchange';
import { mirror, unsyncedChoices, type Choices } from './mirror';

function entryOf({ kind, revision, json }: StoredRecord): LedgerEntry {
  return { kind, revision, record: parseStored<LearnerRecord>(RECORD_SCHEMAS[kind], json) };
}

const entriesOf = ({ docs }: QuerySnapshot<StoredRecord>) => docs.map((stored) => entryOf(stored.data()));

function ledgerOf({ db }: Backend, account: Account): Ledger {
  const { transaction } = account;
  const shelf = records(db, account.uid);
  return {
    revision: account.user.revision,
    async find(keys) {
      const found = await transaction.getAll(...keys.map((key) => shelf.doc(key)));
      return found.flatMap((stored) => stored.data() ?? []).map(entryOf);
    },
    after: (revision, limit) =>
      transaction.get(shelf.orderBy('revision').startAfter(revision).limit(limit)).then(entriesOf),
    put(key, { kind, revision, record }) {
      transaction.set(shelf.doc(key), { kind, revision, json: JSON.stringify(record) });
      account.user = { ...mirror(account.user, record), revision };
    },
  };
}

/** Turns a language or level that was set on the user's document into the record that every device syncs. */
export async function syncChoices(backend: Backend, account: Account, chosen: Partial<Choices> = {}): Promise<void> {
  const now = backend.now();
  const request = { cursor: account.user.revision, preferences: unsyncedChoices(account.user, now, chosen) };
  await exchange(ledgerOf(backend, account), request, now);
}

export function syncRecords(backend: Backend, caller: Caller, request: SyncRequest): Promise<SyncReply> {
  const answer = (account: Account) => exchange(ledgerOf(backend, account), request, backend.now());
  // A transaction cannot read what it has written, so choices made on the document take one of their own.
  return withAccount(backend, caller, async (account) => {
    if (unsyncedChoices(account.user, backend.now()).length === 0) return answer(account);
    await syncChoices(backend, account);
    return null;
  }).then((reply) => reply ?? withAccount(backend, caller, answer));
}
