import type { Exercise } from '../catalogue/exercise';
import type { Phase } from '../catalogue/vocabulary';

const SECTION_BY_PHASE = {
  warmUp: 'warmUp',
  plie: 'barre',
  tendu: 'barre',
  degage: 'barre',
  rondDeJambe: 'barre',
  fondu: 'barre',
  frappe: 'barre',
  releve: 'barre',
  adagio: 'barre',
  grandBattement: 'barre',
  portDeBras: 'centre',
  centre: 'centre',
  turns: 'centre',
  jumps: 'centre',
  floor: 'floor',
  stretch: 'stretch',
  deepStretch: 'stretch',
  coolDown: 'closing',
  reverence: 'closing',
  inBed: 'inBed',
} as const satisfies Record<Phase, string>;

/** The larger parts of a class, each a run of phases. */
export type Section = (typeof SECTION_BY_PHASE)[Phase];

export function getSection({ phase }: Pick<Exercise, 'phase'>): Section {
  return SECTION_BY_PHASE[phase];
}

/** Lying in bed asks nobody to get down to the floor and up again. */
export function isOnFloor({ phase, position }: Pick<Exercise, 'phase' | 'position'>): boolean {
  return position !== 'standing' && phase !== 'inBed';
}

export function needsWarmMuscles({ phase }: Pick<Exercise, 'phase'>): boolean {
  return phase === 'deepStretch' || phase === 'jumps' || phase === 'grandBattement';
}

/** A lesson or a dance plays only where an editor or the learner put it: the app never selects one. */
export function isInterchangeable({ kind }: Pick<Exercise, 'kind'>): boolean {
  return kind === 'drill' || kind === 'combination';
}
