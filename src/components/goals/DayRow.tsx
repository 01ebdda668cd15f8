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
  /** The day is open although the goal is premium. */
  free: boolean;
}

/** A day that is reached opens its class. One that lies ahead only unfolds, since dancing it would not count. */
export function DayRow({ goalId, day, free }: DayRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [unfolded, setUnfolded] = useState(false);
  const request: ClassRequest = { source: 'goal', programmeId: goalId, dayIndex: day.dayIndex };
  const row = {
    title: t('common.day', { day: day.dayIndex }),
    note: <Facts of={useClassFacts(request)} />,
    leading: <DayMarker day={day} />,
    badge: free && <Badge label={t('common.free')} tone="success" />,
  };

  if (day.status !== 'ahead')
    return <ListRow {...row} onPress={() => navigation.navigate('ClassPreview', { request })} />;
  return (
    <>
      <ListRow
        {...row}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
        trailing={<Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size="sm" color="muted" />}
      />
      {unfolded && <DayExercises request={request} />}
    </>
  );
}
