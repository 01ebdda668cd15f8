import { dayNumber } from '../days';
import type { LocalDate } from '../values';
import type { TrainingDay } from './trainingDays';
import { getWeekDates, getWeekNumber } from './weeks';

export interface WeeklyTarget {
  targetDays: number;
  /** Days of this week with a completed class. */
  completedDays: number;
  /** `unreachable` means that too few days of this week remain. */
  status: 'met' | 'reachable' | 'unreachable';
  /** Consecutive weeks with `targetDays` days or more. The current week adds to it once met, and never breaks it. */
  weekStreak: number;
}

export function getWeeklyTarget(
  days: readonly TrainingDay[],
  targetDays: number,
  today: LocalDate,
  firstWeekday: number,
): WeeklyTarget {
  const dayCountByWeek = new Map<number, number>();
  const getDayCount = (weekNumber: number) => dayCountByWeek.get(weekNumber) ?? 0;
  let isTodayCompleted = false;
  for (const day of days) {
    if (!day.completed) continue;
    const weekNumber = getWeekNumber(day.epochDay, firstWeekday);
    dayCountByWeek.set(weekNumber, getDayCount(weekNumber) + 1);
    isTodayCompleted ||= day.date === today;
  }

  const currentWeek = getWeekNumber(dayNumber(today), firstWeekday);
  const completedDays = getDayCount(currentWeek);
  let pastWeekCount = 0;
  while (getDayCount(currentWeek - pastWeekCount - 1) >= targetDays) pastWeekCount++;
  if (completedDays >= targetDays) return { targetDays, completedDays, status: 'met', weekStreak: pastWeekCount + 1 };

  const remainingDays =
    getWeekDates(today, firstWeekday).filter((date) => date > today).length + (isTodayCompleted ? 0 : 1);
  const status = completedDays + remainingDays >= targetDays ? 'reachable' : 'unreachable';
  return { targetDays, completedDays, status, weekStreak: pastWeekCount };
}
