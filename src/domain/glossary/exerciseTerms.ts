import type { Exercise } from '../catalogue/exercise';
import type { Phase } from '../catalogue/vocabulary';
import { localize, type Language } from '../language';
import { getFootPositionAt } from './footPositions';
import { TERMS, type Term, type TermId } from './glossary';
import { isInflectionOf, tokenize, tokenizeClauses } from './tokens';

interface Phrase {
  termId: TermId;
  stems: string[];
}

const ARM_POSITION_IDS: TermId[] = ['arms-low', 'arms-front', 'arms-side', 'arms-overhead'];
const NON_BALLET_PHASES: Phase[] = ['warmUp', 'floor', 'stretch', 'deepStretch', 'coolDown'];

let phraseIndex: Phrase[] | undefined;

/** Longest first, so that "relevé lent" takes precedence over "relevé". Built on first use, not at launch. */
function getPhrases(): Phrase[] {
  phraseIndex ??= TERMS.flatMap(({ id, phrases }) =>
    phrases.map((phrase) => ({ termId: id, stems: tokenize(phrase) })),
  ).sort((a, b) => b.stems.length - a.stems.length);
  return phraseIndex;
}

/** Resolves the phrases whose meaning depends on the kind of exercise. */
function isApplicable({ termId, stems }: Phrase, { phase, position }: Exercise): boolean {
  // Outside the jumps phase, "jeté" qualifies another step, and Russian "жете" on its own means dégagé.
  if (termId === 'jete') return phase === 'jumps';
  if (stems.join(' ') === 'жете') return phase !== 'jumps';
  // In a stretch or on the floor, "arms wide" is not a ballet position.
  if (ARM_POSITION_IDS.includes(termId)) return position === 'standing' && !NON_BALLET_PHASES.includes(phase);
  return true;
}

function findTermIds(clause: string[], phrases: Phrase[]): TermId[] {
  const termIds: TermId[] = [];
  let index = 0;
  while (index < clause.length) {
    const phrase = phrases.find(({ stems }) =>
      stems.every((stem, offset) => isInflectionOf(clause[index + offset] ?? '', stem)),
    );
    const termId = phrase?.termId ?? getFootPositionAt(clause, index);
    if (termId) termIds.push(termId);
    index += phrase?.stems.length ?? 1;
  }
  return termIds;
}

/** Returns the terms in the title and instructions of `exercise`, each once, in order of first occurrence. */
export function findExerciseTerms(exercise: Exercise, language: Language): Term[] {
  const { title, setup, cues, easier } = exercise;
  const phrases = getPhrases().filter((phrase) => isApplicable(phrase, exercise));
  const termIds = [localize(title, language), setup, ...cues.map(({ text }) => text), easier]
    .flatMap(tokenizeClauses)
    .flatMap((clause) => findTermIds(clause, phrases));
  return [...new Set(termIds)].flatMap((termId) => TERMS.filter(({ id }) => id === termId));
}
