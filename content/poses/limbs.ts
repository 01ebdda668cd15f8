import type { Limb } from '../movement/movement';

/** Limb lists for a key's `slides`. */
export const BOTH_ARMS: Limb[] = ['rightArm', 'leftArm'];
export const ALL_LIMBS: Limb[] = ['rightLeg', 'leftLeg', ...BOTH_ARMS];
