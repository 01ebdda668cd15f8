import { describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { signOut } from '../../src/state/actions/account';
import { requestDownload } from '../../src/state/actions/downloads';
import { chooseLanguage, saveRecords, setPreferences } from '../../src/state/actions/records';
import { refresh } from '../../src/state/actions/refresh';
import { createAuthoredVariant } from '../support/builders';
import { createFakeMediaStore } from '../support/fakeMediaStore';
import { createReturningDevice, openApp, openTab, tap, withStore } from './support/openApp';

const SPECIAL = { kind: 'special', id: 'morning' };
const SAVED_CLASS = { kind: 'savedClass', id: 'mine' };

async function createPhoneWithDownload(target = SPECIAL) {
  const media = createFakeMediaStore();
  function prepare(store) {
    store.dispatch(saveRecords('savedClasses', { id: SAVED_CLASS.id, name: 'Mondays', exerciseIds: ['step-1'] }));
    store.dispatch(requestDownload(target));
  }
  return { media, phone: await createReturningDevice({ subscribed: true, adapters: { media }, prepare }) };
}

const dispatchBeforeLaunch = (phone, action) => withStore(phone, (store) => store.dispatch(action));

async function openGoalAsGuest(media) {
  await openApp(await createReturningDevice({ adapters: { media } }));
  await tap('See the plan');
}

async function openDownloads(phone) {
  await openApp(phone);
  await tap('Settings');
  await tap(/^Downloads/);
}

/** Starts the downloaded special offline, and returns the local paths that the player was given. */
async function playOffline(phone, media) {
  phone.setOnline(false);
  await openApp(phone);
  const localPathSpy = jest.spyOn(media, 'localPath');
  await tap(/^Title of morning/);
  return Promise.all(localPathSpy.mock.results.map(({ value }) => value));
}

describe('a goal’s page', () => {
  it('downloads a guest’s free day from a row that states its size', async () => {
    await openGoalAsGuest(createFakeMediaStore());
    await tap(/The free first day.*about\s9\sMB/);
    expect(screen.getByText('Ready offline')).toBeOnTheScreen();
  });

  it('shows progress until the download is cancelled', async () => {
    const media = createFakeMediaStore();
    media.stallAt('poster-step-3');
    await openGoalAsGuest(media);
    await tap(/The free first day/);
    expect(screen.getByRole('progressbar', { name: 'Downloading' })).toHaveAccessibilityValue({ now: 40 });
    await tap('Cancel download: Title of splits');
    expect(screen.getByText('Download')).toBeOnTheScreen();
  });

  it.each([
    ['connection', /We couldn’t fetch a file/],
    ['diskFull', /This device is full/],
  ])('explains a %s failure and finishes on Retry', async (failure, expectedMessage) => {
    const media = createFakeMediaStore();
    media.failAt('video-step-2', failure);
    await openGoalAsGuest(media);
    await tap(/The free first day/);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    media.clearFaults();
    await tap(/^Retry/);
    expect(screen.getByText('Ready offline')).toBeOnTheScreen();
  });

  it('says that a download is waiting while the device is offline', async () => {
    const phone = await createReturningDevice({ adapters: { media: createFakeMediaStore() } });
    await openApp(phone);
    await tap('See the plan');
    act(() => phone.setOnline(false));
    await tap(/The free first day/);
    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  });

  it('offers no download without a MediaStore', async () => {
    await openGoalAsGuest(undefined);
    expect(screen.queryByText('Download')).toBeNull();
  });
});

describe('the “Ready offline” mark', () => {
  it('is on the card of the downloaded goal only', async () => {
    await openApp((await createPhoneWithDownload({ kind: 'goal', id: 'splits' })).phone);
    await openTab('Goals');
    expect(screen.getByRole('button', { name: /Ready offline/ })).toHaveTextContent(/Title of splits/);
  });

  it('names day 1 when the rest of the goal is locked', async () => {
    const { phone } = await createPhoneWithDownload({ kind: 'goal', id: 'splits' });
    await dispatchBeforeLaunch(phone, signOut());
    await openApp(phone);
    await openTab('Goals');
    expect(screen.getByText('Day 1 ready offline')).toBeOnTheScreen();
  });

  it('has a matching day 1 label in the list of downloads', async () => {
    const { phone } = await createPhoneWithDownload({ kind: 'goal', id: 'splits' });
    await dispatchBeforeLaunch(phone, signOut());
    await openDownloads(phone);
    expect(screen.getByText(/^Goal\s· Day\s1\s·/)).toBeOnTheScreen();
  });

  it('is on the library row of a downloaded exercise', async () => {
    await openApp((await createPhoneWithDownload({ kind: 'exercise', id: 'step-2' })).phone);
    await openTab('Library');
    expect(screen.getByRole('button', { name: /Ready offline/ })).toHaveTextContent(/Title of step-2/);
  });
});

describe('the Downloads screen', () => {
  it('lists a download with its size', async () => {
    await openDownloads((await createPhoneWithDownload()).phone);
    expect(screen.getByText('Special · 21 MB')).toBeOnTheScreen();
  });

  it.each(['Remove download: Title of morning', 'Remove all'])('deletes the files after “%s”', async (buttonName) => {
    const { phone, media } = await createPhoneWithDownload();
    await openDownloads(phone);
    await tap(buttonName);
    await tap('Remove');
    expect(screen.getByText('Nothing downloaded yet')).toBeOnTheScreen();
    expect(media.downloaded.size).toBe(0);
  });

  it.each([
    ['a re-filmed exercise', ({ exercises }) => (exercises[0].videoId = 'video-new'), /1 exercise has a new recording/],
    ['a removed exercise', ({ exercises }) => exercises.pop(), /1 exercise has left the library/],
    ['an unpublished special', ({ programmes }) => (programmes[2].published = false), /This has left the library/],
  ])('explains %s', async (_name, editCatalogue, expectedMessage) => {
    const { phone } = await createPhoneWithDownload();
    editCatalogue(phone.server.published);
    await openDownloads(phone);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says when the learner’s choices have outdated a download', async () => {
    const { phone } = await createPhoneWithDownload();
    phone.server.published.exercises[0].easierVariant = createAuthoredVariant('step-1');
    await dispatchBeforeLaunch(phone, setPreferences({ startEasier: true }));
    await openDownloads(phone);
    expect(screen.getByText(/1 exercise no longer matches your choices/)).toBeOnTheScreen();
  });

  it('completes a download that lacks an exercise', async () => {
    const { phone, media } = await createPhoneWithDownload();
    media.downloaded.delete('video-step-2');
    await openDownloads(phone);
    await tap(/^Download the rest/);
    expect(media.downloaded).toContain('video-step-2');
  });

  it('drops the download of a saved class that is deleted', async () => {
    const { phone, media } = await createPhoneWithDownload(SAVED_CLASS);
    await openDownloads(phone);
    await tap(/^Mondays/);
    await tap('Delete class');
    await tap('Delete');
    expect(media.downloaded.size).toBe(0);
  });

  it('hides the name of a saved class after its owner signs out', async () => {
    const { phone } = await createPhoneWithDownload(SAVED_CLASS);
    await dispatchBeforeLaunch(phone, signOut());
    await openDownloads(phone);
    expect(screen.getByText('A saved class')).toBeOnTheScreen();
  });
});

describe('offline, a downloaded class', () => {
  it('plays the voice it has after a change of language', async () => {
    const { phone, media } = await createPhoneWithDownload();
    await dispatchBeforeLaunch(phone, chooseLanguage('ru'));
    expect(await playOffline(phone, media)).toContain('file://voice-step-1-en');
  });

  it('plays the earlier recording of a re-filmed exercise', async () => {
    const { phone, media } = await createPhoneWithDownload();
    phone.server.published.exercises[0].videoId = 'video-new';
    await dispatchBeforeLaunch(phone, refresh());
    expect(await playOffline(phone, media)).toContain('file://video-step-1');
  });
});
