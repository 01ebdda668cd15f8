import { DAY_MS } from '../../domain/days';
import { getPremiumAccess, isRenewalDue, type Entitlement } from '../../domain/entitlement';
import type { RootState } from '../rootReducer';
import { selectNow } from './deviceStatus';

/** An Ask to Buy request expires after a day, and StoreKit reports neither that nor a refusal. */
const PENDING_PURCHASE_TTL_MS = DAY_MS;

export const selectPremiumAccess = (state: RootState, entitlement: Entitlement) =>
  getPremiumAccess(entitlement, { now: selectNow(state), latestSeenAt: state.session.latestSeenAt });

/** True when only the server can tell whether the cached `entitlement` still holds. */
export const selectIsVerificationDue = (state: RootState, entitlement: Entitlement) =>
  isRenewalDue(entitlement, selectNow(state)) || selectPremiumAccess(state, entitlement) === 'unverified';

export function selectIsPurchasePending(state: RootState): boolean {
  const { pendingPurchaseAt } = state.session;
  return pendingPurchaseAt !== null && selectNow(state) < pendingPurchaseAt + PENDING_PURCHASE_TTL_MS;
}
