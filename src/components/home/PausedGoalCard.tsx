import { useTranslation } from 'react-i18next';
import type { GoalInProgress } from '../../domain/goals/goalStatus';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useNextStepText } from '../../hooks/goals/useNextStepText';
import { Button } from '../common/Button';
import { Facts } from '../common/Facts';
import { Column } from '../common/Stack';
import { GoalProgress } from '../goals/GoalProgress';
import { StartGoalButton } from '../goals/StartGoalButton';
import { HeroCard } from './HeroCard';

export function PausedGoalCard({ goal }: { goal: GoalInProgress<'paused'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nextStepText = useNextStepText(goal);
  const { programme, enrollment } = goal;
  return (
    <HeroCard
      programme={programme}
      overline={t('goals.states.paused')}
      summary={<Facts of={[nextStepText]} />}
      details={{
        label: t('home.seePlan'),
        onPress: () => navigation.navigate('GoalDetail', { programmeId: programme.id }),
      }}
    >
      <GoalProgress goal={programme} enrollment={enrollment} />
      <Column gap="sm">
        <StartGoalButton goal={goal} />
        <Button
          label={t('home.chooseGoal')}
          variant="secondary"
          compact
          onPress={() => navigation.navigate('Tabs', { screen: 'Goals' })}
        />
      </Column>
    </HeroCard>
  );
}
