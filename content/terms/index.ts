import { TERM_SECTIONS, type TermSection } from '../../src/domain/catalogue/term';
import { ARMS } from './arms';
import { BARRE } from './barre';
import { BASICS } from './basics';
import type { TermEntry } from './entry';
import { FEET } from './feet';
import { JUMPS } from './jumps';
import { POSES } from './poses';
import { STEPS } from './steps';
import { TURNS } from './turns';

const ENTRIES_BY_SECTION = {
  feet: FEET,
  arms: ARMS,
  basics: BASICS,
  barre: BARRE,
  poses: POSES,
  steps: STEPS,
  turns: TURNS,
  jumps: JUMPS,
} satisfies Record<TermSection, TermEntry[]>;

export type TermId = (typeof ENTRIES_BY_SECTION)[TermSection][number]['id'];

/** In the glossary's order. */
export const TERM_ENTRIES = TERM_SECTIONS.flatMap((section) =>
  ENTRIES_BY_SECTION[section].map((entry: TermEntry<TermId>) => ({ ...entry, section })),
);
