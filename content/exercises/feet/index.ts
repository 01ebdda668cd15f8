import type { ExerciseEntry } from '../../entry';
import { ANKLES } from './ankles';
import { BALANCES } from './balances';
import { BOURREES } from './bourrees';
import { CALF_STRETCHES } from './calfStretches';
import { FOOTWORK } from './footwork';
import { RELEVES } from './releves';
import { RISES } from './rises';

export const FEET: ExerciseEntry[] = [
  ...ANKLES,
  ...CALF_STRETCHES,
  ...RISES,
  ...BALANCES,
  ...RELEVES,
  ...BOURREES,
  ...FOOTWORK,
];
