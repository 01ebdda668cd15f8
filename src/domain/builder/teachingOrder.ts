import type { Exercise } from '../catalogue/exercise';
import { PHASES, POSITIONS } from '../catalogue/vocabulary';
import { isOnFloor } from '../classes/sections';

const FLOOR_PHASE = PHASES.indexOf('floor');

/** A class begins on its feet. A warm-up on the floor opens the floor work instead. */
export function canOpen({ phase, position }: Exercise): boolean {
  return phase === 'warmUp' && position === 'standing';
}

const byPhase = (a: Exercise, b: Exercise) => PHASES.indexOf(a.phase) - PHASES.indexOf(b.phase);

/** Floor work sinks from kneeling to lying, the stretches rise again, and the deep ones sink towards the rest. */
function placeOnFloor({ phase, position }: Exercise): number {
  const depth = POSITIONS.indexOf(position) / POSITIONS.length;
  if (phase === 'warmUp') return depth;
  return Math.max(FLOOR_PHASE, PHASES.indexOf(phase)) + (phase === 'stretch' ? 1 - depth : depth);
}

/** Standing work in class order, one trip to the floor, and whatever ends the class standing. */
export function inTeachingOrder(exercises: readonly Exercise[]): Exercise[] {
  const floor = exercises.filter(isOnFloor).sort((a, b) => placeOnFloor(a) - placeOnFloor(b));
  const standing = exercises.filter((exercise) => !isOnFloor(exercise)).sort(byPhase);
  // Gentle stretches go before deep ones, and nobody is called up from their rest for one more.
  const windsDownOnFloor = floor.some(({ phase }) => PHASES.indexOf(phase) > PHASES.indexOf('stretch'));
  const lastBeforeFloor = PHASES.indexOf(windsDownOnFloor ? 'stretch' : 'floor');
  const before = standing.filter(({ phase }) => PHASES.indexOf(phase) <= lastBeforeFloor);
  return [...before, ...floor, ...standing.slice(before.length)];
}
