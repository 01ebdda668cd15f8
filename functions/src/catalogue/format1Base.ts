import type { Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { DRAFT_SCHEMAS } from '../../../src/domain/admin/draftSchemas';
import type { Item } from '../../../src/domain/admin/item';
import { fingerprint } from '../fingerprint';
import { parseStored } from '../firestore/documents';
import { drafts, lastImport, publications } from '../firestore/layout';
import { readSnapshotJson } from './snapshots';

const FORMAT_1_KINDS = ['exercises', 'programmes'] as const;

const FingerprintsSchema = v.object(v.entriesFromList(FORMAT_1_KINDS, v.array(v.tuple([v.string(), v.string()]))));
const RawSnapshotSchema = v.object(v.entriesFromList(FORMAT_1_KINDS, v.array(v.unknown())));

/** Yields every stored version of every item unparsed, because a schema would add defaults and reorder keys. */
async function* readRawItems(db: Firestore) {
  for (const kind of FORMAT_1_KINDS) {
    const { docs } = await drafts(db, kind).get();
    yield { kind, rawItems: docs.map((document): unknown => JSON.parse(document.data().json)) };
  }
  // The first publication is usually an import, and so the likeliest to hold what editors changed later.
  for (const document of (await publications(db).orderBy('number').get()).docs) {
    const snapshot = parseStored(RawSnapshotSchema, await readSnapshotJson(db, document.data()));
    for (const kind of FORMAT_1_KINDS) yield { kind, rawItems: snapshot[kind] };
  }
}

/** Format 1 recorded only the fingerprint of each imported item. Finds the items in the draft and in the snapshots. */
export async function recoverFormat1Base(db: Firestore): Promise<Item[]> {
  const stored = (await lastImport(db).get()).data();
  if (!stored) return [];
  const { exercises, programmes } = parseStored(FingerprintsSchema, stored.json);
  const remainingFingerprints = new Set([...exercises, ...programmes].map(([, version]) => version));
  const items: Item[] = [];
  for await (const { kind, rawItems } of readRawItems(db)) {
    for (const rawItem of rawItems) {
      if (remainingFingerprints.delete(fingerprint(rawItem))) items.push(v.parse(DRAFT_SCHEMAS[kind], rawItem));
    }
    if (remainingFingerprints.size === 0) break;
  }
  return items;
}
