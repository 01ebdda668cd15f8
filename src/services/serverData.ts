import { queryOptions, skipToken } from '@tanstack/react-query';
import { EMPTY_CATALOGUE, indexEdition, type Catalogue } from '../domain/catalogue/catalogue';
import { isSubscribed, NO_ENTITLEMENT, type Entitlement } from '../domain/entitlement';
import type { Language } from '../domain/language';
import type { Api, TaggedEdition } from './api';
import { unwrapResult } from './apiResult';
import type { EditionCache } from './editionCache/editionCache';
import { API_QUERY_KEY, createQueryClient, STALE_TIME_MS } from './queryClient';

/** One key serves every language, so the previous edition stays available until the next has arrived. */
const CATALOGUE_KEY = [...API_QUERY_KEY, 'catalogue'];

/** The prefix of the keys of all queries for one account. */
export const getAccountQueryKey = (uid: string | null) => [...API_QUERY_KEY, 'account', uid];
const getEntitlementQueryKey = (uid: string | null) => [...getAccountQueryKey(uid), 'entitlement'];

interface CatalogueData extends TaggedEdition {
  catalogue: Catalogue;
}

function toCatalogueData(tagged: TaggedEdition): CatalogueData {
  return { ...tagged, catalogue: indexEdition(tagged.edition) };
}

/** The queries for the data that only the server writes, and synchronous access to their cached results. */
export function createServerData(api: Api, editionCache: EditionCache) {
  const queryClient = createQueryClient();
  const getCatalogueData = () => queryClient.getQueryData<CatalogueData>(CATALOGUE_KEY);

  async function fetchCatalogue(language: Language, signal: AbortSignal): Promise<CatalogueData> {
    const cached = getCatalogueData();
    const current = unwrapResult(await api.getCatalogue(language, cached));
    if (cached && current === cached) return cached;
    if (!signal.aborted) void editionCache.save(current);
    return toCatalogueData(current);
  }

  return {
    queryClient,
    editionCache,

    createCatalogueQuery: (language: Language) =>
      queryOptions({
        queryKey: CATALOGUE_KEY,
        structuralSharing: false,
        queryFn: ({ signal }) => fetchCatalogue(language, signal),
      }),

    createEntitlementQuery: (uid: string | null) =>
      queryOptions({
        queryKey: getEntitlementQueryKey(uid),
        queryFn: uid === null ? skipToken : async () => unwrapResult(await api.getEntitlement(uid)),
        // A purchase on another device, or a payment fixed in the store, must show on the next return to the app.
        staleTime: ({ state: { data } }) => (data && isSubscribed(data) && data.status !== 'grace' ? STALE_TIME_MS : 0),
      }),

    getCatalogue: () => getCatalogueData()?.catalogue ?? EMPTY_CATALOGUE,

    getEntitlement: (uid: string | null) =>
      queryClient.getQueryData<Entitlement>(getEntitlementQueryKey(uid)) ?? NO_ENTITLEMENT,

    /** Cancels a request in flight, whose response may predate `entitlement`. */
    async setEntitlement(uid: string, entitlement: Entitlement) {
      await queryClient.cancelQueries({ queryKey: getEntitlementQueryKey(uid) });
      queryClient.setQueryData(getEntitlementQueryKey(uid), entitlement);
    },

    restoreEntitlement(uid: string, entitlement: Entitlement) {
      queryClient.setQueryData(getEntitlementQueryKey(uid), entitlement, { updatedAt: 0 });
    },

    async restoreCatalogue() {
      const stored = await editionCache.load();
      if (stored) queryClient.setQueryData(CATALOGUE_KEY, toCatalogueData(stored), { updatedAt: 0 });
    },
  };
}

export type ServerData = ReturnType<typeof createServerData>;
