import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn } from './session';

/** With `historyUnsaved`, the only values that could not be written are copies of what the server has. */
export type SaveStatus = 'saved' | 'historyUnsaved' | 'failed';

interface Health {
  /** The result of the last save. Unsaved changes stay in memory, and are retried. */
  saveStatus: SaveStatus;
  /** A stored value could not be parsed. */
  damageFound: boolean;
  /** The sign-in was ended elsewhere, as when the account is deleted on another device. */
  signInEnded: boolean;
}

const initialState: Health = { saveStatus: 'saved', damageFound: false, signInEnded: false };

/** The failures that the learner is told about. */
export const healthSlice = createSlice({
  name: 'health',
  initialState,
  reducers: {
    healthChanged(health, { payload }: PayloadAction<Partial<Health>>) {
      Object.assign(health, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(signedIn, (health) => ({ ...health, signInEnded: false })),
});

export const { healthChanged } = healthSlice.actions;
