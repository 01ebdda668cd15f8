import type { ExerciseEntry } from '../../entry';
import { CURLS } from './curls';
import { DEEP_ABDOMINALS } from './deepAbdominals';
import { LEG_LOWERING } from './legLowering';
import { OBLIQUES } from './obliques';
import { PLANKS } from './planks';
import { ROLL_BACKS } from './rollBacks';
import { SEAT_BALANCES } from './seatBalances';
import { SIDE_PLANKS } from './sidePlanks';
import { STANDING } from './standing';

export const CORE: ExerciseEntry[] = [
  ...STANDING,
  ...DEEP_ABDOMINALS,
  ...OBLIQUES,
  ...CURLS,
  ...ROLL_BACKS,
  ...SEAT_BALANCES,
  ...PLANKS,
  ...SIDE_PLANKS,
  ...LEG_LOWERING,
];
