import * as v from 'valibot';
import type { Edition } from '../../domain/catalogue/edition';
import { KnownEditionSchema } from '../../domain/catalogue/knownEdition';
import { LanguageSchema } from '../../domain/language';
import type { TaggedEdition } from '../api';
import { getDeviceKey, parseStored, type KeyValueStorage } from '../storage';

/** Android cannot read a value of over 2 MB, and a character takes up to 3 bytes. */
const CHUNK_LENGTH = 500_000;

export const HEADER_KEY = getDeviceKey('catalogue');

const HeaderSchema = v.object({
  etag: v.nullable(v.string()),
  appVersion: v.string(),
  /** Part of `chunkKeys`, so that an edition is written beside the previous one. */
  generation: v.number(),
  chunkKeys: v.array(v.string()),
});
type Header = v.InferOutput<typeof HeaderSchema>;

/** An edition that this version validated on arrival. Validating it again would cost several times its JSON parse. */
const ValidatedEditionSchema = v.custom<Edition>((input) => v.is(v.object({ language: LanguageSchema }), input));

async function readHeader(storage: KeyValueStorage): Promise<Header | undefined> {
  return parseStored(HeaderSchema, await storage.getItem(HEADER_KEY));
}

/** Cuts at commas, because native storage would corrupt half of a surrogate pair. */
function splitIntoChunks(json: string): string[] {
  const endIndex = json.indexOf(',', CHUNK_LENGTH);
  return endIndex < 0 ? [json] : [json.slice(0, endIndex), ...splitIntoChunks(json.slice(endIndex))];
}

async function removeKeysExcept(storage: KeyValueStorage, keptKeys: readonly string[]): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(HEADER_KEY) && !keptKeys.includes(key));
  for (const key of keys) await storage.removeItem(key);
}

export const removeEdition = (storage: KeyValueStorage) => removeKeysExcept(storage, []);

/** The header switches editions in one write, so a kill leaves either the previous edition or the new one. */
export async function writeEdition(
  storage: KeyValueStorage,
  { edition, etag }: TaggedEdition,
  appVersion: string,
): Promise<void> {
  const generation = ((await readHeader(storage))?.generation ?? 0) + 1;
  const header: Header = { etag, appVersion, generation, chunkKeys: [] };
  for (const [index, chunk] of splitIntoChunks(JSON.stringify(edition)).entries()) {
    const key = `${HEADER_KEY}/${generation}/${index}`;
    await storage.setItem(key, chunk);
    header.chunkKeys.push(key);
  }
  await storage.setItem(HEADER_KEY, JSON.stringify(header));
  await removeKeysExcept(storage, [HEADER_KEY, ...header.chunkKeys]);
}

export async function readEdition(storage: KeyValueStorage, appVersion: string): Promise<TaggedEdition | undefined> {
  const header = await readHeader(storage);
  if (!header) return undefined;
  const chunks = await storage.multiGet(header.chunkKeys);
  const isSameVersion = header.appVersion === appVersion;
  const json = chunks.map(([, chunk]) => chunk).join('');
  const edition = parseStored(isSameVersion ? ValidatedEditionSchema : KnownEditionSchema, json);
  // Another version of the app may have skipped items or fields, so its ETag must not get a 304.
  return edition && { edition, etag: isSameVersion ? header.etag : null };
}
