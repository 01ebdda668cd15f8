import { PLAN_IDS } from '../../src/domain/entitlement';
import type { BillingService } from '../../src/services/BillingService';
import type { Contract } from './contract';

export const ACCOUNT_TOKEN = '0b9f6d2e-5c1a-4e7b-9a3d-8f2c6e4b1a70';

interface BillingFixture {
  /** Signed in to a store account that has never subscribed. */
  billing: BillingService;
  relaunchApp: () => BillingService;
  /** A new install on the same store account. */
  launchOtherDevice: () => BillingService;
  setPurchaseOutcome: (outcome: 'pending' | 'cancelled' | 'failed') => Promise<unknown>;
  approvePendingPurchase: () => Promise<unknown>;
  putOnHold: () => Promise<unknown>;
  expireAfterPaidTerm: () => Promise<unknown>;
  disconnectStore: () => Promise<unknown>;
}

export const BILLING_CONTRACT: Contract<BillingFixture> = {
  async 'offers the three plans, each with its prices'({ billing }, expect) {
    const plans = await billing.getPlans();
    expect(plans.map(({ id }) => id).sort()).toEqual([...PLAN_IDS]);
    for (const { price, pricePerMonth } of plans) {
      expect(price).toMatch(/\d/);
      expect(pricePerMonth).toMatch(/\d/);
    }
  },

  async 'a new buyer has no purchase'({ billing }, expect) {
    expect(await billing.getEntitlement()).toBeNull();
    expect(await billing.restore()).toBeNull();
  },

  async 'a purchase is still unfinished after a relaunch'({ billing, relaunchApp }, expect) {
    expect(await billing.purchase('m3', ACCOUNT_TOKEN)).toEqual({ outcome: 'purchased', receipt: expect.any(String) });
    expect(await relaunchApp().getUnfinishedPurchases()).toEqual([{ receipt: expect.any(String) }]);
  },

  async 'finishPurchase is idempotent'({ billing, relaunchApp }, expect) {
    const { receipt } = await billing.purchase('m3', ACCOUNT_TOKEN);
    await billing.finishPurchase(receipt);
    await billing.finishPurchase(receipt);
    expect(await relaunchApp().getUnfinishedPurchases()).toEqual([]);
  },

  async 'a new install finds a finished purchase without a restore'({ billing, launchOtherDevice }, expect) {
    await billing.finishPurchase((await billing.purchase('y1', ACCOUNT_TOKEN)).receipt);
    expect(await launchOtherDevice().getEntitlement()).toEqual({ receipt: expect.any(String) });
  },

  async 'a new install restores a purchase'({ billing, launchOtherDevice }, expect) {
    await billing.purchase('y1', ACCOUNT_TOKEN);
    expect(await launchOtherDevice().restore()).toEqual({ receipt: expect.any(String) });
  },

  async 'a subscription on hold still has a receipt'({ billing, putOnHold }, expect) {
    await billing.purchase('m1', ACCOUNT_TOKEN);
    await putOnHold();
    expect(await billing.getEntitlement()).toEqual({ receipt: expect.any(String) });
  },

  async 'a running subscription prevents the purchase of another plan'({ billing, launchOtherDevice }, expect) {
    await billing.purchase('m1', ACCOUNT_TOKEN);
    expect(await launchOtherDevice().purchase('y1', ACCOUNT_TOKEN)).toEqual({ outcome: 'alreadyOwned' });
  },

  async 'an unpaid purchase changes nothing'({ billing, setPurchaseOutcome }, expect) {
    const plans = await billing.getPlans();
    for (const outcome of ['cancelled', 'failed', 'pending'] as const) {
      await setPurchaseOutcome(outcome);
      expect(await billing.purchase('m1', ACCOUNT_TOKEN)).toEqual({ outcome });
    }
    expect(await billing.restore()).toBeNull();
    expect(await billing.getUnfinishedPurchases()).toEqual([]);
    expect(await billing.getPlans()).toEqual(plans);
  },

  async 'an approved purchase is unfinished when its update arrives'({ billing, ...fixture }, expect) {
    const update = new Promise((resolve) => billing.onPurchaseUpdate(resolve));
    await fixture.setPurchaseOutcome('pending');
    await billing.purchase('m1', ACCOUNT_TOKEN);
    await fixture.approvePendingPurchase();
    await update;
    expect(await billing.getUnfinishedPurchases()).toHaveLength(1);
  },

  async 'a purchase approved while the app is closed is unfinished at launch'({ billing, ...fixture }, expect) {
    await fixture.setPurchaseOutcome('pending');
    await billing.purchase('m1', ACCOUNT_TOKEN);
    await fixture.approvePendingPurchase();
    expect(await fixture.relaunchApp().getUnfinishedPurchases()).toHaveLength(1);
  },

  async 'offers a former subscriber neither a trial nor the welcome price'({ billing, expireAfterPaidTerm }, expect) {
    await billing.purchase('m1', ACCOUNT_TOKEN);
    await expireAfterPaidTerm();
    expect(await billing.getPlans()).toMatchObject(PLAN_IDS.map(() => ({ trialDays: 0, welcomePrice: null })));
  },

  async 'rejects when the store cannot be reached'({ billing, disconnectStore }, expect) {
    await disconnectStore();
    await expect(billing.getPlans()).rejects.toThrow();
    await expect(billing.purchase('m1', ACCOUNT_TOKEN)).rejects.toThrow();
    await expect(billing.restore()).rejects.toThrow();
  },
};
