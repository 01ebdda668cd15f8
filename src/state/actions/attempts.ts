import { createLogFromAttempt, type ClassAttempt } from '../../domain/classes/attempt';
import type { ClassPlan } from '../../domain/classes/request';
import { getUtcOffsetMinutes } from '../../domain/days';
import { createInitialProgress } from '../../domain/player/playbackState';
import type { SessionLog } from '../../domain/records/sessionLog';
import { selectEnrollments } from '../selectors/goals';
import { selectAttempt, selectLogs, selectOwner } from '../selectors/learner';
import { attemptChanged, recordsWritten } from '../slices/learners';
import type { AppThunk } from '../types';
import { closeGoal } from './goals';
import { readClock } from './clock';

/** An incomplete class that is shorter than this is not logged. */
const MIN_LOGGED_SEC = 5;

/** Starts a class, after logging any interrupted one. */
export function beginAttempt({
  source,
  programmeId,
  dayIndex,
  enrollmentId,
  name,
  exercises,
}: ClassPlan): AppThunk<ClassAttempt> {
  return (dispatch, _, { clock, device }) => {
    dispatch(endInterruptedAttempt());
    const attempt = {
      id: device.newId(),
      source,
      programmeId,
      dayIndex,
      enrollmentId,
      name,
      startedAt: new Date(clock.now()).toISOString(),
      localDate: dispatch(readClock()),
      utcOffsetMinutes: getUtcOffsetMinutes(clock.now(), clock.timeZone()),
      ...createInitialProgress(exercises),
      savedAt: clock.now(),
    };
    dispatch(saveAttempt(attempt));
    return attempt;
  };
}

export function saveAttempt(attempt: ClassAttempt): AppThunk {
  return (dispatch, getState, { clock }) => {
    dispatch(attemptChanged({ owner: selectOwner(getState()), attempt: { ...attempt, savedAt: clock.now() } }));
  };
}

/**
 * Logs `attempt` at most once, however far it got. Returns null if less than `MIN_LOGGED_SEC` was played, or if
 * `attempt` belongs to an account that has since been signed out.
 */
export function endAttempt(attempt: ClassAttempt): AppThunk<SessionLog | null> {
  return (dispatch, getState) => {
    const isOpen = selectAttempt(getState())?.id === attempt.id;
    if (!isOpen) return selectLogs(getState()).find(({ id }) => id === attempt.id) ?? null;
    const log = dispatch(writeLog(attempt));
    dispatch(attemptChanged({ owner: selectOwner(getState()), attempt: null }));
    return log;
  };
}

export function endInterruptedAttempt(): AppThunk {
  return (dispatch, getState) => {
    const attempt = selectAttempt(getState());
    if (attempt) dispatch(endAttempt(attempt));
  };
}

function writeLog(attempt: ClassAttempt): AppThunk<SessionLog | null> {
  return (dispatch, getState, { serverData }) => {
    const catalogue = serverData.getCatalogue();
    const enrollment = selectEnrollments(getState(), catalogue).find(({ id }) => id === attempt.enrollmentId);
    const log = createLogFromAttempt(
      attempt,
      enrollment && { enrollment, days: catalogue.getProgramme(enrollment.programmeId)?.days },
    );
    if (!log.completed && log.durationSec < MIN_LOGGED_SEC) return null;
    dispatch(recordsWritten({ owner: selectOwner(getState()), records: [{ kind: 'logs', record: log }] }));
    if (enrollment && log.finished) dispatch(closeGoal(enrollment.programmeId));
    return log;
  };
}
