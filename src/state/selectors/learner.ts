import { createSelector } from '@reduxjs/toolkit';
import type { Language } from '../../domain/language';
import type { RecordKind, RecordOf } from '../../domain/records/kinds';
import { preferencesOf } from '../../domain/records/preferences';
import { streakOf } from '../../domain/streak';
import { liveRecords, recordsThatAre } from '../../domain/sync/replica';
import type { RootState } from '../rootReducer';
import { newLearner } from '../slices/learners';
import { GUEST } from '../slices/session';
import { selectToday } from './deviceStatus';

const NEW_LEARNER = newLearner();

export const selectAccount = (state: RootState) => state.session.account;
export const selectUid = (state: RootState) => selectAccount(state)?.uid ?? null;
export const selectOwner = (state: RootState) => selectUid(state) ?? GUEST;
export const selectLearner = (state: RootState) => state.learners[selectOwner(state)] ?? NEW_LEARNER;
export const selectSettings = (state: RootState) => state.settings;

function recordsSelector<Kind extends RecordKind>(kind: Kind): (state: RootState) => RecordOf<Kind>[] {
  return createSelector([(state: RootState) => selectLearner(state).shelves[kind]], liveRecords<Kind>);
}

/** In no particular order. */
export const selectLogs = recordsSelector('logs');
export const selectEnrollmentRecords = recordsSelector('enrollments');
export const selectMeasurements = recordsSelector('measurements');
export const selectSavedClasses = recordsSelector('savedClasses');

export const selectActiveGoal = createSelector([recordsSelector('activeGoals')], ([only]) => only);
export const selectReminder = createSelector([recordsSelector('reminders')], ([only]) => only);

const idsOf = (marks: { id: string }[]): ReadonlySet<string> => new Set(marks.map(({ id }) => id));
export const selectFavouriteExerciseIds = createSelector([recordsSelector('favouriteExercises')], idsOf);
export const selectFavouriteSpecialIds = createSelector([recordsSelector('favouriteSpecials')], idsOf);
export const selectHiddenExerciseIds = createSelector([recordsSelector('hiddenExercises')], idsOf);

export const selectPreferences = createSelector([recordsSelector('preferences')], preferencesOf);

export const selectLanguage = (state: RootState): Language =>
  selectPreferences(state).language ?? state.settings.language ?? state.deviceStatus.deviceLanguage;

export const selectStreak = createSelector([selectLogs, selectToday], streakOf);

/** The class in progress or cut short. A kill just after logging leaves its attempt behind, which is not offered. */
export const selectAttempt = createSelector(
  [(state: RootState) => selectLearner(state).attempt, selectLogs],
  (attempt, logs) => (attempt && !logs.some(({ id }) => id === attempt.id) ? attempt : null),
);

const selectShelves = (state: RootState) => selectLearner(state).shelves;
export const selectQueue = createSelector([selectShelves], (shelves) => recordsThatAre(shelves, 'pending'));
export const selectRefused = createSelector([selectShelves], (shelves) => recordsThatAre(shelves, 'refused'));
