import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import type { SingleChoiceProps } from './Chips';
import { haptics } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Picks one of two to five short options. Segments that do not fit move to a new line and are never cut. */
export function SegmentedControl<Value>({ label, options, value, onChange }: SingleChoiceProps<Value>) {
  const styles = useStyles();

  function choose(chosen: Value) {
    haptics.select();
    onChange(chosen);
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
            onPress={() => choose(option.value)}
            style={[styles.segment, selected && styles.selected]}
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
