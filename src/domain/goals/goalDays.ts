import { canPlayDay } from '../access';
import type { Programme } from '../catalogue/programme';
import type { Enrollment } from './enrollment';
import type { GoalInProgress, GoalStatus } from './goalStatus';

/** Only a day that is `due` would advance its goal today. `upcoming` is the current day while it is not yet due. */
export type DayStatus = 'done' | 'due' | 'upcoming' | 'ahead';

export interface GoalDay {
  dayIndex: number;
  status: DayStatus;
  isLocked: boolean;
}

/** At most `goal.days`, since an editor may have shortened the goal. */
export function countDoneDays(goal: Programme, enrollment: Enrollment): number {
  return Math.min(goal.days, enrollment.currentDay - 1);
}

/** The day that is due, or else the one that was completed last. */
export function getTodayDayIndex({ enrollment, daysUntilDue }: GoalInProgress): number {
  return daysUntilDue > 0 ? enrollment.currentDay - 1 : enrollment.currentDay;
}

export function needsPremium(programme: Programme, premium: boolean): boolean {
  return !canPlayDay(programme, programme.days, premium);
}

export function getDayStatus(goal: GoalStatus, dayIndex: number): DayStatus {
  if (goal.status === 'notStarted') return 'ahead';
  if (dayIndex < goal.enrollment.currentDay) return 'done';
  if (goal.status === 'completed' || dayIndex > goal.enrollment.currentDay) return 'ahead';
  return goal.daysUntilDue === 0 ? 'due' : 'upcoming';
}

export function listGoalDays(goal: GoalStatus, premium: boolean): GoalDay[] {
  return Array.from({ length: goal.programme.days }, (_, index) => {
    const dayIndex = index + 1;
    return { dayIndex, status: getDayStatus(goal, dayIndex), isLocked: !canPlayDay(goal.programme, dayIndex, premium) };
  });
}
