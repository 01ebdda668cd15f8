import { describe, expect, test } from 'vitest';
import { deleteAccount, signIn } from '../../src/state/actions/account';
import { beginAttempt, endAttempt } from '../../src/state/actions/attempts';
import { requestDownload } from '../../src/state/actions/downloads';
import { refresh } from '../../src/state/actions/refresh';
import { selectLogs } from '../../src/state/selectors/learner';
import { createFakeMediaStore } from '../support/fakeMediaStore';
import { createFakeDevice, createFakeStorage, flushPromises } from '../support/fakeDevice';
import { dispatchAndWait, launchAsSubscriber, relaunchApp } from '../support/launchApp';
import { markExercisesPlayed, getTodayPlan, takeClass } from '../support/training';

/** A signed-in device with one synced log and one download. */
async function setUpApp() {
  const media = createFakeMediaStore();
  const phone = createFakeDevice({ adapters: { media } });
  const app = await launchAsSubscriber(phone);
  takeClass(app);
  await dispatchAndWait(app, requestDownload({ kind: 'exercise', id: 'step-1' }));
  return { app, phone, media };
}

const listAccountKeys = (phone) => [...phone.storage.values.keys()].filter((key) => key.includes('/learners/learner/'));

describe.each([
  ['the API reports the deletion', (phone) => phone.server.deleteAccount('learner')],
  ['Firebase has ended the sign-in', (phone) => (phone.signedInUid = null)],
])('after a deletion on another device, when %s', (_, deleteRemotely) => {
  test('the downloads are removed', async () => {
    const { app, phone, media } = await setUpApp();
    await deleteRemotely(phone);
    await dispatchAndWait(app, refresh());
    expect([...media.downloaded]).toEqual([]);
  });

  test('closing the summary does not copy the account’s last class to the guest', async () => {
    const { app, phone } = await setUpApp();
    const attempt = markExercisesPlayed(app.dispatch(beginAttempt(getTodayPlan(app))));
    await deleteRemotely(phone);
    await dispatchAndWait(app, endAttempt(attempt));
    await dispatchAndWait(app, endAttempt(attempt));
    expect(selectLogs(app.getState())).toEqual([]);
  });
});

test.each([0, 1, 2, 3, 4, 5, 6])('the next launch finishes a deletion killed after %i writes', async (writeCount) => {
  const { app, phone, media } = await setUpApp();
  let remainingWrites = writeCount;
  phone.storage.beforeWrite = () => (remainingWrites-- > 0 ? undefined : new Promise(() => {}));
  void app.dispatch(deleteAccount());
  await flushPromises();

  phone.storage = createFakeStorage(phone.storage.values);
  await relaunchApp(phone, app);
  expect([...listAccountKeys(phone), ...media.downloaded]).toEqual([]);
});

test('an erasure that failed is dropped when the same account signs in again', async () => {
  const { app, phone } = await setUpApp();
  const { removeItem } = phone.storage;
  phone.storage.removeItem = () => Promise.reject(new Error('The database is locked'));
  phone.signedInUid = null;
  await dispatchAndWait(app, refresh());

  phone.storage.removeItem = removeItem;
  await dispatchAndWait(app, signIn());
  phone.setOnline(false);
  const unsyncedLog = takeClass(app);
  expect(selectLogs((await relaunchApp(phone, app)).getState())).toContainEqual(unsyncedLog);
});
