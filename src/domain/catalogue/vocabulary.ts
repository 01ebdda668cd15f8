/** From easiest to hardest. */
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

/** The number of levels by which `a` is harder than `b`. Negative if it is easier. */
export function compareLevels(a: Level, b: Level): number {
  return LEVELS.indexOf(a) - LEVELS.indexOf(b);
}

export const BODY_PARTS = ['legs', 'hips', 'back', 'arms', 'core', 'feet'] as const;
export type BodyPart = (typeof BODY_PARTS)[number];

export const EXERCISE_KINDS = ['drill', 'lesson', 'combination', 'dance'] as const;
export type ExerciseKind = (typeof EXERCISE_KINDS)[number];

/** An exercise's place in a class, in teaching order. `inBed` work stands apart from studio classes. */
export const PHASES = [
  'warmUp',
  'plie',
  'tendu',
  'degage',
  'rondDeJambe',
  'fondu',
  'frappe',
  'releve',
  'adagio',
  'grandBattement',
  'portDeBras',
  'centre',
  'turns',
  'jumps',
  'floor',
  'stretch',
  'deepStretch',
  'coolDown',
  'reverence',
  'inBed',
] as const;
export type Phase = (typeof PHASES)[number];

/** From highest to lowest. Work on all fours and planks counts as kneeling. */
export const POSITIONS = ['standing', 'kneeling', 'seated', 'lying'] as const;
export type Position = (typeof POSITIONS)[number];

export const CAUTIONS = ['knees', 'hips', 'back', 'wrists', 'balance', 'jumps'] as const;
export type Caution = (typeof CAUTIONS)[number];

export const METRES = ['2/4', '3/4', '4/4'] as const;
export type Metre = (typeof METRES)[number];

export const SPLITS = ['front', 'side'] as const;
export type Split = (typeof SPLITS)[number];

/** What a learner can ask to go easy on: any caution, or getting down to the floor. */
export const CONCERNS = [...CAUTIONS, 'floor'] as const;
export type Concern = (typeof CONCERNS)[number];

export const FOCUSES = ['fullBody', 'legsAndHips', 'backAndPosture', 'arms', 'core', 'feet'] as const;
export type Focus = (typeof FOCUSES)[number];
