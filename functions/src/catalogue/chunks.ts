import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { ApiError } from '../ApiError';
import type { Chunk } from '../firestore/documents';

/** A Cloud Functions request holds 32 MB, so any catalogue that can be stored can also be imported. */
export const MAX_CATALOGUE_BYTES = 30_000_000;

/** A Firestore document holds 1 MiB, and a commit 10 MiB. */
const CHUNK_BYTES = 900_000;
const MAX_COMPRESSED_BYTES = 9_000_000;

/** Returns `catalogue` as gzipped JSON, split into documents. */
export async function encodeChunks(catalogue: unknown): Promise<Chunk[]> {
  const json = Buffer.from(JSON.stringify(catalogue));
  if (json.length > MAX_CATALOGUE_BYTES) {
    throw new ApiError('too-large', `The catalogue is larger than ${MAX_CATALOGUE_BYTES} bytes.`);
  }
  const bytes = await promisify(gzip)(json);
  if (bytes.length > MAX_COMPRESSED_BYTES) {
    throw new ApiError('too-large', `The catalogue is larger than ${MAX_COMPRESSED_BYTES} bytes when compressed.`);
  }
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) => ({
    index,
    bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  }));
}

export function writeChunks(transaction: Transaction, collection: CollectionReference<Chunk>, chunks: Chunk[]): void {
  for (const chunk of chunks) transaction.set(collection.doc(String(chunk.index)), chunk);
}

/** Returns the JSON text in `collection`, or undefined if the collection is empty. */
export async function readChunks(collection: CollectionReference<Chunk>): Promise<string | undefined> {
  const { docs } = await collection.orderBy('index').get();
  if (docs.length === 0) return undefined;
  const json = await promisify(gunzip)(Buffer.concat(docs.map((chunk) => chunk.data().bytes)));
  return json.toString();
}
