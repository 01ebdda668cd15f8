import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn } from './session';

const initialState = {
  /** The device refused a write. The change is still in memory, and is tried again. */
  saveFailed: false,
  /** Something stored could not be read, and was set aside. */
  damageFound: false,
  /** The sign-in ended elsewhere, as when the account is deleted on another device. */
  signInEnded: false,
};

/** Trouble that the learner should hear of. */
export const healthSlice = createSlice({
  name: 'health',
  initialState,
  reducers: {
    healthChanged(health, { payload }: PayloadAction<Partial<typeof initialState>>) {
      Object.assign(health, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(signedIn, (health) => ({ ...health, signInEnded: false })),
});

export const { healthChanged } = healthSlice.actions;
