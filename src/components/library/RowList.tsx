import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { Column } from '../common/Stack';
import { THUMBNAIL_SIZE } from './ExerciseRow';

/** The screenful in view, and one on either side so that scrolling shows no gap. */
const SCREENFULS_MOUNTED = 3;

interface RowListProps<Item> extends Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'keyExtractor' | 'onScroll'> {
  ref?: Ref<FlatList<Item>>;
  header: ReactNode;
  empty?: ReactNode;
}

/** A long list of exercise rows under a header that scrolls with them, for a `Screen` with `scroll={false}`. */
export function RowList<Item>({ header, empty, ...list }: RowListProps<Item>) {
  const styles = useStyles();
  return (
    <FlatList
      ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      ItemSeparatorComponent={Divider}
      windowSize={SCREENFULS_MOUNTED}
      // On Android, clipping takes the focus from a text field in the header.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...list}
    />
  );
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
