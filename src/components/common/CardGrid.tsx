import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space } from '../../theme/tokens';

/** Picture cards: one abreast on a phone, two where the column has its full width. */
export function CardGrid({ children }: { children: ReactElement[] }) {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width >= size.column * fontScale ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {children.map((card) => (
        <View key={card.key} style={[styles.cell, { width: cellWidth }]}>
          {card}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm },
  cell: { padding: space.sm },
});
