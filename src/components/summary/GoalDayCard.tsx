import { useTranslation } from 'react-i18next';
import { canPlayDay } from '../../domain/access';
import type { Programme } from '../../domain/catalogue/programme';
import type { SessionLog } from '../../domain/records/sessionLog';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useEnrollments } from '../../hooks/goals/useGoals';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { CardHeading } from './CardHeading';

interface GoalDayProps {
  goal: Programme;
  day: number;
  log: SessionLog;
}

/** What a completed class did for its goal. */
export function GoalDayCard(props: GoalDayProps) {
  return props.log.advanced ? <DayCompleted {...props} /> : <DayPractised {...props} />;
}

function DayCompleted({ goal, day, log }: GoalDayProps) {
  const { t } = useTranslation();
  const nextIsOpen = canPlayDay(goal, day + 1, useHasPremium());
  const title = t('summary.goal.dayComplete', { day, days: goal.days });
  const nextDay = t(nextIsOpen ? 'summary.goal.tomorrow' : 'summary.goal.locked', { day: day + 1 });
  return (
    <Card>
      <CardHeading icon="checkmark-circle" tone="success" title={title}>
        {log.finished ? t('summary.goal.finished') : nextDay}
      </CardHeading>
      <ProgressBar value={day / goal.days} label={title} />
    </Card>
  );
}

function DayPractised({ goal, day, log }: GoalDayProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const enrollment = useEnrollments().find(({ id }) => id === log.enrollmentId);
  return (
    <Card>
      <CardHeading icon="repeat" title={t('summary.goal.practised', { day })}>
        {enrollment ? t('summary.goal.oneADay', { day: enrollment.currentDay }) : t('summary.goal.notEnrolled')}
      </CardHeading>
      {!enrollment && (
        <Button
          label={t('summary.goal.open')}
          variant="secondary"
          onPress={() => navigation.popTo('GoalDetail', { programmeId: goal.id })}
        />
      )}
    </Card>
  );
}
