import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { DRAFT_SCHEMAS } from '../../../src/domain/admin/draft';
import type { AuthoredCatalogue } from '../../../src/domain/catalogue/edition';
import { parseStored, type StoredPublication } from '../firestore/documents';
import { chunks } from '../firestore/layout';
import { ApiError } from '../ApiError';

/** A Firestore document holds 1 MiB, and a commit 10 MiB. */
const CHUNK_BYTES = 900_000;
const MAX_SNAPSHOT_BYTES = 5_000_000;

const SnapshotSchema = v.object({
  exercises: v.array(DRAFT_SCHEMAS.exercises),
  programmes: v.array(DRAFT_SCHEMAS.programmes),
});

/** Equal catalogues then give equal bytes, and so the same ETag, however they came about. */
function inIdOrder<Value extends { id: string }>(items: readonly Value[]): Value[] {
  return items.toSorted((a, b) => (a.id < b.id ? -1 : 1));
}

export async function writeSnapshot(
  db: Firestore,
  transaction: Transaction,
  publication: number,
  { exercises, programmes }: AuthoredCatalogue,
): Promise<void> {
  const bytes = await promisify(gzip)(
    JSON.stringify({ exercises: inIdOrder(exercises), programmes: inIdOrder(programmes) }),
  );
  if (bytes.length > MAX_SNAPSHOT_BYTES) {
    throw new ApiError('too-large', `The catalogue is larger than ${MAX_SNAPSHOT_BYTES} bytes when compressed.`);
  }
  for (let index = 0; index * CHUNK_BYTES < bytes.length; index++) {
    const chunk = bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    transaction.set(chunks(db, publication).doc(String(index)), { index, bytes: chunk });
  }
}

/** A snapshot never changes, so it needs no transaction. Before the first publication the catalogue is empty. */
export async function readSnapshot(
  db: Firestore,
  publication: StoredPublication | undefined,
): Promise<AuthoredCatalogue> {
  if (!publication) return { exercises: [], programmes: [] };
  const { docs } = await chunks(db, publication.snapshot).orderBy('index').get();
  const json = await promisify(gunzip)(Buffer.concat(docs.map((chunk) => chunk.data().bytes)));
  return parseStored(SnapshotSchema, json.toString());
}
