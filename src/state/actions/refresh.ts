import { API_QUERY_KEY } from '../../services/queryClient';
import type { AppThunk } from '../types';

/** Syncs, and fetches the catalogue and the entitlement again. Never rejects. */
export function refresh(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { serverData }) =>
    serverData.queryClient.invalidateQueries({ queryKey: API_QUERY_KEY });
}
