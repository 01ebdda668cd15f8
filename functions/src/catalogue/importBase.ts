import type { Firestore } from 'firebase-admin/firestore';
import { indexItems, type ItemIndex } from '../../../src/domain/admin/item';
import { parseStored, type Chunk } from '../firestore/documents';
import { lastImport, lastImportChunks } from '../firestore/layout';
import { readChunks, writeChunks } from './chunks';
import { recoverFormat1Base } from './format1Base';
import { StoredItemsSchema } from './snapshots';

/** Returns `ImportState.base`, which is empty before the first import. */
export async function readImportBase(db: Firestore): Promise<ItemIndex> {
  const json = await readChunks(lastImportChunks(db));
  return indexItems(json === undefined ? await recoverFormat1Base(db) : parseStored(StoredItemsSchema, json));
}

export function writeImportBase(db: Firestore, chunks: Chunk[]): Promise<void> {
  const collection = lastImportChunks(db);
  return db.runTransaction(async (transaction) => {
    const surplus = await transaction.get(collection.where('index', '>=', chunks.length).select());
    for (const { ref } of surplus.docs) transaction.delete(ref);
    writeChunks(transaction, collection, chunks);
    transaction.delete(lastImport(db));
  });
}
