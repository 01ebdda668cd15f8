import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { haptics } from '../components/common/haptics';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { Row } from '../components/common/Stack';
import { FeedbackCard } from '../components/feedback/FeedbackCard';
import { SaveFailedNotice } from '../components/home/SaveFailedNotice';
import { FiguresCard } from '../components/summary/FiguresCard';
import { GoalDayCard } from '../components/summary/GoalDayCard';
import { NewMilestones } from '../components/summary/NewMilestones';
import { ShortfallCard } from '../components/summary/ShortfallCard';
import { SplitsCheckCard } from '../components/summary/SplitsCheckCard';
import { SummaryHero, type SummaryStatus } from '../components/summary/SummaryHero';
import { WhatNextCard } from '../components/summary/WhatNextCard';
import { isDone, computeOutcome, type Outcome } from '../domain/classes/attempt';
import { RESUME_REQUEST } from '../domain/classes/start';
import type { SessionLog } from '../domain/records/sessionLog';
import { isCheckDue } from '../domain/splits/gaps';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';
import { useInterruptedClass } from '../hooks/classes/useInterruptedClass';
import { useStartClass } from '../hooks/classes/useStartClass';
import { endAttempt } from '../state/actions/attempts';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectLogs } from '../state/selectors/learner';
import type { ScreenProps } from '../types/routes';

function getSummaryStatus({ completed, exercisesDone }: Outcome, log: SessionLog | undefined): SummaryStatus {
  if (completed) return log?.finished ? 'finished' : 'completed';
  return exercisesDone > 0 ? 'short' : 'undone';
}

export function SummaryScreen({ navigation, route }: ScreenProps<'Summary'>) {
  const { plan, attempt, nextRequest } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const startClass = useStartClass();
  const goal = useCatalogue().goals.find(({ id }) => id === plan.programmeId);
  const log = useAppSelector(selectLogs).find(({ id }) => id === attempt.id);
  const outcome = computeOutcome(attempt.steps);
  const { completed } = outcome;
  const canFinish = useInterruptedClass()?.attempt.id === attempt.id;
  const offeredRequest = canFinish ? RESUME_REQUEST : nextRequest;
  const splitToCheck = goal && log && isCheckDue(log) ? goal.split : null;
  const failedStepCount = attempt.steps.filter((step) => step.failed && !isDone(step)).length;

  useEffect(() => {
    if (completed) haptics.success();
  }, [completed]);

  // Logs an incomplete attempt when the screen is removed. REPLACE is excluded, because resuming the attempt uses it.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type !== 'REPLACE') dispatch(endAttempt(attempt));
      }),
    [navigation, dispatch, attempt],
  );

  const footer = (
    <Row gap="xxs" wrap>
      {offeredRequest && (
        <Button
          label={t(canFinish ? 'summary.short.finish' : 'summary.startNext')}
          icon="play"
          grow
          onPress={() => startClass(offeredRequest, { replace: true })}
        />
      )}
      <Button
        label={t('common.actions.done')}
        variant={offeredRequest ? 'text' : 'primary'}
        grow
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </Row>
  );

  return (
    <Screen footer={footer}>
      <SummaryHero plan={plan} status={getSummaryStatus(outcome, log)} />
      <SaveFailedNotice />
      {outcome.durationSec > 0 && <FiguresCard outcome={outcome} />}
      {failedStepCount > 0 && (
        <Notice icon="videocam-off-outline" message={t('summary.unplayed', { count: failedStepCount })} />
      )}
      {!completed && <ShortfallCard plan={plan} attempt={attempt} />}
      {goal && log?.completed && plan.dayIndex !== null && (
        <GoalDayCard programme={goal} dayIndex={plan.dayIndex} log={log} />
      )}
      {log && splitToCheck && <SplitsCheckCard split={splitToCheck} log={log} />}
      {outcome.durationSec > 0 && <FeedbackCard plan={plan} attemptId={attempt.id} />}
      {log && <NewMilestones logId={log.id} />}
      {goal && log?.finished && <WhatNextCard finished={goal} />}
    </Screen>
  );
}
