import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../../src/domain/days';
import { wouldAdvance } from '../../src/domain/goals/enrollment';
import { groupDaysByWeek, listGoalDays } from '../../src/domain/goals/goalDays';
import { findCurrentGoal, getGoalStatus } from '../../src/domain/goals/goalStatus';
import { countClassesThisWeek } from '../../src/domain/goals/weeklyPace';
import { createBalletCatalogue } from '../support/balletPath';
import { createCatalogue, createLog } from '../support/builders';

const MONDAY = '2027-03-01';
const catalogue = createCatalogue(createBalletCatalogue());

function createEnrollment({ programmeId = 'splits', state = 'active', doneDayOffsets = [] }) {
  const completedOn = doneDayOffsets.map((offset) => addDays(MONDAY, offset));
  const progress = { completedOn, lastCompletedOn: completedOn.at(-1) ?? null, currentDay: completedOn.length + 1 };
  return { id: programmeId, programmeId, state, startedAt: '2027-02-01', ...progress };
}

function createContext(enrollments, activeId = 'splits') {
  return { catalogue, enrollments, premium: true, today: MONDAY, activeGoal: { programmeId: activeId, since: MONDAY } };
}

const getStatus = (enrollment) => getGoalStatus(catalogue.getProgramme('splits'), createContext([enrollment]));

describe('getGoalStatus', () => {
  test('marks as due exactly the day whose class would advance the goal', () => {
    const enrollmentArbitrary = fc
      .record({
        state: fc.constantFrom('active', 'paused', 'completed', 'abandoned'),
        doneDayOffsets: fc.subarray([-2, -1, 0, 1]),
      })
      .map(createEnrollment);
    fc.assert(
      fc.property(enrollmentArbitrary, (enrollment) => {
        for (const { dayIndex, status } of listGoalDays(getStatus(enrollment), catalogue, true))
          expect(status === 'due').toBe(wouldAdvance(enrollment, dayIndex, MONDAY));
      }),
    );
  });

  test.each([
    ['a class that began before midnight', [-1], 0],
    ['a class today', [0], 1],
    ['a flight west into a date without a class', [1], 0],
    ['a flight west into a date with a class', [0, 1], 2],
  ])('finds when the next day is due after %s', (_, doneDayOffsets, expected) => {
    expect(getStatus(createEnrollment({ doneDayOffsets })).daysUntilDue).toBe(expected);
  });

  test.each([
    [7, 2, false],
    [7, 3, true],
    [3, 6, false],
    [3, 7, true],
  ])('at %i days a week, after %i days without a class, isLapsed is %s', (daysPerWeek, idleDayCount, expected) => {
    const context = {
      ...createContext([createEnrollment({ doneDayOffsets: [0] })]),
      today: addDays(MONDAY, idleDayCount + 1),
    };
    expect(getGoalStatus({ ...catalogue.getProgramme('splits'), daysPerWeek }, context).isLapsed).toBe(expected);
  });
});

describe('the plan of a goal', () => {
  const listDays = (id) => listGoalDays(getGoalStatus(catalogue.getProgramme(id), createContext([])), catalogue, true);

  test('lists a step as new only on the first day with its lesson', () => {
    expect(listDays('first').map(({ newSteps }) => newSteps.map(({ id }) => id))).toEqual([['plie'], [], ['tendu']]);
  });

  test('has `daysPerWeek` days in each week but the last', () => {
    const weeks = groupDaysByWeek(listDays('returning'), 3);
    expect(weeks.map(({ days }) => days.map(({ dayIndex }) => dayIndex))).toEqual([[1, 2, 3], [4, 5, 6], [7]]);
  });
});

describe('findCurrentGoal', () => {
  const createPaused = (programmeId, dayOffset) =>
    createEnrollment({ programmeId, state: 'paused', doneDayOffsets: [dayOffset] });

  test('is the paused goal that was danced last when none is active', () => {
    const context = createContext([createPaused('splits', -9), createPaused('posture', -2)], null);
    expect(findCurrentGoal(context)).toMatchObject({ status: 'paused', programme: { id: 'posture' } });
  });

  test('ignores a paused goal that is no longer published', () => {
    expect(findCurrentGoal(createContext([createPaused('unpublished', -1)], null)).status).toBe('none');
  });
});

describe('countClassesThisWeek', () => {
  const logs = [
    createLog({ programmeId: 'splits', localDate: addDays(MONDAY, -1) }),
    createLog({ programmeId: 'splits', localDate: MONDAY }),
    createLog({ programmeId: 'splits', localDate: MONDAY, completed: false }),
    createLog({ programmeId: 'posture', localDate: MONDAY }),
  ];

  test.each([
    ['Monday', 1, 1],
    ['Sunday', 0, 2],
  ])('counts the course’s completed classes in a week that starts on %s', (_, firstWeekday, expected) => {
    expect(countClassesThisWeek(logs, 'splits', MONDAY, firstWeekday)).toBe(expected);
  });
});
