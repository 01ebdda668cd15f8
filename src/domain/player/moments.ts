import { secondsPerCount, type Exercise } from '../catalogue/exercise';

const COUNTS_IN_PHRASE = 8;
/** A teacher counts "five, six, seven, eight" into each side. */
const LEAD_IN_COUNTS = 4;

export type Moment = 'getReady' | 'moving' | 'changeSide' | 'closing';

export function momentAt({ sides }: Pick<Exercise, 'sides'>, positionSec: number): Moment {
  if (sides.length === 0) return 'moving';
  const side = sides.find(({ toSec }) => positionSec < toSec);
  if (!side) return 'closing';
  if (positionSec >= side.fromSec) return 'moving';
  return side === sides[0] ? 'getReady' : 'changeSide';
}

/** From 1 to 8 while the dancer moves or is counted in. A clip that has not been timed has no count. */
export function countAt(exercise: Pick<Exercise, 'sides' | 'metre' | 'tempoBpm'>, positionSec: number): number | null {
  const side = exercise.sides.find(({ toSec }) => positionSec < toSec);
  if (!side) return null;
  const counted = Math.floor((positionSec - side.fromSec) / secondsPerCount(exercise));
  return counted < -LEAD_IN_COUNTS ? null : ((counted + COUNTS_IN_PHRASE) % COUNTS_IN_PHRASE) + 1;
}
