import { getClassDurationSec, planClass, type PlanningContext } from '../classes/plan';
import type { ClassRequest } from '../classes/request';
import type { GoalInProgress } from '../goals/goalStatus';

export function getCurrentDayRequest({ programme, enrollment }: GoalInProgress): ClassRequest {
  return { source: 'goal', programmeId: programme.id, dayIndex: enrollment.currentDay };
}

/** The length of the goal's current day as adapted to the learner, rounded to whole minutes and at least 1. */
export function getCurrentDayMinutes(goal: GoalInProgress, context: PlanningContext, restSec: number): number {
  const planned = planClass(getCurrentDayRequest(goal), context);
  if (planned.status === 'gone') return goal.programme.minutesPerDay;
  return Math.max(1, Math.round(getClassDurationSec(planned.plan.exercises, restSec) / 60));
}
