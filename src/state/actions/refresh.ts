import { selectLanguage, selectUid } from '../selectors/learner';
import type { AppThunk } from '../types';

/** Syncs, and asks again for the catalogue and the entitlement: always, or only where the last answer has gone stale. */
export function refresh(when: 'always' | 'ifStale' = 'always'): AppThunk<Promise<void>> {
  return async (_, getState, { serverData, sync }) => {
    const { queryClient, catalogueQuery, entitlementQuery } = serverData;
    const freshness = when === 'always' ? { staleTime: 0 } : {};
    await Promise.all([
      queryClient.prefetchQuery({ ...catalogueQuery(selectLanguage(getState())), ...freshness }),
      queryClient.prefetchQuery({ ...entitlementQuery(selectUid(getState())), ...freshness }),
      sync(),
    ]);
  };
}
