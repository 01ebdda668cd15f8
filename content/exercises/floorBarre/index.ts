import type { ExerciseEntry } from '../../entry';
import { BRIDGES } from './bridges';
import { SIDE_LYING } from './sideLying';

export const FLOOR_BARRE: ExerciseEntry[] = [...SIDE_LYING, ...BRIDGES];
