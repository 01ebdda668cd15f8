import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { Column } from '../common/Stack';
import { THUMBNAIL_SIZE } from './ExerciseRow';

/** The viewport, and one more on either side so that scrolling shows no gap. */
const WINDOW_SIZE = 3;

interface RowListProps<Item> extends Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'> {
  header: ReactNode;
  empty?: ReactNode;
}

/** The layout of a `RowList`, for a list component that extends `FlatList`. */
export function useRowListProps({ header, empty }: Pick<RowListProps<unknown>, 'header' | 'empty'>) {
  const styles = useStyles();
  return {
    ListHeaderComponent: <Column style={styles.header}>{header}</Column>,
    ListEmptyComponent: <View style={styles.empty}>{empty}</View>,
    ItemSeparatorComponent: Divider,
    windowSize: WINDOW_SIZE,
    // On Android, clipping takes the focus from a text field in the header.
    removeClippedSubviews: false,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
  } as const;
}

/** A long list of exercise rows under a header that scrolls with them, for a `Screen` with `scroll={false}`. */
export function RowList<Item>({ header, empty, ...listProps }: RowListProps<Item>) {
  return <FlatList {...useRowListProps({ header, empty })} {...listProps} />;
}

function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors, space }) => ({
  content: { flexGrow: 1, paddingBottom: space.lg },
  header: { paddingTop: space.xs, paddingHorizontal: space.lg },
  empty: { flexGrow: 1, paddingHorizontal: space.lg },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: space.lg + THUMBNAIL_SIZE + space.md,
    marginRight: space.lg,
    backgroundColor: colors.border,
  },
}));
