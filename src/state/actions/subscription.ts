import { isSubscribed, type PlanId } from '../../domain/entitlement';
import { hasErrorCode } from '../../services/apiResult';
import type { SignInFailure } from '../../services/auth/AuthService';
import type { BillingService } from '../../services/BillingService';
import { createReceiptQuery } from '../queries';
import { selectUid } from '../selectors/learner';
import { purchaseStarted } from '../slices/session';
import type { AppThunk } from '../types';
import { handleApiFailure, signIn } from './account';
import { fetchEntitlement } from './entitlement';

type VerificationOutcome = 'subscribed' | 'notSubscribed' | 'receiptInvalid' | 'receiptClaimed' | 'serverUnreachable';

export type CheckoutOutcome =
  | VerificationOutcome
  /** The account had a subscription before the checkout, so the store was not called. */
  | 'alreadySubscribed'
  /** The store completed the purchase, but the server has not verified it. The receipt query retries. */
  | 'unconfirmed'
  | 'cancelled'
  | 'storeFailed'
  | 'signInFailed'
  | 'signInUnavailable';

const SIGN_IN_OUTCOMES: Record<SignInFailure, CheckoutOutcome> = {
  cancelled: 'cancelled',
  failed: 'signInFailed',
  unavailable: 'signInUnavailable',
};

/** Signs a guest in first. Rejects when `billing` does. */
export function purchasePlan(billing: BillingService, planId: PlanId): AppThunk<Promise<CheckoutOutcome>> {
  return runSignedIn((uid) => async (dispatch, _, { serverData }) => {
    // The store is called only once the server has confirmed that a payment would unlock something new.
    const knownPurchase = await billing.getEntitlement();
    const before = await dispatch(findSubscription(uid, knownPurchase?.receipt));
    if (before === 'subscribed') return 'alreadySubscribed';
    if (before === 'serverUnreachable' || before === 'receiptClaimed') return before;

    dispatch(purchaseStarted());
    const purchase = await billing.purchase(planId);
    if (purchase.outcome !== 'purchased') return purchase.outcome === 'failed' ? 'storeFailed' : 'cancelled';

    const after = await dispatch(verifyEntitlement(uid, purchase.receipt));
    if (after !== 'serverUnreachable') return after;
    void serverData.queryClient.invalidateQueries(createReceiptQuery(uid, dispatch));
    return 'unconfirmed';
  });
}

/** Signs a guest in first. Rejects when `billing` does. */
export function restorePurchases(billing: BillingService): AppThunk<Promise<CheckoutOutcome>> {
  return runSignedIn((uid) => async (dispatch) => {
    const purchase = await billing.restore();
    return dispatch(findSubscription(uid, purchase?.receipt));
  });
}

function runSignedIn(
  createCheckout: (uid: string) => AppThunk<Promise<CheckoutOutcome>>,
): AppThunk<Promise<CheckoutOutcome>> {
  return async (dispatch, getState) => {
    const uid = selectUid(getState());
    if (uid !== null) return dispatch(createCheckout(uid));
    const result = await dispatch(signIn());
    return result.ok ? dispatch(createCheckout(result.account.uid)) : SIGN_IN_OUTCOMES[result.failure];
  };
}

/** A refused `receipt` says nothing about the account, which may have subscribed in another store. */
function findSubscription(uid: string, receipt?: string): AppThunk<Promise<VerificationOutcome>> {
  return async (dispatch) => {
    const byReceipt = await dispatch(verifyEntitlement(uid, receipt));
    if (byReceipt !== 'receiptInvalid' && byReceipt !== 'receiptClaimed') return byReceipt;
    const byAccount = await dispatch(verifyEntitlement(uid));
    return byAccount === 'notSubscribed' ? byReceipt : byAccount;
  };
}

function verifyEntitlement(uid: string, receipt?: string): AppThunk<Promise<VerificationOutcome>> {
  return async (dispatch) => {
    const result = await dispatch(fetchEntitlement(uid, receipt));
    if (result.ok) return isSubscribed(result.value) ? 'subscribed' : 'notSubscribed';

    const { failure } = result;
    if (hasErrorCode(failure, 'receipt-invalid')) return 'receiptInvalid';
    if (hasErrorCode(failure, 'receipt-claimed')) return 'receiptClaimed';
    await dispatch(handleApiFailure(uid, failure));
    return 'serverUnreachable';
  };
}
