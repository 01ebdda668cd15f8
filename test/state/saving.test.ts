import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { signIn, signOut } from '../../src/state/actions/account';
import { beginAttempt, endInterruptedAttempt, saveAttempt } from '../../src/state/actions/attempts';
import { startGoal } from '../../src/state/actions/goals';
import { chooseLanguage } from '../../src/state/actions/records';
import { selectDownloadTargets, selectOfflineMedia } from '../../src/state/selectors/downloads';
import * as select from '../../src/state/selectors/learner';
import { createSubscription } from '../support/builders';
import { createFakeDevice, createFakeStorage, flushPromises } from '../support/fakeDevice';
import { launchApp, relaunchApp } from '../support/launchApp';
import { markExercisesPlayed, getGoal, getTodayPlan, takeClass } from '../support/training';

function fillDisk(phone) {
  phone.storage.beforeWrite = () => Promise.reject(new Error('database or disk is full'));
}

test('a class cut short by a kill is offered again, and declining logs its minutes once', async () => {
  const phone = createFakeDevice();
  const killed = await launchApp(phone);
  const attempt = killed.dispatch(beginAttempt(getTodayPlan(killed)));
  killed.dispatch(saveAttempt({ ...markExercisesPlayed(attempt, 3), stepIndex: 3 }));

  const app = await relaunchApp(phone, killed);
  expect(select.selectAttempt(app.getState())).toMatchObject({ id: attempt.id, stepIndex: 3 });
  app.dispatch(endInterruptedAttempt());
  app.dispatch(endInterruptedAttempt());
  expect(select.selectLogs(app.getState())).toMatchObject([{ id: attempt.id, durationSec: 180, completed: false }]);
});

