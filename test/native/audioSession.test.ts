import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { openAudioSession } from '../../src/services/playback/expo/audioSession';
import { expoAudio, livePlayers } from '../screens/support/expoPlayers';

const PLAYING = { mixWithOthers: false, isPaused: false };
const PAUSED = { ...PLAYING, isPaused: true };

const openSessions = new Set();
const isSilencePlaying = () => [...livePlayers].some((player) => player.playing && player.loop);

async function openSession(state = PLAYING) {
  const onInterrupted = jest.fn(() => session.update(PAUSED));
  const session = openAudioSession({ onInterrupted });
  openSessions.add(session);
  session.update(state);
  await Promise.resolve();
  return { session, onInterrupted };
}

function closeSession(session) {
  openSessions.delete(session);
  session.close();
}

function interruptPlayers() {
  for (const player of livePlayers) {
    Object.assign(player, { playing: false, currentTime: 5 }).emitStatus({ isLoaded: true, playing: false });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  openSessions.forEach(closeSession);
  jest.runAllTimers();
});

test.each([
  [true, 'mixWithOthers'],
  [false, 'doNotMix'],
])('mixWithOthers %s sets the mode %s, audible with the phone on silent', async (mixWithOthers, interruptionMode) => {
  await openSession({ ...PLAYING, mixWithOthers });
  expect(expoAudio.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true, interruptionMode }),
  );
});

test('an unchanged state makes no native call', async () => {
  const { session } = await openSession();
  session.update({ ...PLAYING });
  expect(expoAudio.setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test('keeps the audio focus during a pause', async () => {
  const { session } = await openSession();
  session.update(PAUSED);
  expect(isSilencePlaying()).toBe(true);
});

test('does not take the audio focus for a class that opens paused', async () => {
  await openSession(PAUSED);
  expect(isSilencePlaying()).toBe(false);
});

test('releases the audio focus when the learner switches to their own music', async () => {
  const { session } = await openSession();
  session.update({ ...PLAYING, mixWithOthers: true });
  expect(livePlayers.size).toBe(0);
});

test('reports an interruption while no other track plays', async () => {
  const { onInterrupted } = await openSession();
  interruptPlayers();
  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

test('takes the audio focus back when the class resumes after an interruption', async () => {
  const { session } = await openSession();
  interruptPlayers();
  session.update(PLAYING);
  expect(isSilencePlaying()).toBe(true);
});

test('closing deactivates the native session on iOS only', async () => {
  closeSession((await openSession()).session);
  jest.runAllTimers();
  expect(expoAudio.setIsAudioActiveAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[false]] : []);
});

test('closing a preview does not deactivate the class that replaces it', async () => {
  closeSession((await openSession()).session);
  await openSession();
  jest.runAllTimers();
  expect(expoAudio.setIsAudioActiveAsync).not.toHaveBeenCalled();
});
