import { describe, expect, test, vi } from 'vitest';
import { computeOutcome } from '../../src/domain/classes/attempt';
import { getCountdown, getPlaybackStatus } from '../../src/domain/player/playbackState';
import { createExercise } from '../support/builders';
import { flushPromises } from '../support/fakeDevice';
import { createPlayableStore } from '../support/fakeMedia';
import { getDriftMs, startPlayback } from '../support/startPlayback';

describe('playing a class', () => {
  test('starts video, voice and piano together, from the device where it can', async () => {
    const { getPlayingUris } = await startPlayback({ media: createPlayableStore({ downloaded: ['video-a'] }) });
    expect(getPlayingUris()).toEqual(['file://video-a', 'stream://piano-a', 'stream://voice-a-en']);
  });

  test('seeks the next video once in the last 3 seconds, to restart a suspended decoder', async () => {
    const { advance, outputs } = await startPlayback();
    await advance(56.5);
    expect(outputs.findTrack('video-b').seekCount).toBe(0);
    await advance(3);
    expect(outputs.findTrack('video-b').seekCount).toBe(1);
  });

  test('has the next exercise loaded, so that it starts on the very tick that ends this one', async () => {
    const { advance, phone, getPlayingUris } = await startPlayback();
    await advance(59.9);
    phone.clock.advance(150);
    expect(getPlayingUris()).toEqual(['stream://piano-b', 'stream://video-b', 'stream://voice-b-en']);
  });

  test('leaving the foreground 10 s into a minute pauses silently at 50 s, and time away earns nothing', async () => {
    const { advance, phone, getPlayingUris, getState } = await startPlayback();
    await advance(10);
    phone.setForeground(false);
    await advance(120);
    phone.setForeground(true);
    await advance(1);
    expect([getPlaybackStatus(getState()), getPlayingUris()]).toEqual(['paused', []]);
    expect(getCountdown(getState()).seconds).toBeCloseTo(50);
    expect(computeOutcome(getState().steps).durationSec).toBe(10);
  });

  test('an hour with every tick 15 ms late and a 3 s stall plays its length, on six players at most', async () => {
    const exercises = Array.from({ length: 72 }, (_, n) => createExercise({ id: `${n}`, durationSec: 50 }));
    const { advance, outputs, getState, stop } = await startPlayback({ exercises, tickLateMs: 15 });
    await advance(20);
    outputs.findTrack('video-0').setStatus('loading');
    await advance(3);
    outputs.findTrack('video-0').setStatus('ready');
    while (!getState().hasEnded) {
      await advance(10, 10_000);
      expect(outputs.listOpenTracks().length).toBeLessThanOrEqual(6);
    }
    expect(Math.abs(getState().updatedAtMs - 3_603_000)).toBeLessThan(100);
    expect(computeOutcome(getState().steps)).toMatchObject({ durationSec: 3600, exercisesDone: 72 });
    expect(outputs.listPlayingTracks()).toEqual([]);
    stop();
    expect(outputs.listOpenTracks()).toEqual([]);
  });

  test('keeps tracks that start unevenly within 80 ms, after pauses, a skip, a stall and slow motion', async () => {
    const getStartLagMs = (uri) => (uri.includes('video') ? 10 : uri.includes('piano') ? 180 : 90);
    const { advance, dispatch, outputs } = await startPlayback({ outputOptions: { getStartLagMs } });
    const setVideoStatus = (status) => () => outputs.findTrack('video-b').setStatus(status);
    const disruptions = [
      ['pause', 'resume'],
      ['pause', 'resume'],
      ['skip'],
      [setVideoStatus('loading'), setVideoStatus('ready')],
      [{ type: 'setSpeed', speed: 0.75 }],
    ];
    for (const inputs of disruptions) {
      for (const input of inputs) {
        if (typeof input === 'function') input();
        else dispatch(input);
        await advance(2);
      }
      expect(getDriftMs(outputs)).toBeLessThan(80);
    }
    expect(outputs.findTrack('video-b').seekCount).toBe(0);
  });

  test('loops a short video and piano without seeking, and lets the voice end', async () => {
    const { advance, outputs, getPlayingUris } = await startPlayback({ outputOptions: { getDurationSec: () => 8 } });
    await advance(30);
    expect(getPlayingUris()).toEqual(['stream://piano-a', 'stream://video-a']);
    expect(outputs.tracks.map(({ seekCount }) => seekCount)).toEqual([0, 0, 0, 0, 0, 0]);
  });

  test('takes every track to the saved position, and back to the start on "back"', async () => {
    const { outputs, dispatch } = await startPlayback({ start: { stepIndex: 1, positionSec: 21 } });
    const getPositions = () => outputs.listPlayingTracks().map((track) => track.getPositionSec());
    expect(getPositions()).toEqual([21, 21, 21]);
    dispatch('back');
    expect(getPositions()).toEqual([0, 0, 0]);
  });

  test('restarts every track together when a loop repeats', async () => {
    const { outputs, advance } = await startPlayback({
      start: { positionSec: 8, loopRange: { fromSec: 8, toSec: 16 } },
    });
    await advance(9);
    expect(outputs.listPlayingTracks().map((track) => track.getPositionSec())).toEqual(
      Array(3).fill(expect.closeTo(9, 0)),
    );
  });

  test('pauses when the system stops the sound', async () => {
    const { outputs, getState, getPlayingUris } = await startPlayback();
    outputs.findTrack('piano-a').interrupt();
    expect([getPlaybackStatus(getState()), getPlayingUris()]).toEqual(['paused', []]);
  });

  test('leaves no player behind when skipped through faster than anything can load', async () => {
    const { dispatch, stop, outputs } = await startPlayback();
    for (const type of ['skip', 'skip', 'back']) dispatch(type);
    stop();
    await flushPromises();
    expect(outputs.listOpenTracks()).toEqual([]);
  });
});

