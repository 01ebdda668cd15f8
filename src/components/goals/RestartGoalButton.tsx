import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoalSwitchWarning } from '../../hooks/goals/useGoalSwitchWarning';
import { restartGoal } from '../../state/actions/goals';
import { useAppDispatch } from '../../state/hooks';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';

export function RestartGoalButton({ goalId }: { goalId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const switchWarning = useGoalSwitchWarning(goalId);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    dispatch(restartGoal(goalId));
  }

  return (
    <>
      <Button
        label={t('goals.restart.action')}
        icon="refresh"
        variant="secondary"
        compact
        grow
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('goals.restart.title')}
        message={t('goals.restart.message')}
        confirmLabel={t('goals.restart.confirm')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      >
        {switchWarning !== null && <Notice message={switchWarning} />}
      </ConfirmSheet>
    </>
  );
}
