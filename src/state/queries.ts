import { ApiRequestError } from '../services/apiResult';
import { handleApiFailure } from './actions/account';
import { verifyStorePurchases } from './actions/entitlement';
import { createTaskQuery } from './createTaskQuery';
import { accountConfirmed } from './slices/session';
import type { AppDispatch, AppThunk } from './types';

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
