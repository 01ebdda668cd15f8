import { MathUtils, type Vector3 } from 'three';
import type { ArmBones, Bone, Pair } from '../../dancer/skeleton';
import type { Camera } from '../camera';
import { toLocal, toWorld } from './bones';

/** The dimming of the pelvis, and of a leg that is neither the nearer nor the farther. */
export const NEUTRAL_LEG_DIMMING = 0.06;
const FAR_LEG_DIMMING = 0.27;
/** The distances from the reference depth over which the dimming changes. Feet in fifth position are 0.06 m apart. */
const RAMP_METRES = { from: 0.004, to: 0.045 };

/** In metres: the shade appears over `reach`, measured from the spine, and fades over `radius` from the palm. */
const HAND_SHADE = { dimming: 0.36, reach: { from: 0.24, to: 0.4 }, radius: { from: 0.07, to: 0.19 } };
/** Where the shade fades out, in the torso's frame: `side` is in z, and the others are in y. */
const BODICE_EDGES = {
  side: { from: -0.02, to: 0.03 },
  hem: { from: 0.09, to: 0.15 },
  neckline: { from: 0.32, to: 0.4 },
};

/**
 * Returns the dimming of a leg at `joint`: lighter in front of the same joint of the other leg, and darker behind it.
 * The leg under the pelvis keeps its tone while the other one moves.
 */
export function getLegDimming(joint: Vector3, otherJoint: Vector3, pelvis: Vector3, { projection }: Camera): number {
  const getDepth = (position: Vector3) => position.clone().applyMatrix4(projection).z;
  const [depth, otherDepth] = [getDepth(joint), getDepth(otherJoint)];
  const referenceDepth = MathUtils.clamp(getDepth(pelvis), Math.min(depth, otherDepth), Math.max(depth, otherDepth));
  const weight = getRampWeight(Math.abs(depth - referenceDepth), RAMP_METRES);
  return MathUtils.lerp(NEUTRAL_LEG_DIMMING, depth < referenceDepth ? FAR_LEG_DIMMING : 0, weight);
}

/**
 * Shades the bodice behind each hand that is held out in front, which an orthographic camera would otherwise show as
 * lying on it. The returned function takes a point in the frame of `torso`.
 */
export function createBodiceDimmingSampler(arms: Pair<ArmBones>, torso: Bone) {
  const palms = [arms.left, arms.right]
    .map(({ hand }) => toLocal(torso, toWorld(hand, [0, -0.06, 0])))
    .filter(({ z }) => z > HAND_SHADE.reach.from);

  return (x: number, y: number, z: number): number => {
    let coverage = 0;
    for (const palm of palms) {
      const distance = Math.sqrt((x - palm.x) ** 2 + (y - palm.y) ** 2);
      coverage = Math.max(
        coverage,
        getRampWeight(palm.z, HAND_SHADE.reach) * (1 - getRampWeight(distance, HAND_SHADE.radius)),
      );
    }
    const heightWeight = getRampWeight(y, BODICE_EDGES.hem) - getRampWeight(y, BODICE_EDGES.neckline);
    return HAND_SHADE.dimming * coverage * heightWeight * getRampWeight(z, BODICE_EDGES.side);
  };
}

function getRampWeight(value: number, { from, to }: { from: number; to: number }): number {
  return MathUtils.smoothstep(value, from, to);
}
