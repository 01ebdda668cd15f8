import type { Exercise } from '../catalogue/exercise';
import { BODY_PARTS, PHASES, type BodyPart } from '../catalogue/vocabulary';
import { groupBy } from '../groupBy';
import { LANGUAGES } from '../language';
import { BODY_PART_KEYWORDS, getPhaseKeywords, STOP_WORDS } from './keywords';
import { fold, readingsOf, wordsOf, type Readings } from './words';

export const MAX_QUERY_LENGTH = 80;

/** What sets a match back, on the scale of a word's own distance from what was typed. */
const COST = {
  title: 0,
  alias: 0.25,
  category: 2,
  otherBodyPart: 2.5,
  perWordElsewhere: 1,
  perWordBefore: 0.02,
  perExtraWord: 0.01,
};

interface Name {
  words: string[];
  cost: number;
}

/** "Demi-plié" is also found as "demiplie". */
function nameOf(text: string, cost: number): Name {
  const folded = fold(text);
  const words = wordsOf(folded);
  if (folded.includes('-')) words.push(...wordsOf(folded.replaceAll('-', '')).filter((word) => !words.includes(word)));
  return { words, cost };
}

function nearest(words: readonly string[], readings: Readings): number {
  let least = Infinity;
  for (const word of words) least = Math.min(least, readings.get(word) ?? Infinity);
  return least;
}

function distance({ words, cost }: Name, query: readonly Readings[]): number {
  const elsewhere = COST.category + COST.perWordElsewhere;
  const typedCost = query.reduce((sum, readings) => sum + Math.min(nearest(words, readings), elsewhere), 0);
  const wordsBefore = words.findIndex((word) => query.some((readings) => readings.has(word)));
  return cost + typedCost + wordsBefore * COST.perWordBefore + words.length * COST.perExtraWord;
}

function createIndex(exercises: readonly Exercise[], getPartName: (part: BodyPart) => string) {
  const createPartNames = (cost: number) =>
    new Map(BODY_PARTS.map((part) => [part, nameOf(`${getPartName(part)} ${BODY_PART_KEYWORDS[part] ?? ''}`, cost)]));
  const mainPartNames = createPartNames(COST.category);
  const otherPartNames = createPartNames(COST.otherBodyPart);
  const phaseNames = new Map(PHASES.map((phase) => [phase, [nameOf(getPhaseKeywords(phase), COST.category)]]));
  const entries = exercises.map((exercise) => {
    const names = [
      ...LANGUAGES.map((language) => nameOf(exercise.title[language] ?? '', COST.title)),
      ...exercise.aliases.map((alias) => nameOf(alias, COST.alias)),
      ...exercise.bodyParts.flatMap((part, index) => (index === 0 ? mainPartNames : otherPartNames).get(part) ?? []),
      ...(phaseNames.get(exercise.phase) ?? []),
    ];
    return { exercise, names };
  });
  const vocabulary = new Set<string>();
  for (const { names } of entries) for (const { words } of names) for (const word of words) vocabulary.add(word);
  return { entries, vocabulary: [...vocabulary] };
}

/** Most matches tie, so sorting only the distinct distances keeps the cost linear in the number of `entries`. */
function rankEntries(entries: { exercise: Exercise; names: Name[] }[], query: readonly Readings[]): Exercise[] {
  const byDistance = groupBy(entries, ({ names }) => Math.min(...names.map((name) => distance(name, query))));
  return [...byDistance].sort(([a], [b]) => a - b).flatMap(([, group]) => group.map(({ exercise }) => exercise));
}

/**
 * A search gives the exercises that match every typed word, in any order, best first: by their names in any language,
 * and last by their body parts and class section. Nothing is indexed until something is typed.
 */
export function createSearch(exercises: readonly Exercise[], getPartName: (part: BodyPart) => string) {
  let index: ReturnType<typeof createIndex> | undefined;

  return function search(text: string): readonly Exercise[] {
    const words = wordsOf(fold(text.slice(0, MAX_QUERY_LENGTH)));
    const significantWords = words.filter((word) => !STOP_WORDS.has(word));
    // On its own, a stop word may be the start of a name: "for" of "forward".
    const query = new Set(significantWords.length > 0 ? significantWords : words);
    if (query.size === 0) return exercises;

    index ??= createIndex(exercises, getPartName);
    let matches = index.entries;
    const readings: Readings[] = [];
    for (const typed of query) {
      const wordReadings = readingsOf(typed, index.vocabulary);
      matches = matches.filter(({ names }) => names.some(({ words }) => words.some((word) => wordReadings.has(word))));
      if (matches.length === 0) return [];
      readings.push(wordReadings);
    }
    return rankEntries(matches, readings);
  };
}
