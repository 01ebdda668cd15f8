import { VideoView, type VideoPlayer } from 'expo-video';
import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlaybackSnapshot } from '../../../context/PlaybackContext';
import { radius } from '../../../theme/tokens';
import { observeVideoSize } from './observeVideoSize';
import { DEFAULT_ASPECT_RATIO, type Rect } from './stageLayout';

interface VideoStackProps {
  getRect: (aspectRatio: number) => Rect;
  /** Called with the aspect ratio of the visible video. */
  onAspectRatioChange: (aspectRatio: number) => void;
}

/**
 * Shows the current video. The pending rendition and the next exercise are mounted transparent at their own size, so
 * each has a rendered frame by the time it becomes current.
 */
export function VideoStack(props: VideoStackProps) {
  const currentVideo = usePlaybackSnapshot((snapshot) => snapshot.video);
  const pendingVideo = usePlaybackSnapshot((snapshot) => snapshot.pendingVideo);
  const nextVideo = usePlaybackSnapshot((snapshot) => snapshot.nextVideo);
  return [currentVideo, pendingVideo, nextVideo].map(
    (video) =>
      video && <VideoLayer key={video.key} player={video.player} isVisible={video === currentVideo} {...props} />,
  );
}

interface VideoLayerProps extends VideoStackProps {
  player: VideoPlayer;
  isVisible: boolean;
}

function VideoLayer({ player, isVisible, getRect, onAspectRatioChange }: VideoLayerProps) {
  const viewRef = useRef<VideoView>(null);
  const [aspectRatio, setAspectRatio] = useState<number>();
  useLayoutEffect(
    () => observeVideoSize(player, viewRef.current, ({ width, height }) => setAspectRatio(width / height)),
    [player],
  );
  useLayoutEffect(() => {
    if (isVisible && aspectRatio) onAspectRatioChange(aspectRatio);
  }, [isVisible, aspectRatio, onAspectRatioChange]);

  return (
    <View aria-hidden style={[styles.layer, getRect(aspectRatio ?? DEFAULT_ASPECT_RATIO), !isVisible && styles.hidden]}>
      <VideoView
        ref={viewRef}
        player={player}
        style={styles.video}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        // Android's default surface can be neither stacked nor rounded.
        surfaceType="textureView"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', borderRadius: radius.card, overflow: 'hidden', pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
  // Not `zIndex`: changing it reattaches the native view, which destroys its surface on Android.
  hidden: { opacity: 0 },
});
