import type { ExerciseEntry } from '../../entry';
import { TENDU_COMBINATIONS } from './tendus';

export const COMBINATIONS: ExerciseEntry[] = [...TENDU_COMBINATIONS];
