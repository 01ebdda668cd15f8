import { enrollmentIn, isLive } from '../../domain/goals/enrollment';
import type { RootState } from '../rootReducer';
import { selectEnrollments } from '../selectors/goals';
import { selectEnrollmentRecords } from '../selectors/learner';
import type { AppThunk } from '../types';
import { saveRecords } from './records';
import { readClock } from './clock';

function activate(programmeId: string | null): AppThunk {
  return (dispatch) =>
    dispatch(saveRecords('activeGoals', { id: 'active', programmeId, since: dispatch(readClock()) }));
}

function closedRuns(state: RootState, programmeId: string) {
  return selectEnrollmentRecords(state)
    .filter((run) => run.programmeId === programmeId && !run.closed)
    .map((run) => ({ ...run, closed: true }));
}

/** Makes this the active goal, which pauses any other. It resumes where it was left, or else begins on day 1. */
export function startGoal(programmeId: string): AppThunk {
  return (dispatch, getState, { serverData }) => {
    const run = enrollmentIn(selectEnrollments(getState(), serverData.catalogue()), programmeId);
    dispatch(run && isLive(run) ? activate(programmeId) : restartGoal(programmeId));
  };
}

/** Begins again on day 1. The logs of earlier runs stay. */
export function restartGoal(programmeId: string): AppThunk {
  return (dispatch, getState, { device }) => {
    const fresh = { id: device.newId(), programmeId, startedAt: dispatch(readClock()), closed: false };
    dispatch(saveRecords('enrollments', ...closedRuns(getState(), programmeId), fresh));
    dispatch(activate(programmeId));
  };
}

export function pauseGoal(): AppThunk {
  return activate(null);
}

export function closeGoal(programmeId: string): AppThunk {
  return (dispatch, getState) => dispatch(saveRecords('enrollments', ...closedRuns(getState(), programmeId)));
}
