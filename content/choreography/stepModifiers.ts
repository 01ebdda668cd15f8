import type { Key } from '../movement/movement';
import { transformPose, type PoseTransforms } from '../movement/poseTransforms';
import { step, withCounts, withPose, type Pose, type Step } from '../poses';
import type { TermId } from '../terms';

export function withTransforms(original: Step, transforms: PoseTransforms): Step {
  const keys = original.keys.map((key) => ({ ...key, pose: transformPose(key.pose, transforms, key.pose) }));
  return { ...original, keys };
}

/** The same step, ending in `pose`. */
export function withEnding(original: Step, pose: Pose): Step {
  const keys = original.keys.map((key) => (key === original.keys.at(-1) ? { ...key, pose } : key));
  return { ...original, keys };
}

/** `facing` is in degrees to the right of the front. */
export function withFacing(facing: number, steps: Step[]): Step[] {
  return steps.map((original) => withPose(original, { facing }));
}

/** Fits steps that are counted in beats to a waltz, at two of their counts to a bar. */
export function toWaltzTime(steps: Step[]): Step[] {
  return steps.map((original) => withCounts(original, original.counts / 2));
}

/** Makes a step of the `keys` after `fromCount`, up to and including `toCount`. It drops their holds. */
export function extractStep(termId: TermId, keys: Key[], fromCount: number, toCount: number): Step {
  const extracted = keys
    .filter(({ count }) => count > fromCount && count <= toCount)
    .map(({ hold, ...key }) => ({ ...key, count: key.count - fromCount }));
  return step(termId, toCount - fromCount, extracted);
}
