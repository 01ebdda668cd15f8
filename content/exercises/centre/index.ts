import type { ExerciseEntry } from '../../entry';
import { ADAGIOS } from './adagios';
import { ARABESQUES } from './arabesques';
import { BALANCES } from './balances';
import { DIRECTIONS } from './directions';
import { FIRST_TURNS } from './firstTurns';
import { LINKING_STEPS } from './linkingSteps';
import { PIROUETTES } from './pirouettes';
import { TEMPS_LIES } from './tempsLies';
import { TRAVELLING_TURNS } from './travellingTurns';

export const CENTRE: ExerciseEntry[] = [
  ...TEMPS_LIES,
  ...DIRECTIONS,
  ...LINKING_STEPS,
  ...BALANCES,
  ...ADAGIOS,
  ...ARABESQUES,
  ...FIRST_TURNS,
  ...TRAVELLING_TURNS,
  ...PIROUETTES,
];
