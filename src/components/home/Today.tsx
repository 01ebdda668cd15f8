import { useTranslation } from 'react-i18next';
import { useCurrentGoal } from '../../hooks/goals/useGoals';
import { Notice } from '../common/Notice';
import { FinishedGoalCard } from './FinishedGoalCard';
import { FreeClassCard } from './FreeClassCard';
import { GoalDayCard } from './GoalDayCard';
import { GoalPrompt } from './GoalPrompt';
import { LockedDayOffer } from './LockedDayOffer';
import { PausedGoalCard } from './PausedGoalCard';
import { SuggestionCard } from './SuggestionCard';

/** The first cards of Home, by the status of the current goal. */
export function Today() {
  const { t } = useTranslation();
  const goal = useCurrentGoal();
  switch (goal.status) {
    case 'none':
    case 'notStarted':
      return <GoalPrompt overline={t('home.chooseGoal')} />;
    case 'withdrawn':
      return (
        <>
          <Notice message={t('home.withdrawn')} />
          <GoalPrompt overline={t('home.chooseGoal')} />
        </>
      );
    case 'paused':
      return <PausedGoalCard goal={goal} />;
    case 'completed':
      return (
        <>
          <FinishedGoalCard goal={goal.programme} enrollment={goal.enrollment} />
          <GoalPrompt overline={t('home.nextGoal')} />
          <SuggestionCard />
        </>
      );
    case 'active':
      // While the next day is locked, the free class is Home's one suggestion.
      return goal.isLocked ? (
        <>
          <FreeClassCard goal={goal.programme} />
          <LockedDayOffer goal={goal} />
        </>
      ) : (
        <>
          <GoalDayCard goal={goal} />
          <SuggestionCard />
        </>
      );
  }
}