test('offline, the catalogue and the entitlement are there after a relaunch, in the language last fetched', async () => {
  const phone = createFakeDevice();
  phone.server.entitlements.set('learner', createSubscription());
  const online = await launchApp(phone);
  await online.dispatch(signIn());
  await flushPromises();
  phone.setOnline(false);
  online.dispatch(chooseLanguage('ru'));

  const { serverData } = (await relaunchApp(phone, online)).services;
  expect(serverData.catalogue().getExercise('step-1').setup).toBe('Set-up of step-1');
  expect(serverData.entitlement('learner')).toEqual(createSubscription());
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
  'a kill after write %i of a sign-in hides no guest progress',
  async (writes) => {
    const phone = createFakeDevice();
    const killed = await launchApp(phone);
    killed.dispatch(startGoal('splits'));
    const log = takeClass(killed);
    await flushPromises();
    phone.storage.beforeWrite = () => writes-- > 0 || new Promise(() => {});
    void killed.dispatch(signIn());
    await flushPromises();
    phone.storage = createFakeStorage(phone.storage.values);

    const app = await relaunchApp(phone, killed);
    expect(select.selectLogs(app.getState())).toEqual([log]);
    expect(getGoal(app).enrollment.currentDay).toBe(2);
  },
);

test('a new log rewrites its own month and nothing else of the history', async () => {
  const phone = createFakeDevice();
  const app = await launchApp(phone);
  takeClass(app);
  await flushPromises();
  const written = [];
  phone.storage.beforeWrite = (key) => void written.push(key);
  phone.clock.set('2027-04-01T08:00:00Z');
  takeClass(app);
  await flushPromises();
  expect(written).toEqual(['aplomb/1/learners/guest/logs/2027-04']);
});

test('a full device tells the learner, refuses to sign out, and saves once there is room', async () => {
  const phone = createFakeDevice();
  const app = await launchApp(phone);
  await app.dispatch(signIn());
  await flushPromises();
  phone.setOnline(false);
  fillDisk(phone);
  const log = takeClass(app);
  expect(await app.dispatch(signOut())).toBe(false);
  expect(app.getState().health.saveFailed).toBe(true);

  phone.storage.beforeWrite = () => {};
  phone.clock.advance(30_000);
  await flushPromises();
  expect(app.getState().health.saveFailed).toBe(false);
  expect(select.selectLogs((await relaunchApp(phone, app)).getState())).toEqual([log]);
});

test('a damaged record is set aside, the rest of its month opens, and the learner is told once', async () => {
  const phone = createFakeDevice();
  const before = await launchApp(phone);
  before.dispatch(startGoal('splits'));
  const kept = takeClass(before);
  takeClass(before, 2);
  await flushPromises();
  const key = 'aplomb/1/learners/guest/logs/2027-03';
  const damaged = phone.storage.values.get(key).replace('"durationSec":120', '"durationSec":"?"');
  phone.storage.values.set(key, damaged);

  const app = await relaunchApp(phone, before);
  expect(select.selectLogs(app.getState())).toEqual([kept]);
  expect(app.getState().health.damageFound).toBe(true);
  expect([...phone.storage.values.values()]).toContain(JSON.stringify({ key, text: damaged }));
  expect((await relaunchApp(phone, app)).getState().health.damageFound).toBe(false);
});

test('whichever stored value is cut in half, the app opens and the account’s progress comes back', async () => {
  const phone = createFakeDevice();
  const before = await launchApp(phone);
  await before.dispatch(signIn());
  before.dispatch(startGoal('splits'));
  const log = takeClass(before);
  await flushPromises();
  before.close();

  const whole = phone.storage.values;
  for (const [key, text] of whole) {
    phone.storage = createFakeStorage(new Map(whole).set(key, text.slice(0, text.length / 2)));
    const app = await launchApp(phone);
    if (key.endsWith('/session')) await app.dispatch(signIn()).then(flushPromises);
    expect(select.selectLogs(app.getState()), key).toEqual([log]);
    expect(getGoal(app).enrollment.currentDay, key).toBe(2);
    app.close();
  }
});

// The fixture is what a released version wrote. It is never regenerated: a change that fails here needs a migration.
test('stored format 1 opens whole', async () => {
  const phone = createFakeDevice({ now: '2027-03-02T09:00:00Z' });
  const stored = Object.entries(JSON.parse(readFileSync('test/fixtures/device-format-1.json', 'utf8')));
  phone.storage = createFakeStorage(new Map(stored.map(([key, value]) => [key, JSON.stringify(value)])));
  phone.online = false;
  const app = await launchApp(phone);
  const state = app.getState();

  expect(state.health.damageFound).toBe(false);
  expect(select.selectAccount(state).uid).toBe('learner');
  expect(select.selectLogs(state)).toHaveLength(2);
  expect(select.selectQueue(state)).toHaveLength(1);
  expect(getGoal(app).enrollment).toMatchObject({ programmeId: 'splits', currentDay: 3 });
  expect(select.selectAttempt(state).stepIndex).toBe(1);
  expect(select.selectReminder(state).localTime).toBe('07:15');
  expect(select.selectPreferences(state)).toMatchObject({ language: 'nl', goEasyOn: ['knees'], restSec: 5 });
  expect(select.selectMeasurements(state)).toMatchObject([{ leftMm: 125 }]);
  expect(select.selectSavedClasses(state)).toMatchObject([{ name: 'Zondag' }]);
  expect([...select.selectFavouriteExerciseIds(state), ...select.selectFavouriteSpecialIds(state)]).toEqual([
    'step-1',
    'morning',
  ]);
  expect([...select.selectHiddenExerciseIds(state)]).toEqual(['step-2']);
  expect(selectDownloadTargets(state).map(({ kind }) => kind)).toEqual(['goal', 'special', 'savedClass', 'exercise']);
  expect(selectOfflineMedia(state).get('step-5')).toMatchObject({ voiceTrackId: 'voice-step-5-nl' });
  expect(state.settings).toMatchObject({ theme: 'dark', musicVolume: 0.4 });
  expect(app.services.serverData.entitlement('learner').status).toBe('active');
});
