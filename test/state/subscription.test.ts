import { describe, expect, test, vi } from 'vitest';
import { DAY_MS } from '../../src/domain/days';
import { signIn, signOut } from '../../src/state/actions/account';
import { refresh } from '../../src/state/actions/refresh';
import { restorePurchases } from '../../src/state/actions/subscription';
import { createSubscription } from '../support/builders';
import { flushPromises } from '../support/fakeDevice';
import { launchWithBilling } from '../support/launchWithBilling';

const addForgedReceipt = (app) => (app.billing.getEntitlement = async () => ({ receipt: 'forged' }));

describe('purchasePlan', () => {
  test('signs a guest in and completes the purchase', async () => {
    const app = await launchWithBilling({ signedIn: false });
    expect(await app.buyPlan()).toBe('subscribed');
    expect(app.getUid()).toBe('learner');
    expect(app.getEntitlement()).toMatchObject({ status: 'trial', planId: 'm3' });
  });

  test('does not charge a guest who cancels the sign-in', async () => {
    const app = await launchWithBilling({ signedIn: false });
    app.phone.googleAccount = null;
    expect(await app.buyPlan()).toBe('cancelled');
    expect(app.billing.charges).toEqual([]);
  });

  test('does not charge an existing subscriber who signs in', async () => {
    const app = await launchWithBilling({ signedIn: false });
    app.server.entitlements.set('learner', createSubscription());
    expect(await app.buyPlan()).toBe('alreadySubscribed');
    expect(app.billing.charges).toEqual([]);
  });

  test('does not charge while the server cannot be reached', async () => {
    const app = await launchWithBilling();
    app.phone.online = false;
    expect(await app.buyPlan()).toBe('serverUnreachable');
    expect(app.billing.charges).toEqual([]);
  });

  test.each(['onHold', 'paused'])('does not charge while the subscription is %s', async (status) => {
    const app = await launchWithBilling();
    app.billing.setStatus(status);
    expect(await app.buyPlan()).toBe('suspended');
  });

  test('restores a subscription that the device’s cache lacked', async () => {
    const app = await launchWithBilling();
    app.billing.getEntitlement = async () => null;
    app.billing.setStatus('active');
    expect(await app.buyPlan()).toBe('subscribed');
    expect(app.billing.charges).toEqual([]);
  });

  test('is not blocked by a subscription that the store has purged', async () => {
    const app = await launchWithBilling();
    await app.buyPlan();
    app.billing.setStatus('purged');
    expect(await app.buyPlan()).toBe('subscribed');
  });

  test('signs out instead of charging an account that was deleted on another device', async () => {
    const app = await launchWithBilling();
    await app.server.deleteAccount('learner');
    await app.buyPlan();
    expect(app.getUid()).toBeNull();
    expect(app.billing.charges).toEqual([]);
  });

  test('is not blocked by an invalid receipt on the device', async () => {
    const app = await launchWithBilling();
    addForgedReceipt(app);
    expect(await app.buyPlan()).toBe('subscribed');
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['failed', 'storeFailed'],
  ])('unlocks nothing when the store reports "%s"', async (storeOutcome, expected) => {
    const app = await launchWithBilling();
    app.billing.purchaseOutcome = storeOutcome;
    expect(await app.buyPlan()).toBe(expected);
    expect(app.getAccess()).toBe('locked');
  });

  test.each([
    ['forged', 'receiptInvalid', ({ server }) => (server.verifier.verify = async () => null)],
    ['pending', 'unconfirmed', ({ server }) => (server.verifier.verify = async () => 'pending')],
    ['refunded', 'notSubscribed', ({ billing }) => billing.setStatus('refunded')],
  ])('unlocks nothing with a %s receipt', async (_, expected, invalidateReceipt) => {
    const app = await launchWithBilling();
    app.billing.onCharged = () => invalidateReceipt(app);
    expect(await app.buyPlan()).toBe(expected);
    expect(app.getAccess()).toBe('locked');
  });
});

describe('a purchase that the server could not verify', () => {
  async function launchWithUnconfirmedPurchase() {
    const app = await launchWithBilling();
    app.billing.onCharged = () => (app.server.verifierAvailable = false);
    expect(await app.buyPlan()).toBe('unconfirmed');
    expect(app.getAccess()).toBe('locked');
    app.server.verifierAvailable = true;
    return app;
  }

  test('completes at the next launch', async () => {
    const app = await launchWithUnconfirmedPurchase();
    await app.relaunch();
    expect(app.getAccess()).toBe('open');
  });

  test('completes within a minute while the app stays open', async () => {
    const app = await launchWithUnconfirmedPurchase();
    app.phone.clock.advance(60_000);
    await flushPromises();
    expect(app.getAccess()).toBe('open');
  });
});

