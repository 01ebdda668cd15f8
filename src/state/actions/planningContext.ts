import type { PlanningContext } from '../../domain/classes/plan';
import { premiumAccess, type PremiumAccess } from '../../domain/entitlement';
import type { GoalToday } from '../../domain/goals/goalToday';
import { selectPlanningContext } from '../selectors/classes';
import { selectGoalToday } from '../selectors/goals';
import { selectUid } from '../selectors/learner';
import type { AppThunk } from '../types';

export function getPremiumAccess(): AppThunk<PremiumAccess> {
  return (_, getState, { serverData, clock }) =>
    premiumAccess(serverData.entitlement(selectUid(getState())), clock.now());
}

/** `selectPlanningContext` for code outside React, with the catalogue and the entitlement from the query cache. */
export function getPlanningContext(): AppThunk<PlanningContext> {
  return (dispatch, getState, { serverData }) =>
    selectPlanningContext(getState(), serverData.catalogue(), dispatch(getPremiumAccess()) === 'open');
}

export function getGoalToday(): AppThunk<GoalToday> {
  return (dispatch, getState) => {
    const { catalogue, premium } = dispatch(getPlanningContext());
    return selectGoalToday(getState(), catalogue, premium);
  };
}
