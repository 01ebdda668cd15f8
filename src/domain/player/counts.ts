import { getSecondsPerCount, type Exercise } from '../catalogue/exercise';

export const COUNTS_PER_PHRASE = 8;
/** A teacher counts "five, six, seven, eight" into each side. */
const LEAD_IN_COUNTS = 4;
/** Keeps a position that is exactly on a count from rounding down to the previous count. */
const EPSILON = 1e-6;

export type ExerciseTiming = Pick<Exercise, 'kind' | 'durationSec' | 'sides' | 'metre' | 'tempoBpm'>;
export type ExerciseSegment = 'getReady' | 'moving' | 'changeSide' | 'closing';

export function getSegment({ sides }: Pick<Exercise, 'sides'>, positionSec: number): ExerciseSegment {
  if (sides.length === 0) return 'moving';
  const side = sides.find(({ toSec }) => positionSec < toSec);
  if (!side) return 'closing';
  if (positionSec >= side.fromSec) return 'moving';
  return side === sides[0] ? 'getReady' : 'changeSide';
}

/** A lesson's explanation is not in time with the music, and a clip without `sides` has not been timed. */
export function hasCounts({ kind, sides }: ExerciseTiming): boolean {
  return kind !== 'lesson' && sides.length > 0;
}

/** From 1 to 8 during a side and its lead-in, and otherwise null. */
export function getCount(exercise: ExerciseTiming, positionSec: number): number | null {
  const side = exercise.sides.find(({ toSec }) => positionSec < toSec);
  if (!side || !hasCounts(exercise)) return null;
  const countIndex = Math.floor((positionSec - side.fromSec) / getSecondsPerCount(exercise) + EPSILON);
  return countIndex < -LEAD_IN_COUNTS ? null : ((countIndex + COUNTS_PER_PHRASE) % COUNTS_PER_PHRASE) + 1;
}
