import { QueryClient, queryOptions } from '@tanstack/react-query';
import { EMPTY_CATALOGUE, indexEdition, type Catalogue } from '../domain/catalogue/catalogue';
import { EntitlementSchema, NO_ENTITLEMENT, type Entitlement } from '../domain/entitlement';
import type { Language } from '../domain/language';
import { isTransientFailure, type Api, type ApiResult, type TaggedEdition } from './api';
import { loadEdition, saveEdition } from './editionCache';
import { learnerKey, parseStored, type KeyValueStorage } from './storage';

/** How long an answer spares the server another request when the learner comes back to the app. */
const FRESH_MS = 5 * 60 * 1000;

const CATALOGUE_KEY = ['catalogue'];
const entitlementKey = (uid: string | null) => ['entitlement', uid];

interface HeldCatalogue extends TaggedEdition {
  catalogue: Catalogue;
}

function valueOf<Value>(result: ApiResult<Value>): Value {
  if (!result.ok) throw new Error('The server did not answer the query', { cause: result.failure });
  return result.value;
}

/** A copy of server data that could not be saved or read is only fetched again. */
function ignoreFailure(): void {}

/** What the learner cannot change, the catalogue and the entitlement: cached by react-query, and kept for offline use. */
export function createServerData(api: Api, storage: KeyValueStorage) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_MS,
        gcTime: Infinity,
        // Offline, a query must fail rather than pause, so that screens can say so.
        networkMode: 'always',
        retry: false,
        // The store's listeners decide when to ask again, not each screen as it opens.
        refetchOnMount: false,
        retryOnMount: false,
        refetchOnWindowFocus: false,
      },
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  });

  let lastSave = Promise.resolve();
  const heldCatalogue = () => queryClient.getQueryData<HeldCatalogue>(CATALOGUE_KEY);
  const hold = (tagged: TaggedEdition): HeldCatalogue => ({ ...tagged, catalogue: indexEdition(tagged.edition) });

  let lastEntitlementRequest: Promise<unknown> = Promise.resolve();
  const uidsWithUnverifiedReceipt = new Set<string>();

  async function fetchEntitlement(uid: string, receipt?: string): Promise<ApiResult<Entitlement>> {
    const result = await (receipt === undefined ? api.entitlement(uid) : verifyReceipt(uid, receipt));
    if (result.ok) {
      queryClient.setQueryData(entitlementKey(uid), result.value);
      await storage.setItem(learnerKey(uid, 'entitlement'), JSON.stringify(result.value)).catch(ignoreFailure);
    }
    return result;
  }

  async function verifyReceipt(uid: string, receipt: string): Promise<ApiResult<Entitlement>> {
    const result = await api.verifyReceipt(uid, receipt);
    if (!result.ok && isTransientFailure(result.failure)) uidsWithUnverifiedReceipt.add(uid);
    else uidsWithUnverifiedReceipt.delete(uid);
    return result;
  }

  /**
   * Reads and caches the entitlement, after verifying `receipt` if one is given. Requests run in sequence, so that a
   * slow response from before a purchase cannot overwrite the one that confirms it.
   */
  function requestEntitlement(uid: string, receipt?: string): Promise<ApiResult<Entitlement>> {
    const request = lastEntitlementRequest.then(() => fetchEntitlement(uid, receipt));
    lastEntitlementRequest = Promise.allSettled([request]);
    return request;
  }

  return {
    queryClient,

    /** One key serves every language, so the old edition stays until the new one has arrived. */
    catalogueQuery: (language: Language) =>
      queryOptions({
        queryKey: CATALOGUE_KEY,
        structuralSharing: false,
        async queryFn() {
          const held = heldCatalogue();
          const current = valueOf(await api.catalogue(language, held));
          if (held && current === held) return held;
          lastSave = lastSave.then(() => saveEdition(storage, current)).catch(ignoreFailure);
          return hold(current);
        },
      }),

    entitlementQuery: (uid: string | null) =>
      queryOptions({
        queryKey: entitlementKey(uid),
        queryFn: async () => (uid ? valueOf(await requestEntitlement(uid)) : NO_ENTITLEMENT),
      }),

    requestEntitlement,

    /** True when the last receipt sent for `uid` got no verdict, and should be sent again. */
    hasUnverifiedReceipt: (uid: string | null) => uid !== null && uidsWithUnverifiedReceipt.has(uid),

    /** True when the last request for the catalogue, or for the entitlement of `uid`, failed. */
    hasFailedQuery: (uid: string | null) =>
      [CATALOGUE_KEY, entitlementKey(uid)].some((key) => queryClient.getQueryState(key)?.status === 'error'),

    catalogue: () => heldCatalogue()?.catalogue ?? EMPTY_CATALOGUE,

    entitlement: (uid: string | null) => queryClient.getQueryData<Entitlement>(entitlementKey(uid)) ?? NO_ENTITLEMENT,

    async restoreCatalogue() {
      const stored = await loadEdition(storage).catch(ignoreFailure);
      if (stored) queryClient.setQueryData(CATALOGUE_KEY, hold(stored), { updatedAt: 0 });
    },

    async restoreEntitlement(uid: string) {
      const stored = parseStored(EntitlementSchema, await storage.getItem(learnerKey(uid, 'entitlement')));
      if (stored) queryClient.setQueryData(entitlementKey(uid), stored, { updatedAt: 0 });
    },
  };
}

export type ServerData = ReturnType<typeof createServerData>;
