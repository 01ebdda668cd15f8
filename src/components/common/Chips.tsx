import { makeStyles } from '../../context/ThemeContext';
import { haptics } from './haptics';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipProps extends Omit<Choice<unknown>, 'value'> {
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

function Chip({ label, icon, selected, onPress, role = 'checkbox' }: ChipProps) {
  const styles = useStyles();
  const glyph = role === 'checkbox' && selected ? 'checkmark' : icon;

  function press() {
    haptics.select();
    onPress();
  }

  return (
    <Touchable role={role} aria-checked={selected} onPress={press} style={[styles.chip, selected && styles.selected]}>
      {glyph && <Icon name={glyph} size="sm" color={selected ? 'onAccent' : 'accent'} />}
      <Text preset="label" color={selected ? 'onAccent' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
}

export interface SingleChoiceProps<Value> extends ChoicesProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Picks one of a few. */
export function ChoiceChips<Value>({ label, options, value, onChange }: SingleChoiceProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap>
      {options.map((option) => (
        <Chip
          key={option.label}
          {...option}
          role="radio"
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

interface MultiChoiceProps<Value> extends ChoicesProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Picks any number of a few. */
export function MultiChoiceChips<Value>({ label, options, values, onChange }: MultiChoiceProps<Value>) {
  const toggle = (value: Value) =>
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  return (
    <Row role="group" aria-label={label} gap="sm" wrap>
      {options.map((option) => (
        <Chip
          key={option.label}
          {...option}
          selected={values.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
