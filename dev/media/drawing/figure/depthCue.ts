import { MathUtils, type Vector3 } from 'three';
import type { Camera } from '../camera';

/** The dimming of the pelvis, and of a leg that is neither the nearer nor the farther. */
export const NEUTRAL_LEG_DIMMING = 0.06;
const FAR_LEG_DIMMING = 0.27;
/** The distances from the reference depth over which the dimming changes. Feet in fifth position are 0.06 m apart. */
const RAMP_METRES = { from: 0.004, to: 0.045 };

/**
 * Returns the dimming of a leg at `joint`: lighter in front of the same joint of the other leg, and darker behind it.
 * The leg under the pelvis keeps its tone while the other one moves.
 */
export function getLegDimming(joint: Vector3, otherJoint: Vector3, pelvis: Vector3, { projection }: Camera): number {
  const getDepth = (position: Vector3) => position.clone().applyMatrix4(projection).z;
  const [depth, otherDepth] = [getDepth(joint), getDepth(otherJoint)];
  const referenceDepth = MathUtils.clamp(getDepth(pelvis), Math.min(depth, otherDepth), Math.max(depth, otherDepth));
  const weight = MathUtils.smoothstep(Math.abs(depth - referenceDepth), RAMP_METRES.from, RAMP_METRES.to);
  return MathUtils.lerp(NEUTRAL_LEG_DIMMING, depth < referenceDepth ? FAR_LEG_DIMMING : 0, weight);
}
