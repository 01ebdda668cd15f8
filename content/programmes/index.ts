import type { ProgrammeEntry } from './entry';
import { SPLITS_GOAL } from './goals/splits';

export const PROGRAMME_ENTRIES: ProgrammeEntry[] = [SPLITS_GOAL];
