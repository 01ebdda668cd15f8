import { stemmer as stemDutch } from '@orama/stemmers/dutch';
import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemRussian } from '@orama/stemmers/russian';

/** A shorter stem is the prefix of too many unrelated words. */
const MIN_PREFIX_STEM_LENGTH = 4;
/** No stemmer changes this many leading letters, so comparing them first avoids most stemming. */
const STABLE_PREFIX_LENGTH = 2;

/** The English stemmer separates "pliés" from "plié". */
const stemFrenchPlural = (word: string) => word.replace(/s$/, '');

/** Returns a test for the words that are an inflection of `token` in any of the languages, or start with its stem. */
export function createStemMatcher(token: string): (word: string) => boolean {
  const stemmers = /[а-я]/.test(token) ? [stemRussian] : [stemFrenchPlural, stemEnglish, stemDutch];
  const stems = stemmers.map((getStem) => ({ getStem, stem: getStem(token) }));
  const prefix = token.slice(0, STABLE_PREFIX_LENGTH);
  return (word) =>
    word.startsWith(prefix) &&
    stems.some(
      ({ getStem, stem }) => (stem.length >= MIN_PREFIX_STEM_LENGTH && word.startsWith(stem)) || getStem(word) === stem,
    );
}
