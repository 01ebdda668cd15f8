import { queryOptions, skipToken } from '@tanstack/react-query';
import { ApiRequestError } from '../services/apiResult';
import { getAccountQueryKey } from '../services/serverData';
import { handleApiFailure } from './actions/account';
import { verifyStorePurchases } from './actions/entitlement';
import { accountConfirmed } from './slices/session';
import type { AppDispatch, AppThunk } from './types';

/** An idempotent `task` as a query without data, so that react-query schedules it, retries it and tracks its status. */
function createTaskQuery(name: string, uid: string | null, task: (uid: string) => Promise<void>) {
  return queryOptions({
    queryKey: [...getAccountQueryKey(uid), name],
    queryFn: uid === null ? skipToken : () => task(uid).then(() => null),
    // Invalidating a query that has no data would join the run in flight, and start no new one.
    initialData: null,
    staleTime: 0,
  });
}

function syncAccount(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { clock, sync }) => {
    try {
      await sync();
      dispatch(accountConfirmed(clock.now()));
    } catch (error) {
      if (error instanceof ApiRequestError) await dispatch(handleApiFailure(uid, error.failure));
      throw error;
    }
  };
}

export const createSyncQuery = (uid: string | null, dispatch: AppDispatch) =>
  createTaskQuery('sync', uid, (accountUid) => dispatch(syncAccount(accountUid)));

export const createReceiptQuery = (uid: string | null, dispatch: AppDispatch) =>
  createTaskQuery('receipt', uid, (accountUid) => dispatch(verifyStorePurchases(accountUid)));
