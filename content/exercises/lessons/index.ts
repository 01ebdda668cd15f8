import type { ExerciseEntry } from '../../entry';
import { ADAGIO_LESSONS } from './adagios';
import { ARABESQUE_LESSONS } from './arabesques';
import { BATTEMENT_LESSONS } from './battements';
import { FONDU_LESSONS } from './fondus';
import { FRAPPE_LESSONS } from './frappes';
import { PLACEMENT_LESSONS } from './placement';
import { PLIE_AND_TENDU_LESSONS } from './plieAndTendu';
import { RETIRE_LESSONS } from './retires';
import { RISE_LESSONS } from './rises';
import { ROND_LESSONS } from './ronds';

export const LESSONS: ExerciseEntry[] = [
  ...PLACEMENT_LESSONS,
  ...PLIE_AND_TENDU_LESSONS,
  ...RISE_LESSONS,
  ...BATTEMENT_LESSONS,
  ...ROND_LESSONS,
  ...FONDU_LESSONS,
  ...FRAPPE_LESSONS,
  ...RETIRE_LESSONS,
  ...ADAGIO_LESSONS,
  ...ARABESQUE_LESSONS,
];
