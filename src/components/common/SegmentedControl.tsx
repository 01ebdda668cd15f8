import { View, type ViewStyle } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import type { SingleChoiceProps } from './Chips';
import { haptics } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  /** Wraps a longer list of options into aligned columns. */
  maxColumnCount?: number;
}

/** Picks one of a few short options. Segments that do not fit move to a new line and are never cut. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  maxColumnCount,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const columnStyle: ViewStyle | undefined = maxColumnCount
    ? { flexGrow: 0, flexBasis: `${100 / maxColumnCount}%` }
    : undefined;

  function selectValue(nextValue: Value) {
    haptics.select();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, columnStyle, selected && styles.selected]}
          >
            <Text preset="label" color={selected ? 'onAccent' : 'text'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    borderRadius: radius.card - space.xxs,
  },
  selected: { backgroundColor: colors.accent },
}));
