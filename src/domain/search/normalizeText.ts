const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const DECOMPOSED_SHORT_I = /и\u0306/g;

/** Returns `text` in lower case and without accents: "PLIÉ" is "plie" and "ё" is "е". The letter "й" is kept. */
export function normalizeText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(DECOMPOSED_SHORT_I, 'й').replace(COMBINING_ACCENTS, '');
}
