import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { setAudioMode } from '../../src/services/playback/expo/audioMode';
import { expoOutputs } from '../../src/services/playback/expo/outputs';
import { livePlayers } from '../screens/support/expoPlayers';

async function openTrack(open, uri = 'stream://track') {
  const events = { onStatusChange: jest.fn(), onInterrupted: jest.fn() };
  const track = open(uri, { loop: true, ...events });
  await Promise.resolve();
  return { track, player: [...livePlayers].at(-1), ...events };
}

function setPlayingExternally(player, isPlaying) {
  player.playing = isPlaying;
  player.emit('playingChange', { isPlaying });
}

afterEach(() => void jest.useRealTimers());

describe('a video track', () => {
  test('opens muted and paused', async () => {
    const { track, player } = await openTrack(expoOutputs.openVideo);
    expect(track.getStatus()).toBe('ready');
    expect(player).toMatchObject({ muted: true, playing: false });
  });

  test.each([
    [false, Platform.OS === 'ios' ? 'doNotMix' : 'mixWithOthers'],
    [true, 'mixWithOthers'],
  ])('with mixWithOthers %s, plays in the mode %s', async (mixWithOthers, expected) => {
    const { track, player } = await openTrack(expoOutputs.openVideo);
    setAudioMode({ mixWithOthers });
    track.play(1);
    expect(player.audioMixingMode).toBe(expected);
  });

  test.each([
    ['a headset button', () => {}, 1],
    ['a loop', ({ player }) => setPlayingExternally(player, true), 0],
    ['buffering', ({ player }) => player.emitStatus({ status: 'loading' }), 0],
    ['a pause of the class', ({ track }) => track.pause(), 0],
    ['its release', ({ track }) => track.release(), 0],
  ])('tells whether a stop for %s is an interruption', async (_, afterStop, expectedCount) => {
    const video = await openTrack(expoOutputs.openVideo);
    jest.useFakeTimers();
    video.track.play(1);
    setPlayingExternally(video.player, false);
    afterStop(video);
    jest.runAllTimers();
    expect(video.onInterrupted).toHaveBeenCalledTimes(expectedCount);
  });

  test('stays paused when a headset button starts it', async () => {
    const { player } = await openTrack(expoOutputs.openVideo);
    setPlayingExternally(player, true);
    expect(player.playing).toBe(false);
  });

  test('releases its player after the view has had time to detach', async () => {
    const { track, player } = await openTrack(expoOutputs.openVideo);
    track.release();
    expect(livePlayers.has(player)).toBe(true);
    await new Promise(setImmediate);
    expect(livePlayers.has(player)).toBe(false);
  });
});

describe('an audio track', () => {
  test('stays failed although later events carry no error', async () => {
    const { track, player } = await openTrack(expoOutputs.openAudio, 'broken://track');
    player.emitStatus({ isLoaded: true, error: null });
    expect(track.getStatus()).toBe('failed');
  });

  test('keeps its pitch in slow motion, and seeks exactly', async () => {
    const { track, player } = await openTrack(expoOutputs.openAudio);
    track.play(0.75);
    track.seek(12);
    expect(player).toMatchObject({ rate: 0.75, pitchQuality: 'high' });
    expect(player.seekTo).toHaveBeenCalledWith(12, 0, 0);
  });

  test.each([
    ['a phone call', { playing: false, currentTime: 5 }, 1],
    ['a stale pause event', { playing: true, currentTime: 5 }, 0],
    ['buffering', { playing: false, currentTime: 5, isBuffering: true }, 0],
    ['its own end', { playing: false, currentTime: 600 }, 0],
  ])('tells whether %s is an interruption', async (_, state, interruptions) => {
    const { track, player, onInterrupted } = await openTrack(expoOutputs.openAudio);
    track.play(1);
    Object.assign(player, state).emitStatus({ isLoaded: true, playing: false });
    expect(onInterrupted).toHaveBeenCalledTimes(interruptions);
  });

  test('stays silent when the system restarts it during a pause', async () => {
    const { player } = await openTrack(expoOutputs.openAudio);
    player.play();
    player.emitStatus({ isLoaded: true, playing: true });
    expect(player.playing).toBe(false);
  });
});
