import * as v from 'valibot';
import { PLAN_IDS } from '../../src/domain/entitlement';
import { UNPAID_OUTCOMES, type BillingService } from '../../src/services/BillingService';
import type { StandInClient } from './standInClient';

const POLL_INTERVAL_MS = 1000;

const PlanSchema = v.object({
  id: v.picklist(PLAN_IDS),
  price: v.string(),
  pricePerMonth: v.string(),
  trialDays: v.number(),
  welcomePrice: v.nullable(v.string()),
});
const PurchaseSchema = v.object({ receipt: v.string() });
const PurchasesSchema = v.object({
  latest: v.nullable(PurchaseSchema),
  unfinished: v.array(PurchaseSchema),
  isPending: v.boolean(),
});
const PurchaseResultSchema = v.variant('outcome', [
  v.object({ outcome: v.literal('purchased'), ...PurchaseSchema.entries }),
  v.object({ outcome: v.picklist(UNPAID_OUTCOMES) }),
]);

/** `language` is the device's, which chooses the currency. */
export function createBilling({ call }: StandInClient, language: string | null): BillingService {
  const listeners = new Set<() => void>();
  const fetchPurchases = () => call({ url: '/store/purchases' }, PurchasesSchema);
  const fetchLatestPurchase = async () => (await fetchPurchases()).latest;

  /** A real store pushes the result of a pending order. */
  async function pollPendingOrder(): Promise<void> {
    const purchases = await fetchPurchases().catch(() => null);
    if (purchases?.isPending === false) for (const listener of listeners) listener();
    else if (listeners.size > 0) setTimeout(() => void pollPendingOrder(), POLL_INTERVAL_MS);
  }

  return {
    getPlans: () => call({ url: '/store/plans', params: { language } }, v.array(PlanSchema)),
    async purchase(planId, accountToken) {
      const request = { method: 'POST', url: '/store/purchases', data: { planId, accountToken } };
      const result = await call(request, PurchaseResultSchema);
      if (result.outcome === 'pending') void pollPendingOrder();
      return result;
    },
    restore: fetchLatestPurchase,
    getEntitlement: fetchLatestPurchase,
    getUnfinishedPurchases: async () => (await fetchPurchases()).unfinished,
    async finishPurchase(receipt) {
      await call({ method: 'POST', url: '/store/finish', data: { receipt } }, v.unknown());
    },
    onPurchaseUpdate(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
