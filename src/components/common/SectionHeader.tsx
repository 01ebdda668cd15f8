import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Button, type Action } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useIsLargeText } from './windowLayout';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  action?: Action;
}

export function SectionHeader({ title, subtitle, action }: SectionHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row style={[styles.header, isLargeText && styles.stacked]}>
      <Column gap="xxs" fill={!isLargeText} style={styles.titles}>
        <Text preset="heading" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text preset="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} accessibilityHint={title} variant="text" compact style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: space.sm },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  titles: { maxWidth: '100%' },
  // The target stays thumb-sized without making the line taller.
  action: { margin: -space.md },
});
