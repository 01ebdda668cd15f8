import * as v from 'valibot';
import { listChanges } from './changes';
import { isSameContent, stripMetadata } from './content';
import { DRAFT_SCHEMAS, type DraftExercise } from './draftSchemas';
import { assignElementKeys } from './elementKeys';
import { dropCompetingListChanges, dropUnfittingChanges, inheritCautions } from './importFit';
import { formatItemKey, getItemKind, isExercise, type Item, type ItemIndex, type ItemLabel } from './item';
import { mergeItems, type Versions } from './merge';
import { excludeProblems, findProblems } from './problems';
import { trackTranslations } from './translations';
import { applyUpdates, applyValidUpdates } from './updates';

export interface ImportState {
  draft: ItemIndex;
  live: ItemIndex;
  /** Each item as earlier imports delivered it: the common ancestor of the editors' version and the incoming one. */
  base: ItemIndex;
}

interface ItemMerge {
  item: Item | undefined;
  /** The part of the incoming item that was merged, and so its next base. */
  merged: Item | undefined;
  /** True if an editor's change prevailed over part of the incoming item. */
  isPartial: boolean;
}

function areExercises(versions: Versions<Item>): versions is Versions<DraftExercise> {
  return isExercise(versions.base);
}

/** Returns undefined if the combined edits are not a valid item. */
function mergeFields(versions: Versions<Item>): ItemMerge | undefined {
  const { local } = versions;
  const base = assignElementKeys(stripMetadata(versions.base), [local]);
  const fitting = areExercises(versions) ? dropUnfittingChanges(versions) : versions.remote;
  const remote = dropCompetingListChanges({
    base,
    local,
    remote: assignElementKeys(stripMetadata(fitting), [base, local]),
  });
  const { item, conflicts } = mergeItems({ base, local, remote });
  const adjusted = areExercises(versions) && isExercise(item) ? inheritCautions(item, versions) : item;
  const result = v.safeParse(DRAFT_SCHEMAS[getItemKind(item)], trackTranslations(adjusted));
  if (!result.success) return undefined;
  const isPartial = conflicts.length > 0 || !isSameContent(remote, versions.remote);
  return { item: result.output, merged: remote, isPartial };
}

/** Returns undefined if the editors' version must stay as it is. */
function mergeItem({ base, local, remote }: Versions<Item | undefined>): ItemMerge | undefined {
  if (isSameContent(local, remote)) return { item: local, merged: remote, isPartial: false };
  if (base && local && remote) return mergeFields({ base, local, remote });
  if (isSameContent(local, base))
    return { item: remote && assignElementKeys(remote), merged: remote, isPartial: false };
  return undefined;
}

/** Merges each item that differs between `base` and `remote` into `local`, unless that gives `local` a new problem. */
function mergeCatalogue({ base, local, remote }: Versions<ItemIndex>) {
  const changes = listChanges(base, remote);
  const merges = new Map<string, ItemMerge>();
  for (const key of changes.map(formatItemKey)) {
    const merge = mergeItem({ base: base.get(key), local: local.get(key), remote: remote.get(key) });
    if (merge) merges.set(key, merge);
  }
  const existingProblems = findProblems(local);
  const { items, appliedUpdates } = applyValidUpdates(
    local,
    new Map([...merges].map(([key, { item }]) => [key, item])),
    (updated) => excludeProblems(findProblems(updated), existingProblems),
  );
  const isKept = (key: string) => !appliedUpdates.has(key) || merges.get(key)?.isPartial;
  return {
    items,
    nextBase: applyUpdates(base, new Map([...appliedUpdates.keys()].map((key) => [key, merges.get(key)?.merged]))),
    kept: changes.filter((change) => isKept(formatItemKey(change))).map(({ kind, id, title }) => ({ kind, id, title })),
  };
}

/**
 * Merges a catalogue that is maintained in files into the draft and into the live catalogue, field by field. Editors'
 * changes prevail, and those that are only in the draft stay unpublished. `kept` lists the items that did not take all of
 * their incoming changes.
 */
export function mergeImport(
  { draft, live, base }: ImportState,
  incoming: ItemIndex,
): ImportState & { kept: ItemLabel[] } {
  const { items, nextBase, kept } = mergeCatalogue({ base, local: draft, remote: incoming });
  // The live catalogue takes only what the draft took, or the next publication would undo the rest.
  return { draft: items, live: mergeCatalogue({ base, local: live, remote: nextBase }).items, base: nextBase, kept };
}
