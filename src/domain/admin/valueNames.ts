import type { Interest, Programme, TimeOfDay } from '../catalogue/programme';
import type { TermSection } from '../catalogue/term';
import type { BodyPart, Caution, ExerciseKind, Level, Metre, Phase, Position, Split } from '../catalogue/vocabulary';
import type { Language } from '../language';
import type { ItemKind } from './item';

/** The name that editors see for each value of an enum. */
export type Names<Key extends string = string> = Readonly<Record<Key, string>>;

export const ITEM_NAMES: Names<ItemKind> = { exercises: 'exercise', programmes: 'programme', terms: 'term' };
export const LANGUAGE_NAMES: Names<Language> = { en: 'English', nl: 'Dutch', ru: 'Russian' };
export const BOOLEAN_NAMES: Names<`${boolean}`> = { true: 'Yes', false: 'No' };
export const PROGRAMME_KIND_NAMES: Names<Programme['kind']> = { goal: 'Goal', special: 'Special' };
export const LEVEL_NAMES: Names<Level> = { beginner: 'Beginner', intermediate: 'Intermediate', advanced: 'Advanced' };
export const METRE_NAMES: Names<Metre> = { '2/4': '2/4', '3/4': '3/4 (waltz)', '4/4': '4/4' };
export const SPLIT_NAMES: Names<Split> = { front: 'Front splits', side: 'Side split' };
export const TIME_OF_DAY_NAMES: Names<TimeOfDay> = { morning: 'Morning', daytime: 'Daytime', evening: 'Evening' };

export const BODY_PART_NAMES: Names<BodyPart> = {
  legs: 'Legs',
  hips: 'Hips',
  back: 'Back',
  arms: 'Arms',
  core: 'Core',
  feet: 'Feet',
};

export const POSITION_NAMES: Names<Position> = {
  standing: 'Standing',
  kneeling: 'Kneeling or on all fours',
  seated: 'Seated',
  lying: 'Lying',
};

export const CAUTION_NAMES: Names<Caution> = {
  knees: 'Knees',
  hips: 'Hips',
  back: 'Back',
  wrists: 'Wrists',
  balance: 'Balance',
  jumps: 'Jumps',
};

export const INTEREST_NAMES: Names<Interest> = {
  splits: 'The splits',
  posture: 'Posture',
  flexibility: 'Flexibility',
  ballet: 'Ballet',
  strength: 'Strength',
};

export const PHASE_NAMES: Names<Phase> = {
  warmUp: 'Warm-up',
  plie: 'Plié',
  tendu: 'Tendu',
  degage: 'Dégagé',
  rondDeJambe: 'Rond de jambe',
  fondu: 'Fondu',
  frappe: 'Frappé',
  releve: 'Relevé',
  adagio: 'Adagio',
  grandBattement: 'Grand battement',
  portDeBras: 'Port de bras',
  centre: 'Centre',
  turns: 'Turns',
  jumps: 'Jumps',
  floor: 'Floor work',
  stretch: 'Stretch',
  deepStretch: 'Deep stretch',
  coolDown: 'Cool-down',
  reverence: 'Révérence',
  inBed: 'In bed',
};

export const EXERCISE_KIND_NAMES: Names<ExerciseKind> = {
  drill: 'Drill',
  lesson: 'Lesson',
  combination: 'Combination',
  dance: 'Dance',
};

export const TERM_SECTION_NAMES: Names<TermSection> = {
  feet: 'Positions of the feet',
  arms: 'Arms',
  basics: 'Basics',
  barre: 'At the barre',
  poses: 'Poses',
  steps: 'Steps',
  turns: 'Turns',
  jumps: 'Jumps',
};
