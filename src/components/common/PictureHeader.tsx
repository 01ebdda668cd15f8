import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './Stack';
import { useIsShortWindow } from './windowLayout';

/** A screen's opening picture: above its heading, or beside it in a short window. */
export function PictureHeader({ picture, children }: { picture: ReactNode; children: ReactNode }) {
  const isShortWindow = useIsShortWindow();
  return (
    <Column gap="lg" style={isShortWindow && styles.row}>
      <View style={isShortWindow && styles.sidePicture}>{picture}</View>
      <Column gap="xs" fill={isShortWindow}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  sidePicture: { width: '42%' },
});
