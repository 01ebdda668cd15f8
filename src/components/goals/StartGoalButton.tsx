import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GoalStatus } from '../../domain/goals/goalStatus';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useGoalSwitchWarning } from '../../hooks/goals/useGoalSwitchWarning';
import { startGoal } from '../../state/actions/goals';
import { useAppDispatch } from '../../state/hooks';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';

/** Starts, resumes or repeats `goal`. Asks first if that would replace a completed enrollment or pause another goal. */
export function StartGoalButton({ goal }: { goal: GoalStatus }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const switchWarning = useGoalSwitchWarning(goal.programme.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isCompleted = goal.status === 'completed';
  const startLabel = t(isCompleted ? 'goals.again.action' : 'goals.start');

  function activateGoal() {
    setIsConfirming(false);
    dispatch(startGoal(goal.programme.id));
    if (goal.status !== 'paused') navigation.navigate('ReminderSetup', { afterEnrolling: true });
  }

  const sheetProps = { visible: isConfirming, onConfirm: activateGoal, onClose: () => setIsConfirming(false) };
  return (
    <>
      <Button
        label={goal.status === 'paused' ? t('goals.resume', { day: goal.enrollment.currentDay }) : startLabel}
        onPress={isCompleted || switchWarning !== null ? () => setIsConfirming(true) : activateGoal}
      />
      {isCompleted && (
        <ConfirmSheet
          {...sheetProps}
          title={t('goals.again.title')}
          message={t('goals.restart.message')}
          confirmLabel={t('goals.restart.confirm')}
        >
          {switchWarning !== null && <Notice message={switchWarning} />}
        </ConfirmSheet>
      )}
      {!isCompleted && switchWarning !== null && (
        <ConfirmSheet
          {...sheetProps}
          title={t('goals.switch.title')}
          message={switchWarning}
          confirmLabel={t('goals.switch.confirm')}
        />
      )}
    </>
  );
}
