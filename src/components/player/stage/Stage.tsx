import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { usePlaybackSnapshot, usePlaybackState } from '../../../context/PlaybackContext';
import { useServices } from '../../../context/ServicesContext';
import { makeStyles } from '../../../context/ThemeContext';
import type { Exercise } from '../../../domain/catalogue/exercise';
import { getVariantFields } from '../../../domain/catalogue/variant';
import { isMediaUnavailable } from '../../../domain/player/playbackState';
import { ExercisePicture } from '../../common/ExercisePicture';
import { LoadingIndicator } from './LoadingIndicator';
import { Mirror } from './Mirror';
import { DEFAULT_ASPECT_RATIO, type Size, type StageContent, type StageLayout } from './stageLayout';
import { VideoStack } from './VideoStack';

const POSTER_ASPECT_RATIO = 1;

interface StageProps<Layout> {
  exercise: Exercise;
  getLayout: (size: Size, content: StageContent) => Layout;
  isMirrorOn?: boolean;
  /** Shows the poster until the first video has loaded. */
  hasLoadingPoster?: boolean;
  style: StyleProp<ViewStyle>;
  renderOverlay?: (layout: Layout) => ReactNode;
}

/** The video at its own aspect ratio, as large as `getLayout` allows. The poster stands in when there is no video. */
export function Stage<Layout extends StageLayout>(props: StageProps<Layout>) {
  const { exercise, getLayout, isMirrorOn = false, hasLoadingPoster = false, style, renderOverlay } = props;
  const styles = useStyles();
  const { media } = useServices();
  const isUnavailable = usePlaybackState(isMediaUnavailable);
  const variant = usePlaybackSnapshot(({ rendition }) => rendition.variant);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [videoAspectRatio, setVideoAspectRatio] = useState<number>();
  const showsPoster = !media || isUnavailable || (hasLoadingPoster && videoAspectRatio === undefined);
  const aspectRatio = showsPoster ? POSTER_ASPECT_RATIO : (videoAspectRatio ?? DEFAULT_ASPECT_RATIO);
  const hasMirror = isMirrorOn && !isUnavailable;
  const layout = getLayout(size, { aspectRatio, hasMirror });

  return (
    <View
      style={[style, size.width === 0 && styles.unmeasured]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View style={[styles.pane, styles.surface, layout.picture]}>
        {showsPoster && <ExercisePicture exercise={getVariantFields(exercise, variant)} />}
      </View>
      <VideoStack
        getRect={(layerAspectRatio) => getLayout(size, { aspectRatio: layerAspectRatio, hasMirror }).picture}
        onAspectRatioChange={setVideoAspectRatio}
      />
      {layout.mirror && (
        <View style={[styles.pane, styles.surface, layout.mirror]}>
          <Mirror />
        </View>
      )}
      <View style={[styles.pane, layout.message]}>
        <LoadingIndicator />
      </View>
      {renderOverlay?.(layout)}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  unmeasured: { opacity: 0 },
  pane: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  surface: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.tint },
}));
