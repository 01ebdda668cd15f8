import { createSubscription } from './builders';

export const RECEIPT = 'receipt-1';

const PLANS = [
  { id: 'm1', price: '$12.99', pricePerMonth: '$12.99', trialDays: 7, welcomePrice: '$4.99' },
  { id: 'm3', price: '$29.99', pricePerMonth: '$10.00', trialDays: 7, welcomePrice: null },
  { id: 'y1', price: '$79.99', pricePerMonth: '$6.67', trialDays: 7, welcomePrice: null },
];

/** An in-memory BillingService whose receipts the fake `server` accepts. */
export function createFakeBilling(server) {
  const billing = {
    plans: PLANS,
    purchaseOutcome: 'purchased',
    purchasedPlanIds: [],
    /** The purchase that `restore` finds. */
    storePurchase: null,
    /** The purchase that `getEntitlement` returns. */
    devicePurchase: null,
    /** Runs after the store has charged, before the app receives the receipt. */
    onCharged: () => {},

    getPlans: async () => billing.plans,
    async purchase(planId) {
      if (billing.purchaseOutcome !== 'purchased') return { outcome: billing.purchaseOutcome };
      billing.purchasedPlanIds.push(planId);
      server.receipts.set(RECEIPT, createSubscription({ planId }));
      billing.storePurchase = billing.devicePurchase = { receipt: RECEIPT };
      await billing.onCharged();
      return { outcome: 'purchased', receipt: RECEIPT };
    },
    async restore() {
      billing.devicePurchase = billing.storePurchase;
      return billing.storePurchase;
    },
    getEntitlement: async () => billing.devicePurchase,
  };
  return billing;
}
