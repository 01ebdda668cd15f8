import { useTranslation } from 'react-i18next';
import { findEnrollment } from '../../domain/goals/enrollment';
import { proposeGoals } from '../../domain/goals/proposals';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useEnrollments, useProposedGoals } from '../../hooks/goals/useGoals';
import { useAppSelector } from '../../state/hooks';
import { selectPreferences } from '../../state/selectors/learner';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { GoalBadges } from '../goals/GoalBadges';
import { GoalFacts } from '../goals/GoalFacts';
import { HeroCard } from './HeroCard';

/** Proposes a goal. A learner who has none left is offered the one that a newcomer would get. */
export function GoalPrompt({ overline }: { overline: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const enrollments = useEnrollments();
  const { goals } = useCatalogue();
  const preferences = useAppSelector(selectPreferences);
  const goal = useProposedGoals()[0] ?? proposeGoals(goals, preferences, [])[0];
  if (!goal) return null;
  return (
    <HeroCard
      programme={goal}
      badges={<GoalBadges goal={goal} enrollment={findEnrollment(enrollments, goal.id)} />}
      overline={overline}
      summary={<GoalFacts goal={goal} />}
    >
      <Row gap="sm" wrap>
        <Button
          label={t('home.seePlan')}
          grow
          onPress={() => navigation.navigate('GoalDetail', { programmeId: goal.id })}
        />
        <Button
          label={t('home.allGoals')}
          variant="secondary"
          grow
          onPress={() => navigation.navigate('Tabs', { screen: 'Goals' })}
        />
      </Row>
    </HeroCard>
  );
}
