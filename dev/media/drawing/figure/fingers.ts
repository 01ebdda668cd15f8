import { LinearInterpolant, MathUtils } from 'three';
import type { Bone } from '../../dancer/skeleton';
import { blendJoint, createChildBone, createRotation, type Offset } from './bones';
import { createLoft, type LoftShape } from './loft';
import type { PosedMesh } from './mesh';
import { createSolidTexture } from './texture';

/** In degrees: the spread towards the thumb's side, and the flexion of the three joints from the palm outwards. */
type FingerAngles = readonly [spread: number, base: number, middle: number, tip: number];

interface Finger {
  /** In the left hand's frame. */
  root: Offset;
  length: number;
  radius: number;
  /** The rotation about its own axis, in degrees, which makes a thumb bend across the palm. */
  twist?: number;
  /** At `fingerCurl` 0, 1, 2 and 3: flat, a dancer's soft hand, round an ankle, and round the chair's rail. */
  poses: readonly [FingerAngles, FingerAngles, FingerAngles, FingerAngles];
}

/** The palm and the fingers are lit almost flat where they meet. */
export const KNUCKLE_SEAM_WEIGHT = 0.62;

/** From the thumb to the little finger. */
// prettier-ignore
const FINGERS: Finger[] = [
  { root: [0.011, -0.014, 0.003], length: 0.082, radius: 0.0125, twist: -55, poses: [[34, 0, 6, 2], [9, 19, 6, 2], [30, 32, 14, 14], [18, 47, -10, -14]] },
  { root: [0.0225, -0.074, 0], length: 0.074, radius: 0.0085, poses: [[4, 0, 0, 0], [4, 3, 10, 7], [3, 16, 40, 26], [1, 22, 68, 46]] },
  { root: [0.0072, -0.076, 0], length: 0.08, radius: 0.0086, poses: [[0, 0, 0, 0], [0, 17, 20, 10], [0, 19, 44, 28], [0, 26, 72, 48]] },
  { root: [-0.008, -0.075, 0], length: 0.075, radius: 0.0082, poses: [[-3, 0, 0, 0], [-2, 11, 17, 9], [-1, 18, 43, 28], [0, 25, 70, 46]] },
  { root: [-0.023, -0.072, 0], length: 0.06, radius: 0.0076, poses: [[-9, 0, 0, 0], [-8, 2, 11, 8], [-5, 14, 36, 24], [-2, 18, 58, 42]] },
];

/** The positions of the middle and the last joint, as fractions of a finger's length. */
const JOINT_FRACTIONS = { middle: 0.46, tip: 0.76 };

function getFingerShape({ length, radius }: Finger): LoftShape {
  const createSection = (fraction: number, sectionRadius: number) =>
    [-fraction * length, sectionRadius, sectionRadius, 0] as const;
  const tipRadius = 0.0025 + 0.3 * radius;
  return {
    sections: [1, JOINT_FRACTIONS.tip, JOINT_FRACTIONS.middle, 0].map((fraction) =>
      createSection(fraction, MathUtils.lerp(radius, tipRadius, fraction)),
    ),
    ringsPerSection: 2,
    segmentCount: 6,
    getSeamWeight: ({ y }) => KNUCKLE_SEAM_WEIGHT * MathUtils.smoothstep(y, -2 * length, 0),
  };
}

/** `sign` is 1 for the left hand and -1 for the right. */
export function createFingers(skinColour: string, sign: number, resolution: number) {
  const skin = createSolidTexture(skinColour);
  const fingers = FINGERS.map((finger) => ({
    ...finger,
    mesh: createLoft(getFingerShape(finger), skin, resolution),
    angles: new LinearInterpolant(Float64Array.from(finger.poses.keys()), Float64Array.from(finger.poses.flat()), 4),
  }));

  return (hand: Bone, fingerCurl: number): PosedMesh[] =>
    fingers.map(({ root: [x, y, z], length, twist = 0, mesh, angles }) => {
      const [spread = 0, baseAngle = 0, middleAngle = 0, tipAngle = 0] = angles.evaluate(fingerCurl);
      const [middleY, tipY] = [-JOINT_FRACTIONS.middle * length, -JOINT_FRACTIONS.tip * length];
      const baseRotation = createRotation(-baseAngle, 0, sign * spread).multiply(createRotation(0, sign * twist));
      const base = createChildBone(hand, [sign * x, y, z], baseRotation);
      const middle = createChildBone(base, [0, middleY, 0], createRotation(-middleAngle));
      const tip = createChildBone(middle, [0, tipY - middleY, 0], createRotation(-tipAngle));
      const getRingPose = (ringY: number) =>
        ringY > (middleY + tipY) / 2
          ? blendJoint(middle.position, middle, base, ringY - middleY, 0.01)
          : blendJoint(tip.position, tip, middle, ringY - tipY, 0.01);
      return { mesh, getRingPose };
    });
}
