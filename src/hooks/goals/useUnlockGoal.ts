import type { GoalInProgress } from '../../domain/goals/goalStatus';
import { useStartClass } from '../classes/useStartClass';
import { useAppNavigation } from '../common/useAppNavigation';
import { usePremiumAccess } from '../subscription/useEntitlement';

/** Opens the paywall. Buying leads into the locked day, unless today's is done and that day would not count yet. */
export function useUnlockGoal({ programme, enrollment, daysUntilDue }: GoalInProgress): () => void {
  const navigation = useAppNavigation();
  const startClass = useStartClass();
  const access = usePremiumAccess();
  return () => {
    if (daysUntilDue > 0 && access === 'locked') navigation.navigate('Paywall');
    else startClass({ source: 'goal', programmeId: programme.id, dayIndex: enrollment.currentDay });
  };
}
