import { useEffect, useState } from 'react';
import type { ItemKind } from '../../src/domain/admin/item';

interface ListState {
  searchText: string;
  /** The selected option by filter label. */
  filters: Record<string, string | null>;
  offset: number;
}

export const INITIAL_LIST_STATE: ListState = { searchText: '', filters: {}, offset: 0 };

// Module state outlives the list's component, which unmounts while one of its items is open.
const listStates = new Map<ItemKind, ListState>();
const returnPositions = new Map<ItemKind, { scrollTop: number; linkId: string }>();

/** Keeps a list's search, filters and page, and restores its scroll position and focus on return from an item. */
export function useListState(kind: ItemKind) {
  const [state, setState] = useState(listStates.get(kind) ?? INITIAL_LIST_STATE);

  useEffect(() => {
    listStates.set(kind, state);
  }, [kind, state]);

  useEffect(() => {
    const position = returnPositions.get(kind);
    if (!position) return;
    returnPositions.delete(kind);
    scrollTo(0, position.scrollTop);
    document.getElementById(position.linkId)?.focus();
  }, [kind]);

  return {
    state,
    setState,
    saveReturnPosition: (linkId: string) => returnPositions.set(kind, { scrollTop: scrollY, linkId }),
  };
}
