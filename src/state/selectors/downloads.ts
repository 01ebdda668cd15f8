import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';

export const selectOfflineExerciseIds = createSelector(
  [(state: RootState) => state.downloads.exercises],
  (exercises): ReadonlySet<string> => new Set(Object.keys(exercises)),
);
