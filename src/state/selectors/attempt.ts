import { createSelector } from '@reduxjs/toolkit';
import { isAttemptExpired } from '../../domain/classes/interruption';
import { createClassPlan, type PlanningContext } from '../../domain/classes/plan';
import type { BegunClass } from '../../domain/classes/start';
import type { RootState } from '../rootReducer';
import { selectIsClassPlaying, selectNow, selectToday } from './deviceStatus';
import { selectAttempt } from './learner';

export function selectIsAttemptExpired(state: RootState): boolean {
  const attempt = selectAttempt(state);
  return attempt !== null && isAttemptExpired(attempt, selectToday(state), selectNow(state));
}

/** The class that can be resumed, as it was left. Null if an editor has removed any of its exercises. */
export const selectInterruptedClass = createSelector(
  [
    (state: RootState) => (selectIsClassPlaying(state) || selectIsAttemptExpired(state) ? null : selectAttempt(state)),
    (_: RootState, context: PlanningContext) => context,
  ],
  (attempt, context): BegunClass | null => {
    if (!attempt) return null;
    const exercises = context.catalogue.getExercises(attempt.steps.map(({ exerciseId }) => exerciseId));
    return exercises.length === attempt.steps.length
      ? { attempt, plan: createClassPlan(attempt, exercises, context) }
      : null;
  },
);
