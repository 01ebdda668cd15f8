import { describe, expect, test } from 'vitest';
import { createFakeMailSender } from '../../dev/functions/fakeMailSender';
import { createStandInVerifier } from '../../dev/functions/standInVerifier';
import { DEFAULT_SANDBOX } from '../../dev/sandbox';
import { createControlClient } from '../../dev/server/controlClient';
import { MAIL_CONTRACT } from '../contracts/mailSender';
import { VERIFIER_CONTRACT } from '../contracts/purchaseVerifier';
import { startStandIns } from './standIns';

async function createVerifierFixture() {
  const { url, stop } = await startStandIns();
  const control = createControlClient(url, DEFAULT_SANDBOX);
  return {
    verifier: createStandInVerifier(url),
    purchaseYearlyPlan: async () => (await control.setSubscription('active', 'y1')).receipt,
    renewSubscription: control.renew,
    refundSubscription: () => control.setSubscription('refunded'),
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
