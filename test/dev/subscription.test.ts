import { expect, test } from 'vitest';
import { beginTerm, purchase, renew, subscriptionAt } from '../../dev/server/subscription';

const on = (date) => Date.parse(date);
const until = (date) => ({ expiresAt: new Date(date).toISOString() });
const monthly = purchase(null, 'm1', on('2027-03-01'));

test('a monthly plan goes from its trial week through the welcome month to the full price', () => {
  expect(subscriptionAt(monthly, on('2027-03-07'))).toMatchObject({
    status: 'trial',
    introUsed: false,
    ...until('2027-03-08'),
  });
  expect(subscriptionAt(monthly, on('2027-03-08'))).toMatchObject({
    status: 'intro',
    introUsed: true,
    ...until('2027-04-08'),
  });
  expect(subscriptionAt(monthly, on('2027-06-01'))).toMatchObject({ status: 'active', ...until('2027-06-08') });
});

test('a yearly plan has no welcome term', () => {
  const yearly = purchase(null, 'y1', on('2027-03-01'));
  expect(renew(yearly, on('2027-03-02'))).toMatchObject({ status: 'active', ...until('2028-03-08') });
});

test('a grace period runs out, and a refund never renews', () => {
  const later = (status) => subscriptionAt(beginTerm(monthly, status, 'm1', on('2027-04-01')), on('2027-09-01'));
  expect(later('grace')).toMatchObject({ status: 'expired', ...until('2027-04-07') });
  expect(later('refunded')).toMatchObject({ status: 'refunded', ...until('2027-04-01') });
});

test('buying again revives the same subscription, with no second trial', () => {
  const { subscriptionId, receipt } = monthly;
  const again = purchase(beginTerm(monthly, 'expired', 'm1', on('2027-04-01')), 'm3', on('2027-05-01'));
  expect(again).toMatchObject({ subscriptionId, receipt, status: 'active', planId: 'm3', ...until('2027-08-01') });
});
