import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { DAY_MS } from '../../src/domain/days';
import { isSubscribed } from '../../src/domain/entitlement';
import { signIn, signOut } from '../../src/state/actions/account';
import { restorePurchases } from '../../src/state/actions/subscription';
import { selectIsPurchasePending } from '../../src/state/selectors/subscription';
import { flushPromises } from '../support/fakeDevice';
import { launchWithBilling } from '../support/launchWithBilling';

const hangForever = () => new Promise(() => {});
const countUnfinished = async (app) => (await app.billing.getUnfinishedPurchases()).length;
const launchOtherAccount = ({ server, billing }) => launchWithBilling({ server, billing, googleAccount: 'other' });

async function listSubscribers(server) {
  const subscriberUids = [];
  for (const uid of ['learner', 'other']) {
    if (isSubscribed((await server.getEntitlement(uid)).value)) subscriberUids.push(uid);
  }
  return subscriberUids;
}

describe('a purchase', () => {
  test('is finished once the server has accepted it', async () => {
    const app = await launchWithBilling();
    expect(await app.buyPlan()).toBe('subscribed');
    expect(await countUnfinished(app)).toBe(0);
  });

  test.each([
    ['cannot reach the store', (server) => (server.verifierAvailable = false)],
    ['finds the receipt invalid', (server) => (server.verifier.verify = async () => null)],
    ['finds the payment pending', (server) => (server.verifier.verify = async () => 'pending')],
  ])('stays unfinished while the server %s', async (_, breakVerifier) => {
    const app = await launchWithBilling();
    app.billing.onCharged = () => breakVerifier(app.server);
    await app.buyPlan();
    expect(await countUnfinished(app)).toBe(1);
  });

  test.each([
    ['the store returns the receipt', 'billing', 'onCharged'],
    ['the server gets the receipt', 'server', 'verifyReceipt'],
    ['the store is told', 'billing', 'finishPurchase'],
  ])('completes after a kill before %s', async (_, service, method) => {
    const app = await launchWithBilling();
    vi.spyOn(app[service], method).mockImplementationOnce(hangForever);
    void app.buyPlan();
    await flushPromises();
    expect(await countUnfinished(app)).toBe(1);
    await app.relaunch();
    expect([app.getAccess(), await countUnfinished(app)]).toEqual(['open', 0]);
  });

  test('is finished within a minute after finishPurchase rejects', async () => {
    const app = await launchWithBilling();
    vi.spyOn(app.billing, 'finishPurchase').mockRejectedValueOnce(new Error('The store is unreachable'));
    expect(await app.buyPlan()).toBe('subscribed');
    app.phone.clock.advance(60_000);
    await flushPromises();
    expect(await countUnfinished(app)).toBe(0);
  });
});

describe('a pending purchase', () => {
  async function launchWithPendingPurchase() {
    const app = await launchWithBilling();
    app.billing.purchaseOutcome = 'pending';
    expect(await app.buyPlan()).toBe('pending');
    return app;
  }

  async function approvePurchase(app) {
    app.billing.approvePendingOrder();
    await flushPromises();
  }

  test('grants nothing', async () => {
    expect((await launchWithPendingPurchase()).getAccess()).toBe('locked');
  });

  test.each([
    [DAY_MS - 1, true],
    [DAY_MS, false],
  ])('after %i ms is shown: %s', async (elapsedMs, expected) => {
    const app = await launchWithPendingPurchase();
    app.phone.clock.set(app.phone.clock.now() + elapsedMs);
    await app.relaunch();
    expect(app.store.select(selectIsPurchasePending)).toBe(expected);
  });

  test('completes when it is approved while the app is open', async () => {
    const app = await launchWithPendingPurchase();
    await approvePurchase(app);
    expect([app.getAccess(), await countUnfinished(app)]).toEqual(['open', 0]);
    expect(app.store.select(selectIsPurchasePending)).toBe(false);
  });

  test('completes at launch when it was approved while the app was closed', async () => {
    const app = await launchWithPendingPurchase();
    app.close();
    await approvePurchase(app);
    await app.relaunch();
    expect([app.getAccess(), await countUnfinished(app)]).toEqual(['open', 0]);
  });

  test('completes at sign-in when it was approved while nobody was signed in', async () => {
    const app = await launchWithPendingPurchase();
    await app.dispatch(signOut());
    await approvePurchase(app);
    expect([app.getAccess(), await countUnfinished(app)]).toEqual(['locked', 1]);
    await app.dispatch(signIn());
    expect([app.getAccess(), await countUnfinished(app)]).toEqual(['open', 0]);
  });

  test('completes for its payer when another account is signed in', async () => {
    const app = await launchWithPendingPurchase();
    await app.switchAccount('other');
    await approvePurchase(app);
    expect([await listSubscribers(app.server), await countUnfinished(app)]).toEqual([['learner'], 0]);
  });
});

