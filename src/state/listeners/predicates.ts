import type { RootState } from '../rootReducer';

/** A listener predicate that matches an action which changes the result of any of `selectors`. */
export function createChangePredicate(...selectors: ((state: RootState) => unknown)[]) {
  return (_: unknown, state: RootState, previousState: RootState) =>
    selectors.some((select) => select(state) !== select(previousState));
}

/** A listener predicate that matches an action which changes the result of `selectCondition` from false to true. */
export function createBecomesTruePredicate(selectCondition: (state: RootState) => boolean) {
  return (_: unknown, state: RootState, previousState: RootState) =>
    selectCondition(state) && !selectCondition(previousState);
}
