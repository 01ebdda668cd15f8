import { useTranslation } from 'react-i18next';
import { groupDaysByWeek, listGoalDays } from '../../domain/goals/goalDays';
import type { GoalStatus } from '../../domain/goals/goalStatus';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { SectionHeader } from '../common/SectionHeader';
import { WeekCard } from './WeekCard';

export function GoalPlan({ goal }: { goal: GoalStatus }) {
  const { t } = useTranslation();
  const days = listGoalDays(goal, useCatalogue(), useHasPremium());
  return (
    <>
      <SectionHeader title={t('goals.plan')} subtitle={t('goals.planNote')} />
      {groupDaysByWeek(days, goal.programme.daysPerWeek).map((week) => (
        <WeekCard key={week.weekIndex} goal={goal} week={week} />
      ))}
    </>
  );
}
