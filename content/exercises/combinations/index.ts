import type { ExerciseEntry } from '../../entry';
import { BARRE_COMBINATIONS } from './barre';

export const COMBINATIONS: ExerciseEntry[] = [...BARRE_COMBINATIONS];
