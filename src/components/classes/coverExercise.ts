import type { Exercise } from '../../domain/catalogue/exercise';

/** The exercise whose picture represents a class. Most classes open alike, so it is the middle one. */
export function getCoverExercise(exercises: readonly Exercise[]): Exercise | undefined {
  return exercises[Math.floor(exercises.length / 2)];
}
