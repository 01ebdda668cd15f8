import type { Enrollment } from '../../domain/goals/enrollment';
import type { GoalToday } from '../../domain/goals/goalToday';
import { useAppSelector } from '../../state/hooks';
import { selectEnrollments, selectGoalToday } from '../../state/selectors/goals';
import { useCatalogue } from '../catalogue/useCatalogue';
import { usePlanningContext } from '../classes/useClassPlan';

export function useEnrollments(): Enrollment[] {
  const catalogue = useCatalogue();
  return useAppSelector((state) => selectEnrollments(state, catalogue));
}

export function useGoalToday(): GoalToday {
  const context = usePlanningContext();
  return useAppSelector((state) => selectGoalToday(state, context));
}
