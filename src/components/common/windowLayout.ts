import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 500;
/** In points at a `fontScale` of 1. Below it, a long Russian word no longer fits beside an icon. */
const NARROW_TEXT_WIDTH = 260;

/** True on a phone in landscape, where a full-width picture would fill the window. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < SHORT_WINDOW_HEIGHT;
}

/** True where the text is so large for the window that decorative icons give up their width to it. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_TEXT_WIDTH;
}
