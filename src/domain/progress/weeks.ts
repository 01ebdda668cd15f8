import { addDays, dayNumber } from '../days';
import type { LocalDate } from '../values';

export const DAYS_PER_WEEK = 7;

/**
 * Monday, where Sunday is 0. It is not read from the device, so that the calendar, the chart, the weekly target and
 * the milestones use the same weeks on every device of an account.
 */
export const FIRST_WEEKDAY = 1;

/** Day number 0, 1 January 1970, was a Thursday. */
const EPOCH_WEEKDAY = 4;
const EPOCH_OFFSET_DAYS = EPOCH_WEEKDAY - FIRST_WEEKDAY;

/** Weeks since 1970, for `epochDay` in days since 1970. */
export function getWeekNumber(epochDay: number): number {
  return Math.floor((epochDay + EPOCH_OFFSET_DAYS) / DAYS_PER_WEEK);
}

export function getWeekStart(date: LocalDate): LocalDate {
  const weekdayIndex = (dayNumber(date) + EPOCH_OFFSET_DAYS) % DAYS_PER_WEEK;
  return addDays(date, -weekdayIndex);
}

/** The seven dates of the week that contains `date`. */
export function getWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}
