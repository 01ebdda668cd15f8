import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { changesBetween, tally } from '../../../src/domain/admin/changes';
import type { Publication } from '../../../src/domain/admin/protocol';
import type { AuthoredCatalogue } from '../../../src/domain/catalogue/edition';
import type { StoredPublication } from '../firestore/documents';
import { livePointer, publications } from '../firestore/layout';
import type { Signature } from './drafts';
import { readSnapshot, writeSnapshot } from './snapshots';

const PAGE_SIZE = 20;

/** What learners see now. */
export interface Live {
  publication: StoredPublication | undefined;
  catalogue: AuthoredCatalogue;
}

interface Release {
  replaces: Live;
  catalogue: AuthoredCatalogue;
  signature: Signature;
  /** The earlier publication that already holds this catalogue. */
  restores?: StoredPublication;
}

function summaryOf({ snapshot, goals, ...publication }: StoredPublication): Publication {
  return publication;
}

export async function readLive(db: Firestore, transaction: Transaction): Promise<Live> {
  const publication = (await transaction.get(livePointer(db))).data();
  return { publication, catalogue: await readSnapshot(db, publication) };
}

/** The snapshot and the pointer to it go in one commit. A catalogue that is already live makes no new publication. */
export async function goLive(
  db: Firestore,
  transaction: Transaction,
  { replaces, catalogue, signature, restores }: Release,
): Promise<Publication> {
  const changes = changesBetween(replaces.catalogue, catalogue);
  if (replaces.publication && changes.length === 0) return summaryOf(replaces.publication);
  const number = (replaces.publication?.number ?? 0) + 1;
  const shown = catalogue.programmes.filter(({ published }) => published);
  const publication: StoredPublication = {
    number,
    publishedAt: signature.at,
    publishedBy: signature.by,
    restores: restores?.number ?? null,
    exercises: catalogue.exercises.length,
    programmes: shown.length,
    ...tally(changes),
    snapshot: restores?.snapshot ?? number,
    goals: shown.filter(({ kind }) => kind === 'goal').map(({ id, days }) => ({ id, days })),
  };
  if (!restores) await writeSnapshot(db, transaction, number, catalogue);
  transaction.set(publications(db).doc(String(number)), publication).set(livePointer(db), publication);
  return summaryOf(publication);
}

/** A page of them, the latest first. */
export async function listPublications(db: Firestore, before = Number.MAX_SAFE_INTEGER): Promise<Publication[]> {
  const { docs } = await publications(db).orderBy('number', 'desc').startAfter(before).limit(PAGE_SIZE).get();
  return docs.map((stored) => summaryOf(stored.data()));
}
