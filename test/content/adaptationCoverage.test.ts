import { describe, expect, test } from 'vitest';
import { applyVariant } from '../../src/domain/catalogue/variant';
import { CONCERNS } from '../../src/domain/catalogue/vocabulary';
import { shouldAnnounceChanges, planClass } from '../../src/domain/classes/plan';
import { isMarked } from '../support/anyExercises';
import { createAdaptationContext } from '../support/largeCatalogue';
import { allDays, catalogue, findExercises, getDays } from '../support/starterCatalogue';

const CONCERN_SETS = [...CONCERNS.map((concern) => [concern]), CONCERNS];
const freeDays = allDays.filter(
  ({ programme, dayIndex }) => programme.isFree || (programme.kind === 'goal' && dayIndex === 1),
);

function planDay({ programme, dayIndex }, needs) {
  const request = { source: programme.kind, programmeId: programme.id, dayIndex };
  return planClass(request, { ...createAdaptationContext(needs), catalogue, enrollments: [] });
}

/** Labels each combination of a day and a set of concerns whose planned class satisfies `predicate`. */
function findPlans(days, premium, predicate) {
  return days.flatMap((day) =>
    CONCERN_SETS.filter((concerns) => predicate(planDay(day, { concerns, premium }), concerns)).map(
      (concerns) => `${day.label} with [${concerns}]`,
    ),
  );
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
    const adaptedDays = getDays(catalogue.getProgramme('posture-14')).map((day) => ({
      ...day,
      exercises: planDay(day, { concerns: ['knees'], premium }).slots.map(({ exercise, variant }) =>
        applyVariant(exercise, variant),
      ),
    }));
    expect(findExercises(adaptedDays, ({ cautions }) => cautions.includes('knees'))).toEqual([]);
  },
);
