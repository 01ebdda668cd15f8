import type { Exercise, ExerciseVariant } from './exercise';

export const VARIANTS = ['standard', 'easier'] as const;
export type Variant = (typeof VARIANTS)[number];

export type CameraAngle = 'main' | 'alternate';

export function getOtherVariant(variant: Variant): Variant {
  return variant === 'easier' ? 'standard' : 'easier';
}

/** The texts, position, cautions and media of `variant`. An exercise with no easier variant gives its standard ones. */
export function getVariantFields(exercise: Exercise, variant: Variant): ExerciseVariant {
  return variant === 'easier' ? (exercise.easierVariant ?? exercise) : exercise;
}

/** Returns `exercise` as `variant` plays it. Pass the catalogue's exercise: the result loses the standard fields. */
export function applyVariant(exercise: Exercise, variant: Variant): Exercise {
  const fields = getVariantFields(exercise, variant);
  return fields === exercise ? exercise : { ...exercise, ...fields };
}

/** Identifies one variant of one exercise. The key of a standard variant is the exercise's id. */
export function getVariantKey(exerciseId: string, variant: Variant): string {
  return variant === 'standard' ? exerciseId : `${exerciseId}/${variant}`;
}

export function getKeyExerciseId(variantKey: string): string {
  return variantKey.replace(/\/.*/, '');
}
