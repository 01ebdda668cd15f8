import type { ExerciseEntry } from '../../entry';
import { ADAGIO_LESSONS } from './adagios';
import { ARABESQUE_LESSONS } from './arabesques';
import { BATTEMENT_LESSONS } from './battements';
import { CHANGEMENT_LESSONS } from './changements';
import { ENTRECHAT_LESSONS } from './entrechats';
import { FONDU_LESSONS } from './fondus';
import { FRAPPE_LESSONS } from './frappes';
import { GLISSADE_LESSONS } from './glissades';
import { HOP_LESSONS } from './hops';
import { JETE_LESSONS } from './jetes';
import { PLACEMENT_LESSONS } from './placement';
import { PLIE_AND_TENDU_LESSONS } from './plieAndTendu';
import { RETIRE_LESSONS } from './retires';
import { RISE_LESSONS } from './rises';
import { ROND_LESSONS } from './ronds';
import { SAUTE_LESSONS } from './sautes';
import { SISSONNE_LESSONS } from './sissonnes';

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
  ...SAUTE_LESSONS,
  ...CHANGEMENT_LESSONS,
  ...HOP_LESSONS,
  ...GLISSADE_LESSONS,
  ...JETE_LESSONS,
  ...SISSONNE_LESSONS,
  ...ENTRECHAT_LESSONS,
];
