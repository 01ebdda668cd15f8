import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { radius, space } from '../../theme/tokens';

const PULSE_MS = 900;
const FAINTEST = 0.5;
const FOREVER = -1;

/** A block in the shape of something that is loading. */
export function Skeleton(shape: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'flex'>) {
  const { colors } = useTheme();
  return <View style={[styles.block, { backgroundColor: colors.border }, shape]} />;
}

/** Pulses its skeletons together and announces them once. Reanimated holds still under reduced motion. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(FAINTEST, { duration: PULSE_MS }), FOREVER, true));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.group, pulse]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.card },
  group: { gap: space.lg },
});
