import type { Catalogue } from '../catalogue/catalogue';
import type { Exercise } from '../catalogue/exercise';
import { listDayIndexes, type Programme } from '../catalogue/programme';
import { VARIANTS } from '../catalogue/variant';
import { compareLevels, type Concern } from '../catalogue/vocabulary';
import { getRaisedConcerns } from './concerns';

/** With a larger share of its exercises swapped, a goal no longer matches its description. */
const MAX_SWAPPED_SHARE = 0.5;

export interface GoalConflict {
  /** The learner's concerns that the goal conflicts with. */
  concerns: Concern[];
  alternative: Programme | undefined;
}

/** The share of the slots of `goal` in which every variant raises one of `concerns`. */
function computeSwappedShare(goal: Programme, concerns: readonly Concern[], catalogue: Catalogue): number {
  const exercises = listDayIndexes(goal).flatMap((dayIndex) => catalogue.getDayExercises(goal.id, dayIndex));
  const needsSwap = (exercise: Exercise) =>
    VARIANTS.every((variant) => getRaisedConcerns(exercise, variant, concerns).length > 0);
  return exercises.filter(needsSwap).length / Math.max(1, exercises.length);
}

function getConflictingConcerns(goal: Programme, concerns: readonly Concern[], catalogue: Catalogue): Concern[] {
  // However gentle its exercises are, a split needs the full range of the hips, on the floor.
  const excludesSplit = (concern: Concern) => goal.split !== null && (concern === 'hips' || concern === 'floor');
  return concerns.filter(
    (concern) => excludesSplit(concern) || computeSwappedShare(goal, [concern], catalogue) > MAX_SWAPPED_SHARE,
  );
}

/** Returns null if adaptation is enough. The alternative is the goal with the fewest swaps among those no harder. */
export function findGoalConflict(
  goal: Programme,
  concerns: readonly Concern[],
  catalogue: Catalogue,
): GoalConflict | null {
  const conflictingConcerns = getConflictingConcerns(goal, concerns, catalogue);
  if (conflictingConcerns.length === 0) return null;
  const [best] = catalogue.goals
    .filter((candidate) => compareLevels(candidate.level, goal.level) <= 0)
    .filter((candidate) => getConflictingConcerns(candidate, concerns, catalogue).length === 0)
    .map((candidate) => ({ candidate, swappedShare: computeSwappedShare(candidate, concerns, catalogue) }))
    .sort((a, b) => a.swappedShare - b.swappedShare);
  return { concerns: conflictingConcerns, alternative: best?.candidate };
}
