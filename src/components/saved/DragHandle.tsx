import { Platform, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { size } from '../../theme/tokens';
import { haptics } from '../common/haptics';
import { Icon } from '../common/Icon';

/** Starts dragging its row at the first touch. Keyboards and screen readers use the row's buttons instead. */
export function DragHandle() {
  const startDrag = useReorderableDrag();

  // Returning true would block the native responder, which on Android cancels the list's pan gesture.
  function handleGrant() {
    haptics.select();
    startDrag();
  }

  return (
    <View aria-hidden style={styles.handle} onStartShouldSetResponder={() => true} onResponderGrant={handleGrant}>
      <Icon name="reorder-three" color="muted" size="lg" />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    // A browser would otherwise scroll the list.
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
});
