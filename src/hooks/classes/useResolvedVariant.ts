import { resolveVariant, type ResolvedVariant } from '../../domain/adaptation/resolveVariant';
import type { Exercise } from '../../domain/catalogue/exercise';
import { useAppSelector } from '../../state/hooks';
import { selectVariantContext } from '../../state/selectors/classes';

/** The variant of `exercise` that would play now. */
export function useResolvedVariant(exercise: Exercise): ResolvedVariant {
  return resolveVariant(exercise, useAppSelector(selectVariantContext));
}
