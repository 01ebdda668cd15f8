import fc from 'fast-check';
import moment from 'moment';
import { describe, expect, it } from 'vitest';
import { sumDurationSec } from '../../src/domain/catalogue/exercise';
import { addDays, toEpochDay, getMonthStart } from '../../src/domain/days';
import { sumLogsByBodyPart } from '../../src/domain/progress/bodyParts';
import { getEarnedMilestones, getMilestones, getNextMilestone } from '../../src/domain/progress/milestones';
import { groupLogsByDay } from '../../src/domain/progress/trainingDays';
import { getWeeklyTarget } from '../../src/domain/progress/weeklyTarget';
import { getWeekNumber, getWeekStart } from '../../src/domain/progress/weeks';
import { streakOf } from '../../src/domain/streak';
import { createCatalogue, createLog, createAuthoredExercise } from '../support/builders';
import { createLargeCatalogue } from '../support/largeCatalogue';

const MONDAY = '2027-03-01';
const FIRST_WEEKDAY = 1;

const dateArbitrary = fc.integer({ min: -4000, max: 4000 }).map((offset) => addDays(MONDAY, offset));
const logArbitrary = fc
  .record({
    localDate: fc.integer({ min: -40, max: 0 }).map((offset) => addDays(MONDAY, offset)),
    durationSec: fc.nat(3600),
    completed: fc.boolean(),
    exerciseIds: fc.array(
      fc.nat(200).map((index) => `step-${index}`),
      { minLength: 1 },
    ),
  })
  .map(createLog);
const logsArbitrary = fc.array(logArbitrary, { maxLength: 60, size: 'max' });

const createLogs = (dayOffsets) => dayOffsets.map((offset) => createLog({ localDate: addDays(MONDAY, offset) }));
const createDays = (dayOffsets) => groupLogsByDay(createLogs(dayOffsets));
const getEarnedIds = (logs) => getEarnedMilestones(getMilestones(groupLogsByDay(logs))).map(({ id }) => id);

describe('weeks and months', () => {
  it('start a week on the latest first weekday', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.nat(6), (date, firstWeekday) => {
        const lastSevenDates = Array.from({ length: 7 }, (_, index) => addDays(date, -index));
        const expected = lastSevenDates.find((candidate) => moment.utc(candidate).day() === firstWeekday);
        expect(getWeekStart(date, firstWeekday)).toBe(expected);
      }),
    );
  });

  it('increment the week number on the first day of a week only', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.nat(6), (date, firstWeekday) => {
        const increment =
          getWeekNumber(toEpochDay(date), firstWeekday) - getWeekNumber(toEpochDay(date) - 1, firstWeekday);
        expect(increment).toBe(getWeekStart(date, firstWeekday) === date ? 1 : 0);
      }),
    );
  });

  it('go back from 31 March to February', () => {
    expect(getMonthStart('2027-03-31', -1)).toBe('2027-02-01');
  });
});

describe('groupLogsByDay', () => {
  it('gives one day per date, in ascending order', () => {
    fc.assert(
      fc.property(logsArbitrary, (logs) => {
        const expected = [...new Set(logs.map((log) => log.localDate))].sort();
        expect(groupLogsByDay(logs).map((day) => day.date)).toEqual(expected);
      }),
    );
  });

  it('preserves the total duration, incomplete classes included', () => {
    fc.assert(fc.property(logsArbitrary, (logs) => sumDurationSec(groupLogsByDay(logs)) === sumDurationSec(logs)));
  });

  it('does not depend on the order of the logs', () => {
    fc.assert(
      fc.property(logsArbitrary, (logs) => {
        expect(groupLogsByDay(logs.toReversed())).toEqual(groupLogsByDay(logs));
      }),
    );
  });
});

