import type { Catalogue } from '../catalogue/catalogue';
import type { Programme } from '../catalogue/programme';
import { LEVELS, type Concern } from '../catalogue/vocabulary';
import { concernsRaisedBy } from './concerns';

/** With more than this share of its exercises swapped, a goal is no longer the one that it promises. */
const MAX_SWAPPED_SHARE = 0.5;

export interface GoalConflict {
  /** The learner's concerns that the goal is at odds with. */
  concerns: Concern[];
  /** The goal to suggest, if any fits. */
  instead: Programme | undefined;
}

function markedShare(goal: Programme, concerns: readonly Concern[], catalogue: Catalogue): number {
  const exercises = Array.from({ length: goal.days }, (_, index) =>
    catalogue.getDayExercises(goal.id, index + 1),
  ).flat();
  const marked = exercises.filter((exercise) => concernsRaisedBy(exercise, concerns).length > 0);
  return marked.length / Math.max(1, exercises.length);
}

function concernsAtOdds(goal: Programme, concerns: readonly Concern[], catalogue: Catalogue): Concern[] {
  // However gently its days begin, a split is the hips' full range, on the floor.
  const rulesOutSplit = (concern: Concern) => goal.split !== null && (concern === 'hips' || concern === 'floor');
  return concerns.filter(
    (concern) => rulesOutSplit(concern) || markedShare(goal, [concern], catalogue) > MAX_SWAPPED_SHARE,
  );
}

/** Null when swaps are enough. The suggestion is no harder, and of those the one that needs the fewest swaps. */
export function goalConflict(goal: Programme, concerns: readonly Concern[], catalogue: Catalogue): GoalConflict | null {
  const atOdds = concernsAtOdds(goal, concerns, catalogue);
  if (atOdds.length === 0) return null;
  const [gentlest] = catalogue.goals
    .filter((other) => LEVELS.indexOf(other.level) <= LEVELS.indexOf(goal.level))
    .filter((other) => concernsAtOdds(other, concerns, catalogue).length === 0)
    .map((other) => ({ other, share: markedShare(other, concerns, catalogue) }))
    .sort((a, b) => a.share - b.share);
  return { concerns: atOdds, instead: gentlest?.other };
}
