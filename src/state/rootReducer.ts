import { combineSlices } from '@reduxjs/toolkit';
import { downloadJobsSlice } from './slices/downloadJobs';
import { downloadsSlice } from './slices/downloads';
import { healthSlice } from './slices/health';
import { learnersSlice } from './slices/learners';
import { notificationsSlice } from './slices/notifications';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';
import { deviceStatusSlice } from './slices/deviceStatus';

export const rootReducer = combineSlices(
  downloadJobsSlice,
  downloadsSlice,
  healthSlice,
  learnersSlice,
  notificationsSlice,
  sessionSlice,
  settingsSlice,
  deviceStatusSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
