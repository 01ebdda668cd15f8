import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePlaybackState } from '../../../context/PlaybackContext';
import { useTheme } from '../../../context/ThemeContext';
import { getCountdown } from '../../../domain/player/playbackState';
import { PauseButton } from './PauseButton';

/** By button size. The ring lies just inside the button's edge. */
const RING_DIAMETERS = { lg: 52, xl: 66 };
const STROKE_WIDTH = 3;
const TRACK_OPACITY = 0.25;

/** The pause button, with a ring that runs down with the countdown. */
export function CountdownPauseButton({ size }: { size: keyof typeof RING_DIAMETERS }) {
  return (
    <View style={styles.container}>
      <PauseButton size={size} />
      <View aria-hidden style={styles.ring}>
        <Ring diameter={RING_DIAMETERS[size]} />
      </View>
    </View>
  );
}

/** Renders again each time the arc shortens by a point, which looks smooth without a running animation. */
function Ring({ diameter }: { diameter: number }) {
  const { colors } = useTheme();
  const radius = (diameter - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const dashOffset = usePlaybackState((state) => Math.floor(circumference * (1 - getCountdown(state).fraction)));
  const centre = diameter / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r: radius,
    stroke: colors.onAccent,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <Svg width={diameter} height={diameter}>
      <Circle {...circle} strokeOpacity={TRACK_OPACITY} />
      <Circle
        {...circle}
        strokeLinecap="round"
        strokeDasharray={[circumference, circumference]}
        strokeDashoffset={dashOffset}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }], pointerEvents: 'none' },
});
