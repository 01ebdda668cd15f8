import { describe, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { expoOutputs } from '../../src/services/playback/expo/outputs';
import { expoAudio, livePlayers } from '../screens/support/expoPlayers';

async function opened(open, uri = 'stream://track') {
  const events = { onStatusChange: jest.fn(), onInterrupted: jest.fn() };
  const track = open(uri, { loop: true, ...events });
  await Promise.resolve();
  return { track, player: [...livePlayers].at(-1), ...events };
}

describe('a video track', () => {
  test('opens muted and paused', async () => {
    const { track, player } = await opened(expoOutputs.openVideo);
    expect(track.status()).toBe('ready');
    expect(player).toMatchObject({ muted: true, playing: false });
  });

  test.each([
    [false, Platform.OS === 'ios' ? 'doNotMix' : 'mixWithOthers'],
    [true, 'mixWithOthers'],
  ])('after shareSound(%s), plays in the mode %s', async (isShared, expected) => {
    const { track, player } = await opened(expoOutputs.openVideo);
    expoOutputs.shareSound(isShared);
    track.play(1);
    expect(player.audioMixingMode).toBe(expected);
  });

  test('keeps its player until its view has had time to let go', async () => {
    const { track, player } = await opened(expoOutputs.openVideo);
    track.release();
    expect(livePlayers.has(player)).toBe(true);
    await new Promise(setImmediate);
    expect(livePlayers.has(player)).toBe(false);
  });
});

describe('an audio track', () => {
  test('stays failed although later events carry no error', async () => {
    const { track, player } = await opened(expoOutputs.openAudio, 'broken://track');
    player.emit({ isLoaded: true, error: null });
    expect(track.status()).toBe('failed');
  });

  test('keeps its pitch in slow motion, and seeks exactly', async () => {
    const { track, player } = await opened(expoOutputs.openAudio);
    track.play(0.75);
    track.seek(12);
    expect(player).toMatchObject({ rate: 0.75, pitchQuality: 'high' });
    expect(player.seekTo).toHaveBeenCalledWith(12, 0, 0);
  });

  test.each([
    ['a phone call', { playing: false, currentTime: 5 }, 1],
    ['late news of an earlier pause', { playing: true, currentTime: 5 }, 0],
    ['buffering', { playing: false, currentTime: 5, isBuffering: true }, 0],
    ['its own end', { playing: false, currentTime: 600 }, 0],
  ])('tells whether %s is an interruption', async (_, state, interruptions) => {
    const { track, player, onInterrupted } = await opened(expoOutputs.openAudio);
    track.play(1);
    Object.assign(player, state).emit({ isLoaded: true, playing: false });
    expect(onInterrupted).toHaveBeenCalledTimes(interruptions);
  });

  test('stays silent when the system restarts it during a pause', async () => {
    const { player } = await opened(expoOutputs.openAudio);
    player.play();
    player.emit({ isLoaded: true, playing: true });
    expect(player.playing).toBe(false);
  });
});

test('a class is heard with the phone on silent', () => {
  expoOutputs.shareSound(true);
  expect(expoAudio.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
  );
});
