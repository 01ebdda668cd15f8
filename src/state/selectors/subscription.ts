import { getPremiumAccess, isRenewalDue, type Entitlement } from '../../domain/entitlement';
import type { RootState } from '../rootReducer';
import { selectNow } from './deviceStatus';

export const selectPremiumAccess = (state: RootState, entitlement: Entitlement) =>
  getPremiumAccess(entitlement, { now: selectNow(state), latestSeenAt: state.session.latestSeenAt });

/** True when only the server can tell whether the cached `entitlement` still holds. */
export const selectIsVerificationDue = (state: RootState, entitlement: Entitlement) =>
  isRenewalDue(entitlement, selectNow(state)) || selectPremiumAccess(state, entitlement) === 'unverified';
