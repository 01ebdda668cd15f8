import type { TimeOfDay } from './catalogue/programme';

/** The part of the day that an HH:mm falls in. The small hours still belong to the evening. */
export function timeOfDayAt(time: string): TimeOfDay {
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '11:00' ? 'morning' : 'daytime';
}
