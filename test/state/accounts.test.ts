import { expect, test } from 'vitest';
import { addDays, DAY_MS } from '../../src/domain/days';
import { liveRecords } from '../../src/domain/sync/replica';
import { deleteAccount, signIn, signOut } from '../../src/state/actions/account';
import { startGoal } from '../../src/state/actions/goals';
import { chooseLanguage, removeRecord, saveRecords, setPreferences } from '../../src/state/actions/records';
import { refresh } from '../../src/state/actions/refresh';
import * as select from '../../src/state/selectors/learner';
import { recordsWritten } from '../../src/state/slices/learners';
import { createLog } from '../support/builders';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import { createFakeServer } from '../support/fakeServer';
import { getGoal, takeClass } from '../support/training';

async function asGuest(server = createFakeServer()) {
  const phone = createFakeDevice({ server });
  const app = await phone.launch();
  await flushPromises();
  return { ...app, phone, server, read: (selector) => selector(app.getState()) };
}

async function signedIn(server = createFakeServer()) {
  const app = await asGuest(server);
  await app.dispatch(signIn());
  await flushPromises();
  return app;
}

const reminderAt = (localTime) =>
  saveRecords('reminders', { id: 'daily', enrollmentId: null, localTime, enabled: true, pushToken: null });
const logsWritten = (logs) =>
  recordsWritten({ owner: 'learner', records: logs.map((record) => ({ kind: 'logs', record })) });

test('a guest’s class joins the account and shows on a second device', async () => {
  const first = await asGuest();
  first.dispatch(startGoal('splits'));
  const log = takeClass(first);
  await first.dispatch(signIn());
  await flushPromises();

  const second = await signedIn(first.server);
  expect(second.read(select.selectLogs)).toEqual([log]);
  expect(getGoal(second).enrollment.currentDay).toBe(2);
});

test('a log sent at sign-in and again on reconnecting, with one reply lost, counts once', async () => {
  const app = await asGuest();
  app.dispatch(startGoal('splits'));
  takeClass(app);
  app.phone.network = async (send) => void (await send());
  await app.dispatch(signIn());
  await flushPromises();
  app.phone.network = (send) => send();
  app.phone.setOnline(false);
  app.phone.setOnline(true);
  await flushPromises();

  expect(app.read(select.selectQueue)).toEqual([]);
  const other = await signedIn(app.server);
  expect(other.read(select.selectLogs)).toMatchObject([{ durationSec: 300 }]);
  expect(getGoal(other).enrollment.currentDay).toBe(2);
});

test('day 1 done as a guest after a reinstall hides neither the account’s day 9 nor its choices', async () => {
  const old = await signedIn();
  old.dispatch(startGoal('splits'));
  old.dispatch(reminderAt('07:15'));
  old.dispatch(chooseLanguage('nl'));
  for (let day = 0; day < 8; day++) {
    takeClass(old);
    old.phone.clock.set(old.phone.clock.now() + DAY_MS);
  }
  await flushPromises();

  const fresh = await asGuest(old.server);
  fresh.phone.clock.set((old.server.now = old.phone.clock.now()));
  fresh.dispatch(startGoal('splits'));
  fresh.dispatch(reminderAt('09:00'));
  fresh.dispatch(chooseLanguage('ru'));
  fresh.dispatch(setPreferences({ level: 'advanced' }));
  takeClass(fresh);
  await fresh.dispatch(signIn());
  await flushPromises();

  expect(getGoal(fresh).enrollment.currentDay).toBe(9);
  expect(fresh.read(select.selectLogs)).toHaveLength(9);
  expect(fresh.read(select.selectReminder).localTime).toBe('07:15');
  expect(fresh.read(select.selectPreferences)).toMatchObject({ language: 'nl', level: 'advanced' });
  expect(fresh.services.serverData.catalogue().language).toBe('nl');
});

test('a queue that met Wi-Fi with no internet goes up by itself once the server answers', async () => {
  const app = await signedIn();
  app.phone.network = async () => undefined;
  takeClass(app);
  await flushPromises();
  expect(app.read(select.selectQueue)).toHaveLength(1);
  app.phone.network = (send) => send();
  app.phone.clock.advance(30_000);
  await flushPromises();
  expect(app.read(select.selectQueue)).toEqual([]);
});

