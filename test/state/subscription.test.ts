import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { DAY_MS } from '../../src/domain/days';
import { signIn, signOut } from '../../src/state/actions/account';
import { getCurrentPremiumAccess } from '../../src/state/actions/planningContext';
import { refresh } from '../../src/state/actions/refresh';
import { purchasePlan, restorePurchases } from '../../src/state/actions/subscription';
import { selectUid } from '../../src/state/selectors/learner';
import { createSubscription } from '../support/builders';
import { createFakeBilling, RECEIPT } from '../support/fakeBilling';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import { createFailure, createFakeServer } from '../support/fakeServer';

async function launchApp({ signedIn = true } = {}) {
  const server = createFakeServer();
  const billing = createFakeBilling(server);
  const phone = createFakeDevice({ server, adapters: { billing } });
  let store = await phone.launch();

  const app = {
    server,
    billing,
    phone,
    async dispatch(action) {
      const result = await store.dispatch(action);
      await flushPromises();
      return result;
    },
    async relaunch() {
      store.close();
      store = await phone.launch();
      await flushPromises();
    },
    buyPlan: () => app.dispatch(purchasePlan(billing, 'm3')),
    getUid: () => selectUid(store.getState()),
    getEntitlement: () => store.services.serverData.getEntitlement(app.getUid()),
    getAccess: () => store.dispatch(getCurrentPremiumAccess()),
    async returnToApp() {
      phone.setForeground(false);
      phone.setForeground(true);
      await flushPromises();
    },
    close: () => store.close(),
  };
  if (signedIn) await app.dispatch(signIn());
  return app;
}

/** Gives the device a receipt that the server accepts but has not yet received. */
function addDeviceReceipt({ server, billing }, entitlement = createSubscription()) {
  server.receipts.set(RECEIPT, entitlement);
  billing.devicePurchase = { receipt: RECEIPT };
}

describe('purchasePlan', () => {
  test('signs a guest in and completes the purchase', async () => {
    const app = await launchApp({ signedIn: false });
    expect(await app.buyPlan()).toBe('subscribed');
    expect(app.getUid()).toBe('learner');
    expect(app.getEntitlement()).toMatchObject({ status: 'active', planId: 'm3' });
  });

  test('does not charge a guest who cancels the sign-in', async () => {
    const app = await launchApp({ signedIn: false });
    app.phone.googleAccount = null;
    expect(await app.buyPlan()).toBe('cancelled');
    expect(app.billing.purchasedPlanIds).toEqual([]);
  });

  test('does not charge an existing subscriber who signs in', async () => {
    const app = await launchApp({ signedIn: false });
    app.server.entitlements.set('learner', createSubscription());
    expect(await app.buyPlan()).toBe('alreadySubscribed');
    expect(app.billing.purchasedPlanIds).toEqual([]);
  });

  test('does not charge while the server cannot be reached', async () => {
    const app = await launchApp();
    app.phone.online = false;
    expect(await app.buyPlan()).toBe('serverUnreachable');
    expect(app.billing.purchasedPlanIds).toEqual([]);
  });

  test('does not charge when the device’s subscription belongs to another account', async () => {
    const app = await launchApp();
    addDeviceReceipt(app);
    app.server.receiptOwners.set(RECEIPT, 'other');
    expect(await app.buyPlan()).toBe('receiptClaimed');
    expect(app.billing.purchasedPlanIds).toEqual([]);
  });

  test('signs out instead of charging an account that was deleted on another device', async () => {
    const app = await launchApp();
    await app.server.deleteAccount('learner');
    await app.buyPlan();
    expect(app.getUid()).toBeNull();
    expect(app.billing.purchasedPlanIds).toEqual([]);
  });

  test('is not blocked by an invalid receipt on the device', async () => {
    const app = await launchApp();
    app.billing.devicePurchase = { receipt: 'forged' };
    expect(await app.buyPlan()).toBe('subscribed');
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['failed', 'storeFailed'],
  ])('unlocks nothing when the store reports "%s"', async (storeOutcome, expected) => {
    const app = await launchApp();
    app.billing.purchaseOutcome = storeOutcome;
    expect(await app.buyPlan()).toBe(expected);
    expect(app.getAccess()).toBe('locked');
  });

  test.each([
    ['forged', 'receiptInvalid', (server) => server.receipts.clear()],
    ['claimed', 'receiptClaimed', (server) => server.receiptOwners.set(RECEIPT, 'other')],
    ['refunded', 'notSubscribed', (server) => server.receipts.set(RECEIPT, createSubscription({ status: 'expired' }))],
  ])('unlocks nothing with a %s receipt', async (_, expected, invalidateReceipt) => {
    const app = await launchApp();
    app.billing.onCharged = () => invalidateReceipt(app.server);
    expect(await app.buyPlan()).toBe(expected);
    expect(app.getAccess()).toBe('locked');
  });

  test('charges at most once, and every charge ends in access, under any sequence of faults', async () => {
    const steps = {
      buyPlan: (app) => app.buyPlan(),
      relaunch: (app) => app.relaunch(),
      signOut: (app) => app.dispatch(signOut()),
      toggleNetwork: (app) => app.phone.setOnline(!app.phone.online),
      toggleVerifier: (app) => (app.server.verifierAvailable = !app.server.verifierAvailable),
      disconnectOnCharge: (app) => (app.billing.onCharged = () => app.phone.setOnline(false)),
    };
    await fc.assert(
      fc.asyncProperty(fc.array(fc.constantFrom(...Object.keys(steps)), { minLength: 6 }), async (stepNames) => {
        const app = await launchApp({ signedIn: false });
        for (const name of stepNames) await steps[name](app);

        app.server.verifierAvailable = true;
        app.phone.setOnline(true);
        await app.dispatch(signIn());
        await app.relaunch();

        const chargeCount = app.billing.purchasedPlanIds.length;
        expect(chargeCount).toBe(app.getAccess() === 'open' ? 1 : 0);
        app.close();
      }),
    );
  });
});

