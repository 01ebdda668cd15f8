import { useTranslation } from 'react-i18next';
import { goalDays, needsPremium } from '../../domain/goals/goalDays';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { ListGroup } from '../common/ListGroup';
import { SectionHeader } from '../common/SectionHeader';
import { DayRow } from './DayRow';
import type { GoalProps } from './GoalBadges';

export function GoalPlan({ goal, enrollment }: GoalProps) {
  const { t } = useTranslation();
  const premium = useHasPremium();
  return (
    <>
      <SectionHeader title={t('goals.plan')} subtitle={t('goals.planNote')} />
      <ListGroup>
        {goalDays(goal, enrollment, premium).map((day) => (
          <DayRow key={day.dayIndex} goalId={goal.id} day={day} free={needsPremium(goal, premium) && !day.locked} />
        ))}
      </ListGroup>
    </>
  );
}
