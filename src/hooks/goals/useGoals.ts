import type { Enrollment } from '../../domain/goals/enrollment';
import type { GoalToday } from '../../domain/goals/goalToday';
import { useAppSelector } from '../../state/hooks';
import { selectEnrollments, selectGoalToday } from '../../state/selectors/goals';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useHasPremium } from '../subscription/useEntitlement';

export function useEnrollments(): Enrollment[] {
  const catalogue = useCatalogue();
  return useAppSelector((state) => selectEnrollments(state, catalogue));
}

export function useGoalToday(): GoalToday {
  const catalogue = useCatalogue();
  const premium = useHasPremium();
  return useAppSelector((state) => selectGoalToday(state, catalogue, premium));
}
