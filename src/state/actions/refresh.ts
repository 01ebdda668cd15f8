import { selectLanguage } from '../selectors/learner';
import type { AppThunk } from '../types';
import { refreshEntitlement } from './subscription';

/** Syncs, and asks again for the catalogue and the entitlement: always, or only where the last answer has gone stale. */
export function refresh(when: 'always' | 'ifStale' = 'always'): AppThunk<Promise<void>> {
  return async (dispatch, getState, { serverData, sync }) => {
    const { queryClient, catalogueQuery } = serverData;
    const freshness = when === 'always' ? { staleTime: 0 } : {};
    await Promise.all([
      queryClient.prefetchQuery({ ...catalogueQuery(selectLanguage(getState())), ...freshness }),
      dispatch(refreshEntitlement(freshness)),
      sync(),
    ]);
  };
}
