import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { palettes } from '../../theme/tokens';

const PETALS = Array.from({ length: 14 }, (_, index) => index);
/** They fall over a picture, which is the same in both schemes. */
const TINTS = [palettes.light.gradientEnd, palettes.dark.accent, palettes.light.card];
const FALL_MS = 3200;
const STAGGER_MS = 130;
const SWAY = 18;
/** Steps of the golden ratio spread evenly without looking regular. */
const SCATTER = 0.618;

/** Rose petals drift down once, as at a curtain call. Under reduced motion they are gone before they show. */
export function Petals({ fall }: { fall: number }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {PETALS.map((index) => (
        <Petal key={index} index={index} fall={fall} />
      ))}
    </View>
  );
}

function Petal({ index, fall }: { index: number; fall: number }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: FALL_MS, easing: Easing.linear })));
  }, [progress, index]);

  const drift = useAnimatedStyle(() => {
    const turn = index + progress.get() * 2 * Math.PI;
    return {
      opacity: interpolate(progress.get(), [0, 0.1, 0.8, 1], [0, 0.9, 0.9, 0]),
      transform: [
        { translateY: progress.get() * fall },
        { translateX: Math.sin(turn) * SWAY },
        { rotate: `${turn}rad` },
      ],
    };
  });
  const place = { left: `${((index * SCATTER) % 1) * 100}%`, backgroundColor: TINTS[index % TINTS.length] } as const;
  return <Animated.View style={[styles.petal, place, drift]} />;
}

const styles = StyleSheet.create({
  petal: { position: 'absolute', width: 14, height: 11, borderTopLeftRadius: 11, borderBottomRightRadius: 11 },
});
