import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { Card } from './Card';
import { Column } from './Stack';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Rows on one card, with a line between each two. */
export function ListGroup({ title, footnote, children }: ListGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title ? (
        <Text preset="overline" color="muted" role="heading" style={styles.aside}>
          {title}
        </Text>
      ) : null}
      <Card padded={false}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
      {footnote ? (
        <Text preset="caption" color="muted" style={styles.aside}>
          {footnote}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  aside: { paddingHorizontal: space.xs },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
}));
