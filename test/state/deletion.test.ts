import { describe, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../../src/domain/days';
import { deleteAccount, signIn, signOut } from '../../src/state/actions/account';
import { beginAttempt, endAttempt, saveAttempt } from '../../src/state/actions/attempts';
import { requestDownload } from '../../src/state/actions/downloads';
import { saveRecords } from '../../src/state/actions/records';
import { refresh } from '../../src/state/actions/refresh';
import { selectLogs, selectSettings, selectUid } from '../../src/state/selectors/learner';
import { deviceStatusChanged } from '../../src/state/slices/deviceStatus';
import { createFakeDevice } from '../support/fakeDevice';
import { createFakeMediaStore } from '../support/fakeMediaStore';
import { createFailure } from '../support/fakeServer';
import { dispatchAndWait, killAtEachWrite, launchAsSubscriber, relaunchApp } from '../support/launchApp';
import { listLearnerKeys } from '../support/storedKeys';
import { getTodayPlan, markExercisesPlayed, takeClass } from '../support/training';

/** A signed-in device with one synced log and one download. */
async function launchWithData() {
  const media = createFakeMediaStore();
  const app = await launchAsSubscriber(createFakeDevice({ adapters: { media } }));
  takeClass(app);
  await dispatchAndWait(app, requestDownload({ kind: 'exercise', id: 'step-1' }));
  return { ...app, media };
}

function interruptClass(app) {
  const attempt = markExercisesPlayed(app.dispatch(beginAttempt(getTodayPlan(app))), 2);
  app.dispatch(saveAttempt(attempt));
  return attempt;
}

test('a deletion that does not reach the server changes nothing', async () => {
  const app = await launchWithData();
  app.phone.setOnline(false);
  expect(await app.dispatch(deleteAccount())).toBe(false);
  expect(app.select(selectLogs)).toHaveLength(1);
});

test('a deletion erases the device’s data, whichever write a kill interrupts', () =>
  killAtEachWrite(
    launchWithData,
    (app) => app.dispatch(deleteAccount()),
    ({ phone }, { media }) => expect([...listLearnerKeys(phone), ...media.downloaded]).toEqual([]),
  ));

describe.each([
  ['the API reports the deletion', () => {}],
  ['Firebase has ended the sign-in', (phone) => (phone.signedInUid = null)],
])('after a deletion whose response was lost, when %s', (_, updateSignIn) => {
  async function relaunchAfterLostResponse() {
    const app = await launchWithData();
    vi.spyOn(app.phone, 'network').mockImplementationOnce(async (send) => void (await send()));
    expect(await app.dispatch(deleteAccount())).toBe(false);
    updateSignIn(app.phone);
    return relaunchApp(app.phone, app);
  }

  test('the note about cancelling in the store is shown', async () => {
    expect((await relaunchAfterLostResponse()).select(selectSettings).accountDeleted).toBe(true);
  });

  test('the device’s data is erased', async () => {
    expect(listLearnerKeys((await relaunchAfterLostResponse()).phone)).toEqual([]);
  });
});

test('a sign-in that ends long after a failed deletion is not reported as a deletion', async () => {
  const app = await launchWithData();
  vi.spyOn(app.phone, 'network').mockResolvedValueOnce(undefined);
  await app.dispatch(deleteAccount());
  app.phone.clock.advance(2 * MINUTE_MS);
  await dispatchAndWait(app, refresh());

  app.phone.signedInUid = null;
  await dispatchAndWait(app, refresh());

  expect(app.select(selectSettings).accountDeleted).toBe(false);
});

test('a deletion that the API reports erases unsynced records too', async () => {
  const app = await launchWithData();
  interruptClass(app);
  await app.phone.server.deleteAccount('learner');
  await dispatchAndWait(app, saveRecords('favouriteExercises', { id: 'step-1' }));
  expect(listLearnerKeys(app.phone)).toEqual([]);
});

test('a deletion that the API reports during a sign-out erases unsynced records too', async () => {
  const app = await launchWithData();
  vi.spyOn(app.phone, 'network').mockResolvedValueOnce(undefined);
  await dispatchAndWait(app, saveRecords('favouriteExercises', { id: 'step-1' }));
  await app.phone.server.deleteAccount('learner');
  await dispatchAndWait(app, signOut());
  expect(listLearnerKeys(app.phone)).toEqual([]);
});

test('an erasure that failed is dropped when the same uid signs in again', async () => {
  const app = await launchWithData();
  const { phone } = app;
  const { storage, network } = phone;
  const { removeItem } = storage;
  storage.removeItem = () => Promise.reject(new Error('The database is locked'));
  phone.network = async () => createFailure('account-deleted');
  await dispatchAndWait(app, refresh());

  storage.removeItem = removeItem;
  phone.network = network;
  await dispatchAndWait(app, signIn());
  phone.setOnline(false);
  const unsyncedLog = takeClass(app);
  expect((await relaunchApp(phone, app)).select(selectLogs)).toContainEqual(unsyncedLog);
});

describe.each([
  ['the API reports the deletion', (phone) => phone.server.deleteAccount('learner')],
  ['Firebase has ended the sign-in', (phone) => (phone.signedInUid = null)],
])('after a deletion on another device, when %s', (_, deleteRemotely) => {
  async function syncAfterDeletion(app) {
    await deleteRemotely(app.phone);
    await dispatchAndWait(app, refresh());
    return app;
  }

  test('the downloads are removed', async () => {
    expect([...(await syncAfterDeletion(await launchWithData())).media.downloaded]).toEqual([]);
  });

  test('the learner is told', async () => {
    expect((await syncAfterDeletion(await launchWithData())).getState().health.signInEnded).toBe(true);
  });

  test('an interrupted class does not delay the sign-out', async () => {
    const app = await launchWithData();
    interruptClass(app);
    expect((await syncAfterDeletion(app)).select(selectUid)).toBeNull();
  });

  test('a playing class delays the sign-out until the player closes', async () => {
    const app = await launchWithData();
    app.dispatch(deviceStatusChanged({ isClassPlaying: true }));
    expect((await syncAfterDeletion(app)).select(selectUid)).toBe('learner');
    await dispatchAndWait(app, deviceStatusChanged({ isClassPlaying: false }));
    expect(app.select(selectUid)).toBeNull();
  });

  test('closing the summary does not copy the account’s last class to the guest', async () => {
    const app = await launchWithData();
    const attempt = interruptClass(app);
    await syncAfterDeletion(app);
    app.dispatch(endAttempt(attempt));
    expect(app.select(selectLogs)).toEqual([]);
  });
});
