import { canPlayExercise } from '../access';
import type { Catalogue } from '../catalogue/catalogue';
import type { Exercise } from '../catalogue/exercise';
import type { Concern } from '../catalogue/vocabulary';
import type { Swaps } from '../classes/request';
import { concernsRaisedBy, suits, type Needs } from './concerns';
import { substituteFinder } from './substitutes';

/** One place in a class. */
export interface Slot {
  /** What the class was written with. */
  original: Exercise;
  /** What will play. */
  exercise: Exercise;
  /**
   * `chosen` is the learner's own swap and `swapped` is one made for them. `unsuited` is an exercise that they hid or
   * that is marked for a concern, and that nothing can replace.
   */
  change: 'none' | 'chosen' | 'swapped' | 'unsuited';
  /** The learner's concerns that the original is marked for. */
  concerns: Concern[];
}

/** Fits a class to the learner, place by place. No swap brings in an exercise that the class already has. */
export function adaptClass(originals: readonly Exercise[], swaps: Swaps, catalogue: Catalogue, needs: Needs): Slot[] {
  const takenIds = new Set(originals.map(({ id }) => id));
  const take = (exercise: Exercise | undefined) => {
    if (exercise) takenIds.add(exercise.id);
    return exercise;
  };
  const isAllowed = (exercise: Exercise) =>
    !takenIds.has(exercise.id) && canPlayExercise(exercise, needs.premium) && suits(exercise, needs);

  // The learner's own choices are placed first, so that no automatic swap takes one of them.
  const choices = originals.map(({ id }) => {
    const choice = catalogue.getExercise(swaps[id] ?? id);
    return choice && isAllowed(choice) ? take(choice) : undefined;
  });

  let nearest: ReturnType<typeof substituteFinder> | undefined;
  return originals.map((original, index): Slot => {
    const slot = { original, concerns: concernsRaisedBy(original, needs.concerns) };
    const choice = choices[index];
    if (choice) return { ...slot, exercise: choice, change: 'chosen' };
    if (suits(original, needs)) return { ...slot, exercise: original, change: 'none' };

    nearest ??= substituteFinder(catalogue.exercises, needs);
    const substitute = take(nearest(original, takenIds));
    return { ...slot, exercise: substitute ?? original, change: substitute ? 'swapped' : 'unsuited' };
  });
}
