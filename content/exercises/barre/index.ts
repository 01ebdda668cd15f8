import type { ExerciseEntry } from '../../entry';
import { PLIES } from './plies';
import { TENDUS } from './tendus';

export const BARRE: ExerciseEntry[] = [...PLIES, ...TENDUS];
