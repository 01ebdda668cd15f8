import { canPlayExercise } from '../access';
import type { Catalogue } from '../catalogue/catalogue';
import type { Exercise } from '../catalogue/exercise';
import type { Concern } from '../catalogue/vocabulary';
import type { Swaps } from '../classes/request';
import { getRaisedConcerns } from './concerns';
import type { AdaptationContext } from './context';
import { resolveVariant, type ResolvedVariant } from './resolveVariant';
import { createSubstituteFinder } from './substitutes';
import { isExerciseSuitable } from './suitability';

/** One position in a class. `variant` of `exercise` is what plays. */
export interface Slot extends ResolvedVariant {
  /** The exercise that the class was written with. */
  original: Exercise;
  /** As the catalogue has it, with its standard fields. */
  exercise: Exercise;
  /**
   * `chosen` is the learner's own swap and `swapped` an automatic one. `unsuited` is an exercise that is hidden or
   * raises a concern, and has no substitute. A variant is not a change.
   */
  change: 'none' | 'chosen' | 'swapped' | 'unsuited';
  /** The learner's concerns that the standard variant of `original` raises and this slot does not. */
  avoidedConcerns: Concern[];
}

export function createSlot(
  { original, exercise, change }: Pick<Slot, 'original' | 'exercise' | 'change'>,
  context: AdaptationContext,
): Slot {
  const resolved = resolveVariant(exercise, context);
  const avoidedConcerns = getRaisedConcerns(original, 'standard', context.concerns).filter(
    (concern) => !resolved.concerns.includes(concern),
  );
  return { original, exercise, change, avoidedConcerns, ...resolved };
}

interface AdaptOptions {
  swaps?: Swaps;
  /** Exercises that are in the class besides `originals`. */
  otherIds?: readonly string[];
}

/**
 * Returns one slot for each of `originals`: a suitable variant of it, else a substitute, else the original marked as
 * unsuited. No swap adds an exercise that the class already has, and a repeated original gets the same slot each time.
 */
export function adaptClass(
  originals: readonly Exercise[],
  context: AdaptationContext & { catalogue: Catalogue },
  { swaps = {}, otherIds = [] }: AdaptOptions = {},
): Slot[] {
  const { catalogue } = context;
  const usedIds = new Set([...otherIds, ...originals.map(({ id }) => id)]);
  const slotByOriginal = new Map<Exercise, Slot>();

  function assignSlot(original: Exercise, exercise: Exercise, change: Slot['change']): Slot {
    const slot = createSlot({ original, exercise, change }, context);
    usedIds.add(exercise.id);
    slotByOriginal.set(original, slot);
    return slot;
  }

  // The learner's own swaps are assigned first, so that no automatic swap takes one of them.
  for (const original of originals) {
    const choice = catalogue.getExercise(swaps[original.id] ?? original.id);
    if (!choice || usedIds.has(choice.id)) continue;
    if (canPlayExercise(choice, context.premium) && isExerciseSuitable(choice, context))
      assignSlot(original, choice, 'chosen');
  }

  const findSubstitute = createSubstituteFinder(catalogue.exercises, context);

  function adaptExercise(original: Exercise): Slot {
    if (isExerciseSuitable(original, context)) return assignSlot(original, original, 'none');
    // No other exercise teaches a lesson's step, so the learner decides whether to miss it.
    const substitute = original.kind === 'lesson' ? undefined : findSubstitute(original, usedIds);
    return substitute ? assignSlot(original, substitute, 'swapped') : assignSlot(original, original, 'unsuited');
  }

  return originals.map((original) => slotByOriginal.get(original) ?? adaptExercise(original));
}
