import * as v from 'valibot';
import { KnownEditionSchema } from '../../domain/catalogue/knownEdition';
import { createIntegerSchema } from '../../domain/values';
import type { TaggedEdition } from '../api';
import { parseStored, type KeyValueStorage } from '../storage';
import { HEADER_KEY } from './editionStorage';

/** Format 1 stores the exercises in `parts` lists, and the rest of the edition in the header. */
const HeaderSchema = v.looseObject({ parts: createIntegerSchema(1, 1000) });

/** The result has no ETag, so the next request replaces it with an edition in the current format. */
export async function readFormat1Edition(storage: KeyValueStorage): Promise<TaggedEdition | undefined> {
  const header = parseStored(HeaderSchema, await storage.getItem(HEADER_KEY));
  if (!header) return undefined;
  const parts = await storage.multiGet(Array.from({ length: header.parts }, (_, index) => `${HEADER_KEY}/${index}`));
  const exercises = parts.flatMap(([, text]) => parseStored(v.array(v.unknown()), text) ?? []);
  return { edition: v.parse(KnownEditionSchema, { ...header, exercises }), etag: null };
}
