import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { planClass } from '../../src/domain/classes/plan';
import { deleteAccount, signOut } from '../../src/state/actions/account';
import { cancelDownload, removeAllDownloads, requestDownload } from '../../src/state/actions/downloads';
import { getPlanningContext } from '../../src/state/actions/planningContext';
import { chooseLanguage, removeRecord, saveRecords, setPreferences } from '../../src/state/actions/records';
import { refresh } from '../../src/state/actions/refresh';
import {
  selectCanPlayVariant,
  selectDownloadedBytes,
  selectDownloadJob,
  selectDownloadTargets,
  selectOfflineMedia,
} from '../../src/state/selectors/downloads';
import { downloadRemoved } from '../../src/state/slices/downloads';
import { createAuthoredCatalogue, createAuthoredExercise, createAuthoredVariant } from '../support/builders';
import { createFakeMediaStore, FILE_BYTES } from '../support/fakeMediaStore';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import { createFakeStorage } from '../support/fakeStorage';
import { createFakeServer } from '../support/fakeServer';
import { dispatchAndWait, launchApp, launchAsSubscriber, relaunchApp } from '../support/launchApp';

const EXERCISE = { kind: 'exercise', id: 'step-1' };
const OTHER_EXERCISE = { kind: 'exercise', id: 'step-2' };
const SPECIAL = { kind: 'special', id: 'morning' };
const GOAL = { kind: 'goal', id: 'splits' };
const EXERCISE_FILES = ['piano-shared', 'poster-step-1', 'video-step-1', 'voice-step-1-en'];
const INDEX_KEY = 'aplomb/1/device/downloads';

/** All exercises share one piano track. The first has a second angle and an easier variant. */
async function setUpApp(launch = launchAsSubscriber) {
  const published = createAuthoredCatalogue();
  Object.assign(published.exercises[0], {
    alternateVideoId: 'video-alt-step-1',
    easierVariant: createAuthoredVariant('step-1'),
  });
  published.exercises.push(createAuthoredExercise({ id: 'substitute' }));
  for (const exercise of published.exercises) exercise.musicTrackId = 'piano-shared';
  const media = createFakeMediaStore();
  const phone = createFakeDevice({ server: createFakeServer({ published }), adapters: { media } });
  return { media, phone, app: await launch(phone) };
}

const listFiles = (media) => [...media.downloaded].sort();
const listOfflineIds = (app) => [...selectOfflineMedia(app.getState()).keys()];
const getJob = (app, target) => selectDownloadJob(app.getState(), target);
const hangForever = () => new Promise(() => {});

describe('downloading', () => {
  test('stores an exercise’s video, voice, piano and poster', async () => {
    const { app, media } = await setUpApp();
    await dispatchAndWait(app, requestDownload(EXERCISE));
    expect(listFiles(media)).toEqual(EXERCISE_FILES);
  });

  test('fails the job when the MediaStore rejects', async () => {
    const { app, media } = await setUpApp();
    media.download = () => Promise.reject(new Error('The native module failed'));
    await dispatchAndWait(app, requestDownload(EXERCISE));
    expect(getJob(app, EXERCISE).failure).toBe('connection');
  });

  test('stores a programme’s cover', async () => {
    const { app, media } = await setUpApp();
    await dispatchAndWait(app, requestDownload(GOAL));
    expect(listFiles(media)).toContain('cover-splits');
  });

  test('transfers a shared file once, also for simultaneous requests', async () => {
    const { app, media } = await setUpApp();
    app.dispatch(requestDownload(GOAL));
    await dispatchAndWait(app, requestDownload(SPECIAL));
    expect(media.transferredIds.toSorted()).toEqual(listFiles(media));
  });

  test('reports progress over the whole class', async () => {
    const { app, media } = await setUpApp();
    media.stallAt('poster-step-3');
    await dispatchAndWait(app, requestDownload(SPECIAL));
    expect(getJob(app, SPECIAL).percent).toBe(40);
  });

  test('refuses a premium special to a guest', async () => {
    const { app, media } = await setUpApp(launchApp);
    await dispatchAndWait(app, requestDownload({ kind: 'special', id: 'bedtime' }));
    expect(listFiles(media)).toEqual([]);
  });

  test('is not synced to the account’s other devices', async () => {
    const { app, phone } = await setUpApp();
    await dispatchAndWait(app, requestDownload(EXERCISE));
    await dispatchAndWait(app, refresh());
    const otherApp = await launchAsSubscriber(createFakeDevice({ server: phone.server }));
    expect(selectDownloadTargets(otherApp.getState())).toEqual([]);
  });

  test('keeps a saved class’s name out of the index that all accounts share', async () => {
    const { app, phone } = await setUpApp();
    app.dispatch(saveRecords('savedClasses', { id: 'mine', name: 'After surgery', exerciseIds: ['step-1'] }));
    await dispatchAndWait(app, requestDownload({ kind: 'savedClass', id: 'mine' }));
    expect(phone.storage.values.get(INDEX_KEY)).toContain('savedClass/mine');
    expect(phone.storage.values.get(INDEX_KEY)).not.toContain('surgery');
  });

  test('replaces only the voice when updating after a change of language', async () => {
    const { app, media } = await setUpApp();
    await dispatchAndWait(app, requestDownload(EXERCISE));
    await dispatchAndWait(app, chooseLanguage('ru'));
    await dispatchAndWait(app, requestDownload(EXERCISE));
    expect(media.transferredIds.slice(EXERCISE_FILES.length)).toEqual(['voice-step-1-ru']);
    expect(listFiles(media)).not.toContain('voice-step-1-en');
  });
});

