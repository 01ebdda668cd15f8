import { formatItemKey, type Item, type ItemReference } from '../../../src/domain/admin/item';
import type { DraftEntry, RestoreRequest } from '../../../src/domain/admin/protocol';
import { ApiError } from '../ApiError';
import { drafts } from '../firestore/layout';
import type { CatalogueStore } from './catalogueStore';
import { parseDraftEntry, writeDrafts, type Signature } from './drafts';
import { readPublishedCatalogue } from './publications';

type ItemRestoreRequest = ItemReference & RestoreRequest;

async function findVersionToRestore(store: CatalogueStore, request: ItemRestoreRequest): Promise<Item | undefined> {
  const { kind, id, publication } = request;
  if (publication) return (await readPublishedCatalogue(store, publication)).items.get(formatItemKey(request));
  const stored = (await drafts(store.db, kind).doc(id).get()).data();
  if (stored?.removed) return parseDraftEntry(kind, stored).item;
  return (await store.readLive()).items.get(formatItemKey(request));
}

export async function restoreDraft(
  store: CatalogueStore,
  request: ItemRestoreRequest,
  signature: Signature,
): Promise<DraftEntry | undefined> {
  const { kind, id, basedOn } = request;
  const item = await findVersionToRestore(store, request);
  if (!item) throw new ApiError('not-found', `There is no such version of “${id}”.`);
  const [entry] = await writeDrafts(store.db, kind, [{ id, basedOn, update: () => item }], signature);
  return entry;
}
