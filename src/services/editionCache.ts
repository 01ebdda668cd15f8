import * as v from 'valibot';
import { EditionSchema } from '../domain/catalogue/edition';
import { createIntegerSchema } from '../domain/values';
import type { TaggedEdition } from './api';
import { deviceKey, parseStored, type KeyValueStorage } from './storage';

/** Android cannot read back a value of over 2 MB, so the exercises are stored in parts. */
const EXERCISES_PER_PART = 100;
/** Android's AsyncStorage holds 6 MB, and a catalogue that filled it would stop logs from being saved. */
const MAX_EDITION_BYTES = 3_000_000;

const HEAD_KEY = deviceKey('catalogue');
const HeadSchema = v.object({
  ...v.omit(EditionSchema, ['exercises']).entries,
  etag: v.nullable(v.string()),
  parts: createIntegerSchema(0, 1000),
});

function getPartKeys(partCount: number): string[] {
  return Array.from({ length: partCount }, (_, index) => `${HEAD_KEY}/${index}`);
}

/** Does nothing if `edition` exceeds `MAX_EDITION_BYTES`, so the previous edition stays available offline. */
export async function saveEdition(storage: KeyValueStorage, { edition, etag }: TaggedEdition): Promise<void> {
  if (new TextEncoder().encode(JSON.stringify(edition)).length > MAX_EDITION_BYTES) return;
  const { exercises, ...rest } = edition;
  const parts = Math.ceil(exercises.length / EXERCISES_PER_PART);
  const partKeys = getPartKeys(parts);
  // `etag` is written last: parts left mixed by a kill have none, so the next request replaces them.
  await storage.setItem(HEAD_KEY, JSON.stringify({ ...rest, parts, etag: null }));
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(`${HEAD_KEY}/`) && !partKeys.includes(key)) await storage.removeItem(key);
  }
  for (const [index, key] of partKeys.entries()) {
    const startIndex = index * EXERCISES_PER_PART;
    await storage.setItem(key, JSON.stringify(exercises.slice(startIndex, startIndex + EXERCISES_PER_PART)));
  }
  await storage.setItem(HEAD_KEY, JSON.stringify({ ...rest, parts, etag }));
}

export async function loadEdition(storage: KeyValueStorage): Promise<TaggedEdition | undefined> {
  const head = parseStored(HeadSchema, await storage.getItem(HEAD_KEY));
  if (!head) return undefined;
  const { etag, parts, ...rest } = head;
  const stored = parts === 0 ? [] : await storage.multiGet(getPartKeys(parts));
  const lists = stored.map(([, text]) => parseStored(EditionSchema.entries.exercises, text));
  return {
    edition: { ...rest, exercises: lists.flatMap((list) => list ?? []) },
    etag: lists.includes(undefined) ? null : etag,
  };
}
