import { MAX_GAP_MM } from '../records/personalRecords';
import { MM_PER_UNIT, type LengthUnit } from './lengths';

/** Removes floating-point noise from the unit conversion. */
const STORED_DECIMALS = 3;

/** Unit suffixes in English, Dutch and Russian. iOS replaces typed quotes with curly ones. */
const UNIT_SUFFIXES = [
  { unit: 'mm', pattern: /(mm|millimet(er|re)s?|мм|миллиметр(а|ов)?)\.?$/ },
  { unit: 'cm', pattern: /(cm|centimet(er|re)s?|см|сантиметр(а|ов)?)\.?$/ },
  { unit: 'in', pattern: /(in|inch|inches|дюйм(а|ов)?|["“”″]|['‘’]{2})\.?$/ },
] as const;

const FRACTION_CHARACTER = /[¼½¾⅛⅜⅝⅞]/;
const DECIMAL = /^(\d+\.?\d*|\.\d+)$/;
const MIXED_FRACTION = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*(\d+)$/;
const MINUS_SIGN = /^[-−–]\s*(?=[\d.,])/;

export type GapError = 'notANumber' | 'negative' | 'tooLarge';
export type GapResult = { ok: true; gapMm: number | null } | { ok: false; error: GapError };

function parseNumber(text: string): number | undefined {
  const decimal = text.replace(/\s*[.,]\s*/, '.');
  if (DECIMAL.test(decimal)) return Number(decimal);

  const expanded = text.replace(FRACTION_CHARACTER, (character) => ` ${character.normalize('NFKD')}`);
  const match = MIXED_FRACTION.exec(expanded.trim());
  if (!match) return undefined;
  const [, whole = '0', numerator, denominator] = match;
  const fraction = Number(numerator) / Number(denominator);
  // An improper fraction such as "41/2" is more likely "4 1/2" without its space than 20.5.
  return fraction < 1 ? Number(whole) + fraction : undefined;
}

/** Parses a typed gap. A unit in `text` overrides `defaultUnit`, and blank `text` gives a null gap. */
export function parseGap(text: string, defaultUnit: LengthUnit): GapResult {
  const input = text.trim().toLowerCase();
  if (input === '') return { ok: true, gapMm: null };
  if (MINUS_SIGN.test(input)) return { ok: false, error: 'negative' };

  const suffix = UNIT_SUFFIXES.find(({ pattern }) => pattern.test(input));
  const value = parseNumber(suffix ? input.replace(suffix.pattern, '').trim() : input);
  if (value === undefined) return { ok: false, error: 'notANumber' };

  const gapMm = Number((value * MM_PER_UNIT[suffix?.unit ?? defaultUnit]).toFixed(STORED_DECIMALS));
  return gapMm > MAX_GAP_MM ? { ok: false, error: 'tooLarge' } : { ok: true, gapMm };
}
