import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Animated, { useSharedValue, withDelay, withTiming, ReduceMotion } from 'react-native-reanimated';
import { useRun } from '../../context/PlaybackContext';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { statusOf } from '../../domain/player/classRun';

/** Most waits are over sooner, and a spinner would only flash. */
const SHOW_AFTER_MS = 400;

export function Buffering() {
  return useRun((run) => statusOf(run) === 'loading') && <LateSpinner />;
}

function LateSpinner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withDelay(SHOW_AFTER_MS, withTiming(1), ReduceMotion.Never)), [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.disc, { opacity }]}>
      <ActivityIndicator size="large" color={colors.accent} aria-hidden />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  disc: { padding: space.lg, borderRadius: radius.pill, backgroundColor: colors.card },
}));
