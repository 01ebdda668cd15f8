import { describe, expect, test, vi } from 'vitest';
import { MAX_COMMIT_IDS } from '../../functions/src/sync/commitIds';
import { addDays } from '../../src/domain/days';
import { RECORD_DESCRIPTORS } from '../../src/domain/records/kinds';
import { signIn, signOut } from '../../src/state/actions/account';
import { removeRecord, retryRefusedRecords, saveRecords, setPreferences } from '../../src/state/actions/records';
import { refresh } from '../../src/state/actions/refresh';
import { selectConcerns } from '../../src/state/selectors/classes';
import { selectFavouriteExerciseIds, selectLogs, selectMeasurements } from '../../src/state/selectors/learner';
import {
  selectCheckpoint,
  selectIsHistoryLoaded,
  selectPendingRecords,
  selectRefusedRecords,
} from '../../src/state/selectors/sync';
import { createLog, createMeasurement } from '../support/builders';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import { createFakeServer } from '../support/fakeServer';
import { seedLogs } from '../support/goalHistory';
import { dispatchAndWait, killAtEachWrite, launchOtherDevice, launchSignedIn, relaunchApp } from '../support/launchApp';
import { takeClass } from '../support/training';

async function addLogs(app, length, createOverrides = (_index) => ({})) {
  seedLogs(
    app,
    Array.from({ length }, (_, index) => createLog(createOverrides(index))),
  );
  await flushPromises();
}

async function syncInTurn(...apps) {
  for (const app of apps) await dispatchAndWait(app, refresh());
}

/** Adds `lists` to the next sync response, as a newer server would. */
function extendNextResponse(server, lists) {
  const { sync } = server;
  vi.spyOn(server, 'sync').mockImplementationOnce(async (...args) => {
    const { value } = await sync(...args);
    return { ok: true, value: { ...value, ...lists } };
  });
}

test('a log whose response was lost is stored once', async () => {
  const app = await launchSignedIn();
  app.phone.network = async (send) => void (await send());
  const log = takeClass(app);
  await flushPromises();
  app.phone.network = (send) => send();
  await syncInTurn(app);
  expect(app.select(selectPendingRecords)).toEqual([]);
  expect((await launchOtherDevice(app)).select(selectLogs)).toEqual([log]);
});

test('a removal from a clock that is a year behind reaches the other device', async () => {
  const first = await launchSignedIn();
  await dispatchAndWait(first, saveRecords('favouriteExercises', { id: 'step-1' }));
  const second = await launchOtherDevice(first);
  second.phone.clock.set('2026-03-01T08:00:00Z');
  await dispatchAndWait(second, removeRecord('favouriteExercises', 'step-1'));
  await syncInTurn(first);
  expect(first.select(selectFavouriteExerciseIds).size).toBe(0);
});

test('a response from before a sign-out is not applied after the next sign-in', async () => {
  const app = await launchSignedIn();
  await addLogs(app, 2);
  let resumeNetwork;
  const networkResumed = new Promise((resolve) => (resumeNetwork = resolve));
  app.phone.network = (send) => networkResumed.then(send);
  void app.dispatch(refresh());
  await flushPromises();
  await dispatchAndWait(app, signOut());
  await dispatchAndWait(app, signIn());
  resumeNetwork();
  await flushPromises();
  expect(app.select(selectLogs)).toHaveLength(2);
});

describe('concurrent changes', () => {
  async function launchTwoDevices(initialAction = setPreferences({})) {
    const first = await launchSignedIn();
    await dispatchAndWait(first, initialAction);
    return [first, await launchOtherDevice(first)];
  }

  test('to different splits of one check are all kept', async () => {
    const [first, second] = await launchTwoDevices();
    first.dispatch(saveRecords('measurements', createMeasurement({ leftMm: 300, rightMm: 310 })));
    second.dispatch(saveRecords('measurements', createMeasurement({ sideMm: 400 })));
    await syncInTurn(second, first);
    expect(first.select(selectMeasurements)).toMatchObject([{ leftMm: 300, rightMm: 310, sideMm: 400 }]);
  });

  test('that untick one go-easy choice and tick another both apply', async () => {
    const [first, second] = await launchTwoDevices(setPreferences({ goEasyOn: ['knees'] }));
    first.dispatch(setPreferences({ goEasyOn: [] }));
    second.phone.clock.set((second.phone.server.now += 60_000));
    second.dispatch(setPreferences({ goEasyOn: ['knees', 'wrists'] }));
    await syncInTurn(second, first);
    expect([first, second].map((app) => app.select(selectConcerns))).toEqual([['wrists'], ['wrists']]);
  });
});

describe('records from a newer app', () => {
  test('apply their known values', async () => {
    const app = await launchSignedIn();
    extendNextResponse(app.phone.server, { preferences: [{ id: 'goEasyOn', updatedAt: 5, value: ['knees', 'neck'] }] });
    await syncInTurn(app);
    expect(app.select(selectConcerns)).toEqual(['knees']);
  });

  test('do not block the records beside them', async () => {
    const app = await launchSignedIn();
    const log = createLog();
    extendNextResponse(app.phone.server, { notes: [{ id: 'note' }], logs: [createLog({ source: 'live' }), log] });
    await syncInTurn(app);
    expect(app.select(selectLogs)).toEqual([log]);
  });

  test.each([
    { appVersion: '2.1.0', isFromStart: true },
    { appVersion: '2.0.0', isFromStart: false },
  ])('are requested again by version $appVersion: $isFromStart', async ({ appVersion, isFromStart }) => {
    const app = await launchSignedIn();
    await addLogs(app, 3);
    const sync = vi.spyOn(app.phone.server, 'sync');
    await relaunchApp(Object.assign(app.phone, { appVersion }), app);
    expect(sync.mock.calls.map(([, request]) => request.cursor === 0)).toEqual([isFromStart]);
  });
});

