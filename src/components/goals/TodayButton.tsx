import { useTranslation } from 'react-i18next';
import { dayForToday } from '../../domain/goals/goalDays';
import type { GoalUnderWay } from '../../domain/goals/goalToday';
import { useStartClass } from '../../hooks/classes/useStartClass';
import { useUnlockGoal } from '../../hooks/goals/useUnlockGoal';
import { Button } from '../common/Button';

/** The next thing to do in the active goal. */
export function TodayButton({ today }: { today: GoalUnderWay }) {
  const { t } = useTranslation();
  const startClass = useStartClass();
  const unlock = useUnlockGoal(today);
  if (today.locked)
    return <Button label={t('goals.unlock', { day: today.enrollment.currentDay })} icon="lock-open" onPress={unlock} />;

  const day = dayForToday(today);
  const start = () => startClass({ source: 'goal', programmeId: today.programme.id, dayIndex: day });
  return today.doneToday ? (
    <Button label={t('goals.repeat', { day })} icon="repeat" variant="secondary" onPress={start} />
  ) : (
    <Button label={t('goals.startToday')} icon="play" onPress={start} />
  );
}
