import type { ExerciseEntry } from '../entry';
import { BACK } from './back';
import { BARRE } from './barre';
import { CENTRE } from './centre';
import { COMBINATIONS } from './combinations';
import { COOL_DOWN } from './coolDown';
import { CORE } from './core';
import { DANCES } from './dances';
import { FEET } from './feet';
import { FLOOR_BARRE } from './floorBarre';
import { JUMPS } from './jumps';
import { LESSONS } from './lessons';
import { PORT_DE_BRAS } from './portDeBras';
import { STRETCHES } from './stretches';
import { WARM_UP } from './warmUp';

export const FAMILIES: Record<string, ExerciseEntry[]> = {
  warmUp: WARM_UP,
  barre: BARRE,
  portDeBras: PORT_DE_BRAS,
  centre: CENTRE,
  jumps: JUMPS,
  feet: FEET,
  floorBarre: FLOOR_BARRE,
  core: CORE,
  back: BACK,
  stretches: STRETCHES,
  coolDown: COOL_DOWN,
  lessons: LESSONS,
  combinations: COMBINATIONS,
  dances: DANCES,
};

export const EXERCISE_ENTRIES: ExerciseEntry[] = Object.values(FAMILIES).flat();
