import { DAY_MS, getUtcOffsetMinutes, MINUTE_MS } from '../days';
import type { LocalDate } from '../values';

function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  return getUtcOffsetMinutes(timestamp, timeZone) * MINUTE_MS;
}

/**
 * The timestamp at which clocks in `timeZone` show `time` (HH:mm) on `date`. A time that a DST transition repeats
 * resolves to its first occurrence, and one that it skips moves forward by the length of the gap.
 */
export function getZonedTimestamp(date: LocalDate, time: string, timeZone: string): number {
  const wallMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getUtcOffsetMs(wallMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMs(wallMs + DAY_MS, timeZone);
  if (offsetBefore === offsetAfter) return wallMs - offsetBefore;

  const isInEffect = (offset: number) => getUtcOffsetMs(wallMs - offset, timeZone) === offset;
  return wallMs - ([offsetBefore, offsetAfter].find(isInEffect) ?? offsetBefore);
}
