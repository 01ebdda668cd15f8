import { createSelector } from '@reduxjs/toolkit';
import type { Catalogue } from '../../domain/catalogue/catalogue';
import { getStepProgress } from '../../domain/progress/steps';
import type { RootState } from '../rootReducer';
import { selectLogs } from './learner';

export const selectStepProgress = createSelector(
  [selectLogs, (_: RootState, catalogue: Catalogue) => catalogue],
  getStepProgress,
);
