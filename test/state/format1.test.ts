import { describe, expect, test } from 'vitest';
import { resolveVariant } from '../../src/domain/adaptation/resolveVariant';
import { RESUME_REQUEST } from '../../src/domain/classes/start';
import { saveRecords, setPreferences } from '../../src/state/actions/records';
import { refresh } from '../../src/state/actions/refresh';
import { startClass } from '../../src/state/actions/startClass';
import { selectConcerns, selectVariantContext } from '../../src/state/selectors/classes';
import { selectDownloadTargets, selectOfflineMedia, selectPlayableExercise } from '../../src/state/selectors/downloads';
import * as select from '../../src/state/selectors/learner';
import {
  selectIsHistoryLoaded,
  selectPendingRecords,
  selectSignedOutRecordCount,
} from '../../src/state/selectors/sync';
import fixture from '../fixtures/device-format-1.json';
import { createExerciseWithVariant, createMeasurement } from '../support/builders';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import { createFormat1App } from '../support/format1App';
import { dispatchAndWait, killAtEachWrite, launchApp, launchSignedIn } from '../support/launchApp';
import { createStoredDevice } from '../support/storedDevice';
import { listLearnerKeys } from '../support/storedKeys';
import { getGoal, takeClass } from '../support/training';

// The fixture is what version 1.0.0 wrote. It is never regenerated: a change that fails here needs a migration.
const createUpgradedDevice = (overrides = {}) => createStoredDevice({ ...fixture, ...overrides });

function expectFixtureData(app) {
  const state = app.getState();
  expect(state.health.damageFound).toBe(false);
  expect(select.selectAccount(state).uid).toBe('learner');
  expect(selectIsHistoryLoaded(state)).toBe(true);
  expect(select.selectLogs(state)).toHaveLength(2);
  expect(selectPendingRecords(state)).toHaveLength(1);
  expect(getGoal(app)).toMatchObject({ status: 'active', enrollment: { programmeId: 'splits', currentDay: 3 } });
  expect(select.selectAttempt(state).stepIndex).toBe(1);
  expect(select.selectReminder(state).localTime).toBe('07:15');
  expect(select.selectPreferences(state)).toMatchObject({ language: 'nl', goEasyOn: ['knees'], restSec: 5 });
  expect(select.selectMeasurements(state)).toMatchObject([{ leftMm: 125 }]);
  expect(select.selectSavedClasses(state)).toMatchObject([{ name: 'Zondag' }]);
  expect([...select.selectFavouriteExerciseIds(state)]).toEqual(['step-1']);
  expect([...select.selectFavouriteSpecialIds(state)]).toEqual(['morning']);
  expect([...select.selectHiddenExerciseIds(state)]).toEqual(['step-2']);
  expect(selectDownloadTargets(state).map(({ kind }) => kind)).toEqual(['goal', 'special', 'savedClass', 'exercise']);
  expect(selectOfflineMedia(state).get('step-5')).toMatchObject({ voiceTrackId: 'voice-step-5-nl' });
  expect(state.settings).toMatchObject({ theme: 'dark', musicVolume: 0.4 });
  expect(app.services.serverData.getCatalogue().exercises).toHaveLength(5);
  expect(app.services.serverData.getEntitlement('learner').status).toBe('active');
}

describe('a device in format 1', () => {
  test('opens whole offline, whichever write of the migration a kill interrupts', () =>
    killAtEachWrite(
      () => ({ phone: createUpgradedDevice() }),
      ({ phone }) => phone.launch(),
      expectFixtureData,
    ));

  test('opens whole when its storage refuses every write', async () => {
    const phone = createUpgradedDevice();
    phone.storage.beforeWrite = () => Promise.reject(new Error('database or disk is full'));
    expectFixtureData(await launchApp(phone));
  });

  test('can resume its interrupted class', async () => {
    const app = await launchApp(createUpgradedDevice());
    const result = app.dispatch(startClass(RESUME_REQUEST, { isAnnounced: true }));
    expect(result).toMatchObject({ type: 'play', attempt: { stepIndex: 1, speed: 1 } });
  });

  test('plays its downloaded files offline after the exercise gains a variant and a new piano track', async () => {
    const app = await launchApp(createUpgradedDevice());
    const exercise = createExerciseWithVariant({ id: 'step-5', cautions: ['knees'], musicTrackId: 'piano-new' });
    const { variant } = resolveVariant(exercise, app.select(selectVariantContext));
    expect(selectPlayableExercise(app.getState(), exercise, variant)).toMatchObject({
      videoId: 'video-step-5',
      musicTrackId: 'piano-step-5',
      voiceTrackIds: { en: 'voice-step-5-nl' },
    });
  });

  test('keeps only the unsynced records of an account that had signed out', async () => {
    const app = await launchApp(createUpgradedDevice({ 'aplomb/1/device/session': { account: null } }));
    expect(app.select(selectSignedOutRecordCount)).toBe(1);
    expect(listLearnerKeys(app.phone).sort()).toEqual(['attempt', 'cursor', 'logs/2027-03']);
  });
});

describe('with version 1.0.0 on another device', () => {
  async function launchBothVersions(initialAction = setPreferences({})) {
    const app = await launchSignedIn();
    await dispatchAndWait(app, initialAction);
    const oldPhone = createFakeDevice({ server: app.phone.server });
    oldPhone.clock.set((oldPhone.server.now += 60_000));
    const oldApp = createFormat1App(oldPhone);
    async function writeOnOldApp(kind, record) {
      oldApp.writeRecord(kind, record);
      await oldApp.sync();
      await dispatchAndWait(app, refresh());
    }
    return { app, oldPhone, oldApp, writeOnOldApp };
  }

  test.each([
    ['keeps a go-easy choice that it had not received', false, ['knees', 'wrists']],
    ['unticks a go-easy choice that it had received', true, ['wrists']],
  ])('its write %s', async (_, hasSynced, expected) => {
    const { app, oldApp, writeOnOldApp } = await launchBothVersions(setPreferences({ goEasyOn: ['knees'] }));
    if (hasSynced) await oldApp.sync();
    await writeOnOldApp('preferences', { id: 'goEasyOn', value: ['wrists'] });
    expect(app.select(selectConcerns)).toEqual(expected);
  });

  test.each([
    ['keeps a split that it had not received', false, 300],
    ['clears a split that it had received', true, null],
  ])('its write %s', async (_, hasSynced, leftMm) => {
    const { app, oldApp, writeOnOldApp } = await launchBothVersions(
      saveRecords('measurements', createMeasurement({ leftMm: 300 })),
    );
    if (hasSynced) await oldApp.sync();
    await writeOnOldApp('measurements', createMeasurement({ sideMm: 400 }));
    expect(app.select(select.selectMeasurements)).toMatchObject([{ leftMm, sideMm: 400 }]);
  });

  test('its upgrade fetches the fields that it had dropped', async () => {
    const { app, oldPhone, oldApp } = await launchBothVersions();
    const log = takeClass(app, 4);
    await flushPromises();
    await oldApp.sync();
    expect(oldApp.getRecord('logs', log.id)).not.toEqual(log);
    expect((await launchApp(oldPhone)).select(select.selectLogs)).toEqual([log]);
  });
});
