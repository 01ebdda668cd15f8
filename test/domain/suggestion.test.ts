import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { resolveVariant } from '../../src/domain/adaptation/resolveVariant';
import { TIMES_OF_DAY } from '../../src/domain/catalogue/programme';
import { applyVariant } from '../../src/domain/catalogue/variant';
import { BODY_PARTS, CONCERNS, LEVELS } from '../../src/domain/catalogue/vocabulary';
import { planClass } from '../../src/domain/classes/plan';
import { suggestClass } from '../../src/domain/progress/suggestion';
import { isMarked } from '../support/anyExercises';
import { createCatalogue, createAuthoredExercise, createAuthoredProgramme } from '../support/builders';
import { createLargeCatalogue, createBuildOptions } from '../support/largeCatalogue';

const exercises = createLargeCatalogue().exercises.map(({ setup, easier, cues, ...fields }) =>
  createAuthoredExercise(fields),
);

function createSpecial(id, bodyPart, overrides) {
  const exerciseIds = exercises.filter(({ bodyParts }) => bodyParts[0] === bodyPart).map((exercise) => exercise.id);
  return createAuthoredProgramme({ id, kind: 'special', plan: [exerciseIds.slice(0, 5)], ...overrides });
}

const catalogue = createCatalogue({
  exercises,
  programmes: [
    createSpecial('morning-arms', 'arms', { timeOfDay: 'morning', isFree: true }),
    createSpecial('evening-back', 'back', { timeOfDay: 'evening' }),
  ],
});

function createInput({ neglectedPart = 'back', ...overrides }) {
  return createBuildOptions({
    catalogue,
    enrollments: [],
    level: 'beginner',
    timeOfDay: 'evening',
    excludedProgrammeIds: [],
    recentSeconds: Object.fromEntries(BODY_PARTS.map((part) => [part, part === neglectedPart ? 0 : 600])),
    ...overrides,
  });
}

const inputArbitrary = fc
  .record({
    recentSeconds: fc.record(Object.fromEntries(BODY_PARTS.map((part) => [part, fc.nat(3000)]))),
    timeOfDay: fc.constantFrom(...TIMES_OF_DAY),
    level: fc.constantFrom(...LEVELS),
    concerns: fc.subarray([...CONCERNS]),
    premium: fc.boolean(),
    offlineKeys: fc.constantFrom(null, new Set(exercises.filter((_, index) => index % 2).map(({ id }) => id))),
    seed: fc.nat(),
  })
  .map(createInput);

function checkEverySuggestion(assertSuggestion) {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const suggestion = suggestClass(input);
      fc.pre(suggestion !== undefined);
      assertSuggestion(suggestion, input);
    }),
  );
}

describe('suggestClass', () => {
  it('never suggests a locked class', () => {
    checkEverySuggestion(({ special, exercises }, input) => {
      const request = special
        ? { source: 'special', programmeId: special.id }
        : { source: 'custom', exerciseIds: exercises.map(({ id }) => id) };
      expect(planClass(request, input).status).toBe('ready');
    });
  });

  it('never includes an exercise that is marked for one of the learner’s concerns', () => {
    checkEverySuggestion(({ exercises }, input) => {
      const played = exercises.map((exercise) => applyVariant(exercise, resolveVariant(exercise, input).variant));
      expect(played.filter((exercise) => isMarked(exercise, input.concerns))).toEqual([]);
    });
  });

  it('uses only downloaded exercises while offline', () => {
    checkEverySuggestion(({ exercises }, { offlineKeys }) => {
      expect(exercises.filter(({ id }) => offlineKeys && !offlineKeys.has(id))).toEqual([]);
    });
  });

  it('prefers the special for the time of day when it trains the neglected part', () => {
    expect(suggestClass(createInput({})).special.id).toBe('evening-back');
  });

  it.each([
    ['is for another time of day', { timeOfDay: 'morning' }, 'back'],
    ['was already completed today', { excludedProgrammeIds: ['evening-back'] }, 'back'],
    ['trains another body part', { neglectedPart: 'feet' }, 'feet'],
  ])('builds a class when the special %s', (_, overrides, bodyPart) => {
    expect(suggestClass(createInput(overrides))).toMatchObject({ special: null, bodyPart });
  });

  it('does not report a body part that the learner goes easy on as neglected', () => {
    const recentSeconds = { back: 0, arms: 60, legs: 600, hips: 600, core: 600, feet: 600 };
    expect(suggestClass(createInput({ recentSeconds, concerns: ['back'] })).bodyPart).toBe('arms');
  });
});
