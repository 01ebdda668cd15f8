import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { AccountSchema, type Account } from '../../domain/account';
import { MINUTE_MS } from '../../domain/days';
import { IdSchema } from '../../domain/values';

/** The owner of the data that is created while nobody is signed in. */
export const GUEST = 'guest';

/** The function's timeout. Until then, the server may still be working on a deletion. */
const DELETION_TIMEOUT_MS = MINUTE_MS;

export const SessionSchema = v.object({
  account: v.nullish(AccountSchema, null),
  /** The account that the guest's data is moving to. Saved before the move, so that a kill cannot give it to another. */
  guestClaimedBy: v.nullish(IdSchema, null),
  /** The account whose local data is being erased. Saved first, so that the launch after a kill finishes the erasure. */
  erasingUid: v.nullish(IdSchema, null),
  /** When the deletion of `account` was requested, for as long as the outcome is unknown. */
  deletionRequestedAt: v.nullish(v.number(), null),
  /** The goal that was active before the sign-in, until it is active again or the learner knows that it is paused. */
  guestGoalId: v.nullish(IdSchema, null),
  /** The last receipt that the server accepted or refused for `account`. */
  checkedReceipt: v.nullish(v.string(), null),
  /** When the store reported a purchase by `account` as pending. */
  pendingPurchaseAt: v.nullish(v.number(), null),
  /** Persisted, so that a class can be resumed after a kill even if the subscription has ended since. */
  mediaToken: v.nullish(v.object({ value: v.string(), requestedAt: v.number() }), null),
  /** See `DeviceTime`. */
  latestSeenAt: v.optional(v.number(), 0),
});
type Session = v.InferOutput<typeof SessionSchema>;

const initialState = v.parse(SessionSchema, {});

/** The learner deleted their account on this device, which returns to its state at installation. */
export const deviceReset = createAction('session/deviceReset');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      { erasingUid },
      { payload }: PayloadAction<{ account: Account } & Pick<Session, 'guestGoalId'>>,
    ): Session => ({
      ...initialState,
      ...payload,
      guestClaimedBy: payload.account.uid,
      erasingUid: erasingUid === payload.account.uid ? null : erasingUid,
    }),
    signedOut: ({ guestClaimedBy, erasingUid }): Session => ({ ...initialState, guestClaimedBy, erasingUid }),
    guestDataMoved(session) {
      session.guestClaimedBy = null;
    },
    guestGoalResolved(session) {
      session.guestGoalId = null;
    },
    deletionRequested(session, { payload: timestamp }: PayloadAction<number>) {
      session.deletionRequestedAt = timestamp;
    },
    /** The server has served `account` at `timestamp`, so an earlier deletion did not happen. */
    accountConfirmed(session, { payload: timestamp }: PayloadAction<number>) {
      if (timestamp > (session.deletionRequestedAt ?? 0) + DELETION_TIMEOUT_MS) session.deletionRequestedAt = null;
    },
    erasureStarted(session, { payload: uid }: PayloadAction<string>) {
      session.erasingUid = uid;
    },
    erasureFinished(session) {
      if (session.guestClaimedBy === session.erasingUid) session.guestClaimedBy = null;
      session.erasingUid = null;
    },
    receiptChecked(session, { payload: receipt }: PayloadAction<string>) {
      session.checkedReceipt = receipt;
    },
    purchaseDeferred(session, { payload: timestamp }: PayloadAction<number>) {
      session.pendingPurchaseAt = timestamp;
    },
    pendingPurchaseCleared(session) {
      session.pendingPurchaseAt = null;
    },
    mediaTokenReceived(session, { payload: mediaToken }: PayloadAction<Session['mediaToken']>) {
      session.mediaToken = mediaToken;
    },
    latestSeenAtChanged(session, { payload: timestamp }: PayloadAction<number>) {
      session.latestSeenAt = timestamp;
    },
  },
});

export const {
  signedIn,
  signedOut,
  guestDataMoved,
  guestGoalResolved,
  deletionRequested,
  accountConfirmed,
  erasureStarted,
  erasureFinished,
  receiptChecked,
  purchaseDeferred,
  pendingPurchaseCleared,
  mediaTokenReceived,
  latestSeenAtChanged,
} = sessionSlice.actions;
