import { useTranslation } from 'react-i18next';
import type { Programme } from '../../domain/catalogue/programme';
import type { ClassIdentity } from '../../domain/classes/request';
import { getDayStatus } from '../../domain/goals/goalDays';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useGoalStatus } from '../../hooks/goals/useGoals';
import { useNextStepText } from '../../hooks/goals/useNextStepText';
import { useAppSelector } from '../../state/hooks';
import { selectIsHistoryLoaded } from '../../state/selectors/sync';
import { Notice } from '../common/Notice';

/** Says before a class what it will do for its goal, unless it is simply the active goal's day. */
export function GoalDayNotice({ programmeId, dayIndex }: Pick<ClassIdentity, 'programmeId' | 'dayIndex'>) {
  const programme = useCatalogue().goals.find(({ id }) => id === programmeId);
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  return (
    programme && dayIndex !== null && isHistoryLoaded && <DayStatusNotice programme={programme} dayIndex={dayIndex} />
  );
}

function DayStatusNotice({ programme, dayIndex }: { programme: Programme; dayIndex: number }) {
  const { t } = useTranslation();
  const goal = useGoalStatus(programme);
  const nextStepText = useNextStepText(goal);
  if (getDayStatus(goal, dayIndex) !== 'due')
    return <Notice icon="repeat" title={t('goals.practiceOnly')} message={nextStepText} />;
  return goal.status === 'paused' && <Notice icon="pause-circle" message={t('goals.countsWhilePaused')} />;
}