describe('variants', () => {
  const EASIER_FILES = ['piano-shared', 'poster-easier-step-1', 'video-easier-step-1', 'voice-easier-step-1-en'];

  test('an update replaces the stored variant with the one that will play', async () => {
    const { app, media } = await setUpApp();
    await dispatchAndWait(app, requestDownload(EXERCISE));
    app.dispatch(saveRecords('variantChoices', { id: 'step-1', variant: 'easier' }));
    await dispatchAndWait(app, requestDownload(EXERCISE));
    expect(listFiles(media)).toEqual(EASIER_FILES);
  });

  test('a stored easier variant survives a relaunch', async () => {
    const { app, phone } = await setUpApp();
    app.dispatch(setPreferences({ startEasier: true }));
    await dispatchAndWait(app, requestDownload(EXERCISE));
    expect(listOfflineIds(await relaunchApp(phone, app))).toEqual(['step-1/easier']);
  });

  test.each([
    { variant: 'standard', angle: 'main', online: false, expected: true },
    { variant: 'easier', angle: 'main', online: false, expected: false },
    { variant: 'standard', angle: 'alternate', online: false, expected: false },
    { variant: 'standard', angle: 'alternate', online: true, expected: true },
    { variant: 'easier', angle: 'alternate', online: true, expected: false },
  ])(
    'selectCanPlayVariant is $expected for $variant, $angle (online: $online)',
    async ({ variant, angle, online, expected }) => {
      const { app, phone } = await setUpApp();
      await dispatchAndWait(app, requestDownload(EXERCISE));
      phone.setOnline(online);
      const exercise = app.services.serverData.getCatalogue().getExercise('step-1');
      expect(selectCanPlayVariant(app.getState(), exercise, variant, angle)).toBe(expected);
    },
  );
});

test('a stored substitute plays offline after its original is no longer hidden', async () => {
  const { app, phone } = await setUpApp();
  app.dispatch(saveRecords('hiddenExercises', { id: 'step-2' }));
  await dispatchAndWait(app, requestDownload(SPECIAL));
  app.dispatch(removeRecord('hiddenExercises', 'step-2'));
  phone.setOnline(false);
  const { slots } = planClass({ source: 'special', programmeId: SPECIAL.id }, app.dispatch(getPlanningContext()));
  expect(slots[1].exercise.id).toBe('substitute');
});

test('an update without Premium keeps the days that were downloaded with it', async () => {
  const { app, phone } = await setUpApp();
  phone.server.published.programmes[0].plan = [['step-1'], ...Array(13).fill(['step-2', 'step-3'])];
  await dispatchAndWait(app, refresh());
  await dispatchAndWait(app, requestDownload(GOAL));
  await dispatchAndWait(app, signOut());
  await dispatchAndWait(app, requestDownload(GOAL));
  expect(listOfflineIds(app)).toEqual(['step-1', 'step-2', 'step-3']);
});

