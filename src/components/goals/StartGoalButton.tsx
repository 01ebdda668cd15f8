import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useGoalSwitchWarning } from '../../hooks/goals/useGoalSwitchWarning';
import { startGoal } from '../../state/actions/goals';
import { useAppDispatch } from '../../state/hooks';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import type { GoalProps } from './GoalBadges';

/** Starts, resumes or repeats a goal, asking first if that would pause another. */
export function StartGoalButton({ goal, enrollment }: GoalProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const switchWarning = useGoalSwitchWarning(goal.id);
  const [asking, setAsking] = useState(false);
  const resuming = enrollment?.state === 'paused';
  const fromDayOne = t(enrollment ? 'goals.again' : 'goals.start');

  function start() {
    setAsking(false);
    dispatch(startGoal(goal.id));
    if (!resuming) navigation.navigate('ReminderSetup', { afterEnrolling: true });
  }

  return (
    <>
      <Button
        label={resuming ? t('goals.resume', { day: enrollment.currentDay }) : fromDayOne}
        onPress={switchWarning === null ? start : () => setAsking(true)}
      />
      {switchWarning !== null && (
        <ConfirmSheet
          visible={asking}
          title={t('goals.switch.title')}
          message={switchWarning}
          confirmLabel={t('goals.switch.confirm')}
          onConfirm={start}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
