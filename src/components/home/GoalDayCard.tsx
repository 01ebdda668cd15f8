import { useTranslation } from 'react-i18next';
import type { ClassRequest } from '../../domain/classes/request';
import { dayForToday } from '../../domain/goals/goalDays';
import type { GoalUnderWay } from '../../domain/goals/goalToday';
import { useClassFacts } from '../../hooks/classes/useClassFacts';
import { useStartClass } from '../../hooks/classes/useStartClass';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { startGoal } from '../../state/actions/goals';
import { useAppDispatch } from '../../state/hooks';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Facts } from '../common/Facts';
import { Column } from '../common/Stack';
import { DownloadBadge } from '../downloads/DownloadBadge';
import { GoalProgress } from '../goals/GoalProgress';
import { RestartGoalButton } from '../goals/RestartGoalButton';
import { TodayButton } from '../goals/TodayButton';
import { HeroCard } from './HeroCard';

/** The active goal's day: waiting, done, or asking whether to resume or restart after a break. */
export function GoalDayCard({ today }: { today: GoalUnderWay }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const startClass = useStartClass();
  const { programme, enrollment } = today;
  const { id: programmeId, days } = programme;
  const day = enrollment.currentDay;
  const request: ClassRequest = { source: 'goal', programmeId, dayIndex: day };
  const facts = useClassFacts(request);

  const card = {
    programme,
    details: { label: t('home.seePlan'), onPress: () => navigation.navigate('GoalDetail', { programmeId }) },
  };
  const progress = <GoalProgress goal={programme} enrollment={enrollment} />;

  function resume() {
    dispatch(startGoal(programmeId));
    startClass(request);
  }

  if (today.lapsed) {
    return (
      <HeroCard {...card} overline={t('home.lapsed.title')} summary={<Facts of={[t('home.lapsed.message')]} />}>
        {progress}
        <Column gap="sm">
          <Button label={t('goals.resume', { day })} icon="play" onPress={resume} />
          <RestartGoalButton goalId={programmeId} />
        </Column>
      </HeroCard>
    );
  }

  return (
    <HeroCard
      {...card}
      badges={
        today.doneToday ? (
          <Badge label={t('home.done.badge')} icon="checkmark-circle" tone="success" />
        ) : (
          <DownloadBadge target={{ kind: 'goal', id: programmeId }} />
        )
      }
      overline={t('common.dayOf', { day: dayForToday(today), days })}
      summary={<Facts of={today.doneToday ? [t('home.done.message', { day })] : facts} />}
    >
      {progress}
      <TodayButton today={today} />
    </HeroCard>
  );
}
