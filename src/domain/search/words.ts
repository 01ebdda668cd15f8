import Fuse from 'fuse.js';

/** Shorter words lie inside, or one letter from, too many others. */
const MIN_LOOSE_LENGTH = 4;
const MAX_ENDING_LENGTH = 2;
/** Fuse counts two swapped letters as two errors, and its score is errors per letter. */
const MAX_ERRORS = 2;
const MAX_ERRORS_PER_LETTER = 0.4;

const COST = { same: 0, begun: 0.2, otherEnding: 0.3, inside: 0.5, perError: 0.5, perLetterOfLength: 0.1 };

/** Lower case and without accents, so that "PLIÉ" is "plie" and "ё" is "е". */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

export function wordsOf(folded: string): string[] {
  return folded.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The known words that a typed one may stand for, each with how far off it is. */
export type Readings = ReadonlyMap<string, number>;

function literalCost(typed: string, known: string): number | undefined {
  if (known.startsWith(typed)) return known === typed ? COST.same : COST.begun;
  if (typed.length < MIN_LOOSE_LENGTH || known.length < MIN_LOOSE_LENGTH) return undefined;
  if (typed.length - known.length <= MAX_ENDING_LENGTH && typed.startsWith(known)) return COST.otherEnding;
  // Dutch joins its words: "spagaat" is inside "zijspagaat".
  return known.includes(typed) ? COST.inside : undefined;
}

function correctionsOf(typed: string, vocabulary: readonly string[]): Readings {
  // One slip leaves either the start or the end of a word standing, and Fuse is slow without a JIT.
  const [start, end] = [typed.slice(0, 1), typed.slice(-2)];
  const likely = vocabulary.filter((known) => known.startsWith(start) || known.includes(end));
  const fuse = new Fuse(likely, { threshold: MAX_ERRORS_PER_LETTER, includeScore: true, ignoreLocation: true });

  const readings = new Map<string, number>();
  for (const { item: known, score = 0 } of fuse.search(typed)) {
    const errors = Math.round(score * typed.length);
    const lengthGap = Math.abs(known.length - typed.length);
    if (errors < MAX_ERRORS || (errors === MAX_ERRORS && lengthGap <= 1))
      readings.set(known, errors * COST.perError + lengthGap * COST.perLetterOfLength);
  }
  return readings;
}

/** A word is taken for a typo only when nothing is spelt that way, so a correct word never brings in lookalikes. */
export function readingsOf(typed: string, vocabulary: readonly string[]): Readings {
  const readings = new Map<string, number>();
  for (const known of vocabulary) {
    const cost = literalCost(typed, known);
    if (cost !== undefined) readings.set(known, cost);
  }
  return readings.size > 0 || typed.length < MIN_LOOSE_LENGTH ? readings : correctionsOf(typed, vocabulary);
}
