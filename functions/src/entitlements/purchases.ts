import {
  getEntitlementAt,
  isSubscribed,
  isSuspension,
  NO_ENTITLEMENT,
  type Entitlement,
} from '../../../src/domain/entitlement';
import type { AccountPurchases, Purchase } from '../firestore/documents';
import type { Subscription } from '../ports';

/** An account can have several subscriptions, as after a move from one store to the other. The best one counts. */
const MAX_PURCHASE_COUNT = 4;

export const NO_PURCHASES: AccountPurchases = { purchases: [], introUsed: false, accountToken: null };

/** An ended subscription runs again only through a new purchase. */
export function hasEnded({ status }: Subscription): boolean {
  return status === 'expired' || status === 'refunded';
}

/** The entitlement as of the time at which the store reported `subscription`. */
export function toEntitlement({ status, planId, expiresAt, introUsed }: Subscription): Entitlement {
  const term = { planId, expiresAt, introUsed };
  if (isSuspension(status)) return { ...term, status: 'expired', suspension: status };
  return { ...term, status: status === 'refunded' ? 'expired' : status, suspension: null };
}

function sortBestFirst(purchases: readonly Purchase[], now: number): Purchase[] {
  function getRank(purchase: Purchase): number {
    if (isSubscribed(getEntitlementAt(toEntitlement(purchase), now))) return 0;
    return isSuspension(purchase.status) ? 1 : 2;
  }
  return purchases.toSorted((a, b) => getRank(a) - getRank(b) || Date.parse(b.expiresAt) - Date.parse(a.expiresAt));
}

export function computeEntitlement({ purchases, introUsed }: AccountPurchases, now: number): Entitlement {
  const [best] = sortBestFirst(purchases, now);
  return { ...(best ? getEntitlementAt(toEntitlement(best), now) : NO_ENTITLEMENT), introUsed };
}

/** `introUsed` never returns to false. */
export function upsertPurchase(account: AccountPurchases, purchase: Purchase, now: number): AccountPurchases {
  const others = account.purchases.filter(({ subscriptionId }) => subscriptionId !== purchase.subscriptionId);
  return {
    ...account,
    purchases: sortBestFirst([purchase, ...others], now).slice(0, MAX_PURCHASE_COUNT),
    introUsed: account.introUsed || purchase.introUsed,
  };
}

/** Marks the account's purchase of `subscriptionId`, if any, as expired, and drops its receipt. */
export function closePurchase(account: AccountPurchases, subscriptionId: string): AccountPurchases {
  return {
    ...account,
    purchases: account.purchases.map((purchase) =>
      purchase.subscriptionId === subscriptionId ? { ...purchase, status: 'expired', receipt: null } : purchase,
    ),
  };
}
