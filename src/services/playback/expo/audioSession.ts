import { setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import silence from '../../../../assets/audio/silence.m4a';
import type { AudioSessionState, OpenAudioSession, Track } from '../ports';
import { setAudioMode } from './audioMode';
import { openAudio } from './audioTrack';

/** iOS cannot deactivate the session until the released players have stopped, which they do asynchronously. */
const DEACTIVATION_DELAY_MS = 500;

/** Sessions overlap when a class is opened from an exercise preview. */
let openSessionCount = 0;

/** On iOS this tells other apps to resume. On Android the same call would disable all later playback. */
function deactivateIfUnused(): void {
  if (Platform.OS === 'ios' && openSessionCount === 0) setIsAudioActiveAsync(false).catch(() => undefined);
}

/**
 * Loops a silent track unless the session mixes with other apps. Without one, expo-audio abandons Android's audio
 * focus whenever no track plays, so other apps resume in every rest, and neither platform reports an interruption then.
 */
export const openAudioSession: OpenAudioSession = ({ onInterrupted }) => {
  let state: AudioSessionState | undefined;
  let silentTrack: Track | undefined;
  openSessionCount++;

  function playUnlessPaused() {
    if (!state?.isPaused && silentTrack?.getStatus() === 'ready') silentTrack.play(1);
  }

  function handleInterruption() {
    silentTrack?.pause();
    onInterrupted();
  }

  function applyMixing(mixWithOthers: boolean) {
    setAudioMode({ mixWithOthers });
    silentTrack?.release();
    silentTrack = mixWithOthers
      ? undefined
      : openAudio(silence, { loop: true, onStatusChange: playUnlessPaused, onInterrupted: handleInterruption });
  }

  return {
    update(nextState) {
      const previousState = state;
      state = nextState;
      if (state.mixWithOthers !== previousState?.mixWithOthers) applyMixing(state.mixWithOthers);
      if (state.isPaused !== previousState?.isPaused) playUnlessPaused();
    },
    close() {
      silentTrack?.release();
      openSessionCount--;
      setTimeout(deactivateIfUnused, DEACTIVATION_DELAY_MS);
    },
  };
};
