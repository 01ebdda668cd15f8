import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { AccountSchema, type Account } from '../../domain/account';
import { IdSchema } from '../../domain/values';

/** The owner of whatever is made while nobody is signed in. */
export const GUEST = 'guest';

export const SessionSchema = v.object({
  account: v.nullable(AccountSchema),
  /** The account that the guest's data is moving to. Saved before the move, so that a kill cannot give it to another. */
  guestClaimedBy: v.nullable(IdSchema),
});

const initialState: v.InferOutput<typeof SessionSchema> = { account: null, guestClaimedBy: null };

/** The learner deleted their account on this device, which goes back to how it was when the app was installed. */
export const deviceReset = createAction('session/deviceReset');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload: account }: PayloadAction<Account>) => ({ account, guestClaimedBy: account.uid }),
    guestClaimSettled(session) {
      session.guestClaimedBy = null;
    },
    signedOut(session) {
      session.account = null;
    },
  },
});

export const { signedIn, guestClaimSettled, signedOut } = sessionSlice.actions;
