import type { Side } from '../../../../content/movement/pose';
import { toWorldDirection, Y } from '../body/geometry';
import { JOINTS, read, type BendJoint } from '../body/joints';
import type { Instant } from '../motion/motion';

/** The sides of the feet that she stands on. */
export function getStandingSides({ contacts }: Instant): Side[] {
  return contacts.flatMap(({ plant }) => (plant?.standing ? plant.side : []));
}

/** `partSuffix` is a part's name, with or without its side. */
export function isTouchingFloor({ contacts }: Instant, partSuffix: string): boolean {
  return contacts.some(({ part }) => part.endsWith(partSuffix));
}

export function restsOnTrunk({ contacts }: Instant): boolean {
  return contacts.some(({ limb }) => limb === 'trunk');
}

export function isKneeling(instant: Instant): boolean {
  return isTouchingFloor(instant, 'Knee') && !restsOnTrunk(instant);
}

/** The bend of the whole back, in radians. */
export function getBackBend({ angles }: Instant, direction: keyof BendJoint): number {
  return read(angles, JOINTS.lowerBack[direction]) + read(angles, JOINTS.upperBack[direction]);
}

/** The angle between the thighs, in radians. */
export function getThighSpread({ body: { legs } }: Instant): number {
  return toWorldDirection(legs.right.thigh, Y).angleTo(toWorldDirection(legs.left.thigh, Y));
}
