import type { ExerciseEntry } from '../../entry';
import { FULL_RANGE } from './fullRange';
import { HIPS_AND_KNEES } from './hipsAndKnees';
import { LUNGES } from './lunges';
import { MARCHES } from './marches';
import { SWINGS } from './swings';
import { UPPER_BODY } from './upperBody';

export const WARM_UP: ExerciseEntry[] = [
  ...MARCHES,
  ...HIPS_AND_KNEES,
  ...UPPER_BODY,
  ...SWINGS,
  ...LUNGES,
  ...FULL_RANGE,
];