describe('an interrupted job', () => {
  test.each(['setOnline', 'setForeground'])('finishes after %s(true)', async (setStatus) => {
    const { app, media, phone } = await setUpApp();
    media.failAt('video-step-2', 'connection');
    await dispatchAndWait(app, requestDownload(SPECIAL));
    phone[setStatus](false);
    media.clearFaults();
    phone[setStatus](true);
    await flushPromises();
    expect(listOfflineIds(app)).toHaveLength(5);
  });

  test('finishes when its transfer fails only after the return to the foreground', async () => {
    const { app, media, phone } = await setUpApp();
    let endTransfer;
    media.failAt('video-step-2', new Promise((resolve) => (endTransfer = resolve)));
    await dispatchAndWait(app, requestDownload(SPECIAL));
    phone.setForeground(false);
    phone.setForeground(true);
    await flushPromises();
    media.clearFaults();
    endTransfer('connection');
    await flushPromises();
    expect(listOfflineIds(app)).toHaveLength(5);
  });

  test('is not resumed after a full disk', async () => {
    const { app, media, phone } = await setUpApp();
    media.failAt('video-step-1', 'diskFull');
    await dispatchAndWait(app, requestDownload(EXERCISE));
    phone.setOnline(false);
    phone.setOnline(true);
    expect(getJob(app, EXERCISE).failure).toBe('diskFull');
  });
});

describe('a failure', () => {
  test.each(['connection', 'diskFull'])('of kind %s keeps the finished exercises only', async (failure) => {
    const { app, media } = await setUpApp();
    media.failAt('video-step-2', failure);
    await dispatchAndWait(app, requestDownload(SPECIAL));
    expect(getJob(app, SPECIAL).failure).toBe(failure);
    expect(listFiles(media)).toEqual(['cover-morning', ...EXERCISE_FILES]);
  });

  test('to save the index writes no file', async () => {
    const { app, media, phone } = await setUpApp();
    phone.storage.beforeWrite = () => Promise.reject(new Error('database or disk is full'));
    await dispatchAndWait(app, requestDownload(EXERCISE));
    expect(getJob(app, EXERCISE).failure).toBe('diskFull');
    expect(media.transferredIds).toEqual([]);
  });

  test('is immediate for running and queued jobs when the connection drops', async () => {
    const { app, media, phone } = await setUpApp();
    media.stallAt('video-step-1');
    await dispatchAndWait(app, requestDownload(EXERCISE));
    await dispatchAndWait(app, requestDownload(GOAL));
    phone.setOnline(false);
    expect([getJob(app, EXERCISE).failure, getJob(app, GOAL).failure]).toEqual(['connection', 'connection']);
  });

  test('is immediate on Wi-Fi with no internet', async () => {
    const { app, phone } = await setUpApp();
    phone.network = async () => undefined;
    await dispatchAndWait(app, refresh());
    app.dispatch(requestDownload(EXERCISE));
    expect(getJob(app, EXERCISE).failure).toBe('connection');
  });
});

describe('cancelling', () => {
  test('a first download removes its finished exercises too', async () => {
    const { app, media } = await setUpApp();
    media.stallAt('video-step-3');
    await dispatchAndWait(app, requestDownload(SPECIAL));
    await dispatchAndWait(app, cancelDownload(SPECIAL));
    expect(listFiles(media)).toEqual([]);
  });

  test('an update keeps the earlier version', async () => {
    const { app, media } = await setUpApp();
    await dispatchAndWait(app, requestDownload(EXERCISE));
    await dispatchAndWait(app, chooseLanguage('ru'));
    media.stallAt('voice-step-1-ru');
    await dispatchAndWait(app, requestDownload(EXERCISE));
    await dispatchAndWait(app, cancelDownload(EXERCISE));
    expect(listFiles(media)).toEqual(EXERCISE_FILES);
  });

  test('does not abort a new request for the same target', async () => {
    const { app, media } = await setUpApp();
    media.stallAt('video-step-1');
    await dispatchAndWait(app, requestDownload(EXERCISE));
    media.clearFaults();
    app.dispatch(cancelDownload(EXERCISE));
    await dispatchAndWait(app, requestDownload(EXERCISE));
    expect(listFiles(media)).toEqual(EXERCISE_FILES);
  });
});

