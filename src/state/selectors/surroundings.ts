import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { wallClock } from '../../domain/days';
import type { RootState } from '../rootReducer';

export const selectNow = (state: RootState) => state.surroundings.now;
export const selectTimeZone = (state: RootState) => state.surroundings.timeZone;
export const selectInForeground = (state: RootState) => state.surroundings.inForeground;
export const selectOnline = ({ surroundings }: RootState) => surroundings.connected && surroundings.serverReachable;

// The default memoiser would keep an answer for every reading of the clock.
export const selectWallClock = createSelector([selectNow, selectTimeZone], wallClock, { memoize: lruMemoize });
export const selectToday = (state: RootState) => selectWallClock(state).date;
