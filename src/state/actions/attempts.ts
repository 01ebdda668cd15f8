import {
  computeOutcome,
  createLogFromAttempt,
  shouldLogAttempt,
  type AttemptProgress,
  type ClassAttempt,
} from '../../domain/classes/attempt';
import { applyProgress, getStartFields, rewindAttempt } from '../../domain/classes/interruption';
import type { ClassPlan } from '../../domain/classes/request';
import { findEnrollment } from '../../domain/goals/enrollment';
import { createInitialProgress } from '../../domain/player/playbackState';
import type { SessionLog } from '../../domain/records/sessionLog';
import { selectInterruptedClass, selectIsAttemptExpired } from '../selectors/attempt';
import { selectIsClassPlaying } from '../selectors/deviceStatus';
import { selectEnrollments } from '../selectors/goals';
import { selectAttempt, selectOwner } from '../selectors/learner';
import { deviceStatusChanged } from '../slices/deviceStatus';
import { attemptChanged, recordsWritten } from '../slices/learners';
import type { AppThunk } from '../types';
import { readClock } from './clock';
import { closeFinishedGoal } from './goals';
import { getPlanningContext } from './planningContext';

export function setAttempt(attempt: ClassAttempt | null): AppThunk {
  return (dispatch, getState) => {
    dispatch(attemptChanged({ owner: selectOwner(getState()), attempt }));
  };
}

/** Opens an attempt at `plan`, after logging any other. It applies none of the rules of `startClass`. */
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
    dispatch(readClock());
    const attempt = {
      id: device.createId(),
      source,
      programmeId,
      dayIndex,
      enrollmentId,
      name,
      ...getStartFields(clock.now(), clock.timeZone()),
      ...createInitialProgress(exercises),
      savedAt: clock.now(),
    };
    dispatch(setAttempt(attempt));
    return attempt;
  };
}

/** The open attempt with `progress` applied. Null if `progress` is of one that has ended, or whose account has signed out. */
function getUpdatedAttempt(progress: AttemptProgress): AppThunk<ClassAttempt | null> {
  return (_, getState, { clock }) => {
    const attempt = selectAttempt(getState());
    return attempt?.id === progress.id ? applyProgress(attempt, progress, clock.now(), clock.timeZone()) : null;
  };
}

/** The enrollment is looked up again, since a sign-in or a restart may have replaced the one that the class began in. */
function createLog(attempt: ClassAttempt): AppThunk<SessionLog> {
  return (_, getState, { serverData }) => {
    const catalogue = serverData.getCatalogue();
    const enrollment =
      attempt.programmeId && findEnrollment(selectEnrollments(getState(), catalogue), attempt.programmeId);
    if (!enrollment) return createLogFromAttempt(attempt);
    return createLogFromAttempt(attempt, { enrollment, days: catalogue.getProgramme(enrollment.programmeId)?.days });
  };
}

export function saveAttempt(progress: AttemptProgress): AppThunk {
  return (dispatch) => {
    const attempt = dispatch(getUpdatedAttempt(progress));
    if (!attempt) return;
    // It is not updated as the class plays, because each change recomputes everything that is derived from the logs.
    const needsProvisionalLog = !attempt.provisionalLog && computeOutcome(attempt.steps).completed;
    dispatch(setAttempt(needsProvisionalLog ? { ...attempt, provisionalLog: dispatch(createLog(attempt)) } : attempt));
  };
}

/** Call when playback has ended. A class that falls short stays open, since a log never changes and it may yet be finished. */
export function stopAttempt(progress: AttemptProgress): AppThunk {
  return (dispatch) => {
    if (computeOutcome(progress.steps).completed) dispatch(endAttempt(progress));
    else dispatch(saveAttempt(rewindAttempt(progress)));
    dispatch(deviceStatusChanged({ isClassPlaying: false }));
  };
}

/** Closes the attempt, however far it got. Returns its log, or null if this call wrote none. */
export function endAttempt(progress: AttemptProgress): AppThunk<SessionLog | null> {
  return (dispatch, getState) => {
    const attempt = dispatch(getUpdatedAttempt(progress));
    if (!attempt) return null;
    const log = shouldLogAttempt(attempt) ? dispatch(createLog(attempt)) : null;
    if (log) dispatch(recordsWritten({ owner: selectOwner(getState()), records: [{ kind: 'logs', record: log }] }));
    if (log?.finished) dispatch(closeFinishedGoal(log.enrollmentId));
    dispatch(setAttempt(null));
    return log;
  };
}

export function endInterruptedAttempt(): AppThunk {
  return (dispatch, getState) => {
    const attempt = selectAttempt(getState());
    if (attempt) dispatch(endAttempt(attempt));
  };
}

/** Runs at launch, so that a class that counted before a kill shows all of its minutes. */
export function refreshProvisionalLog(): AppThunk {
  return (dispatch, getState) => {
    const attempt = selectAttempt(getState());
    if (attempt && computeOutcome(attempt.steps).completed)
      dispatch(setAttempt({ ...attempt, provisionalLog: dispatch(createLog(attempt)) }));
  };
}

/** Logs an interrupted class that has expired, or from which an editor has removed an exercise. */
export function endUnresumableAttempt(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectAttempt(state) || selectIsClassPlaying(state)) return;
    const context = dispatch(getPlanningContext());
    const isCatalogueLoaded = context.catalogue.exercises.length > 0;
    if (selectIsAttemptExpired(state) || (isCatalogueLoaded && !selectInterruptedClass(state, context)))
      dispatch(endInterruptedAttempt());
  };
}
