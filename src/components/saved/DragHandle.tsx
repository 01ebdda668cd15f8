import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { size } from '../../theme/tokens';
import { haptics } from '../common/haptics';
import { Icon } from '../common/Icon';

/** Starts dragging its row at the first touch. Keyboards and screen readers use the row's buttons instead. */
export function DragHandle() {
  const startDrag = useReorderableDrag();

  function handleGrant() {
    haptics.select();
    startDrag();
    // Stops Android's scroll view from taking over the touch.
    return true;
  }

  return (
    <View aria-hidden style={styles.handle} onStartShouldSetResponder={() => true} onResponderGrant={handleGrant}>
      <Icon name="reorder-three" color="muted" size="lg" />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
