import type { Firestore } from 'firebase-admin/firestore';
import { countChanges, listChanges } from '../../../src/domain/admin/changes';
import { toDraftCatalogue, type ItemIndex } from '../../../src/domain/admin/item';
import type { Publication } from '../../../src/domain/admin/protocol';
import { findSizeError } from '../../../src/domain/admin/release';
import { ApiError } from '../ApiError';
import type { Chunk, StoredPublication } from '../firestore/documents';
import { chunks, livePointer, publications } from '../firestore/layout';
import type { CatalogueStore } from './catalogueStore';
import { encodeChunks, writeChunks } from './chunks';
import type { Signature } from './drafts';
import type { Live } from './liveReader';
import { readSnapshot } from './snapshots';

const PAGE_SIZE = 20;

/** A catalogue that is within every size limit. */
export interface Snapshot {
  items: ItemIndex;
  chunks: Chunk[];
}

interface PublicationRequest {
  replaces: Live;
  snapshot: Snapshot;
  signature: Signature;
  /** The earlier publication that already stores this snapshot. */
  restores?: StoredPublication;
}

function toPublication({ snapshot, goals, ...publication }: StoredPublication): Publication {
  return publication;
}

export async function createSnapshot(items: ItemIndex): Promise<Snapshot> {
  const sizeError = findSizeError(items);
  if (sizeError) throw new ApiError('too-large', sizeError);
  return { items, chunks: await encodeChunks(toDraftCatalogue(items)) };
}

export function assertLiveNumber(live: StoredPublication | undefined, expectedNumber: number | undefined): void {
  if (live?.number === expectedNumber) return;
  throw new ApiError('conflict', 'Someone has published in the meantime, so nothing was changed. Look it over again.');
}

/** Commits the snapshot and the live pointer together. A catalogue that is already live makes no new publication. */
export async function commitPublication(
  db: Firestore,
  { replaces, snapshot, signature, restores }: PublicationRequest,
): Promise<Publication> {
  const changes = listChanges(replaces.items, snapshot.items);
  if (replaces.publication && changes.length === 0) return toPublication(replaces.publication);
  const number = (replaces.publication?.number ?? 0) + 1;
  const { exercises, programmes, terms } = toDraftCatalogue(snapshot.items);
  const visibleProgrammes = programmes.filter(({ published }) => published);
  const publication: StoredPublication = {
    number,
    publishedAt: signature.at,
    publishedBy: signature.by,
    restores: restores?.number ?? null,
    exercises: exercises.length,
    programmes: visibleProgrammes.length,
    terms: terms.length,
    ...countChanges(changes),
    snapshot: restores?.snapshot ?? number,
    goals: visibleProgrammes.filter(({ kind }) => kind === 'goal').map(({ id, days }) => ({ id, days })),
  };
  await db.runTransaction(async (transaction) => {
    assertLiveNumber((await transaction.get(livePointer(db))).data(), replaces.publication?.number);
    if (!restores) writeChunks(transaction, chunks(db, number), snapshot.chunks);
    transaction.set(publications(db).doc(String(number)), publication).set(livePointer(db), publication);
  });
  return toPublication(publication);
}

/** Returns one page, newest first. */
export async function listPublications(db: Firestore, before = Number.MAX_SAFE_INTEGER): Promise<Publication[]> {
  const { docs } = await publications(db).orderBy('number', 'desc').startAfter(before).limit(PAGE_SIZE).get();
  return docs.map((document) => toPublication(document.data()));
}

export async function readPublishedCatalogue({ db, readLive }: CatalogueStore, number: number) {
  const [document, live] = await Promise.all([publications(db).doc(String(number)).get(), readLive()]);
  const publication = document.data();
  if (!publication) throw new ApiError('not-found', `There is no publication ${number}.`);
  const isLive = publication.snapshot === live.publication?.snapshot;
  return { publication, items: isLive ? live.items : await readSnapshot(db, publication) };
}
