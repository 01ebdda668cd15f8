import { jest } from '@jest/globals';
import { load } from '../../support/fakeMedia';

/** Every expo-video and expo-audio player that has not been released. */
export const livePlayers = new Set();

export const urisPlaying = () => [...livePlayers].flatMap((player) => (player.playing ? player.uri : [])).sort();

function aPlayer(uri, own) {
  const listeners = new Set();
  const player = {
    uri,
    playing: false,
    currentTime: 0,
    duration: 600,
    get paused() {
      return !player.playing;
    },
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    release: () => void livePlayers.delete(player),
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    addListener(_name, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  livePlayers.add(Object.assign(player, own));
  return player;
}

export const expoVideo = {
  VideoView: 'VideoView',
  createVideoPlayer(uri) {
    const player = aPlayer(uri, { status: 'idle', replaceAsync: async () => player.pause() });
    load(uri, ({ failed }) => player.emit({ status: failed ? 'error' : 'readyToPlay' }));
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
  createAudioPlayer(uri) {
    const player = aPlayer(uri, {
      remove: () => {},
      setPlaybackRate: (rate, pitchQuality) => Object.assign(player, { rate, pitchQuality }),
      seekTo: jest.fn(async (seconds) => {
        player.currentTime = await seconds;
        player.emit({ isLoaded: true, playing: player.playing });
      }),
    });
    load(uri, ({ failed }) => player.emit({ isLoaded: !failed, error: failed ? 'Source error' : null }));
    return player;
  },
};

export const expoSpeech = { speak: jest.fn(), stop: jest.fn(async () => {}) };
