import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme/tokens';
import { Column, Row } from '../../common/Stack';
import { MaxTextScaleContext, Text } from '../../common/Text';

/** Keeps each picker on one line, so that the picture keeps its height. */
const MAX_TEXT_SCALE = 1.3;

export function PickerRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <MaxTextScaleContext value={MAX_TEXT_SCALE}>
      <Row gap="sm" style={styles.row}>
        <Text aria-hidden preset="label" color="muted" style={styles.label}>
          {label}
        </Text>
        <Column fill>{children}</Column>
      </Row>
    </MaxTextScaleContext>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg },
  label: { minWidth: 56 },
});
