import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import type { AudioMixingMode } from 'expo-video';
import { Platform } from 'react-native';
import type { Outputs } from '../ports';
import { openAudio } from './audioTrack';
import { openVideo } from './videoTrack';

let isSoundShared = false;

/**
 * On iOS, expo-video applies its mode to the app's one audio session, overriding `setAudioModeAsync`. On Android, a
 * video that does not mix takes the audio focus from the voice and the piano.
 */
function getVideoMixingMode(): AudioMixingMode {
  return Platform.OS === 'ios' && !isSoundShared ? 'doNotMix' : 'mixWithOthers';
}

export const expoOutputs: Outputs = {
  openVideo: (uri, options) => openVideo(uri, options, getVideoMixingMode),
  openAudio,
  speech: {
    // Android takes a bare language code: given "nl-NL", it speaks in the phone's own language.
    say: (text, options) => Speech.speak(text, options),
    stop: () => void Speech.stop(),
  },
  shareSound(shared) {
    isSoundShared = shared;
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
