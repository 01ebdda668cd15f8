import { createSelector } from '@reduxjs/toolkit';
import type { Catalogue } from '../../domain/catalogue/catalogue';
import type { PlanningContext } from '../../domain/classes/plan';
import { addDays } from '../../domain/days';
import type { RootState } from '../rootReducer';
import { selectOfflineExerciseIds } from './downloads';
import { selectEnrollments } from './goals';
import { selectHiddenExerciseIds, selectLogs, selectPreferences, selectSavedClasses } from './learner';
import { selectOnline, selectToday } from './deviceStatus';

const RECENT_DAYS = 5;

export const selectConcerns = (state: RootState) => selectPreferences(state).goEasyOn;
export const selectRestSec = (state: RootState) => selectPreferences(state).restSec;

export const selectSavedClass = (state: RootState, classId: string) =>
  selectSavedClasses(state).find(({ id }) => id === classId);

/** What `planClass` needs. A preview, a download and the player all plan from this, so they hold the same class. */
export const selectPlanningContext = createSelector(
  [
    (_: RootState, catalogue: Catalogue) => catalogue,
    (_: RootState, _catalogue: Catalogue, premium: boolean) => premium,
    selectEnrollments,
    selectConcerns,
    selectHiddenExerciseIds,
    (state: RootState) => (selectOnline(state) ? null : selectOfflineExerciseIds(state)),
  ],
  (catalogue, premium, enrollments, concerns, hiddenIds, offlineIds): PlanningContext => ({
    catalogue,
    premium,
    enrollments,
    concerns,
    hiddenIds,
    offlineIds,
  }),
);

export const selectRecentExerciseIds = createSelector([selectLogs, selectToday], (logs, today): ReadonlySet<string> => {
  const since = addDays(today, -RECENT_DAYS);
  return new Set(logs.filter((log) => log.localDate >= since).flatMap((log) => log.exerciseIds));
});
