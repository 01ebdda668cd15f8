import { LANGUAGES } from '../language';
import { createEdition, type AuthoredCatalogue } from './edition';

/**
 * The largest edition that every device can keep for offline use, in bytes of UTF-8 JSON. A browser's localStorage
 * holds about 5 MB, which the learner's records share, and version 1.0.0 stores no edition above this size.
 */
export const MAX_EDITION_BYTES = 3_000_000;

/** The size of `catalogue` in the language that makes it largest, to compare with `MAX_EDITION_BYTES`. */
export function getLargestEditionBytes(catalogue: AuthoredCatalogue): number {
  const encoder = new TextEncoder();
  return Math.max(
    ...LANGUAGES.map((language) => encoder.encode(JSON.stringify(createEdition(catalogue, language))).length),
  );
}
