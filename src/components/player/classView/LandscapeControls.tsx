import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../../context/ThemeContext';
import type { ControlsVisibility } from '../../../hooks/player/useControlsVisibility';
import { IconButton } from '../../common/IconButton';
import { Touchable } from '../../common/Touchable';
import { Countdown } from '../controls/Countdown';
import { CountdownPauseButton } from '../controls/CountdownPauseButton';
import { NextExercise } from '../controls/NextExercise';
import { ProgressDots } from '../controls/ProgressDots';
import { RenditionToggle } from '../controls/RenditionToggle';
import { SkipButton } from '../controls/SkipButton';
import { SlowToggle } from '../controls/SlowToggle';
import type { ClassControlsProps } from './classControlsProps';
import { CountOrPractice } from './CountOrPractice';
import { Hideable } from './Hideable';
import { MIN_PANEL_WIDTH, RAIL_WIDTH } from './landscapeLayout';
import { StatusBanner } from './StatusBanner';

/** Drawn over the stage. Each control keeps its position whatever the shape of the clip. */
export function LandscapeControls(props: ClassControlsProps & { visibility: ControlsVisibility }) {
  const { exercise, controls, visibility, onLeave, onOpenSettings, onPractice } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <StatusBar hidden />
      {!visibility.isVisible && (
        <Touchable aria-label={t('player.showControls')} onPress={visibility.show} style={StyleSheet.absoluteFill} />
      )}
      <Hideable visibility={visibility} style={styles.close}>
        <IconButton icon="close" label={t('player.leave.action')} variant="card" onPress={onLeave} />
      </Hideable>
      <Hideable visibility={visibility} style={styles.toolbar}>
        <View style={styles.progress}>
          <ProgressDots />
          <NextExercise numberOfLines={1} />
        </View>
        <View style={styles.toggles}>
          <RenditionToggle {...controls.easier} />
          <SlowToggle />
          <View style={styles.angle}>{controls.angle && <RenditionToggle {...controls.angle} />}</View>
          <IconButton icon="options-outline" label={t('sound.title')} color="muted" onPress={onOpenSettings} />
        </View>
      </Hideable>
      <View style={styles.rail}>
        <View style={styles.countdown}>
          <Countdown />
          <StatusBanner exercise={exercise} size="small" />
        </View>
        <Hideable visibility={visibility} style={styles.count}>
          <CountOrPractice exercise={exercise} onPractice={onPractice} />
        </Hideable>
        <Hideable visibility={visibility}>
          <SkipButton type="back" size="md" />
        </Hideable>
        <CountdownPauseButton size="lg" />
        <Hideable visibility={visibility}>
          <SkipButton type="skip" size="md" />
        </Hideable>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadow }) => ({
  close: { position: 'absolute', top: space.sm, left: space.sm },
  toolbar: {
    position: 'absolute',
    right: RAIL_WIDTH + space.sm,
    bottom: space.xs,
    width: MIN_PANEL_WIDTH,
    padding: space.xxs,
    borderRadius: radius.card + space.xxs,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  progress: { gap: space.xxs, paddingVertical: space.xxs, paddingHorizontal: space.sm },
  toggles: { flexDirection: 'row', alignItems: 'center' },
  angle: { flex: 1, alignItems: 'flex-start' },
  rail: {
    position: 'absolute',
    top: space.sm,
    right: 0,
    bottom: space.xs,
    width: RAIL_WIDTH,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  countdown: { minHeight: 64, alignItems: 'center', pointerEvents: 'none' },
  count: { marginBottom: 'auto' },
}));
