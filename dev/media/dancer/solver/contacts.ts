import { Vector3, type Quaternion } from 'three';
import type { Limb } from '../../../../content/movement/movement';
import type { Pose, Side, TrunkPart } from '../../../../content/movement/pose';
import type { Level } from '../../../../src/domain/catalogue/vocabulary';
import type { Body, Link } from '../body/body';
import { about, radians, SIDES, SIGN, X, Y } from '../body/geometry';
import { HAND, HEEL, type Part } from '../body/surface';
import { PROPORTIONS } from '../skeleton';
import { turnoutOf } from './intent';

const DEMI_POINTE_DEGREES = 52;
const FINGERTIPS_DEGREES = 65;
const TRUNK_BONES = { hips: 'pelvis', waist: 'waist', shoulders: 'blades', head: 'head' } as const;

/** A sole or palm laid on the floor. */
export interface Print {
  of: 'sole' | 'palm';
  side: Side;
  /** Where the toes or fingers point. */
  heading: number;
  /** The angle by which the heel or wrist is off the floor. */
  raise: number;
  /** Whether she stands on it, with the knee over the toes. */
  standing: boolean;
}

/** A part of her that is on the floor. */
export interface Contact {
  part: Part;
  limb: Limb | 'trunk';
  linkOf: (body: Body) => Link;
  /** What bears weight stays put, and the rest may glide. */
  bearsWeight: boolean;
  print?: Print;
  /** Where it is pinned: under the ball of a foot, the fingertips of a hand, or else the joint. */
  spot?: Vector3;
}

export function contactsOf(pose: Pose, level: Level, facing: number): Contact[] {
  return [
    ...(pose.on ?? []).map(trunkContact),
    ...SIDES.toReversed().flatMap((side) => legContacts(pose, side, level, facing)),
    ...SIDES.flatMap((side) => armContacts(pose, side, facing)),
  ];
}

function trunkContact(part: TrunkPart): Contact {
  return { part, limb: 'trunk', linkOf: (body) => body[TRUNK_BONES[part]], bearsWeight: true };
}

function legContacts(pose: Pose, side: Side, level: Level, facing: number): Contact[] {
  const limb = `${side}Leg` as const;
  const leg = pose[limb];
  const foot: Contact = { part: `${side}Foot`, limb, linkOf: (body) => body.legs[side].foot, bearsWeight: false };
  const knee: Contact = { part: `${side}Knee`, limb, linkOf: (body) => body.legs[side].shin, bearsWeight: true };
  if (leg.floor !== 'sole') return leg.floor ? { foot: [foot], knee: [knee], shin: [knee, foot] }[leg.floor] : [];

  const standing = leg.stance !== undefined;
  const heading = facing + SIGN[side] * turnoutOf(leg, level);
  const raise = radians(leg.heel ?? (pose.rise ?? 0) * DEMI_POINTE_DEGREES);
  return [{ ...foot, bearsWeight: true, print: { of: 'sole', side, heading, raise, standing } }];
}

function armContacts(pose: Pose, side: Side, facing: number): Contact[] {
  const limb = `${side}Arm` as const;
  const { floor, fingersToward } = pose[limb];
  const hand: Contact = { part: `${side}Hand`, limb, linkOf: (body) => body.arms[side].hand, bearsWeight: false };
  const elbow: Contact = { part: `${side}Elbow`, limb, linkOf: (body) => body.arms[side].forearm, bearsWeight: true };
  if (!floor) return [];
  if (floor === 'resting') return [hand];
  if (floor === 'forearm') return [elbow, hand];

  const heading = facing + SIGN[side] * radians(fingersToward);
  const raise = radians(floor === 'fingertips' ? FINGERTIPS_DEGREES : 0);
  return [{ ...hand, bearsWeight: true, print: { of: 'palm', side, heading, raise, standing: false } }];
}

export function rotationOf({ of, heading, raise }: Print): Quaternion {
  return of === 'sole'
    ? about(Y, heading).multiply(about(X, raise))
    : about(Y, heading + Math.PI).multiply(about(X, Math.PI / 2 - raise));
}

/** From a print's spot to its ankle or wrist. */
export function jointOffsetOf(print: Print): Vector3 {
  const { ball } = PROPORTIONS;
  const rotation = rotationOf(print);
  if (print.of === 'palm')
    return new Vector3(0, HAND.length, 0).applyQuaternion(rotation).addScaledVector(Y, HAND.radius);
  if (print.raise >= 0)
    return new Vector3(0, ball.down, -ball.forward).applyQuaternion(rotation).addScaledVector(Y, ball.radius);
  const heel = new Vector3(0, HEEL.radius, -ball.forward - HEEL.back).applyAxisAngle(Y, print.heading);
  return new Vector3(0, HEEL.down, HEEL.back).applyQuaternion(rotation).add(heel);
}

/** Where the contact is on the floor in this body. */
export function spotOf({ linkOf, print }: Contact, body: Body): Vector3 {
  const joint = linkOf(body).position.clone();
  return (print ? joint.sub(jointOffsetOf(print)) : joint).setY(0);
}

export function sameContact(contacts: Contact[], { part }: Pick<Contact, 'part'>): Contact | undefined {
  return contacts.find((contact) => contact.part === part);
}

/** The spine shortens as it curls, so only one part of the trunk can be pinned. */
export function withOneTrunkPin(contacts: Contact[]): Contact[] {
  const pinned = contacts.find(({ limb, spot }) => limb === 'trunk' && spot);
  return contacts.map((contact) =>
    contact.limb === 'trunk' && contact !== pinned ? { ...contact, spot: undefined } : contact,
  );
}

export function middleOf(points: Vector3[]): Vector3 {
  return points.reduce((sum, point) => sum.addScaledVector(point, 1 / points.length), new Vector3());
}
