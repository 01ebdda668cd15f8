import moment from 'moment';
import type { LocalDate } from './values';

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Days since 1970. Dates are compared in UTC, where no day is 23 or 25 hours long. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** A flight west can leave a record dated tomorrow. Only a wrong clock explains a later `date`. */
export function isFutureDate(date: LocalDate, today: LocalDate): boolean {
  return countDaysBetween(today, date) > 1;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return moment.utc(date).add(days, 'days').format(moment.HTML5_FMT.DATE);
}

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return moment.utc(date).startOf('month').add(monthOffset, 'months').format(moment.HTML5_FMT.DATE);
}

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

const WALL_CLOCK_FORMAT: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-GB', { ...WALL_CLOCK_FORMAT, timeZone });
  } catch {
    // A phone can report a `timeZone` that Intl rejects, such as `GMT+05:30`. The engine's default is the same zone.
    return new Intl.DateTimeFormat('en-GB', WALL_CLOCK_FORMAT);
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = formatters.get(timeZone) ?? createFormatter(timeZone);
  formatters.set(timeZone, formatter);
  return formatter;
}

/** The date and the HH:mm that a clock in the named zone shows. Hermes' own zone goes stale when a phone travels. */
export function getWallClock(atMs: number, timeZone: string): { date: LocalDate; time: string } {
  const localTime = moment.utc(getFormatter(timeZone).format(atMs), 'DD/MM/YYYY HH:mm');
  return { date: localTime.format(moment.HTML5_FMT.DATE), time: localTime.format(moment.HTML5_FMT.TIME) };
}

/** The offset of `timeZone` at `timestamp`, positive east of Greenwich. */
export function getUtcOffsetMinutes(timestamp: number, timeZone: string): number {
  const { date, time } = getWallClock(timestamp, timeZone);
  return Date.parse(`${date}T${time}:00Z`) / MINUTE_MS - Math.floor(timestamp / MINUTE_MS);
}
