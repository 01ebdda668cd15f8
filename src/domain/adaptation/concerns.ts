import type { Exercise } from '../catalogue/exercise';
import type { Concern } from '../catalogue/vocabulary';
import { isOnFloor } from '../classes/sections';

/** What a class must fit. */
export interface Needs {
  concerns: readonly Concern[];
  hiddenIds: ReadonlySet<string>;
  premium: boolean;
  /** The downloaded exercises while the device is offline, and null while everything can be streamed. */
  offlineIds: ReadonlySet<string> | null;
}

function touches(exercise: Exercise, concern: Concern): boolean {
  return concern === 'floor' ? isOnFloor(exercise) : exercise.cautions.includes(concern);
}

/** Those of the learner's concerns that the exercise is marked for. */
export function concernsRaisedBy(exercise: Exercise, concerns: readonly Concern[]): Concern[] {
  return concerns.filter((concern) => touches(exercise, concern));
}

export function suits(exercise: Exercise, { concerns, hiddenIds }: Pick<Needs, 'concerns' | 'hiddenIds'>): boolean {
  return !hiddenIds.has(exercise.id) && !concerns.some((concern) => touches(exercise, concern));
}

export function isAtHand(exercise: Exercise, { offlineIds }: Pick<Needs, 'offlineIds'>): boolean {
  return offlineIds?.has(exercise.id) ?? true;
}
