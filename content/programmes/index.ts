import type { ProgrammeEntry } from './entry';

export const PROGRAMME_ENTRIES: ProgrammeEntry[] = [];
