import { useTranslation } from 'react-i18next';
import type { Programme } from '../../domain/catalogue/programme';
import { getDayStatus } from '../../domain/goals/goalDays';
import { useGoalStatus } from '../../hooks/goals/useGoals';
import { useNextStepText } from '../../hooks/goals/useNextStepText';
import { Notice } from '../common/Notice';

/** Says before a class what it will do for its goal, unless it is simply the active goal's day. */
export function GoalDayNotice({ programme, dayIndex }: { programme: Programme; dayIndex: number }) {
  const { t } = useTranslation();
  const goal = useGoalStatus(programme);
  const nextStepText = useNextStepText(goal);
  if (getDayStatus(goal, dayIndex) !== 'due')
    return <Notice icon="repeat" title={t('goals.practiceOnly')} message={nextStepText} />;
  return goal.status === 'paused' && <Notice icon="pause-circle" message={t('goals.countsWhilePaused')} />;
}
