import { toEpochDay } from './days';
import type { SessionLog } from './records/sessionLog';
import type { LocalDate } from './values';

export interface Streak {
  current: number;
  best: number;
  trainedToday: boolean;
}

/** A streak lives until the end of the day after its last completed class. */
export function streakOf(logs: readonly Pick<SessionLog, 'localDate' | 'completed'>[], today: LocalDate): Streak {
  const trained = new Set(logs.filter((log) => log.completed).map((log) => toEpochDay(log.localDate)));
  const todayNumber = toEpochDay(today);
  const streak = { current: 0, best: 0, trainedToday: trained.has(todayNumber) };
  for (const first of trained) {
    if (trained.has(first - 1)) continue;
    let last = first;
    while (trained.has(last + 1)) last++;
    const length = last - first + 1;
    streak.best = Math.max(streak.best, length);
    // After a flight west, the last class can carry tomorrow's date.
    if (first <= todayNumber + 1 && last >= todayNumber - 1) streak.current = Math.max(streak.current, length);
  }
  return streak;
}
