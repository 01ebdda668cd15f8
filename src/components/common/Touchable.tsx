import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useLanguage } from '../../i18n/I18nProvider';
import { opacity } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** react-native-web activates only buttons with Space, although it is also the key for radios, checkboxes and switches. */
function getSpaceKeyProps(onPress: () => void) {
  return {
    onKeyDown(event: { nativeEvent: { key: string; repeat?: boolean }; preventDefault(): void }) {
      if (event.nativeEvent.key !== ' ') return;
      event.preventDefault();
      if (!event.nativeEvent.repeat) onPress();
    },
  };
}

/** The base of every control: a thumb-sized target that shows when it is pressed, focused or disabled. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps) {
  const styles = useStyles();
  const language = useLanguage();
  const isCheckable = props['aria-checked'] !== undefined && !disabled;
  return (
    <Pressable
      role="button"
      accessibilityLanguage={language}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(Platform.OS === 'web' && isCheckable && getSpaceKeyProps(onPress))}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  target: { minHeight: size.touch, minWidth: size.touch, outlineColor: colors.accent, outlineOffset: space.xxs },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
