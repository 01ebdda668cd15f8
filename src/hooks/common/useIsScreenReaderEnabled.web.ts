/** A web page cannot detect a screen reader, and react-native-web always reports one. */
export function useIsScreenReaderEnabled(): boolean {
  return false;
}
