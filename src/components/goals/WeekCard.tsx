import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { needsPremium, type GoalWeek } from '../../domain/goals/goalDays';
import type { GoalStatus } from '../../domain/goals/goalStatus';
import { useNextStepText } from '../../hooks/goals/useNextStepText';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { ListGroup } from '../common/ListGroup';
import { DayRow } from './DayRow';
import { ExpandableRow } from './ExpandableRow';

/** The days of one week of `goal`. A completed week is collapsed to one row, which keeps the current day in reach. */
export function WeekCard({ goal, week: { weekIndex, days } }: { goal: GoalStatus; week: GoalWeek }) {
  const { t } = useTranslation();
  const isPremiumGoal = needsPremium(goal.programme, useHasPremium());
  const nextStepText = useNextStepText(goal);
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t('goals.week', { week: weekIndex });
  const dayRows = days.map((day) => (
    <DayRow
      key={day.dayIndex}
      goalId={goal.programme.id}
      day={day}
      subtitle={day.status === 'upcoming' ? nextStepText : undefined}
      isFree={isPremiumGoal && !day.isLocked}
    />
  ));

  if (days.some(({ status }) => status !== 'done')) return <ListGroup title={title}>{dayRows}</ListGroup>;
  return (
    <ListGroup>
      <ExpandableRow
        title={title}
        subtitle={t('goals.daysDone', { done: days.length, days: days.length })}
        icon="checkmark-done"
        tone="success"
        isExpanded={isExpanded}
        onToggle={setIsExpanded}
      />
      {isExpanded && dayRows}
    </ListGroup>
  );
}
