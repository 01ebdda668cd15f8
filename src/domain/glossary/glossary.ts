import type { Language } from '../language';
import { ARMS } from './terms/arms';
import { BARRE } from './terms/barre';
import { BASICS } from './terms/basics';
import { FEET } from './terms/feet';
import { JUMPS } from './terms/jumps';
import { POSES } from './terms/poses';
import { STEPS } from './terms/steps';

/** In teaching order. */
export const GLOSSARY_SECTIONS = [
  { id: 'feet', terms: FEET },
  { id: 'arms', terms: ARMS },
  { id: 'basics', terms: BASICS },
  { id: 'barre', terms: BARRE },
  { id: 'poses', terms: POSES },
  { id: 'steps', terms: STEPS },
  { id: 'jumps', terms: JUMPS },
] as const;

export type Term = (typeof GLOSSARY_SECTIONS)[number]['terms'][number];
export type TermId = Term['id'];

export const TERMS = GLOSSARY_SECTIONS.flatMap<Term>(({ terms }) => terms);

export function getTermName(term: Term, language: Language): string {
  return term.name[language] ?? term.french;
}
