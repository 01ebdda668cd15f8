import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ClassAttempt } from '../../domain/classes/attempt';
import type { TaggedRecord } from '../../domain/records/taggedRecord';
import { applySyncResponse, type SyncExchange } from '../../domain/sync/applySyncResponse';
import { INITIAL_CHECKPOINT } from '../../domain/sync/checkpoint';
import { listEntries, mergeGuestRecords, upsertRecord, type Replica } from '../../domain/sync/replica';
import { GUEST } from './session';

export interface Learner extends Replica {
  /** The class in progress, or one that was interrupted. */
  attempt: ClassAttempt | null;
  /** Stored values that the app keeps but does not use, such as the backup of a damaged one. By storage key. */
  opaqueValues: Record<string, unknown>;
}

export function createLearner(): Learner {
  return { partitions: {}, checkpoint: INITIAL_CHECKPOINT, attempt: null, opaqueValues: {} };
}

/** By owner: a uid, or `GUEST`. */
type Learners = Record<string, Learner>;
type OwnerAction<Payload = unknown> = PayloadAction<{ owner: string } & Payload>;

const initialState: Learners = {};

const ensureLearner = (learners: Learners, owner: string) => (learners[owner] ??= createLearner());

export const learnersSlice = createSlice({
  name: 'learners',
  initialState,
  reducers: {
    recordsWritten(learners, { payload }: OwnerAction<{ records: readonly TaggedRecord[] }>) {
      for (const record of payload.records) upsertRecord(ensureLearner(learners, payload.owner), record, 'pending');
    },
    attemptChanged(learners, { payload }: OwnerAction<Pick<Learner, 'attempt'>>) {
      ensureLearner(learners, payload.owner).attempt = payload.attempt;
    },
    syncResponseReceived(learners, { payload }: OwnerAction<SyncExchange>) {
      applySyncResponse(ensureLearner(learners, payload.owner), payload);
    },
    guestRecordsMerged(learners, { payload }: OwnerAction<{ signedInAt: number }>) {
      const guest = learners[GUEST];
      if (!guest) return;
      const account = ensureLearner(learners, payload.owner);
      mergeGuestRecords(account, guest, payload.signedInAt);
      account.attempt ??= guest.attempt;
    },
    /** Keeps only the records that the server lacks. */
    syncedDataErased(learners, { payload: { owner } }: OwnerAction) {
      const unsyncedEntries = listEntries(ensureLearner(learners, owner)).filter(({ status }) => status !== 'synced');
      delete learners[owner];
      for (const entry of unsyncedEntries) upsertRecord(ensureLearner(learners, owner), entry, entry.status);
    },
    learnerErased(learners, { payload }: OwnerAction) {
      delete learners[payload.owner];
    },
  },
});

export const {
  recordsWritten,
  attemptChanged,
  syncResponseReceived,
  guestRecordsMerged,
  syncedDataErased,
  learnerErased,
} = learnersSlice.actions;
