import { useTranslation } from 'react-i18next';
import type { ClassRequest } from '../../domain/classes/request';
import { getTodayDayIndex } from '../../domain/goals/goalDays';
import type { GoalInProgress } from '../../domain/goals/goalStatus';
import { isDailyGoal } from '../../domain/goals/weeklyPace';
import { useClassFacts } from '../../hooks/classes/useClassFacts';
import { useStartClass } from '../../hooks/classes/useStartClass';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useNextStepText } from '../../hooks/goals/useNextStepText';
import { startGoal } from '../../state/actions/goals';
import { useAppDispatch } from '../../state/hooks';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Facts } from '../common/Facts';
import { Column } from '../common/Stack';
import { DownloadBadge } from '../downloads/DownloadBadge';
import { DayTitle } from '../goals/DayTitle';
import { GoalProgress } from '../goals/GoalProgress';
import { RestartGoalButton } from '../goals/RestartGoalButton';
import { TodayButton } from '../goals/TodayButton';
import { HeroCard } from './HeroCard';
import { WeeklyPace } from './WeeklyPace';

/** The active goal's day: due, done, or asking whether to resume or restart after a break. */
export function GoalDayCard({ goal }: { goal: GoalInProgress<'active'> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const startClass = useStartClass();
  const { programme, enrollment } = goal;
  const { id: programmeId, days } = programme;
  const day = enrollment.currentDay;
  const request: ClassRequest = { source: 'goal', programmeId, dayIndex: day };
  const facts = useClassFacts(request);
  const nextStepText = useNextStepText(goal);
  const isDoneToday = goal.daysUntilDue > 0;
  const todayDayIndex = getTodayDayIndex(goal);

  const card = {
    programme,
    details: { label: t('home.seePlan'), onPress: () => navigation.navigate('GoalDetail', { programmeId }) },
  };
  const progress = <GoalProgress goal={programme} enrollment={enrollment} />;

  function resumeGoal() {
    dispatch(startGoal(programmeId));
    startClass(request);
  }

  if (goal.isLapsed) {
    return (
      <HeroCard {...card} overline={t('home.lapsed.title')} summary={<Facts of={[t('home.lapsed.message')]} />}>
        {progress}
        <Column gap="sm">
          <Button label={t('goals.resume', { day })} icon="play" onPress={resumeGoal} />
          <RestartGoalButton goalId={programmeId} />
        </Column>
      </HeroCard>
    );
  }

  return (
    <HeroCard
      {...card}
      badges={
        isDoneToday ? (
          <Badge label={t('home.done.badge')} icon="checkmark-circle" tone="success" />
        ) : (
          <DownloadBadge target={{ kind: 'goal', id: programmeId }} />
        )
      }
      overline={t('common.dayOf', { day: todayDayIndex, days })}
      summary={
        <>
          <DayTitle programmeId={programmeId} dayIndex={todayDayIndex} />
          <Facts of={isDoneToday ? [nextStepText] : facts} />
        </>
      }
    >
      {progress}
      {!isDailyGoal(programme) && <WeeklyPace course={programme} />}
      <TodayButton goal={goal} />
    </HeroCard>
  );
}
