import { selectActiveEnrollment } from '../selectors/goals';
import { guestRecordsMerged, learnerErased } from '../slices/learners';
import { GUEST, guestDataMoved, guestGoalResolved } from '../slices/session';
import type { AppThunk } from '../types';
import { setActiveGoal } from './goals';

/** Moves the guest's data to the account that claimed it. The guest's copy is erased once the account's is saved. */
export function moveGuestData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, save }) => {
    const owner = getState().session.guestClaimedBy;
    if (owner === null) return;
    dispatch(guestRecordsMerged({ owner, signedInAt: clock.now() }));
    if (!(await save())) return;
    dispatch(learnerErased({ owner: GUEST }));
    if (await save()) dispatch(guestDataMoved());
  };
}

/**
 * Runs when the account's history has arrived. The guest's goal stays active unless the account has another in
 * progress, in which case `session.guestGoalId` stays set so that Home reports it.
 */
export function resolveGuestGoal(): AppThunk {
  return (dispatch, getState, { serverData }) => {
    const { guestGoalId } = getState().session;
    if (guestGoalId === null) return;
    const activeEnrollment = selectActiveEnrollment(getState(), serverData.getCatalogue());
    if (!activeEnrollment) dispatch(setActiveGoal(guestGoalId));
    else if (activeEnrollment.programmeId === guestGoalId) dispatch(guestGoalResolved());
  };
}
