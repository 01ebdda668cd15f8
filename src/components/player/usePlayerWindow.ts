import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const LANDSCAPE_ASPECT_RATIO = 1.15;

/** The window inside the safe area, and the margins that keep a view within it. */
export function usePlayerWindow() {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const width = window.width - left - right;
  const height = window.height - top - bottom;
  return {
    width,
    height,
    fontScale: window.fontScale,
    isLandscape: width > height * LANDSCAPE_ASPECT_RATIO,
    margins: { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left },
  };
}
