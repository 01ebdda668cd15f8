import type { VideoPlayer, VideoTrack, VideoView } from 'expo-video';
import type { Size } from './stageLayout';

/** Calls `onSize` with the clip's size in pixels once it is known. Returns a function that unsubscribes. */
export function observeVideoSize(
  player: VideoPlayer,
  _view: VideoView | null,
  onSize: (size: Size) => void,
): () => void {
  function reportSize([track]: VideoTrack[]) {
    if (track?.size.height) onSize(track.size);
  }
  reportSize(player.availableVideoTracks);
  const subscription = player.addListener('sourceLoad', ({ availableVideoTracks }) => reportSize(availableVideoTracks));
  return () => subscription.remove();
}
