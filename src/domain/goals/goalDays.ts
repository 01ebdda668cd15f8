import { canPlayDay } from '../access';
import type { Programme } from '../catalogue/programme';
import { isLive, type Enrollment } from './enrollment';
import type { GoalUnderWay } from './goalToday';

export interface GoalDay {
  dayIndex: number;
  status: 'done' | 'current' | 'ahead';
  locked: boolean;
}

/** An editor may have shortened the goal since. */
export function daysDone(goal: Programme, enrollment: Enrollment): number {
  return Math.min(goal.days, enrollment.currentDay - 1);
}

/** The day that belongs to today: once it is done, the current day is already tomorrow's. */
export function dayForToday({ enrollment, doneToday }: GoalUnderWay): number {
  return doneToday ? enrollment.currentDay - 1 : enrollment.currentDay;
}

export function needsPremium(programme: Programme, premium: boolean): boolean {
  return !canPlayDay(programme, programme.days, premium);
}

export function goalDays(goal: Programme, enrollment: Enrollment | undefined, premium: boolean): GoalDay[] {
  return Array.from({ length: goal.days }, (_, index) => {
    const dayIndex = index + 1;
    return { dayIndex, status: statusOf(dayIndex, enrollment), locked: !canPlayDay(goal, dayIndex, premium) };
  });
}

function statusOf(dayIndex: number, enrollment: Enrollment | undefined): GoalDay['status'] {
  if (!enrollment) return 'ahead';
  if (dayIndex < enrollment.currentDay) return 'done';
  return dayIndex === enrollment.currentDay && isLive(enrollment) ? 'current' : 'ahead';
}
