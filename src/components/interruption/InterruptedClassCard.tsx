import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { computeOutcome } from '../../domain/classes/attempt';
import type { BegunClass } from '../../domain/classes/start';
import { useClassTitle } from '../../hooks/classes/useClassTitle';
import { Card } from '../common/Card';
import { ExercisePicture } from '../common/ExercisePicture';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { useIsLargeText } from '../common/windowLayout';
import { GoalDayNotice } from '../goals/GoalDayNotice';

const PICTURE_SIZE = 64;

export function InterruptedClassCard({ plan, attempt, children }: BegunClass & { children?: ReactNode }) {
  const { t } = useTranslation();
  const getClassTitle = useClassTitle();
  const isLargeText = useIsLargeText();
  const { completed } = computeOutcome(attempt.steps);
  const exercise = plan.exercises[attempt.stepIndex];
  return (
    <Card>
      <Row>
        {exercise && !isLargeText && <ExercisePicture exercise={exercise} size={PICTURE_SIZE} />}
        <Column gap="xxs" fill>
          <Text preset="strong" role="heading">
            {t(completed ? 'interruption.counted' : 'interruption.title')}
          </Text>
          <Text preset="caption" color="muted">
            {getClassTitle(plan)}
          </Text>
          <Text preset="caption" color="muted">
            {t('interruption.position', { number: attempt.stepIndex + 1, total: attempt.steps.length })}
          </Text>
        </Column>
      </Row>
      {!completed && <GoalDayNotice programmeId={plan.programmeId} dayIndex={plan.dayIndex} />}
      {children}
    </Card>
  );
}
