import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { opacity } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a thumb-sized target that shows when it is pressed, focused or disabled. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  target: { minHeight: size.touch, minWidth: size.touch, outlineColor: colors.accent },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
