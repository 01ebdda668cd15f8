import { describe, expect, test } from 'vitest';
import { applyVariant } from '../../src/domain/catalogue/variant';
import { CONCERNS } from '../../src/domain/catalogue/vocabulary';
import { shouldAnnounceChanges, planClass } from '../../src/domain/classes/plan';
import { isMarked } from '../support/anyExercises';
import { createAdaptationContext } from '../support/largeCatalogue';
import { allDays, catalogue, getDays } from '../support/starterCatalogue';

const CONCERN_SETS = [...CONCERNS.map((concern) => [concern]), CONCERNS];
const freeDays = allDays.filter(
  ({ programme, dayIndex }) => programme.isFree || (programme.kind === 'goal' && dayIndex === 1),
);

/** Shares one context between `days`, as the app does, because substitute candidates are cached by context. */
function planDays(days, overrides) {
  const context = { ...createAdaptationContext(overrides), catalogue, enrollments: [] };
  return days.map(({ programme, dayIndex, label }) => ({
    label,
    ...planClass({ source: programme.kind, programmeId: programme.id, dayIndex }, context),
  }));
}

/** Labels each combination of a day and a set of concerns whose planned class satisfies `predicate`. */
function findPlans(days, premium, predicate) {
  return CONCERN_SETS.flatMap((concerns) =>
    planDays(days, { concerns, premium })
      .filter((planned) => predicate(planned, concerns))
      .map(({ label }) => `${label} with [${concerns}]`),
  );
}

function planGoalSlots(programmeId, overrides) {
  return planDays(getDays(catalogue.getProgramme(programmeId)), overrides).flatMap(({ slots }) => slots);
}

function findMarkedIds(slots, concerns) {
  return slots
    .filter(({ exercise, variant }) => isMarked(applyVariant(exercise, variant), concerns))
    .map(({ exercise }) => exercise.id);
}

describe('with each concern, and with all of them', () => {
  test.each([
    { learner: 'a subscriber', days: allDays, premium: true },
    { learner: 'a free learner', days: freeDays, premium: false },
  ])('no day plays a marked exercise to $learner unannounced', ({ days, premium }) => {
    const hasUnannouncedExercise = (planned, concerns) =>
      planned.slots.some(
        ({ exercise, variant, change }) =>
          isMarked(applyVariant(exercise, variant), concerns) &&
          !(change === 'unsuited' && shouldAnnounceChanges(planned)),
      );
    expect(findPlans(days, premium, hasUnannouncedExercise)).toEqual([]);
  });

  test('no free day becomes locked', () => {
    expect(findPlans(freeDays, false, ({ status }) => status !== 'ready')).toEqual([]);
  });

  test('a free day takes only free substitutes', () => {
    const hasPremiumSubstitute = ({ slots }) =>
      slots.some(({ exercise, change }) => change === 'swapped' && !exercise.isFree);
    expect(findPlans(freeDays, false, hasPremiumSubstitute)).toEqual([]);
  });
});

test.each([true, false])(
  'the posture goal with the knees concern plays nothing marked for knees (premium: %s)',
  (premium) => {
    const slots = planGoalSlots('posture-14', { concerns: ['knees'], premium });
    expect(findMarkedIds(slots, ['knees'])).toEqual([]);
  },
);

describe('"Ballet from zero" for a beginner with the knees concern', () => {
  const slots = planGoalSlots('ballet-from-zero-28', { concerns: ['knees'], level: 'beginner' });
  const unchangedSlots = slots.filter(({ change }) => change === 'none');

  test('keeps every lesson', () => {
    expect(slots.filter(({ original, change }) => original.kind === 'lesson' && change !== 'none')).toEqual([]);
  });

  test('practises every term of the written course', () => {
    const getTermIds = (courseSlots) =>
      new Set(courseSlots.flatMap(({ original }) => (original.kind === 'lesson' ? [] : original.termIds)));
    expect(getTermIds(unchangedSlots)).toEqual(getTermIds(slots));
  });

  test('plays nothing marked for knees or jumps', () => {
    expect(findMarkedIds(slots, ['knees', 'jumps'])).toEqual([]);
  });

  test('keeps at least nine slots in ten', () => {
    expect(unchangedSlots.length / slots.length).toBeGreaterThanOrEqual(0.9);
  });
});
