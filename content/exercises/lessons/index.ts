import type { ExerciseEntry } from '../../entry';
import { ADAGIO_LESSONS } from './adagios';
import { ARABESQUE_LESSONS } from './arabesques';
import { BATTEMENT_LESSONS } from './battements';
import { CHANGEMENT_LESSONS } from './changements';
import { DEMI_POINTE_STEP_LESSONS } from './demiPointeSteps';
import { ENTRECHAT_LESSONS } from './entrechats';
import { FIRST_TURN_LESSONS } from './firstTurns';
import { FONDU_LESSONS } from './fondus';
import { FRAPPE_LESSONS } from './frappes';
import { GLIDING_STEP_LESSONS } from './glidingSteps';
import { GLISSADE_LESSONS } from './glissades';
import { HOP_LESSONS } from './hops';
import { JETE_LESSONS } from './jetes';
import { PIROUETTE_LESSONS } from './pirouettes';
import { PLACEMENT_LESSONS } from './placement';
import { PLIE_AND_TENDU_LESSONS } from './plieAndTendu';
import { RETIRE_LESSONS } from './retires';
import { RISE_LESSONS } from './rises';
import { ROND_LESSONS } from './ronds';
import { SAUTE_LESSONS } from './sautes';
import { SISSONNE_LESSONS } from './sissonnes';
import { SLOW_TURN_LESSONS } from './slowTurns';
import { TRAVELLING_STEP_LESSONS } from './travellingSteps';
import { TRAVELLING_TURN_LESSONS } from './travellingTurns';
import { TURN_ON_TWO_FEET_LESSONS } from './turnsOnTwoFeet';
import { WALTZ_LESSONS } from './waltzes';

export const LESSONS: ExerciseEntry[] = [
  ...PLACEMENT_LESSONS,
  ...PLIE_AND_TENDU_LESSONS,
  ...RISE_LESSONS,
  ...BATTEMENT_LESSONS,
  ...ROND_LESSONS,
  ...FONDU_LESSONS,
  ...FRAPPE_LESSONS,
  ...RETIRE_LESSONS,
  ...ADAGIO_LESSONS,
  ...ARABESQUE_LESSONS,
  ...GLIDING_STEP_LESSONS,
  ...WALTZ_LESSONS,
  ...DEMI_POINTE_STEP_LESSONS,
  ...TRAVELLING_STEP_LESSONS,
  ...SLOW_TURN_LESSONS,
  ...FIRST_TURN_LESSONS,
  ...TURN_ON_TWO_FEET_LESSONS,
  ...PIROUETTE_LESSONS,
  ...TRAVELLING_TURN_LESSONS,
  ...SAUTE_LESSONS,
  ...CHANGEMENT_LESSONS,
  ...HOP_LESSONS,
  ...GLISSADE_LESSONS,
  ...JETE_LESSONS,
  ...SISSONNE_LESSONS,
  ...ENTRECHAT_LESSONS,
];
