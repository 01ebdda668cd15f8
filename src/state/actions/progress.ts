import { selectAttempt, selectPreferences, selectTargetChanges } from '../selectors/learner';
import type { AppThunk } from '../types';
import { endInterruptedAttempt } from './attempts';
import { readClock } from './clock';
import { saveRecords, setPreferences } from './records';

/** Only the first change of a date is recorded, so that trying out a lower target earns nothing. */
export function setWeeklyTarget(weeklyTargetDays: number): AppThunk {
  return (dispatch, getState) => {
    const today = dispatch(readClock());
    const previousDays = selectPreferences(getState()).weeklyTargetDays;
    if (!selectTargetChanges(getState()).some(({ id }) => id === today))
      dispatch(saveRecords('targetChanges', { id: today, previousDays }));
    dispatch(setPreferences({ weeklyTargetDays }));
  };
}

/** Takes a class out of every total, streak and chart. Its log, and the goal day that it completed, stay. */
export function removeLog(logId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectAttempt(getState())?.id === logId) dispatch(endInterruptedAttempt());
    dispatch(saveRecords('removedLogs', { id: logId }));
  };
}
