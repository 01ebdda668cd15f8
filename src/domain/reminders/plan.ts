import type { Programme } from '../catalogue/programme';
import { addDays, MINUTE_MS, getWallClock } from '../days';
import type { Enrollment } from '../goals/enrollment';
import type { CurrentGoal } from '../goals/goalStatus';
import { isDailyGoal } from '../goals/weeklyPace';
import { DAYS_PER_WEEK, getWeekday } from '../progress/weeks';
import type { Reminder } from '../records/goalRecords';
import type { LocalDate } from '../values';
import { getZonedTimestamp } from './zonedTime';

export type ReminderSettings = Pick<Reminder, 'localTime' | 'enabled' | 'weekdays'>;

export const DEFAULT_REMINDER: ReminderSettings = { localTime: '08:00', enabled: true };
export const NUDGE_TIME = '20:00';
/** Keeps the two notifications of a day at least an hour apart. */
const LATEST_TIME_WITH_NUDGE = '19:00';

/** How far ahead a playing class suppresses notifications. It is short because a killed app cannot restore them. */
export const CLASS_QUIET_PERIOD_MS = 10 * MINUTE_MS;

/** Two slots a day make 48 notifications. Android holds at most 50 for an app, and iOS 64. */
const SCHEDULED_DAY_COUNT = 24;

interface ReminderSlot {
  slot: 'daily' | 'nudge';
  /** HH:mm. */
  time: string;
}

export interface PlannedReminder extends ReminderSlot {
  /** Depends only on `date` and `slot`, so scheduling it again replaces it. */
  id: string;
  date: LocalDate;
  /** Milliseconds since 1970. */
  at: number;
}

interface ReminderInputs {
  goal: CurrentGoal;
  enrollments: readonly Pick<Enrollment, 'completedOn'>[];
  reminder: ReminderSettings | undefined;
  isClassPlaying: boolean;
  now: number;
  timeZone: string;
}

export function hasNudge(localTime: string): boolean {
  return localTime <= LATEST_TIME_WITH_NUDGE;
}

/** The weekdays, from 0 for Sunday, on which `programme` has reminders. By default they are spread evenly from Monday. */
export function getReminderWeekdays(
  { weekdays }: ReminderSettings,
  programme: Pick<Programme, 'daysPerWeek'>,
): number[] {
  if (weekdays && !isDailyGoal(programme)) return weekdays;
  const { daysPerWeek } = programme;
  const getDaysAfterMonday = (index: number) => Math.floor((index * DAYS_PER_WEEK) / daysPerWeek);
  return Array.from({ length: daysPerWeek }, (_, index) => (getDaysAfterMonday(index) + 1) % DAYS_PER_WEEK);
}

/**
 * The notifications that the device should hold, earliest first. They are one-offs because a repeating trigger cannot
 * skip a date on which a goal day is already done. Any enrollment counts for that, so that restarting or switching
 * a goal brings no reminder on the same day.
 */
export function planReminders({
  goal,
  enrollments,
  reminder,
  isClassPlaying,
  now,
  timeZone,
}: ReminderInputs): PlannedReminder[] {
  if (!reminder?.enabled || goal.status !== 'active' || goal.isLocked) return [];

  const slots: ReminderSlot[] = [{ slot: 'daily', time: reminder.localTime }];
  if (hasNudge(reminder.localTime)) slots.push({ slot: 'nudge', time: NUDGE_TIME });

  const planDate = (date: LocalDate): PlannedReminder[] =>
    slots.map(({ slot, time }) => ({
      id: `${date}-${slot}`,
      date,
      slot,
      time,
      at: getZonedTimestamp(date, time, timeZone),
    }));

  const today = getWallClock(now, timeZone).date;
  const weekdays = getReminderWeekdays(reminder, goal.programme);
  const doneDates = new Set(enrollments.flatMap(({ completedOn }) => completedOn));
  const quietUntil = isClassPlaying ? now + CLASS_QUIET_PERIOD_MS : now;
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayOffset) => addDays(today, dayOffset))
    .filter((date) => weekdays.includes(getWeekday(date)) && !doneDates.has(date))
    .flatMap(planDate)
    .filter(({ at }) => at > quietUntil);
}
