import { expect, test } from 'vitest';
import { createBilling } from '../../dev/app/billing';
import { createStandInClient } from '../../dev/app/standInClient';
import { DEFAULT_SANDBOX, SANDBOX_KEY } from '../../dev/sandbox';
import { createControlClient } from '../../dev/server/controlClient';
import { BILLING_CONTRACT } from '../contracts/billingService';
import { startStandIns } from './standIns';

function launch(url, { stored = new Map(), language = 'en' } = {}) {
  const storage = {
    getItem: async (key) => stored.get(key) ?? null,
    setItem: async (key, value) => void stored.set(key, value),
  };
  return createBilling(createStandInClient(url, storage), storage, language);
}

async function createRig() {
  const { url, stop } = await startStandIns();
  const control = createControlClient(url, DEFAULT_SANDBOX);
  const stored = new Map();
  return {
    billing: launch(url, { stored }),
    relaunch: () => launch(url, { stored }),
    otherDevice: () => launch(url),
    endPurchasesAs: (purchaseOutcome) => control.flip({ purchaseOutcome }),
    expireAfterPaidTerm: () => control.renew().then(() => control.setSubscription('expired')),
    disconnect: stop,
  };
}

for (const [name, check] of Object.entries(BILLING_CONTRACT)) test(name, async () => check(await createRig(), expect));

test('a new buyer is offered a trial week on every plan, and the welcome price on the monthly one', async () => {
  expect(await launch((await startStandIns()).url).getPlans()).toEqual([
    { id: 'm1', price: '$12.99', pricePerMonth: '$12.99', trialDays: 7, welcomePrice: '$4.99' },
    { id: 'm3', price: '$29.99', pricePerMonth: '$10.00', trialDays: 7, welcomePrice: null },
    { id: 'y1', price: '$79.99', pricePerMonth: '$6.67', trialDays: 7, welcomePrice: null },
  ]);
});

test.each([
  ['nl', /^€\s12,99$/],
  ['ru', /^790\s₽$/],
  ['de', /^\$12\.99$/],
])('a device in %s is shown its storefront’s price', async (language, price) => {
  const [monthly] = await launch((await startStandIns()).url, { language }).getPlans();
  expect(monthly.price).toMatch(price);
});

test('a device in another sandbox meets neither the purchase nor the faults', async () => {
  const { url } = await startStandIns();
  await launch(url).purchase('m1');
  await createControlClient(url, DEFAULT_SANDBOX).flip({ purchaseOutcome: 'failed' });

  const stranger = launch(url, { stored: new Map([[SANDBOX_KEY, 'other']]) });
  expect(await stranger.restore()).toBeNull();
  expect(await stranger.purchase('m1')).toMatchObject({ outcome: 'purchased' });
});

test('the store vouches for its own receipt after a restart, and for no other', async () => {
  const standIns = await startStandIns();
  const { receipt } = await launch(standIns.url).purchase('m3');

  const { http } = await standIns.restart();
  expect((await http.post('/store/verify', { receipt })).data).toMatchObject({ status: 'trial', planId: 'm3' });
  expect((await http.post('/store/verify', { receipt: 'forged' })).status).toBe(404);
});
