import type { ExerciseEntry } from '../../entry';
import { ADAGIOS } from './adagios';
import { PIROUETTES } from './pirouettes';

export const CENTRE: ExerciseEntry[] = [...ADAGIOS, ...PIROUETTES];
