import { afterEach, beforeEach, describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { requestDownload } from '../../src/state/actions/downloads';
import { setPreferences } from '../../src/state/actions/records';
import { selectVariantChoices } from '../../src/state/selectors/learner';
import { flushPromises } from '../support/fakeDevice';
import { createPlayableStore } from '../support/fakeMedia';
import { createFakeMediaStore } from '../support/fakeMediaStore';
import { advancePlayback } from './support/advancePlayback';
import { expoCamera, getPlayingUris, livePlayers } from './support/expoPlayers';
import { openApp, tap, withStore } from './support/openApp';
import { createVariantDevice, getPlayingVideoIds, startClassOn, startVariantClass } from './support/variantClass';

/** Longer than any switch of a loaded video. */
const SWITCH_SEC = 2.5;

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function switchRendition(phone, name) {
  await tap(name, 'switch');
  await advancePlayback(phone, SWITCH_SEC);
}

async function setOnline(phone, isOnline) {
  act(() => phone.setOnline(isOnline));
  await act(flushPromises);
}

async function changeSetting(name, isOn) {
  await tap('Sound and screen');
  fireEvent(screen.getByLabelText(name), 'valueChange', isOn);
  await act(flushPromises);
}

describe('Easier', () => {
  test('switches the video, the voice and the caption', async () => {
    await switchRendition(await startVariantClass(), 'Easier');
    expect(getPlayingUris()).toEqual([
      'stream://piano-step-1',
      'stream://video-easier-step-1',
      'stream://voice-easier-step-1-en',
    ]);
    expectText('Set-up of easier-step-1');
  });

  test('is remembered for the exercise', async () => {
    const phone = await startVariantClass();
    await switchRendition(phone, 'Easier');
    const choices = await withStore(phone, (store) => selectVariantChoices(store.getState()));
    expect([...choices]).toEqual([['step-1', 'easier']]);
  });

  test('keeps the second angle', async () => {
    const phone = await startVariantClass();
    for (const name of ['Angle', 'Easier']) await switchRendition(phone, name);
    expect(getPlayingVideoIds()).toEqual(['video-alt-easier-step-1']);
  });

  test('falls back to the text, with a notice, when its video fails', async () => {
    await switchRendition(
      await startVariantClass({ media: createPlayableStore({ broken: ['video-easier-step-1'] }) }),
      'Easier',
    );
    ['That video won’t load, so this one plays on.', 'Easier step-1'].forEach(expectText);
    expect(getPlayingVideoIds()).toEqual(['video-step-1']);
  });

  test('stays on when the standard video fails', async () => {
    const media = createPlayableStore({ broken: ['video-step-1'] });
    await switchRendition(
      await startVariantClass({ media, actions: [setPreferences({ startEasier: true })] }),
      'Easier',
    );
    expect(screen.getByRole('switch', { name: 'Easier' })).toBeChecked();
  });

  test('warns for a few seconds when it is turned off against a go-easy choice', async () => {
    const phone = await startVariantClass({ actions: [setPreferences({ goEasyOn: ['knees'] })] });
    await switchRendition(phone, 'Easier');
    expectText(/^Take care with this version: knees/i);
    await advancePlayback(phone, 5);
    expect(screen.queryByText(/^Take care/)).toBeNull();
  });
});

describe.each(['Easier', 'Angle'])('offline, %s', (name) => {
  test('says that its video is not downloaded, and requests none', async () => {
    const phone = await startVariantClass();
    await setOnline(phone, false);
    await switchRendition(phone, `${name}, not downloaded`);
    expectText('You’re offline, and that video isn’t downloaded.');
    expect(getPlayingVideoIds()).toEqual(['video-step-1']);
  });
});

test('a notice does not return with its exercise', async () => {
  const phone = await startVariantClass();
  await setOnline(phone, false);
  await tap('Angle, not downloaded', 'switch');
  await setOnline(phone, true);
  await tap('Skip exercise');
  await tap('Previous exercise');
  expect(screen.queryByText('You’re offline, and that video isn’t downloaded.')).toBeNull();
});

test('an exercise without a second angle has no Angle switch', async () => {
  await startVariantClass();
  await tap('Skip exercise');
  expect(screen.queryByRole('switch', { name: 'Angle' })).toBeNull();
});

test('the picture takes the shape that the clip reports', async () => {
  await startVariantClass();
  const view = screen.UNSAFE_getByType('VideoView');
  fireEvent(view, 'layout', { nativeEvent: { layout: { width: 320, height: 400 } } });
  act(
    () => void view.props.player.emit('sourceLoad', { availableVideoTracks: [{ size: { width: 1024, height: 640 } }] }),
  );
  expect(view.parent).toHaveStyle({ top: 100, width: 320, height: 200 });
});

test('Slow survives a relaunch', async () => {
  const phone = await startVariantClass();
  await advancePlayback(phone, 5);
  await tap(/^Slow/, 'switch');
  screen.unmount();
  await openApp(phone);
  await tap('Resume class');
  expect([...livePlayers].findLast(({ uri }) => uri.includes('piano')).rate).toBe(0.75);
});

test('a class names the captions’ language when the chosen one has not downloaded', async () => {
  const phone = await createVariantDevice({
    media: createFakeMediaStore(),
    actions: [requestDownload({ kind: 'goal', id: 'splits' })],
  });
  phone.setOnline(false);
  await withStore(phone, (store) => store.dispatch(setPreferences({ language: 'nl' })));
  await startClassOn(phone, 'nl');
  expectText('De ondertitels zijn Engels tot je taal is gedownload.');
});

describe('a stream whose URL never arrives', () => {
  const createHungStore = () => ({ ...createPlayableStore(), getStreamUrl: () => new Promise(() => {}) });

  test('is reported as loading within 3 s', async () => {
    await advancePlayback(await startVariantClass({ media: createHungStore() }), 3);
    expectText('Loading the video…');
  });

  test('can be retried after 10 s', async () => {
    const media = createHungStore();
    await advancePlayback(await startVariantClass({ media }), 10.1);
    Object.assign(media, createPlayableStore());
    await tap('Try again');
    expect(getPlayingVideoIds()).toEqual(['video-step-1']);
  });

  test('is requested again when the network returns', async () => {
    const media = createHungStore();
    const phone = await startVariantClass({ media });
    await setOnline(phone, false);
    await advancePlayback(phone, 10);
    Object.assign(media, createPlayableStore());
    await setOnline(phone, true);
    expect(getPlayingVideoIds()).toEqual(['video-step-1']);
  });
});

test.each([
  ['Captions', 'Cue of step-1'],
  ['Show the count', '3'],
])('turning off "%s" removes it from the player', async (name, text) => {
  await advancePlayback(await startVariantClass(), 10.5);
  const countMatches = () => screen.queryAllByText(text, { includeHiddenElements: true }).length;
  const initialCount = countMatches();
  await changeSetting(name, false);
  expect(countMatches()).toBe(initialCount - 1);
});

describe('the mirror', () => {
  const { getCameraPermissionsAsync, requestCameraPermissionsAsync } = expoCamera.Camera;
  const listCameras = () => screen.UNSAFE_queryAllByType('CameraView');

  function setPermission(granted) {
    for (const mock of [getCameraPermissionsAsync, requestCameraPermissionsAsync])
      mock.mockReset().mockResolvedValue({ granted });
  }

  test('does not use the camera until it is turned on', async () => {
    setPermission(true);
    await startVariantClass();
    await tap('Sound and screen');
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
    expect(listCameras()).toHaveLength(0);
  });

  test('shows the front camera without its microphone', async () => {
    setPermission(true);
    await startVariantClass();
    await changeSetting('Mirror', true);
    await waitFor(() =>
      expect(listCameras().map(({ props }) => props)).toMatchObject([{ facing: 'front', mute: true }]),
    );
  });

  test('stays off after a refusal, which it explains', async () => {
    setPermission(false);
    await startVariantClass();
    await changeSetting('Mirror', true);
    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(listCameras()).toHaveLength(0);
  });

  test('turns off when the permission is revoked in the system settings', async () => {
    setPermission(true);
    const phone = await startVariantClass();
    await changeSetting('Mirror', true);
    await waitFor(() => expect(listCameras()).toHaveLength(1));
    setPermission(false);
    for (const isInForeground of [false, true]) act(() => phone.setForeground(isInForeground));
    await waitFor(() => expect(listCameras()).toHaveLength(0));
  });
});

describe('in landscape, the controls', () => {
  const portraitWindow = Dimensions.get('window');
  const areControlsHidden = () => screen.queryByRole('button', { name: 'Show controls' }) !== null;

  beforeEach(() => Dimensions.set({ window: { ...portraitWindow, width: 844, height: 390 } }));
  afterEach(() => act(() => Dimensions.set({ window: portraitWindow })));

  test('hide after four seconds, until a tap', async () => {
    await advancePlayback(await startVariantClass(), 4.1);
    await tap('Show controls');
    expect(areControlsHidden()).toBe(false);
  });

  test('take no tap while hidden', async () => {
    await advancePlayback(await startVariantClass(), 4.1);
    await tap('Skip exercise');
    expect(getPlayingVideoIds()).toEqual(['video-step-1']);
  });

  test('return and stay while the class is paused', async () => {
    const phone = await startVariantClass();
    await advancePlayback(phone, 5);
    await tap('Pause');
    await advancePlayback(phone, 10);
    expect(areControlsHidden()).toBe(false);
  });

  test('stay while a screen reader is on', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    await advancePlayback(await startVariantClass(), 10);
    expect(areControlsHidden()).toBe(false);
  });

  test('change back to portrait without remounting the video', async () => {
    await startVariantClass();
    const view = screen.UNSAFE_getByType('VideoView');
    act(() => Dimensions.set({ window: portraitWindow }));
    expect(screen.UNSAFE_getAllByType('VideoView').includes(view)).toBe(true);
  });
});
