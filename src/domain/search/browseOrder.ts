import { canPlayExercise } from '../access';
import type { Exercise } from '../catalogue/exercise';
import { LEVELS, PHASES, type Level } from '../catalogue/vocabulary';

/** The library's order without a query: playable exercises first, then the nearest to `level`, then class order. */
export function sortForBrowsing(exercises: readonly Exercise[], level: Level, hasPremium: boolean): Exercise[] {
  const getLockRank = (exercise: Exercise) => (canPlayExercise(exercise, hasPremium) ? 0 : 1);
  const getLevelIndex = (exercise: Exercise) => LEVELS.indexOf(exercise.level);
  const getLevelDistance = (exercise: Exercise) => Math.abs(getLevelIndex(exercise) - LEVELS.indexOf(level));
  return [...exercises].sort(
    (a, b) =>
      getLockRank(a) - getLockRank(b) ||
      getLevelDistance(a) - getLevelDistance(b) ||
      getLevelIndex(a) - getLevelIndex(b) ||
      PHASES.indexOf(a.phase) - PHASES.indexOf(b.phase),
  );
}
