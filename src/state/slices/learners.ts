import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ClassAttempt } from '../../domain/classes/attempt';
import type { KindedRecord } from '../../domain/records/kinds';
import type { SyncReply } from '../../domain/sync/protocol';
import { absorbGuest, adoptReply, shelve, type Replica } from '../../domain/sync/replica';
import { GUEST, signedIn } from './session';

export interface Learner extends Replica {
  /** The class in progress, or one that a kill cut short. */
  attempt: ClassAttempt | null;
}

export function newLearner(): Learner {
  return { shelves: {}, cursor: 0, attempt: null };
}

type Learners = Record<string, Learner>;
type OwnedAction<Payload = unknown> = PayloadAction<{ owner: string } & Payload>;

const initialState: Learners = {};

function copyGuestTo(learners: Learners, owner: string): void {
  absorbGuest((learners[owner] ??= newLearner()), learners[GUEST] ?? newLearner());
}

/** Every action names its owner, so work that ends after a change of account still lands where it began. */
export const learnersSlice = createSlice({
  name: 'learners',
  initialState,
  reducers: {
    learnerLoaded(learners, { payload }: OwnedAction<{ learner: Learner }>) {
      learners[payload.owner] ??= payload.learner;
    },
    learnerForgotten(learners, { payload }: OwnedAction) {
      delete learners[payload.owner];
    },
    guestCopied: (learners, { payload }: OwnedAction) => copyGuestTo(learners, payload.owner),
    recordsWritten(learners, { payload }: OwnedAction<{ records: KindedRecord[] }>) {
      const learner = (learners[payload.owner] ??= newLearner());
      for (const record of payload.records) shelve(learner, record, 'pending');
    },
    attemptChanged(learners, { payload }: OwnedAction<Pick<Learner, 'attempt'>>) {
      (learners[payload.owner] ??= newLearner()).attempt = payload.attempt;
    },
    syncAnswered(learners, { payload }: OwnedAction<{ sent: KindedRecord[]; reply: SyncReply }>) {
      const learner = learners[payload.owner];
      if (learner) adoptReply(learner, payload.sent, payload.reply);
    },
  },
  extraReducers: (builder) => builder.addCase(signedIn, (learners, { payload }) => copyGuestTo(learners, payload.uid)),
});

export const { learnerLoaded, learnerForgotten, guestCopied, recordsWritten, attemptChanged, syncAnswered } =
  learnersSlice.actions;
