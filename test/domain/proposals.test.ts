import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { INTERESTS } from '../../src/domain/catalogue/programme';
import { LEVELS } from '../../src/domain/catalogue/vocabulary';
import { addDays } from '../../src/domain/days';
import { findFreeSpecial, proposeGoals } from '../../src/domain/goals/proposals';
import { streakMarks } from '../../src/domain/streakMarks';
import { timeOfDayAt } from '../../src/domain/timeOfDay';
import { BALLET_COURSE_IDS, createBalletCatalogue } from '../support/balletPath';
import { createCatalogue, createAuthoredProgramme } from '../support/builders';

describe('proposeGoals', () => {
  const { goals } = createCatalogue(createBalletCatalogue());

  /** `stateById` lists the enrollments, oldest first. */
  function getProposedIds(preferences, stateById = {}, candidates = goals) {
    const enrollments = Object.entries(stateById).map(([programmeId, state], index) => ({
      programmeId,
      state,
      startedAt: addDays('2027-01-01', index),
    }));
    return proposeGoals(candidates, { interest: null, level: 'beginner', ...preferences }, enrollments).map(
      ({ id }) => id,
    );
  }

  it.each([
    ['beginner', 'ballet', 'first'],
    ['intermediate', 'ballet', 'returning'],
    ['advanced', 'ballet', 'advanced'],
    ['advanced', 'posture', 'posture'],
    ['intermediate', null, 'returning'],
  ])('offers a new %s with the interest %s the goal "%s"', (level, interest, expected) => {
    expect(getProposedIds({ level, interest })[0]).toBe(expected);
  });

  it('prefers a goal below the learner’s level to one above it', () => {
    const candidates = goals.filter(({ id }) => id !== 'returning');
    expect(getProposedIds({ level: 'intermediate', interest: 'ballet' }, {}, candidates)[0]).toBe('first');
  });

  it('leads with the course that follows the completed one, whatever the preferences', () => {
    const preferencesArbitrary = fc.record({
      interest: fc.constantFrom(null, ...INTERESTS),
      level: fc.constantFrom(...LEVELS),
    });
    fc.assert(
      fc.property(preferencesArbitrary, fc.nat(BALLET_COURSE_IDS.length - 2), (preferences, index) => {
        const [proposedId] = getProposedIds(preferences, { splits: 'paused', [BALLET_COURSE_IDS[index]]: 'completed' });
        expect(proposedId).toBe(BALLET_COURSE_IDS[index + 1]);
      }),
    );
  });

  it('skips a following course that is already completed', () => {
    expect(getProposedIds({}, { second: 'completed', first: 'completed' })[0]).toBe('third');
  });

  it('returns to the path after a goal outside it', () => {
    expect(getProposedIds({}, { third: 'completed', posture: 'completed' })).toEqual(['returning', 'splits']);
  });

  it('offers no earlier course after the last one', () => {
    expect(getProposedIds({ interest: 'ballet' }, { advanced: 'completed' }).sort()).toEqual(['posture', 'splits']);
  });

  it('prefers a paused goal to a new one', () => {
    expect(getProposedIds({}, { advanced: 'paused', posture: 'completed' })).toEqual(['advanced', 'splits']);
  });

  it('leaves out the active goal', () => {
    expect(getProposedIds({ interest: 'splits' }, { splits: 'active' })).not.toContain('splits');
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
    expect(findFreeSpecial(specials, timeOfDayAt(time)).id).toBe(expected);
  });

  it('falls back to the daytime special when the matching one is premium', () => {
    expect(findFreeSpecial(specials, 'evening').id).toBe('daytime');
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
