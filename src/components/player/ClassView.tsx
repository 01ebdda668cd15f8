import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlayback, useRun } from '../../context/PlaybackContext';
import { useServices } from '../../context/ServicesContext';
import { makeStyles } from '../../context/ThemeContext';
import { useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/selectors/learner';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { useIsLargeText } from '../common/windowLayout';
import { getClassLayout } from './classLayout';
import { PlayerHeader } from './PlayerHeader';
import { Stage } from './Stage';
import { Teaching } from './Teaching';
import { EasierToggle, SlowToggle } from './Toggle';
import { Transport } from './Transport';
import { VolumeSlider } from './VolumeSlider';

/** Portrait and landscape are one tree in two styles, so that turning the phone does not restart the video. */
export function ClassView({ onLeave }: { onLeave: () => void }) {
  const styles = useStyles();
  const playback = usePlayback();
  const stepIndex = useRun((run) => run.stepIndex);
  const hasFailed = useRun((run) => run.media === 'failed');
  const isLargeText = useIsLargeText();
  const [easierStep, setEasierStep] = useState<number | null>(null);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const layout = getClassLayout({ width: width - left - right, height: height - top - bottom }, fontScale);

  const exercise = playback.exercises[stepIndex];
  if (!exercise) return null;
  const easier = easierStep === stepIndex;
  // In large text, the failure's message and buttons need the caption's height.
  const hidesTeaching = hasFailed && isLargeText;

  return (
    <View
      style={[styles.page, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}
      onMagicTap={() => playback.send({ type: 'togglePause' })}
      onAccessibilityEscape={onLeave}
    >
      <View style={[styles.fill, layout.page]}>
        <PlayerHeader onLeave={onLeave} />
        <View style={[styles.stage, layout.stage]}>
          <Stage exercise={exercise} />
        </View>
        <View style={[styles.teaching, layout.teaching, hidesTeaching && styles.hidden]}>
          <Teaching exercise={exercise} easier={easier} centred={layout.isLandscape} />
        </View>
        <View style={styles.controls}>
          <View style={styles.buttons}>
            <EasierToggle on={easier} onToggle={() => setEasierStep(easier ? null : stepIndex)} />
            <Transport compact={layout.compact} />
            <SlowToggle />
          </View>
          {layout.fitsVolume && <MusicVolume />}
        </View>
      </View>
    </View>
  );
}

function MusicVolume() {
  const styles = useStyles();
  const { media } = useServices();
  const ownMusic = useAppSelector((state) => selectSettings(state).ownMusic);
  if (ownMusic || !media) return null;
  return (
    <Row style={styles.volume}>
      <Icon name="musical-note" size="sm" color="muted" />
      <Column fill>
        <VolumeSlider volume="musicVolume" />
      </Column>
      <Icon name="musical-notes" color="muted" />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  stage: { paddingHorizontal: space.sm },
  teaching: { alignSelf: 'center' },
  hidden: { display: 'none' },
  controls: { width: '100%', maxWidth: 440, alignSelf: 'center', padding: space.sm, paddingTop: space.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  volume: { paddingHorizontal: space.lg, marginBottom: -space.sm },
}));
