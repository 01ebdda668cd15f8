import * as v from 'valibot';
import { listChangedKeys } from './content';
import { getItemLabel, ItemLabelSchema, type ItemIndex } from './item';

export const CHANGE_TYPES = ['added', 'changed', 'removed'] as const;
export type ChangeType = (typeof CHANGE_TYPES)[number];

export const ChangeSchema = v.object({
  ...ItemLabelSchema.entries,
  type: v.picklist(CHANGE_TYPES),
  /** The top-level fields that differ in a changed item. */
  fields: v.array(v.string()),
});
export type Change = v.InferOutput<typeof ChangeSchema>;

export function listChanges(before: ItemIndex, after: ItemIndex): Change[] {
  const changes: Change[] = [];
  for (const [key, item] of before) {
    if (!after.has(key)) changes.push({ ...getItemLabel(item), type: 'removed', fields: [] });
  }
  for (const [key, item] of after) {
    const previous = before.get(key);
    const fields = previous ? listChangedKeys(previous, item) : [];
    if (!previous) changes.push({ ...getItemLabel(item), type: 'added', fields });
    else if (fields.length > 0) changes.push({ ...getItemLabel(item), type: 'changed', fields });
  }
  return changes;
}

export function countChanges(changes: readonly Pick<Change, 'type'>[]): Record<ChangeType, number> {
  const countType = (type: ChangeType) => changes.filter((change) => change.type === type).length;
  return { added: countType('added'), changed: countType('changed'), removed: countType('removed') };
}
