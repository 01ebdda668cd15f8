import { createVideoPlayer, type VideoPlayerStatus } from 'expo-video';
import type { MediaStatus } from '../../../domain/player/playbackState';
import type { OpenTrack } from '../ports';
import { getVideoMixingMode } from './audioMode';

const STATUSES: Record<VideoPlayerStatus, MediaStatus> = {
  idle: 'loading',
  loading: 'loading',
  readyToPlay: 'ready',
  error: 'failed',
};

/** A player also stops briefly when it loops or seeks. A stop that lasts this long is an interruption. */
const INTERRUPTION_DEBOUNCE_MS = 300;

let nextHandleKey = 0;

export const openVideo: OpenTrack = (uri, { loop, onStatusChange, onInterrupted }) => {
  const player = createVideoPlayer(uri);
  player.muted = true;
  player.loop = loop;

  let status = STATUSES[player.status];
  let shouldPlay = false;
  let interruptionTimer: ReturnType<typeof setTimeout> | undefined;

  function checkInterruption() {
    if (status === 'ready' && !player.playing) onInterrupted();
  }

  const subscriptions = [
    player.addListener('statusChange', (change) => {
      // Buffering explains the stop.
      clearTimeout(interruptionTimer);
      status = STATUSES[change.status];
      onStatusChange();
    }),
    // On Android each player has its own media session, so a headset button can pause or start the video alone.
    player.addListener('playingChange', ({ isPlaying }) => {
      clearTimeout(interruptionTimer);
      if (isPlaying && !shouldPlay) player.pause();
      if (!isPlaying && shouldPlay) interruptionTimer = setTimeout(checkInterruption, INTERRUPTION_DEBOUNCE_MS);
    }),
  ];

  return {
    videoHandle: { key: nextHandleKey++, player },
    getStatus: () => status,
    getPositionSec: () => player.currentTime,
    getDurationSec: () => player.duration,
    play(rate) {
      shouldPlay = true;
      // The learner can switch to their own music during a class.
      player.audioMixingMode = getVideoMixingMode();
      // On iOS, setting the rate also starts the video, so it is set nowhere else.
      player.playbackRate = rate;
      player.play();
    },
    pause() {
      shouldPlay = false;
      clearTimeout(interruptionTimer);
      player.pause();
    },
    seek(positionSec) {
      player.currentTime = positionSec;
    },
    setVolume(volume) {
      player.volume = volume;
    },
    release() {
      clearTimeout(interruptionTimer);
      for (const subscription of subscriptions) subscription.remove();
      // Clearing the source frees the decoder, and gives the view time to detach from the player.
      const release = () => player.release();
      player.replaceAsync(null).then(release, release);
    },
  };
};
