import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../domain/catalogue/exercise';
import { useConcernNames } from '../../hooks/classes/useConcernNames';
import { useResolvedVariant } from '../../hooks/classes/useResolvedVariant';
import { Notice } from '../common/Notice';

/** Reminds the learner that they asked to go easy on an exercise like this. */
export function ConcernNotice({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const formatConcerns = useConcernNames();
  const { concerns } = useResolvedVariant(exercise);
  if (concerns.length === 0) return null;
  return (
    <Notice
      icon="hand-left"
      title={t('classes.changes.takeCare', { concerns: formatConcerns(concerns) })}
      message={t('library.sheet.marked')}
    />
  );
}
