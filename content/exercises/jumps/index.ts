import type { ExerciseEntry } from '../../entry';
import { CHANGEMENTS } from './changements';
import { FIRST_SPRINGS } from './firstSprings';
import { PETIT_ALLEGRO } from './petitAllegro';
import { SAUTES } from './sautes';

export const JUMPS: ExerciseEntry[] = [...FIRST_SPRINGS, ...SAUTES, ...CHANGEMENTS, ...PETIT_ALLEGRO];
