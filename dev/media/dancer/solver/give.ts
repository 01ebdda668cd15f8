import type { Pose, Side } from '../../../../content/movement/pose';
import { SIDES } from '../body/geometry';
import { JOINTS, perJoint } from '../body/joints';

/** How readily a joint leaves its written angle so that her supports can meet the floor. */
export const GIVE = { firm: 0.01, slight: 0.05, easy: 0.2, free: 1.5 };
/** A limb written straighter than this is meant to look straight. */
const STRAIGHT_DEGREES = 12;

export function giveOf(pose: Pose): number[] {
  const { root, pelvis, lowerBack, upperBack, head } = JOINTS;
  const give = perJoint(0);
  const set = (amount: number, ...joints: number[]) => joints.forEach((joint) => (give[joint] = amount));

  set(GIVE.free, root.x, root.y, root.z);
  set(GIVE.firm, ...[pelvis, lowerBack, upperBack].flatMap((bend) => Object.values(bend)));
  set(tiltGive(pose), root.pitch);
  if (pose.lying) set(GIVE.easy, head.forward, head.right);
  if (pose.on?.includes('hips') && leansOnArms(pose))
    set(GIVE.slight, lowerBack.forward, lowerBack.right, upperBack.forward);

  for (const side of SIDES) {
    const { stance, toeAt } = pose[`${side}Leg`];
    const leg = JOINTS.legs[side];
    const isPlaced = stance !== undefined || toeAt !== undefined;
    set(isPlaced ? GIVE.free : GIVE.easy, leg.forward, leg.out);
    set(isPlaced ? GIVE.free : GIVE.slight, leg.twist);
    set(kneeGive(pose, side), leg.knee);

    const arm = JOINTS.arms[side];
    set(2 * GIVE.easy, arm.forward, arm.out, arm.wrist);
    set(GIVE.easy, arm.twist);
    set(pose[`${side}Arm`].bend < STRAIGHT_DEGREES ? GIVE.firm : 2 * GIVE.easy, arm.elbow);
  }
  return give;
}

function leansOnArms({ rightArm, leftArm }: Pose): boolean {
  return [rightArm, leftArm].some(({ floor }) => floor !== undefined && floor !== 'resting');
}

/** She tips as a whole only when she is propped at both ends. */
function tiltGive(pose: Pose): number {
  const restsOnTrunk = pose.on?.some((part) => part !== 'hips') ?? false;
  if (!restsOnTrunk && !leansOnArms(pose)) return GIVE.firm;
  return pose.lying ? GIVE.free : GIVE.easy;
}

function kneeGive(pose: Pose, side: Side): number {
  const { stance, toeAt, floor, knee = 0 } = pose[`${side}Leg`];
  if (toeAt || floor === 'shin') return GIVE.free;
  return stance || knee < STRAIGHT_DEGREES ? GIVE.firm : GIVE.easy;
}
