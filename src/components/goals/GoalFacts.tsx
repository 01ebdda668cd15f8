import { useTranslation } from 'react-i18next';
import type { Programme } from '../../domain/catalogue/programme';
import { isDailyGoal } from '../../domain/goals/weeklyPace';
import { Facts } from '../common/Facts';

export function GoalFacts({ goal }: { goal: Programme }) {
  const { t } = useTranslation();
  return (
    <Facts
      of={[
        t('common.days', { count: goal.days }),
        t('goals.perDay', { minutes: goal.minutesPerDay }),
        ...(isDailyGoal(goal) ? [] : [t('goals.perWeek', { count: goal.daysPerWeek })]),
        t(`common.levels.${goal.level}`),
      ]}
    />
  );
}
