import { describe, expect } from 'vitest';
import { NO_ENTITLEMENT } from '../../src/domain/entitlement';
import { createSubscription } from '../support/builders';
import { summarizeError, test } from './support/serverTest';
import { readAllDocuments } from './support/documents';

const PAST = '2020-01-01T00:00:00.000Z';

const setStoreSubscription = (server, receipt, overrides = {}) =>
  server.store.set(receipt, { subscriptionId: `store/${receipt}`, ...createSubscription(overrides) });
const verifyReceipt = (learner, receipt) => learner.http.post('/entitlement/verify', { receipt });
const getEntitlement = async (learner) => (await learner.http.get('/entitlement')).data;
const getAccountToken = async (learner) => (await learner.http.get('/entitlement/account-token')).data.token;
const simulateStoreOutage = (server) =>
  (server.backend.verifier = { verify: () => Promise.reject(new Error('The store is down')) });

test.for(['trial', 'intro', 'active', 'grace'])(
  'a receipt in %s unlocks the account on every device',
  async (status, { server, learner }) => {
    setStoreSubscription(server, 'bought', { status });

    expect((await verifyReceipt(learner, 'bought')).data).toEqual(createSubscription({ status }));
    expect((await verifyReceipt(learner, 'bought')).data).toEqual(createSubscription({ status }));
    expect(await getEntitlement(learner)).toEqual(createSubscription({ status }));
  },
);

test('a forged receipt unlocks nothing', async ({ learner }) => {
  expect(summarizeError(await verifyReceipt(learner, 'forged'))).toEqual([422, 'receipt-invalid']);
  expect(await getEntitlement(learner)).toEqual(NO_ENTITLEMENT);
});

test('a server without a verifier refuses every receipt', async ({ server, learner }) => {
  setStoreSubscription(server, 'bought');
  server.backend.verifier = null;

  expect(summarizeError(await verifyReceipt(learner, 'bought'))).toEqual([422, 'receipt-invalid']);
});

test.for([{ status: 'expired' }, { status: 'refunded' }, { expiresAt: PAST }])(
  'a receipt with %j unlocks nothing, and takes nothing from a live subscription',
  async (inactiveFields, { server, learner }) => {
    const activeFields = { planId: 'm1', expiresAt: '2090-01-01T00:00:00.000Z' };
    setStoreSubscription(server, 'dead', inactiveFields);
    setStoreSubscription(server, 'live', activeFields);

    expect((await verifyReceipt(learner, 'dead')).data.status).toBe('expired');
    await verifyReceipt(learner, 'live');
    expect((await verifyReceipt(learner, 'dead')).data).toEqual(createSubscription(activeFields));
  },
);

test('a subscription serves one account at a time, and is free again once that is deleted', async ({
  server,
  learner,
}) => {
  const other = await server.learner();
  setStoreSubscription(server, 'bought');
  server.store.set('renewed', server.store.get('bought'));
  await verifyReceipt(learner, 'bought');

  expect(summarizeError(await verifyReceipt(other, 'renewed'))).toEqual([409, 'receipt-claimed']);
  expect(await getEntitlement(other)).toEqual(NO_ENTITLEMENT);

  await learner.http.delete('/me');
  expect((await verifyReceipt(other, 'renewed')).data.status).toBe('active');
});

test('of two accounts that show one receipt at once, one gets it', async ({ server, learner }) => {
  setStoreSubscription(server, 'bought');
  const responses = await Promise.all([learner, await server.learner()].map((each) => verifyReceipt(each, 'bought')));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a renewal and a refund arrive without the receipt being sent again', async ({ server, learner }) => {
  setStoreSubscription(server, 'bought', { status: 'intro', expiresAt: PAST });
  await verifyReceipt(learner, 'bought');

  setStoreSubscription(server, 'bought');
  expect(await getEntitlement(learner)).toEqual(createSubscription());
  setStoreSubscription(server, 'bought', { status: 'refunded', introUsed: false });
  expect(await getEntitlement(learner)).toMatchObject({ status: 'expired', introUsed: true });
});

test('when the longer of two subscriptions is refunded, the other still counts', async ({ server, learner }) => {
  setStoreSubscription(server, 'year');
  setStoreSubscription(server, 'month', { planId: 'm1', expiresAt: '2090-01-01T00:00:00.000Z' });
  await verifyReceipt(learner, 'year');
  expect((await verifyReceipt(learner, 'month')).data.planId).toBe('y1');

  setStoreSubscription(server, 'year', { status: 'refunded' });
  expect(await getEntitlement(learner)).toMatchObject({ status: 'active', planId: 'm1' });
});

test('while the store is down a paid term holds, and after it the server does not claim an expiry', async ({
  server,
  learner,
}) => {
  setStoreSubscription(server, 'bought');
  await verifyReceipt(learner, 'bought');
  simulateStoreOutage(server);

  expect(await getEntitlement(learner)).toEqual(createSubscription());
  expect(summarizeError(await verifyReceipt(learner, 'bought'))).toEqual([503, 'unavailable']);
  server.backend.now = () => Date.parse('2099-01-02');
  expect(summarizeError(await learner.http.get('/entitlement'))).toEqual([503, 'unavailable']);
});

test('a refund that was seen is not forgotten when the store goes down', async ({ server, learner }) => {
  setStoreSubscription(server, 'bought');
  await verifyReceipt(learner, 'bought');
  setStoreSubscription(server, 'bought', { status: 'refunded' });
  await getEntitlement(learner);
  simulateStoreOutage(server);

  expect((await getEntitlement(learner)).status).toBe('expired');
});

