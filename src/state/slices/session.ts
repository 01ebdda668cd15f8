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
  /** The account whose local data is being erased. Saved first, so that the launch after a kill finishes the erasure. */
  erasingUid: v.nullish(IdSchema, null),
});

const initialState: v.InferOutput<typeof SessionSchema> = { account: null, guestClaimedBy: null, erasingUid: null };

/** The learner deleted their account on this device, which goes back to how it was when the app was installed. */
export const deviceReset = createAction('session/deviceReset');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(session, { payload: account }: PayloadAction<Account>) {
      session.account = account;
      session.guestClaimedBy = account.uid;
      if (session.erasingUid === account.uid) session.erasingUid = null;
    },
    guestClaimSettled(session) {
      session.guestClaimedBy = null;
    },
    signedOut(session) {
      session.account = null;
    },
    erasureStarted(session, { payload: uid }: PayloadAction<string>) {
      session.erasingUid = uid;
    },
    erasureFinished(session) {
      session.erasingUid = null;
    },
  },
});

export const { signedIn, guestClaimSettled, signedOut, erasureStarted, erasureFinished } = sessionSlice.actions;
