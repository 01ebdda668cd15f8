import { formatItemKey, type Item, type ItemIndex } from './item';
import type { Problem } from './problems';

/** New versions by item key. Undefined removes the item. */
export type ItemUpdates = ReadonlyMap<string, Item | undefined>;

export function applyUpdates(items: ItemIndex, updates: ItemUpdates): ItemIndex {
  const result = new Map(items);
  for (const [key, item] of updates) {
    if (item) result.set(key, item);
    else result.delete(key);
  }
  return result;
}

/**
 * Applies `updates`, except those that `validate` blames for a problem: the update of the referenced item if there is
 * one, or else that of the item with the problem. The remaining `problems` involve no updated item.
 */
export function applyValidUpdates(
  items: ItemIndex,
  updates: ItemUpdates,
  validate: (items: ItemIndex) => Problem[],
): { items: ItemIndex; appliedUpdates: ItemUpdates; problems: Problem[] } {
  const updatedItems = applyUpdates(items, updates);
  const problems = validate(updatedItems);
  const blamedKeys = new Set(
    problems.map((problem) =>
      problem.target && updates.has(problem.target) ? problem.target : formatItemKey(problem),
    ),
  );
  const remainingUpdates = new Map([...updates].filter(([key]) => !blamedKeys.has(key)));
  return remainingUpdates.size < updates.size
    ? applyValidUpdates(items, remainingUpdates, validate)
    : { items: updatedItems, appliedUpdates: updates, problems };
}
