import type { ExerciseEntry } from '../../entry';
import { BARRE_COMBINATIONS } from './barre';
import { CENTRE_COMBINATIONS } from './centre';

export const COMBINATIONS: ExerciseEntry[] = [...BARRE_COMBINATIONS, ...CENTRE_COMBINATIONS];
