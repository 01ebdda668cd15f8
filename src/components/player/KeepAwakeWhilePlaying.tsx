import { useKeepAwake } from 'expo-keep-awake';
import { usePlaybackState } from '../../context/PlaybackContext';

/** Lets the device sleep while playback is paused or has failed. */
export function KeepAwakeWhilePlaying() {
  return usePlaybackState((state) => !state.isPaused && state.mediaStatus !== 'failed') && <KeepAwake />;
}

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
