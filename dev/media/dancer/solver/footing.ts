import { MathUtils, Vector3 } from 'three';
import type { Key } from '../../../../content/movement/movement';
import type { Pose } from '../../../../content/movement/pose';
import { SIDES, SIGN, Y } from '../body/geometry';
import { PROPORTIONS } from '../skeleton';
import { computeCentroid, findContact, keepOneTrunkAnchor, type Contact, type Plant } from './contacts';

/** Her position and direction on the floor. */
export interface Footing {
  /** The point that stances are measured from. */
  origin: Vector3;
  facing: number;
  contacts: Contact[];
}

/** The pelvis is over `point`, unless that puts her centre of mass more than `maxMassOffset` metres from it. */
export interface Balance {
  point: Vector3;
  maxMassOffset: number;
}

/** In metres, whatever the turnout: how far her plumb line is in front of a flat foot's ankle or a raised foot's ball. */
const PLUMB_LINE_FORWARD = { ankle: 0.05, ball: 0.018 };
/** With the heel raised by this angle, in radians, all her weight is on the ball of the foot. */
const BALL_SUPPORT_RAISE = 0.35;
/**
 * In metres. Counterweighting the working leg with the pelvis would slant the supporting leg away from it, so on one
 * leg the pelvis stays over the inner edge of the foot and the centre of mass may move.
 */
const ONE_LEG = { inward: 0.015, maxMassOffset: 0.045 };
/** In metres. It keeps the pelvis over the heels in a plié, whereas in parallel she sits back. */
const TURNED_OUT_MASS_OFFSET = 0.025;

/**
 * Anchors a key's contacts. A contact that already bore weight keeps its anchor, and a stance is laid out round the
 * foot that stays, so steps travel without written coordinates.
 */
export function computeFooting(key: Key, contacts: Contact[], facing: number, previous: Footing | undefined): Footing {
  const movingLimbs: string[] = [...(key.steps ?? []), ...(key.slides ?? [])];
  const stationary = contacts.filter(({ limb, bearsWeight }) => bearsWeight && !movingLimbs.includes(limb));
  const origin = previous ? computeOrigin(key, stationary, facing, previous) : new Vector3();
  const anchored = contacts.map((contact): Contact => {
    const { plant } = contact;
    if (plant?.standing) return { ...contact, anchor: getBallOffset(key.pose, plant, facing).add(origin) };
    return stationary.includes(contact)
      ? { ...contact, anchor: findContact(previous?.contacts ?? [], contact)?.anchor }
      : contact;
  });
  return { origin, facing, contacts: keepOneTrunkAnchor(anchored) };
}

function computeOrigin({ pose, travel }: Key, stationary: Contact[], facing: number, previous: Footing): Vector3 {
  const isTurning = facing !== previous.facing;
  const origins = stationary.flatMap((contact) => {
    const { plant } = contact;
    const earlier = findContact(previous.contacts, contact);
    if (!plant?.standing || !earlier?.anchor || !earlier.plant) return [];
    const origin = earlier.anchor.clone().sub(getBallOffset(pose, plant, facing));
    // A turn pivots on the ball of the foot, and a change of turnout on the heel.
    return isTurning ? origin : origin.add(getAnkleToBall(plant)).sub(getAnkleToBall(earlier.plant));
  });
  const [supporting] = origins;
  if (supporting) return isTurning ? computeCentroid(origins) : supporting;
  return new Vector3(travel?.right ?? 0, 0, travel?.forward ?? 0).applyAxisAngle(Y, facing).add(previous.origin);
}

function getAnkleToBall({ heading }: Plant): Vector3 {
  return new Vector3(0, 0, PROPORTIONS.ball.forward).applyAxisAngle(Y, heading);
}

/** Returns the ball of a standing foot relative to the footing's origin. */
function getBallOffset(pose: Pose, plant: Plant, facing: number): Vector3 {
  const { out = 0, forward = 0 } = pose[`${plant.side}Leg`].stance ?? {};
  return new Vector3(SIGN[plant.side] * out, 0, forward).applyAxisAngle(Y, facing).add(getAnkleToBall(plant));
}

/** Returns undefined unless her feet carry her. */
export function computeBalance(
  { lying, on, rightLeg, weightOnRight = 0.5 }: Pose,
  { contacts, facing }: Footing,
): Balance | undefined {
  if (lying || on?.length || contacts.some(({ part }) => part.endsWith('Knee'))) return undefined;
  const [right, left] = SIDES.map((side) => {
    const { plant, anchor } = findContact(contacts, { part: `${side}Foot` }) ?? {};
    if (!plant?.standing || !anchor) return undefined;
    // Above 1 when the forefoot is lifted, which moves her weight towards the heel.
    const flatness = MathUtils.clamp(1 - plant.raise / BALL_SUPPORT_RAISE, 0, 1.8);
    const forward = MathUtils.lerp(PLUMB_LINE_FORWARD.ball, PLUMB_LINE_FORWARD.ankle, flatness);
    return new Vector3(0, 0, forward)
      .applyAxisAngle(Y, facing)
      .add(anchor)
      .addScaledVector(getAnkleToBall(plant), -flatness);
  });
  if (right && left)
    return {
      point: left.lerp(right, weightOnRight),
      maxMassOffset: rightLeg.turnout === 'ballet' ? TURNED_OUT_MASS_OFFSET : 0,
    };
  const inward = new Vector3(right ? -ONE_LEG.inward : ONE_LEG.inward, 0, 0).applyAxisAngle(Y, facing);
  const point = (right ?? left)?.add(inward);
  return point && { point, maxMassOffset: ONE_LEG.maxMassOffset };
}
