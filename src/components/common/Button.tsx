import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/tokens';
import { haptics } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText } from './windowLayout';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  text: 'accent',
  danger: 'onAccent',
} satisfies Record<string, ColorName>;

/** What a notice, header or empty state offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action, Omit<TouchableProps, 'children'> {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  compact?: boolean;
  /** Shares a row's spare room with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  compact,
  grow,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const color = LABEL_COLORS[variant];

  function handlePress() {
    if (busy) return;
    if (variant === 'primary') haptics.tap();
    onPress();
  }

  return (
    <Touchable
      aria-busy={busy}
      onPress={handlePress}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        isLargeText && styles.largeText,
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && !isLargeText && <Icon name={icon} color={color} size={compact ? 'sm' : 'md'} />
      )}
      <Text preset={compact ? 'label' : 'strong'} color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.touch + space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md, borderRadius: radius.md },
  largeText: { paddingHorizontal: space.md },
  grow: { flexGrow: 1, maxWidth: '100%' },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.tint },
  text: { minHeight: size.touch },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
}));
