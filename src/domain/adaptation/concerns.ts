import type { Exercise } from '../catalogue/exercise';
import { getVariantFields, type Variant } from '../catalogue/variant';
import type { Concern } from '../catalogue/vocabulary';
import { isOnFloor } from '../classes/sections';

/** Returns those of `concerns` that `variant` of `exercise` raises. An easier variant can drop a concern or add one. */
export function getRaisedConcerns(exercise: Exercise, variant: Variant, concerns: readonly Concern[]): Concern[] {
  const { cautions, position } = getVariantFields(exercise, variant);
  return concerns.filter((concern) =>
    concern === 'floor' ? isOnFloor({ phase: exercise.phase, position }) : cautions.includes(concern),
  );
}
