import { isDeepStrictEqual } from 'node:util';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { DRAFT_SCHEMAS } from '../../../src/domain/admin/draftSchemas';
import { assignElementKeys } from '../../../src/domain/admin/elementKeys';
import { getItemTitle, MAX_ITEMS, type Item, type ItemKind, type ItemReference } from '../../../src/domain/admin/item';
import type { DraftEntry, ParsedSave } from '../../../src/domain/admin/protocol';
import { applySave } from '../../../src/domain/admin/saving';
import { ApiError } from '../ApiError';
import { fingerprint } from '../fingerprint';
import { parseStored, type StoredDraft } from '../firestore/documents';
import { drafts } from '../firestore/layout';

const MAX_ITEM_BYTES = 500_000;

/** Which editor made a change, and when. */
export interface Signature {
  by: string;
  at: string;
}

export interface DraftWrite {
  id: string;
  basedOn: string | null;
  /** Returns the item that replaces `current`, or undefined to remove it. */
  update: (current: Item | undefined) => Item | undefined;
}

/** A format 1 item gains its default fields and element keys here. Its stored `version` stays valid. */
export function parseDraftEntry(kind: ItemKind, { json, removed, ...metadata }: StoredDraft): DraftEntry {
  return { item: assignElementKeys(parseStored<Item>(DRAFT_SCHEMAS[kind], json)), ...metadata };
}

function parseActiveEntry(kind: ItemKind, stored: StoredDraft | undefined): DraftEntry | undefined {
  return stored && !stored.removed ? parseDraftEntry(kind, stored) : undefined;
}

export async function readDraftEntry(db: Firestore, { kind, id }: ItemReference): Promise<DraftEntry | undefined> {
  return parseActiveEntry(kind, (await drafts(db, kind).doc(id).get()).data());
}

function serializeDraft(item: Item, { by, at }: Signature): StoredDraft {
  const json = JSON.stringify(item);
  if (Buffer.byteLength(json) > MAX_ITEM_BYTES) {
    throw new ApiError('too-large', `“${getItemTitle(item)}” is larger than ${MAX_ITEM_BYTES} bytes.`);
  }
  return { json, version: fingerprint(item), updatedAt: at, updatedBy: by, removed: false };
}

export function assertItemCount(kind: ItemKind, count: number): void {
  if (count > MAX_ITEMS[kind]) {
    throw new ApiError('too-large', `The catalogue holds at most ${MAX_ITEMS[kind]} ${kind}.`);
  }
}

function assertBaseVersion({ id, basedOn }: DraftWrite, current: DraftEntry | undefined): void {
  if ((current?.version ?? null) === basedOn) return;
  if (!current) throw new ApiError('conflict', `“${id}” has been removed since you opened it.`);
  if (basedOn === null) throw new ApiError('conflict', `The id “${id}” is already in use.`);
  throw new ApiError(
    'conflict',
    `${current.updatedBy} has changed “${getItemTitle(current.item)}” since you opened it.`,
  );
}

async function countActiveDrafts(db: Firestore, transaction: Transaction, kind: ItemKind): Promise<number> {
  const all = await transaction.get(drafts(db, kind).count());
  const removed = await transaction.get(drafts(db, kind).where('removed', '==', true).count());
  return all.data().count - removed.data().count;
}

/** Applies all of `writes` or none, and returns the entries that exist afterwards. A removal keeps the document. */
export async function writeDrafts(
  db: Firestore,
  kind: ItemKind,
  writes: DraftWrite[],
  signature: Signature,
): Promise<DraftEntry[]> {
  if (writes.length === 0) return [];
  const collection = drafts(db, kind);
  return db.runTransaction(async (transaction) => {
    const documents = await transaction.getAll(...writes.map(({ id }) => collection.doc(id)));
    const changes = writes.map((write, index) => {
      const current = parseActiveEntry(kind, documents[index]?.data());
      return { write, current, item: write.update(current?.item) };
    });
    const addedCount = changes.filter(({ current, item }) => item && !current).length;
    if (addedCount > 0) assertItemCount(kind, (await countActiveDrafts(db, transaction, kind)) + addedCount);

    return changes.flatMap(({ write, current, item }) => {
      const itemToStore = item ?? current?.item;
      // A request that is retried because its response was lost is not a conflict.
      if (!itemToStore || isDeepStrictEqual(item, current?.item)) return current ?? [];
      assertBaseVersion(write, current);
      const stored = { ...serializeDraft(itemToStore, signature), removed: !item };
      transaction.set(collection.doc(write.id), stored);
      return parseActiveEntry(kind, stored) ?? [];
    });
  });
}

export function saveDrafts(db: Firestore, kind: ItemKind, saves: ParsedSave[], signature: Signature) {
  const writes = saves.map(({ item, basedOn, omittedFields }): DraftWrite => ({
    id: item.id,
    basedOn,
    update: (current) => applySave(item, current, omittedFields),
  }));
  return writeDrafts(db, kind, writes, signature);
}
