import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { Column } from '../components/common/Stack';
import { Text } from '../components/common/Text';
import { InterruptedClassCard } from '../components/interruption/InterruptedClassCard';
import { computeOutcome } from '../domain/classes/attempt';
import { RESUME_REQUEST } from '../domain/classes/start';
import { useStartClass } from '../hooks/classes/useStartClass';
import type { ScreenProps } from '../types/routes';

export function InterruptedClassScreen({ route }: ScreenProps<'InterruptedClass'>) {
  const { request, plan, attempt } = route.params;
  const { t } = useTranslation();
  const startClass = useStartClass();
  const { completed, remainingCount } = computeOutcome(attempt.steps);

  const footer = (
    <>
      <Button
        label={t('interruption.resume')}
        icon="play"
        onPress={() => startClass(RESUME_REQUEST, { replace: true })}
      />
      <Button
        label={t('interruption.conflict.startNew')}
        variant="secondary"
        onPress={() => startClass({ ...request, endsInterrupted: true }, { replace: true })}
      />
    </>
  );

  return (
    <Screen exit="back" footer={footer}>
      <Column gap="sm">
        <Text preset="title" role="heading">
          {t('interruption.conflict.title')}
        </Text>
        <Text color="muted">
          {completed ? t('interruption.conflict.counted') : t('interruption.short', { count: remainingCount })}
        </Text>
      </Column>
      <InterruptedClassCard plan={plan} attempt={attempt} />
    </Screen>
  );
}
