import type { PurchaseVerifier } from '../../functions/src/ports';
import { ACCOUNT_TOKEN } from './billingService';
import type { Contract } from './contract';

interface VerifierFixture {
  verifier: PurchaseVerifier;
  /** Buys the yearly plan with `ACCOUNT_TOKEN`, and returns its receipt. */
  purchaseYearlyPlan: () => Promise<string>;
  renewSubscription: () => Promise<unknown>;
  refundSubscription: () => Promise<unknown>;
  /** Fails a renewal's payment, and ends the grace period. */
  putOnHold: () => Promise<unknown>;
  expireSixtyDaysAgo: () => Promise<unknown>;
  disconnectStore: () => Promise<unknown>;
}

export const VERIFIER_CONTRACT: Contract<VerifierFixture> = {
  async 'a receipt resolves to its plan and a future expiry'({ verifier, purchaseYearlyPlan }, expect) {
    const subscription = await verifier.verify(await purchaseYearlyPlan());

    expect(subscription.planId).toBe('y1');
    expect(Date.parse(subscription.expiresAt)).toBeGreaterThan(Date.now());
  },

  async 'a receipt resolves to the account token of its purchase'({ verifier, purchaseYearlyPlan }, expect) {
    expect((await verifier.verify(await purchaseYearlyPlan())).accountToken.toLowerCase()).toBe(ACCOUNT_TOKEN);
  },

  async 'a subscription on hold is not reported as expired'({ verifier, purchaseYearlyPlan, putOnHold }, expect) {
    const receipt = await purchaseYearlyPlan();

    await putOnHold();

    expect((await verifier.verify(receipt)).status).toBe('onHold');
  },

  async 'a receipt still resolves 60 days after its expiry'({ verifier, ...fixture }, expect) {
    const receipt = await fixture.purchaseYearlyPlan();

    await fixture.expireSixtyDaysAgo();

    const result = await verifier.verify(receipt);
    expect(['expired', 'purged']).toContain(result?.status ?? result);
  },

  async 'a receipt that the store never issued resolves to null'({ verifier }, expect) {
    expect(await verifier.verify('forged')).toBeNull();
  },

  async 'a renewal extends the expiry under the same subscription id'(fixture, expect) {
    const receipt = await fixture.purchaseYearlyPlan();
    const original = await fixture.verifier.verify(receipt);

    await fixture.renewSubscription();

    const renewed = await fixture.verifier.verify(receipt);
    expect(renewed.subscriptionId).toBe(original.subscriptionId);
    expect(Date.parse(renewed.expiresAt)).toBeGreaterThan(Date.parse(original.expiresAt));
  },

  async 'the original receipt reports a later refund'({ verifier, purchaseYearlyPlan, refundSubscription }, expect) {
    const receipt = await purchaseYearlyPlan();

    await refundSubscription();

    expect((await verifier.verify(receipt)).status).toBe('refunded');
  },

  async 'verify rejects when the store is unreachable'({ verifier, purchaseYearlyPlan, disconnectStore }, expect) {
    const receipt = await purchaseYearlyPlan();

    await disconnectStore();

    await expect(verifier.verify(receipt)).rejects.toThrow();
  },
};
