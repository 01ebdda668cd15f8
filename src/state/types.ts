import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import type { RootState } from './rootReducer';
import type { Archive } from './saving/archive';

/** What thunks and listeners are handed. */
export interface ThunkDependencies extends Services {
  archive: Archive;
  /** Writes every unsaved change to the device, and tells whether it could. */
  save: () => Promise<boolean>;
  /** Updates the device's notification schedule. Resolves to false if the PushService rejected a call. */
  scheduleReminders: () => Promise<boolean>;
  /** Sends the account's queue and fetches what changed elsewhere. */
  sync: () => Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkDependencies>;
