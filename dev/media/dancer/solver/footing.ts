import { Vector3 } from 'three';
import type { Key } from '../../../../content/movement/movement';
import type { Pose } from '../../../../content/movement/pose';
import { SIGN, Y } from '../body/geometry';
import { PROPORTIONS } from '../skeleton';
import { middleOf, sameContact, withOneTrunkPin, type Contact, type Print } from './contacts';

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
export function footingOf(key: Key, contacts: Contact[], facing: number, before: Footing | undefined): Footing {
  const moving = [...(key.steps ?? []), ...(key.slides ?? [])];
  const staying = contacts.filter(({ limb, bearsWeight }) => bearsWeight && !moving.some((moved) => moved === limb));
  const origin = before ? originOf(key, staying, facing, before) : new Vector3();
  const pinned = contacts.map((contact) => {
    const { print } = contact;
    if (print?.standing) return { ...contact, spot: ballInStance(key.pose, print, facing).add(origin) };
    return staying.includes(contact)
      ? { ...contact, spot: sameContact(before?.contacts ?? [], contact)?.spot }
      : contact;
  });
  return { origin, facing, contacts: withOneTrunkPin(pinned) };
}

function originOf({ pose, travel }: Key, staying: Contact[], facing: number, before: Footing): Vector3 {
  const isTurning = facing !== before.facing;
  const origins = staying.flatMap((contact) => {
    const { print } = contact;
    const earlier = sameContact(before.contacts, contact);
    if (!print?.standing || !earlier?.spot || !earlier.print) return [];
    const origin = earlier.spot.clone().sub(ballInStance(pose, print, facing));
    // She turns on the balls of her feet, but turns them out on the heels.
    return isTurning ? origin : origin.add(alongFoot(print)).sub(alongFoot(earlier.print));
  });
  const [supporting] = origins;
  if (supporting) return isTurning ? middleOf(origins) : supporting;
  return new Vector3(travel?.right ?? 0, 0, travel?.forward ?? 0).applyAxisAngle(Y, facing).add(before.origin);
}

function alongFoot({ heading }: Print, distance: number = PROPORTIONS.ball.forward): Vector3 {
  return new Vector3(0, 0, distance).applyAxisAngle(Y, heading);
}

function ballInStance(pose: Pose, print: Print, facing: number): Vector3 {
  const { out = 0, forward = 0 } = pose[`${print.side}Leg`].stance ?? {};
  return new Vector3(SIGN[print.side] * out, 0, forward).applyAxisAngle(Y, facing).add(alongFoot(print));
}

/** The point that she balances over, when it is her feet that carry her. */
export function balancePointOf({ lying, on, weightOnRight = 0.5 }: Pose, contacts: Contact[]): Vector3 | undefined {
  if (lying || on?.length || contacts.some(({ part }) => part.endsWith('Knee'))) return undefined;
  const [right, left] = (['rightFoot', 'leftFoot'] as const).map((part) => {
    const { print, spot } = sameContact(contacts, { part }) ?? {};
    if (!print?.standing || !spot) return undefined;
    const flatness = Math.min(1.5, Math.max(0, 1 - print.raise / HEEL_CLEAR_RADIANS));
    return alongFoot(print, -ARCH_BEHIND_BALL * flatness).add(spot);
  });
  return right && left ? left.lerp(right, weightOnRight) : (right ?? left);
}
