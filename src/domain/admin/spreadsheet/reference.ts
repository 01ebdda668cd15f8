import * as v from 'valibot';
import { LanguageSchema, type Language, type LocalizedText } from '../../language';
import { normalizeText } from './sheet';

/** Identifies a row's text, and records what it said at export. */
export interface TextReference {
  itemKey: string;
  path: string;
  /** By exported language. */
  checksums: Partial<Record<Language, string>>;
}

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

const REFERENCE_PATTERN = /^(\w+\/[\w-]+)\/([\w.-]+)((?:\/[a-z]{2}-[0-9a-f]{8})+)$/;
const ChecksumsSchema = v.record(LanguageSchema, v.string());

/** 32-bit FNV-1a over UTF-16 code units. It detects edits, and is not a security measure. */
export function computeChecksum(text: string): string {
  const normalized = normalizeText(text);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < normalized.length; index++)
    hash = Math.imul(hash ^ normalized.charCodeAt(index), FNV_PRIME);
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/** Example: `exercises/plie/cues.8.text/en-1a2b3c4d/nl-811c9dc5`. */
export function formatReference(
  { itemKey, path }: Omit<TextReference, 'checksums'>,
  text: LocalizedText,
  languages: readonly Language[],
): string {
  const checksums = languages.map((language) => `${language}-${computeChecksum(text[language] ?? '')}`);
  return [itemKey, path, ...checksums].join('/');
}

export function parseReference(reference: string): TextReference | undefined {
  const [, itemKey, path, suffix] = REFERENCE_PATTERN.exec(reference) ?? [];
  if (!itemKey || !path || !suffix) return undefined;
  const pairs = suffix.split('/').slice(1);
  const checksums = v.safeParse(ChecksumsSchema, Object.fromEntries(pairs.map((pair) => pair.split('-'))));
  return checksums.success ? { itemKey, path, checksums: checksums.output } : undefined;
}