describe('after the server is restored from a backup', () => {
  async function restoreAfterTenLogs() {
    const app = await launchSignedIn(createFakeDevice({ server: createFakeServer({ pageSize: 2 }) }));
    await addLogs(app, 5);
    const restoreBackup = app.phone.server.createBackup();
    await addLogs(app, 5);
    restoreBackup();
    return app;
  }

  test.each([0, 5, 6])('no log is lost when another device first adds %i', async (logCount) => {
    const first = await restoreAfterTenLogs();
    const second = await launchOtherDevice(first);
    await addLogs(second, logCount);
    await syncInTurn(first, second);
    expect([first, second].map((app) => app.select(selectLogs).length)).toEqual([10 + logCount, 10 + logCount]);
  });

  test('a log is resent when the app was killed while saving its acknowledgement', async () => {
    await killAtEachWrite(
      async () => {
        const app = await launchSignedIn();
        await addLogs(app, 1);
        const restoreBackup = app.phone.server.createBackup();
        app.phone.setOnline(false);
        await addLogs(app, 1);
        const close = () => {
          app.close();
          restoreBackup();
        };
        return { phone: app.phone, close };
      },
      ({ phone }) => phone.setOnline(true),
      async (app) => {
        await syncInTurn(app);
        expect((await launchOtherDevice(app)).select(selectLogs)).toHaveLength(2);
      },
    );
  });

  test('a device sends only the records that the server lost', async () => {
    const app = await restoreAfterTenLogs();
    const sync = vi.spyOn(app.phone.server, 'sync');
    await syncInTurn(app);
    expect(sync.mock.calls.flatMap(([, request]) => request.logs ?? [])).toHaveLength(5);
  });
});

test('a device whose commit id the server has dropped catches up', async () => {
  const app = await launchSignedIn();
  const { server } = app.phone;
  await addLogs(app, 1);
  for (let count = 0; count < MAX_COMMIT_IDS; count++)
    await server.sync('learner', { cursor: server.accounts.learner.state.revision, logs: [createLog()] });
  expect(server.accounts.learner.state.commitIds).not.toContain(app.select(selectCheckpoint).commitId);
  await syncInTurn(app);
  expect(app.select(selectLogs)).toHaveLength(MAX_COMMIT_IDS + 1);
});

describe('a refused record', () => {
  async function launchOverQuota() {
    const app = await launchSignedIn();
    app.phone.server.accounts.learner.state.usage = { logs: RECORD_DESCRIPTORS.logs.quota };
    await addLogs(app, 1);
    return app;
  }

  test('does not block the records after it', async () => {
    const app = await launchSignedIn();
    const [invalid, valid] = [createLog({ durationSec: -1 }), createLog()];
    seedLogs(app, [invalid, valid]);
    await flushPromises();
    expect(app.select(selectRefusedRecords)).toEqual([{ kind: 'logs', record: invalid, status: 'refused' }]);
    expect((await launchOtherDevice(app)).select(selectLogs)).toEqual([valid]);
  });

  test('stays on the device while the account is over its quota', async () => {
    const app = await launchOverQuota();
    const relaunched = await relaunchApp(app.phone, app);
    expect(relaunched.select(selectRefusedRecords)).toMatchObject([{ kind: 'logs', status: 'overQuota' }]);
  });

  test('syncs on a retry once the account has room', async () => {
    const app = await launchOverQuota();
    app.phone.server.accounts.learner.state.usage = {};
    await dispatchAndWait(app, retryRefusedRecords());
    expect((await launchOtherDevice(app)).select(selectLogs)).toHaveLength(1);
  });

  test('includes one of a kind that the server ignores', async () => {
    const app = await launchSignedIn();
    extendNextResponse(app.phone.server, { logs: undefined });
    await addLogs(app, 1);
    expect(app.select(selectRefusedRecords)).toHaveLength(1);
  });
});

test('the history counts as loaded only after its last page', async () => {
  const first = await launchSignedIn(createFakeDevice({ server: createFakeServer({ pageSize: 2 }) }));
  await addLogs(first, 3);
  const phone = createFakeDevice({ server: first.phone.server });
  phone.network = (send) => send().then((response) => (response.value.more === false ? undefined : response));
  const app = await launchSignedIn(phone);
  expect([app.select(selectLogs).length, app.select(selectIsHistoryLoaded)]).toEqual([2, false]);
});

test('ten years of daily half-hour classes fit a browser’s storage', async () => {
  const first = await launchSignedIn();
  const exerciseIds = Array.from({ length: 30 }, (_, index) => `battement-tendu-side-${index}`);
  await addLogs(first, 3653, (day) => ({
    id: crypto.randomUUID(),
    localDate: addDays('2017-03-01', day),
    exerciseIds,
  }));

  const second = await launchOtherDevice(first);
  expect(second.select(selectLogs)).toHaveLength(3653);
  expect(second.phone.storage.getSize()).toBeLessThan(5_000_000);
});