describe('removing', () => {
  test('keeps a shared track while another download needs it', async () => {
    const { app, media } = await setUpApp();
    await dispatchAndWait(app, requestDownload(OTHER_EXERCISE));
    await dispatchAndWait(app, requestDownload(EXERCISE));
    await dispatchAndWait(app, downloadRemoved({ target: OTHER_EXERCISE }));
    expect(listFiles(media)).toEqual(EXERCISE_FILES);
  });

  test('frees space on a disk that is too full to save the index', async () => {
    const { app, media, phone } = await setUpApp();
    await dispatchAndWait(app, requestDownload(EXERCISE));
    phone.storage.beforeWrite = () => Promise.reject(new Error('database or disk is full'));
    await dispatchAndWait(app, removeAllDownloads());
    expect(listFiles(media)).toEqual([]);
  });

  test('the account deletes every file, also during a download', async () => {
    const { app, media } = await setUpApp();
    media.stallAt('video-step-3');
    await dispatchAndWait(app, requestDownload(GOAL));
    await dispatchAndWait(app, deleteAccount());
    expect(listFiles(media)).toEqual([]);
  });
});

describe('a launch', () => {
  test('deletes the files of an exercise that a kill interrupted', async () => {
    const { app, media, phone } = await setUpApp();
    media.stallAt('video-step-2');
    await dispatchAndWait(app, requestDownload(SPECIAL));
    expect(listFiles(media)).toContain('poster-step-2');
    await relaunchApp(phone, app);
    expect(listFiles(media)).toEqual(['cover-morning', ...EXERCISE_FILES]);
  });

  test('stops counting an exercise as offline when its file has disappeared', async () => {
    const { app, media, phone } = await setUpApp();
    await dispatchAndWait(app, requestDownload(SPECIAL));
    media.downloaded.delete('video-step-2');
    expect(listOfflineIds(await relaunchApp(phone, app))).toEqual(['step-1', 'step-3', 'step-4', 'step-5']);
  });

  test('empties an index that a backup restored without its files', async () => {
    const { app, media, phone } = await setUpApp();
    await dispatchAndWait(app, requestDownload(SPECIAL));
    media.downloaded.clear();
    expect((await relaunchApp(phone, app)).getState().downloads).toEqual({ items: {}, exercises: {}, fileSizes: {} });
  });

  test('deletes a file that has no index entry', async () => {
    const { app, media, phone } = await setUpApp();
    await dispatchAndWait(app, requestDownload(SPECIAL));
    const expectedFiles = listFiles(media);
    media.downloaded.add('video-unpublished');
    await relaunchApp(phone, app);
    expect(listFiles(media)).toEqual(expectedFiles);
  });

  test('keeps the index when the files cannot be listed', async () => {
    const { app, media, phone } = await setUpApp();
    await dispatchAndWait(app, requestDownload(SPECIAL));
    media.listMediaIds = () => Promise.reject(new Error('I/O error'));
    expect(listOfflineIds(await relaunchApp(phone, app))).toHaveLength(5);
  });

  test('deletes the files of a damaged index', async () => {
    const { app, media, phone } = await setUpApp();
    await dispatchAndWait(app, requestDownload(SPECIAL));
    phone.storage.values.set(INDEX_KEY, '{"items":');
    await relaunchApp(phone, app);
    expect(listFiles(media)).toEqual([]);
  });
});

test('the index matches the files after any sequence of actions and faults, and a kill at any write', async () => {
  const anyTarget = fc.constantFrom(EXERCISE, OTHER_EXERCISE, SPECIAL, GOAL);
  const anyStep = fc.record({
    action: fc.oneof(
      { arbitrary: anyTarget.map(requestDownload), weight: 4 },
      anyTarget.map(cancelDownload),
      anyTarget.map((target) => downloadRemoved({ target })),
      fc.constantFrom('en', 'nl').map(chooseLanguage),
    ),
    faultyMediaId: fc.constantFrom(null, 'video-step-1', 'voice-step-2-nl', 'video-step-4'),
    fault: fc.constantFrom('connection', 'diskFull', hangForever()),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 3, maxLength: 10 }),
      fc.noBias(fc.nat(30)),
      async (steps, writesBeforeKill) => {
        const { app, media, phone } = await setUpApp();
        phone.storage.beforeWrite = () => (writesBeforeKill-- > 0 ? undefined : hangForever());
        for (const { action, faultyMediaId, fault } of steps) {
          media.failAt(faultyMediaId, fault);
          await dispatchAndWait(app, action);
        }
        phone.storage = createFakeStorage(phone.storage.values);

        const state = (await relaunchApp(phone, app)).getState();
        const offlineMediaIds = [...selectOfflineMedia(state).values()].flatMap(Object.values);
        expect(listFiles(media)).toEqual(expect.arrayContaining(offlineMediaIds));
        expect(selectDownloadedBytes(state)).toBe(media.downloaded.size * FILE_BYTES);
      },
    ),
  );
});
