import { syncAccount } from './actions/account';
import { verifyStorePurchases } from './actions/entitlement';
import { createTaskQuery } from './createTaskQuery';
import type { AppDispatch } from './types';

export const createSyncQuery = (uid: string | null, dispatch: AppDispatch) =>
  createTaskQuery('sync', uid, (accountUid) => dispatch(syncAccount(accountUid)));

export const createReceiptQuery = (uid: string | null, dispatch: AppDispatch) =>
  createTaskQuery('receipt', uid, (accountUid) => dispatch(verifyStorePurchases(accountUid)));
