import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { finishErasure, loadLearner, moveGuestData } from './actions/account';
import { retryRefused } from './actions/records';
import { refresh } from './actions/refresh';
import { reconcileReminders } from './actions/reminderSchedule';
import { exchangeRecords } from './actions/sync';
import { startDownloadQueue } from './listeners/downloads';
import { startRefreshScheduler } from './listeners/freshness';
import { startReminderScheduler } from './listeners/reminders';
import { keepSaved } from './listeners/saving';
import { watchDeviceStatus } from './listeners/deviceStatus';
import { oneAtATime } from './oneAtATime';
import { rootReducer, type RootState } from './rootReducer';
import { createArchive } from './saving/archive';
import { selectOwner } from './selectors/learner';
import { healthChanged } from './slices/health';
import { GUEST } from './slices/session';
import type { AppDispatch, ThunkDependencies } from './types';

/** Opens what the device has stored and starts keeping it saved and synced. It never waits for the network. */
export async function createStore(services: Services) {
  const archive = createArchive(services);
  const [stored] = await Promise.all([archive.loadDevice(), services.serverData.restoreCatalogue()]);

  const tools: ThunkDependencies = {
    ...services,
    archive,
    sync: oneAtATime(() => store.dispatch(exchangeRecords())),
    save: oneAtATime(async () => {
      const [{ status }] = await Promise.allSettled([archive.save(store.getState())]);
      store.dispatch(healthChanged({ saveFailed: status === 'rejected' }));
      return status === 'fulfilled';
    }),
    scheduleReminders: oneAtATime(async () => {
      const [{ status }] = await Promise.allSettled([store.dispatch(reconcileReminders())]);
      return status === 'fulfilled';
    }),
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkDependencies>({ extra: tools });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: stored.state,
    middleware: (defaults) =>
      // The two development checks walk every log at every action.
      defaults({ thunk: { extraArgument: tools }, immutableCheck: false, serializableCheck: false }).concat(
        listeners.middleware,
      ),
  });

  store.dispatch(healthChanged({ damageFound: stored.damaged }));
  const owners = new Set([GUEST, selectOwner(store.getState())]);
  await Promise.all([...owners].map((owner) => store.dispatch(loadLearner(owner))));
  await store.dispatch(finishErasure());
  await store.dispatch(moveGuestData());
  store.dispatch(retryRefused());

  const stoppers = store.dispatch(watchDeviceStatus());
  keepSaved(listeners.startListening);
  startRefreshScheduler(listeners.startListening);
  store.dispatch(startDownloadQueue(listeners.startListening));
  stoppers.push(store.dispatch(startReminderScheduler(listeners.startListening)));
  void tools.save();
  void store.dispatch(refresh());

  function close(): void {
    listeners.clearListeners();
    for (const stop of stoppers) stop();
  }
  return { ...store, close };
}

export type AppStore = Awaited<ReturnType<typeof createStore>>;
