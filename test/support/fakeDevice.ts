import { createServerData } from '../../src/services/serverData';
import { createStore } from '../../src/state/createStore';
import { createFakeServer } from './fakeServer';

/** AsyncStorage in memory. `beforeWrite` may throw, as a full disk does. */
export function createFakeStorage(values = new Map()) {
  const storage = {
    values,
    beforeWrite: (_key) => {},
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      await storage.beforeWrite(key);
      values.set(key, value);
    },
    async removeItem(key) {
      await storage.beforeWrite(key);
      values.delete(key);
    },
  };
  return storage;
}

/** A clock that moves only when told to. */
function createFakeClock({ now = '2027-03-01T08:00:00Z', timeZone = 'Europe/Amsterdam' } = {}) {
  let elapsed = 0;
  let origin = Date.parse(now);
  const timers = new Set();
  return {
    now: () => origin + elapsed,
    monotonicMs: () => elapsed,
    timeZone: () => timeZone,
    every(intervalMs, tick) {
      const timer = { intervalMs, tick, due: elapsed + intervalMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    /** Lets time pass, with every tick that falls in it. */
    advance(ms) {
      const end = elapsed + ms;
      for (;;) {
        const [next] = [...timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
        if (!next) break;
        elapsed = next.due;
        next.due += next.intervalMs;
        next.tick();
      }
      elapsed = end;
    },
    /** Jumps to a time, and perhaps a zone, with no ticks. */
    set(instant, zone = timeZone) {
      origin = new Date(instant).getTime() - elapsed;
      timeZone = zone;
    },
  };
}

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
  adapters = {},
  links = {},
  ...time
} = {}) {
  const [connection, foreground, reachability] = [createEmitter(), createEmitter(), createEmitter()];

  const phone = {
    server,
    storage: createFakeStorage(),
    clock: createFakeClock(time),
    online: true,
    /** The Google account that the learner picks at the next sign-in, or null to close the window. */
    googleAccount: 'learner',
    signedInUid: null,
    /** Carries each request to the server and its reply back. Tests replace it to lose or delay them. */
    network: async (send) => send(),

    setOnline(online) {
      phone.online = online;
      connection.emit(online);
    },
    setForeground: foreground.emit,

    services() {
      const storage = phone.storage;
      return {
        ...adapters,
        api,
        auth,
        clock: phone.clock,
        device,
        links,
        storage,
        serverData: createServerData(api, storage),
      };
    },
    async launch() {
      const services = phone.services();
      return { ...(await createStore(services)), services };
    },
  };

  async function call(uid, send) {
    if (uid !== null && uid !== phone.signedInUid) return { ok: false, failure: { kind: 'signedOut' } };
    const reply = phone.online ? await phone.network(send) : undefined;
    reachability.emit(reply !== undefined);
    return reply ?? { ok: false, failure: { kind: 'offline' } };
  }

  const api = {
    catalogue: (...request) => call(null, () => server.catalogue(...request)),
    sync: (uid, request) => call(uid, () => server.sync(uid, request)),
    entitlement: (uid) => call(uid, () => server.entitlement(uid)),
    verifyReceipt: (uid, receipt) => call(uid, () => server.verifyReceipt(uid, receipt)),
    deleteAccount: (uid) => call(uid, () => server.deleteAccount(uid)),
    onReachability: reachability.on,
  };

  const auth = {
    async signIn() {
      if (!phone.online) return { ok: false, failure: 'failed' };
      if (phone.googleAccount === null) return { ok: false, failure: 'cancelled' };
      const uid = (phone.signedInUid = server.uidOf(phone.googleAccount));
      return { ok: true, account: { uid, email: `${phone.googleAccount}@example.com`, displayName: null } };
    },
    signOut: async () => void (phone.signedInUid = null),
    idToken: async (uid) => (uid === phone.signedInUid ? `token-${uid}` : null),
  };

  const device = {
    language: () => language,
    newId: server.newId,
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