describe('restorePurchases', () => {
  test('unlocks the store account’s subscription on a new device', async () => {
    const app = await launchWithBilling({ signedIn: false });
    app.billing.getEntitlement = async () => null;
    app.billing.setStatus('active');
    expect(await app.dispatch(restorePurchases(app.billing))).toBe('subscribed');
    expect(app.getAccess()).toBe('open');
  });

  test('finds a subscription that the account bought in another store', async () => {
    const app = await launchWithBilling();
    app.server.entitlements.set('learner', createSubscription());
    app.billing.restore = async () => ({ receipt: 'unknown' });
    expect(await app.dispatch(restorePurchases(app.billing))).toBe('subscribed');
  });

  test('reports that there is nothing to restore', async () => {
    const app = await launchWithBilling();
    expect(await app.dispatch(restorePurchases(app.billing))).toBe('notSubscribed');
  });
});

describe('the cached entitlement', () => {
  const EXPIRES_AT = '2027-04-01T08:00:00.000Z';

  async function launchSubscribed() {
    const app = await launchWithBilling({ signedIn: false });
    app.billing.setStatus('active');
    await app.dispatch(signIn());
    return app;
  }

  test('comes from the device’s receipt on sign-in', async () => {
    expect((await launchSubscribed()).getAccess()).toBe('open');
  });

  test('takes a renewal when its term ends while the app is open', async () => {
    const app = await launchSubscribed();
    app.phone.clock.set((app.server.now = Date.parse(EXPIRES_AT)));
    app.phone.clock.advance(30_000);
    await flushPromises();
    expect(app.getEntitlement().expiresAt).toBe('2027-05-01T08:00:00.000Z');
  });

  test.each([
    ['by a year, after the app saw the lapse', [4, -365]],
    ['by less than a day, after the app saw the lapse', [3.5, 2.9]],
    ['by a year, before the app saw the lapse', [-365]],
  ])('stays closed offline when the clock is set back %s', async (_, daysAfterExpiry) => {
    const app = await launchSubscribed();
    app.phone.setOnline(false);
    for (const dayCount of daysAfterExpiry) {
      app.phone.clock.set(Date.parse(EXPIRES_AT) + dayCount * DAY_MS);
      await app.relaunch();
    }
    expect(app.getAccess()).toBe('unverified');
  });

  test('opens again online after a clock that was ahead is corrected', async () => {
    const app = await launchSubscribed();
    for (const instant of ['2030-01-01', app.server.now]) {
      app.phone.clock.set(instant);
      await app.returnToApp();
    }
    expect(app.getAccess()).toBe('open');
  });

  test('is kept while the verifier is down', async () => {
    const app = await launchSubscribed();
    app.server.verifierAvailable = false;
    app.phone.clock.set((app.server.now = Date.parse(EXPIRES_AT) + DAY_MS));
    await app.relaunch();
    expect(app.getAccess()).toBe('open');
  });

  test.each([
    ['open', 3 * DAY_MS],
    ['unverified', 3 * DAY_MS + 1],
  ])('is %s offline %i ms after it expires', async (expected, elapsedMs) => {
    const app = await launchSubscribed();
    app.phone.setOnline(false);
    app.phone.clock.set(Date.parse(EXPIRES_AT) + elapsedMs);
    await app.relaunch();
    expect(app.getAccess()).toBe(expected);
  });

  test('gets no extra days once the server reports it expired', async () => {
    const app = await launchSubscribed();
    app.billing.setStatus('expired');
    await app.dispatch(refresh());
    expect(app.getAccess()).toBe('locked');
  });

  test('does not pass to the next account on the device', async () => {
    const app = await launchSubscribed();
    await app.dispatch(signOut());
    app.phone.googleAccount = 'other';
    await app.dispatch(signIn());
    expect(app.getAccess()).toBe('locked');
  });

  test('takes a purchase in another store on the next return to the app', async () => {
    const app = await launchWithBilling();
    app.server.entitlements.set('learner', createSubscription());
    await app.returnToApp();
    expect(app.getAccess()).toBe('open');
  });

  test('is not overwritten by a slow response from before a purchase', async () => {
    const app = await launchWithBilling();
    const outdatedResult = await app.server.getEntitlement('learner');
    let respond;
    vi.spyOn(app.server, 'getEntitlement').mockReturnValueOnce(new Promise((resolve) => (respond = resolve)));
    void app.dispatch(refresh());
    await app.buyPlan();
    respond(outdatedResult);
    await flushPromises();
    expect(app.getAccess()).toBe('open');
  });
});

describe('the device’s receipt', () => {
  test('is sent on a return to the app when it is new', async () => {
    const app = await launchWithBilling();
    app.billing.setStatus('active');
    await app.returnToApp();
    expect(app.getAccess()).toBe('open');
  });

  test.each([
    ['accepted', (app) => app.billing.setStatus('active')],
    ['refused', addForgedReceipt],
  ])('is not sent again once it has been %s', async (_, addReceipt) => {
    const app = await launchWithBilling();
    const verifyReceipt = vi.spyOn(app.server, 'verifyReceipt');
    addReceipt(app);
    await app.returnToApp();
    await app.returnToApp();
    await app.relaunch();
    expect(verifyReceipt).toHaveBeenCalledTimes(1);
  });
});
