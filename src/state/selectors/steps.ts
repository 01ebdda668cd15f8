import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Catalogue } from '../../domain/catalogue/catalogue';
import { addStepProgress, getStepProgress } from '../../domain/progress/steps';
import type { RootState } from '../rootReducer';
import { selectLogsByMonth } from './learner';

// A month's list keeps its identity until one of its logs changes, so a new log recounts only its own month.
const getMonthProgress = weakMapMemoize(getStepProgress);

export const selectStepProgress = createSelector(
  [selectLogsByMonth, (_: RootState, catalogue: Catalogue) => catalogue],
  (logsByMonth, catalogue) =>
    Object.values(logsByMonth)
      .map((logs) => getMonthProgress(logs, catalogue))
      .reduce(addStepProgress, getStepProgress([], catalogue)),
);
