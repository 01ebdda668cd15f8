import { createSelector } from '@reduxjs/toolkit';
import type { Catalogue } from '../../domain/catalogue/catalogue';
import type { Programme } from '../../domain/catalogue/programme';
import type { PlanningContext } from '../../domain/classes/plan';
import { computeCourseTotals } from '../../domain/goals/courseTotals';
import { deriveEnrollments, type Enrollment } from '../../domain/goals/enrollment';
import { findCurrentGoal, getGoalStatus, type GoalContext } from '../../domain/goals/goalStatus';
import { proposeGoals } from '../../domain/goals/proposals';
import { countClassesThisWeek } from '../../domain/goals/weeklyPace';
import type { RootState } from '../rootReducer';
import {
  selectActiveGoal,
  selectEnrollmentRecords,
  selectLogs,
  selectLogsIncludingRemoved,
  selectPreferences,
} from './learner';
import { selectFirstWeekday, selectToday } from './deviceStatus';

export const selectEnrollments = createSelector(
  [
    selectEnrollmentRecords,
    selectLogsIncludingRemoved,
    selectActiveGoal,
    (_: RootState, catalogue: Catalogue) => catalogue,
  ],
  (enrollments, logs, activeGoal, catalogue) =>
    deriveEnrollments({ enrollments, logs, activeGoal }, (id) => catalogue.getProgramme(id)?.days),
);

export const selectActiveEnrollment = (state: RootState, catalogue: Catalogue) =>
  selectEnrollments(state, catalogue).find((enrollment) => enrollment.state === 'active');

export const selectProposedGoals = createSelector(
  [(_: RootState, catalogue: Catalogue) => catalogue.goals, selectPreferences, selectEnrollments],
  proposeGoals,
);

const selectGoalContext = createSelector(
  [selectActiveGoal, (_: RootState, context: PlanningContext) => context, selectToday],
  (activeGoal, context, today): GoalContext => ({ ...context, activeGoal, today }),
);

export const selectCurrentGoal = createSelector([selectGoalContext], findCurrentGoal);

export const selectGoalStatus = createSelector(
  [(_: RootState, __: PlanningContext, programme: Programme) => programme, selectGoalContext],
  getGoalStatus,
);

export const selectClassCountThisWeek = createSelector(
  [selectLogs, (_: RootState, programmeId: string) => programmeId, selectToday, selectFirstWeekday],
  countClassesThisWeek,
);

export const selectCourseTotals = createSelector(
  [
    selectLogs,
    (_: RootState, enrollmentId: string) => enrollmentId,
    (_: RootState, __: string, catalogue: Catalogue) => catalogue,
  ],
  computeCourseTotals,
);

const selectFinishedEnrollmentIds = createSelector(
  [selectLogsIncludingRemoved],
  (logs) => new Set(logs.filter((log) => log.finished).map((log) => log.enrollmentId)),
);

/** True when `enrollment` is completed only because an editor removed its remaining days. */
export const selectIsShortened = (state: RootState, enrollment: Enrollment) =>
  enrollment.state === 'completed' && !selectFinishedEnrollmentIds(state).has(enrollment.id);
