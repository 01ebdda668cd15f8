import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { listPartitions, type RecordPartition, type Replica } from '../../domain/sync/replica';
import type { RootState } from '../rootReducer';
import { GUEST } from '../slices/session';
import { selectAttempt, selectLearner, selectUid } from './learner';

// A partition keeps its identity until one of its entries changes, so a new log scans only its own month.
export const getUnsyncedEntries = weakMapMemoize((partition: RecordPartition) =>
  Object.values(partition).filter(({ status }) => status !== 'synced'),
);

const listUnsyncedRecords = weakMapMemoize((partitions: Replica['partitions']) =>
  listPartitions(partitions).flatMap(({ kind, partition }) =>
    getUnsyncedEntries(partition).map((entry) => ({ kind, ...entry })),
  ),
);

export const selectUnsyncedRecords = (state: RootState) => listUnsyncedRecords(selectLearner(state).partitions);

export const selectPendingRecords = createSelector([selectUnsyncedRecords], (records) =>
  records.filter(({ status }) => status === 'pending'),
);

export const selectRefusedRecords = createSelector([selectUnsyncedRecords], (records) =>
  records.filter(({ status }) => status !== 'pending'),
);

/** Counts an interrupted class too, which a sign-out turns into a log. */
export const selectUnsyncedChangeCount = (state: RootState) =>
  selectUnsyncedRecords(state).length + (selectAttempt(state) ? 1 : 0);

export const selectCheckpoint = (state: RootState) => selectLearner(state).checkpoint;

/** False from a sign-in until all of the account's records have arrived. */
export const selectIsHistoryLoaded = (state: RootState) =>
  selectUid(state) === null || selectCheckpoint(state).isHistoryLoaded;

/** The signed-out accounts that still have data on this device. */
export const selectSignedOutUids = createSelector([(state: RootState) => state.learners, selectUid], (learners, uid) =>
  Object.keys(learners).filter((owner) => owner !== GUEST && owner !== uid),
);

export const selectSignedOutRecordCount = (state: RootState) =>
  selectSignedOutUids(state).flatMap((uid) => listUnsyncedRecords(state.learners[uid]?.partitions ?? {})).length;
