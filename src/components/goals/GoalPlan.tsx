import { useTranslation } from 'react-i18next';
import { listGoalDays, needsPremium } from '../../domain/goals/goalDays';
import type { GoalStatus } from '../../domain/goals/goalStatus';
import { useNextStepText } from '../../hooks/goals/useNextStepText';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { ListGroup } from '../common/ListGroup';
import { SectionHeader } from '../common/SectionHeader';
import { DayRow } from './DayRow';

export function GoalPlan({ goal }: { goal: GoalStatus }) {
  const { t } = useTranslation();
  const premium = useHasPremium();
  const nextStepText = useNextStepText(goal);
  return (
    <>
      <SectionHeader title={t('goals.plan')} subtitle={t('goals.planNote')} />
      <ListGroup>
        {listGoalDays(goal, premium).map((day) => (
          <DayRow
            key={day.dayIndex}
            goalId={goal.programme.id}
            day={day}
            subtitle={day.status === 'upcoming' ? nextStepText : undefined}
            isFree={needsPremium(goal.programme, premium) && !day.isLocked}
          />
        ))}
      </ListGroup>
    </>
  );
}
