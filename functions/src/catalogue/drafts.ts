import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { DRAFT_SCHEMAS, MAX_ITEMS, type Item, type ItemKind } from '../../../src/domain/admin/draft';
import type { DraftEntry, Save } from '../../../src/domain/admin/protocol';
import type { AuthoredCatalogue } from '../../../src/domain/catalogue/edition';
import { fingerprint } from '../fingerprint';
import { parseStored, type StoredDraft } from '../firestore/documents';
import { drafts } from '../firestore/layout';
import { ApiError } from '../ApiError';

const MAX_ITEM_BYTES = 500_000;

/** Which editor did something, and when. */
export interface Signature {
  by: string;
  at: string;
}

function entryOf<Kind extends ItemKind>(kind: Kind, { json, ...stored }: StoredDraft): DraftEntry<Kind> {
  return { item: parseStored<Item<Kind>>(DRAFT_SCHEMAS[kind], json), ...stored };
}

export function storedDraftOf(item: Item, { by, at }: Signature): StoredDraft {
  const json = JSON.stringify(item);
  if (Buffer.byteLength(json) > MAX_ITEM_BYTES) {
    throw new ApiError('too-large', `“${item.id}” is larger than ${MAX_ITEM_BYTES} bytes.`);
  }
  return { json, version: fingerprint(item), updatedAt: at, updatedBy: by };
}

export function requireRoom(kind: ItemKind, count: number): void {
  if (count > MAX_ITEMS[kind])
    throw new ApiError('too-large', `The catalogue holds at most ${MAX_ITEMS[kind]} ${kind}.`);
}

function requireUnchanged(id: string, held: StoredDraft | undefined, basedOn: string | null): void {
  if ((held?.version ?? null) === basedOn) return;
  if (!held) throw new ApiError('conflict', `“${id}” has been removed since you opened it.`);
  if (basedOn === null) throw new ApiError('conflict', `The id “${id}” is already in use.`);
  throw new ApiError('conflict', `${held.updatedBy} has changed “${id}” since you opened it.`);
}

export async function listDrafts<Kind extends ItemKind>(db: Firestore, kind: Kind): Promise<DraftEntry<Kind>[]> {
  return (await drafts(db, kind).get()).docs.map((stored) => entryOf(kind, stored.data()));
}

export async function readDraft(db: Firestore, transaction: Transaction): Promise<AuthoredCatalogue> {
  const read = async <Kind extends ItemKind>(kind: Kind) =>
    (await transaction.get(drafts(db, kind))).docs.map((stored) => entryOf(kind, stored.data()).item);
  return { exercises: await read('exercises'), programmes: await read('programmes') };
}

export function saveDrafts(db: Firestore, kind: ItemKind, saves: Save[], signature: Signature): Promise<DraftEntry[]> {
  const collection = drafts(db, kind);
  const writes = saves.map(({ item, basedOn }) => ({
    ref: collection.doc(item.id),
    basedOn,
    next: storedDraftOf(item, signature),
  }));
  return db.runTransaction(async (transaction) => {
    if (writes.length === 0) return [];
    const found = await transaction.getAll(...writes.map(({ ref }) => ref));
    const added = found.filter(({ exists }) => !exists).length;
    if (added > 0) requireRoom(kind, (await transaction.get(collection.count())).data().count + added);
    return writes.map(({ ref, basedOn, next }, index) => {
      const held = found[index]?.data();
      // A save that is sent again, because its answer was lost, is no conflict.
      if (held?.version === next.version) return entryOf(kind, held);
      requireUnchanged(ref.id, held, basedOn);
      transaction.set(ref, next);
      return entryOf(kind, next);
    });
  });
}

export function removeDraft(
  db: Firestore,
  kind: ItemKind,
  { id, basedOn }: { id: string; basedOn: string },
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const stored = await transaction.get(drafts(db, kind).doc(id));
    if (!stored.exists) return;
    requireUnchanged(id, stored.data(), basedOn);
    transaction.delete(stored.ref);
  });
}
