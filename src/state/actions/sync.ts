import { firstBatch, toLists } from '../../domain/sync/protocol';
import { selectLearner, selectQueue, selectUid } from '../selectors/learner';
import { syncAnswered } from '../slices/learners';
import { deviceStatusChanged } from '../slices/deviceStatus';
import type { AppThunk } from '../types';
import { handleApiFailure } from './account';

/** Exchanges with the server until neither side has more. After a failure the queue waits for the next occasion. */
export function exchangeRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, save }) => {
    for (let more = true; more;) {
      // Guest records must not reach an account until its claim on them would survive a kill.
      if (getState().session.guestClaimedBy !== null && !(await save())) return;
      const state = getState();
      const uid = selectUid(state);
      if (uid === null || !state.deviceStatus.connected) return;

      const queue = selectQueue(state);
      const sent = firstBatch(queue);
      const result = await api.sync(uid, { ...toLists(sent), cursor: selectLearner(state).cursor });
      dispatch(deviceStatusChanged({ syncFailed: !result.ok }));
      if (!result.ok) return dispatch(handleApiFailure(uid, result.failure));

      dispatch(syncAnswered({ owner: uid, sent, reply: result.value }));
      more = result.value.more || sent.length < queue.length;
    }
  };
}
