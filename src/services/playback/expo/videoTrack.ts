import { createVideoPlayer, type AudioMixingMode, type VideoPlayerStatus } from 'expo-video';
import type { MediaStatus } from '../../../domain/player/classRun';
import type { Track, TrackOptions } from '../ports';

const STATUSES: Record<VideoPlayerStatus, MediaStatus> = {
  idle: 'loading',
  loading: 'loading',
  readyToPlay: 'ready',
  error: 'failed',
};

let nextFootageKey = 0;

/** `getMixingMode` is read at each `play`, because the learner can switch to their own music during a class. */
export function openVideo(
  uri: string,
  { loop, onStatusChange }: TrackOptions,
  getMixingMode: () => AudioMixingMode,
): Track {
  const player = createVideoPlayer(uri);
  player.muted = true;
  player.loop = loop;

  let status = STATUSES[player.status];
  const subscription = player.addListener('statusChange', (change) => {
    status = STATUSES[change.status];
    onStatusChange();
  });

  return {
    footage: { key: nextFootageKey++, player },
    status: () => status,
    positionSec: () => player.currentTime,
    durationSec: () => player.duration,
    play(rate) {
      player.audioMixingMode = getMixingMode();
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
}
