import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Button, type Action } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  action?: Action;
}

export function SectionHeader({ title, subtitle, action }: SectionHeaderProps) {
  return (
    <Row style={styles.header}>
      <Column gap="xxs" fill>
        <Text preset="heading" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text preset="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} variant="text" compact style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: space.sm },
  // The target stays thumb-sized without making the line taller.
  action: { margin: -space.md, marginLeft: 0 },
});
