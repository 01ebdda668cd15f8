import { expect, test } from 'vitest';
import { addDays } from '../../src/domain/days';
import { refresh } from '../../src/state/actions/refresh';
import { selectLogs } from '../../src/state/selectors/learner';
import { settingsChanged } from '../../src/state/slices/settings';
import { createLog } from '../support/builders';
import { flushPromises } from '../support/fakeDevice';
import { seedLogs } from '../support/goalHistory';
import { dispatchAndWait, launchApp, launchOtherDevice, launchSignedIn, relaunchApp } from '../support/launchApp';
import { readStoredText } from '../support/storedKeys';
import { takeClass } from '../support/training';

const HISTORY_LENGTH = 200;

const getSaveStatus = (app) => app.getState().health.saveStatus;
const isCatalogueStored = ({ phone }) => readStoredText(phone).includes('Title of step-1');
const countStoredLogs = ({ phone }) => readStoredText(phone).split('"exercisesDone"').length - 1;

/** A device that has received more history than it can store, and has no free space left. */
async function launchFullDevice() {
  const app = await launchSignedIn();
  const { storage } = app.phone;
  const logs = Array.from({ length: HISTORY_LENGTH }, (_, day) => createLog({ localDate: addDays('2026-01-01', day) }));
  seedLogs(await launchOtherDevice(app), logs);
  await flushPromises();
  storage.capacity = storage.getSize() + 30_000;
  await dispatchAndWait(app, refresh());
  storage.capacity = storage.getSize();
  return app;
}

async function takeClassOffline(app) {
  app.phone.setOnline(false);
  const log = takeClass(app);
  await flushPromises();
  return log;
}

async function freeUpSpace({ phone }) {
  phone.setForeground(false);
  phone.storage.capacity = Infinity;
  phone.setForeground(true);
  await flushPromises();
}

test('history that does not fit is reported', async () => {
  expect(getSaveStatus(await launchFullDevice())).toBe('historyUnsaved');
});

test('history that did not fit arrives at a launch with free space', async () => {
  const app = await launchFullDevice();
  app.close();
  app.phone.storage.capacity = Infinity;
  expect((await launchApp(app.phone)).select(selectLogs)).toHaveLength(HISTORY_LENGTH);
});

test('neither history nor a setting evicts the catalogue', async () => {
  const app = await launchFullDevice();
  await dispatchAndWait(app, settingsChanged({ musicVolume: 0.123456 }));
  expect(isCatalogueStored(app)).toBe(true);
});

test('classes finished on a full device survive a restart', async () => {
  const app = await launchFullDevice();
  const logs = [];
  while (logs.length < 10) logs.push(await takeClassOffline(app));
  expect((await relaunchApp(app.phone, app)).select(selectLogs)).toEqual(expect.arrayContaining(logs));
});

test('a class finished on a full device evicts no record', async () => {
  const app = await launchFullDevice();
  const storedLogCount = countStoredLogs(app);
  await takeClassOffline(app);
  expect(countStoredLogs(app)).toBe(storedLogCount + 1);
});

test('an evicted catalogue is stored again once there is free space', async () => {
  const app = await launchFullDevice();
  await takeClassOffline(app);
  expect(isCatalogueStored(app)).toBe(false);
  await freeUpSpace(app);
  expect(isCatalogueStored(app)).toBe(true);
});

test('a failed save is retried until it succeeds', async () => {
  const app = await launchApp();
  app.phone.storage.capacity = 0;
  await takeClassOffline(app);
  expect(getSaveStatus(app)).toBe('failed');

  await freeUpSpace(app);
  app.phone.clock.advance(30_000);
  await flushPromises();
  expect([getSaveStatus(app), countStoredLogs(app)]).toEqual(['saved', 1]);
});
