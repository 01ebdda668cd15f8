import type { ComponentProps } from 'react';
import type { Exercise } from '../../domain/catalogue/exercise';
import { getVariantFields } from '../../domain/catalogue/variant';
import { useResolvedVariant } from '../../hooks/classes/useResolvedVariant';
import { ExercisePicture } from '../common/ExercisePicture';

interface VariantPictureProps extends ComponentProps<typeof ExercisePicture> {
  exercise: Exercise;
}

/** The poster of the variant of `exercise` that would play. */
export function VariantPicture({ exercise, ...pictureProps }: VariantPictureProps) {
  const { variant } = useResolvedVariant(exercise);
  return <ExercisePicture exercise={getVariantFields(exercise, variant)} {...pictureProps} />;
}
