import { randomUUID } from 'node:crypto';
import moment from 'moment';
import * as v from 'valibot';
import { SubscriptionSchema as VerifiedSchema } from '../../functions/src/ports';
import type { PlanId } from '../../src/domain/entitlement';

export const TRIAL_DAYS = 7;
const GRACE_DAYS = 6;
export const PLAN_MONTHS: Record<PlanId, number> = { m1: 1, m3: 3, y1: 12 };

/** A store account's one subscription. Its id and receipt outlast renewals and later purchases. */
export const SubscriptionSchema = v.object({ ...VerifiedSchema.entries, receipt: v.string() });
export type Subscription = v.InferOutput<typeof SubscriptionSchema>;
export type SubscriptionStatus = Subscription['status'];

function isRunning({ status }: Subscription): boolean {
  return status !== 'expired' && status !== 'refunded';
}

export function grantsWelcomePrice(held: Subscription | null, planId: PlanId): boolean {
  return planId === 'm1' && !held?.introUsed;
}

/** The subscription with a term of the given kind beginning at `from`. */
export function beginTerm(
  held: Subscription | null,
  status: SubscriptionStatus,
  planId: PlanId,
  from: number,
): Subscription {
  const paidTerm = { months: PLAN_MONTHS[planId] };
  const lengths = {
    trial: { days: TRIAL_DAYS },
    intro: paidTerm,
    active: paidTerm,
    grace: { days: GRACE_DAYS },
    expired: {},
    refunded: {},
  };
  return {
    subscriptionId: held?.subscriptionId ?? randomUUID(),
    receipt: held?.receipt ?? randomUUID(),
    status,
    planId,
    expiresAt: moment.utc(from).add(lengths[status]).toISOString(),
    // The welcome offer is for a first paid term, so any paid term uses it up.
    introUsed: (held?.introUsed ?? false) || status === 'intro' || status === 'active',
  };
}

function beginPaidTerm(held: Subscription, planId: PlanId, from: number): Subscription {
  return beginTerm(held, grantsWelcomePrice(held, planId) ? 'intro' : 'active', planId, from);
}

/** Only a first purchase has a trial. A change of plan leaves the running term as it is. */
export function purchase(held: Subscription | null, planId: PlanId, now: number): Subscription {
  if (!held) return beginTerm(null, 'trial', planId, now);
  return isRunning(held) ? { ...held, planId } : beginPaidTerm(held, planId, now);
}

/** The next paid term, which follows a running one or else begins now. */
export function renew(held: Subscription, now: number): Subscription {
  return beginPaidTerm(held, held.planId, isRunning(held) ? Date.parse(held.expiresAt) : now);
}

/** Terms renew by themselves as time passes, and a grace period runs out. */
export function subscriptionAt(held: Subscription, now: number): Subscription {
  if (!isRunning(held) || now < Date.parse(held.expiresAt)) return held;
  return held.status === 'grace' ? { ...held, status: 'expired' } : subscriptionAt(renew(held, now), now);
}
