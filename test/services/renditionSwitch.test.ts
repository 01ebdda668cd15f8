import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getPlaybackStatus } from '../../src/domain/player/playbackState';
import { createExerciseWithVariant } from '../support/builders';
import { flushPromises } from '../support/fakeDevice';
import { createPlayableStore } from '../support/fakeMedia';
import { getDriftMs, startPlayback } from '../support/startPlayback';

const STANDARD = { variant: 'standard', angle: 'main' };
const EASIER = { variant: 'easier', angle: 'main' };
const ALTERNATE = { variant: 'standard', angle: 'alternate' };
const EASIER_ALTERNATE = { variant: 'easier', angle: 'alternate' };

const STANDARD_URIS = ['stream://piano-a', 'stream://video-a', 'stream://voice-a-en'];
const EASIER_URIS = ['stream://piano-a', 'stream://video-easier-a', 'stream://voice-easier-a-en'];

const createFullExercise = (id) =>
  createExerciseWithVariant(
    { id, alternateVideoId: `video-alt-${id}` },
    { alternateVideoId: `video-alt-easier-${id}` },
  );

/** Plays the first of two 60 s exercises up to `atSec`. */
async function playUntil(atSec, { ids = ['a', 'b'], ...options } = {}) {
  const playback = await startPlayback({ exercises: ids.map(createFullExercise), ...options });
  await playback.advance(atSec);
  const results = [];
  async function requestSwitch(rendition) {
    void playback.controller.switchRendition(rendition).then((result) => results.push(result));
    await flushPromises();
  }
  return { ...playback, results, requestSwitch };
}

describe('a switch of variant', () => {
  test('replaces the video and the voice at the class position', async () => {
    const { requestSwitch, advance, outputs, getPlayingUris, results } = await playUntil(20);
    await requestSwitch(EASIER);
    await advance(0.25);
    expect([getPlayingUris(), results]).toEqual([EASIER_URIS, ['switched']]);
    expect(getDriftMs(outputs)).toBeLessThan(1);
  });

  test('does not interrupt the piano or the countdown', async () => {
    const { requestSwitch, advance, outputs, getState } = await playUntil(20);
    await requestSwitch(EASIER);
    await advance(5);
    expect(getState().positionSec).toBeCloseTo(25);
    expect(outputs.findTrack('piano-a').seekCount).toBe(0);
  });

  test('leaves the current rendition playing until the new one has loaded', async () => {
    const media = createPlayableStore({ hanging: ['video-easier-a'] });
    const { requestSwitch, advance, outputs, getPlayingUris, getVisibleUri } = await playUntil(20, { media });
    await requestSwitch(EASIER);
    await advance(5);
    expect(getPlayingUris()).toEqual(STANDARD_URIS);
    outputs.findTrack('video-easier-a').setStatus('ready');
    await advance(0.25);
    expect(getVisibleUri()).toBe('hanging://video-easier-a');
  });

  test.each([
    { speed: 1, seekLagMs: 700 },
    { speed: 0.75, seekLagMs: 300 },
    { speed: 0.5, seekLagMs: 300 },
  ])(
    'at speed $speed shows the new video only once it has made up a $seekLagMs ms seek',
    async ({ speed, seekLagMs }) => {
      const playback = await playUntil(20, { start: { speed }, outputOptions: { seekLagMs } });
      await playback.requestSwitch(EASIER);
      while (playback.getVisibleUri() === 'stream://video-a') await playback.advance(0.05);
      const video = playback.outputs.findTrack('video-easier-a');
      expect(Math.abs(video.getPositionSec() - playback.getState().positionSec)).toBeLessThan(0.05);
      expect(video.rate).toBe(speed);
    },
  );

  test('while paused shows the same position without playing', async () => {
    const { requestSwitch, dispatch, advance, outputs, getVisibleUri, getPlayingUris } = await playUntil(20);
    dispatch('pause');
    await requestSwitch(EASIER);
    await advance(0.25);
    expect([getVisibleUri(), getPlayingUris()]).toEqual(['stream://video-easier-a', []]);
    expect(outputs.findTrack('video-easier-a').getPositionSec()).toBeCloseTo(20);
  });

  test.each(['loading', 'failed'])('resumes a class whose video is %s', async (status) => {
    const { requestSwitch, advance, media, outputs, getState, getPlayingUris } = await playUntil(20);
    media.broken.add('video-a');
    outputs.findTrack('video-a').setStatus(status);
    await advance(3);
    expect(getPlaybackStatus(getState())).toBe(status);
    await requestSwitch(EASIER);
    await advance(1);
    expect(getPlayingUris()).toEqual(EASIER_URIS);
  });

  test('follows a restart of the exercise', async () => {
    const { requestSwitch, dispatch, advance, outputs } = await playUntil(20);
    await requestSwitch(EASIER);
    dispatch('back');
    await advance(0.25);
    expect(outputs.findTrack('video-easier-a').getPositionSec()).toBeCloseTo(0.25);
  });

  test('is cancelled by the end of the exercise', async () => {
    const { requestSwitch, advance, outputs, results } = await playUntil(59.9);
    await requestSwitch(EASIER);
    await advance(0.25);
    expect(results).toEqual(['cancelled']);
    expect(
      outputs
        .listOpenTracks()
        .map(({ uri }) => uri)
        .sort(),
    ).toEqual(['stream://piano-b', 'stream://video-b', 'stream://voice-b-en']);
  });

  test('applies when the class returns to the exercise', async () => {
    const { requestSwitch, dispatch, advance, getPlayingUris } = await playUntil(20);
    await requestSwitch(EASIER);
    ['skip', 'back'].forEach(dispatch);
    await advance(0.25);
    expect(getPlayingUris()).toEqual(EASIER_URIS);
  });

  test('applies to a preloaded repeat of the exercise', async () => {
    const { requestSwitch, dispatch, advance, getPlayingUris } = await playUntil(20, { ids: ['a', 'a'] });
    await requestSwitch(EASIER);
    await advance(1);
    dispatch('skip');
    expect(getPlayingUris()).toEqual(EASIER_URIS);
  });

  test.each([
    { fault: 'broken', afterSec: 0.25 },
    { fault: 'hanging', afterSec: 21 },
  ])('to a $fault video fails without interrupting the class', async ({ fault, afterSec }) => {
    const media = createPlayableStore({ [fault]: ['video-easier-a'] });
    const { requestSwitch, advance, getState, getPlayingUris, results } = await playUntil(20, { media });
    await requestSwitch(EASIER);
    await advance(afterSec);
    expect([getPlayingUris(), results]).toEqual([STANDARD_URIS, ['failed']]);
    expect(getState().positionSec).toBeCloseTo(20 + afterSec);
  });

  test('waits at most 2 s for the new voice', async () => {
    const media = createPlayableStore({ hanging: ['voice-easier-a-en'] });
    const { requestSwitch, advance, results } = await playUntil(20, { media });
    await requestSwitch(EASIER);
    await advance(1.75);
    expect(results).toEqual([]);
    await advance(0.5);
    expect(results).toEqual(['switched']);
  });

  test('changes what the phone’s voice reads', async () => {
    const { requestSwitch, advance, outputs } = await playUntil(5, { phoneVoice: true });
    await requestSwitch(EASIER);
    await advance(5);
    expect(outputs.utterances.at(-1).text).toBe('Cue of easier-a');
  });
});

