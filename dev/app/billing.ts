import * as v from 'valibot';
import { PLAN_IDS } from '../../src/domain/entitlement';
import type { BillingService, StorePurchase } from '../../src/services/BillingService';
import { parseStored, type KeyValueStorage } from '../../src/services/storage';
import type { StandInClient } from './standInClient';

const PURCHASE_KEY = 'aplomb-dev/purchase';

const PlanSchema = v.object({
  id: v.picklist(PLAN_IDS),
  price: v.string(),
  pricePerMonth: v.string(),
  trialDays: v.number(),
  welcomePrice: v.nullable(v.string()),
});
const PurchaseSchema = v.object({ receipt: v.string() });
const PurchaseResultSchema = v.variant('outcome', [
  v.object({ outcome: v.literal('purchased'), ...PurchaseSchema.entries }),
  v.object({ outcome: v.picklist(['cancelled', 'failed']) }),
]);

/** `language` is the device's, which chooses the currency. */
export function createBilling(
  { call }: StandInClient,
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>,
  language: string | null,
): BillingService {
  const remember = (purchase: StorePurchase | null) => storage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
  return {
    getPlans: () => call({ url: '/store/plans', params: { language } }, v.array(PlanSchema)),
    async purchase(planId) {
      const result = await call({ method: 'POST', url: '/store/purchase', data: { planId } }, PurchaseResultSchema);
      if (result.outcome === 'purchased') await remember(result);
      return result;
    },
    async restore() {
      const purchase = await call({ url: '/store/purchase' }, v.nullable(PurchaseSchema));
      await remember(purchase);
      return purchase;
    },
    getEntitlement: async () => parseStored(PurchaseSchema, await storage.getItem(PURCHASE_KEY)) ?? null,
  };
}
