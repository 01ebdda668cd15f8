import type { ProgrammeEntry } from './entry';
import { ADVANCED_BALLET_GOAL } from './goals/advancedBallet';
import { BACK_TO_BALLET_GOAL } from './goals/backToBallet';
import { BALLET_FROM_ZERO_GOAL } from './goals/balletFromZero';
import { BALLET_NEXT_STEPS_GOAL } from './goals/balletNextSteps';
import { BALLET_TURNS_AND_JUMPS_GOAL } from './goals/balletTurnsAndJumps';
import { CORE_GOAL } from './goals/core';
import { DAILY_FLEXIBILITY_GOAL } from './goals/dailyFlexibility';
import { FEET_AND_BALANCE_GOAL } from './goals/feetAndBalance';
import { FRONT_SPLITS_GOAL } from './goals/frontSplits';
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
  BALLET_NEXT_STEPS_GOAL,
  BALLET_TURNS_AND_JUMPS_GOAL,
  BACK_TO_BALLET_GOAL,
  ADVANCED_BALLET_GOAL,
  CORE_GOAL,
  FEET_AND_BALANCE_GOAL,
  FRONT_SPLITS_GOAL,
  SIDE_SPLITS_GOAL,
  ...EVERYDAY_SPECIALS,
  ...FITNESS_SPECIALS,
  ...BALLET_SPECIALS,
];
