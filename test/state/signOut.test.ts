import { describe, expect, test } from 'vitest';
import { signIn, signOut } from '../../src/state/actions/account';
import { beginAttempt, saveAttempt } from '../../src/state/actions/attempts';
import { eraseSignedOutAccounts } from '../../src/state/actions/erasure';
import { refresh } from '../../src/state/actions/refresh';
import { selectLogs, selectUid } from '../../src/state/selectors/learner';
import { selectSignedOutRecordCount } from '../../src/state/selectors/sync';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import {
  dispatchAndWait,
  killAtEachWrite,
  launchAsSubscriber,
  launchOtherDevice,
  relaunchApp,
} from '../support/launchApp';
import { listLearnerKeys, readStoredText } from '../support/storedKeys';
import { getTodayPlan, markExercisesPlayed, takeClass } from '../support/training';

async function launchWithSyncedLog() {
  const app = await launchAsSubscriber(createFakeDevice());
  const syncedLog = takeClass(app);
  await flushPromises();
  return { ...app, syncedLog };
}

test('a sign-out erases everything that is synced', async () => {
  const app = await launchWithSyncedLog();
  await dispatchAndWait(app, signOut());
  expect(listLearnerKeys(app.phone)).toEqual([]);
});

test('a kill at any write of a sign-out leaves the whole account or none of it', () =>
  killAtEachWrite(
    launchWithSyncedLog,
    (app) => app.dispatch(signOut()),
    (app) =>
      expect(
        app.select(selectUid) ? app.select(selectLogs).length === 1 : listLearnerKeys(app.phone).length === 0,
      ).toBe(true),
  ));

test('a sign-out syncs an interrupted class first', async () => {
  const app = await launchAsSubscriber(createFakeDevice());
  app.dispatch(saveAttempt(markExercisesPlayed(app.dispatch(beginAttempt(getTodayPlan(app))), 2)));
  await dispatchAndWait(app, signOut());
  expect((await launchOtherDevice(app)).select(selectLogs)).toMatchObject([{ exercisesDone: 2 }]);
});

test('a sign-out is refused while unsynced work cannot be saved', async () => {
  const app = await launchWithSyncedLog();
  app.phone.setOnline(false);
  app.phone.storage.capacity = 0;
  takeClass(app);
  expect(await app.dispatch(signOut())).toBe(false);
});

describe.each([
  ['a sign-out', (app) => dispatchAndWait(app, signOut())],
  [
    'a revoked sign-in',
    (app) => {
      app.phone.signedInUid = null;
      return dispatchAndWait(app, refresh());
    },
  ],
])('after %s, an unsynced log', (_, endSession) => {
  async function launchWithLeftoverLog() {
    const app = await launchWithSyncedLog();
    app.phone.setOnline(false);
    const unsyncedLog = takeClass(app);
    await endSession(app);
    app.phone.setOnline(true);
    return { ...app, ...(await relaunchApp(app.phone, app)), unsyncedLog };
  }

  test('is the only record that stays on the device', async () => {
    const app = await launchWithLeftoverLog();
    expect(app.select(selectSignedOutRecordCount)).toBe(1);
    expect(readStoredText(app.phone)).not.toContain(`"${app.syncedLog.id}"`);
  });

  test('does not reach another account', async () => {
    const app = await launchWithLeftoverLog();
    app.phone.googleAccount = 'housemate';
    await dispatchAndWait(app, signIn());
    expect(app.select(selectLogs)).toEqual([]);
  });

  test('syncs when its account signs in again', async () => {
    const app = await launchWithLeftoverLog();
    await dispatchAndWait(app, signIn());
    expect((await launchOtherDevice(app)).select(selectLogs)).toEqual([app.syncedLog, app.unsyncedLog]);
  });

  test('can be erased', async () => {
    const app = await launchWithLeftoverLog();
    await dispatchAndWait(app, eraseSignedOutAccounts());
    expect(listLearnerKeys(app.phone)).toEqual([]);
  });
});
