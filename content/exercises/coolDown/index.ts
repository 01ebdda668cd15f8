import type { ExerciseEntry } from '../../entry';
import { IN_BED } from './inBed';
import { REVERENCES } from './reverences';

export const COOL_DOWN: ExerciseEntry[] = [...IN_BED, ...REVERENCES];
