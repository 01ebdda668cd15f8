import type { ExerciseEntry } from '../../entry';
import { ALL_FOURS } from './allFours';
import { FACE_DOWN } from './faceDown';

export const BACK: ExerciseEntry[] = [...ALL_FOURS, ...FACE_DOWN];
