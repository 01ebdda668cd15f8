import { isRenewalDue } from '../../domain/entitlement';
import { refresh } from '../actions/refresh';
import { selectLanguage, selectQueue, selectUid } from '../selectors/learner';
import { selectInForeground, selectNow } from '../selectors/surroundings';
import { recordsWritten } from '../slices/learners';
import type { StartListening } from '../types';
import { changed } from './changed';

/** Decides when the device talks to the server. */
export function keepFresh(startListening: StartListening): void {
  startListening({ actionCreator: recordsWritten, effect: (_, { extra }) => extra.sync() });

  startListening({
    predicate: changed(selectUid, (state) => state.surroundings.connected),
    async effect(_, { dispatch, getState }) {
      if (getState().surroundings.connected) await dispatch(refresh());
    },
  });

  startListening({
    predicate: changed(selectInForeground),
    async effect(_, { dispatch, getState }) {
      if (selectInForeground(getState())) await dispatch(refresh('ifStale'));
    },
  });

  startListening({
    predicate: changed(selectLanguage),
    async effect(_, { getState, extra: { serverData } }) {
      const query = () => serverData.catalogueQuery(selectLanguage(getState()));
      await serverData.queryClient.cancelQueries(query());
      await serverData.queryClient.prefetchQuery({ ...query(), staleTime: 0 });
    },
  });

  // Each reading of the clock is an occasion to try again.
  startListening({
    predicate: changed(selectNow),
    async effect(_, { dispatch, getState, extra: { serverData, sync } }) {
      const state = getState();
      const { connected, inForeground, serverReachable, now } = state.surroundings;
      if (!connected || !inForeground) return;
      const uid = selectUid(state);
      const entitlementOutdated =
        isRenewalDue(serverData.entitlement(uid), now) || serverData.hasUnverifiedReceipt(uid);
      if (!serverReachable || entitlementOutdated) await dispatch(refresh());
      else if (selectQueue(state).length > 0) await sync();
    },
  });
}
