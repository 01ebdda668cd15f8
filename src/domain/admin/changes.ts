import * as v from 'valibot';
import type { AuthoredCatalogue } from '../catalogue/edition';
import { byId, ITEM_KINDS, ItemLabelSchema, labelOf, type Item } from './draft';

export const CHANGE_TYPES = ['added', 'changed', 'removed'] as const;

export const ChangeSchema = v.object({
  ...ItemLabelSchema.entries,
  type: v.picklist(CHANGE_TYPES),
  /** The fields that differ in a changed item. */
  fields: v.array(v.string()),
});
export type Change = v.InferOutput<typeof ChangeSchema>;

/** Both items must have passed their schema, which puts keys in one order. */
export function differingFields(before: Item, after: Item): string[] {
  const earlier: Record<string, unknown> = before;
  return Object.entries(after)
    .filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(earlier[field]))
    .map(([field]) => field);
}

export function changesBetween(before: AuthoredCatalogue, after: AuthoredCatalogue): Change[] {
  return ITEM_KINDS.flatMap((kind) => {
    const earlier = byId<Item>(before[kind]);
    const later = byId<Item>(after[kind]);
    const changes: Change[] = [];
    for (const item of later.values()) {
      const was = earlier.get(item.id);
      const fields = was ? differingFields(was, item) : [];
      if (!was || fields.length > 0) changes.push({ ...labelOf(kind, item), type: was ? 'changed' : 'added', fields });
    }
    for (const item of earlier.values()) {
      if (!later.has(item.id)) changes.push({ ...labelOf(kind, item), type: 'removed', fields: [] });
    }
    return changes;
  });
}

export function tally(changes: readonly Change[]): Record<Change['type'], number> {
  const count = (wanted: Change['type']) => changes.filter(({ type }) => type === wanted).length;
  return { added: count('added'), changed: count('changed'), removed: count('removed') };
}
