import type { Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { DRAFT_SCHEMAS } from '../../../src/domain/admin/draftSchemas';
import { assignElementKeys } from '../../../src/domain/admin/elementKeys';
import { indexItems, type Item, type ItemIndex } from '../../../src/domain/admin/item';
import { parseStored, type StoredPublication } from '../firestore/documents';
import { chunks } from '../firestore/layout';
import { readChunks } from './chunks';

/** Parses a stored `DraftCatalogue` into a list of its items. Format 1 has no `terms`. */
export const StoredItemsSchema = v.pipe(
  v.object({
    exercises: v.array(DRAFT_SCHEMAS.exercises),
    programmes: v.array(DRAFT_SCHEMAS.programmes),
    terms: v.optional(v.array(DRAFT_SCHEMAS.terms), []),
  }),
  v.transform(({ exercises, programmes, terms }): Item[] => [...exercises, ...programmes, ...terms]),
);

/** A snapshot is immutable, so reading it needs no transaction. */
export async function readSnapshotJson(db: Firestore, { snapshot }: StoredPublication): Promise<string> {
  const json = await readChunks(chunks(db, snapshot));
  if (json === undefined) throw new Error(`Publication ${snapshot} has no chunks`);
  return json;
}

export async function readSnapshot(db: Firestore, publication: StoredPublication): Promise<ItemIndex> {
  const items = parseStored(StoredItemsSchema, await readSnapshotJson(db, publication));
  return indexItems(items.map((item) => assignElementKeys(item)));
}
