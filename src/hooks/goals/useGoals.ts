import type { Programme } from '../../domain/catalogue/programme';
import type { Enrollment } from '../../domain/goals/enrollment';
import type { CurrentGoal, GoalStatus } from '../../domain/goals/goalStatus';
import { useAppSelector } from '../../state/hooks';
import {
  selectCurrentGoal,
  selectEnrollments,
  selectGoalStatus,
  selectProposedGoals,
} from '../../state/selectors/goals';
import { useCatalogue } from '../catalogue/useCatalogue';
import { usePlanningContext } from '../classes/useClassPlan';

export function useEnrollments(): Enrollment[] {
  const catalogue = useCatalogue();
  return useAppSelector((state) => selectEnrollments(state, catalogue));
}

export function useProposedGoals(): Programme[] {
  const catalogue = useCatalogue();
  return useAppSelector((state) => selectProposedGoals(state, catalogue));
}

export function useCurrentGoal(): CurrentGoal {
  const context = usePlanningContext();
  return useAppSelector((state) => selectCurrentGoal(state, context));
}

export function useGoalStatus(programme: Programme): GoalStatus {
  const context = usePlanningContext();
  return useAppSelector((state) => selectGoalStatus(state, context, programme));
}
