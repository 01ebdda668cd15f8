import { setAudioModeAsync } from 'expo-audio';
import type { AudioMixingMode } from 'expo-video';
import { Platform } from 'react-native';

let isMixing = false;

/** Sets every option, because each call resets the omitted ones. Playback works even if the system rejects the mode. */
export function setAudioMode({ mixWithOthers }: { mixWithOthers: boolean }): void {
  isMixing = mixWithOthers;
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
    allowsBackgroundRecording: false,
    interruptionMode: mixWithOthers ? 'mixWithOthers' : 'doNotMix',
  }).catch(() => undefined);
}

/**
 * On iOS, expo-video applies its mode to the app's one audio session, overriding `setAudioModeAsync`. On Android, a
 * video that does not mix takes the audio focus from the voice and the piano.
 */
export function getVideoMixingMode(): AudioMixingMode {
  return Platform.OS === 'ios' && !isMixing ? 'doNotMix' : 'mixWithOthers';
}
