import { isDone, type ClassAttempt } from '../classes/attempt';
import type { LocalDate } from '../values';

const HOUR_MS = 60 * 60 * 1000;

/** A class that was cut off can go on during the day it began, or within the hour if midnight came between. */
export function mayResume({ localDate, savedAt }: ClassAttempt, today: LocalDate, nowMs: number): boolean {
  return localDate === today || Math.abs(nowMs - savedAt) <= HOUR_MS;
}

/** The same attempt, wound back to its first exercise that is not done, so that both parts end in one log. */
export function remainderOf(attempt: ClassAttempt): ClassAttempt {
  const firstUndone = attempt.steps.findIndex((step) => !isDone(step));
  return firstUndone < 0 ? attempt : { ...attempt, stepIndex: firstUndone, positionSec: 0 };
}
