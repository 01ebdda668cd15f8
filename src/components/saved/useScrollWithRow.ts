import { useRef } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

/** Scrolls a list by the distance that a row moves, so that the row's buttons stay under the finger. */
export function useScrollWithRow<Item>() {
  const listRef = useRef<FlatList<Item>>(null);
  const scrollOffset = useSharedValue(0);
  const rowHeights = useRef(new Map<string, number>());
  const recordScrollOffset = useAnimatedScrollHandler(({ contentOffset }) => scrollOffset.set(contentOffset.y));

  function recordRowHeight(rowKey: string, height: number) {
    rowHeights.current.set(rowKey, height + StyleSheet.hairlineWidth);
  }

  /** `direction` is 1 when a row moves down past `rowKey`, and -1 when it moves up past it. */
  function scrollPastRow(rowKey: string, direction: number) {
    const offset = scrollOffset.get() + direction * (rowHeights.current.get(rowKey) ?? 0);
    listRef.current?.scrollToOffset({ offset: Math.max(0, offset), animated: false });
  }

  return { listRef, recordScrollOffset, recordRowHeight, scrollPastRow };
}
