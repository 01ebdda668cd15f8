import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deriveEnrollments, isLive } from '../../src/domain/goals/enrollment';
import { createLog } from '../support/builders';

const programmeId = fc.constantFrom('splits', 'posture');
const specsArbitrary = fc.array(
  fc.record({ programmeId, closed: fc.boolean(), daysDone: fc.integer({ min: 0, max: 14 }) }),
);

function createHistory(specs, activeId) {
  return {
    enrollments: specs.map((spec, index) => ({
      ...spec,
      id: `enrollment-${index}`,
      startedAt: '2027-03-01',
      updatedAt: 1,
    })),
    logs: specs.flatMap(({ daysDone }, index) =>
      Array.from({ length: daysDone }, (_, day) =>
        createLog({ enrollmentId: `enrollment-${index}`, dayIndex: day + 1, advanced: true }),
      ),
    ),
    activeGoal: { id: 'active', programmeId: activeId, since: '2027-03-01', updatedAt: 1 },
  };
}

test('at most one enrollment is active, and it is the furthest open one of the chosen goal', () => {
  fc.assert(
    fc.property(specsArbitrary, programmeId, (specs, activeId) => {
      const active = deriveEnrollments(createHistory(specs, activeId), () => 14).filter(
        ({ state }) => state === 'active',
      );
      const open = specs.filter((spec) => spec.programmeId === activeId && !spec.closed && spec.daysDone < 14);
      const furthest = open.length > 0 ? [Math.max(...open.map(({ daysDone }) => daysDone + 1))] : [];
      expect(active.map(({ currentDay }) => currentDay)).toEqual(furthest);
    }),
  );
});

test('enrollments do not depend on the order in which records arrived, or on a day logged twice', () => {
  fc.assert(
    fc.property(specsArbitrary, programmeId, (specs, activeId) => {
      const history = createHistory(specs, activeId);
      const reordered = {
        ...history,
        enrollments: history.enrollments.toReversed(),
        logs: [...history.logs.toReversed(), ...history.logs],
      };
      expect(deriveEnrollments(reordered, () => 14)).toEqual(deriveEnrollments(history, () => 14));
    }),
  );
});

test('a goal that an editor shortens below the current day is completed, and a withdrawn one keeps its day', () => {
  const history = createHistory([{ programmeId: 'splits', closed: false, daysDone: 9 }], 'splits');
  expect(deriveEnrollments(history, () => 7)[0].state).toBe('completed');
  expect(deriveEnrollments(history, () => undefined).filter(isLive)).toMatchObject([{ currentDay: 10 }]);
});
