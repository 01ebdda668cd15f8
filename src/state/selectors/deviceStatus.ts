import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getWallClock } from '../../domain/days';
import type { RootState } from '../rootReducer';

export const selectNow = (state: RootState) => state.deviceStatus.now;
export const selectTimeZone = (state: RootState) => state.deviceStatus.timeZone;
export const selectRegion = (state: RootState) => state.deviceStatus.region;
export const selectFirstWeekday = (state: RootState) => selectRegion(state).firstWeekday;
export const selectInForeground = (state: RootState) => state.deviceStatus.inForeground;
export const selectIsClassPlaying = (state: RootState) => state.deviceStatus.isClassPlaying;
export const selectOnline = ({ deviceStatus }: RootState) => deviceStatus.connected && deviceStatus.serverReachable;

// The default memoizer would cache a result for every clock tick.
export const selectWallClock = createSelector([selectNow, selectTimeZone], getWallClock, { memoize: lruMemoize });
export const selectToday = (state: RootState) => selectWallClock(state).date;
