import { makeStyles } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const DIAMETERS = { md: 48, lg: 60, xl: 76 };
const ICON_COLORS = { plain: 'text', card: 'text', tinted: 'accent', filled: 'onAccent' } satisfies Record<
  string,
  ColorName
>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  size?: keyof typeof DIAMETERS;
  color?: ColorName;
}

export function IconButton({ icon, label, variant = 'plain', size = 'md', color, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  const diameter = DIAMETERS[size];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], { width: diameter, height: diameter }, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  plain: {},
  card: { backgroundColor: colors.card, boxShadow: shadow },
  tinted: { backgroundColor: colors.tint },
  filled: { backgroundColor: colors.accent },
}));
