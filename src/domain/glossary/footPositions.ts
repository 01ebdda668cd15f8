import type { TermId } from './glossary';
import { isInflectionOf, tokenize } from './tokens';

/** The Russian forms are the feminine ones, which agree with "позиция". */
const ORDINALS: [TermId, string[]][] = [
  ['first-position', tokenize('first eerste первая первой первую')],
  ['second-position', tokenize('second tweede вторая второй вторую')],
  ['third-position', tokenize('third derde третья третьей третью')],
  ['fourth-position', tokenize('fourth vierde четвёртая четвёртой четвёртую')],
  ['fifth-position', tokenize('fifth vijfde пятая пятой пятую')],
];
const POSITION_STEMS = tokenize('position positie позици');
const ARM_STEMS = tokenize('arm рук');
const PREPOSITIONS = tokenize('in into to from through naar uit vanuit via door в во из по через');
const DUTCH_ARTICLE = 'de';
/** Words that can follow an ordinal without being the noun that it counts. */
const CONNECTIVES = tokenize('and with without on to en met zonder op naar и с со без на в croisé круазе');
/** What may stand between "position" and "arms": "of the", "van de". */
const GENITIVE_WORDS = tokenize('of the van de');

function matchesAnyStem(token: string | undefined, stems: string[]): boolean {
  return token !== undefined && stems.some((stem) => isInflectionOf(token, stem));
}

/**
 * Returns the position of the feet that the ordinal at `clause[index]` denotes: "third position", "close in fifth".
 * Other uses of an ordinal ("the second foot", "heel first", "arms in first") return `undefined`.
 */
export function getFootPositionAt(clause: readonly string[], index: number): TermId | undefined {
  const id = ORDINALS.find(([, forms]) => forms.includes(clause[index] ?? ''))?.[0];
  if (!id) return undefined;

  const preceding = clause.slice(0, index).filter((token) => token !== DUTCH_ARTICLE);
  const [next, ...following] = clause.slice(index + 1);
  if (preceding.some((token) => matchesAnyStem(token, ARM_STEMS))) return undefined;

  if (matchesAnyStem(next, POSITION_STEMS)) {
    const qualifier = following.find((token) => !GENITIVE_WORDS.includes(token));
    return matchesAnyStem(qualifier, ARM_STEMS) ? undefined : id;
  }

  const hasNoun = next !== undefined && !CONNECTIVES.includes(next);
  // "Fifth, right foot front" needs no preposition. The lower ordinals do, since they also order instructions.
  const isIntroduced = id === 'fifth-position' || PREPOSITIONS.includes(preceding.at(-1) ?? '');
  return isIntroduced && !hasNoun ? id : undefined;
}
