import { useTranslation } from 'react-i18next';
import { concernsRaisedBy } from '../../domain/adaptation/concerns';
import type { Exercise } from '../../domain/catalogue/exercise';
import { useConcernNames } from '../../hooks/classes/useConcernNames';
import { useMark } from '../../hooks/library/useMark';
import { useAppSelector } from '../../state/hooks';
import { selectConcerns } from '../../state/selectors/classes';
import { Notice } from '../common/Notice';

/** Reminds the learner that they asked to go easy on an exercise like this, or hid it. */
export function ExerciseNotices({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const namesOf = useConcernNames();
  const concerns = concernsRaisedBy(exercise, useAppSelector(selectConcerns));
  const [hidden, setHidden] = useMark('hiddenExercises', exercise.id);
  return (
    <>
      {concerns.length > 0 && (
        <Notice
          icon="hand-left"
          title={t('classes.changes.takeCare', { concerns: namesOf(concerns) })}
          message={t('library.sheet.marked')}
        />
      )}
      {hidden && (
        <Notice
          tone="muted"
          icon="eye-off"
          message={t('classes.hidden.notice')}
          action={{ label: t('classes.hidden.restore'), onPress: () => setHidden(false) }}
        />
      )}
    </>
  );
}
