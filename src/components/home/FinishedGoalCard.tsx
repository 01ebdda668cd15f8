import { useTranslation } from 'react-i18next';
import type { Programme } from '../../domain/catalogue/programme';
import type { Enrollment } from '../../domain/goals/enrollment';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { selectIsShortened } from '../../state/selectors/goals';
import { Button } from '../common/Button';
import { Facts } from '../common/Facts';
import { GoalBadges } from '../goals/GoalBadges';
import { GoalProgress } from '../goals/GoalProgress';
import { HeroCard } from './HeroCard';

export function FinishedGoalCard({ goal, enrollment }: { goal: Programme; enrollment: Enrollment }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isShortened = useAppSelector((state) => selectIsShortened(state, enrollment));
  return (
    <HeroCard
      programme={goal}
      badges={<GoalBadges goal={goal} enrollment={enrollment} />}
      overline={t('home.finished.title')}
      summary={<Facts of={[t(isShortened ? 'home.finished.shortened' : 'home.finished.message')]} />}
      details={{ label: t('home.seePlan'), onPress: () => navigation.navigate('GoalDetail', { programmeId: goal.id }) }}
    >
      <GoalProgress goal={goal} enrollment={enrollment} />
      <Button label={t('home.finished.next')} onPress={() => navigation.navigate('Tabs', { screen: 'Goals' })} />
    </HeroCard>
  );
}
