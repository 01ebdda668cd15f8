import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canPlayDay, canPlayExercise } from '../../src/domain/access';
import { DAY_MS } from '../../src/domain/days';
import { getEntitlementAt, getPremiumAccess } from '../../src/domain/entitlement';
import { createSubscription } from '../support/builders';

const EXPIRY = Date.parse('2027-04-01T00:00:00.000Z');
const expiring = (status) => createSubscription({ status, expiresAt: new Date(EXPIRY).toISOString() });
const subscribed = fc.constantFrom('trial', 'intro', 'active', 'grace');
const offset = fc.integer({ min: -10 * DAY_MS, max: 10 * DAY_MS });

test('without a subscription only free things and day 1 of a goal can be played', () => {
  expect([true, false].map((isFree) => canPlayExercise({ isFree }, false))).toEqual([true, false]);
  expect([1, 2].map((day) => canPlayDay({ kind: 'goal', isFree: false }, day, false))).toEqual([true, false]);
  expect([true, false].map((isFree) => canPlayDay({ kind: 'special', isFree }, 1, false))).toEqual([true, false]);
  expect(canPlayDay({ kind: 'goal', isFree: true }, 9, false)).toBe(true);
});

test('a subscription opens everything', () => {
  expect(canPlayExercise({ isFree: false }, true)).toBe(true);
  expect(canPlayDay({ kind: 'goal', isFree: false }, 14, true)).toBe(true);
});

test('online, access ends when the subscription does', () => {
  fc.assert(
    fc.property(subscribed, offset, (status, after) => {
      const answer = getEntitlementAt(expiring(status), EXPIRY + after);
      expect(getPremiumAccess(answer, { now: EXPIRY + after, latestSeenAt: 0 })).toBe(after > 0 ? 'locked' : 'open');
    }),
  );
});

test('offline, access holds three days longer and then asks to reconnect', () => {
  fc.assert(
    fc.property(subscribed, offset, (status, after) => {
      expect(getPremiumAccess(expiring(status), { now: EXPIRY + after, latestSeenAt: 0 })).toBe(
        after > 3 * DAY_MS ? 'unverified' : 'open',
      );
    }),
  );
});

test.each(['none', 'expired'])('the status %s opens nothing, whatever its date', (status) => {
  expect(getPremiumAccess(expiring(status), { now: EXPIRY - DAY_MS, latestSeenAt: 0 })).toBe('locked');
});
