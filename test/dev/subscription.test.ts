import { expect, test } from 'vitest';
import { beginTerm, completeOrder, getSubscriptionAt, renewSubscription } from '../../dev/server/subscription';

const expiringOn = (date) => ({ expiresAt: new Date(date).toISOString() });
const buyPlan = (current, planId, date) => completeOrder(current, { planId, accountToken: null }, Date.parse(date));
const unfinished = buyPlan(null, 'm1', '2027-03-01');
const monthly = { ...unfinished, unfinishedSince: null };
const withStatus = (status) => beginTerm(monthly, status, 'm1', Date.parse('2027-04-01'));

test.each([
  ['2027-03-07', { status: 'trial', introUsed: false, ...expiringOn('2027-03-08') }],
  ['2027-03-08', { status: 'intro', introUsed: true, ...expiringOn('2027-04-08') }],
  ['2027-06-01', { status: 'active', ...expiringOn('2027-06-08') }],
])('a monthly plan from 1 March is, on %s, %j', (date, expected) => {
  expect(getSubscriptionAt(monthly, Date.parse(date))).toMatchObject(expected);
});

test.each([
  ['2027-03-03', 'trial'],
  ['2027-03-04', 'refunded'],
])('an unfinished purchase from 1 March is, on %s, %s', (date, expected) => {
  expect(getSubscriptionAt(unfinished, Date.parse(date)).status).toBe(expected);
});

test('a yearly plan has no welcome term', () => {
  const renewed = renewSubscription(buyPlan(null, 'y1', '2027-03-01'), Date.parse('2027-03-02'));
  expect(renewed).toMatchObject({ status: 'active', ...expiringOn('2028-03-08') });
});

test.each([
  ['grace', 'expired'],
  ['refunded', 'refunded'],
  ['paused', 'paused'],
])('a subscription in %s does not renew', (status, expected) => {
  expect(getSubscriptionAt(withStatus(status), Date.parse('2027-09-01')).status).toBe(expected);
});

test('a second purchase reuses the subscription, with no second trial', () => {
  const { subscriptionId, receipt } = monthly;
  const expected = { subscriptionId, receipt, status: 'active', planId: 'm3', ...expiringOn('2027-08-01') };
  expect(buyPlan(withStatus('expired'), 'm3', '2027-05-01')).toMatchObject(expected);
});

test('a purchase after a purge gets a new receipt', () => {
  expect(buyPlan(withStatus('purged'), 'm3', '2027-07-01').receipt).not.toBe(monthly.receipt);
});
