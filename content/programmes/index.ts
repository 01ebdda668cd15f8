import type { ProgrammeEntry } from './entry';
import { BALLET_FROM_ZERO_GOAL } from './goals/balletFromZero';
import { CORE_GOAL } from './goals/core';
import { DAILY_FLEXIBILITY_GOAL } from './goals/dailyFlexibility';
import { FEET_AND_BALANCE_GOAL } from './goals/feetAndBalance';
import { LEGS_AND_HIPS_GOAL } from './goals/legsAndHips';
import { POSTURE_GOAL } from './goals/posture';
import { SIDE_SPLITS_GOAL } from './goals/sideSplits';
import { SPLITS_GOAL } from './goals/splits';
import { BALLET_SPECIALS } from './specials/ballet';
import { EVERYDAY_SPECIALS } from './specials/everyday';
import { FITNESS_SPECIALS } from './specials/fitness';

/** In display order. */
export const PROGRAMME_ENTRIES: ProgrammeEntry[] = [
  SPLITS_GOAL,
  POSTURE_GOAL,
  LEGS_AND_HIPS_GOAL,
  DAILY_FLEXIBILITY_GOAL,
  BALLET_FROM_ZERO_GOAL,
  CORE_GOAL,
  FEET_AND_BALANCE_GOAL,
  SIDE_SPLITS_GOAL,
  ...EVERYDAY_SPECIALS,
  ...FITNESS_SPECIALS,
  ...BALLET_SPECIALS,
];
