import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from '../../context/PlaybackContext';
import { makeStyles } from '../../context/ThemeContext';

/**
 * Fills its parent with the current video, over `backdrop`. The next video is mounted in a transparent view, so its
 * first frame is already rendered when it becomes current.
 */
export function VideoStack({ backdrop }: { backdrop?: ReactNode }) {
  const styles = useStyles();
  const currentVideo = useSnapshot((snapshot) => snapshot.video);
  const nextVideo = useSnapshot((snapshot) => snapshot.nextVideo);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.stack]}>
      {backdrop}
      {[currentVideo, nextVideo].map(
        (video) =>
          video && (
            <VideoView
              key={video.key}
              player={video.player}
              style={[styles.video, video === nextVideo && styles.hidden]}
              contentFit="contain"
              nativeControls={false}
              allowsVideoFrameAnalysis={false}
              playsInline
              // Android's default surface can be neither stacked nor rounded.
              surfaceType="textureView"
            />
          ),
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stack: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint, pointerEvents: 'none' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  // Not `zIndex`: changing it reattaches the native view, which destroys its surface on Android.
  hidden: { opacity: 0 },
}));
