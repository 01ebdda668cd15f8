import { adaptClass } from '../adaptation/adaptClass';
import type { Exercise } from '../catalogue/exercise';
import { isDone, type ClassAttempt, type Step } from './attempt';
import { createClassPlan, getAccessStatus, type PlannedClass, type PlanningContext } from './plan';
import type { ClassRequest } from './request';

/** `plan` and `attempt` cover the whole class. `slots` and `status` cover only the steps that are not done. */
export interface PlannedRemainder extends PlannedClass {
  attempt: ClassAttempt;
}

/**
 * Adapts the steps of `attempt` that are not done to the learner's current choices. The result is `gone` if an editor
 * has removed any exercise of the class.
 */
export function planRemainder(
  attempt: ClassAttempt,
  context: PlanningContext,
  { withoutUnsuited }: Pick<ClassRequest, 'withoutUnsuited'> = {},
): PlannedRemainder | { status: 'gone' } {
  const getExercises = (steps: readonly Step[]) => context.catalogue.getExercises(steps.map(getExerciseId));
  if (getExercises(attempt.steps).length < attempt.steps.length) return { status: 'gone' };

  const pendingSteps = attempt.steps.filter((step) => !isDone(step));
  const allSlots = adaptClass(getExercises(pendingSteps), context, { otherIds: attempt.steps.map(getExerciseId) });
  const suitedSlots = allSlots.filter(({ change }) => change !== 'unsuited');
  const hasOtherSteps = suitedSlots.length > 0 || attempt.steps.some(isDone);
  const slots = withoutUnsuited && hasOtherSteps ? suitedSlots : allSlots;

  const exerciseByOriginalId = new Map(slots.map(({ original, exercise }) => [original.id, exercise]));
  const adaptedAttempt = mapSteps(attempt, (step) => {
    if (isDone(step)) return step;
    const exercise = exerciseByOriginalId.get(step.exerciseId);
    return exercise ? replaceExercise(step, exercise) : null;
  });

  const pendingExercises = slots.map(({ exercise }) => exercise);
  return {
    status: getAccessStatus(attempt, pendingExercises, context),
    plan: createClassPlan(attempt, getExercises(adaptedAttempt.steps), context),
    attempt: adaptedAttempt,
    slots,
    removedCount: 0,
  };
}

const getExerciseId = ({ exerciseId }: Step) => exerciseId;

function replaceExercise(step: Step, { id, durationSec }: Exercise): Step {
  return id === step.exerciseId ? step : { ...step, exerciseId: id, durationSec, playedSec: 0 };
}

/**
 * Replaces each step with the result of `mapStep`, and drops it for null. The position is kept only in an unchanged
 * step. The time spent on dropped steps moves to the first step, so that it is still logged.
 */
function mapSteps(attempt: ClassAttempt, mapStep: (step: Step) => Step | null): ClassAttempt {
  const { steps, stepIndex, positionSec } = attempt;
  const mappedSteps = steps.map(mapStep);
  const droppedSec = steps.reduce((sum, { spentSec }, index) => (mappedSteps[index] ? sum : sum + spentSec), 0);
  return {
    ...attempt,
    steps: mappedSteps
      .filter((step) => step !== null)
      .map((step, index) => (index === 0 ? { ...step, spentSec: step.spentSec + droppedSec } : step)),
    stepIndex: mappedSteps.slice(0, stepIndex).filter((step) => step !== null).length,
    positionSec: mappedSteps[stepIndex] === steps[stepIndex] ? positionSec : 0,
  };
}
