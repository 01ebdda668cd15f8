import { expect, test } from 'vitest';
import { RECORD_KINDS } from '../../src/domain/records/kinds';
import { signIn, signOut } from '../../src/state/actions/account';
import { createDataExport } from '../../src/state/actions/dataExport';
import { removeRecord, saveRecords } from '../../src/state/actions/records';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import { takeClass } from '../support/training';

async function launchApp(phone = createFakeDevice()) {
  const app = await phone.launch();
  await flushPromises();
  return app;
}

const parseExport = (app) => JSON.parse(app.dispatch(createDataExport()).json);

test('the export lists every kind of record', async () => {
  expect(Object.keys(parseExport(await launchApp()).records)).toEqual(RECORD_KINDS);
});

test('the export holds a guest’s logs while offline', async () => {
  const phone = createFakeDevice();
  const app = await launchApp(phone);
  phone.setOnline(false);
  const log = takeClass(app);
  expect(parseExport(app)).toMatchObject({ account: null, records: { logs: [log] } });
});

test('the export names the signed-in account', async () => {
  const app = await launchApp();
  await app.dispatch(signIn());
  expect(parseExport(app).account.email).toBe('learner@example.com');
});

test('the export omits removed records', async () => {
  const app = await launchApp();
  app.dispatch(saveRecords('favouriteExercises', { id: 'step-1' }, { id: 'step-2' }));
  app.dispatch(removeRecord('favouriteExercises', 'step-1'));
  expect(parseExport(app).records.favouriteExercises).toMatchObject([{ id: 'step-2' }]);
});

test('the export holds nothing of an account that has signed out', async () => {
  const app = await launchApp();
  await app.dispatch(signIn());
  takeClass(app);
  await app.dispatch(signOut());
  expect(parseExport(app)).toMatchObject({ account: null, records: { logs: [] } });
});
