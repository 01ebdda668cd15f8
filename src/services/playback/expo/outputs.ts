import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import type { Outputs } from '../ports';
import { openAudio } from './audioTrack';
import { openVideo } from './videoTrack';

export const expoOutputs: Outputs = {
  openVideo,
  openAudio,
  speech: {
    // Android takes a bare language code: given "nl-NL", it speaks in the phone's own language.
    say: (text, options) => Speech.speak(text, options),
    stop: () => void Speech.stop(),
  },
  shareSound(shared) {
    // The whole mode is set at once, since each call resets what it leaves out. A class can go on if it is refused.
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: false,
      shouldRouteThroughEarpiece: false,
      allowsRecording: false,
      allowsBackgroundRecording: false,
      interruptionMode: shared ? 'mixWithOthers' : 'doNotMix',
    }).catch(() => undefined);
  },
};
