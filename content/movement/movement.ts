import type { TermId } from '../terms';
import type { Barre } from './barre';
import type { Pose, Side } from './pose';

export type Limb = `${Side}${'Leg' | 'Arm'}`;

/** How she gets to a key, and how long she stays. */
export interface Manner {
  /** Counts for which she stays after arriving. */
  hold?: number;
  /** She waits, then strikes so as to arrive on the count. */
  sharp?: boolean;
  /** Degrees turned to the right on the way here. She keeps the new direction afterwards. */
  turn?: number;
  /** Supporting limbs that are picked up and put down where this pose wants them. */
  steps?: Limb[];
  /** Supporting limbs that glide along the floor to where this pose wants them. */
  slides?: Limb[];
  /** On landing from a jump: the metres that it covered. */
  travel?: { right?: number; forward?: number };
}

export interface Key extends Manner {
  /** The counts that have gone by when she arrives. */
  count: number;
  pose: Pose;
  /** She flows through the pose without stopping. */
  passing?: boolean;
}

export type ViewName = 'front' | 'diagonal' | 'side' | 'otherDiagonal' | 'otherSide' | 'back' | 'above';
export type CloseUp = 'feet' | 'upperBody' | 'hands';

/** A camera. `yaw` and `pitch` are in degrees, and `pitch` defaults to eye level. */
export type ViewSpec = ViewName | { yaw: number; pitch?: number; closeUp?: CloseUp };

export interface Movement {
  /** The length of the phrase. */
  counts: number;
  /** How often the phrase is danced on each side. */
  repeats: number;
  /** The keys are the right side. The left is their mirror image. */
  twoSided?: true;
  /** In order, from count 0. Unless a key or its hold ends the phrase, she is back in the first pose at `counts`. */
  keys: [Key, ...Key[]];
  /** Where she waits before, between and after the sides, when the first key is too hard to wait in. */
  start?: Pose;
  /** She holds a chair, whatever the keys say for those arms. Omitted for unsupported work. */
  barre?: Barre;
  view: ViewSpec;
  /** The second camera, chosen for what `view` hides. A bare close-up keeps the yaw of `view`. */
  alternateView?: ViewSpec | CloseUp;
  /** Left out, it follows from the exercise's phase and position. */
  scenery?: 'studio' | 'mat' | 'bed';
  /** The count whose picture tells this exercise from the others. */
  poster: number;
  /** Set by `chainSteps`: the count at which each named step starts. */
  namedSteps?: { termId: TermId; count: number }[];
}

/** She arrives in the pose on this count. */
export function at(count: number, pose: Pose, manner: Manner = {}): Key {
  return { count, pose, ...manner };
}

/** She passes through the pose on this count without stopping. */
export function through(count: number, pose: Pose, manner: Omit<Manner, 'hold'> = {}): Key {
  return { count, pose, passing: true, ...manner };
}

export function mapKeys(
  [first, ...rest]: Movement['keys'],
  transform: (key: Key, index: number) => Key,
): Movement['keys'] {
  return [transform(first, 0), ...rest.map((key, index) => transform(key, index + 1))];
}

export function isAirborne({ on = [], rightLeg, leftLeg, rightArm, leftArm }: Pose): boolean {
  return on.length === 0 && [rightLeg, leftLeg, rightArm, leftArm].every(({ floor }) => !floor);
}

/** Rounds to the precision in which sheets and error messages give counts. */
export function roundCount(count: number): number {
  return Number(count.toFixed(2));
}
