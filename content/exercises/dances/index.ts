import type { ExerciseEntry } from '../../entry';
import { FIREWORKS } from './fireworks';
import { FIRST_LIGHT } from './firstLight';
import { HOMECOMING } from './homecoming';
import { MUSIC_BOX } from './musicBox';
import { ROOFTOP_CAT } from './rooftopCat';

export const DANCES: ExerciseEntry[] = [...FIRST_LIGHT, ...MUSIC_BOX, ...ROOFTOP_CAT, ...HOMECOMING, ...FIREWORKS];
