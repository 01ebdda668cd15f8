import { expect } from 'vitest';
import { applyVariant } from '../../src/domain/catalogue/variant';
import { createInitialProgress } from '../../src/domain/player/playbackState';
import { PlaybackController } from '../../src/services/playback/PlaybackController';
import { createExercise } from './builders';
import { createFakeDevice, flushPromises } from './fakeDevice';
import { createFakeOutputs, createPlayableStore } from './fakeMedia';

const DEFAULT_SETTINGS = {
  language: 'en',
  textLanguage: 'en',
  musicVolume: 0.8,
  voiceVolume: 1,
  ownMusic: false,
  phoneVoice: false,
  restSec: 0,
  isOffline: false,
};

/** Starts a PlaybackController on fake ports. Options that are not named here override the settings. */
export async function startPlayback({
  exercises = ['a', 'b', 'c'].map((id) => createExercise({ id })),
  variants = {},
  media = createPlayableStore(),
  outputOptions = {},
  start = {},
  tickLateMs = 0,
  ...settingOverrides
} = {}) {
  const phone = createFakeDevice();
  const { device } = phone.services();
  const clock = { ...phone.clock, every: (intervalMs, tick) => phone.clock.every(intervalMs + tickLateMs, tick) };
  const outputs = createFakeOutputs(clock, outputOptions);
  const settings = { ...DEFAULT_SETTINGS, ...settingOverrides };
  const ports = { clock, device, outputs, media: media ?? undefined, getPlayableExercise: applyVariant };
  const progress = { ...createInitialProgress(exercises), ...start };
  const controller = new PlaybackController({ exercises, variants }, progress, settings, ports);
  const stop = controller.start();
  await flushPromises();
  return {
    phone,
    outputs,
    media,
    controller,
    stop,
    getState: () => controller.getSnapshot().state,
    dispatch: (event) => controller.dispatch(typeof event === 'string' ? { type: event } : event),
    updateSettings: (changes) => controller.updateSettings({ ...settings, ...changes }),
    getPlayingUris: () =>
      outputs
        .listPlayingTracks()
        .map(({ uri }) => uri)
        .sort(),
    getVisibleUri: () => controller.getSnapshot().video?.player.uri,
    async advance(seconds, stepMs = 250) {
      for (let remainingMs = seconds * 1000; remainingMs > 0; remainingMs -= stepMs) {
        clock.advance(Math.min(remainingMs, stepMs));
        await flushPromises();
      }
    },
  };
}

/** The spread between the positions of the video, the voice and the piano. */
export function getDriftMs(outputs) {
  const positions = outputs.listPlayingTracks().map((track) => track.getPositionSec());
  expect(positions).toHaveLength(3);
  return (Math.max(...positions) - Math.min(...positions)) * 1000;
}
