import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, DAY_MS, getWallClock } from '../../src/domain/days';
import { DEFAULT_REMINDER, getReminderWeekdays, planReminders } from '../../src/domain/reminders/plan';
import { getZonedTimestamp } from '../../src/domain/reminders/zonedTime';

/** Includes a 30-minute DST shift, a shift at midnight, a 45-minute offset and both sides of the date line. */
const TIME_ZONES = [
  'Europe/Amsterdam',
  'America/New_York',
  'Europe/Moscow',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const formatTime = (minuteOfDay) => new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);

/** `firstMinute` is the earliest reminder time, in minutes after midnight. */
function createInputsArbitrary(firstMinute = 0) {
  return fc
    .record({
      now: fc.noBias(fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2029-01-01') })),
      timeZone: fc.constantFrom(...TIME_ZONES),
      localTime: fc.integer({ min: firstMinute, max: 24 * 60 - 1 }).map(formatTime),
      doneDayOffsets: fc.subarray([-1, 0, 1]),
    })
    .map(({ now, timeZone, localTime, doneDayOffsets }) => {
      const completedOn = doneDayOffsets.map((offset) => addDays(getWallClock(now, timeZone).date, offset));
      const goal = { status: 'active', isLocked: false, programme: { daysPerWeek: 7 } };
      return { goal, enrollments: [{ completedOn }], reminder: { localTime, enabled: true }, now, timeZone };
    });
}

function assertForAnyInputs(check, inputsArbitrary = createInputsArbitrary()) {
  fc.assert(fc.property(inputsArbitrary, (inputs) => void check(inputs)));
}

describe('planReminders', () => {
  test('plans between 1 and 48 notifications', () => {
    assertForAnyInputs((inputs) => {
      const count = planReminders(inputs).length;
      expect(count).toBeGreaterThan(0);
      expect(count).toBeLessThanOrEqual(48);
    });
  });

  test('gives every notification a unique id', () => {
    assertForAnyInputs((inputs) => {
      const ids = planReminders(inputs).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    });
  });

  test('plans only future timestamps, in ascending order', () => {
    assertForAnyInputs((inputs) => {
      const timestamps = [inputs.now, ...planReminders(inputs).map(({ at }) => at)];
      expect(timestamps).toEqual([...new Set(timestamps)].sort((a, b) => a - b));
    });
  });

  test('keeps the local time in every zone, across DST transitions', () => {
    const inputsOutsideDstGaps = createInputsArbitrary(3 * 60);
    assertForAnyInputs((inputs) => {
      for (const { at, date, slot } of planReminders(inputs)) {
        const time = slot === 'daily' ? inputs.reminder.localTime : '20:00';
        expect(getWallClock(at, inputs.timeZone)).toEqual({ date, time });
      }
    }, inputsOutsideDstGaps);
  });

  test('skips every date on which the goal advanced', () => {
    assertForAnyInputs((inputs) => {
      const dates = planReminders(inputs).map(({ at }) => getWallClock(at, inputs.timeZone).date);
      for (const doneDate of inputs.enrollments[0].completedOn) expect(dates).not.toContain(doneDate);
    });
  });

  test('adds the nudge only when the daily time is at least an hour before 20:00', () => {
    assertForAnyInputs((inputs) => {
      const hasNudge = planReminders(inputs).some(({ slot }) => slot === 'nudge');
      expect(hasNudge).toBe(inputs.reminder.localTime <= '19:00');
    });
  });

  test('reminds of a weekly course on exactly the chosen weekdays', () => {
    fc.assert(
      fc.property(createInputsArbitrary(), fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }), (inputs, weekdays) => {
        const goal = { ...inputs.goal, programme: { daysPerWeek: 3 } };
        const planned = planReminders({ ...inputs, goal, reminder: { ...inputs.reminder, weekdays } });
        expect(new Set(planned.map(({ date }) => new Date(date).getUTCDay()))).toEqual(new Set(weekdays));
      }),
    );
  });

  test('leaves pending notifications unchanged as time passes', () => {
    assertForAnyInputs((inputs) => {
      const now = inputs.now + DAY_MS;
      const pending = planReminders(inputs).filter(({ at }) => at > now);
      expect(planReminders({ ...inputs, now }).slice(0, pending.length)).toEqual(pending);
    });
  });

  test.each([
    ['a locked day', ({ goal }) => ({ goal: { ...goal, isLocked: true } })],
    ['a completed goal', ({ goal }) => ({ goal: { ...goal, status: 'completed' } })],
    ['a paused goal', ({ goal }) => ({ goal: { ...goal, status: 'paused' } })],
    ['an unpublished goal', ({ goal }) => ({ goal: { ...goal, status: 'withdrawn' } })],
    ['no active goal', () => ({ goal: { status: 'none' } })],
    ['a disabled reminder', ({ reminder }) => ({ reminder: { ...reminder, enabled: false } })],
    ['no saved reminder', () => ({ reminder: undefined })],
  ])('plans nothing for %s', (_name, getOverrides) => {
    assertForAnyInputs((inputs) => expect(planReminders({ ...inputs, ...getOverrides(inputs) })).toEqual([]));
  });
});

describe('getReminderWeekdays', () => {
  test('defaults to Monday, Wednesday and Friday for three classes a week', () => {
    expect(getReminderWeekdays(DEFAULT_REMINDER, { daysPerWeek: 3 })).toEqual([1, 3, 5]);
  });

  test('ignores the chosen weekdays for a daily goal', () => {
    expect(new Set(getReminderWeekdays({ ...DEFAULT_REMINDER, weekdays: [2] }, { daysPerWeek: 7 })).size).toBe(7);
  });
});

describe('getZonedTimestamp', () => {
  test.each([
    ['the morning that DST starts', '2027-03-28', '08:00', 'Europe/Amsterdam', '2027-03-28T06:00Z'],
    ['the morning that DST ends', '2027-10-31', '08:00', 'Europe/Amsterdam', '2027-10-31T07:00Z'],
    ['a skipped time to an hour later', '2027-03-28', '02:30', 'Europe/Amsterdam', '2027-03-28T01:30Z'],
    ['a repeated time to its first occurrence', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30Z'],
  ])('resolves %s', (_name, date, time, timeZone, expected) => {
    expect(getZonedTimestamp(date, time, timeZone)).toBe(Date.parse(expected));
  });
});
