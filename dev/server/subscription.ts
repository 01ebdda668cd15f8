import { randomUUID } from 'node:crypto';
import moment from 'moment';
import * as v from 'valibot';
import { SubscriptionSchema as VerifiedSchema, type VerificationResult } from '../../functions/src/ports';
import { DAY_MS } from '../../src/domain/days';
import { isSuspension, PLAN_IDS, type PlanId } from '../../src/domain/entitlement';

export const TRIAL_DAYS = 7;
const GRACE_DAYS = 6;
/** As on Google Play. */
const FINISH_DEADLINE_MS = 3 * DAY_MS;
export const PLAN_MONTHS: Record<PlanId, number> = { m1: 1, m3: 3, y1: 12 };

/** A store account's one subscription. As on the App Store, its id and receipt outlast renewals and later purchases. */
export const SubscriptionSchema = v.object({
  ...VerifiedSchema.entries,
  status: v.picklist([...VerifiedSchema.entries.status.options, 'purged']),
  receipt: v.string(),
  /** The time of the last purchase, until the app finishes it. */
  unfinishedSince: v.nullish(v.number(), null),
});
export type Subscription = v.InferOutput<typeof SubscriptionSchema>;
export type SubscriptionStatus = Subscription['status'];

export const OrderSchema = v.object({ planId: v.picklist(PLAN_IDS), accountToken: v.pipe(v.string(), v.uuid()) });
export type Order = v.InferOutput<typeof OrderSchema>;

function isRunning({ status }: Subscription): boolean {
  return ['trial', 'intro', 'active', 'grace'].includes(status);
}

/** An owned subscription cannot be bought again. */
export function isOwned(subscription: Subscription | null): boolean {
  return subscription !== null && (isRunning(subscription) || isSuspension(subscription.status));
}

export function grantsWelcomePrice(current: Subscription | null, planId: PlanId): boolean {
  return planId === 'm1' && !current?.introUsed;
}

export function beginTerm(
  current: Subscription | null,
  status: SubscriptionStatus,
  planId: PlanId,
  startTime: number,
): Subscription {
  const paidTerm = { months: PLAN_MONTHS[planId] };
  const durations: Partial<Record<SubscriptionStatus, moment.DurationInputObject>> = {
    trial: { days: TRIAL_DAYS },
    intro: paidTerm,
    active: paidTerm,
    grace: { days: GRACE_DAYS },
  };
  const initial = { subscriptionId: randomUUID(), receipt: randomUUID(), accountToken: null, unfinishedSince: null };
  return {
    ...(current && current.status !== 'purged' ? current : initial),
    status,
    planId,
    expiresAt: moment.utc(startTime).add(durations[status]).toISOString(),
    // The welcome offer is for a first paid term, so any paid term uses it up.
    introUsed: (current?.introUsed ?? false) || status === 'intro' || status === 'active',
  };
}

function beginPaidTerm(current: Subscription, planId: PlanId, startTime: number): Subscription {
  return beginTerm(current, grantsWelcomePrice(current, planId) ? 'intro' : 'active', planId, startTime);
}

/** `current` must not be owned. Only a first purchase has a trial. */
export function completeOrder(
  current: Subscription | null,
  { planId, accountToken }: Order,
  now: number,
): Subscription {
  const term = current ? beginPaidTerm(current, planId, now) : beginTerm(null, 'trial', planId, now);
  return { ...term, accountToken, unfinishedSince: now };
}

/** Begins the next paid term, which follows a running one or else begins at `now`. */
export function renewSubscription(current: Subscription, now: number): Subscription {
  return beginPaidTerm(current, current.planId, isRunning(current) ? Date.parse(current.expiresAt) : now);
}

/** As time passes, an unfinished purchase is refunded, terms renew, and a grace period expires. */
export function getSubscriptionAt(current: Subscription, now: number): Subscription {
  if (current.unfinishedSince !== null && now >= current.unfinishedSince + FINISH_DEADLINE_MS)
    return { ...current, status: 'refunded', unfinishedSince: null };
  if (!isRunning(current) || now < Date.parse(current.expiresAt)) return current;
  if (current.status === 'grace') return { ...current, status: 'expired' };
  return getSubscriptionAt(renewSubscription(current, now), now);
}

export function toVerificationResult(subscription: Subscription | null): VerificationResult {
  return subscription?.status === 'purged' ? 'purged' : v.parse(v.nullable(VerifiedSchema), subscription);
}
