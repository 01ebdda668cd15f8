import { StyleSheet, View } from 'react-native';
import { usePlaybackState } from '../../../context/PlaybackContext';
import { useServices } from '../../../context/ServicesContext';
import { isMediaUnavailable } from '../../../domain/player/playbackState';
import { useAppSelector } from '../../../state/hooks';
import { selectSettings } from '../../../state/selectors/learner';
import { size, space } from '../../../theme/tokens';
import { Icon } from '../../common/Icon';
import { Column, Row } from '../../common/Stack';
import { useIsLargeText } from '../../common/windowLayout';
import { CaptionPanel } from '../caption/CaptionPanel';
import { getCaptionPanelHeight } from '../caption/captionTypography';
import { CountdownPauseButton } from '../controls/CountdownPauseButton';
import { NextExercise } from '../controls/NextExercise';
import { RenditionToggle } from '../controls/RenditionToggle';
import { SkipButton } from '../controls/SkipButton';
import { SlowToggle } from '../controls/SlowToggle';
import { VolumeSlider } from '../settings/VolumeSlider';
import { usePlayerWindow } from '../usePlayerWindow';
import type { ClassControlsProps } from './classControlsProps';
import { StatusBanner } from './StatusBanner';

const COMPACT_BELOW = { width: 360, height: 700 };
/** In a shorter window the music's slider is only in the settings sheet. */
const VOLUME_MIN_HEIGHT = 640;
/** The rest of the banner overlaps the margin that a clip has below the dancer's feet. */
const BANNER_ROW_HEIGHT = 18;

export function PortraitFooter({ exercise, controls }: ClassControlsProps) {
  const { width, height, fontScale } = usePlayerWindow();
  const { media } = useServices();
  const showCaptions = useAppSelector((state) => selectSettings(state).showCaptions);
  const ownMusic = useAppSelector((state) => selectSettings(state).ownMusic);
  const isLargeText = useIsLargeText();
  const isCompact = width < COMPACT_BELOW.width || height < COMPACT_BELOW.height;
  // In large text or a small window, the failure's message and buttons need the caption's height.
  const hidesCaption = usePlaybackState(isMediaUnavailable) && (isLargeText || isCompact);

  const [skipSize, pauseSize] = isCompact ? (['md', 'lg'] as const) : (['lg', 'xl'] as const);
  const showsVolume = media !== undefined && !ownMusic && height >= VOLUME_MIN_HEIGHT;
  const panelWidth = Math.min(size.column, width);
  const panelContent = showCaptions || controls.showsEasierText ? 'titleAndCaption' : 'title';
  const panelSize = { width: panelWidth, height: getCaptionPanelHeight(panelContent, panelWidth, fontScale) };

  return (
    <View style={styles.footer}>
      <View style={styles.bannerRow}>
        <StatusBanner exercise={exercise} size={isCompact ? 'medium' : 'large'} />
      </View>
      <CaptionPanel
        exercise={exercise}
        controls={controls}
        showsTitle
        placement="top"
        style={[panelSize, hidesCaption && styles.hidden]}
      />
      <View style={styles.controls}>
        <View style={styles.buttons}>
          <RenditionToggle {...controls.easier} />
          <SkipButton type="back" size={skipSize} />
          <CountdownPauseButton size={pauseSize} />
          <SkipButton type="skip" size={skipSize} />
          <SlowToggle />
        </View>
        {showsVolume ? (
          <Row gap="lg" style={styles.volumeRow}>
            <Row gap="sm" fill>
              <Icon name="musical-notes" size="sm" color="muted" />
              <Column fill>
                <VolumeSlider volume="musicVolume" />
              </Column>
            </Row>
            <NextExercise numberOfLines={2} style={styles.nextBesideVolume} />
          </Row>
        ) : (
          <NextExercise numberOfLines={1} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center' },
  bannerRow: { height: BANNER_ROW_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  hidden: { display: 'none' },
  controls: { width: '100%', maxWidth: 440, paddingHorizontal: space.sm, paddingBottom: space.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  volumeRow: { paddingHorizontal: space.sm, marginTop: -space.xs, marginBottom: -space.sm },
  nextBesideVolume: { flex: 1.6, textAlign: 'right' },
});
