import { useTranslation } from 'react-i18next';
import type { Term } from '../../domain/catalogue/term';
import { useStepNames } from '../../hooks/progress/useStepNames';
import { Text } from '../common/Text';

export function DaySteps({ steps }: { steps: readonly Term[] }) {
  const { t } = useTranslation();
  const stepNames = useStepNames(steps);
  if (steps.length === 0) return null;
  return (
    <Text preset="label" color="accent">
      {t('goals.newSteps', { steps: stepNames })}
    </Text>
  );
}
