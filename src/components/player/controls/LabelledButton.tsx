import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../context/ThemeContext';
import { haptics } from '../../common/haptics';
import { Text } from '../../common/Text';
import { Touchable, type TouchableProps } from '../../common/Touchable';

/** Five controls share one row on the narrowest phone. */
const MAX_TEXT_SCALE = 1.15;

interface LabelledButtonProps extends Omit<TouchableProps, 'style'> {
  label: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  isTinted?: boolean;
  children: ReactNode;
}

export const getForegroundColor = (isOn = false) => (isOn ? 'onAccent' : 'muted');

/** A small square button: `children` above a one-word label. */
export function LabelledButton({ label, isOn, isTinted, onPress, children, ...props }: LabelledButtonProps) {
  const styles = useStyles();

  function handlePress() {
    haptics.select();
    onPress();
  }

  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      onPress={handlePress}
      style={[styles.button, isTinted && styles.tinted, isOn && styles.on]}
      {...props}
    >
      <View aria-hidden style={styles.glyph}>
        {children}
      </View>
      <Text preset="small" color={getForegroundColor(isOn)} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  button: { minWidth: 54, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  tinted: { paddingHorizontal: space.xs, backgroundColor: colors.tint },
  on: { backgroundColor: colors.accent },
  glyph: { height: 24, justifyContent: 'center' },
}));
