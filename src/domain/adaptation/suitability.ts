import type { Exercise } from '../catalogue/exercise';
import type { AdaptationContext } from './context';
import { isVariantAvailable, resolveVariant } from './resolveVariant';

/** Whether `exercise` is not hidden, and the variant that would play raises none of the learner's concerns. */
export function isExerciseSuitable(exercise: Exercise, context: AdaptationContext): boolean {
  return !context.hiddenIds.has(exercise.id) && resolveVariant(exercise, context).concerns.length === 0;
}

/** Whether either variant of `exercise` can be streamed or is downloaded. */
export function isExerciseAvailable(exercise: Exercise, context: Pick<AdaptationContext, 'offlineKeys'>): boolean {
  return isVariantAvailable(exercise, 'standard', context) || isVariantAvailable(exercise, 'easier', context);
}
