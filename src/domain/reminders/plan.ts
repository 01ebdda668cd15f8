import { addDays, wallClock } from '../days';
import type { GoalToday } from '../goals/goalToday';
import type { Reminder } from '../records/goalRecords';
import type { LocalDate } from '../values';
import { getZonedTimestamp } from './zonedTime';

export type ReminderSettings = Pick<Reminder, 'localTime' | 'enabled'>;

export const DEFAULT_REMINDER: ReminderSettings = { localTime: '08:00', enabled: true };
export const NUDGE_TIME = '20:00';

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
  /** The active enrollment, as derived from the logs. */
  goal: GoalToday;
  reminder: ReminderSettings | undefined;
  now: number;
  timeZone: string;
}

export function hasNudge(localTime: string): boolean {
  return localTime < NUDGE_TIME;
}

/**
 * The notifications that the device should hold, earliest first. They are one-offs because a repeating trigger cannot
 * skip a date on which the goal day is already done.
 */
export function planReminders({ goal, reminder, now, timeZone }: ReminderInputs): PlannedReminder[] {
  if (!reminder?.enabled || goal.status !== 'underWay' || goal.locked) return [];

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

  const today = wallClock(now, timeZone).date;
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayOffset) => addDays(today, dayOffset))
    .filter((date) => !goal.enrollment.completedOn.includes(date))
    .flatMap(planDate)
    .filter(({ at }) => at > now);
}
