import { beginAttempt, endAttempt } from '../../src/state/actions/attempts';
import { getPlanningContext } from '../../src/state/actions/planningContext';
import { selectCurrentGoal } from '../../src/state/selectors/goals';

export function getGoal(app, premium = true) {
  return selectCurrentGoal(app.getState(), { ...app.dispatch(getPlanningContext()), premium });
}

/** The active goal's current day, or the free special when no goal is under way. */
export function getTodayPlan(app) {
  const goal = getGoal(app);
  const { enrollment } = goal;
  const origin =
    goal.status === 'active'
      ? {
          source: 'goal',
          programmeId: enrollment.programmeId,
          dayIndex: enrollment.currentDay,
          enrollmentId: enrollment.id,
        }
      : { source: 'special', programmeId: 'morning', dayIndex: null, enrollmentId: null };
  const exercises = app.services.serverData.getCatalogue().getDayExercises(origin.programmeId, origin.dayIndex ?? 1);
  return { ...origin, name: null, exercises };
}

export function markExercisesPlayed(attempt, exerciseCount = Infinity) {
  const played = (step) => ({ ...step, playedSec: step.durationSec, spentSec: step.durationSec });
  return { ...attempt, steps: attempt.steps.map((step, index) => (index < exerciseCount ? played(step) : step)) };
}

/** Takes today's class, or its first `exerciseCount` exercises, and returns its log. */
export function takeClass(app, exerciseCount = Infinity) {
  return app.dispatch(endAttempt(markExercisesPlayed(app.dispatch(beginAttempt(getTodayPlan(app))), exerciseCount)));
}
