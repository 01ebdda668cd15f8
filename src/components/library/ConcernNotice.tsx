import { useTranslation } from 'react-i18next';
import { getRaisedConcerns } from '../../domain/adaptation/concerns';
import type { Exercise } from '../../domain/catalogue/exercise';
import { getOtherVariant } from '../../domain/catalogue/variant';
import { useConcernNames } from '../../hooks/classes/useConcernNames';
import { useResolvedVariant } from '../../hooks/classes/useResolvedVariant';
import { useAppSelector } from '../../state/hooks';
import { selectConcerns } from '../../state/selectors/classes';
import { Notice } from '../common/Notice';

/** Warns if the variant that plays raises one of the learner's concerns, or says that a concern selected it. */
export function ConcernNotice({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const formatConcerns = useConcernNames();
  const { variant, concerns } = useResolvedVariant(exercise);
  const avoidedConcerns = getRaisedConcerns(exercise, getOtherVariant(variant), useAppSelector(selectConcerns));

  if (concerns.length > 0) {
    return (
      <Notice
        icon="hand-left"
        title={t('classes.changes.takeCare', { concerns: formatConcerns(concerns) })}
        message={t('library.sheet.marked')}
      />
    );
  }
  if (avoidedConcerns.length === 0) return null;
  return (
    <Notice
      tone="success"
      message={t(`classes.variants.selected.${variant}`, { concerns: formatConcerns(avoidedConcerns) })}
    />
  );
}
