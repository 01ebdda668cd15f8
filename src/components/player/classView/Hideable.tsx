import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { ControlsVisibility } from '../../../hooks/player/useControlsVisibility';

/** Fades out with the controls. Its children stay focusable, and focusing one shows the controls again. */
export function Hideable({ visibility, style, ...props }: ViewProps & { visibility: ControlsVisibility }) {
  const { isVisible, show } = visibility;
  const opacityStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0) }));
  return <Animated.View onFocus={show} style={[style, opacityStyle, !isVisible && styles.hidden]} {...props} />;
}

const styles = StyleSheet.create({ hidden: { pointerEvents: 'none' } });
