import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import type { Persistor } from './persistence/persistor';
import type { RootState } from './rootReducer';

/** The extra argument of thunks and listeners. */
export interface ThunkDependencies extends Services {
  persistor: Persistor;
  /** Writes every unsaved change to the device. Resolves to false if one that the server lacks could not be written. */
  save: () => Promise<boolean>;
  /** Updates the device's notification schedule. Resolves to false if the PushService rejected a call. */
  scheduleReminders: () => Promise<boolean>;
  /** Sends the account's pending records and fetches the changes made elsewhere. Rejects when a request fails. */
  sync: () => Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkDependencies>;
