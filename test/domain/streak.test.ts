import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, countDaysBetween, getWallClock } from '../../src/domain/days';
import { streakOf } from '../../src/domain/streak';
import { createLog } from '../support/builders';

const TODAY = '2028-03-02';
const logsAt = (offsets) => offsets.map((offset) => createLog({ localDate: addDays(TODAY, offset) }));

test('the streak is the run of trained days that ends today or yesterday, in whatever order the logs come', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -14, max: 0 }), { maxLength: 30 }), (offsets) => {
      const calendar = Array.from({ length: 15 }, (_, back) => (offsets.includes(0 - back) ? 'x' : '.')).join('');
      expect(streakOf(logsAt(offsets), TODAY)).toEqual({
        current: /^\.?(x*)/.exec(calendar)[1].length,
        best: Math.max(...calendar.split('.').map((run) => run.length)),
        trainedToday: calendar.startsWith('x'),
      });
    }),
  );
});

test('a class that was not completed earns no streak', () => {
  expect(streakOf([createLog({ localDate: TODAY, completed: false })], TODAY).current).toBe(0);
});

test('a flight west into yesterday keeps the streak', () => {
  expect(streakOf(logsAt([-1, 0, 1]), TODAY).current).toBe(3);
});

test('adding days and counting them agree across leap days and clock changes', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (days) => {
      expect(countDaysBetween(TODAY, addDays(TODAY, days))).toBe(days);
    }),
  );
});

test.each([
  ['2027-10-30T22:30:00Z', 'Europe/Amsterdam', '2027-10-31', '00:30'],
  ['2027-10-31T22:40:00Z', 'Europe/Amsterdam', '2027-10-31', '23:40'],
  ['2027-01-02T03:00:00Z', 'America/New_York', '2027-01-01', '22:00'],
  ['2027-01-01T18:15:00Z', 'Asia/Kathmandu', '2027-01-02', '00:00'],
])('at %s a clock in %s shows %s %s', (instant, zone, date, time) => {
  expect(getWallClock(Date.parse(instant), zone)).toEqual({ date, time });
});
