import { canPlayExercise } from '../../domain/access';
import type { Exercise } from '../../domain/catalogue/exercise';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { useAppSelector } from '../../state/hooks';
import { selectHiddenExerciseIds } from '../../state/selectors/learner';
import { ExerciseRow } from './ExerciseRow';
import { HiddenBadge } from './HiddenBadge';

/** An exercise outside any class, marked if it is locked or hidden. */
export function LibraryRow({ exercise, onPress }: { exercise: Exercise; onPress: () => void }) {
  const isLocked = !canPlayExercise(exercise, useHasPremium());
  const isHidden = useAppSelector((state) => selectHiddenExerciseIds(state).has(exercise.id));
  return <ExerciseRow exercise={exercise} locked={isLocked} note={isHidden && <HiddenBadge />} onPress={onPress} />;
}
