import { getEntitlementAt, isSubscribed, NO_ENTITLEMENT, type Entitlement } from '../../../src/domain/entitlement';
import type { Holdings, Purchase } from '../firestore/documents';

/** An account can hold several subscriptions, as after a move from one store to the other. The best one counts. */
const MAX_PURCHASES = 4;

export const NO_HOLDINGS: Holdings = { purchases: [], introUsed: false };

function worthOf({ status, planId, expiresAt, introUsed }: Purchase, now: number): Entitlement {
  return getEntitlementAt({ status: status === 'refunded' ? 'expired' : status, planId, expiresAt, introUsed }, now);
}

function bestFirst(purchases: readonly Purchase[], now: number): Purchase[] {
  const liveness = (purchase: Purchase) => Number(isSubscribed(worthOf(purchase, now)));
  return purchases.toSorted((a, b) => liveness(b) - liveness(a) || Date.parse(b.expiresAt) - Date.parse(a.expiresAt));
}

/** Takes in what the store says now. The welcome offer stays used once it has been. */
export function withNews(held: Holdings, news: Purchase, now: number): Holdings {
  const others = held.purchases.filter(({ subscriptionId }) => subscriptionId !== news.subscriptionId);
  return {
    purchases: bestFirst([news, ...others], now).slice(0, MAX_PURCHASES),
    introUsed: held.introUsed || news.introUsed,
  };
}

export function entitlementOf({ purchases, introUsed }: Holdings, now: number): Entitlement {
  const [best] = bestFirst(purchases, now);
  return { ...(best ? worthOf(best, now) : NO_ENTITLEMENT), introUsed };
}

/** The store last called it live, so if its term is over it may well have renewed. */
export function mayHaveRenewed({ status }: Purchase): boolean {
  return status !== 'expired' && status !== 'refunded';
}
