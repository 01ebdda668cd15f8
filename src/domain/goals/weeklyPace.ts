import type { Programme } from '../catalogue/programme';
import { DAYS_PER_WEEK, getWeekDates } from '../progress/weeks';
import type { SessionLog } from '../records/sessionLog';
import type { LocalDate } from '../values';

export function isDailyGoal({ daysPerWeek }: Pick<Programme, 'daysPerWeek'>): boolean {
  return daysPerWeek === DAYS_PER_WEEK;
}

export function countWeeklyRestDays({ daysPerWeek }: Pick<Programme, 'daysPerWeek'>): number {
  return DAYS_PER_WEEK - daysPerWeek;
}

/** The completed classes of `programmeId`, including repeated days, in the week that contains `today`. */
export function countClassesThisWeek(
  logs: readonly SessionLog[],
  programmeId: string,
  today: LocalDate,
  firstWeekday: number,
): number {
  const weekDates = getWeekDates(today, firstWeekday);
  return logs.filter((log) => log.completed && log.programmeId === programmeId && weekDates.includes(log.localDate))
    .length;
}
