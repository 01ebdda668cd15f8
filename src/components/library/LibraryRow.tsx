import { canPlayExercise } from '../../domain/access';
import type { Exercise } from '../../domain/catalogue/exercise';
import { useMark } from '../../hooks/library/useMark';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { ExerciseRow } from './ExerciseRow';
import { HiddenBadge } from './HiddenBadge';

/** An exercise outside any class, marked if it is locked or hidden. */
export function LibraryRow({ exercise, onPress }: { exercise: Exercise; onPress: () => void }) {
  const isLocked = !canPlayExercise(exercise, useHasPremium());
  const [isHidden] = useMark('hiddenExercises', exercise.id);
  return <ExerciseRow exercise={exercise} locked={isLocked} note={isHidden && <HiddenBadge />} onPress={onPress} />;
}
