import { describe, expect, it } from 'vitest';
import { indexEdition } from '../../src/domain/catalogue/catalogue';
import { shouldAnnounceChanges } from '../../src/domain/classes/plan';
import { planRemainder } from '../../src/domain/classes/remainder';
import { createExercise, createExerciseWithVariant } from '../support/builders';
import { createAdaptationContext } from '../support/largeCatalogue';

const exercises = [
  createExercise({ id: 'march', isFree: true }),
  createExerciseWithVariant({ id: 'plie', phase: 'plie', cautions: ['knees'] }),
  createExercise({ id: 'lunge', phase: 'stretch', bodyParts: ['hips'], cautions: ['knees'] }),
  createExercise({ id: 'butterfly', phase: 'stretch', bodyParts: ['hips'], durationSec: 50 }),
  createExercise({ id: 'kneel', phase: 'floor', bodyParts: ['core'], cautions: ['knees'] }),
];
const catalogue = indexEdition({ language: 'en', exercises, programmes: [], days: [], terms: [] });
const KNEES = { concerns: ['knees'] };

/** An attempt that stopped 20 s into the step at `stepIndex`, with every earlier step done. */
function createAttempt(exerciseIds, stepIndex) {
  const steps = exerciseIds.map((exerciseId, index) => {
    const playedSec = index < stepIndex ? 60 : index === stepIndex ? 20 : 0;
    return { exerciseId, durationSec: 60, playedSec, spentSec: playedSec, failed: false };
  });
  const identity = { source: 'custom', programmeId: null, dayIndex: null, enrollmentId: null, name: null };
  return { ...identity, id: 'attempt', steps, stepIndex, positionSec: 20 };
}

const plan = (attempt, context = {}, options = {}) =>
  planRemainder(attempt, { ...createAdaptationContext(context), catalogue, enrollments: [] }, options);
const getStepIds = ({ attempt }) => attempt.steps.map(({ exerciseId }) => exerciseId);

describe('planRemainder', () => {
  it('keeps an attempt that still suits the learner', () => {
    const attempt = createAttempt(['march', 'lunge', 'plie'], 1);
    expect(plan(attempt).attempt).toEqual(attempt);
  });

  it('continues at the same position in the easier variant, unannounced', () => {
    const planned = plan(createAttempt(['march', 'plie'], 1), KNEES);
    expect(planned).toMatchObject({ plan: { variants: { plie: 'easier' } }, attempt: { positionSec: 20 } });
    expect(shouldAnnounceChanges(planned)).toBe(false);
  });

  it.each([
    ['raises a new concern', KNEES],
    ['is now hidden', { hiddenIds: new Set(['lunge']) }],
  ])('starts a substitute from its beginning if the current exercise %s', (_, context) => {
    const planned = plan(createAttempt(['march', 'lunge'], 1), context);
    expect(planned.plan.exercises).toMatchObject([{ id: 'march' }, { id: 'butterfly' }]);
    expect(planned.attempt).toMatchObject({
      steps: [{ playedSec: 60 }, { exerciseId: 'butterfly', durationSec: 50, playedSec: 0, spentSec: 20 }],
      stepIndex: 1,
      positionSec: 0,
    });
  });

  it('keeps a step that is done', () => {
    expect(getStepIds(plan(createAttempt(['lunge', 'march', 'lunge'], 1), KNEES))).toEqual([
      'lunge',
      'march',
      'butterfly',
    ]);
  });

  it('never substitutes an exercise that is already done', () => {
    expect(plan(createAttempt(['butterfly', 'lunge'], 1), KNEES).slots).toMatchObject([{ change: 'unsuited' }]);
  });

  it('moves on to the next step when the current one is left out', () => {
    const planned = plan(createAttempt(['march', 'kneel', 'plie'], 1), KNEES, { withoutUnsuited: true });
    expect(getStepIds(planned)).toEqual(['march', 'plie']);
    expect(planned.attempt).toMatchObject({ stepIndex: 1, positionSec: 0 });
  });

  it('keeps the time spent on a step that is left out', () => {
    const { attempt } = plan(createAttempt(['march', 'kneel'], 1), KNEES, { withoutUnsuited: true });
    expect(attempt.steps).toMatchObject([{ spentSec: 80 }]);
  });

  it.each([
    [['plie', 'march'], 'ready'],
    [['march', 'plie'], 'locked'],
  ])('decides access to %j from the steps that are left', (exerciseIds, expected) => {
    expect(plan(createAttempt(exerciseIds, 1), { premium: false }).status).toBe(expected);
  });

  it('is gone once an editor has removed one of the exercises', () => {
    expect(plan(createAttempt(['march', 'withdrawn'], 0))).toEqual({ status: 'gone' });
  });
});
