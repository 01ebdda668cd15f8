import { canPlayExercise } from '../access';
import type { Exercise } from '../catalogue/exercise';
import type { Concern } from '../catalogue/vocabulary';
import type { Swaps } from '../classes/request';
import { getRaisedConcerns } from './concerns';
import type { AdaptationContext } from './context';
import { resolveVariant, type ResolvedVariant } from './resolveVariant';
import { findSubstitute } from './substitutes';
import { isExerciseAvailable, isExerciseSuitable } from './suitability';

/** One position in a class. `variant` of `exercise` is what plays. */
export interface Slot extends ResolvedVariant {
  /** The exercise that the class was written with. */
  original: Exercise;
  /** As the catalogue has it, with its standard fields. */
  exercise: Exercise;
  /**
   * `chosen` is the learner's own swap and `swapped` an automatic one. `unsuited` is an exercise that is hidden or
   * raises a concern, and has no substitute that can play. A variant is not a change.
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
 * unsuited. A repeated original gets the same slot each time.
 */
export function adaptClass(
  originals: readonly Exercise[],
  context: AdaptationContext,
  { swaps = {}, otherIds = [] }: AdaptOptions = {},
): Slot[] {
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
    const choice = getUnlockedReplacement(original, swaps, context);
    if (choice && !usedIds.has(choice.id) && isExerciseSuitable(choice, context))
      assignSlot(original, choice, 'chosen');
  }

  function adaptExercise(original: Exercise): Slot {
    const exercise = selectExercise(original, usedIds, context);
    if (!isExerciseSuitable(exercise, context)) return assignSlot(original, exercise, 'unsuited');
    return assignSlot(original, exercise, exercise === original ? 'none' : 'swapped');
  }

  return originals.map((original) => slotByOriginal.get(original) ?? adaptExercise(original));
}

function selectExercise(original: Exercise, usedIds: ReadonlySet<string>, context: AdaptationContext): Exercise {
  // No other exercise teaches a lesson's step, so the learner decides whether to miss it.
  if (original.kind === 'lesson') return original;
  const isSuitable = isExerciseSuitable(original, context);
  if (isSuitable && !isReplacedInDownload(original, context)) return original;

  const substitute = findSubstitute(original, usedIds, context);
  // Offline, an unsuited exercise that can play is preferred to a suitable one that cannot.
  const options = [substitute, original, getUnlockedReplacement(original, context.downloadedSubstituteIds, context)];
  const availableOption = options.find((option) => option && isExerciseAvailable(option, context));
  return availableOption ?? (isSuitable ? original : (substitute ?? original));
}

/** A format 1 download lists no substitutes, and holds one for every exercise whose standard variant raised a concern. */
function isReplacedInDownload(exercise: Exercise, context: AdaptationContext): boolean {
  if (isExerciseAvailable(exercise, context)) return false;
  return (
    exercise.id in context.downloadedSubstituteIds ||
    getRaisedConcerns(exercise, 'standard', context.concerns).length > 0
  );
}

function getUnlockedReplacement(original: Exercise, swaps: Swaps, context: AdaptationContext): Exercise | undefined {
  const replacementId = swaps[original.id];
  const replacement = replacementId === undefined ? undefined : context.catalogue.getExercise(replacementId);
  return replacement && canPlayExercise(replacement, context.premium) ? replacement : undefined;
}
