import { useTranslation } from 'react-i18next';
import type { ClassRequest } from '../../domain/classes/request';
import { getTodayDayIndex } from '../../domain/goals/goalDays';
import type { GoalInProgress } from '../../domain/goals/goalStatus';
import { useWouldResume } from '../../hooks/classes/useInterruptedClass';
import { useStartClass } from '../../hooks/classes/useStartClass';
import { useUnlockGoal } from '../../hooks/goals/useUnlockGoal';
import { Button } from '../common/Button';

/** The next thing to do in the active goal. */
export function TodayButton({ goal }: { goal: GoalInProgress }) {
  const { t } = useTranslation();
  const startClass = useStartClass();
  const unlockGoal = useUnlockGoal(goal);
  const day = getTodayDayIndex(goal);
  const request: ClassRequest = { source: 'goal', programmeId: goal.programme.id, dayIndex: day };
  const wouldResume = useWouldResume(request);
  if (goal.isLocked)
    return (
      <Button label={t('goals.unlock', { day: goal.enrollment.currentDay })} icon="lock-open" onPress={unlockGoal} />
    );

  const startDay = () => startClass(request);
  return goal.daysUntilDue > 0 ? (
    <Button label={t('goals.repeat', { day })} icon="repeat" variant="secondary" onPress={startDay} />
  ) : (
    <Button label={t(wouldResume ? 'interruption.resumeToday' : 'goals.startToday')} icon="play" onPress={startDay} />
  );
}
