import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { makeStyles } from '../../context/ThemeContext';
import { Text } from './Text';

/** Clears a tab bar or a screen's footer. */
const BOTTOM_CLEARANCE = 92;
const SLIDE_DURATION_MS = 200;

// The library keeps a hidden toast mounted, where it could take a touch or a screen reader's focus.
const CONFIG: ToastConfig = { info: ({ isVisible, text1 }) => isVisible && <ToastMessage message={text1} /> };

/** Displays the messages of `showToast`. Render it after the screens, so that it is drawn over them. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  return (
    <Toast
      config={CONFIG}
      type="info"
      position="bottom"
      bottomOffset={bottom + BOTTOM_CLEARANCE}
      animationConfig={{ type: 'timing', duration: reducedMotion ? 0 : SLIDE_DURATION_MS }}
    />
  );
}

function ToastMessage({ message }: { message?: string }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.toast}>
      <Text preset="label" color="page" centered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, shadow }) => ({
  toast: {
    maxWidth: size.column,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadow,
  },
}));
