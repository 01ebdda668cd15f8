import { getUtcOffsetMinutes, MINUTE_MS, getWallClock } from '../days';
import type { LocalDate } from '../values';
import { computeOutcome, isDone, type AttemptProgress, type ClassAttempt } from './attempt';

/** The longest pause across midnight after which a class keeps its date. */
const MAX_PAUSE_MS = 60 * MINUTE_MS;

export function getStartFields(now: number, timeZone: string) {
  return {
    startedAt: new Date(now).toISOString(),
    localDate: getWallClock(now, timeZone).date,
    utcOffsetMinutes: getUtcOffsetMinutes(now, timeZone),
  };
}

function isLongPause({ savedAt }: ClassAttempt, now: number): boolean {
  return Math.abs(now - savedAt) > MAX_PAUSE_MS;
}

/** True once the date has changed during a long pause. The attempt can then be continued only in a player that is still open. */
export function isAttemptExpired(attempt: ClassAttempt, today: LocalDate, now: number): boolean {
  return attempt.localDate !== today && isLongPause(attempt, now);
}

/** An expired attempt that is played further takes the current date, unless it has already counted for its own. */
export function applyProgress(
  attempt: ClassAttempt,
  { steps, stepIndex, positionSec, speed }: AttemptProgress,
  now: number,
  timeZone: string,
): ClassAttempt {
  const updated = { ...attempt, steps, stepIndex, positionSec, speed };
  const previous = computeOutcome(attempt.steps);
  if (computeOutcome(steps).durationSec === previous.durationSec) return updated;

  const takesNewDate = !previous.completed && isAttemptExpired(attempt, getWallClock(now, timeZone).date, now);
  return { ...updated, ...(takesNewDate && getStartFields(now, timeZone)), savedAt: now };
}

/** Whether the current step, or a later one, is not done. */
export function hasStepsAhead({ steps, stepIndex }: AttemptProgress): boolean {
  return !steps.slice(stepIndex).every(isDone);
}

/** False for a class that counts and has reached its end, of which only the summary is left. */
export function canContinueAttempt(attempt: AttemptProgress): boolean {
  return hasStepsAhead(attempt) || !computeOutcome(attempt.steps).completed;
}

/** Moves to the start of the first step that is not done. */
export function rewindAttempt<Progress extends AttemptProgress>(attempt: Progress): Progress {
  const stepIndex = attempt.steps.findIndex((step) => !isDone(step));
  return stepIndex < 0 ? attempt : { ...attempt, stepIndex, positionSec: 0 };
}
