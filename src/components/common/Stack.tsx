import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...props }: StackProps) {
  return <View style={[{ gap: space[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
