import type { GoalUnderWay } from '../domain/goals/goalToday';
import { useAppNavigation } from './routes';
import { usePremiumAccess } from './useEntitlement';
import { useStartClass } from './useStartClass';

/** Opens the paywall. Buying leads into the locked day, unless today's is done and that day would not count yet. */
export function useUnlockGoal({ programme, enrollment, doneToday }: GoalUnderWay): () => void {
  const navigation = useAppNavigation();
  const startClass = useStartClass();
  const access = usePremiumAccess();
  return () => {
    if (doneToday && access === 'locked') navigation.navigate('Paywall');
    else startClass({ source: 'goal', programmeId: programme.id, dayIndex: enrollment.currentDay });
  };
}
