import type { ExerciseEntry } from '../../../entry';
import { BARRE_ADAGIO_COMBINATIONS } from './barreAdagios';
import { DEGAGE_COMBINATIONS } from './degages';
import { FONDU_COMBINATIONS } from './fondus';
import { FRAPPE_COMBINATIONS } from './frappes';
import { GRAND_BATTEMENT_COMBINATIONS } from './grandsBattements';
import { PLIE_COMBINATIONS } from './plies';
import { RELEVE_COMBINATIONS } from './releves';
import { ROND_DE_JAMBE_COMBINATIONS } from './rondsDeJambe';
import { TENDU_COMBINATIONS } from './tendus';

export const BARRE_COMBINATIONS: ExerciseEntry[] = [
  ...PLIE_COMBINATIONS,
  ...TENDU_COMBINATIONS,
  ...DEGAGE_COMBINATIONS,
  ...ROND_DE_JAMBE_COMBINATIONS,
  ...FONDU_COMBINATIONS,
  ...FRAPPE_COMBINATIONS,
  ...RELEVE_COMBINATIONS,
  ...BARRE_ADAGIO_COMBINATIONS,
  ...GRAND_BATTEMENT_COMBINATIONS,
];
