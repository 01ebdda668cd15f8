import type { Entitlement } from '../../domain/entitlement';
import { ApiRequestError, hasErrorCode, type ApiFailure, type ApiResult } from '../../services/apiResult';
import type { BillingService } from '../../services/BillingService';
import { selectUid } from '../selectors/learner';
import { selectIsVerificationDue } from '../selectors/subscription';
import { receiptChecked } from '../slices/session';
import type { AppThunk } from '../types';

const isReceiptRefused = (failure: ApiFailure) => hasErrorCode(failure, 'receipt-invalid', 'receipt-claimed');

/** Fetches and caches the entitlement of `uid`. The server verifies `receipt` first, if one is given. */
export function fetchEntitlement(uid: string, receipt?: string): AppThunk<Promise<ApiResult<Entitlement>>> {
  return async (dispatch, getState, { api, serverData }) => {
    const result = await (receipt === undefined ? api.getEntitlement(uid) : api.verifyReceipt(uid, receipt));
    if (selectUid(getState()) !== uid) return result;
    if (result.ok) await serverData.setEntitlement(uid, result.value);
    if (receipt !== undefined && (result.ok || isReceiptRefused(result.failure))) dispatch(receiptChecked(receipt));
    return result;
  };
}

/**
 * Verifies and finishes every unfinished purchase. Then sends the store account's current receipt if it is new, or if
 * the entitlement is due for verification. Rejects if any of this must be tried again.
 */
export function verifyStorePurchases(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, serverData }) => {
    if (!billing) return;
    const isDue = selectIsVerificationDue(getState(), serverData.getEntitlement(uid));
    const unfinishedReceipts = (await billing.getUnfinishedPurchases()).map(({ receipt }) => receipt);
    await Promise.all(unfinishedReceipts.map((receipt) => dispatch(completePurchase(billing, uid, receipt))));

    const receipt = (await billing.getEntitlement())?.receipt;
    if (receipt === undefined || unfinishedReceipts.includes(receipt)) return;
    if (isDue || receipt !== getState().session.checkedReceipt) await dispatch(submitReceipt(uid, receipt));
  };
}

/** The store keeps a purchase unfinished until the server has recorded it, so a kill at any point loses nothing. */
function completePurchase(billing: BillingService, uid: string, receipt: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (await dispatch(submitReceipt(uid, receipt))) await billing.finishPurchase(receipt);
  };
}

/**
 * Resolves to whether the server has recorded the purchase, for `uid` or for the account that owns it. Rejects if the
 * server neither accepts nor refuses `receipt`.
 */
function submitReceipt(uid: string, receipt: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const result = await dispatch(fetchEntitlement(uid, receipt));
    if (result.ok) return true;
    if (!isReceiptRefused(result.failure)) throw new ApiRequestError(result.failure);
    return hasErrorCode(result.failure, 'receipt-claimed');
  };
}
