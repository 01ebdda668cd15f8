import type { Firestore } from 'firebase-admin/firestore';
import { splitIntoBatches } from '../../../src/domain/admin/batches';
import { listChanges, type Change } from '../../../src/domain/admin/changes';
import { mergeImport } from '../../../src/domain/admin/importing';
import {
  formatItemKey,
  indexCatalogue,
  ITEM_KINDS,
  toDraftCatalogue,
  type ItemIndex,
} from '../../../src/domain/admin/item';
import { findProblems } from '../../../src/domain/admin/problems';
import type { ImportReport, ImportRequest } from '../../../src/domain/admin/protocol';
import type { CatalogueStore } from './catalogueStore';
import { encodeChunks } from './chunks';
import type { Draft } from './draftReader';
import { assertItemCount, writeDrafts, type Signature } from './drafts';
import { readImportBase, writeImportBase } from './importBase';
import { commitPublication, createSnapshot } from './publications';
import { assertNoProblems } from './publishing';

interface DraftUpdate {
  before: Draft;
  after: ItemIndex;
  changes: Change[];
}

async function updateDraft(db: Firestore, { before, after, changes }: DraftUpdate, signature: Signature) {
  for (const kind of ITEM_KINDS) {
    const saves = changes
      .filter((change) => change.kind === kind)
      .map((change) => {
        const key = formatItemKey(change);
        return { id: change.id, item: after.get(key), basedOn: before.entries.get(key)?.version ?? null };
      });
    for (const batch of splitIntoBatches(saves)) {
      const writes = batch.map(({ id, item, basedOn }) => ({ id, basedOn, update: () => item }));
      await writeDrafts(db, kind, writes, signature);
    }
  }
}

/**
 * A large catalogue does not fit one Firestore commit, so this writes the draft in batches, then the publication, then
 * the base. The merge is idempotent, so repeating an interrupted import completes it.
 */
export async function importCatalogue(
  store: CatalogueStore,
  { dryRun, exercises, programmes, terms }: ImportRequest,
  signature: Signature,
): Promise<ImportReport> {
  const { db } = store;
  assertNoProblems(findProblems(indexCatalogue({ exercises, programmes, terms: terms ?? [] })));
  const [draft, live, base] = await Promise.all([store.readDraft(), store.readLive(), readImportBase(db)]);
  const incoming = indexCatalogue({ exercises, programmes, terms: terms ?? toDraftCatalogue(base).terms });
  const merged = mergeImport({ draft: draft.items, live: live.items, base }, incoming);
  const published = listChanges(live.items, merged.live);
  const drafted = listChanges(draft.items, merged.draft);

  const mergedDraft = toDraftCatalogue(merged.draft);
  for (const kind of ITEM_KINDS) assertItemCount(kind, mergedDraft[kind].length);
  const snapshot = published.length > 0 && (await createSnapshot(merged.live));
  const baseChunks = listChanges(base, merged.base).length > 0 && (await encodeChunks(toDraftCatalogue(merged.base)));

  if (!dryRun) {
    await updateDraft(db, { before: draft, after: merged.draft, changes: drafted }, signature);
    if (snapshot) await commitPublication(db, { replaces: live, snapshot, signature });
    if (baseChunks) await writeImportBase(db, baseChunks);
  }
  return { published, drafted, kept: merged.kept };
}
