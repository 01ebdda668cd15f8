import type { Side } from '../../../../content/movement/pose';
import { radians, SIDES } from '../body/geometry';
import { JOINTS, read, type Angles } from '../body/joints';
import type { Contact } from '../solver/contacts';
import { solveConstraints } from '../solver/constraints';
import { COMPLIANCE } from '../solver/compliance';
import { brushFloor, liftLimbs } from './clearance';
import type { Segment } from './easing';

const ITERATION_COUNT = 16;
const MIN_KNEE_CHANGE = radians(5);
const MAX_BRUSHING_KNEE = radians(30);
/** A thigh that goes from this far in front to this far behind swings through first position. */
const MIN_SWING = radians(30);

export function getFreeLegs(contacts: Contact[]): Side[] {
  return getFreeSides(contacts, 'Leg');
}

/** Constrains `blended` to its weight-bearing `contacts`, then lifts free limbs that penetrate the floor. */
export function applyFloorConstraints(blended: Angles, contacts: Contact[], segment: Segment): Angles {
  const [legs, arms] = [getFreeLegs(contacts), getFreeSides(contacts, 'Arm')];
  const supports = contacts.filter((contact) =>
    contacts.some(({ limb, bearsWeight }) => bearsWeight && limb === contact.limb),
  );
  const exempt = [...legs.map((side) => `${side}Foot` as const), ...arms.map((side) => `${side}Hand` as const)];
  const angles = solveConstraints(
    blended,
    getComplianceBetweenKeys(segment),
    { contacts: supports, exempt },
    ITERATION_COUNT,
  );
  if (isOnFeet(segment)) {
    for (const side of legs.filter((free) => isBrushing(segment, free))) brushFloor(angles, side);
  }
  liftLimbs(angles, [...legs.map((side) => `${side}Leg` as const), ...arms.map((side) => `${side}Arm` as const)]);
  return angles;
}

function getFreeSides(contacts: Contact[], kind: 'Leg' | 'Arm'): Side[] {
  return SIDES.filter((side) => !contacts.some(({ limb, bearsWeight }) => bearsWeight && limb === `${side}${kind}`));
}

/**
 * A foot brushes along the floor to or from a stance, on a straight leg, or in a swing through first. A leg that bends or
 * unfolds in the air keeps its foot pointed, and is lifted over the floor instead.
 */
function isBrushing({ from, to }: Segment, side: Side): boolean {
  const postures = [from.posture, to.posture];
  return (
    postures.some(({ key }) => key.pose[`${side}Leg`].floor === 'sole') ||
    postures.every(({ angles }) => read(angles, JOINTS.legs[side].knee) < MAX_BRUSHING_KNEE) ||
    read(from.posture.angles, JOINTS.legs[side].forward) * read(to.posture.angles, JOINTS.legs[side].forward) <
      -(MIN_SWING ** 2)
  );
}

function isOnFeet({ from, to }: Segment): boolean {
  return [from, to].every(({ posture }) => posture.contacts.every(({ part }) => part.endsWith('Foot')));
}

/** Between keys every joint keeps close to its path, and the pelvis closest. */
function getComplianceBetweenKeys(segment: Segment): number[] {
  const { from, to } = segment;
  const compliance = from.posture.compliance.map((amount, joint) =>
    Math.min(COMPLIANCE.easy, Math.max(amount, read(to.posture.compliance, joint))),
  );
  // A linear blend of knee and heel angles gives two standing legs unequal heights. A knee that is moving anyway
  // absorbs the difference, which would otherwise push the pelvis sideways.
  for (const { knee } of SIDES.map((side) => JOINTS.legs[side])) {
    const kneeChange = Math.abs(read(to.posture.angles, knee) - read(from.posture.angles, knee));
    if (isOnFeet(segment) && kneeChange > MIN_KNEE_CHANGE) compliance[knee] = COMPLIANCE.free;
  }
  return compliance.with(JOINTS.root.x, COMPLIANCE.slight).with(JOINTS.root.z, COMPLIANCE.slight);
}