describe.each([
  ['a new install', launchOtherAccount],
  ['the first account’s phone', (app) => app.switchAccount('other').then(() => app)],
])('a second account with the same store account, on %s,', (_, launchSecondAccount) => {
  async function launchAfterFirstAccount(status) {
    const first = await launchWithBilling();
    await first.buyPlan();
    first.billing.setStatus(status);
    return launchSecondAccount(first);
  }

  test('gets what it buys after the first subscription has expired', async () => {
    const second = await launchAfterFirstAccount('expired');
    expect(await second.buyPlan()).toBe('subscribed');
    expect(await listSubscribers(second.server)).toEqual(['other']);
  });

  test.each(['active', 'onHold', 'paused'])('is stopped before paying while the first one is %s', async (status) => {
    const second = await launchAfterFirstAccount(status);
    const purchase = vi.spyOn(second.billing, 'purchase');
    expect(await second.buyPlan()).toBe('receiptClaimed');
    expect(purchase).not.toHaveBeenCalled();
  });
});

test('only the last payer has Premium, after any sequence of events on two devices', async () => {
  const buyWithOutcome = (outcome) => (app) => {
    app.billing.purchaseOutcome = outcome;
    return app.buyPlan();
  };
  const events = {
    buyPlan: buyWithOutcome('purchased'),
    buyPending: buyWithOutcome('pending'),
    async killDuringPurchase(app) {
      const onCharged = vi.spyOn(app.billing, 'onCharged').mockImplementation(hangForever);
      void events.buyPlan(app);
      await flushPromises();
      onCharged.mockRestore();
      app.phone.online = false;
      await app.relaunch();
    },
    approveOrder: ({ billing }) => billing.approvePendingOrder(),
    expireSubscription: ({ billing }) => billing.setStatus('expired'),
    restorePurchases: (app) => app.dispatch(restorePurchases(app.billing)),
    signOut: (app) => app.dispatch(signOut()),
    switchAccount: (app) => app.switchAccount(app.phone.googleAccount === 'other' ? 'learner' : 'other'),
    toggleNetwork: ({ phone }) => phone.setOnline(!phone.online),
    toggleVerifier: ({ server }) => (server.verifierAvailable = !server.verifierAvailable),
  };
  const anyEvent = fc.tuple(fc.constantFrom(...Object.keys(events)), fc.nat(1));

  await fc.assert(
    fc.asyncProperty(fc.array(anyEvent, { minLength: 12 }), async (sequence) => {
      const first = await launchWithBilling();
      const apps = [first, await launchOtherAccount(first)];
      const { server, billing } = first;
      for (const [name, index] of sequence) {
        await events[name](apps[index]);
        await flushPromises();
      }

      server.verifierAvailable = true;
      first.phone.setOnline(true);
      await first.switchAccount('learner');
      for (const app of apps) app.close();

      const isRunning = billing.getSubscription() && billing.getSubscription().status !== 'expired';
      const subscriberTokens = await Promise.all((await listSubscribers(server)).map(server.getAccountToken));
      expect(subscriberTokens.map(({ value }) => value)).toEqual(
        isRunning ? [billing.charges.at(-1).accountToken] : [],
      );
      expect(await countUnfinished(first)).toBe(0);
    }),
    { numRuns: 30 },
  );
});
