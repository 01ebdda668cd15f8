import { useTranslation } from 'react-i18next';
import type { Programme } from '../../domain/catalogue/programme';
import { isDailyGoal } from '../../domain/goals/weeklyPace';
import { Facts } from '../common/Facts';

export function GoalFacts({ goal }: { goal: Programme }) {
  const { t } = useTranslation();
  const { days: count, minutesPerDay: minutes } = goal;
  const scheduleFacts = isDailyGoal(goal)
    ? [t('common.days', { count }), t('goals.perDay', { minutes })]
    : [t('goals.classes', { count, minutes }), t('goals.perWeek', { classCount: goal.daysPerWeek })];
  return <Facts of={[...scheduleFacts, t(`common.levels.${goal.level}`)]} />;
}
