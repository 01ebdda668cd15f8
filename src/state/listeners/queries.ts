import { QueryObserver, type QueryKey, type QueryObserverOptions } from '@tanstack/react-query';
import { AUTO_REFETCH_OPTIONS, canAutoRefetch } from '../../services/queryClient';
import { getAccountQueryKey } from '../../services/serverData';
import { invalidateReceipts } from '../actions/subscription';
import { createReceiptQuery, createSyncQuery } from '../queries';
import type { RootState } from '../rootReducer';
import { selectIsClassPlaying, selectNow } from '../selectors/deviceStatus';
import { selectLanguage, selectUid } from '../selectors/learner';
import { selectIsVerificationDue } from '../selectors/subscription';
import { recordsWritten } from '../slices/learners';
import type { AppThunk, StartListening } from '../types';
import { createChangePredicate } from './predicates';

/** Keeps the API's queries active while the store is open, whichever screen shows. Returns the unsubscribe functions. */
export function observeQueries(startListening: StartListening): AppThunk<(() => void)[]> {
  return (dispatch, getState, { billing, serverData }) => {
    function observeQuery<Input, Data, Key extends QueryKey>(
      selectInput: (state: RootState) => Input,
      createQuery: (input: Input) => QueryObserverOptions<Data, Error, Data, Data, Key>,
    ) {
      const getOptions = () => ({ ...createQuery(selectInput(getState())), ...AUTO_REFETCH_OPTIONS });
      const observer = new QueryObserver(serverData.queryClient, getOptions());
      startListening({
        predicate: createChangePredicate(selectInput),
        effect: () => observer.setOptions(getOptions()),
      });
      return observer.subscribe(() => {});
    }

    const unsubscribeFromBilling = billing?.onPurchaseUpdate(() => dispatch(invalidateReceipts()));
    serverData.queryClient.mount();
    return [
      observeQuery(selectLanguage, serverData.createCatalogueQuery),
      observeQuery(selectUid, serverData.createEntitlementQuery),
      observeQuery(selectUid, (uid) => createReceiptQuery(uid, dispatch)),
      observeQuery(selectUid, (uid) => createSyncQuery(uid, dispatch)),
      () => unsubscribeFromBilling?.(),
      () => serverData.queryClient.unmount(),
    ];
  };
}

/** Invalidates each query when a change of the state outdates it. Must be started after `observeQueries`. */
export function startQueryInvalidation(startListening: StartListening): AppThunk {
  return (dispatch, getState, { serverData }) => {
    const { queryClient } = serverData;

    startListening({
      predicate: (action, state, previousState) =>
        recordsWritten.match(action) || (selectIsClassPlaying(previousState) && !selectIsClassPlaying(state)),
      effect() {
        const { queryKey } = createSyncQuery(selectUid(getState()), dispatch);
        return queryClient.invalidateQueries({ queryKey, predicate: canAutoRefetch });
      },
    });

    startListening({
      predicate: createChangePredicate(selectLanguage),
      async effect() {
        const query = serverData.createCatalogueQuery(selectLanguage(getState()));
        await queryClient.cancelQueries(query);
        await queryClient.invalidateQueries(query);
      },
    });

    const isVerificationDue = (state: RootState) =>
      selectIsVerificationDue(state, serverData.getEntitlement(selectUid(state)));
    startListening({
      predicate: (_, state, previousState) =>
        selectNow(state) !== selectNow(previousState) && isVerificationDue(state) && !isVerificationDue(previousState),
      effect: () => queryClient.invalidateQueries({ queryKey: getAccountQueryKey(selectUid(getState())) }),
    });

    startListening({
      predicate: createChangePredicate(selectUid),
      effect: (_, listenerApi) =>
        queryClient.removeQueries({ queryKey: getAccountQueryKey(selectUid(listenerApi.getOriginalState())) }),
    });
  };
}
