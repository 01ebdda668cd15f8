import { useTranslation } from 'react-i18next';
import type { Programme } from '../../domain/catalogue/programme';
import type { Enrollment } from '../../domain/goals/enrollment';
import { countDoneDays } from '../../domain/goals/goalDays';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export function GoalProgress({ goal, enrollment }: { goal: Programme; enrollment: Enrollment }) {
  const { t } = useTranslation();
  const done = countDoneDays(goal, enrollment);
  const label = t('goals.daysDone', { done, days: goal.days });
  return (
    <Row>
      <Column fill>
        <ProgressBar
          value={done / goal.days}
          label={label}
          tone={enrollment.state === 'completed' ? 'success' : 'accent'}
        />
      </Column>
      <Text preset="small" color="muted" aria-hidden>
        {done}/{goal.days}
      </Text>
    </Row>
  );
}
