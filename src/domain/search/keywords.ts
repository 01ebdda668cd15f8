import type { BodyPart, Phase } from '../catalogue/vocabulary';
import { sectionOf, type Section } from '../classes/sections';

const SECTION_KEYWORDS: Record<Section, string> = {
  warmUp: 'warm-up warming-up opwarmen разминка разогрев',
  barre: 'barre станок станка',
  centre: 'centre center середина',
  floor: 'floor vloer партер',
  stretch: 'stretches stretching flexibility rekken stretchen lenigheid растяжка гибкость',
  closing: 'cool-down cooling-down afsluiting заминка завершение',
  inBed: 'bedtime sleep slapen постели сном',
};

const PHASE_KEYWORDS: Partial<Record<Phase, string>> = {
  jumps: 'jumps sprongen springen прыжки прыжок',
  turns: 'turns draaien вращения',
};

/** Synonyms of each part's displayed name, and the Russian genitives that are not a prefix of it. */
export const BODY_PART_KEYWORDS: Partial<Record<BodyPart, string>> = {
  hips: 'бёдер',
  back: 'posture houding спины осанка осанки',
  core: 'abs buikspieren пресса живота',
  feet: 'foot',
};

/** Words that say nothing about which exercise is meant. */
export const STOP_WORDS = new Set([
  'for',
  'exercise',
  'exercises',
  'oefening',
  'oefeningen',
  'для',
  'упражнение',
  'упражнения',
]);

/** Category words, in all languages, by which a learner finds an exercise without knowing its name. */
export function getPhaseKeywords(phase: Phase): string {
  return `${SECTION_KEYWORDS[sectionOf({ phase })]} ${PHASE_KEYWORDS[phase] ?? ''}`;
}
