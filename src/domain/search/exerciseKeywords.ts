import type { Exercise } from '../catalogue/exercise';
import type { BodyPart, ExerciseKind, Level, Phase, Position } from '../catalogue/vocabulary';
import { getSection, type Section } from '../classes/sections';

// Each value lists comma-separated phrases in all languages, by which a learner finds an exercise without its name.

const UPPER_BODY = 'upper body, bovenlichaam, верх тела, верхняя часть тела';
const LOWER_BODY = 'lower body, onderlichaam, низ тела, нижняя часть тела';
const BARRE = 'barre, chair, stoel, станок, у станка, стул';

export const BODY_PART_KEYWORDS: Record<BodyPart, string> = {
  legs: `legs, been, benen, ноги, ${LOWER_BODY}`,
  hips: `hips, glutes, heup, heupen, billen, бёдра, бёдер, ягодицы, ${LOWER_BODY}`,
  back: `back, lower back, spine, posture, rug, onderrug, houding, спина, поясница, позвоночник, осанка, ${UPPER_BODY}`,
  arms: `arms, armen, руки, ${UPPER_BODY}`,
  core: 'core, abs, abdominals, stomach, belly, buik, buikspieren, пресс, живот',
  feet: `feet, foot, ankles, voet, voeten, enkels, стопы, голеностоп, ${LOWER_BODY}`,
};

const SECTION_KEYWORDS: Record<Section, string> = {
  warmUp: 'warm-up, warmup, opwarmen, разминка, разогрев',
  barre: BARRE,
  centre: 'centre, center, середина',
  floor: 'floor, mat, vloer, партер, на полу, коврик',
  stretch: 'stretching, flexibility, rekken, rek, stretchen, lenigheid, растяжка, стретчинг, гибкость',
  closing: 'cool-down, cooldown, afsluiting, заминка, завершение',
  inBed: 'bedtime, sleep, slapen, в постели, в кровати, перед сном',
};

const PHASE_KEYWORDS: Partial<Record<Phase, string>> = {
  jumps: 'jumps, allegro, sprongen, springen, прыжки, прыжок, аллегро',
  turns: 'turns, spins, draaien, вращения, повороты',
};

const KIND_KEYWORDS: Partial<Record<ExerciseKind, string>> = {
  lesson: 'lesson, tutorial, les, lessen, uitleg, урок, разбор',
  combination: 'combination, enchaînement, combinatie, комбинация, связка',
  dance: 'dance, choreography, dans, танец, танцы',
};

const LEVEL_KEYWORDS: Record<Level, string> = {
  beginner: 'beginner, easy, makkelijk, начальный, для начинающих, для новичков',
  intermediate: 'intermediate, gemiddeld, средний',
  advanced: 'advanced, gevorderd, продвинутый',
};

const POSITION_KEYWORDS: Record<Position, string> = {
  standing: 'standing, staand, стоя',
  kneeling: 'kneeling, geknield',
  seated: 'seated, sitting, zittend, сидя',
  lying: 'lying, lying down, liggend, лёжа',
};

export function listCategoryKeywords({ phase, kind, level, position, usesBarre }: Exercise): string[] {
  return [
    SECTION_KEYWORDS[getSection({ phase })],
    PHASE_KEYWORDS[phase],
    KIND_KEYWORDS[kind],
    LEVEL_KEYWORDS[level],
    POSITION_KEYWORDS[position],
    usesBarre ? BARRE : undefined,
  ].filter((keywords) => keywords !== undefined);
}
