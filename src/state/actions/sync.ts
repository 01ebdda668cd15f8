import type { TaggedRecord } from '../../domain/records/taggedRecord';
import { getRequestCursor } from '../../domain/sync/checkpoint';
import { takeBatch, toRecordLists } from '../../domain/sync/protocol';
import { unwrapResult } from '../../services/apiResult';
import { selectAccount, selectUid } from '../selectors/learner';
import { selectCheckpoint, selectPendingRecords } from '../selectors/sync';
import { syncResponseReceived } from '../slices/learners';
import type { AppThunk } from '../types';
import { resolveGuestGoal } from './guest';

/** Exchanges records with the server until neither side has more. Rejects when a request fails. */
export function exchangeRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let hasMorePages = false;
    do {
      await dispatch(saveGuestClaim());
      const uid = selectUid(getState());
      if (uid === null) return;
      // Sending waits for the last page, since after a reset most pending records turn out to be on the server.
      const records: TaggedRecord[] = hasMorePages ? [] : takeBatch(selectPendingRecords(getState()));
      hasMorePages = await dispatch(sendRecords(uid, records));
    } while (hasMorePages || selectPendingRecords(getState()).length > 0);
  };
}

/** A guest's records must not reach an account before its claim on them would survive a kill. */
function saveGuestClaim(): AppThunk<Promise<void>> {
  return async (_, getState, { persistor, save }) => {
    const { guestClaimedBy } = getState().session;
    if (guestClaimedBy === null) return;
    await save();
    if (!persistor.isSignInSaved(guestClaimedBy)) throw new Error('The session could not be saved');
  };
}

/** Resolves to whether another request must follow. */
function sendRecords(uid: string, sentRecords: TaggedRecord[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { api, appVersion }) => {
    const account = selectAccount(getState());
    const checkpoint = selectCheckpoint(getState());
    const cursor = getRequestCursor(checkpoint, appVersion);
    const response = unwrapResult(
      await api.sync(uid, { ...toRecordLists(sentRecords), cursor, commitId: checkpoint.commitId }),
    );
    // A sign-out during the request has erased the records up to `cursor`, even if the same account is back.
    if (selectAccount(getState()) !== account) return true;

    dispatch(syncResponseReceived({ owner: uid, sentRecords, response, appVersion }));
    if (!response.more && !checkpoint.isHistoryLoaded) dispatch(resolveGuestGoal());
    return response.more;
  };
}
