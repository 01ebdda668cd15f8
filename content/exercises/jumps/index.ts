import type { ExerciseEntry } from '../../entry';
import { BRUSHED_JUMPS } from './brushedJumps';
import { CHANGEMENTS } from './changements';
import { FIRST_SPRINGS } from './firstSprings';
import { PETIT_ALLEGRO } from './petitAllegro';
import { SAUTES } from './sautes';

export const JUMPS: ExerciseEntry[] = [...FIRST_SPRINGS, ...SAUTES, ...CHANGEMENTS, ...BRUSHED_JUMPS, ...PETIT_ALLEGRO];
