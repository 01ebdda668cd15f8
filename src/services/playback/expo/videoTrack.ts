import { createVideoPlayer, type VideoPlayerStatus } from 'expo-video';
import type { MediaStatus } from '../../../domain/player/classRun';
import type { OpenTrack } from '../ports';

const STATUSES: Record<VideoPlayerStatus, MediaStatus> = {
  idle: 'loading',
  loading: 'loading',
  readyToPlay: 'ready',
  error: 'failed',
};

let opened = 0;

export const openVideo: OpenTrack = (uri, { loop, onStatusChange }) => {
  const player = createVideoPlayer(uri);
  // Otherwise the video takes the audio focus, which silences voice and piano.
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
  player.loop = loop;

  let status = STATUSES[player.status];
  const subscription = player.addListener('statusChange', (change) => {
    status = STATUSES[change.status];
    onStatusChange();
  });

  return {
    footage: { key: opened++, player },
    status: () => status,
    positionSec: () => player.currentTime,
    durationSec: () => player.duration,
    play(rate) {
      // On iOS, setting the rate also starts the video, so it is set nowhere else.
      player.playbackRate = rate;
      player.play();
    },
    pause: () => player.pause(),
    seek(positionSec) {
      player.currentTime = positionSec;
    },
    setVolume(volume) {
      player.volume = volume;
    },
    release() {
      subscription.remove();
      // Emptying it frees a browser's decoder, and gives a phone's view time to let go of the player.
      const release = () => player.release();
      player.replaceAsync(null).then(release, release);
    },
  };
};
