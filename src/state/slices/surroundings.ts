import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../domain/language';

interface Surroundings {
  /** Milliseconds since 1970, as of the last reading. Use the clock itself where seconds matter. */
  now: number;
  timeZone: string;
  deviceLanguage: Language;
  inForeground: boolean;
  connected: boolean;
  /** False after a request went unanswered, as on Wi-Fi with no internet. */
  serverReachable: boolean;
  /** The last sync request failed, so the server may hold records that this device lacks. */
  syncFailed: boolean;
}

const initialState: Surroundings = {
  now: 0,
  timeZone: 'UTC',
  deviceLanguage: 'en',
  inForeground: true,
  connected: true,
  serverReachable: true,
  syncFailed: false,
};

export const surroundingsSlice = createSlice({
  name: 'surroundings',
  initialState,
  reducers: {
    surroundingsChanged(surroundings, { payload }: PayloadAction<Partial<Surroundings>>) {
      Object.assign(surroundings, payload);
    },
  },
});

export const { surroundingsChanged } = surroundingsSlice.actions;
