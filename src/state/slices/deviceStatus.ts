import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../domain/language';
import { DEFAULT_REGION, type Region } from '../../domain/region';

interface DeviceStatus {
  /** Milliseconds since 1970, as of the last reading. Use the clock itself where seconds matter. */
  now: number;
  timeZone: string;
  deviceLanguage: Language;
  region: Region;
  inForeground: boolean;
  connected: boolean;
  /** False after a request went unanswered, as on Wi-Fi with no internet. */
  serverReachable: boolean;
  /** The player is open, whether or not it is paused. */
  isClassPlaying: boolean;
}

const initialState: DeviceStatus = {
  now: 0,
  timeZone: 'UTC',
  deviceLanguage: 'en',
  region: DEFAULT_REGION,
  inForeground: true,
  connected: true,
  serverReachable: true,
  isClassPlaying: false,
};

export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState,
  reducers: {
    deviceStatusChanged(deviceStatus, { payload }: PayloadAction<Partial<DeviceStatus>>) {
      Object.assign(deviceStatus, payload);
    },
  },
});

export const { deviceStatusChanged } = deviceStatusSlice.actions;
