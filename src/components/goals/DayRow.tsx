import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassRequest } from '../../domain/classes/request';
import type { GoalDay } from '../../domain/goals/goalDays';
import { useClassFacts } from '../../hooks/classes/useClassFacts';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useDayTitle } from '../../hooks/goals/useDayTitle';
import { Badge } from '../common/Badge';
import { Facts } from '../common/Facts';
import { ListRow } from '../common/ListRow';
import { DayExercises } from './DayExercises';
import { DayMarker } from './DayMarker';
import { DaySteps } from './DaySteps';
import { ExpandableRow } from './ExpandableRow';

interface DayRowProps {
  goalId: string;
  day: GoalDay;
  subtitle: string | undefined;
  /** The day is unlocked although the goal is premium. */
  isFree: boolean;
}

/** Opens the day's preview. A day beyond the current one only expands to list its exercises. */
export function DayRow({ goalId, day, subtitle, isFree }: DayRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const request: ClassRequest = { source: 'goal', programmeId: goalId, dayIndex: day.dayIndex };
  const title = useDayTitle(goalId, day.dayIndex);
  const dayLabel = t('common.day', { day: day.dayIndex });
  const [duration] = useClassFacts(request);
  const row = {
    title: title ?? dayLabel,
    subtitle,
    note: (
      <>
        <Facts of={[title && dayLabel, duration].filter((fact) => fact !== undefined)} />
        <DaySteps steps={day.newSteps} />
      </>
    ),
    leading: <DayMarker day={day} />,
    badge: isFree && <Badge label={t('common.free')} tone="success" />,
  };

  if (day.status !== 'ahead')
    return <ListRow {...row} onPress={() => navigation.navigate('ClassPreview', { request })} />;
  return (
    <>
      <ExpandableRow {...row} isExpanded={isExpanded} onToggle={setIsExpanded} />
      {isExpanded && <DayExercises request={request} />}
    </>
  );
}
