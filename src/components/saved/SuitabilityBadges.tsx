import type { Exercise } from '../../domain/catalogue/exercise';
import { useResolvedVariant } from '../../hooks/classes/useResolvedVariant';
import { useMark } from '../../hooks/library/useMark';
import { VariantBadges } from '../classes/VariantBadges';
import { HiddenBadge } from '../library/HiddenBadge';

/** Marks an exercise that is hidden, raises a concern, or plays in its easier variant. */
export function SuitabilityBadges({ exercise }: { exercise: Exercise }) {
  const [isHidden] = useMark('hiddenExercises', exercise.id);
  const resolved = useResolvedVariant(exercise);
  return isHidden ? <HiddenBadge /> : <VariantBadges resolved={resolved} />;
}