describe('getWeeklyTarget', () => {
  it('is met by any days of the week, with several classes on a day counted once', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(6)), fc.integer({ min: 1, max: 7 }), (weekdays, targetDays) => {
        const { status } = getWeeklyTarget(createDays(weekdays), targetDays, addDays(MONDAY, 6), FIRST_WEEKDAY);
        expect(status === 'met').toBe(new Set(weekdays).size >= targetDays);
      }),
    );
  });

  it('never shortens the week streak when the target changes', () => {
    const targetArbitrary = fc.integer({ min: 1, max: 7 });
    const offsetsArbitrary = fc.array(fc.integer({ min: -21, max: 3 }), { size: 'medium' });
    const today = addDays(MONDAY, 3);
    fc.assert(
      fc.property(offsetsArbitrary, targetArbitrary, targetArbitrary, (dayOffsets, previousDays, targetDays) => {
        const days = createDays(dayOffsets);
        const before = getWeeklyTarget(days, previousDays, today, FIRST_WEEKDAY);
        const after = getWeeklyTarget(days, targetDays, today, FIRST_WEEKDAY, [{ id: today, previousDays }]);
        expect(after.weekStreak).toBeGreaterThanOrEqual(before.weekStreak);
      }),
    );
  });

  it('ignores an incomplete class', () => {
    const days = groupLogsByDay([createLog({ localDate: MONDAY, completed: false })]);
    expect(getWeeklyTarget(days, 1, MONDAY, FIRST_WEEKDAY).completedDays).toBe(0);
  });

  it.each([
    ['keeps the week streak while the current week is open', [-14, -9, -6, -1], 2],
    ['adds the current week to the streak once it is met', [-6, -1, 0, 2], 2],
    ['ends the week streak at a week below the target', [-21, -20, -14, -6, -1], 1],
  ])('%s', (_, dayOffsets, expected) => {
    expect(getWeeklyTarget(createDays(dayOffsets), 2, addDays(MONDAY, 3), FIRST_WEEKDAY).weekStreak).toBe(expected);
  });

  it.each([
    ['reachable on Saturday with two days missing', [0], 'reachable'],
    ['unreachable if that Saturday is the only completed day', [5], 'unreachable'],
  ])('is %s', (_, dayOffsets, expected) => {
    expect(getWeeklyTarget(createDays(dayOffsets), 3, addDays(MONDAY, 5), FIRST_WEEKDAY).status).toBe(expected);
  });
});

describe('getMilestones', () => {
  it('never revokes a milestone when logs are added', () => {
    fc.assert(
      fc.property(logsArbitrary, logsArbitrary, (logs, addedLogs) => {
        expect(getEarnedIds([...logs, ...addedLogs])).toEqual(expect.arrayContaining(getEarnedIds(logs)));
      }),
    );
  });

  it('attributes a milestone to the first log that reaches its threshold', () => {
    fc.assert(
      fc.property(logsArbitrary, (logs) => {
        const days = groupLogsByDay(logs);
        const sortedLogs = days.flatMap((day) => day.logs);
        for (const { id, earnedBy } of getEarnedMilestones(getMilestones(days))) {
          const index = sortedLogs.indexOf(earnedBy);
          expect(getEarnedIds(sortedLogs.slice(0, index))).not.toContain(id);
          expect(getEarnedIds(sortedLogs.slice(0, index + 1))).toContain(id);
        }
      }),
    );
  });

  it('agrees with the best streak', () => {
    fc.assert(
      fc.property(logsArbitrary, (logs) => {
        const { value } = getMilestones(groupLogsByDay(logs)).find(({ id }) => id === 'days30');
        expect(value).toBe(Math.min(30, streakOf(logs, MONDAY).best));
      }),
    );
  });

  it('counts consecutive weeks even when their classes are 13 days apart', () => {
    expect(getEarnedIds(createLogs([0, 13, 14, 27]))).toContain('weeks4');
  });

  it('counts a goal once when two devices logged its last day', () => {
    const logs = [1, 2].map(() => createLog({ enrollmentId: 'enrollment-1', finished: true }));
    expect(getMilestones(groupLogsByDay(logs)).find(({ id }) => id === 'goals3').value).toBe(1);
  });

  it('proposes the first class as a new learner’s next milestone', () => {
    expect(getNextMilestone(getMilestones([])).id).toBe('classes1');
  });
});

describe('sumLogsByBodyPart', () => {
  const catalogue = createCatalogue({
    exercises: [
      createAuthoredExercise({ id: 'plie', bodyParts: ['legs', 'hips'] }),
      createAuthoredExercise({ id: 'curl', bodyParts: ['core'] }),
    ],
    programmes: [],
  });

  it('never attributes more time than was played', () => {
    const fullCatalogue = createLargeCatalogue();
    fc.assert(
      fc.property(logsArbitrary, (logs) => {
        const attributedSec = Object.values(sumLogsByBodyPart(logs, fullCatalogue)).reduce((a, b) => a + b);
        expect(Math.round(attributedSec)).toBeLessThanOrEqual(sumDurationSec(logs));
      }),
    );
  });

  it('divides an exercise among its body parts', () => {
    const log = createLog({ exerciseIds: ['plie', 'curl'], durationSec: 120 });
    expect(sumLogsByBodyPart([log], catalogue)).toMatchObject({ legs: 30, hips: 30, core: 60, arms: 0 });
  });

  it('attributes nothing to the exercises after an early exit', () => {
    const log = createLog({ exerciseIds: ['plie', 'curl'], durationSec: 20, exercisesDone: 0, completed: false });
    expect(sumLogsByBodyPart([log], catalogue)).toMatchObject({ legs: 10, hips: 10, core: 0 });
  });

  it('does not give an unpublished exercise’s time to the others', () => {
    const log = createLog({ exerciseIds: ['removed', 'curl'], durationSec: 120 });
    expect(sumLogsByBodyPart([log], catalogue).core).toBe(60);
  });
});
