import type { ExerciseEntry } from '../../entry';
import { ANKLES } from './ankles';
import { RISES } from './rises';

export const FEET: ExerciseEntry[] = [...ANKLES, ...RISES];
