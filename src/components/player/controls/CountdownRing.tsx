import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePlaybackState } from '../../../context/PlaybackContext';
import { useTheme } from '../../../context/ThemeContext';
import { getCountdown, isResting } from '../../../domain/player/playbackState';

/** By the size of the button inside the ring. */
const DIAMETERS = { lg: 74, xl: 90 };
const STROKE_WIDTH = 4;

/** Renders again each time the arc shortens by a point, which looks smooth without a running animation. */
export function CountdownRing({ size, children }: { size: keyof typeof DIAMETERS; children: ReactNode }) {
  const { colors } = useTheme();
  const diameter = DIAMETERS[size];
  const radius = (diameter - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const dashOffset = usePlaybackState((state) => Math.floor(circumference * (1 - getCountdown(state).fraction)));
  const color = usePlaybackState((state) => (isResting(state) ? colors.success : colors.accent));
  const circle = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View style={[styles.container, { width: diameter, height: diameter }]}>
      <Svg aria-hidden width={diameter} height={diameter} style={styles.ring}>
        <Circle {...circle} stroke={colors.tint} />
        <Circle
          {...circle}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={dashOffset}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
