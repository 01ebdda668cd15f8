import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeOutcome } from '../../src/domain/classes/attempt';
import { deriveEnrollments, isLive } from '../../src/domain/goals/enrollment';
import { createLog } from '../support/builders';

const programmeId = fc.constantFrom('splits', 'posture');
const runs = fc.array(fc.record({ programmeId, closed: fc.boolean(), daysDone: fc.integer({ min: 0, max: 14 }) }));

function historyOf(someRuns, activeId) {
  return {
    enrollments: someRuns.map((run, index) => ({ ...run, id: `run-${index}`, startedAt: '2027-03-01', updatedAt: 1 })),
    logs: someRuns.flatMap(({ daysDone }, index) =>
      Array.from({ length: daysDone }, (_, day) =>
        createLog({ enrollmentId: `run-${index}`, dayIndex: day + 1, advanced: true }),
      ),
    ),
    activeGoal: { id: 'active', programmeId: activeId, since: '2027-03-01', updatedAt: 1 },
  };
}

test('at most one enrollment is active, and it is the furthest open run of the chosen goal', () => {
  fc.assert(
    fc.property(runs, programmeId, (someRuns, activeId) => {
      const active = deriveEnrollments(historyOf(someRuns, activeId), () => 14).filter(
        ({ state }) => state === 'active',
      );
      const open = someRuns.filter((run) => run.programmeId === activeId && !run.closed && run.daysDone < 14);
      const furthest = open.length > 0 ? [Math.max(...open.map(({ daysDone }) => daysDone + 1))] : [];
      expect(active.map(({ currentDay }) => currentDay)).toEqual(furthest);
    }),
  );
});

test('enrollments do not depend on the order in which records arrived, or on a day logged twice', () => {
  fc.assert(
    fc.property(runs, programmeId, (someRuns, activeId) => {
      const history = historyOf(someRuns, activeId);
      const jumbled = {
        ...history,
        enrollments: history.enrollments.toReversed(),
        logs: [...history.logs.toReversed(), ...history.logs],
      };
      expect(deriveEnrollments(jumbled, () => 14)).toEqual(deriveEnrollments(history, () => 14));
    }),
  );
});

test('a goal that an editor shortens below the current day is completed, and a withdrawn one keeps its place', () => {
  const history = historyOf([{ programmeId: 'splits', closed: false, daysDone: 9 }], 'splits');
  expect(deriveEnrollments(history, () => 7)[0].state).toBe('completed');
  expect(deriveEnrollments(history, () => undefined).filter(isLive)).toMatchObject([{ currentDay: 10 }]);
});

const step = (playedSec, failed = false) => ({
  exerciseId: 'a',
  durationSec: 60,
  playedSec,
  spentSec: playedSec,
  failed,
});

test.each([
  ['four of five exercises at 80% of their time', [48, 48, 48, 48, 0].map((sec) => step(sec)), true],
  ['five exercises each just short of 80%', [47, 47, 47, 47, 47].map((sec) => step(sec)), false],
  ['three of five', [60, 60, 60, 0, 0].map((sec) => step(sec)), false],
  ['three of five when two streams failed', [step(60), step(60), step(60), step(0, true), step(0, true)], true],
  ['nothing but failed streams', [step(0, true), step(0, true)], false],
])('completion is judged rightly for %s', (_, steps, completed) => {
  expect(computeOutcome(steps).completed).toBe(completed);
});
