import type { Entitlement } from '../../domain/entitlement';
import { ApiRequestError, hasErrorCode, type ApiFailure, type ApiResult } from '../../services/apiResult';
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
 * Sends the device's receipt if it is new, as after an interrupted purchase, or if the entitlement is due for
 * verification. Rejects if the server neither accepts nor refuses it.
 */
export function verifyDeviceReceipt(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, serverData }) => {
    const isDue = selectIsVerificationDue(getState(), serverData.getEntitlement(uid));
    const purchase = await billing?.getEntitlement();
    if (!purchase || (purchase.receipt === getState().session.checkedReceipt && !isDue)) return;
    const result = await dispatch(fetchEntitlement(uid, purchase.receipt));
    if (!result.ok && !isReceiptRefused(result.failure)) throw new ApiRequestError(result.failure);
  };
}
