import { isSubscribed, type PlanId } from '../../domain/entitlement';
import { hasErrorCode, type ApiFailure } from '../../services/apiResult';
import type { SignInFailure } from '../../services/auth/AuthService';
import type { BillingService } from '../../services/BillingService';
import { createReceiptQuery } from '../queries';
import { selectUid } from '../selectors/learner';
import { purchaseDeferred } from '../slices/session';
import type { AppThunk } from '../types';
import { handleApiFailure, signIn } from './account';
import { fetchEntitlement } from './entitlement';

type VerificationOutcome =
  | 'subscribed'
  | 'notSubscribed'
  /** The account's subscription is on hold or paused. */
  | 'suspended'
  /** The store completed the purchase, but the server has not verified it. The receipt query retries. */
  | 'unconfirmed'
  | 'receiptInvalid'
  | 'receiptClaimed'
  | 'serverUnreachable';

export type CheckoutOutcome =
  | VerificationOutcome
  /** The account had a subscription before the checkout, so nothing was charged. */
  | 'alreadySubscribed'
  /** The purchase awaits an approval or a payment. */
  | 'pending'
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
  return runSignedIn((uid) => async (dispatch, _, { api, clock }) => {
    // The store is called only once the server has confirmed that a payment would unlock something new.
    const knownPurchase = await billing.getEntitlement();
    const before = await dispatch(findSubscription(uid, knownPurchase?.receipt));
    if (before === 'subscribed') return 'alreadySubscribed';
    if (before !== 'notSubscribed' && before !== 'receiptInvalid') return before;

    const accountToken = await api.getAccountToken(uid);
    if (!accountToken.ok) return dispatch(handleVerificationFailure(uid, accountToken.failure));

    const purchase = await billing.purchase(planId, accountToken.value);
    switch (purchase.outcome) {
      case 'cancelled':
        return 'cancelled';
      case 'failed':
        return 'storeFailed';
      case 'alreadyOwned':
        return dispatch(restorePurchases(billing));
      case 'pending':
        dispatch(purchaseDeferred(clock.now()));
        return 'pending';
      case 'purchased': {
        const after = await dispatch(verifyEntitlement(uid, purchase.receipt));
        dispatch(invalidateReceipts());
        return after === 'serverUnreachable' ? 'unconfirmed' : after;
      }
    }
  });
}

/** Signs a guest in first. Rejects when `billing` does. */
export function restorePurchases(billing: BillingService): AppThunk<Promise<CheckoutOutcome>> {
  return runSignedIn((uid) => async (dispatch) => {
    const purchase = await billing.restore();
    const outcome = await dispatch(findSubscription(uid, purchase?.receipt));
    dispatch(invalidateReceipts());
    return outcome;
  });
}

/** Runs the receipt query, which finishes purchases and retries until it succeeds. */
export function invalidateReceipts(): AppThunk {
  return (dispatch, getState, { serverData }) =>
    void serverData.queryClient.invalidateQueries(createReceiptQuery(selectUid(getState()), dispatch));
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
    if (!result.ok) return dispatch(handleVerificationFailure(uid, result.failure));
    if (isSubscribed(result.value)) return 'subscribed';
    return result.value.suspension ? 'suspended' : 'notSubscribed';
  };
}

function handleVerificationFailure(uid: string, failure: ApiFailure): AppThunk<Promise<VerificationOutcome>> {
  return async (dispatch) => {
    if (hasErrorCode(failure, 'receipt-invalid')) return 'receiptInvalid';
    if (hasErrorCode(failure, 'receipt-claimed')) return 'receiptClaimed';
    if (hasErrorCode(failure, 'receipt-pending')) return 'unconfirmed';
    await dispatch(handleApiFailure(uid, failure));
    return 'serverUnreachable';
  };
}
