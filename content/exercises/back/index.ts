import type { ExerciseEntry } from '../../entry';
import { ALL_FOURS } from './allFours';
import { FACE_DOWN } from './faceDown';
import { FLAT_BACKS } from './flatBacks';
import { POSTURE } from './posture';
import { RELEASES } from './releases';
import { SEATED } from './seated';
import { STANDING_SPINE } from './standingSpine';
import { SWANS } from './swans';

export const BACK: ExerciseEntry[] = [
  ...POSTURE,
  ...RELEASES,
  ...STANDING_SPINE,
  ...SEATED,
  ...FACE_DOWN,
  ...ALL_FOURS,
  ...FLAT_BACKS,
  ...SWANS,
];
