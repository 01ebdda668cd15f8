import isEqual from 'fast-deep-equal';
import { ApiError } from '../../functions/src/ApiError';
import { getEntitlement, redeemReceipt, requirePremium } from '../../functions/src/entitlements/entitlements';
import { ensureAccountToken } from '../../functions/src/entitlements/ownership';
import { exchangeRecords } from '../../functions/src/sync/exchange';
import { createEdition } from '../../src/domain/catalogue/edition';
import { getEntitlementAt, isSubscribed, NO_ENTITLEMENT } from '../../src/domain/entitlement';
import { createAuthoredCatalogue } from './builders';
import { createMemoryBillingDatabase } from './memoryBillingDatabase';
import { createMemoryAccount, createMemoryRecordStore } from './memoryRecordStore';

const createSuccess = (value) => ({ ok: true, value });
const cloneAsJson = (value) => JSON.parse(JSON.stringify(value));

export const createFailure = (code, retryAfterMs = undefined) => ({
  ok: false,
  failure: { kind: 'refused', code, retryAfterMs },
});

/** The API in memory, around the server's real sync exchange and billing rules. */
export function createFakeServer({ published = createAuthoredCatalogue(), pageSize = undefined } = {}) {
  const deletedUids = new Set();
  const billingDatabase = createMemoryBillingDatabase();
  let idCount = 0;
  let mediaTokenCount = 0;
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

  const createBillingRoute = (handle) =>
    requireAccount(async (uid, body) => {
      const context = {
        uid,
        now: () => server.now,
        verify: async (receipt) => (server.verifierAvailable ? server.verifier.verify(receipt) : 'unreachable'),
        readAccount: () => billingDatabase.readAccount(uid),
        runTransaction: billingDatabase.runTransaction,
      };
      try {
        return createSuccess(await handle(context, body));
      } catch (error) {
        if (error instanceof ApiError) return createFailure(error.code);
        throw error;
      }
    });

  const getFixedEntitlement = ({ uid }) =>
    server.entitlements.has(uid) ? getEntitlementAt(server.entitlements.get(uid), server.now) : undefined;

  const server = {
    published,
    now: Date.parse('2027-03-01T08:00:00Z'),
    /** The synced records, by uid. */
    accounts: {},
    /** By uid. An entry overrides the account's purchases. */
    entitlements: new Map(),
    verifier: { verify: async () => null },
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
    getEntitlement: createBillingRoute((context) => getFixedEntitlement(context) ?? getEntitlement(context)),
    getAccountToken: createBillingRoute(ensureAccountToken),
    verifyReceipt: createBillingRoute(redeemReceipt),
    getMediaToken: createBillingRoute(async (context) => {
      if (!isSubscribed(getFixedEntitlement(context) ?? NO_ENTITLEMENT)) await requirePremium(context);
      return `media-token-${++mediaTokenCount}`;
    }),
    deleteAccount: requireAccount((uid) => createSuccess(void deletedUids.add(uid))),
  };
  return server;
}
