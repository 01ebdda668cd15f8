import { expect, test } from 'vitest';
import { RECORD_KINDS } from '../../src/domain/records/kinds';
import { signOut } from '../../src/state/actions/account';
import { createDataExport } from '../../src/state/actions/dataExport';
import { removeRecord, saveRecords } from '../../src/state/actions/records';
import { flushPromises } from '../support/fakeDevice';
import { createFailure } from '../support/fakeServer';
import { launchApp, launchOtherDevice, launchSignedIn } from '../support/launchApp';
import { takeClass } from '../support/training';

const parseExport = async (app) => JSON.parse((await app.dispatch(createDataExport())).json);

test('the export lists every kind of record', async () => {
  expect(Object.keys((await parseExport(await launchApp())).records)).toEqual(RECORD_KINDS);
});

test('a guest’s export is complete while offline', async () => {
  const app = await launchApp();
  app.phone.setOnline(false);
  const log = takeClass(app);
  expect(await parseExport(app)).toMatchObject({ account: null, isPartial: false, records: { logs: [log] } });
});

test('the export names the signed-in account', async () => {
  expect((await parseExport(await launchSignedIn())).account.email).toBe('learner@example.com');
});

test('the export holds a log that another device has just synced', async () => {
  const app = await launchSignedIn();
  const log = takeClass(await launchOtherDevice(app));
  await flushPromises();
  expect(await parseExport(app)).toMatchObject({ isPartial: false, records: { logs: [log] } });
});

test('the export is marked as partial when the sync fails', async () => {
  const app = await launchSignedIn();
  app.phone.server.sync = async () => createFailure('unavailable');
  expect((await parseExport(app)).isPartial).toBe(true);
});

test('the export omits removed records', async () => {
  const app = await launchApp();
  app.dispatch(saveRecords('favouriteExercises', { id: 'step-1' }, { id: 'step-2' }));
  app.dispatch(removeRecord('favouriteExercises', 'step-1'));
  expect((await parseExport(app)).records.favouriteExercises).toMatchObject([{ id: 'step-2' }]);
});

test('the export omits the unsynced records of a signed-out account', async () => {
  const app = await launchSignedIn();
  app.phone.setOnline(false);
  takeClass(app);
  await app.dispatch(signOut());
  expect(await parseExport(app)).toMatchObject({ account: null, records: { logs: [] } });
});
