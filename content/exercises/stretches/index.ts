import type { ExerciseEntry } from '../../entry';
import { FRONT_SPLIT } from './frontSplit';
import { SEATED_HIPS } from './seatedHips';

export const STRETCHES: ExerciseEntry[] = [...FRONT_SPLIT, ...SEATED_HIPS];
