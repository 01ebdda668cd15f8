import { isSubscribed, type PlanId } from '../../domain/entitlement';
import type { SignInFailure } from '../../services/auth/AuthService';
import type { BillingService } from '../../services/BillingService';
import { selectUid } from '../selectors/learner';
import type { AppThunk } from '../types';
import { handleApiFailure, signIn } from './account';

type VerificationOutcome = 'subscribed' | 'notSubscribed' | 'receiptInvalid' | 'receiptClaimed' | 'serverUnreachable';

export type CheckoutOutcome =
  | VerificationOutcome
  /** The account had a subscription before the checkout, so the store was not called. */
  | 'alreadySubscribed'
  /** The store completed the purchase, but the server has not verified it. `refreshEntitlement` retries. */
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

/**
 * Sends the device's receipt, which completes an interrupted purchase and picks up a renewal. Without an accepted
 * receipt it reads the account's entitlement, unless the cached one is younger than `staleTime`.
 */
export function refreshEntitlement(freshness: { staleTime?: number }): AppThunk<Promise<void>> {
  return async (_, getState, { billing, serverData }) => {
    const uid = selectUid(getState());
    const purchase = uid && (await billing?.getEntitlement().catch(() => null));
    if (purchase) {
      const result = await serverData.requestEntitlement(uid, purchase.receipt);
      if (result.ok || result.failure.kind !== 'refused') return;
    }
    await serverData.queryClient.prefetchQuery({ ...serverData.entitlementQuery(uid), ...freshness });
  };
}

/** Signs a guest in first. Rejects when `billing` does. */
export function purchasePlan(billing: BillingService, planId: PlanId): AppThunk<Promise<CheckoutOutcome>> {
  return runSignedIn((uid) => async (dispatch) => {
    // The store is called only once the server has confirmed that a payment would unlock something new.
    const knownPurchase = await billing.getEntitlement();
    const before = await dispatch(findSubscription(uid, knownPurchase?.receipt));
    if (before === 'subscribed') return 'alreadySubscribed';
    if (before === 'serverUnreachable' || before === 'receiptClaimed') return before;

    const purchase = await billing.purchase(planId);
    if (purchase.outcome !== 'purchased') return purchase.outcome === 'failed' ? 'storeFailed' : 'cancelled';

    const after = await dispatch(verifyEntitlement(uid, purchase.receipt));
    return after === 'serverUnreachable' ? 'unconfirmed' : after;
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
  return async (dispatch, _, { serverData }) => {
    const result = await serverData.requestEntitlement(uid, receipt);
    if (result.ok) return isSubscribed(result.value) ? 'subscribed' : 'notSubscribed';

    const { failure } = result;
    if (failure.kind === 'refused' && failure.code === 'receipt-invalid') return 'receiptInvalid';
    if (failure.kind === 'refused' && failure.code === 'receipt-claimed') return 'receiptClaimed';
    await dispatch(handleApiFailure(uid, failure));
    return 'serverUnreachable';
  };
}
