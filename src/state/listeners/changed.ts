import type { RootState } from '../rootReducer';

/** A listener's predicate that holds when an action has changed what any of the selectors gives. */
export function changed(...selectors: ((state: RootState) => unknown)[]) {
  return (_: unknown, state: RootState, before: RootState) =>
    selectors.some((select) => select(state) !== select(before));
}
