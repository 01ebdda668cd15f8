import { listChanges, type Change } from '../../../src/domain/admin/changes';
import { listDifferences } from '../../../src/domain/admin/differences';
import { createTitleLookup, formatItemKey, type ItemIndex } from '../../../src/domain/admin/item';
import { DIFF_PAGE_SIZE, type DiffPage } from '../../../src/domain/admin/protocol';
import type { CatalogueStore } from './catalogueStore';
import { readPublishedCatalogue } from './publications';
import { readRelease } from './publishing';

function buildDiffPage(changes: Change[], { before, after }: Record<'before' | 'after', ItemIndex>, offset: number) {
  const getTitle = createTitleLookup(after, before);
  return {
    total: changes.length,
    changes: changes.slice(offset, offset + DIFF_PAGE_SIZE).map((change) => {
      const key = formatItemKey(change);
      return { ...change, differences: listDifferences({ before: before.get(key), after: after.get(key) }, getTitle) };
    }),
  };
}

/** Returns one page of what publishing would change. */
export async function diffDraft(
  store: CatalogueStore,
  { reviewed, offset }: { reviewed?: string; offset: number },
): Promise<DiffPage> {
  const { draft, live, release } = await readRelease(store, reviewed);
  const { total, changes } = buildDiffPage(release.changes, { before: live.items, after: draft.items }, offset);
  return {
    total,
    changes: changes.map((change) => ({ ...change, version: draft.entries.get(formatItemKey(change))?.version })),
  };
}

/** Returns one page of the changes from publication `since` to publication `number`. 0 is the empty catalogue. */
export async function diffPublications(
  store: CatalogueStore,
  { number, since = number - 1, offset }: { number: number; since?: number; offset: number },
): Promise<DiffPage> {
  const readItems = async (publication: number): Promise<ItemIndex> =>
    publication === 0 ? new Map() : (await readPublishedCatalogue(store, publication)).items;
  const [after, before] = await Promise.all([readItems(number), readItems(since)]);
  return buildDiffPage(listChanges(before, after), { before, after }, offset);
}
