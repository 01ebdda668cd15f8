import { Vector3, type Quaternion } from 'three';
import type { Limb } from '../../../../content/movement/movement';
import type { Pose, Side, TrunkPart } from '../../../../content/movement/pose';
import type { Level } from '../../../../src/domain/catalogue/vocabulary';
import type { Body, Link } from '../body/body';
import { createRotation, radians, SIDES, SIGN, X, Y, Z } from '../body/geometry';
import { HAND, HEEL, type Part } from '../body/surface';
import { CHAIR_DIMENSIONS, PROPORTIONS } from '../skeleton';
import { getTurnout } from './targetAngles';

const DEMI_POINTE_DEGREES = 52;
const FINGERTIPS_DEGREES = 65;
const TRUNK_BONES = { hips: 'pelvis', waist: 'waist', shoulders: 'blades', head: 'head' } as const;

/** A sole or palm planted on the floor. */
export interface Plant {
  kind: 'sole' | 'palm';
  side: Side;
  /** Where the toes or fingers point. */
  heading: number;
  /** The angle by which the heel or wrist is off the floor. */
  raise: number;
  /** A sole's rotation about its heading, in radians. */
  roll: number;
  /** Whether she stands on it, with the knee over the toes. */
  standing: boolean;
  /** The knee's heading relative to the toes, in radians. */
  kneeOffset: number;
}

type PlantOrientation = Pick<Plant, 'kind' | 'heading' | 'raise' | 'roll'>;

/** A body part that touches the floor or a chair's seat. */
export interface Contact {
  part: Part;
  limb: Limb | 'trunk';
  getLink: (body: Body) => Link;
  /** A weight-bearing contact is anchored, and any other may slide. */
  bearsWeight: boolean;
  plant?: Plant;
  /** The height of the surface, when it is not the floor. */
  height?: number;
  /** The anchored point: under the ball of a foot, the fingertips of a hand, or else the joint. */
  anchor?: Vector3;
}

export function createContacts(pose: Pose, level: Level, facing: number): Contact[] {
  return [
    ...(pose.on ?? []).map((part) => createTrunkContact(part, pose)),
    ...SIDES.toReversed().flatMap((side) => createLegContacts(pose, side, level, facing)),
    ...SIDES.flatMap((side) => createArmContacts(pose, side, facing)),
  ];
}

function createTrunkContact(part: TrunkPart, { onChair }: Pose): Contact {
  const height = onChair && CHAIR_DIMENSIONS.seatHeight;
  return { part, limb: 'trunk', getLink: (body) => body[TRUNK_BONES[part]], bearsWeight: true, height };
}

function createLegContacts(pose: Pose, side: Side, level: Level, facing: number): Contact[] {
  const limb = `${side}Leg` as const;
  const leg = pose[limb];
  const foot: Contact = { part: `${side}Foot`, limb, getLink: (body) => body.legs[side].foot, bearsWeight: false };
  const knee: Contact = { part: `${side}Knee`, limb, getLink: (body) => body.legs[side].shin, bearsWeight: true };
  if (leg.floor !== 'sole') return leg.floor ? { foot: [foot], knee: [knee], shin: [knee, foot] }[leg.floor] : [];

  const standing = leg.stance !== undefined;
  const heading = facing + SIGN[side] * getTurnout(leg, level);
  const kneeOffset = -SIGN[side] * radians(leg.kneeIn);
  const raise = radians(leg.heel ?? (pose.rise ?? 0) * DEMI_POINTE_DEGREES);
  const roll = -SIGN[side] * radians(leg.ankleOut);
  return [{ ...foot, bearsWeight: true, plant: { kind: 'sole', side, heading, raise, roll, standing, kneeOffset } }];
}

function createArmContacts(pose: Pose, side: Side, facing: number): Contact[] {
  const limb = `${side}Arm` as const;
  const { floor, fingersToward } = pose[limb];
  const hand: Contact = { part: `${side}Hand`, limb, getLink: (body) => body.arms[side].hand, bearsWeight: false };
  const elbow: Contact = { part: `${side}Elbow`, limb, getLink: (body) => body.arms[side].forearm, bearsWeight: true };
  if (!floor) return [];
  if (floor === 'resting') return [hand];
  if (floor === 'forearm') return [elbow, hand];

  const heading = facing + SIGN[side] * radians(fingersToward);
  const raise = radians(floor === 'fingertips' ? FINGERTIPS_DEGREES : 0);
  return [
    {
      ...hand,
      bearsWeight: true,
      plant: { kind: 'palm', side, heading, raise, roll: 0, standing: false, kneeOffset: 0 },
    },
  ];
}

export function getPlantRotation({ kind, heading, raise, roll }: PlantOrientation): Quaternion {
  return kind === 'sole'
    ? createRotation(Y, heading).multiply(createRotation(Z, roll)).multiply(createRotation(X, raise))
    : createRotation(Y, heading + Math.PI).multiply(createRotation(X, Math.PI / 2 - raise));
}

/** Returns the offset from a plant's anchor to its ankle or wrist. */
export function getJointOffset(plant: PlantOrientation): Vector3 {
  const { ball } = PROPORTIONS;
  const rotation = getPlantRotation(plant);
  if (plant.kind === 'palm')
    return new Vector3(0, HAND.length, 0).applyQuaternion(rotation).addScaledVector(Y, HAND.radius);
  if (plant.raise >= 0)
    return new Vector3(0, ball.down, -ball.forward).applyQuaternion(rotation).addScaledVector(Y, ball.radius);
  const heel = new Vector3(0, HEEL.radius, -ball.forward - HEEL.back).applyAxisAngle(Y, plant.heading);
  return new Vector3(0, HEEL.down, HEEL.back).applyQuaternion(rotation).add(heel);
}

/** Returns the point of the floor under the contact in `body`. */
export function getContactPoint({ getLink, plant }: Contact, body: Body): Vector3 {
  const joint = getLink(body).position.clone();
  return (plant ? joint.sub(getJointOffset(plant)) : joint).setY(0);
}

export function findContact(contacts: Contact[], { part }: Pick<Contact, 'part'>): Contact | undefined {
  return contacts.find((contact) => contact.part === part);
}

/** The spine shortens as it curls, so only one part of the trunk can be anchored. */
export function keepOneTrunkAnchor(contacts: Contact[]): Contact[] {
  const pinned = contacts.find(({ limb, anchor }) => limb === 'trunk' && anchor);
  return contacts.map((contact) =>
    contact.limb === 'trunk' && contact !== pinned ? { ...contact, anchor: undefined } : contact,
  );
}

export function computeCentroid(points: Vector3[]): Vector3 {
  return points.reduce((sum, point) => sum.addScaledVector(point, 1 / points.length), new Vector3());
}
