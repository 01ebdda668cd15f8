import type { Catalogue } from '../catalogue/catalogue';
import { isDone, type ClassAttempt } from '../classes/attempt';
import type { ClassPlan } from '../classes/request';
import type { LocalDate } from '../values';

const HOUR_MS = 60 * 60 * 1000;

/** A class that was cut off can go on during the day it began, or within the hour if midnight came between. */
export function mayResume({ localDate, savedAt }: ClassAttempt, today: LocalDate, nowMs: number): boolean {
  return localDate === today || Math.abs(nowMs - savedAt) <= HOUR_MS;
}

/** The class that an attempt was playing, unless an editor has since removed part of it. */
export function planOf(attempt: ClassAttempt, catalogue: Pick<Catalogue, 'getExercises'>): ClassPlan | null {
  const { source, programmeId, dayIndex, enrollmentId, name, steps, stepIndex } = attempt;
  const exercises = catalogue.getExercises(steps.map((step) => step.exerciseId));
  const whole = exercises.length === steps.length && stepIndex < steps.length;
  return whole ? { source, programmeId, dayIndex, enrollmentId, name, exercises } : null;
}

/** The same attempt, wound back to its first exercise that is not done, so that both parts end in one log. */
export function remainderOf(attempt: ClassAttempt): ClassAttempt {
  const firstUndone = attempt.steps.findIndex((step) => !isDone(step));
  return firstUndone < 0 ? attempt : { ...attempt, stepIndex: firstUndone, positionSec: 0 };
}
