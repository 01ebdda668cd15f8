import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../domain/catalogue/exercise';
import { findNewSteps } from '../../domain/progress/steps';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useStepNames } from '../../hooks/progress/useStepNames';
import { useStepProgress } from '../../hooks/progress/useStepProgress';
import { useAppSelector } from '../../state/hooks';
import { selectPreferences } from '../../state/selectors/learner';
import { selectIsHistoryLoaded } from '../../state/selectors/sync';
import { Notice } from '../common/Notice';

const MAX_NAME_COUNT = 6;
/** Below `MAX_NAME_COUNT`, so a truncated list never ends in "and 1 more". */
const TRUNCATED_NAME_COUNT = 5;

/** Names the steps in `exercises` that the learner has not met, and offers the lessons that are not among them. */
export function NewStepsNotice({ exercises }: { exercises: readonly Exercise[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const { level } = useAppSelector(selectPreferences);
  const newSteps = findNewSteps(exercises, useStepProgress(), level);
  const nameCount = newSteps.length > MAX_NAME_COUNT ? TRUNCATED_NAME_COUNT : newSteps.length;
  const names = useStepNames(newSteps.slice(0, nameCount).map(({ term }) => term));
  if (!isHistoryLoaded || newSteps.length === 0) return null;

  const omittedCount = newSteps.length - nameCount;
  const untaughtTermIds = newSteps
    .filter(({ lesson }) => !exercises.some(({ id }) => id === lesson.id))
    .map(({ term }) => term.id);
  const lessonsAction = {
    label: t('steps.new.openLessons'),
    onPress: () => navigation.navigate('Steps', { termIds: untaughtTermIds }),
  };

  return (
    <Notice
      icon="footsteps"
      title={t(untaughtTermIds.length > 0 ? 'steps.new.title' : 'steps.new.taughtTitle')}
      message={omittedCount > 0 ? t('steps.new.namesAndMore', { names, omittedCount }) : names}
      action={untaughtTermIds.length > 0 ? lessonsAction : undefined}
    />
  );
}
