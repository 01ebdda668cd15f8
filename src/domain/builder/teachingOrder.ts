import type { VariantContext } from '../adaptation/context';
import { resolveVariant } from '../adaptation/resolveVariant';
import type { Exercise } from '../catalogue/exercise';
import { getVariantFields } from '../catalogue/variant';
import { compareLevels, EXERCISE_KINDS, PHASES, POSITIONS } from '../catalogue/vocabulary';
import { isOnFloor } from '../classes/sections';

const FLOOR_PHASE_INDEX = PHASES.indexOf('floor');
const STRETCH_PHASE_INDEX = PHASES.indexOf('stretch');

interface Entry extends Pick<Exercise, 'phase' | 'position'> {
  exercise: Exercise;
}

/** A class begins standing. A warm-up on the floor opens the floor work instead. */
export function canOpenClass({ phase, position }: Exercise): boolean {
  return phase === 'warmUp' && position === 'standing';
}

/** Within a phase, drills prepare for combinations, and easier work for harder. */
function compareStanding({ exercise: a }: Entry, { exercise: b }: Entry): number {
  return (
    PHASES.indexOf(a.phase) - PHASES.indexOf(b.phase) ||
    EXERCISE_KINDS.indexOf(a.kind) - EXERCISE_KINDS.indexOf(b.kind) ||
    compareLevels(a.level, b.level)
  );
}

/** Floor work goes from kneeling down to lying, the stretches go back up, and the deep stretches down again. */
function getFloorSortKey({ phase, position }: Entry): number {
  const depth = POSITIONS.indexOf(position) / POSITIONS.length;
  if (phase === 'warmUp') return depth;
  return Math.max(FLOOR_PHASE_INDEX, PHASES.indexOf(phase)) + (phase === 'stretch' ? 1 - depth : depth);
}

/** Orders a class as standing work by phase, then all the floor work, then whatever ends the class standing. */
export function sortInTeachingOrder(exercises: readonly Exercise[], context: VariantContext): Exercise[] {
  const entries = exercises.map((exercise): Entry => {
    // A seated variant of standing work is on a chair, and stays among the standing exercises.
    const variant = isOnFloor(exercise) ? resolveVariant(exercise, context).variant : 'standard';
    const { position } = getVariantFields(exercise, variant);
    return { exercise, phase: exercise.phase, position };
  });
  const floor = entries.filter(isOnFloor).sort((a, b) => getFloorSortKey(a) - getFloorSortKey(b));
  const standing = entries.filter((entry) => !isOnFloor(entry)).sort(compareStanding);
  // If the floor work ends in deep stretches or a rest, the standing stretches must come before it.
  const endsOnFloor = floor.some(({ phase }) => PHASES.indexOf(phase) > STRETCH_PHASE_INDEX);
  const lastPhaseIndex = endsOnFloor ? STRETCH_PHASE_INDEX : FLOOR_PHASE_INDEX;
  const beforeFloor = standing.filter(({ phase }) => PHASES.indexOf(phase) <= lastPhaseIndex);
  return [...beforeFloor, ...floor, ...standing.slice(beforeFloor.length)].map(({ exercise }) => exercise);
}