test('signing out shows nothing to the next person, and keeps what was not yet synced', async () => {
  const app = await signedIn();
  app.phone.setOnline(false);
  const log = takeClass(app);
  await app.dispatch(signOut());
  expect(app.read(select.selectLogs)).toEqual([]);

  app.phone.setOnline(true);
  app.phone.googleAccount = 'housemate';
  await app.dispatch(signIn());
  await flushPromises();
  expect(app.read(select.selectLogs)).toEqual([]);

  await app.dispatch(signOut());
  app.phone.googleAccount = 'learner';
  await app.dispatch(signIn());
  await flushPromises();
  expect((await signedIn(app.server)).read(select.selectLogs)).toEqual([log]);
});

test('a removal stays removed on the other device, even from a clock that runs a year behind', async () => {
  const first = await signedIn();
  first.dispatch(saveRecords('favouriteExercises', { id: 'step-1' }));
  await flushPromises();
  const second = await signedIn(first.server);
  second.phone.clock.set('2026-03-01T08:00:00Z');
  second.dispatch(removeRecord('favouriteExercises', 'step-1'));
  await flushPromises();
  await first.dispatch(refresh());
  expect(first.read(select.selectFavouriteExerciseIds).size).toBe(0);
});

test.each([
  ['hiddenExercises', { id: 'step-1' }],
  ['measurements', { id: '2027-03-01', leftMm: 120, rightMm: 140, sideMm: null }],
])('a guest’s removal from %s leaves the account’s record with the same id', async (kind, record) => {
  const account = await signedIn();
  account.dispatch(saveRecords(kind, record));
  const guest = await asGuest(account.server);
  guest.phone.clock.set((account.server.now += 60_000));
  guest.dispatch(saveRecords(kind, record));
  guest.dispatch(removeRecord(kind, record.id));
  await guest.dispatch(signIn());
  await flushPromises();
  expect(liveRecords(guest.read(select.selectLearner).shelves[kind])).toMatchObject([record]);
});

test('a refused record is kept and shown, and holds up nothing behind it', async () => {
  const app = await signedIn();
  const [bad, good] = [createLog({ durationSec: -1 }), createLog()];
  app.dispatch(logsWritten([bad, good]));
  await flushPromises();
  expect(app.read(select.selectRefused)).toEqual([{ kind: 'logs', record: bad }]);
  expect((await signedIn(app.server)).read(select.selectLogs)).toEqual([good]);
});

test('ten years of daily half-hour classes sync in pages and fit the storage that Android allows', async () => {
  const first = await signedIn();
  const exerciseIds = Array.from({ length: 30 }, (_, index) => `battement-tendu-side-${index}`);
  const aDay = (_, day) => createLog({ id: crypto.randomUUID(), localDate: addDays('2017-03-01', day), exerciseIds });
  first.dispatch(logsWritten(Array.from({ length: 3653 }, aDay)));
  await flushPromises();

  const second = await signedIn(first.server);
  expect(second.read(select.selectLogs)).toHaveLength(3653);
  const sizes = [...second.phone.storage.values.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(5_000_000);
});

test('deleting the account clears this device, and another that syncs afterwards is signed out', async () => {
  const first = await signedIn();
  takeClass(first);
  const second = await signedIn(first.server);
  second.phone.setOnline(false);
  takeClass(second);

  expect(await first.dispatch(deleteAccount())).toBe(true);
  second.phone.setOnline(true);
  await flushPromises();

  for (const app of [first, second]) {
    expect(app.read(select.selectAccount)).toBeNull();
    expect([...app.phone.storage.values.keys()].filter((key) => key.includes('/learners/learner/'))).toEqual([]);
  }
  expect(second.getState().health.signInEnded).toBe(true);
  await second.dispatch(signIn());
  await flushPromises();
  expect(second.read(select.selectLogs)).toEqual([]);
});

test('a deletion that never reached the server changes nothing', async () => {
  const app = await signedIn();
  takeClass(app);
  app.phone.setOnline(false);
  expect(await app.dispatch(deleteAccount())).toBe(false);
  expect(app.read(select.selectLogs)).toHaveLength(1);
});
