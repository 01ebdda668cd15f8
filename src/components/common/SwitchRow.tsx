import { Switch } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row takes a tap, while screen readers and the keyboard meet only the switch. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  // react-native-web has a colour of its own for the thumb of a switch that is on.
  const thumb = { thumbColor: colors.onGradient, activeThumbColor: colors.onGradient };
  return (
    <ListRow
      {...row}
      role="none"
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={() => onChange(!value)}
      accessory={
        <Switch
          // A phone's Switch does not map `aria-label`.
          accessibilityLabel={row.title}
          accessibilityHint={row.subtitle}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.accent }}
          ios_backgroundColor={colors.outline}
          style={styles.switch}
          {...thumb}
        />
      }
    />
  );
}

const useStyles = makeStyles(({ space }) => ({ switch: { height: 28, marginHorizontal: space.sm } }));
