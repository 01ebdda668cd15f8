import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { eraseSyncedCopies, finishErasure } from './actions/erasure';
import { moveGuestData } from './actions/guest';
import { retryRefusedRecords } from './actions/records';
import { reconcileReminders } from './actions/reminderSchedule';
import { saveState } from './actions/saveState';
import { exchangeRecords } from './actions/sync';
import { trackAttempt } from './listeners/attempt';
import { watchDeviceStatus } from './listeners/deviceStatus';
import { startDownloadQueue } from './listeners/downloads';
import { trackEntitlement } from './listeners/entitlement';
import { startAutoSave } from './listeners/persistence';
import { observeQueries, startQueryInvalidation } from './listeners/queries';
import { startReminderScheduler } from './listeners/reminders';
import { loadState } from './persistence/loadState';
import { createPersistor } from './persistence/persistor';
import { rootReducer, type RootState } from './rootReducer';
import { serializeCalls } from './serializeCalls';
import { healthChanged } from './slices/health';
import type { AppDispatch, ThunkDependencies } from './types';

/** Loads the persisted state, and keeps it saved and synced until `close`. It never waits for the network. */
export async function createStore(services: Services) {
  const { serverData, storage } = services;
  const [loaded] = await Promise.all([loadState(services), serverData.restoreCatalogue()]);
  const { entitlement, ...preloadedState } = loaded.state;
  const { account } = preloadedState.session;
  if (account) serverData.restoreEntitlement(account.uid, entitlement);

  const dependencies: ThunkDependencies = {
    ...services,
    persistor: createPersistor(storage, serverData.editionCache, loaded.savedValues),
    save: serializeCalls(() => store.dispatch(saveState())),
    sync: serializeCalls(() => store.dispatch(exchangeRecords())),
    scheduleReminders: serializeCalls(async () => {
      const [{ status }] = await Promise.allSettled([store.dispatch(reconcileReminders())]);
      return status === 'fulfilled';
    }),
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkDependencies>({ extra: dependencies });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      // The two development checks would walk every log at every action.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware),
  });
  const { dispatch } = store;
  const { startListening } = listeners;

  dispatch(healthChanged({ damageFound: loaded.isDamaged }));
  // These finish what a kill may have interrupted.
  await dispatch(finishErasure());
  await dispatch(moveGuestData());
  dispatch(eraseSyncedCopies());
  dispatch(retryRefusedRecords());

  const unsubscribers = dispatch(watchDeviceStatus());
  dispatch(trackAttempt(startListening));
  startAutoSave(startListening);
  unsubscribers.push(dispatch(trackEntitlement(startListening)), ...dispatch(observeQueries(startListening)));
  dispatch(startQueryInvalidation(startListening));
  dispatch(startDownloadQueue(startListening));
  unsubscribers.push(dispatch(startReminderScheduler(startListening)));
  void dependencies.save();

  function close(): void {
    listeners.clearListeners();
    for (const unsubscribe of unsubscribers) unsubscribe();
  }
  return { ...store, close };
}

export type AppStore = Awaited<ReturnType<typeof createStore>>;
