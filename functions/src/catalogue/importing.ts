import type { Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { changesBetween } from '../../../src/domain/admin/changes';
import { byId, ITEM_KINDS } from '../../../src/domain/admin/draft';
import { mergeImport } from '../../../src/domain/admin/importing';
import type { ImportReport } from '../../../src/domain/admin/protocol';
import type { AuthoredCatalogue } from '../../../src/domain/catalogue/edition';
import { fingerprint } from '../fingerprint';
import { parseStored } from '../firestore/documents';
import { drafts, lastImport } from '../firestore/layout';
import { readDraft, requireRoom, storedDraftOf, type Signature } from './drafts';
import { goLive, readLive } from './publications';
import { requirePublishable } from './publishing';

const ImportedVersionsSchema = v.object(
  v.entriesFromList(ITEM_KINDS, v.optional(v.array(v.tuple([v.string(), v.string()])), [])),
);

export function importCatalogue(
  db: Firestore,
  { dryRun, ...incoming }: AuthoredCatalogue & { dryRun: boolean },
  signature: Signature,
): Promise<ImportReport> {
  requirePublishable(incoming);
  return db.runTransaction(async (transaction) => {
    const live = await readLive(db, transaction);
    const draft = await readDraft(db, transaction);
    const imported = parseStored(ImportedVersionsSchema, (await transaction.get(lastImport(db))).data()?.json ?? '{}');
    const merged = mergeImport({ draft, live: live.catalogue, imported }, incoming, fingerprint);
    for (const kind of ITEM_KINDS) requireRoom(kind, merged.draft[kind].length);
    const report = {
      published: changesBetween(live.catalogue, merged.live),
      drafted: changesBetween(draft, merged.draft),
      kept: merged.kept,
    };
    if (dryRun) return report;

    const items = { exercises: byId(merged.draft.exercises), programmes: byId(merged.draft.programmes) };
    for (const { kind, id } of report.drafted) {
      const item = items[kind].get(id);
      if (item) transaction.set(drafts(db, kind).doc(id), storedDraftOf(item, signature));
      else transaction.delete(drafts(db, kind).doc(id));
    }
    transaction.set(lastImport(db), { json: JSON.stringify(merged.imported) });
    if (report.published.length > 0)
      await goLive(db, transaction, { replaces: live, catalogue: merged.live, signature });
    return report;
  });
}
