import type { ExerciseEntry } from '../../entry';
import { IN_BED } from './inBed';
import { IN_BED_SPINE } from './inBedSpine';
import { RECOVERY } from './recovery';
import { REVERENCES } from './reverences';

export const COOL_DOWN: ExerciseEntry[] = [...IN_BED_SPINE, ...IN_BED, ...RECOVERY, ...REVERENCES];
