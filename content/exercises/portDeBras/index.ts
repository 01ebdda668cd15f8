import type { ExerciseEntry } from '../../entry';
import { ROUNDED_ARMS } from './roundedArms';

export const PORT_DE_BRAS: ExerciseEntry[] = [...ROUNDED_ARMS];
