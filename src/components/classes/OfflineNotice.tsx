import { useTranslation } from 'react-i18next';
import { isExerciseAvailable } from '../../domain/adaptation/suitability';
import type { ClassPlan } from '../../domain/classes/request';
import { usePlanningContext } from '../../hooks/classes/useClassPlan';
import { Notice } from '../common/Notice';

export function OfflineNotice({ plan }: { plan: ClassPlan }) {
  const { t } = useTranslation();
  const context = usePlanningContext();
  const count = plan.exercises.filter((exercise) => !isExerciseAvailable(exercise, context)).length;
  return (
    count > 0 && <Notice tone="muted" icon="cloud-offline-outline" message={t('classes.notDownloaded', { count })} />
  );
}
