import type { AuthoredCatalogue } from '../catalogue/edition';
import { byId, labelOf, type Item, type ItemKind, type ItemLabel } from './draft';

/** The version of each item that earlier imports brought, as pairs of id and version. */
export type ImportedVersions = Record<ItemKind, [string, string][]>;

export interface Desk {
  draft: AuthoredCatalogue;
  live: AuthoredCatalogue;
  imported: ImportedVersions;
}

type VersionOf = (item: Item) => string;

/** One kind's items while an import is merged into them. */
function mergerOf<Kind extends ItemKind>(kind: Kind, desk: Desk, incoming: AuthoredCatalogue, versionOf: VersionOf) {
  const draft = byId<Item<Kind>>(desk.draft[kind]);
  const live = byId<Item<Kind>>(desk.live[kind]);
  const offered = byId<Item<Kind>>(incoming[kind]);
  const imported = new Map(desk.imported[kind]);
  const kept: ItemLabel[] = [];
  const withdrawnIds = [...imported.keys()].filter((id) => !offered.has(id));

  /** Brings one item, or its withdrawal, as far as it can go without undoing or publishing an editor's work. */
  function merge(id: string, fits = { draft: true, live: true }) {
    const item = offered.get(id);
    const version = item && versionOf(item);
    if (version === imported.get(id)) return;
    const isUntouched = (held: Item | undefined) => [version, imported.get(id)].includes(held && versionOf(held));
    if (!fits.draft || !isUntouched(draft.get(id))) {
      const known = draft.get(id) ?? item ?? live.get(id);
      if (known) kept.push(labelOf(kind, known));
      return;
    }
    if (fits.live && isUntouched(live.get(id))) assign(live, id, item);
    assign(draft, id, item);
    assign(imported, id, version);
  }

  return { draft, live, imported, kept, withdrawnIds, merge };
}

function assign<Value>(map: Map<string, Value>, id: string, value: Value | undefined) {
  if (value === undefined) map.delete(id);
  else map.set(id, value);
}

/**
 * Merges a catalogue that is maintained in files. An item that differs from what the last import left has been
 * changed, removed or rolled back by an editor, and stays as it is. `kept` names those that had something to receive.
 */
export function mergeImport(
  desk: Desk,
  incoming: AuthoredCatalogue,
  versionOf: VersionOf,
): Desk & { kept: ItemLabel[] } {
  const exercises = mergerOf('exercises', desk, incoming, versionOf);
  const programmes = mergerOf('programmes', desk, incoming, versionOf);

  // In this order no programme is ever left with a missing exercise.
  for (const { id } of incoming.exercises) exercises.merge(id);
  for (const { id, plan } of incoming.programmes) {
    const isWholeIn = (known: ReadonlyMap<string, Item>) => plan.flat().every((exerciseId) => known.has(exerciseId));
    programmes.merge(id, { draft: isWholeIn(exercises.draft), live: isWholeIn(exercises.live) });
  }
  for (const id of programmes.withdrawnIds) programmes.merge(id);
  const inUse = new Set([...programmes.draft.values(), ...programmes.live.values()].flatMap(({ plan }) => plan.flat()));
  for (const id of exercises.withdrawnIds) exercises.merge(id, { draft: !inUse.has(id), live: true });

  return {
    draft: { exercises: [...exercises.draft.values()], programmes: [...programmes.draft.values()] },
    live: { exercises: [...exercises.live.values()], programmes: [...programmes.live.values()] },
    imported: { exercises: [...exercises.imported], programmes: [...programmes.imported] },
    kept: [...exercises.kept, ...programmes.kept],
  };
}
