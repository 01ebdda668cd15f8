import { focusManager, onlineManager } from '@tanstack/react-query';
import { DEFAULT_REGION } from '../../src/domain/region';
import { createEditionCache } from '../../src/services/editionCache/editionCache';
import { createServerData } from '../../src/services/serverData';
import { createStore } from '../../src/state/createStore';
import { createFakeClock } from './fakeClock';
import { createFakeServer } from './fakeServer';
import { createFakeStorage } from './fakeStorage';

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    on(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * A whole device in memory. Its storage, clock and sign-in outlast each `services()` or `launch()`, which is one run
 * of the app. Phones that are given the same server share accounts.
 */
export function createFakeDevice({
  server = createFakeServer(),
  language = 'en',
  region = DEFAULT_REGION,
  adapters = {},
  links = {},
  ...time
} = {}) {
  const [connection, foreground, reachability] = [createEmitter(), createEmitter(), createEmitter()];

  const phone = {
    server,
    storage: createFakeStorage(),
    clock: createFakeClock(time),
    appVersion: '2.0.0',
    online: true,
    /** The Google account that the learner picks at the next sign-in, or null to close the window. */
    googleAccount: 'learner',
    signedInUid: null,
    /** Carries each request to the server and its response back. Tests replace it to lose or delay them. */
    network: async (send) => send(),

    setOnline(online) {
      phone.online = online;
      // All devices in a process share react-query's managers, which report only a change of value.
      if (online) onlineManager.setOnline(false);
      connection.emit(online);
    },
    setForeground: foreground.emit,

    services() {
      const { appVersion, storage } = phone;
      focusManager.setFocused(true);
      return {
        ...adapters,
        api,
        appVersion,
        auth,
        clock: phone.clock,
        device,
        links,
        storage,
        serverData: createServerData(api, createEditionCache(storage, appVersion)),
      };
    },
    async launch() {
      const services = phone.services();
      return { ...(await createStore(services)), services };
    },
  };

  async function sendRequest(uid, send) {
    if (uid !== null && uid !== phone.signedInUid) return { ok: false, failure: { kind: 'signedOut' } };
    const response = phone.online ? await phone.network(send) : undefined;
    reachability.emit(response !== undefined);
    return response ?? { ok: false, failure: { kind: 'offline' } };
  }

  const api = {
    getCatalogue: (...request) => sendRequest(null, () => server.getCatalogue(...request)),
    sync: (uid, request) => sendRequest(uid, () => server.sync(uid, request)),
    getEntitlement: (uid) => sendRequest(uid, () => server.getEntitlement(uid)),
    getAccountToken: (uid) => sendRequest(uid, () => server.getAccountToken(uid)),
    verifyReceipt: (uid, receipt) => sendRequest(uid, () => server.verifyReceipt(uid, receipt)),
    getMediaToken: (uid) => sendRequest(uid, () => server.getMediaToken(uid)),
    deleteAccount: (uid) => sendRequest(uid, () => server.deleteAccount(uid)),
    onReachability: reachability.on,
  };

  const auth = {
    async signIn() {
      if (!phone.online) return { ok: false, failure: 'failed' };
      if (phone.googleAccount === null) return { ok: false, failure: 'cancelled' };
      const uid = (phone.signedInUid = server.getUid(phone.googleAccount));
      return { ok: true, account: { uid, email: `${phone.googleAccount}@example.com`, displayName: null } };
    },
    signOut: async () => void (phone.signedInUid = null),
    idToken: async (uid) => (uid === phone.signedInUid ? `token-${uid}` : null),
  };

  const device = {
    getLanguage: () => language,
    getRegion: () => region,
    createId: server.newId,
    onConnectionChange(listener) {
      listener(phone.online);
      return connection.on(listener);
    },
    onForegroundChange: foreground.on,
  };

  return phone;
}

/** Waits until every save and sync under way has ended. The fakes use no timers, so one turn of the event loop does. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
