import { StyleSheet, useWindowDimensions } from 'react-native';
import { canPlayExercise } from '../../domain/access';
import type { Exercise } from '../../domain/catalogue/exercise';
import { applyVariant } from '../../domain/catalogue/variant';
import { localize } from '../../domain/language';
import { useResolvedVariant } from '../../hooks/classes/useResolvedVariant';
import { useStartClass } from '../../hooks/classes/useStartClass';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { useLanguage } from '../../i18n/I18nProvider';
import { FavouriteButton } from '../classes/FavouriteButton';
import { StartButton } from '../classes/StartButton';
import { LockBadge } from '../common/Badge';
import { ExercisePicture } from '../common/ExercisePicture';
import { Sheet } from '../common/Sheet';
import { Column, Row } from '../common/Stack';
import { DownloadCard } from '../downloads/DownloadCard';
import { ExerciseTerms } from '../glossary/ExerciseTerms';
import { ExerciseDemo } from '../player/ExerciseDemo';
import { ConcernNotice } from './ConcernNotice';
import { ExerciseFacts } from './ExerciseFacts';
import { ExerciseInstructions } from './ExerciseInstructions';
import { HideExerciseControl } from './HideExerciseControl';

/** Leaves the button in view under the picture on a small phone. */
const MAX_PICTURE_SHARE_OF_HEIGHT = 0.42;

interface ExerciseSheetProps {
  exercise: Exercise;
  /** Overrides the exercise's own access: a free class unlocks its premium exercises. */
  locked?: boolean;
  /** Opened from a class, which has a Start of its own. */
  inClass?: boolean;
  onClose: () => void;
}

export function ExerciseSheet({ exercise, locked, inClass, onClose }: ExerciseSheetProps) {
  const startClass = useStartClass();
  const { height } = useWindowDimensions();
  const hasPremium = useHasPremium();
  const isLocked = locked ?? !canPlayExercise(exercise, hasPremium);
  const title = localize(exercise.title, useLanguage());
  const playedExercise = applyVariant(exercise, useResolvedVariant(exercise).variant);

  function startExercise() {
    onClose();
    startClass({ source: 'single', exerciseId: exercise.id }, { announced: true });
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      {isLocked ? (
        <ExercisePicture
          exercise={playedExercise}
          style={[styles.still, { maxWidth: height * MAX_PICTURE_SHARE_OF_HEIGHT }]}
        >
          <LockBadge />
        </ExercisePicture>
      ) : (
        <ExerciseDemo exercise={exercise} onPractice={onClose} />
      )}
      <Row>
        <Column fill>
          <ExerciseFacts exercise={exercise} />
        </Column>
        <FavouriteButton kind="favouriteExercises" id={exercise.id} name={title} variant="card" />
      </Row>
      <ConcernNotice exercise={exercise} />
      {!inClass && <StartButton locked={isLocked} onPress={startExercise} />}
      {!isLocked && <ExerciseInstructions exercise={playedExercise} />}
      <ExerciseTerms exercise={exercise} />
      {!inClass && <DownloadCard target={{ kind: 'exercise', id: exercise.id }} />}
      <HideExerciseControl exerciseId={exercise.id} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ still: { alignSelf: 'center' } });
