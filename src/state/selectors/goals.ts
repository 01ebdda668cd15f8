import { createSelector } from '@reduxjs/toolkit';
import type { Catalogue } from '../../domain/catalogue/catalogue';
import { deriveEnrollments, type Enrollment } from '../../domain/goals/enrollment';
import { goalToday } from '../../domain/goals/goalToday';
import type { RootState } from '../rootReducer';
import { selectActiveGoal, selectEnrollmentRecords, selectLogs } from './learner';
import { selectToday } from './deviceStatus';

// The catalogue and the entitlement live in the query cache, so they come in as arguments.
const givenCatalogue = (_: RootState, catalogue: Catalogue) => catalogue;
const givenPremium = (_: RootState, _catalogue: Catalogue, premium: boolean) => premium;

export const selectEnrollments = createSelector(
  [selectEnrollmentRecords, selectLogs, selectActiveGoal, givenCatalogue],
  (enrollments, logs, activeGoal, catalogue) =>
    deriveEnrollments({ enrollments, logs, activeGoal }, (id) => catalogue.getProgramme(id)?.days),
);

export const selectGoalToday = createSelector(
  [selectActiveGoal, selectEnrollments, givenCatalogue, givenPremium, selectToday],
  (activeGoal, enrollments, catalogue, premium, today) =>
    goalToday({ activeGoal, enrollments, catalogue, premium, today }),
);

const selectFinishedEnrollmentIds = createSelector(
  [selectLogs],
  (logs) => new Set(logs.filter((log) => log.finished).map((log) => log.enrollmentId)),
);

/** True when `enrollment` is completed only because an editor removed its remaining days. */
export const selectIsShortened = (state: RootState, enrollment: Enrollment) =>
  enrollment.state === 'completed' && !selectFinishedEnrollmentIds(state).has(enrollment.id);
