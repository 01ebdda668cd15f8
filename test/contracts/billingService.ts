import { PLAN_IDS } from '../../src/domain/entitlement';
import type { BillingService } from '../../src/services/BillingService';
import type { Contract } from './contract';

interface BillingRig {
  /** Signed in to a store account that has never subscribed. */
  billing: BillingService;
  relaunch(): BillingService;
  /** Another device of the same store account. */
  otherDevice(): BillingService;
  endPurchasesAs(outcome: 'cancelled' | 'failed'): Promise<unknown>;
  expireAfterPaidTerm(): Promise<unknown>;
  disconnect(): Promise<unknown>;
}

export const BILLING_CONTRACT: Contract<BillingRig> = {
  async 'offers the three plans, each with its prices'({ billing }, expect) {
    const plans = await billing.getPlans();
    expect(plans.map(({ id }) => id).sort()).toEqual([...PLAN_IDS]);
    for (const { price, pricePerMonth } of plans) {
      expect(price).toMatch(/\d/);
      expect(pricePerMonth).toMatch(/\d/);
    }
  },

  async 'knows of no purchase for a new buyer'({ billing }, expect) {
    expect(await billing.getEntitlement()).toBeNull();
    expect(await billing.restore()).toBeNull();
  },

  async 'still knows of a purchase after a relaunch'({ billing, relaunch }, expect) {
    expect(await billing.purchase('m3')).toEqual({ outcome: 'purchased', receipt: expect.any(String) });
    expect(await relaunch().getEntitlement()).toEqual({ receipt: expect.any(String) });
  },

  async 'restores a purchase on the buyer’s other device, which then knows of it'({ billing, otherDevice }, expect) {
    await billing.purchase('y1');
    const other = otherDevice();
    expect(await other.restore()).toEqual({ receipt: expect.any(String) });
    expect(await other.getEntitlement()).not.toBeNull();
  },

  async 'a cancelled or failed purchase buys nothing and uses up no offer'({ billing, endPurchasesAs }, expect) {
    const offers = await billing.getPlans();
    for (const outcome of ['cancelled', 'failed'] as const) {
      await endPurchasesAs(outcome);
      expect(await billing.purchase('m1')).toEqual({ outcome });
    }
    expect(await billing.restore()).toBeNull();
    expect(await billing.getPlans()).toEqual(offers);
  },

  async 'offers a former subscriber neither a trial nor the welcome price'({ billing, expireAfterPaidTerm }, expect) {
    await billing.purchase('m1');
    await expireAfterPaidTerm();
    expect(await billing.getPlans()).toMatchObject(PLAN_IDS.map(() => ({ trialDays: 0, welcomePrice: null })));
  },

  async 'rejects when the store cannot be reached'({ billing, disconnect }, expect) {
    await disconnect();
    await expect(billing.getPlans()).rejects.toThrow();
    await expect(billing.purchase('m1')).rejects.toThrow();
    await expect(billing.restore()).rejects.toThrow();
  },
};