describe('a switch of angle', () => {
  test('replaces only the video', async () => {
    const { requestSwitch, advance, outputs, getVisibleUri } = await playUntil(20);
    const voice = outputs.findTrack('voice-a-en');
    await requestSwitch(ALTERNATE);
    await advance(1);
    expect(getVisibleUri()).toBe('stream://video-alt-a');
    expect(voice).toMatchObject({ isReleased: false, rate: 1, seekCount: 0 });
  });

  test('lasts until the next exercise', async () => {
    const { requestSwitch, advance, getVisibleUri } = await playUntil(20);
    await requestSwitch(ALTERNATE);
    await advance(41);
    expect(getVisibleUri()).toBe('stream://video-b');
  });
});

test('after any rapid toggling, only the last requested rendition stays open, in sync', async () => {
  const renditions = fc.constantFrom(STANDARD, EASIER, ALTERNATE, EASIER_ALTERNATE);
  const taps = fc.array(fc.tuple(renditions, fc.constantFrom('tick', 'togglePause', 'back'), fc.nat(400)), {
    minLength: 1,
  });
  await fc.assert(
    fc.asyncProperty(taps, fc.nat(150), async (inputs, seekLagMs) => {
      const playback = await playUntil(5, { ids: ['a'], outputOptions: { seekLagMs } });
      for (const [rendition, event, delayMs] of inputs) {
        await playback.requestSwitch(rendition);
        playback.dispatch(event);
        await playback.advance(delayMs / 1000);
      }
      playback.dispatch('resume');
      await playback.advance(5);
      expect(playback.controller.getSnapshot().rendition).toEqual(inputs.at(-1)[0]);
      expect(playback.results).toHaveLength(inputs.length);
      expect(playback.outputs.listOpenTracks()).toHaveLength(3);
      expect(getDriftMs(playback.outputs)).toBeLessThan(80);
    }),
    { numRuns: 30 },
  );
});
