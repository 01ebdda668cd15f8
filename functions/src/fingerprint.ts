import { createHash } from 'node:crypto';

const HEX_DIGITS = 32;

/** A short name for a value, the same for equal values, and safe in a header or as a document's id. */
export function fingerprint(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, HEX_DIGITS);
}
