import { matchQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../../domain/days';
import { isSubscribed } from '../../domain/entitlement';
import { readClock } from '../actions/clock';
import { renewMediaToken } from '../actions/mediaToken';
import { selectNow } from '../selectors/deviceStatus';
import { selectUid } from '../selectors/learner';
import { latestSeenAtChanged, pendingPurchaseCleared } from '../slices/session';
import type { AppThunk, StartListening } from '../types';
import { createChangePredicate } from './predicates';

/** Each change of `session.latestSeenAt` is a write to storage. */
const LATEST_SEEN_STEP_MS = 10 * MINUTE_MS;

/**
 * Keeps what access depends on current and saved: the entitlement, `session.latestSeenAt` and the media token. Returns
 * the unsubscribe function.
 */
export function trackEntitlement(startListening: StartListening): AppThunk<() => void> {
  return (dispatch, getState, { save, serverData }) => {
    const recordTime = () => void dispatch(latestSeenAtChanged(selectNow(getState())));

    function advanceLatestSeenAt(): void {
      const state = getState();
      const isOutdated = selectNow(state) >= state.session.latestSeenAt + LATEST_SEEN_STEP_MS;
      if (isOutdated && isSubscribed(serverData.getEntitlement(selectUid(state)))) recordTime();
    }
    advanceLatestSeenAt();
    startListening({ predicate: createChangePredicate(selectNow), effect: advanceLatestSeenAt });

    return serverData.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      if (!matchQuery(serverData.createEntitlementQuery(selectUid(getState())), event.query)) return;
      // A response also lowers `latestSeenAt`, so a clock that was once ahead locks nobody out.
      dispatch(readClock());
      recordTime();
      if (isSubscribed(serverData.getEntitlement(selectUid(getState())))) dispatch(pendingPurchaseCleared());
      // Prefetched, so that no class waits for it.
      void dispatch(renewMediaToken());
      void save();
    });
  };
}
