import { stopwords as dutchStopWords } from '@orama/stopwords/dutch';
import { stopwords as englishStopWords } from '@orama/stopwords/english';
import { stopwords as russianStopWords } from '@orama/stopwords/russian';
import { normalizeText } from './normalizeText';

export function tokenize(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Words with which a learner asks for something, and that do not say what it is. */
const FILLER_WORDS = [
  'a s exercise exercises workout workouts practice learn get want improve better help muscle muscles',
  'oefening oefeningen oefenen trainen leren leer doe verbeteren beter betere spier spieren',
  'упражнение упражнения упражнений тренировка сесть садиться научиться делать сделать улучшить хочу мышцы мышц',
].flatMap((words) => words.split(' '));

/** General stop words that mean something in ballet. In Dutch, "been" is leg and "zij" is side. */
const SIGNIFICANT_WORDS = ['up', 'down', 'out', 'been', 'zij', 'один', 'два', 'три'];

const STOP_WORDS = new Set([...englishStopWords, ...dutchStopWords, ...russianStopWords, ...FILLER_WORDS]);

export function isStopWord(token: string): boolean {
  return STOP_WORDS.has(token) && !SIGNIFICANT_WORDS.includes(token);
}

/** Returns `tokens` unchanged if all are stop words, since one may be the start of a name: "for" of "forward". */
export function removeStopWords(tokens: string[]): string[] {
  const significantTokens = tokens.filter((token) => !isStopWord(token));
  return significantTokens.length > 0 ? significantTokens : tokens;
}
