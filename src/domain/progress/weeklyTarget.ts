import { toEpochDay } from '../days';
import type { TargetChange } from '../records/personalRecords';
import type { LocalDate } from '../values';
import type { TrainingDay } from './trainingDays';
import { getWeekDates, getWeekNumber } from './weeks';

export interface WeeklyTarget {
  targetDays: number;
  /** Days of this week with a completed class. */
  completedDays: number;
  /** `unreachable` means that too few days of this week remain. */
  status: 'met' | 'reachable' | 'unreachable';
  /** Consecutive earned weeks. The current week adds to it once earned, and never breaks it. */
  weekStreak: number;
}

export function getWeeklyTarget(
  days: readonly TrainingDay[],
  targetDays: number,
  today: LocalDate,
  firstWeekday: number,
  changes: readonly Pick<TargetChange, 'id' | 'previousDays'>[] = [],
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

  // A week needs the lowest target that has applied during or since it, so no change of the target can revoke it.
  function isWeekEarned(weekNumber: number): boolean {
    const laterChanges = changes.filter(({ id }) => getWeekNumber(toEpochDay(id), firstWeekday) >= weekNumber);
    return getDayCount(weekNumber) >= Math.min(targetDays, ...laterChanges.map(({ previousDays }) => previousDays));
  }

  const currentWeek = getWeekNumber(toEpochDay(today), firstWeekday);
  const completedDays = getDayCount(currentWeek);
  let pastWeekCount = 0;
  while (isWeekEarned(currentWeek - pastWeekCount - 1)) pastWeekCount++;
  const weekStreak = pastWeekCount + (isWeekEarned(currentWeek) ? 1 : 0);
  if (completedDays >= targetDays) return { targetDays, completedDays, status: 'met', weekStreak };

  const remainingDays =
    getWeekDates(today, firstWeekday).filter((date) => date > today).length + (isTodayCompleted ? 0 : 1);
  const status = completedDays + remainingDays >= targetDays ? 'reachable' : 'unreachable';
  return { targetDays, completedDays, status, weekStreak };
}
