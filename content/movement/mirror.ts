import type { Key, Limb } from './movement';
import type { Arm, Bend, Pose } from './pose';

const OTHER_SIDE = { right: 'left', left: 'right' } as const;
const OTHER_LIMB: Record<Limb, Limb> = {
  rightLeg: 'leftLeg',
  leftLeg: 'rightLeg',
  rightArm: 'leftArm',
  leftArm: 'rightArm',
};
const MIRRORED_LYING = { back: 'back', front: 'front', leftSide: 'rightSide', rightSide: 'leftSide' } as const;

/** The same pose with right and left exchanged. */
export function mirror(pose: Pose): Pose {
  return {
    ...pose,
    rightLeg: pose.leftLeg,
    leftLeg: pose.rightLeg,
    rightArm: mirrorArm(pose.leftArm),
    leftArm: mirrorArm(pose.rightArm),
    lying: pose.lying && MIRRORED_LYING[pose.lying],
    offBarre: typeof pose.offBarre === 'string' ? OTHER_SIDE[pose.offBarre] : pose.offBarre,
    weightOnRight: 1 - (pose.weightOnRight ?? 0.5),
    facing: negate(pose.facing),
    pelvis: mirrorBend(pose.pelvis),
    lowerBack: mirrorBend(pose.lowerBack),
    upperBack: mirrorBend(pose.upperBack),
    head: mirrorBend(pose.head),
    eyes: mirrorBend(pose.eyes),
  };
}

/** The same key with right and left exchanged. */
export function mirrorKey(key: Key): Key {
  return {
    ...key,
    pose: mirror(key.pose),
    turn: negate(key.turn),
    steps: key.steps?.map((limb) => OTHER_LIMB[limb]),
    slides: key.slides?.map((limb) => OTHER_LIMB[limb]),
    travel: key.travel && { ...key.travel, right: negate(key.travel.right) },
  };
}

/** The keys, and then the same keys on the other side this many counts later. */
export function alternating(counts: number, keys: [Key, ...Key[]]): [Key, ...Key[]] {
  return [...keys, ...keys.map((key) => ({ ...mirrorKey(key), count: key.count + counts }))];
}

function negate(amount: number | undefined): number | undefined {
  return amount && -amount;
}

function mirrorArm(arm: Arm): Arm {
  return arm.hold?.side ? { ...arm, hold: { ...arm.hold, side: OTHER_SIDE[arm.hold.side] } } : arm;
}

function mirrorBend(bend: Bend | undefined): Bend | undefined {
  return bend && { ...bend, right: negate(bend.right), turn: negate(bend.turn) };
}
