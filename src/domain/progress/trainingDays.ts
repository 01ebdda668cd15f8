import { toEpochDay } from '../days';
import type { SessionLog } from '../records/sessionLog';
import type { LocalDate } from '../values';
import { getWeekNumber } from './weeks';

/** Monday. Unlike the device's first weekday it never changes, so a move cannot revoke a milestone. */
const MILESTONE_FIRST_WEEKDAY = 1;

/** A date with at least one log. */
export interface TrainingDay {
  date: LocalDate;
  epochDay: number;
  /** For milestones only. */
  weekNumber: number;
  /** Oldest first. */
  logs: SessionLog[];
  durationSec: number;
  /** At least one class was completed, so the day counts towards the streak and the weekly target. */
  completed: boolean;
}

function compareLogs(a: SessionLog, b: SessionLog): number {
  if (a.localDate !== b.localDate) return a.localDate < b.localDate ? -1 : 1;
  return Date.parse(a.startedAt) - Date.parse(b.startedAt) || (a.id < b.id ? -1 : 1);
}

/** Groups `logs` by their `localDate`, oldest day first. */
export function groupLogsByDay(logs: readonly SessionLog[]): TrainingDay[] {
  const days: TrainingDay[] = [];
  for (const log of [...logs].sort(compareLogs)) {
    let day = days.at(-1);
    if (day?.date !== log.localDate) {
      const epochDay = toEpochDay(log.localDate);
      const weekNumber = getWeekNumber(epochDay, MILESTONE_FIRST_WEEKDAY);
      day = { date: log.localDate, epochDay, weekNumber, logs: [], durationSec: 0, completed: false };
      days.push(day);
    }
    day.logs.push(log);
    day.durationSec += log.durationSec;
    day.completed ||= log.completed;
  }
  return days;
}

/** The days from `startDate` up to, but not including, `endDate`. */
export function getDaysInRange(days: readonly TrainingDay[], startDate: LocalDate, endDate: LocalDate): TrainingDay[] {
  return days.filter(({ date }) => date >= startDate && date < endDate);
}

/** The dates that span `days` and `today`. After a flight west, the last day can be later than `today`. */
export function getHistoryRange(days: readonly TrainingDay[], today: LocalDate) {
  const firstDate = days[0]?.date ?? today;
  const lastDate = days.at(-1)?.date ?? today;
  return { firstDate: firstDate < today ? firstDate : today, lastDate: lastDate > today ? lastDate : today };
}
