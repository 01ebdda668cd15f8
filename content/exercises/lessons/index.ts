import type { ExerciseEntry } from '../../entry';
import { PLIE_AND_TENDU_LESSONS } from './plieAndTendu';

export const LESSONS: ExerciseEntry[] = [...PLIE_AND_TENDU_LESSONS];
