import { DAY_MS, wallClock } from '../days';
import type { LocalDate } from '../values';

function parseAsUtc(date: LocalDate, time: string): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  const { date, time } = wallClock(timestamp, timeZone);
  return parseAsUtc(date, time) - timestamp;
}

/**
 * The timestamp at which clocks in `timeZone` show `time` (HH:mm) on `date`. A time that a DST transition repeats
 * resolves to its first occurrence, and one that it skips moves forward by the length of the gap.
 */
export function getZonedTimestamp(date: LocalDate, time: string, timeZone: string): number {
  const wallMs = parseAsUtc(date, time);
  const offsetBefore = getUtcOffsetMs(wallMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMs(wallMs + DAY_MS, timeZone);
  if (offsetBefore === offsetAfter) return wallMs - offsetBefore;

  const isInEffect = (offset: number) => getUtcOffsetMs(wallMs - offset, timeZone) === offset;
  return wallMs - ([offsetBefore, offsetAfter].find(isInEffect) ?? offsetBefore);
}
