import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { INTERESTS } from '../../src/domain/catalogue/programme';
import { LEVELS } from '../../src/domain/catalogue/vocabulary';
import { freeSpecialFor, goalsInOrder, proposedGoal } from '../../src/domain/goals/proposals';
import { streakMarks } from '../../src/domain/streakMarks';
import { timeOfDayAt } from '../../src/domain/timeOfDay';
import { createCatalogue, createAuthoredProgramme } from '../support/builders';

const preferencesArbitrary = fc.record({
  interest: fc.constantFrom(null, ...INTERESTS),
  level: fc.constantFrom(...LEVELS),
});

describe('goal proposals', () => {
  it('moves the goals for the learner’s interest to the front and keeps the order of the rest', () => {
    fc.assert(
      fc.property(
        fc.array(preferencesArbitrary.map(createAuthoredProgramme)),
        preferencesArbitrary,
        (goals, preferences) => {
          const others = goals.filter(
            (goal) => preferences.interest === null || goal.interest !== preferences.interest,
          );
          const ordered = goalsInOrder(goals, preferences);
          expect(new Set(ordered)).toEqual(new Set(goals));
          expect(ordered.slice(goals.length - others.length)).toEqual(others);
        },
      ),
    );
  });

  it('does not lead a beginner to the harder of two goals for their interest', () => {
    const goals = ['advanced', 'beginner'].map((level) => createAuthoredProgramme({ level, interest: 'splits' }));
    expect(proposedGoal(goals, { interest: 'splits', level: 'beginner' }, []).level).toBe('beginner');
  });

  it('skips a completed goal', () => {
    const enrollments = [{ programmeId: 'splits', state: 'completed' }];
    expect(proposedGoal(createCatalogue().goals, { interest: 'splits', level: 'beginner' }, enrollments).id).toBe(
      'posture',
    );
  });
});

describe('the free class on Home', () => {
  const specials = ['morning', 'daytime', 'evening'].map((id) =>
    createAuthoredProgramme({ id, timeOfDay: id, isFree: id !== 'evening' }),
  );

  it.each([
    ['07:30', 'morning'],
    ['13:00', 'daytime'],
  ])('is at %s the %s special', (time, expected) => {
    expect(freeSpecialFor(specials, timeOfDayAt(time)).id).toBe(expected);
  });

  it('falls back to the daytime special when the matching one is premium', () => {
    expect(freeSpecialFor(specials, 'evening').id).toBe('daytime');
  });
});

describe('streakMarks', () => {
  const streakArbitrary = fc.integer({ min: 1, max: 5000 });

  it('gives five strictly ascending marks', () => {
    fc.assert(
      fc.property(streakArbitrary, (streak) => {
        const days = streakMarks(streak).map((mark) => mark.days);
        expect(days).toHaveLength(5);
        expect(days).toEqual([...new Set(days)].sort((a, b) => a - b));
      }),
    );
  });

  it('starts at or below the streak and ends above it', () => {
    fc.assert(
      fc.property(streakArbitrary, (streak) => {
        const marks = streakMarks(streak);
        expect(marks[0].days).toBeLessThanOrEqual(streak);
        expect(marks.at(-1).days).toBeGreaterThan(streak);
      }),
    );
  });
});
