import { combineSlices } from '@reduxjs/toolkit';
import { downloadsSlice } from './slices/downloads';
import { healthSlice } from './slices/health';
import { learnersSlice } from './slices/learners';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';
import { surroundingsSlice } from './slices/surroundings';

export const rootReducer = combineSlices(
  downloadsSlice,
  healthSlice,
  learnersSlice,
  sessionSlice,
  settingsSlice,
  surroundingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
