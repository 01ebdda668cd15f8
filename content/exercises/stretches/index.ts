import { LEVELS } from '../../../src/domain/catalogue/vocabulary';
import type { ExerciseEntry } from '../../entry';
import { DEEP_HIPS } from './deepHips';
import { FRONT_SPLIT } from './frontSplit';
import { LUNGES } from './lunges';
import { LYING_LEGS } from './lyingLegs';
import { SEATED_FOLDS } from './seatedFolds';
import { SEATED_HIPS } from './seatedHips';
import { SIDE_SPLIT } from './sideSplit';
import { SPLIT_PREPARATION } from './splitPreparation';
import { STANDING_FOLDS } from './standingFolds';
import { STANDING_LEGS } from './standingLegs';
import { STRADDLES } from './straddles';
import { UPPER_BODY } from './upperBody';

/** Each theme spans several levels, so the list is sorted by level. */
export const STRETCHES: ExerciseEntry[] = [
  ...UPPER_BODY,
  ...STANDING_LEGS,
  ...STANDING_FOLDS,
  ...LYING_LEGS,
  ...SEATED_FOLDS,
  ...SEATED_HIPS,
  ...STRADDLES,
  ...LUNGES,
  ...DEEP_HIPS,
  ...SPLIT_PREPARATION,
  ...FRONT_SPLIT,
  ...SIDE_SPLIT,
].sort((a, b) => LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level));
