import type { PlanningContext } from '../../domain/classes/plan';
import type { PremiumAccess } from '../../domain/entitlement';
import type { CurrentGoal } from '../../domain/goals/goalStatus';
import { selectPlanningContext } from '../selectors/classes';
import { selectCurrentGoal } from '../selectors/goals';
import { selectUid } from '../selectors/learner';
import { selectPremiumAccess } from '../selectors/subscription';
import type { AppThunk } from '../types';

// These apply the selectors that hooks use to the query cache's current data, for code outside React.

export function getPlanningContext(): AppThunk<PlanningContext> {
  return (_, getState, { serverData }) =>
    selectPlanningContext(getState(), serverData.getCatalogue(), serverData.getEntitlement(selectUid(getState())));
}

export function getCurrentPremiumAccess(): AppThunk<PremiumAccess> {
  return (_, getState, { serverData }) =>
    selectPremiumAccess(getState(), serverData.getEntitlement(selectUid(getState())));
}

export function getCurrentGoal(): AppThunk<CurrentGoal> {
  return (dispatch, getState) => selectCurrentGoal(getState(), dispatch(getPlanningContext()));
}
