import type { Barre, BarreGrip, ChairPlacement } from '../../../../content/movement/barre';
import { mapKeys, type Movement } from '../../../../content/movement/movement';
import type { Arm, Pose, Side } from '../../../../content/movement/pose';
import type { Level } from '../../../../src/domain/catalogue/vocabulary';
import { computeBody } from '../body/body';
import { SIDES } from '../body/geometry';
import { solvePosture } from '../solver/posture';
import { resolveView } from '../views';

/** `Movement.barre` with its defaults resolved. */
export interface Support {
  hands: readonly Side[];
  surface: 'rail' | 'seat';
  placement?: ChairPlacement;
}

const GRIPS: Record<BarreGrip, { isTwoHanded: boolean; surface: Support['surface'] }> = {
  oneHand: { isTwoHanded: false, surface: 'rail' },
  bothHands: { isTwoHanded: true, surface: 'rail' },
  oneHandOnSeat: { isTwoHanded: false, surface: 'seat' },
  bothHandsOnSeat: { isTwoHanded: true, surface: 'seat' },
};

/** Stands in for a supporting arm until the chair is placed. It has no hold and no floor contact. */
const PLACEHOLDER_ARM: Arm = { reach: [0.4, -1, 0.6], bend: 40 };
/** In metres. From a higher shoulder, as when she stands upright, the fingertips cannot reach the seat. */
const MAX_SHOULDER_HEIGHT_FOR_SEAT = 1.1;
const PROFILE_YAW_TOLERANCE = 40;

export function resolveSupport(barre: Barre, movement: Movement): Support {
  const { grip, hand = getDefaultHand(movement), chair } = typeof barre === 'string' ? { grip: barre } : barre;
  const { isTwoHanded, surface } = GRIPS[grip];
  return { hands: isTwoHanded ? SIDES : [hand], surface, placement: chair };
}

/** Returns the side of the supporting leg. Without one it is the left, unless the camera is on that side. */
function getDefaultHand({ keys, view }: Movement): Side {
  const countStances = (side: Side) => keys.filter(({ pose }) => pose[`${side}Leg`].stance).length;
  const rightExcess = countStances('right') - countStances('left');
  const isCameraOnLeft = Math.abs(resolveView(view, true).yaw - 90) <= PROFILE_YAW_TOLERANCE;
  return rightExcess > 0 || (rightExcess === 0 && isCameraOnLeft) ? 'right' : 'left';
}

/** Whether she stands beside the chair with one hand on its rail, as at a barre. */
export function isBesideRail({ hands, surface }: Support): boolean {
  return hands.length === 1 && surface === 'rail';
}

/** Returns the hands that are on the chair in `pose`. */
export function getHoldingHands({ hands }: Support, { offBarre }: Pose): Side[] {
  return hands.filter((side) => offBarre !== true && offBarre !== side);
}

/** Discards what the poses of `movement` say for the arms that hold the chair. */
export function applySupport(movement: Movement, support: Support, level: Level): Movement {
  const isAboveSeat = (pose: Pose) => {
    const { arms } = computeBody(solvePosture({ count: 0, pose: replaceHoldingArms(pose, support) }, level).angles);
    return support.hands.every((side) => arms[side].upperArm.position.y > MAX_SHOULDER_HEIGHT_FOR_SEAT);
  };
  // When no key is low enough, the hands stay on the seat, so that the checks report how far they miss it by.
  const releasesSeat = support.surface === 'seat' && !movement.keys.every(({ pose }) => isAboveSeat(pose));
  const apply = (pose: Pose): Pose =>
    releasesSeat && isAboveSeat(pose) ? { ...pose, offBarre: true } : replaceHoldingArms(pose, support);
  return {
    ...movement,
    start: movement.start && apply(movement.start),
    keys: mapKeys(movement.keys, (key) => ({ ...key, pose: apply(key.pose) })),
  };
}

function replaceHoldingArms(pose: Pose, support: Support): Pose {
  const hands = getHoldingHands(support, pose);
  const getArm = (side: Side) => (hands.includes(side) ? PLACEHOLDER_ARM : pose[`${side}Arm`]);
  return { ...pose, rightArm: getArm('right'), leftArm: getArm('left') };
}
