import type { PurchaseResult, StorePurchase } from '../../src/services/BillingService';
import type { Switches } from '../sandbox';
import { completeOrder, getSubscriptionAt, isOwned, type Order, type Subscription } from './subscription';

interface StoreAccountOptions {
  initialSubscription?: Subscription;
  now: () => number;
  onChange: () => void;
}

/** One buyer's account in the app store. */
export function createStoreAccount({ initialSubscription, now, onChange }: StoreAccountOptions) {
  let stored = initialSubscription ?? null;
  let pendingOrder: Order | null = null;

  const getSubscription = () => stored && getSubscriptionAt(stored, now());

  function setSubscription(subscription: Subscription | null): void {
    stored = subscription;
    pendingOrder = null;
    onChange();
  }

  function chargeOrder(order: Order): StorePurchase {
    const subscription = completeOrder(getSubscription(), order, now());
    setSubscription(subscription);
    return { receipt: subscription.receipt };
  }

  return {
    getSubscription,
    setSubscription,
    getPendingOrder: () => pendingOrder,

    /** What the buyer's devices can see. */
    getPurchases() {
      const subscription = getSubscription();
      const latest = subscription && subscription.status !== 'purged' ? { receipt: subscription.receipt } : null;
      const unfinished = latest && subscription?.unfinishedSince !== null ? [latest] : [];
      return { latest, unfinished, isPending: pendingOrder !== null };
    },

    /** `outcome` applies unless the account already owns a subscription. */
    placeOrder(order: Order, outcome: Switches['purchaseOutcome']): PurchaseResult {
      if (isOwned(getSubscription())) return { outcome: 'alreadyOwned' };
      if (outcome === 'purchased') return { outcome, ...chargeOrder(order) };
      if (outcome === 'pending') pendingOrder = order;
      return { outcome };
    },

    resolvePendingOrder({ isApproved }: { isApproved: boolean }): void {
      if (pendingOrder && isApproved) chargeOrder(pendingOrder);
      pendingOrder = null;
    },

    finishPurchase(receipt: string): void {
      const subscription = getSubscription();
      if (subscription?.receipt === receipt && subscription.unfinishedSince !== null)
        setSubscription({ ...subscription, unfinishedSince: null });
    },
  };
}