test('a pending purchase unlocks nothing', async ({ server, learner }) => {
  server.store.set('bought', 'pending');

  expect(summarizeError(await verifyReceipt(learner, 'bought'))).toEqual([409, 'receipt-pending']);
  expect(await getEntitlement(learner)).toEqual(NO_ENTITLEMENT);
});

test.for(['onHold', 'paused'])('%s reads as expired until the store resumes', async (status, { server, learner }) => {
  setStoreSubscription(server, 'bought', { status, expiresAt: PAST });

  expect((await verifyReceipt(learner, 'bought')).data).toMatchObject({ status: 'expired', suspension: status });
  setStoreSubscription(server, 'bought');
  expect(await getEntitlement(learner)).toEqual(createSubscription());
});

test('a suspension is dropped once the store no longer confirms it', async ({ server, learner }) => {
  setStoreSubscription(server, 'bought', { status: 'onHold', expiresAt: PAST });
  await verifyReceipt(learner, 'bought');
  server.store.clear();

  expect(await getEntitlement(learner)).toMatchObject({ status: 'expired', suspension: null });
});

describe('a receipt that the store has purged', () => {
  test.beforeEach(async ({ server, learner }) => {
    setStoreSubscription(server, 'bought');
    await verifyReceipt(learner, 'bought');
    server.store.set('bought', 'purged');
  });

  test('reads as expired when it is sent again', async ({ learner }) => {
    expect((await verifyReceipt(learner, 'bought')).data.status).toBe('expired');
  });

  test('stays expired without the store', async ({ server, learner }) => {
    await getEntitlement(learner);
    simulateStoreOutage(server);

    expect((await getEntitlement(learner)).status).toBe('expired');
  });

  test('reads as expired even if the verifier rejects for it', async ({ server, learner }) => {
    simulateStoreOutage(server);
    server.backend.now = () => Date.parse('2099-03-03');

    expect((await getEntitlement(learner)).status).toBe('expired');
  });
});

describe('two accounts on one store account', () => {
  test('each keep their own account token', async ({ server, learner }) => {
    const token = await getAccountToken(learner);

    expect(await getAccountToken(learner)).toBe(token);
    expect(await getAccountToken(await server.learner())).not.toBe(token);
  });

  test.for([
    ['the payer sends the receipt', ({ payer }) => verifyReceipt(payer, 'bought')],
    ['the former owner sends the receipt', ({ formerOwner }) => verifyReceipt(formerOwner, 'bought')],
    ['the former owner reads the entitlement', ({ formerOwner }) => getEntitlement(formerOwner)],
  ])('a new purchase goes to its payer when %s', async ([, sendRequest], { server, learner: formerOwner }) => {
    const payer = await server.learner();
    setStoreSubscription(server, 'bought', { status: 'trial', accountToken: await getAccountToken(formerOwner) });
    await verifyReceipt(formerOwner, 'bought');
    setStoreSubscription(server, 'bought', { accountToken: (await getAccountToken(payer)).toUpperCase() });

    await sendRequest({ payer, formerOwner });

    expect((await getEntitlement(payer)).status).toBe('active');
    expect((await getEntitlement(formerOwner)).status).toBe('expired');
  });

  test.for(['active', 'onHold', 'paused'])(
    'a subscription in %s keeps its claim',
    async (status, { server, learner }) => {
      setStoreSubscription(server, 'bought', { status });
      await verifyReceipt(learner, 'bought');

      expect(summarizeError(await verifyReceipt(await server.learner(), 'bought'))).toEqual([409, 'receipt-claimed']);
    },
  );

  test.for(['expired', 'refunded'])(
    'a subscription that is %s loses its claim',
    async (status, { server, learner }) => {
      const other = await server.learner();
      setStoreSubscription(server, 'bought');
      await verifyReceipt(learner, 'bought');
      setStoreSubscription(server, 'bought', { status });

      expect((await verifyReceipt(other, 'bought')).data).toEqual(NO_ENTITLEMENT);
      setStoreSubscription(server, 'bought');
      expect((await verifyReceipt(other, 'bought')).data.status).toBe('active');
      expect((await getEntitlement(learner)).status).toBe('expired');
    },
  );

  test('a deleted payer’s subscription does not fall to the former owner', async ({ server, learner }) => {
    const payer = await server.learner();
    setStoreSubscription(server, 'bought', { status: 'expired', accountToken: await getAccountToken(learner) });
    await verifyReceipt(learner, 'bought');
    setStoreSubscription(server, 'bought', { accountToken: await getAccountToken(payer) });
    await payer.http.delete('/me');

    expect((await getEntitlement(learner)).status).toBe('expired');
    expect((await verifyReceipt(await server.learner(), 'bought')).data.status).toBe('active');
  });
});

test('no field of a request grants premium or a role', async ({ server, learner }) => {
  const privilegedFields = {
    ...createSubscription(),
    editor: true,
    role: 'editor',
    entitlement: createSubscription(),
    entitlements: [createSubscription()],
    roles: [{ id: learner.uid, editor: true }],
  };

  await learner.sync({ ...privilegedFields, preferences: [{ id: 'editor', updatedAt: 1, value: true }] });
  await learner.http.patch('/me', privilegedFields);
  await learner.http.post('/entitlement/verify', { ...privilegedFields, receipt: JSON.stringify(privilegedFields) });

  const stored = await readAllDocuments(server.db);
  expect(Object.keys(stored)).toEqual([`users/${learner.uid}`]);
  expect(Object.keys(stored[`users/${learner.uid}`]).filter((field) => field in privilegedFields)).toEqual([]);
  expect(await getEntitlement(learner)).toEqual(NO_ENTITLEMENT);
  expect((await learner.http.get('/admin/exercises')).status).toBe(403);
});
