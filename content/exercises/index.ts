import type { ExerciseEntry } from '../entry';

export const FAMILIES: Record<string, ExerciseEntry[]> = {};

export const EXERCISE_ENTRIES: ExerciseEntry[] = Object.values(FAMILIES).flat();
