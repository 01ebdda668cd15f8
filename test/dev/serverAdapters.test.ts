import { describe, expect, test } from 'vitest';
import { createFakeMailSender } from '../../dev/functions/fakeMailSender';
import { createStandInVerifier } from '../../dev/functions/standInVerifier';
import { DEFAULT_SANDBOX } from '../../dev/sandbox';
import { createControlClient } from '../../dev/server/controlClient';
import { ACCOUNT_TOKEN } from '../contracts/billingService';
import { MAIL_CONTRACT } from '../contracts/mailSender';
import { VERIFIER_CONTRACT } from '../contracts/purchaseVerifier';
import { startStandIns } from './standIns';

async function createVerifierFixture() {
  const { url, http, stop } = await startStandIns();
  const control = createControlClient(url, DEFAULT_SANDBOX);
  return {
    verifier: createStandInVerifier(url),
    purchaseYearlyPlan: async () =>
      (await http.post('/store/purchases', { planId: 'y1', accountToken: ACCOUNT_TOKEN })).data.receipt,
    renewSubscription: control.renewSubscription,
    refundSubscription: () => control.setSubscription('refunded'),
    putOnHold: () => control.setSubscription('onHold'),
    expireSixtyDaysAgo: () => control.setSubscription('purged'),
    disconnectStore: stop,
  };
}

async function createMailFixture() {
  const { url, http, stop } = await startStandIns();
  return {
    sender: createFakeMailSender(url),
    readInbox: async (to) => (await http.get('/mail', { params: { to } })).data,
    disconnectServer: stop,
  };
}

describe('PurchaseVerifier', () => {
  for (const [name, check] of Object.entries(VERIFIER_CONTRACT)) {
    test(name, async () => check(await createVerifierFixture(), expect));
  }
});

describe('MailSender', () => {
  for (const [name, check] of Object.entries(MAIL_CONTRACT)) {
    test(name, async () => check(await createMailFixture(), expect));
  }
});
