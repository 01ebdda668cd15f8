import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import type { MediaStatus } from '../../../domain/player/classRun';
import type { OpenTrack } from '../ports';

/** A player that stops this near its end has finished or is about to loop. */
const ENDING_SEC = 0.5;

export const openAudio: OpenTrack = (uri, { loop, onStatusChange, onInterrupted }) => {
  const player = createAudioPlayer(uri, { keepAudioSessionActive: true });
  player.loop = loop;

  let status: MediaStatus = 'loading';
  let wanted = false;

  function hear({ error, isLoaded, playing }: AudioStatus) {
    const before = status;
    // An error comes in one event only, so it is kept.
    if (error) status = 'failed';
    else if (isLoaded && status === 'loading') status = 'ready';

    if (status !== before) onStatusChange();
    else if (wanted && !playing && stoppedMidway(player)) onInterrupted();
    // After a call or a spell in the background, the system starts the sound again unasked.
    else if (!wanted && playing) player.pause();
  }
  const subscription = player.addListener('playbackStatusUpdate', hear);

  return {
    status: () => status,
    positionSec: () => player.currentTime,
    durationSec: () => player.duration,
    play(rate) {
      player.setPlaybackRate(rate, 'high');
      if (wanted) return;
      wanted = true;
      try {
        player.play();
      } catch {
        // iOS refuses to start a sound during a phone call.
        queueMicrotask(onInterrupted);
      }
    },
    pause() {
      wanted = false;
      player.pause();
    },
    seek(positionSec) {
      // Every platform sends a status once it has arrived.
      status = 'loading';
      // With no tolerances, iOS lands wherever is quickest. It rejects only for a player released meanwhile.
      player.seekTo(positionSec, 0, 0).catch(() => undefined);
    },
    setVolume(volume) {
      player.volume = volume;
    },
    release() {
      subscription.remove();
      // `remove` alone leaves a phone's player sounding and in memory until it is collected.
      player.pause();
      player.remove();
      player.release();
    },
  };
};

/** Asks the player itself, since an event may describe a pause that is already over. */
function stoppedMidway(player: AudioPlayer): boolean {
  const midway = player.currentTime > 0 && player.currentTime < player.duration - ENDING_SEC;
  return midway && player.paused && !player.isBuffering;
}
