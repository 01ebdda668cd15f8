import type { ExerciseEntry } from '../../../entry';
import { CENTRE_ADAGIOS } from './adagios';
import { CENTRE_ALLEGROS } from './allegros';
import { CENTRE_TURNS } from './turns';
import { CENTRE_WALTZES } from './waltzes';

export const CENTRE_COMBINATIONS: ExerciseEntry[] = [
  ...CENTRE_ADAGIOS,
  ...CENTRE_WALTZES,
  ...CENTRE_TURNS,
  ...CENTRE_ALLEGROS,
];
