import { useTranslation } from 'react-i18next';
import { isStepMet, type StepProgress } from '../../domain/progress/steps';
import { Text } from '../common/Text';

export function StepStatus({ step }: { step: StepProgress }) {
  const { t } = useTranslation();
  return (
    <Text preset="caption" color={isStepMet(step) ? 'success' : 'muted'}>
      {t(`steps.status.${step.status}`, { practiceCount: step.practiceCount })}
    </Text>
  );
}
