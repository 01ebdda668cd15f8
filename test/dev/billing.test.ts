import { expect, test } from 'vitest';
import { createBilling } from '../../dev/app/billing';
import { createStandInClient } from '../../dev/app/standInClient';
import { DEFAULT_SANDBOX } from '../../dev/sandbox';
import { createControlClient } from '../../dev/server/controlClient';
import { ACCOUNT_TOKEN, BILLING_CONTRACT } from '../contracts/billingService';
import { startStandIns } from './standIns';

function launchBilling(url, { sandbox = DEFAULT_SANDBOX, language = 'en' } = {}) {
  return createBilling(createStandInClient(url, { getItem: async () => sandbox }), language);
}

async function createFixture() {
  const { url, stop } = await startStandIns();
  const control = createControlClient(url, DEFAULT_SANDBOX);
  return {
    billing: launchBilling(url),
    relaunchApp: () => launchBilling(url),
    launchOtherDevice: () => launchBilling(url),
    setPurchaseOutcome: (purchaseOutcome) => control.setSwitches({ purchaseOutcome }),
    approvePendingPurchase: control.approvePendingOrder,
    putOnHold: () => control.setSubscription('onHold'),
    expireAfterPaidTerm: () => control.renewSubscription().then(() => control.setSubscription('expired')),
    disconnectStore: stop,
  };
}

for (const [name, check] of Object.entries(BILLING_CONTRACT)) {
  test(name, async () => check(await createFixture(), expect));
}

test('a new buyer is offered a trial week on every plan, and the welcome price on the monthly one', async () => {
  expect(await launchBilling((await startStandIns()).url).getPlans()).toEqual([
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
  const [monthly] = await launchBilling((await startStandIns()).url, { language }).getPlans();
  expect(monthly.price).toMatch(price);
});

test('a device in another sandbox is affected by neither the purchase nor the switches', async () => {
  const { url } = await startStandIns();
  await launchBilling(url).purchase('m1', ACCOUNT_TOKEN);
  await createControlClient(url, DEFAULT_SANDBOX).setSwitches({ purchaseOutcome: 'failed' });

  const { outcome } = await launchBilling(url, { sandbox: 'other' }).purchase('m1', ACCOUNT_TOKEN);
  expect(outcome).toBe('purchased');
});

test('a receipt is still valid after a restart', async () => {
  const standIns = await startStandIns();
  const { receipt } = await launchBilling(standIns.url).purchase('m3', ACCOUNT_TOKEN);

  const { http } = await standIns.restart();
  expect((await http.post('/store/verify', { receipt })).data).toMatchObject({ status: 'trial', planId: 'm3' });
});
