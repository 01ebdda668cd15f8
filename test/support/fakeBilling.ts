import { listPlans } from '../../dev/server/plans';
import { createStoreAccount } from '../../dev/server/storeAccount';
import { beginTerm, toVerificationResult } from '../../dev/server/subscription';

/**
 * A BillingService around the stand-in store's account, whose receipts the fake `server` can verify. Devices that are
 * given the same one share a store account.
 */
export function createFakeBilling(server) {
  const storeAccount = createStoreAccount({ now: () => server.now, onChange: () => {} });
  const listeners = new Set();
  server.verifier = {
    async verify(receipt) {
      const subscription = storeAccount.getSubscription();
      return toVerificationResult(subscription?.receipt === receipt ? subscription : null);
    },
  };

  const billing = {
    purchaseOutcome: 'purchased',
    /** The orders that the store has charged for. */
    charges: [],
    /** Runs after the store has charged, before the app receives the receipt. */
    onCharged: () => {},

    /** Changes the subscription in the store, without telling the app. */
    setStatus: (status) =>
      storeAccount.setSubscription(beginTerm(storeAccount.getSubscription(), status, 'm1', server.now)),
    getSubscription: storeAccount.getSubscription,
    approvePendingOrder() {
      if (storeAccount.getPendingOrder()) billing.charges.push(storeAccount.getPendingOrder());
      storeAccount.resolvePendingOrder({ isApproved: true });
      for (const listener of listeners) listener();
    },

    getPlans: async () => listPlans(storeAccount.getSubscription(), 'en'),
    async purchase(planId, accountToken) {
      const result = storeAccount.placeOrder({ planId, accountToken }, billing.purchaseOutcome);
      if (result.outcome === 'purchased') {
        billing.charges.push({ planId, accountToken });
        await billing.onCharged();
      }
      return result;
    },
    restore: async () => storeAccount.getPurchases().latest,
    getEntitlement: async () => storeAccount.getPurchases().latest,
    getUnfinishedPurchases: async () => storeAccount.getPurchases().unfinished,
    finishPurchase: async (receipt) => storeAccount.finishPurchase(receipt),
    onPurchaseUpdate(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return billing;
}
