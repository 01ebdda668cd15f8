import { createSelector } from '@reduxjs/toolkit';
import type { VariantContext } from '../../domain/adaptation/context';
import type { Catalogue } from '../../domain/catalogue/catalogue';
import type { PlanningContext } from '../../domain/classes/plan';
import { addDays, isFutureDate } from '../../domain/days';
import type { Entitlement } from '../../domain/entitlement';
import type { RootState } from '../rootReducer';
import { selectToday } from './deviceStatus';
import { selectDownloadedSubstituteIds, selectOfflineKeys } from './downloads';
import { selectEnrollments } from './goals';
import {
  selectHiddenExerciseIds,
  selectLogs,
  selectPreferences,
  selectSavedClasses,
  selectVariantChoices,
} from './learner';
import { selectPremiumAccess } from './subscription';

const RECENT_DAYS = 5;

export const selectConcerns = (state: RootState) => selectPreferences(state).goEasyOn;
export const selectRestSec = (state: RootState) => selectPreferences(state).restSec;

export const selectSavedClass = (state: RootState, classId: string) =>
  selectSavedClasses(state).find(({ id }) => id === classId);

export const selectVariantContext = createSelector(
  [selectConcerns, selectVariantChoices, (state: RootState) => selectPreferences(state).startEasier, selectOfflineKeys],
  (concerns, variantChoices, startEasier, offlineKeys): VariantContext => ({
    concerns,
    variantChoices,
    startEasier,
    offlineKeys,
  }),
);

/** The one source of planning inputs, so that previews, downloads, reminders and the player agree. */
export const selectPlanningContext = createSelector(
  [
    (_: RootState, catalogue: Catalogue) => catalogue,
    (state: RootState, _: Catalogue, entitlement: Entitlement) => selectPremiumAccess(state, entitlement) === 'open',
    selectEnrollments,
    selectHiddenExerciseIds,
    (state: RootState) => selectPreferences(state).level,
    selectDownloadedSubstituteIds,
    selectVariantContext,
  ],
  (catalogue, premium, enrollments, hiddenIds, level, downloadedSubstituteIds, variantContext): PlanningContext => ({
    ...variantContext,
    catalogue,
    premium,
    enrollments,
    hiddenIds,
    level,
    downloadedSubstituteIds,
  }),
);

export const selectRecentExerciseIds = createSelector([selectLogs, selectToday], (logs, today): ReadonlySet<string> => {
  const startDate = addDays(today, -RECENT_DAYS);
  const recentLogs = logs.filter(({ localDate }) => localDate >= startDate && !isFutureDate(localDate, today));
  return new Set(recentLogs.flatMap((log) => log.exerciseIds));
});
