import * as v from 'valibot';
import { DAY_MS } from './days';
import { InstantSchema } from './values';

export const PLAN_IDS = ['m1', 'm3', 'y1'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const EntitlementSchema = v.object({
  status: v.picklist(['none', 'trial', 'intro', 'active', 'grace', 'expired']),
  planId: v.nullable(v.picklist(PLAN_IDS)),
  /** In `grace`, the end of the store's own grace period. */
  expiresAt: v.nullable(InstantSchema),
  introUsed: v.boolean(),
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { status: 'none', planId: null, expiresAt: null, introUsed: false };

const OFFLINE_ALLOWANCE_MS = 3 * DAY_MS;

export function isSubscribed({ status }: Pick<Entitlement, 'status'>): boolean {
  return status !== 'none' && status !== 'expired';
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

/** `unverified` means that the subscription may well have renewed: the learner is asked to reconnect, not to buy. */
export type PremiumAccess = 'open' | 'locked' | 'unverified';

/**
 * Access by the server's last answer. A server that can be reached says `expired` on time, so the extra days only
 * ever help a device that is offline.
 */
export function premiumAccess(lastAnswer: Entitlement, now: number): PremiumAccess {
  if (!isSubscribed(lastAnswer)) return 'locked';
  return hasExpired(lastAnswer, now - OFFLINE_ALLOWANCE_MS) ? 'unverified' : 'open';
}
