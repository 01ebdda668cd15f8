import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { computeOutcome, shouldLogAttempt } from '../../domain/classes/attempt';
import { canContinueAttempt } from '../../domain/classes/interruption';
import { RESUME_REQUEST, type BegunClass } from '../../domain/classes/start';
import { useInterruptedClass } from '../../hooks/classes/useInterruptedClass';
import { useStartClass } from '../../hooks/classes/useStartClass';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { endAttempt } from '../../state/actions/attempts';
import { useAppDispatch } from '../../state/hooks';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Row } from '../common/Stack';
import { InterruptedClassCard } from './InterruptedClassCard';

/** Offers to resume or end the interrupted class. It is hidden under another screen, where a class may just be starting. */
export function ResumeClassPrompt() {
  const interrupted = useInterruptedClass();
  return useIsFocused() && interrupted && <ResumeOffer {...interrupted} />;
}

function ResumeOffer({ plan, attempt }: BegunClass) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const startClass = useStartClass();
  const [isConfirming, setIsConfirming] = useState(false);
  const { completed, remainingCount } = computeOutcome(attempt.steps);
  const canResume = canContinueAttempt(attempt);

  function endClass() {
    dispatch(endAttempt(attempt));
    if (completed) navigation.navigate('Summary', { plan, attempt });
  }

  return (
    <InterruptedClassCard plan={plan} attempt={attempt}>
      <Row gap="sm" wrap>
        {canResume && (
          <Button
            label={t('interruption.resume')}
            icon="play"
            compact
            grow
            onPress={() => startClass(RESUME_REQUEST)}
          />
        )}
        <Button
          label={t(canResume ? 'interruption.end' : 'interruption.showSummary')}
          variant="secondary"
          compact
          grow
          onPress={!completed && shouldLogAttempt(attempt) ? () => setIsConfirming(true) : endClass}
        />
      </Row>
      <ConfirmSheet
        visible={isConfirming}
        title={t('interruption.confirmEnd.title')}
        message={t('interruption.short', { count: remainingCount })}
        confirmLabel={t('interruption.confirmEnd.confirm')}
        onConfirm={endClass}
        onClose={() => setIsConfirming(false)}
      />
    </InterruptedClassCard>
  );
}
