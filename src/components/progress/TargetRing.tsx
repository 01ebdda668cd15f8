import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { WeeklyTarget } from '../../domain/progress/weeklyTarget';
import { Icon } from '../common/Icon';

const SIZE = 60;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = STROKE_WIDTH + 3;

/** One segment for each day of the target. It is decorative: the text beside it has the same numbers. */
export function TargetRing({ target: { targetDays, completedDays, status } }: { target: WeeklyTarget }) {
  const { colors } = useTheme();
  const color = status === 'met' ? 'success' : 'accent';
  const segmentLength = CIRCUMFERENCE / targetDays;
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.segments}>
        {Array.from({ length: targetDays }, (_, index) => (
          <Circle
            key={index}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={index < completedDays ? colors[color] : colors.tint}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[segmentLength - SEGMENT_GAP, CIRCUMFERENCE]}
            transform={`rotate(${getStartAngle(index * segmentLength)} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <Icon name={status === 'met' ? 'checkmark' : 'calendar-clear-outline'} color={color} />
    </View>
  );
}

/** An SVG circle starts at three o'clock, so 90 degrees are subtracted to start at the top. */
function getStartAngle(arcOffset: number): number {
  return ((arcOffset + SEGMENT_GAP / 2) / CIRCUMFERENCE) * 360 - 90;
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  segments: { position: 'absolute' },
});
