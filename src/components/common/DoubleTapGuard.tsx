import { useLayoutEffect, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createTapBlocker } from './tapBlocker';

/** Shared by all guards: the first tap can be in one window and the second in another, as when a sheet opens. */
const tapBlocker = createTapBlocker();

interface DoubleTapGuardProps {
  /** Changes whenever `children` show another screen. Mounting and unmounting also count as transitions. */
  transitionKey: unknown;
  children: ReactNode;
}

/** Returning true takes the touch from a control that was hit-tested before the transition reached the native views. */
function captureTouch({ nativeEvent }: GestureResponderEvent): boolean {
  const point = { x: nativeEvent.pageX, y: nativeEvent.pageY };
  if (tapBlocker.isBlocked(point)) return true;
  tapBlocker.recordTouch(point);
  return false;
}

/**
 * Drops the second tap of a double tap whose first tap caused a transition. It must fill its window, so the navigator
 * and each Modal have one. Taps elsewhere, key presses and accessibility actions are not affected.
 */
export function DoubleTapGuard({ transitionKey, children }: DoubleTapGuardProps) {
  useLayoutEffect(() => {
    tapBlocker.blockLastTouch();
    return tapBlocker.blockLastTouch;
  }, [transitionKey]);

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={captureTouch}>
      {children}
      <BlockedArea />
    </View>
  );
}

/** Covers the targets that bypass the responder system: switches, sliders, text fields and a browser's click events. */
function BlockedArea() {
  const area = useSyncExternalStore(tapBlocker.subscribe, tapBlocker.getArea);
  // Stays mounted at zero size, because a touch that began on it still needs a target for its end event.
  return <View collapsable={false} style={[styles.blockedArea, area]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  blockedArea: { position: 'absolute', width: 0, height: 0 },
});
