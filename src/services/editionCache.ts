import * as v from 'valibot';
import { EditionSchema } from '../domain/catalogue/edition';
import { wholeNumber } from '../domain/values';
import type { TaggedEdition } from './api';
import { deviceKey, parseStored, type KeyValueStorage } from './storage';

/** Android cannot read back a value of over 2 MB, so the exercises are stored in parts. */
const EXERCISES_PER_PART = 100;

const HEAD_KEY = deviceKey('catalogue');
const HeadSchema = v.object({
  ...v.omit(EditionSchema, ['exercises']).entries,
  etag: v.nullable(v.string()),
  parts: wholeNumber(0, 1000),
});

function partKeys(parts: number): string[] {
  return Array.from({ length: parts }, (_, index) => `${HEAD_KEY}/${index}`);
}

export async function saveEdition(storage: KeyValueStorage, { edition, etag }: TaggedEdition): Promise<void> {
  const { exercises, ...rest } = edition;
  const parts = Math.ceil(exercises.length / EXERCISES_PER_PART);
  // The tag is written last: parts left mixed by a kill have none, so the next request replaces them.
  await storage.setItem(HEAD_KEY, JSON.stringify({ ...rest, parts, etag: null }));
  for (const [index, key] of partKeys(parts).entries()) {
    const first = index * EXERCISES_PER_PART;
    await storage.setItem(key, JSON.stringify(exercises.slice(first, first + EXERCISES_PER_PART)));
  }
  await storage.setItem(HEAD_KEY, JSON.stringify({ ...rest, parts, etag }));
}

export async function loadEdition(storage: KeyValueStorage): Promise<TaggedEdition | undefined> {
  const head = parseStored(HeadSchema, await storage.getItem(HEAD_KEY));
  if (!head) return undefined;
  const { etag, parts, ...rest } = head;
  const stored = parts === 0 ? [] : await storage.multiGet(partKeys(parts));
  const lists = stored.map(([, text]) => parseStored(EditionSchema.entries.exercises, text));
  return {
    edition: { ...rest, exercises: lists.flatMap((list) => list ?? []) },
    etag: lists.includes(undefined) ? null : etag,
  };
}
