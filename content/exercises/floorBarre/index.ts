import type { ExerciseEntry } from '../../entry';
import { ARABESQUES } from './arabesques';
import { BRIDGES } from './bridges';
import { EXTENSIONS } from './extensions';
import { INNER_THIGHS } from './innerThighs';
import { PLIES } from './plies';
import { RONDS } from './ronds';
import { SIDE_LYING } from './sideLying';
import { SPLITS_STRENGTH } from './splitsStrength';
import { TURNOUT } from './turnout';

export const FLOOR_BARRE: ExerciseEntry[] = [
  ...TURNOUT,
  ...PLIES,
  ...EXTENSIONS,
  ...SIDE_LYING,
  ...BRIDGES,
  ...INNER_THIGHS,
  ...RONDS,
  ...ARABESQUES,
  ...SPLITS_STRENGTH,
];
