import type { ExerciseEntry } from '../../entry';
import { ARM_POSITIONS } from './armPositions';
import { ARM_STRENGTH } from './armStrength';
import { CIRCULAR_PORTS_DE_BRAS } from './circular';
import { CLASSICAL_PORTS_DE_BRAS } from './classical';
import { EPAULEMENT } from './epaulement';
import { FLOOR_ARMS } from './floorArms';
import { HANDS } from './hands';
import { ROUNDED_ARMS } from './roundedArms';
import { SWAN_ARMS } from './swanArms';

export const PORT_DE_BRAS: ExerciseEntry[] = [
  ...ARM_POSITIONS,
  ...ROUNDED_ARMS,
  ...HANDS,
  ...ARM_STRENGTH,
  ...EPAULEMENT,
  ...SWAN_ARMS,
  ...FLOOR_ARMS,
  ...CLASSICAL_PORTS_DE_BRAS,
  ...CIRCULAR_PORTS_DE_BRAS,
];