describe('a purchase that the server could not verify', () => {
  async function launchWithUnconfirmedPurchase() {
    const app = await launchApp();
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
    const app = await launchApp({ signedIn: false });
    app.server.receipts.set(RECEIPT, createSubscription());
    app.billing.storePurchase = { receipt: RECEIPT };
    expect(await app.dispatch(restorePurchases(app.billing))).toBe('subscribed');
    expect(app.getAccess()).toBe('open');
  });

  test('finds a subscription that the account bought in another store', async () => {
    const app = await launchApp();
    app.server.entitlements.set('learner', createSubscription());
    app.billing.storePurchase = { receipt: 'unknown' };
    expect(await app.dispatch(restorePurchases(app.billing))).toBe('subscribed');
  });

  test('reports that there is nothing to restore', async () => {
    const app = await launchApp();
    expect(await app.dispatch(restorePurchases(app.billing))).toBe('notSubscribed');
  });
});

describe('the cached entitlement', () => {
  const EXPIRES_AT = '2027-04-01T00:00:00.000Z';

  async function launchSubscribed() {
    const app = await launchApp({ signedIn: false });
    addDeviceReceipt(app, createSubscription({ expiresAt: EXPIRES_AT }));
    await app.dispatch(signIn());
    return app;
  }

  test('comes from the device’s receipt on sign-in', async () => {
    expect((await launchSubscribed()).getAccess()).toBe('open');
  });

  test('takes a renewal when its term ends while the app is open', async () => {
    const app = await launchSubscribed();
    const renewed = createSubscription({ expiresAt: '2027-05-01T00:00:00.000Z' });
    app.server.receipts.set(RECEIPT, renewed);
    app.phone.clock.set((app.server.now = Date.parse(EXPIRES_AT)));
    app.phone.clock.advance(30_000);
    await flushPromises();
    expect(app.getEntitlement()).toEqual(renewed);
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
    app.server.getEntitlement = async () => createFailure('unavailable');
    app.phone.clock.set(Date.parse(EXPIRES_AT) + DAY_MS);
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
    app.server.now = Date.parse(EXPIRES_AT) + 1;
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

  test('is not overwritten by a slow response from before a purchase', async () => {
    const app = await launchApp();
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
    const app = await launchApp();
    addDeviceReceipt(app);
    await app.returnToApp();
    expect(app.getAccess()).toBe('open');
  });

  test.each([
    ['accepted', addDeviceReceipt],
    ['refused', (app) => (app.billing.devicePurchase = { receipt: 'forged' })],
  ])('is not sent again once it has been %s', async (_, addReceipt) => {
    const app = await launchApp();
    const verifyReceipt = vi.spyOn(app.server, 'verifyReceipt');
    addReceipt(app);
    await app.returnToApp();
    await app.returnToApp();
    await app.relaunch();
    expect(verifyReceipt).toHaveBeenCalledTimes(1);
  });
});
