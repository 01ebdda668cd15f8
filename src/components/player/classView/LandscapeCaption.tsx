import { StyleSheet } from 'react-native';
import { usePlaybackState } from '../../../context/PlaybackContext';
import { getSegment } from '../../../domain/player/counts';
import { CaptionPanel } from '../caption/CaptionPanel';
import type { ClassControlsProps } from './classControlsProps';
import type { LandscapeLayout } from './landscapeLayout';

interface LandscapeCaptionProps extends Pick<ClassControlsProps, 'exercise' | 'controls'> {
  layout: LandscapeLayout;
  areControlsVisible: boolean;
}

/** The title hides with the controls, once the exercise is under way. */
export function LandscapeCaption({ exercise, controls, layout, areControlsVisible }: LandscapeCaptionProps) {
  const { caption, isCaptionStrip } = layout;
  const isGettingReady = usePlaybackState((state) => getSegment(exercise, state.positionSec) === 'getReady');
  return (
    <CaptionPanel
      exercise={exercise}
      controls={controls}
      showsTitle={areControlsVisible || isGettingReady}
      placement={isCaptionStrip ? 'overlay' : 'centre'}
      style={[styles.caption, caption]}
    />
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute' },
});
