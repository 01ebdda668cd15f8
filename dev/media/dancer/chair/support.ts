import type { Barre, BarreGrip, ChairPlacement } from '../../../../content/movement/barre';
import type { Key } from '../../../../content/movement/movement';
import type { Arm, Pose, Side } from '../../../../content/movement/pose';
import { SIDES } from '../body/geometry';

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

export function resolveSupport(barre: Barre, keys: Key[]): Support {
  const { grip, hand = getSupportingSide(keys), chair } = typeof barre === 'string' ? { grip: barre } : barre;
  const { isTwoHanded, surface } = GRIPS[grip];
  return { hands: isTwoHanded ? SIDES : [hand], surface, placement: chair };
}

function getSupportingSide(keys: Key[]): Side {
  const countStances = (side: Side) => keys.filter(({ pose }) => pose[`${side}Leg`].stance).length;
  return countStances('right') > countStances('left') ? 'right' : 'left';
}

/** Returns the hands that are on the chair in `pose`. */
export function getHoldingHands({ hands }: Support, { offBarre }: Pose): Side[] {
  return hands.filter((side) => offBarre !== true && offBarre !== side);
}

/** Discards what `pose` says for the arms that hold the chair. */
export function replaceHoldingArms(pose: Pose, support: Support): Pose {
  const hands = getHoldingHands(support, pose);
  const getArm = (side: Side) => (hands.includes(side) ? PLACEHOLDER_ARM : pose[`${side}Arm`]);
  return { ...pose, rightArm: getArm('right'), leftArm: getArm('left') };
}
