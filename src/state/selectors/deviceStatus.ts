import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { wallClock } from '../../domain/days';
import type { RootState } from '../rootReducer';

export const selectNow = (state: RootState) => state.deviceStatus.now;
export const selectTimeZone = (state: RootState) => state.deviceStatus.timeZone;
export const selectInForeground = (state: RootState) => state.deviceStatus.inForeground;
export const selectOnline = ({ deviceStatus }: RootState) => deviceStatus.connected && deviceStatus.serverReachable;

// The default memoiser would keep an answer for every reading of the clock.
export const selectWallClock = createSelector([selectNow, selectTimeZone], wallClock, { memoize: lruMemoize });
export const selectToday = (state: RootState) => selectWallClock(state).date;
