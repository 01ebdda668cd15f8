import { MathUtils, type Vector3 } from 'three';
import { Y } from '../body/geometry';
import { jointOffsetOf, middleOf, sameContact, withOneTrunkPin, type Contact } from '../solver/contacts';
import { placeOf, type Posture } from '../solver/posture';

/** A support that has further than this to go is picked up. */
export const SHORTEST_STEP = 0.04;

/** The contacts that last from one posture to the next, each as it is at both ends. */
export function lastingContacts(from: Posture, to: Posture): [Contact, Contact][] {
  return to.contacts.flatMap((after): [Contact, Contact][] => {
    const before = sameContact(from.contacts, after);
    return before ? [[before, after]] : [];
  });
}

/** How far a support moves. A foot that only pivots, on its ball or its heel, does not. */
export function distanceMoved(before: Contact, after: Contact): number {
  if (!before.spot || !after.spot) return 0;
  const moved = after.spot.clone().sub(before.spot);
  const atSpot = moved.length();
  if (!before.print || !after.print) return atSpot;
  moved.add(jointOffsetOf({ ...after.print, raise: 0 })).sub(jointOffsetOf({ ...before.print, raise: 0 }));
  return Math.min(atSpot, moved.length());
}

/** The soles and palms that are lifted on the way. */
export function steppingContacts(from: Posture, to: Posture): Contact[] {
  if (from.facing !== to.facing && !to.key.steps) return [];
  return lastingContacts(from, to)
    .filter(([before, after]) => after.print && distanceMoved(before, after) > SHORTEST_STEP)
    .map(([, after]) => after)
    .filter(({ limb }) => !to.key.slides?.some((sliding) => sliding === limb));
}

/** What stays on the floor on the way between two postures, and where. */
export function contactsBetween(from: Posture, to: Posture, progress: number): Contact[] {
  const stepping = steppingContacts(from, to);
  const blended = lastingContacts(from, to)
    .filter(([, after]) => !stepping.includes(after))
    .map(([before, after]) => ({
      ...after,
      bearsWeight: before.bearsWeight && after.bearsWeight,
      spot: before.spot && after.spot && carry(before.spot, after.spot, from, to, progress),
      print: before.print &&
        after.print && {
          ...after.print,
          heading: MathUtils.lerp(before.print.heading, after.print.heading, progress),
          raise: MathUtils.lerp(before.print.raise, after.print.raise, progress),
          standing: before.print.standing && after.print.standing,
        },
    }));
  return withOneTrunkPin(blended);
}

/** Moves a point between two postures. In a turn it circles her supports instead of cutting across. */
export function carry(start: Vector3, end: Vector3, from: Posture, to: Posture, progress: number): Vector3 {
  const turn = to.facing - from.facing;
  if (turn === 0) return start.clone().lerp(end, progress);
  const stepping = steppingContacts(from, to);
  const spots = lastingContacts(from, to).flatMap(([{ spot }, after]) =>
    spot && after.spot && !stepping.includes(after) ? spot : [],
  );
  const pivot = spots.length > 0 ? middleOf(spots) : placeOf(from);
  const unturned = end.clone().sub(pivot).applyAxisAngle(Y, -turn);
  return start
    .clone()
    .sub(pivot)
    .lerp(unturned, progress)
    .applyAxisAngle(Y, turn * progress)
    .add(pivot);
}
