import type { Pose, Side } from '../../../../content/movement/pose';
import { SIDES } from '../body/geometry';
import { JOINTS, createJointArray } from '../body/joints';

/** The standard deviation of a joint from its written angle, in radians, when the constraints pull on it. */
export const COMPLIANCE = { firm: 0.01, slight: 0.05, easy: 0.2, free: 1.5 };
/** A limb written straighter than this is meant to look straight. */
const STRAIGHT_DEGREES = 12;

export function getCompliance(pose: Pose): number[] {
  const { root, pelvis, lowerBack, upperBack, head } = JOINTS;
  const compliance = createJointArray(0);
  const set = (amount: number, ...joints: number[]) => joints.forEach((joint) => (compliance[joint] = amount));

  set(COMPLIANCE.free, root.x, root.y, root.z);
  set(COMPLIANCE.firm, ...[pelvis, lowerBack, upperBack].flatMap((bend) => Object.values(bend)));
  set(getTiltCompliance(pose), root.pitch);
  if (pose.lying) set(COMPLIANCE.easy, head.forward, head.right);
  if (pose.on?.includes('hips') && leansOnArms(pose))
    set(COMPLIANCE.slight, lowerBack.forward, lowerBack.right, upperBack.forward);

  for (const side of SIDES) {
    const { stance, toeAt } = pose[`${side}Leg`];
    const leg = JOINTS.legs[side];
    const isPlaced = stance !== undefined || toeAt !== undefined;
    set(isPlaced ? COMPLIANCE.free : COMPLIANCE.easy, leg.forward, leg.out);
    set(isPlaced ? COMPLIANCE.free : COMPLIANCE.slight, leg.twist);
    set(getKneeCompliance(pose, side), leg.knee);

    const arm = JOINTS.arms[side];
    set(2 * COMPLIANCE.easy, arm.forward, arm.out, arm.wrist);
    set(COMPLIANCE.easy, arm.twist);
    set(pose[`${side}Arm`].bend < STRAIGHT_DEGREES ? COMPLIANCE.firm : 2 * COMPLIANCE.easy, arm.elbow);
  }
  return compliance;
}

function leansOnArms({ rightArm, leftArm }: Pose): boolean {
  return [rightArm, leftArm].some(({ floor }) => floor !== undefined && floor !== 'resting');
}

/** The whole body may pitch only when it is supported at both ends. */
function getTiltCompliance(pose: Pose): number {
  const restsOnTrunk = pose.on?.some((part) => part !== 'hips') ?? false;
  if (!restsOnTrunk && !leansOnArms(pose)) return COMPLIANCE.firm;
  return pose.lying ? COMPLIANCE.free : COMPLIANCE.easy;
}

function getKneeCompliance(pose: Pose, side: Side): number {
  const { stance, toeAt, floor, isKneeFree, knee = 0 } = pose[`${side}Leg`];
  if (toeAt || isKneeFree || floor === 'shin') return COMPLIANCE.free;
  return stance || knee < STRAIGHT_DEGREES ? COMPLIANCE.firm : COMPLIANCE.easy;
}
