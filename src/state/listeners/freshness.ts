import { isRenewalDue } from '../../domain/entitlement';
import { refresh } from '../actions/refresh';
import { selectLanguage, selectQueue, selectUid } from '../selectors/learner';
import { selectInForeground, selectNow } from '../selectors/deviceStatus';
import { recordsWritten } from '../slices/learners';
import type { StartListening } from '../types';
import { changed } from './changed';

/** Decides when the device talks to the server. */
export function startRefreshScheduler(startListening: StartListening): void {
  startListening({ actionCreator: recordsWritten, effect: (_, { extra }) => extra.sync() });

  startListening({
    predicate: changed(selectUid, (state) => state.deviceStatus.connected),
    async effect(_, listenerApi) {
      if (listenerApi.getState().deviceStatus.connected) await listenerApi.dispatch(refresh());
    },
  });

  startListening({
    predicate: changed(selectInForeground),
    async effect(_, listenerApi) {
      if (selectInForeground(listenerApi.getState())) await listenerApi.dispatch(refresh('ifStale'));
    },
  });

  startListening({
    predicate: changed(selectLanguage),
    async effect(_, listenerApi) {
      const { serverData } = listenerApi.extra;
      const query = () => serverData.catalogueQuery(selectLanguage(listenerApi.getState()));
      await serverData.queryClient.cancelQueries(query());
      await serverData.queryClient.prefetchQuery({ ...query(), staleTime: 0 });
    },
  });

  // Each reading of the clock is an occasion to try again.
  startListening({
    predicate: changed(selectNow),
    async effect(_, listenerApi) {
      const { serverData, sync } = listenerApi.extra;
      const state = listenerApi.getState();
      const { connected, inForeground, serverReachable, syncFailed, now } = state.deviceStatus;
      if (!connected || !inForeground) return;
      const uid = selectUid(state);
      const entitlementOutdated =
        isRenewalDue(serverData.entitlement(uid), now) || serverData.hasUnverifiedReceipt(uid);
      if (!serverReachable || entitlementOutdated || serverData.hasFailedQuery(uid))
        await listenerApi.dispatch(refresh());
      else if (syncFailed || selectQueue(state).length > 0) await sync();
    },
  });
}
