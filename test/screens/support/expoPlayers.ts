import { EventEmitter } from 'node:events';
import { jest } from '@jest/globals';
import { simulateLoad } from '../../support/fakeMedia';

/** Stands for any bundled asset, such as the audio session's silent track. */
export const ASSET_URI = 'asset://';

/** Every expo-video and expo-audio player that has not been released. */
export const livePlayers = new Set();

export const getPlayingUris = () =>
  [...livePlayers].flatMap(({ playing, uri }) => (playing && uri !== ASSET_URI ? uri : [])).sort();

function createPlayer(source, statusEventName, overrides) {
  const emitter = new EventEmitter();
  const player = {
    uri: typeof source === 'string' ? source : ASSET_URI,
    playing: false,
    currentTime: 0,
    duration: 600,
    get paused() {
      return !player.playing;
    },
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    release: () => void livePlayers.delete(player),
    emit: (eventName, event) => emitter.emit(eventName, event),
    emitStatus: (event) => emitter.emit(statusEventName, event),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  livePlayers.add(Object.assign(player, overrides));
  return player;
}

export const expoVideo = {
  VideoView: 'VideoView',
  createVideoPlayer(source) {
    const player = createPlayer(source, 'statusChange', {
      status: 'idle',
      availableVideoTracks: [],
      replaceAsync: async () => player.pause(),
    });
    simulateLoad(player.uri, ({ failed }) => player.emitStatus({ status: failed ? 'error' : 'readyToPlay' }));
    // As on iOS, setting the rate starts the video.
    return Object.defineProperty(player, 'playbackRate', {
      set(rate) {
        Object.assign(player, { rate, playing: true });
      },
    });
  },
};

export const expoAudio = {
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
  createAudioPlayer(source) {
    const player = createPlayer(source, 'playbackStatusUpdate', {
      remove: () => {},
      setPlaybackRate: (rate, pitchQuality) => Object.assign(player, { rate, pitchQuality }),
      seekTo: jest.fn(async (seconds) => {
        player.currentTime = await seconds;
        player.emitStatus({ isLoaded: true, playing: player.playing });
      }),
    });
    simulateLoad(player.uri, ({ failed }) =>
      player.emitStatus({ isLoaded: !failed, error: failed ? 'Source error' : null }),
    );
    return player;
  },
};

export const expoCamera = {
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
};

export const expoSpeech = {
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getAvailableVoicesAsync: jest.fn(async () => ['en-GB', 'nl-NL', 'ru-RU'].map((language) => ({ language }))),
};
