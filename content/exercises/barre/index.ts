import type { ExerciseEntry } from '../../entry';
import { GRAND_PLIES } from './grandPlies';
import { PLIES } from './plies';
import { POSITIONS_OF_THE_FEET } from './positions';
import { TENDUS } from './tendus';
import { TENDUS_FROM_FIFTH } from './tendusFromFifth';

/** In class order, and from easy to hard within each step. */
export const BARRE: ExerciseEntry[] = [
  ...POSITIONS_OF_THE_FEET,
  ...PLIES,
  ...GRAND_PLIES,
  ...TENDUS,
  ...TENDUS_FROM_FIFTH,
];
