import * as v from 'valibot';
import { DAY_MS } from './days';
import { InstantSchema } from './values';

export const PLAN_IDS = ['m1', 'm3', 'y1'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** `onHold` follows a failed payment, and `paused` is the subscriber's choice. The store can resume either. */
export const SUSPENSIONS = ['onHold', 'paused'] as const;
export type Suspension = (typeof SUSPENSIONS)[number];

export const EntitlementSchema = v.object({
  status: v.picklist(['none', 'trial', 'intro', 'active', 'grace', 'expired']),
  planId: v.nullable(v.picklist(PLAN_IDS)),
  /** In `grace`, the end of the store's own grace period. */
  expiresAt: v.nullable(InstantSchema),
  introUsed: v.boolean(),
  /** Why an `expired` subscription that has not ended grants nothing. */
  suspension: v.fallback(v.nullable(v.picklist(SUSPENSIONS)), null),
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  status: 'none',
  planId: null,
  expiresAt: null,
  introUsed: false,
  suspension: null,
};

const OFFLINE_GRACE_MS = 3 * DAY_MS;
/** Allows for a traveller who changes the time instead of the time zone. */
const CLOCK_TOLERANCE_MS = DAY_MS;

export function isSubscribed({ status }: Pick<Entitlement, 'status'>): boolean {
  return status !== 'none' && status !== 'expired';
}

export function isSuspension(status: string): status is Suspension {
  return SUSPENSIONS.some((suspension) => suspension === status);
}

function hasExpired({ expiresAt }: Entitlement, now: number): boolean {
  return expiresAt === null || now > Date.parse(expiresAt);
}

/** The entitlement as the server reports it at a given time. */
export function getEntitlementAt(entitlement: Entitlement, now: number): Entitlement {
  return isRenewalDue(entitlement, now) ? { ...entitlement, status: 'expired' } : entitlement;
}

/** True when the cached term has ended, so that only the server can tell whether it has renewed. */
export function isRenewalDue(entitlement: Entitlement, now: number): boolean {
  return isSubscribed(entitlement) && hasExpired(entitlement, now);
}

/** `unverified` means that the subscription may have renewed, so the learner is asked to reconnect and not to buy. */
export type PremiumAccess = 'open' | 'locked' | 'unverified';

export interface DeviceTime {
  now: number;
  /** The highest value of `now` since the server last reported the entitlement. */
  latestSeenAt: number;
}

/**
 * Access by the cached `entitlement`. A reachable server reports `expired` on time, so the grace period only applies
 * offline. A clock that has been set back cannot show that the term is still running.
 */
export function getPremiumAccess(entitlement: Entitlement, { now, latestSeenAt }: DeviceTime): PremiumAccess {
  if (!isSubscribed(entitlement)) return 'locked';
  if (now < latestSeenAt - CLOCK_TOLERANCE_MS) return 'unverified';
  return hasExpired(entitlement, Math.max(now, latestSeenAt) - OFFLINE_GRACE_MS) ? 'unverified' : 'open';
}
