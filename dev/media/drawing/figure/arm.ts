import { Euler, MathUtils, Vector3 } from 'three';
import { type ArmBones, type Bone, PROPORTIONS } from '../../dancer/skeleton';
import type { Appearance, Palette } from './appearance';
import { blendHinge, blendJoint, createChildBone, createRotation, toWorld } from './bones';
import { type BuildSection, getSections } from './build';
import { createFingers, KNUCKLE_SEAM_WEIGHT } from './fingers';
import { createLoft } from './loft';
import type { PosedMesh, RingPose } from './mesh';
import { getShoulderShift } from './shoulder';
import { createSolidTexture, createTexture } from './texture';

const { clamp, inverseLerp, smoothstep } = MathUtils;

const ELBOW_Y = -PROPORTIONS.upperArm;
const WRIST_Y = ELBOW_Y - PROPORTIONS.forearm;
const TWIST_Y = { from: ELBOW_Y - 0.07, to: WRIST_Y + 0.01 };

/** From the knuckles to the shoulder joint, with the palm turned inwards: the middle of the forearm's twist. */
// prettier-ignore
const ARM_SECTIONS: BuildSection[] = [
  [WRIST_Y - 0.074, [0.0095, 0.031, 0], [0.01, 0.032, 0]],
  [WRIST_Y - 0.042, [0.0125, 0.029, 0], [0.0135, 0.031, 0]],
  [WRIST_Y - 0.015, [0.0135, 0.022, 0], [0.015, 0.024, 0]],
  [WRIST_Y + 0.008, [0.0145, 0.0185, 0], [0.017, 0.021, 0]],
  [WRIST_Y + 0.04, [0.017, 0.0185, 0], [0.02, 0.022, 0]],
  [WRIST_Y + 0.08, [0.0205, 0.021, 0], [0.0245, 0.025, 0]],
  [ELBOW_Y - 0.09, [0.026, 0.026, 0], [0.031, 0.031, 0]],
  [ELBOW_Y - 0.03, [0.027, 0.0275, 0], [0.033, 0.033, 0]],
  [ELBOW_Y, [0.0255, 0.0265, 0], [0.032, 0.033, 0]],
  [ELBOW_Y + 0.03, [0.0265, 0.028, 0], [0.034, 0.035, 0]],
  [ELBOW_Y + 0.07, [0.029, 0.031, 0], [0.035, 0.037, 0]],
  [-0.11, [0.033, 0.035, 0], [0.04, 0.042, 0]],
  [-0.045, [0.036, 0.037, 0], [0.04, 0.042, 0]],
  [-0.002, [0.035, 0.036, 0], [0.037, 0.038, 0]],
];

/** A softly bent arm bows outwards and rounds its elbow, to read as one curve. Both end at `maxBendRadians`. */
const BOW = { metres: 0.012, elbowRadius: 0.07, maxBendRadians: MathUtils.degToRad(100) };

function getSeamWeight({ y }: Vector3): number {
  return smoothstep(y, -0.14, 0.01) + KNUCKLE_SEAM_WEIGHT * smoothstep(WRIST_Y - y, -0.02, 0.04);
}

/** Returns the rotation of `wrist` about the forearm's axis, in radians. */
function getTwist(forearm: Bone, wrist: Bone): number {
  return new Euler().setFromQuaternion(forearm.rotation.clone().invert().multiply(wrist.rotation), 'YZX').y;
}

/** `twist` is spread along the forearm, since it would wring the wrist. */
function getRingPose({ upperArm, forearm, hand }: ArmBones, y: number, twist: number, bowMetres: number): RingPose {
  const twistRotation = createRotation(
    0,
    MathUtils.radToDeg(twist) * clamp(inverseLerp(TWIST_Y.from, TWIST_Y.to, y), 0, 1),
  );
  const ring =
    y > TWIST_Y.from
      ? blendHinge(forearm, upperArm, y - ELBOW_Y, 1)
      : blendJoint(hand.position, hand, createChildBone(forearm, [0, 0, 0], twistRotation), y - WRIST_Y, 0.035);
  const [bone, fraction] = y > ELBOW_Y ? [upperArm, y / ELBOW_Y] : [forearm, inverseLerp(ELBOW_Y, WRIST_Y, y)];
  const bow = bowMetres * Math.sin(clamp(fraction, 0, 1) * Math.PI);
  ring.position.add(new Vector3(0, 0, -bow).applyQuaternion(bone.rotation));
  const rounding = bowMetres * Math.max(0, 1 - Math.abs(y - ELBOW_Y) / BOW.elbowRadius) ** 2;
  ring.position.add(new Vector3(0, 0, rounding).applyQuaternion(ring.rotation));
  return ring;
}

function createSleeveTexture(palette: Palette, cuffY: number, texelsPerMetre: number) {
  const layout = { minY: cuffY - 0.05, maxY: cuffY + 0.05, circumference: 0.18, texelsPerMetre };
  return createTexture(layout, palette.skin, (brush) => {
    brush.fillBand(cuffY, 1, { colour: palette.leotardTrim });
    brush.fillBand(cuffY + 0.004, 1, { colour: palette.leotard });
  });
}

export function createArm({ palette, fullness, sleeveLength }: Appearance, sign: number, resolution: number) {
  const mesh = createLoft(
    { sections: getSections(ARM_SECTIONS, fullness), ringsPerSection: 2, segmentCount: 12, getSeamWeight },
    sleeveLength ? createSleeveTexture(palette, -sleeveLength, resolution) : createSolidTexture(palette.skin),
    resolution,
  );
  const poseFingers = createFingers(palette.skin, sign, resolution);

  /** `getClearance` returns the displacement that keeps a point of the arm outside her body. */
  return (bones: ArmBones, chest: Bone, getClearance: (point: Vector3) => Vector3): PosedMesh[] => {
    const { upperArm, forearm, hand, fingerCurl } = bones;
    const bend = Math.min(1, upperArm.rotation.angleTo(forearm.rotation) / BOW.maxBendRadians);
    const wrist = createChildBone(hand, [0, 0, 0], createRotation(0, sign * 90));
    const twist = getTwist(forearm, wrist);
    const shoulderShift = getShoulderShift(chest, upperArm, sign);
    const elbowClearance = getClearance(forearm.position);
    const handClearance = getClearance(toWorld(hand, [0, -0.07, 0]));
    const arm: PosedMesh = {
      mesh,
      getRingPose: (y) => {
        const ring = getRingPose({ ...bones, hand: wrist }, y, twist, BOW.metres * Math.sin(bend * Math.PI));
        const clearance = handClearance.clone().lerp(elbowClearance, smoothstep(y, WRIST_Y, ELBOW_Y));
        ring.position.add(clearance.lerp(shoulderShift, clamp(1 - y / ELBOW_Y, 0, 1)));
        return ring;
      },
    };
    return [
      arm,
      ...poseFingers({ position: hand.position.clone().add(handClearance), rotation: hand.rotation }, fingerCurl),
    ];
  };
}
