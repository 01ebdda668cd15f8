import type { ExerciseEntry } from '../../entry';
import { ADAGIOS } from './adagios';
import { DEGAGES } from './degages';
import { DEGAGES_FROM_FIFTH } from './degagesFromFifth';
import { DEVELOPPES } from './developpes';
import { FONDUS } from './fondus';
import { FONDUS_EN_L_AIR } from './fondusEnLAir';
import { FRAPPES } from './frappes';
import { GRAND_BATTEMENT_COMBINATIONS } from './grandBattementCombinations';
import { GRAND_PLIES } from './grandPlies';
import { GRANDS_BATTEMENTS } from './grandsBattements';
import { PETITS_BATTEMENTS } from './petitsBattements';
import { PLIES } from './plies';
import { POSITIONS_OF_THE_FEET } from './positions';
import { RETIRES_AND_LIFTS } from './retiresAndLifts';
import { RONDS_EN_L_AIR } from './rondsEnLAir';
import { RONDS_IN_PLIE } from './rondsInPlie';
import { RONDS_PAR_TERRE } from './rondsParTerre';
import { TENDU_PATTERNS } from './tenduPatterns';
import { TENDUS } from './tendus';
import { TENDUS_CHANGING_LEGS } from './tendusChangingLegs';
import { TENDUS_FROM_FIFTH } from './tendusFromFifth';

/** In class order, and from easy to hard within each step. */
export const BARRE: ExerciseEntry[] = [
  ...POSITIONS_OF_THE_FEET,
  ...PLIES,
  ...GRAND_PLIES,
  ...TENDUS,
  ...TENDU_PATTERNS,
  ...TENDUS_FROM_FIFTH,
  ...TENDUS_CHANGING_LEGS,
  ...DEGAGES,
  ...DEGAGES_FROM_FIFTH,
  ...RONDS_PAR_TERRE,
  ...RONDS_IN_PLIE,
  ...RONDS_EN_L_AIR,
  ...FONDUS,
  ...FONDUS_EN_L_AIR,
  ...FRAPPES,
  ...PETITS_BATTEMENTS,
  ...RETIRES_AND_LIFTS,
  ...DEVELOPPES,
  ...ADAGIOS,
  ...GRANDS_BATTEMENTS,
  ...GRAND_BATTEMENT_COMBINATIONS,
];
