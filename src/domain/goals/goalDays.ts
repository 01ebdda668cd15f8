import { canPlayDay } from '../access';
import type { Catalogue } from '../catalogue/catalogue';
import { listDayIndexes, type Programme } from '../catalogue/programme';
import type { Term } from '../catalogue/term';
import { groupBy } from '../groupBy';
import { listTaughtSteps } from '../progress/steps';
import type { Enrollment } from './enrollment';
import type { GoalInProgress, GoalStatus } from './goalStatus';

/** Only a day that is `due` would advance its goal today. `upcoming` is the current day while it is not yet due. */
export type DayStatus = 'done' | 'due' | 'upcoming' | 'ahead';

export interface GoalDay {
  dayIndex: number;
  status: DayStatus;
  isLocked: boolean;
  /** The steps whose lesson first appears in the goal on this day. */
  newSteps: Term[];
}

export interface GoalWeek {
  /** From 1. */
  weekIndex: number;
  days: GoalDay[];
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

export function listGoalDays(goal: GoalStatus, catalogue: Catalogue, premium: boolean): GoalDay[] {
  const { programme } = goal;
  const stepsByDay = listDayIndexes(programme).map((dayIndex) =>
    listTaughtSteps(catalogue.getDayExercises(programme.id, dayIndex), catalogue).map(({ term }) => term),
  );
  return stepsByDay.map((steps, index) => {
    const dayIndex = index + 1;
    const earlierSteps = stepsByDay.slice(0, index).flat();
    return {
      dayIndex,
      status: getDayStatus(goal, dayIndex),
      isLocked: !canPlayDay(programme, dayIndex, premium),
      newSteps: [...new Set(steps)].filter((step) => !earlierSteps.includes(step)),
    };
  });
}

export function groupDaysByWeek(days: readonly GoalDay[], daysPerWeek: number): GoalWeek[] {
  const daysByWeek = groupBy(days, ({ dayIndex }) => Math.ceil(dayIndex / daysPerWeek));
  return Array.from(daysByWeek, ([weekIndex, weekDays]) => ({ weekIndex, days: weekDays }));
}
