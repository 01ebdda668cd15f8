import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from '../../context/PlaybackContext';
import { makeStyles } from '../../context/ThemeContext';

/**
 * Fills its parent with the current video, over a backdrop. The next video waits underneath in a view of its own,
 * because a browser loads nothing without one, and so that its first frame is already drawn when its turn comes.
 */
export function Footage({ backdrop }: { backdrop?: ReactNode }) {
  const styles = useStyles();
  const current = useSnapshot((snapshot) => snapshot.footage);
  const next = useSnapshot((snapshot) => snapshot.nextFootage);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.stack]}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>{backdrop}</View>
      {[current, next].map(
        (footage) =>
          footage && (
            <View key={footage.key} style={[StyleSheet.absoluteFill, footage === current ? styles.over : styles.under]}>
              <VideoView
                player={footage.player}
                style={styles.video}
                contentFit="contain"
                nativeControls={false}
                allowsVideoFrameAnalysis={false}
                playsInline
                // Android's default surface can be neither stacked nor rounded.
                surfaceType="textureView"
              />
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stack: { pointerEvents: 'none' },
  under: { zIndex: 0 },
  backdrop: { zIndex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint },
  over: { zIndex: 2 },
  video: { width: '100%', height: '100%' },
}));
