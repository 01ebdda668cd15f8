import { useTranslation } from 'react-i18next';
import type { Programme } from '../../domain/catalogue/programme';
import type { SessionLog } from '../../domain/records/sessionLog';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useGoalStatus } from '../../hooks/goals/useGoals';
import { useNextStepText } from '../../hooks/goals/useNextStepText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { GoalProgress } from '../goals/GoalProgress';
import { CardHeading } from './CardHeading';
import { CourseTotals } from './CourseTotals';

interface GoalDayCardProps {
  programme: Programme;
  dayIndex: number;
  log: SessionLog;
}

/** What a completed class did for its goal, and what comes next. After the last day it sums up the course. */
export function GoalDayCard({ programme, dayIndex, log }: GoalDayCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goal = useGoalStatus(programme);
  const nextStepText = useNextStepText(goal);
  return (
    <Card>
      {log.advanced ? (
        <CardHeading
          icon="checkmark-circle"
          tone="success"
          title={t('summary.goal.dayComplete', { day: dayIndex, days: programme.days })}
        >
          {nextStepText}
        </CardHeading>
      ) : (
        <CardHeading icon="repeat" title={t('summary.goal.practised', { day: dayIndex })}>
          {nextStepText}
        </CardHeading>
      )}
      {goal.enrollment ? (
        <GoalProgress goal={programme} enrollment={goal.enrollment} />
      ) : (
        <Button
          label={t('summary.goal.open')}
          variant="secondary"
          onPress={() => navigation.popTo('GoalDetail', { programmeId: programme.id })}
        />
      )}
      {log.finished && log.enrollmentId !== null && <CourseTotals enrollmentId={log.enrollmentId} />}
    </Card>
  );
}