describe('a video that fails', () => {
  const countLoads = (outputs, id) => outputs.tracks.filter(({ uri }) => uri.endsWith(id)).length;

  test('is retried once, then waits in silence to be tried again', async () => {
    const { outputs, getState, getPlayingUris, media, controller, advance } = await startPlayback({
      media: createPlayableStore({ broken: ['video-a'] }),
    });
    await advance(5);
    expect([
      getPlaybackStatus(getState()),
      countLoads(outputs, 'video-a'),
      getPlayingUris(),
      outputs.utterances,
    ]).toEqual(['failed', 2, [], []]);
    media.broken.clear();
    controller.retry();
    await flushPromises();
    expect(getPlaybackStatus(getState())).toBe('playing');
  });

  test('is reported if its player cannot be created', async () => {
    const { outputs, dispatch, getState } = await startPlayback();
    outputs.openVideo = () => {
      throw new Error('No decoder is available');
    };
    dispatch('skip');
    await flushPromises();
    dispatch('skip');
    await flushPromises();
    expect([getState().stepIndex, getPlaybackStatus(getState())]).toEqual([2, 'failed']);
  });

  test('goes on from where it broke off', async () => {
    const { outputs, advance } = await startPlayback();
    await advance(20);
    outputs.findTrack('video-a').setStatus('failed');
    await flushPromises();
    expect(outputs.findTrack('video-a').getPositionSec()).toBeCloseTo(20);
    expect(getDriftMs(outputs)).toBeLessThan(1);
  });

  test('gets a new try on its turn if it failed while preloading', async () => {
    const { advance, media, getState } = await startPlayback({ media: createPlayableStore({ broken: ['video-b'] }) });
    await advance(30);
    media.broken.clear();
    await advance(31);
    expect([getState().stepIndex, getPlaybackStatus(getState())]).toEqual([1, 'playing']);
  });

  test('is retried when the network returns', async () => {
    const media = createPlayableStore({ broken: ['video-a', 'voice-a-en', 'piano-a'] });
    const { updateSettings, getPlayingUris } = await startPlayback({ media, isOffline: true });
    media.broken.clear();
    updateSettings({ isOffline: false });
    await flushPromises();
    expect(getPlayingUris()).toEqual(['stream://piano-a', 'stream://video-a', 'stream://voice-a-en']);
  });

  test('stays paused when the network returns after the app has left the foreground', async () => {
    const media = createPlayableStore({ broken: ['video-a'] });
    const { phone, updateSettings, getState } = await startPlayback({ media, isOffline: true });
    phone.setForeground(false);
    media.broken.clear();
    updateSettings({ isOffline: false });
    await flushPromises();
    expect(getPlaybackStatus(getState())).toBe('paused');
  });

  const createPreparingStore = () => ({ ...createPlayableStore(), getStreamUrl: vi.fn(() => new Promise(() => {})) });

  test.each([
    { isOffline: false, expected: 'loading' },
    { isOffline: true, expected: 'failed' },
  ])('to get a URL for a minute is $expected when offline is $isOffline', async ({ isOffline, expected }) => {
    const { advance, getState } = await startPlayback({ media: createPreparingStore(), isOffline });
    await advance(60);
    expect(getPlaybackStatus(getState())).toBe(expected);
  });

  test('to get a URL has its request aborted when the class stops', async () => {
    const { media, stop } = await startPlayback({ media: createPreparingStore() });
    const [, signal] = media.getStreamUrl.mock.calls.find(([mediaId]) => mediaId === 'video-a');
    expect(signal.aborted).toBe(false);
    stop();
    expect(signal.aborted).toBe(true);
  });

  test.each([
    { isOffline: false, seconds: 20 },
    { isOffline: true, seconds: 3 },
  ])('by hanging is given up after $seconds s when offline is $isOffline', async ({ isOffline, seconds }) => {
    const { advance, getState } = await startPlayback({
      media: createPlayableStore({ hanging: ['video-a'] }),
      isOffline,
    });
    await advance(seconds - 0.5);
    expect(getPlaybackStatus(getState())).toBe('loading');
    await advance(1);
    expect(getPlaybackStatus(getState())).toBe('failed');
  });
});

