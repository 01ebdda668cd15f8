import { useTranslation } from 'react-i18next';
import { useGoalToday } from '../../hooks/goals/useGoals';
import { Notice } from '../common/Notice';
import { FinishedGoalCard } from './FinishedGoalCard';
import { FreeClassCard } from './FreeClassCard';
import { GoalDayCard } from './GoalDayCard';
import { GoalPrompt } from './GoalPrompt';
import { LockedDayOffer } from './LockedDayOffer';
import { SuggestionCard } from './SuggestionCard';

/** What Home opens on, by where the learner stands with their goal. */
export function Today() {
  const { t } = useTranslation();
  const today = useGoalToday();
  switch (today.status) {
    case 'none':
      return <GoalPrompt />;
    case 'withdrawn':
      return (
        <>
          <Notice message={t('home.withdrawn')} />
          <GoalPrompt />
        </>
      );
    case 'completed':
      return (
        <>
          <FinishedGoalCard goal={today.programme} enrollment={today.enrollment} />
          <SuggestionCard />
        </>
      );
    case 'underWay':
      // While the next day is locked, the free class is Home's one suggestion.
      return today.locked ? (
        <>
          <FreeClassCard goal={today.programme} />
          <LockedDayOffer today={today} />
        </>
      ) : (
        <>
          <GoalDayCard today={today} />
          <SuggestionCard />
        </>
      );
  }
}
