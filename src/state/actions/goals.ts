import { findEnrollment, isLive } from '../../domain/goals/enrollment';
import type { RootState } from '../rootReducer';
import { selectEnrollments } from '../selectors/goals';
import { selectEnrollmentRecords } from '../selectors/learner';
import { guestGoalResolved } from '../slices/session';
import type { AppThunk } from '../types';
import { readClock } from './clock';
import { saveRecords } from './records';

/** Null pauses every goal. */
export function setActiveGoal(programmeId: string | null): AppThunk {
  return (dispatch) => {
    dispatch(saveRecords('activeGoals', { id: 'active', programmeId, since: dispatch(readClock()) }));
    dispatch(guestGoalResolved());
  };
}

/** Closed copies of the open enrollments in `programmeId`. */
function getClosedEnrollments(state: RootState, programmeId: string) {
  return selectEnrollmentRecords(state)
    .filter((enrollment) => enrollment.programmeId === programmeId && !enrollment.closed)
    .map((enrollment) => ({ ...enrollment, closed: true }));
}

/** Activates the goal, which pauses any other. It resumes a live enrollment, or else begins on day 1. */
export function startGoal(programmeId: string): AppThunk {
  return (dispatch, getState, { serverData }) => {
    const enrollment = findEnrollment(selectEnrollments(getState(), serverData.getCatalogue()), programmeId);
    dispatch(enrollment && isLive(enrollment) ? setActiveGoal(programmeId) : restartGoal(programmeId));
  };
}

/** Begins again on day 1. The logs of earlier enrollments stay. */
export function restartGoal(programmeId: string): AppThunk {
  return (dispatch, getState, { device }) => {
    const enrollment = { id: device.createId(), programmeId, startedAt: dispatch(readClock()), closed: false };
    dispatch(saveRecords('enrollments', ...getClosedEnrollments(getState(), programmeId), enrollment));
    dispatch(setActiveGoal(programmeId));
  };
}

export function pauseGoal(): AppThunk {
  return setActiveGoal(null);
}

/** Closes every enrollment in the goal that `enrollmentId` finished, unless a restart has already closed that one. */
export function closeFinishedGoal(enrollmentId: string | null): AppThunk {
  return (dispatch, getState) => {
    const finished = selectEnrollmentRecords(getState()).find(({ id, closed }) => id === enrollmentId && !closed);
    if (finished) dispatch(saveRecords('enrollments', ...getClosedEnrollments(getState(), finished.programmeId)));
  };
}
