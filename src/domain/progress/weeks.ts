import { addDays, toEpochDay } from '../days';
import type { LocalDate } from '../values';

export const DAYS_PER_WEEK = 7;

/** Weekdays count from 0 for Sunday. Day number 0, 1 January 1970, was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Weeks since 1970, for `epochDay` in days since 1970. */
export function getWeekNumber(epochDay: number, firstWeekday: number): number {
  return Math.floor((epochDay + EPOCH_WEEKDAY - firstWeekday) / DAYS_PER_WEEK);
}

export function getWeekday(date: LocalDate): number {
  return (toEpochDay(date) + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  const weekdayIndex = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -weekdayIndex);
}

/** The seven dates of the week that contains `date`. */
export function getWeekDates(date: LocalDate, firstWeekday: number): LocalDate[] {
  const weekStart = getWeekStart(date, firstWeekday);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}
