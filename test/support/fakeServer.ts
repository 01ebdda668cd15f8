import isEqual from 'fast-deep-equal';
import { exchangeRecords } from '../../functions/src/sync/exchange';
import { createEdition } from '../../src/domain/catalogue/edition';
import { getEntitlementAt, NO_ENTITLEMENT } from '../../src/domain/entitlement';
import { createAuthoredCatalogue } from './builders';
import { createMemoryAccount, createMemoryRecordStore } from './memoryRecordStore';

const createSuccess = (value) => ({ ok: true, value });
const cloneAsJson = (value) => JSON.parse(JSON.stringify(value));

export const createFailure = (code, retryAfterMs = undefined) => ({
  ok: false,
  failure: { kind: 'refused', code, retryAfterMs },
});

/** The API in memory, around the server's real sync exchange. */
export function createFakeServer({ published = createAuthoredCatalogue(), pageSize = undefined } = {}) {
  const deletedUids = new Set();
  let idCount = 0;
  let lastExchange = Promise.resolve();

  const requireAccount = (handle) => async (uid, body) =>
    deletedUids.has(uid) ? createFailure('account-deleted') : handle(uid, body);

  /** Exchanges run in series, as transactions do. */
  function runExchange(uid, request) {
    const response = lastExchange.then(() => {
      const account = (server.accounts[uid] ??= createMemoryAccount());
      return exchangeRecords(createMemoryRecordStore(account), cloneAsJson(request), ++server.now, pageSize);
    });
    lastExchange = Promise.allSettled([response]);
    return response.then(cloneAsJson);
  }

  const server = {
    published,
    now: Date.parse('2027-03-01T08:00:00Z'),
    /** The synced records, by uid. */
    accounts: {},
    /** By uid. */
    entitlements: new Map(),
    /** The entitlement that each genuine receipt grants. */
    receipts: new Map(),
    /** The uid that has claimed each receipt. */
    receiptOwners: new Map(),
    verifierAvailable: true,

    newId: () => `id-${++idCount}`,
    /** An account's name is its uid, until it is deleted and created again. */
    getUid: (account) => (deletedUids.has(account) ? server.getUid(`${account}-again`) : account),

    /** Returns the function that restores the backup. */
    createBackup() {
      const backup = cloneAsJson(server.accounts);
      return () => void (server.accounts = cloneAsJson(backup));
    },

    async getCatalogue(language, cached) {
      const edition = createEdition(server.published, language);
      return createSuccess(isEqual(cached?.edition, edition) ? cached : { edition, etag: null });
    },
    sync: requireAccount(async (uid, request) => createSuccess(await runExchange(uid, request))),
    getEntitlement: requireAccount((uid) =>
      createSuccess(getEntitlementAt(server.entitlements.get(uid) ?? NO_ENTITLEMENT, server.now)),
    ),
    verifyReceipt: requireAccount((uid, receipt) => {
      if (!server.verifierAvailable) return createFailure('unavailable');
      if (!server.receipts.has(receipt)) return createFailure('receipt-invalid');
      if ((server.receiptOwners.get(receipt) ?? uid) !== uid) return createFailure('receipt-claimed');
      server.receiptOwners.set(receipt, uid);
      server.entitlements.set(uid, server.receipts.get(receipt));
      return server.getEntitlement(uid);
    }),
    deleteAccount: requireAccount((uid) => createSuccess(void deletedUids.add(uid))),
  };
  return server;
}
