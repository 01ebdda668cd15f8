import { canPlayExercise } from '../access';
import type { Exercise } from '../catalogue/exercise';
import { compareLevels, PHASES, type Level } from '../catalogue/vocabulary';

/** The library's order without a query: playable exercises first, then the nearest to `level`, then class order. */
export function sortForBrowsing(exercises: readonly Exercise[], level: Level, hasPremium: boolean): Exercise[] {
  const getLockRank = (exercise: Exercise) => (canPlayExercise(exercise, hasPremium) ? 0 : 1);
  const getLevelDistance = (exercise: Exercise) => Math.abs(compareLevels(exercise.level, level));
  return [...exercises].sort(
    (a, b) =>
      getLockRank(a) - getLockRank(b) ||
      getLevelDistance(a) - getLevelDistance(b) ||
      compareLevels(a.level, b.level) ||
      PHASES.indexOf(a.phase) - PHASES.indexOf(b.phase),
  );
}
