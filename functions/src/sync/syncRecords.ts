import type { SyncRequest, SyncResponse } from '../../../src/domain/sync/protocol';
import { withAccount, type Account } from '../accounts/account';
import type { Backend, Caller } from '../backend';
import { exchangeRecords } from './exchange';
import { createFirestoreRecordStore } from './firestoreRecordStore';
import { getUnsyncedPreferences, type ProfilePreferences } from './profilePreferences';

function runExchange(backend: Backend, account: Account, request: SyncRequest): Promise<SyncResponse> {
  return exchangeRecords(createFirestoreRecordStore(backend, account), request, backend.now());
}

/** Writes the preference records for a language or level that was set on the user's document. */
export async function syncProfilePreferences(
  backend: Backend,
  account: Account,
  changes: Partial<ProfilePreferences> = {},
): Promise<void> {
  const preferences = getUnsyncedPreferences(account.user, backend.now(), changes);
  await runExchange(backend, account, { cursor: account.user.revision, preferences });
}

export async function syncRecords(backend: Backend, caller: Caller, request: SyncRequest): Promise<SyncResponse> {
  const response = await withAccount(backend, caller, async (account) => {
    if (getUnsyncedPreferences(account.user, backend.now()).length === 0) return runExchange(backend, account, request);
    await syncProfilePreferences(backend, account);
    return null;
  });
  // A transaction cannot read after it has written, so the exchange may need a second one.
  return response ?? withAccount(backend, caller, (account) => runExchange(backend, account, request));
}
