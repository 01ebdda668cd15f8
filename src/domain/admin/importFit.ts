import { isSameContent } from './content';
import type { DraftExercise } from './draftSchemas';
import type { Fields } from './fieldTypes';
import type { Item } from './item';
import { mapVersions, type Versions } from './merge';
import { toTree, updateTree, type ListElement, type Tree } from './tree';

/** These describe one recorded performance. */
const PERFORMANCE_FIELDS = ['videoId', 'durationSec', 'twoSided', 'sides', 'metre', 'tempoBpm'] as const;

/** These are valid only for the performance that they were made for. */
const DEPENDENT_FIELDS = [
  ...PERFORMANCE_FIELDS,
  'alternateVideoId',
  'easierVariant',
  'usesBarre',
  'musicTrackId',
  'cues',
] as const;

/** Returns `remote` without the changes that do not fit a performance that an editor has replaced or retimed. */
export function dropUnfittingChanges({ base, local, remote }: Versions<DraftExercise>): DraftExercise {
  const hasOwnPerformance = PERFORMANCE_FIELDS.some(
    (name) => !isSameContent(local[name], base[name]) && !isSameContent(local[name], remote[name]),
  );
  if (!hasOwnPerformance) return remote;
  return { ...remote, ...Object.fromEntries(DEPENDENT_FIELDS.map((name) => [name, base[name]])) };
}

function isRestructuredOnBothSides(lists: Versions<ListElement[]>): boolean {
  const keys = mapVersions(lists, (list) => list.map(({ key }) => key).join());
  return keys.local !== keys.base && keys.remote !== keys.base && !isSameContent(lists.local, lists.remote);
}

function resetRestructuredLists(fields: Fields, trees: Versions<Tree>): Tree {
  const result = { ...trees.remote };
  for (const [name, field] of Object.entries(fields)) {
    const values = mapVersions(trees, (tree) => tree[name]);
    if (field.type === 'list' && isRestructuredOnBothSides(values as Versions<ListElement[]>)) {
      result[name] = values.base;
    } else if (field.type === 'group' && Object.values(values).every(Boolean)) {
      result[name] = resetRestructuredLists(field.fields, values as Versions<Tree>);
    }
  }
  return result;
}

/**
 * Returns `remote` without its changes to a list in which both sides added, removed or moved elements. Imported elements
 * are matched by content, not by key, which is too unreliable for that case.
 */
export function dropCompetingListChanges(items: Versions<Item>): Item {
  return updateTree(items.remote, (fields) => resetRestructuredLists(fields, mapVersions(items, toTree)));
}

/** A new variant was made without the cautions that an editor added to the exercise, so it inherits them. */
export function inheritCautions(merged: DraftExercise, { base, local }: Versions<DraftExercise>): DraftExercise {
  if (!merged.easierVariant || local.easierVariant) return merged;
  const addedCautions = local.cautions.filter((caution) => !base.cautions.includes(caution));
  const cautions = [...new Set([...merged.easierVariant.cautions, ...addedCautions])];
  return { ...merged, easierVariant: { ...merged.easierVariant, cautions } };
}
