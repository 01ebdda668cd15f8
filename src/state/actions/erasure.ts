import { selectSignedOutUids } from '../selectors/sync';
import { learnerErased, syncedDataErased } from '../slices/learners';
import { erasureFinished, GUEST } from '../slices/session';
import type { AppThunk } from '../types';
import { removeAllDownloads } from './downloads';

/** Leaves each signed-out account with only its unsynced records. */
export function eraseSyncedCopies(): AppThunk {
  return (dispatch, getState) => {
    for (const owner of selectSignedOutUids(getState())) dispatch(syncedDataErased({ owner }));
  };
}

/** Erases the unsynced records of signed-out accounts as well. Resolves to whether the storage was updated. */
export function eraseSignedOutAccounts(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { save }) => {
    for (const owner of selectSignedOutUids(getState())) dispatch(learnerErased({ owner }));
    return save();
  };
}

/** Erases the downloads and all data of `session.erasingUid`. After a kill or a storage error, launch repeats it. */
export function finishErasure(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { save }) => {
    const { erasingUid, guestClaimedBy } = getState().session;
    if (erasingUid === null) return;
    dispatch(removeAllDownloads());
    dispatch(learnerErased({ owner: erasingUid }));
    if (guestClaimedBy === erasingUid) dispatch(learnerErased({ owner: GUEST }));
    if (await save()) dispatch(erasureFinished());
  };
}
