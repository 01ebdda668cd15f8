import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useLanguage } from '../../i18n/I18nProvider';
import { opacity } from '../../theme/tokens';
import { Pressable } from './Pressable';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a thumb-sized target that shows when it is pressed, focused or disabled. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps) {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Pressable
      role="button"
      accessibilityLanguage={language}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  target: { minHeight: size.touch, minWidth: size.touch, outlineColor: colors.accent, outlineOffset: space.xxs },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
