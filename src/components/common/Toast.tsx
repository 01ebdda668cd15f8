import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider as ToastHost } from 'react-native-toast-notifications';
import { makeStyles } from '../../context/ThemeContext';
import { Text } from './Text';

const VISIBLE_MS = 4000;
/** Clears a tab bar or a screen's footer. */
const BOTTOM_CLEARANCE = 84;

export function ToastProvider({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ToastHost
      duration={VISIBLE_MS}
      offsetBottom={bottom + BOTTOM_CLEARANCE}
      renderToast={({ message }) => <ToastMessage>{message}</ToastMessage>}
    >
      {children}
    </ToastHost>
  );
}

/** Reads the theme itself, because the library keeps the `renderToast` from when the toast was shown. */
function ToastMessage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.toast}>
      <Text preset="label" color="page" centered>
        {children}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, shadow }) => ({
  toast: {
    maxWidth: size.column,
    marginTop: space.sm,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadow,
  },
}));
