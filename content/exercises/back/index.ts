import type { ExerciseEntry } from '../../entry';
import { ALL_FOURS } from './allFours';
import { FACE_DOWN } from './faceDown';
import { FLAT_BACKS } from './flatBacks';
import { LYING_MOBILITY } from './lyingMobility';
import { POSTURE } from './posture';
import { RELEASES } from './releases';
import { SEATED } from './seated';
import { STANDING_SPINE } from './standingSpine';
import { SWANS } from './swans';

export const BACK: ExerciseEntry[] = [
  ...POSTURE,
  ...STANDING_SPINE,
  ...FLAT_BACKS,
  ...LYING_MOBILITY,
  ...RELEASES,
  ...SEATED,
  ...ALL_FOURS,
  ...FACE_DOWN,
  ...SWANS,
];
