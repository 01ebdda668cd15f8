import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassRequest } from '../../domain/classes/request';
import type { GoalDay } from '../../domain/goals/goalDays';
import { useClassFacts } from '../../hooks/classes/useClassFacts';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { Badge } from '../common/Badge';
import { Facts } from '../common/Facts';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { DayExercises } from './DayExercises';
import { DayMarker } from './DayMarker';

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
  const row = {
    title: t('common.day', { day: day.dayIndex }),
    subtitle,
    note: <Facts of={useClassFacts(request)} />,
    leading: <DayMarker day={day} />,
    badge: isFree && <Badge label={t('common.free')} tone="success" />,
  };

  if (day.status !== 'ahead')
    return <ListRow {...row} onPress={() => navigation.navigate('ClassPreview', { request })} />;
  return (
    <>
      <ListRow
        {...row}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" color="muted" />}
      />
      {isExpanded && <DayExercises request={request} />}
    </>
  );
}
