import type { Exercise } from '../catalogue/exercise';
import { getOtherVariant, getVariantKey, type Variant } from '../catalogue/variant';
import type { Concern } from '../catalogue/vocabulary';
import { getRaisedConcerns } from './concerns';
import type { VariantContext } from './context';

/** In order of precedence. `offline` means that only this variant is downloaded. */
export type VariantReason = 'offline' | 'goEasy' | 'remembered' | 'setting' | 'default';

export interface ResolvedVariant {
  variant: Variant;
  variantReason: VariantReason;
  /** The learner's concerns that `variant` still raises. */
  concerns: Concern[];
}

/** Decides which variant of `exercise` plays. The result is the same in every class, preview and download. */
export function resolveVariant(exercise: Exercise, context: VariantContext): ResolvedVariant {
  const preferred = resolvePreferredVariant(exercise, context);
  const other = getOtherVariant(preferred.variant);
  if (isVariantAvailable(exercise, preferred.variant, context) || !isVariantAvailable(exercise, other, context))
    return preferred;
  return { variant: other, variantReason: 'offline', concerns: getRaisedConcerns(exercise, other, context.concerns) };
}

function resolvePreferredVariant(exercise: Exercise, context: VariantContext): ResolvedVariant {
  const standardConcerns = getRaisedConcerns(exercise, 'standard', context.concerns);
  if (!exercise.easierVariant) return { variant: 'standard', variantReason: 'default', concerns: standardConcerns };

  const easierConcerns = getRaisedConcerns(exercise, 'easier', context.concerns);
  if (easierConcerns.length > standardConcerns.length)
    return { variant: 'standard', variantReason: 'goEasy', concerns: standardConcerns };
  if (standardConcerns.length > 0) return { variant: 'easier', variantReason: 'goEasy', concerns: easierConcerns };

  const remembered = context.variantChoices.get(exercise.id);
  if (remembered) return { variant: remembered, variantReason: 'remembered', concerns: [] };
  if (context.startEasier) return { variant: 'easier', variantReason: 'setting', concerns: [] };
  return { variant: 'standard', variantReason: 'default', concerns: [] };
}

/** Whether `exercise` has `variant`, and it can be streamed or is downloaded. */
export function isVariantAvailable(
  exercise: Exercise,
  variant: Variant,
  { offlineKeys }: Pick<VariantContext, 'offlineKeys'>,
): boolean {
  if (variant === 'easier' && !exercise.easierVariant) return false;
  return offlineKeys?.has(getVariantKey(exercise.id, variant)) ?? true;
}
