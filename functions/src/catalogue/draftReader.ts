import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { getItemKey, indexItems, ITEM_KINDS, type ItemIndex, type ItemKind } from '../../../src/domain/admin/item';
import type { DraftEntry } from '../../../src/domain/admin/protocol';
import type { StoredDraft } from '../firestore/documents';
import { drafts } from '../firestore/layout';
import { parseDraftEntry } from './drafts';

export interface Draft {
  /** By item key. */
  entries: ReadonlyMap<string, DraftEntry>;
  items: ItemIndex;
  /** The last draft of each removed item. */
  removedItems: ItemIndex;
}

interface CachedDocument {
  updateTime: Timestamp;
  entry: DraftEntry;
  isRemoved: boolean;
}

/** Each call lists the collection's ids and update times, then downloads and parses only the documents that changed. */
function createCollectionReader(db: Firestore, kind: ItemKind) {
  const cache = new Map<string, CachedDocument>();
  return async (): Promise<CachedDocument[]> => {
    const collection = drafts(db, kind);
    const { docs } = await collection.select().get();
    const staleRefs = docs
      .filter(({ id, updateTime }) => !cache.get(id)?.updateTime.isEqual(updateTime))
      .map(({ id }) => collection.doc(id));
    for (const document of staleRefs.length > 0 ? await db.getAll(...staleRefs) : []) {
      const [stored, updateTime] = [document.data() as StoredDraft | undefined, document.updateTime];
      if (stored && updateTime) {
        cache.set(document.id, { updateTime, entry: parseDraftEntry(kind, stored), isRemoved: stored.removed });
      }
    }
    return docs.flatMap(({ id }) => cache.get(id) ?? []);
  };
}

export function createDraftReader(db: Firestore): () => Promise<Draft> {
  const collectionReaders = ITEM_KINDS.map((kind) => createCollectionReader(db, kind));
  return async () => {
    const documents = (await Promise.all(collectionReaders.map((readCollection) => readCollection()))).flat();
    const entries = documents.filter(({ isRemoved }) => !isRemoved).map(({ entry }) => entry);
    return {
      entries: new Map(entries.map((entry) => [getItemKey(entry.item), entry])),
      items: indexItems(entries.map(({ item }) => item)),
      removedItems: indexItems(documents.filter(({ isRemoved }) => isRemoved).map(({ entry }) => entry.item)),
    };
  };
}
