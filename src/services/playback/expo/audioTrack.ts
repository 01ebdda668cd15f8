import { createAudioPlayer, type AudioPlayer, type AudioSource, type AudioStatus } from 'expo-audio';
import type { MediaStatus } from '../../../domain/player/playbackState';
import type { Track, TrackOptions } from '../ports';

/** A player that stops this near its end has finished or is about to loop. */
const END_MARGIN_SEC = 0.5;

export function openAudio(source: AudioSource, { loop, onStatusChange, onInterrupted }: TrackOptions): Track {
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  player.loop = loop;

  let status: MediaStatus = 'loading';
  let shouldPlay = false;

  function handleStatus({ error, isLoaded, playing }: AudioStatus) {
    const previousStatus = status;
    // Only one event carries the error, so it is latched.
    if (error) status = 'failed';
    else if (isLoaded && status === 'loading') status = 'ready';

    if (status !== previousStatus) onStatusChange();
    else if (shouldPlay && !playing && isPausedMidTrack(player)) onInterrupted();
    // expo-audio resumes the player after a call and on return to the foreground.
    else if (!shouldPlay && playing) player.pause();
  }
  const subscription = player.addListener('playbackStatusUpdate', handleStatus);

  return {
    getStatus: () => status,
    getPositionSec: () => player.currentTime,
    getDurationSec: () => player.duration,
    play(rate) {
      player.setPlaybackRate(rate, 'high');
      if (shouldPlay) return;
      shouldPlay = true;
      try {
        player.play();
      } catch {
        // iOS cannot activate the audio session during a phone call.
        queueMicrotask(onInterrupted);
      }
    },
    pause() {
      shouldPlay = false;
      player.pause();
    },
    seek(positionSec) {
      // Every platform emits a status when the seek completes.
      status = 'loading';
      // Without zero tolerances, iOS seeks inexactly. The promise rejects only if the player has been released.
      player.seekTo(positionSec, 0, 0).catch(() => undefined);
    },
    setVolume(volume) {
      player.volume = volume;
    },
    release() {
      subscription.remove();
      // After `remove` alone, the native player keeps playing until it is garbage-collected.
      player.pause();
      player.remove();
      player.release();
    },
  };
}

/** Reads the player's current state, because an event may be stale. */
function isPausedMidTrack(player: AudioPlayer): boolean {
  const isMidTrack = player.currentTime > 0 && player.currentTime < player.duration - END_MARGIN_SEC;
  return isMidTrack && player.paused && !player.isBuffering;
}
