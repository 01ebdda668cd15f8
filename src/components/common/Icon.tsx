import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../context/ThemeContext';
import { iconSize, type ColorName } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: ColorName;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 'md', color = 'accent' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={iconSize[size]} color={colors[color]} aria-hidden />;
}
