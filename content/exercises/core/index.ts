import type { ExerciseEntry } from '../../entry';
import { CURLS } from './curls';
import { PLANKS } from './planks';

export const CORE: ExerciseEntry[] = [...CURLS, ...PLANKS];