describe('the sound', () => {
  test('is the English voice when the Dutch one fails', async () => {
    const { getPlayingUris } = await startPlayback({
      language: 'nl',
      media: createPlayableStore({ broken: ['voice-a-nl'] }),
    });
    expect(getPlayingUris()).toContain('stream://voice-a-en');
  });

  test('is whichever voice was downloaded when offline, but the chosen one when online', async () => {
    const choice = { language: 'nl', media: createPlayableStore({ downloaded: ['voice-a-ru'] }) };
    expect((await startPlayback({ ...choice, isOffline: true })).getPlayingUris()).toContain('file://voice-a-ru');
    expect((await startPlayback(choice)).getPlayingUris()).toContain('stream://voice-a-nl');
  });

  test('keeps the piano when no voice track plays, and has the phone read each line once', async () => {
    const { getPlayingUris, outputs, advance } = await startPlayback({
      media: createPlayableStore({ broken: ['voice-a-en'] }),
    });
    await advance(20);
    expect(getPlayingUris()).toEqual(['stream://piano-a', 'stream://video-a']);
    expect(outputs.utterances.map(({ text }) => text)).toEqual(['Title of a. Set-up of a', 'Cue of a']);
  });

  test('is not waited for beyond two seconds, and joins in at the class position', async () => {
    const { outputs, advance, getState } = await startPlayback({
      media: createPlayableStore({ hanging: ['piano-a'] }),
    });
    await advance(5);
    expect(getState().positionSec).toBeCloseTo(3);
    outputs.findTrack('piano-a').setStatus('ready');
    expect(getDriftMs(outputs)).toBeLessThan(1);
  });

  test('is the phone’s voice by choice, in the language of the text, and stops on pause', async () => {
    const { getPlayingUris, outputs, dispatch } = await startPlayback({
      phoneVoice: true,
      language: 'nl',
      textLanguage: 'ru',
    });
    expect(getPlayingUris()).toEqual(['stream://piano-a', 'stream://video-a']);
    expect(outputs.utterances).toMatchObject([{ text: 'Title of a (ru). Set-up of a', language: 'ru' }]);
    dispatch('pause');
    expect(outputs.isSpeaking).toBe(false);
  });

  test('dips the piano under a cue, in proportion to the learner’s volume', async () => {
    const { outputs, advance, updateSettings } = await startPlayback();
    await advance(6);
    expect(outputs.findTrack('piano-a').volume).toBe(0.8);
    await advance(2.5);
    expect(outputs.findTrack('piano-a').volume).toBe(0.36);
    updateSettings({ musicVolume: 0.4 });
    expect(outputs.findTrack('piano-a').volume).toBe(0.18);
  });

  test('drops the piano and lets another app play when the learner turns to their own music', async () => {
    const { outputs, getPlayingUris, updateSettings } = await startPlayback();
    expect(outputs.isMixing).toBe(false);
    updateSettings({ ownMusic: true });
    expect([outputs.isMixing, getPlayingUris()]).toEqual([true, ['stream://video-a', 'stream://voice-a-en']]);
  });

  test('is the phone’s voice alone with no media store, and the class runs to its end', async () => {
    const { outputs, advance, getState } = await startPlayback({ media: null });
    await advance(180.1);
    expect([getState().hasEnded, outputs.tracks.length, outputs.utterances.length]).toEqual([true, 0, 6]);
  });
});
