import type { ExerciseEntry } from '../../entry';
import { MARCHES } from './marches';
import { SHOULDERS } from './shoulders';

export const WARM_UP: ExerciseEntry[] = [...MARCHES, ...SHOULDERS];
