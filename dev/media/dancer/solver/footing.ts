import { Vector3 } from 'three';
import type { Key } from '../../../../content/movement/movement';
import type { Pose } from '../../../../content/movement/pose';
import { SIGN, Y } from '../body/geometry';
import { PROPORTIONS } from '../skeleton';
import { computeCentroid, findContact, keepOneTrunkAnchor, type Contact, type Plant } from './contacts';

/** Where she is on the floor. */
export interface Footing {
  /** The point that stances are measured from. */
  origin: Vector3;
  facing: number;
  contacts: Contact[];
}

/** On a flat foot her weight falls this far behind the ball. */
const ARCH_BEHIND_BALL = 0.09;
const HEEL_CLEAR_RADIANS = 0.35;

/**
 * Pins a key's contacts. What was already bearing weight stays where it was, and a stance is laid out around the foot
 * that stays, so steps travel without anyone writing coordinates.
 */
export function computeFooting(key: Key, contacts: Contact[], facing: number, before: Footing | undefined): Footing {
  const moving = [...(key.steps ?? []), ...(key.slides ?? [])];
  const staying = contacts.filter(({ limb, bearsWeight }) => bearsWeight && !moving.some((moved) => moved === limb));
  const origin = before ? originOf(key, staying, facing, before) : new Vector3();
  const pinned = contacts.map((contact) => {
    const { plant } = contact;
    if (plant?.standing) return { ...contact, anchor: ballInStance(key.pose, plant, facing).add(origin) };
    return staying.includes(contact)
      ? { ...contact, anchor: findContact(before?.contacts ?? [], contact)?.anchor }
      : contact;
  });
  return { origin, facing, contacts: keepOneTrunkAnchor(pinned) };
}

function originOf({ pose, travel }: Key, staying: Contact[], facing: number, before: Footing): Vector3 {
  const isTurning = facing !== before.facing;
  const origins = staying.flatMap((contact) => {
    const { plant } = contact;
    const earlier = findContact(before.contacts, contact);
    if (!plant?.standing || !earlier?.anchor || !earlier.plant) return [];
    const origin = earlier.anchor.clone().sub(ballInStance(pose, plant, facing));
    // She turns on the balls of her feet, but turns them out on the heels.
    return isTurning ? origin : origin.add(alongFoot(plant)).sub(alongFoot(earlier.plant));
  });
  const [supporting] = origins;
  if (supporting) return isTurning ? computeCentroid(origins) : supporting;
  return new Vector3(travel?.right ?? 0, 0, travel?.forward ?? 0).applyAxisAngle(Y, facing).add(before.origin);
}

function alongFoot({ heading }: Plant, distance: number = PROPORTIONS.ball.forward): Vector3 {
  return new Vector3(0, 0, distance).applyAxisAngle(Y, heading);
}

function ballInStance(pose: Pose, plant: Plant, facing: number): Vector3 {
  const { out = 0, forward = 0 } = pose[`${plant.side}Leg`].stance ?? {};
  return new Vector3(SIGN[plant.side] * out, 0, forward).applyAxisAngle(Y, facing).add(alongFoot(plant));
}

/** The point that she balances over, when it is her feet that carry her. */
export function getBalancePoint({ lying, on, weightOnRight = 0.5 }: Pose, contacts: Contact[]): Vector3 | undefined {
  if (lying || on?.length || contacts.some(({ part }) => part.endsWith('Knee'))) return undefined;
  const [right, left] = (['rightFoot', 'leftFoot'] as const).map((part) => {
    const { plant, anchor } = findContact(contacts, { part }) ?? {};
    if (!plant?.standing || !anchor) return undefined;
    const flatness = Math.min(1.5, Math.max(0, 1 - plant.raise / HEEL_CLEAR_RADIANS));
    return alongFoot(plant, -ARCH_BEHIND_BALL * flatness).add(anchor);
  });
  return right && left ? left.lerp(right, weightOnRight) : (right ?? left);
}
