import { useRef } from 'react';
import { StyleSheet, type FlatList, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

/** Scrolls a list by the distance that a row moves, so that the row's buttons stay under the finger. */
export function useScrollWithRow() {
  const listRef = useRef<FlatList<string>>(null);
  const scrollOffset = useRef(0);
  const rowHeights = useRef(new Map<string, number>());

  function recordScrollOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  function recordRowHeight(rowId: string, height: number) {
    rowHeights.current.set(rowId, height + StyleSheet.hairlineWidth);
  }

  /** `direction` is 1 when a row moves down past `rowId`, and -1 when it moves up past it. */
  function scrollPastRow(rowId: string, direction: number) {
    const offset = scrollOffset.current + direction * (rowHeights.current.get(rowId) ?? 0);
    listRef.current?.scrollToOffset({ offset: Math.max(0, offset), animated: false });
  }

  return { listRef, recordScrollOffset, recordRowHeight, scrollPastRow };
}
