import type { ExerciseEntry } from '../../entry';
import { SAUTES } from './sautes';

export const JUMPS: ExerciseEntry[] = [...SAUTES];
