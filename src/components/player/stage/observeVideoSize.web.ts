import type { VideoPlayer, VideoView } from 'expo-video';
import type { Size } from './stageLayout';

/** The web player lists no tracks, so the size comes from the view's video element. */
export function observeVideoSize(
  _player: VideoPlayer,
  view: VideoView | null,
  onSize: (size: Size) => void,
): () => void {
  const element = view?.nativeRef.current as HTMLVideoElement;
  function reportSize() {
    if (element.videoHeight) onSize({ width: element.videoWidth, height: element.videoHeight });
  }
  reportSize();
  element.addEventListener('loadedmetadata', reportSize);
  return () => element.removeEventListener('loadedmetadata', reportSize);
}
