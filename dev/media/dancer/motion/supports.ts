import { MathUtils, type Vector3 } from 'three';
import { Y } from '../body/geometry';
import { getJointOffset, computeCentroid, findContact, keepOneTrunkAnchor, type Contact } from '../solver/contacts';
import { getRootPosition, type Posture } from '../solver/posture';

/** A contact that moves further than this, in metres, is lifted. */
const MIN_STEP_DISTANCE = 0.04;

/** Returns each contact that both postures have, as a pair of its two states. */
function getSharedContacts(from: Posture, to: Posture): [Contact, Contact][] {
  return to.contacts.flatMap((after): [Contact, Contact][] => {
    const before = findContact(from.contacts, after);
    return before ? [[before, after]] : [];
  });
}

/** Returns 0 for a foot that only pivots on its ball or heel. */
function getContactDisplacement(before: Contact, after: Contact): number {
  if (!before.anchor || !after.anchor) return 0;
  const displacement = after.anchor.clone().sub(before.anchor);
  const anchorDistance = displacement.length();
  if (!before.plant || !after.plant) return anchorDistance;
  displacement.add(getJointOffset({ ...after.plant, raise: 0 })).sub(getJointOffset({ ...before.plant, raise: 0 }));
  return Math.min(anchorDistance, displacement.length());
}

/** Returns the soles and palms that are lifted between the postures. */
export function getSteppingContacts(from: Posture, to: Posture): Contact[] {
  if (from.facing !== to.facing && !to.key.steps) return [];
  return getSharedContacts(from, to)
    .filter(([before, after]) => after.plant && getContactDisplacement(before, after) > MIN_STEP_DISTANCE)
    .map(([, after]) => after)
    .filter(({ limb }) => !to.key.slides?.some((sliding) => sliding === limb));
}

/** Returns the contacts that stay on the floor between the postures. */
export function interpolateContacts(from: Posture, to: Posture, progress: number): Contact[] {
  const stepping = getSteppingContacts(from, to);
  const blended = getSharedContacts(from, to)
    .filter(([, after]) => !stepping.includes(after))
    .map(([before, after]): Contact => ({
      ...after,
      bearsWeight: before.bearsWeight && after.bearsWeight,
      anchor: before.anchor && after.anchor && interpolatePosition(before.anchor, after.anchor, from, to, progress),
      plant: before.plant &&
        after.plant && {
          ...after.plant,
          heading: MathUtils.lerp(before.plant.heading, after.plant.heading, progress),
          raise: MathUtils.lerp(before.plant.raise, after.plant.raise, progress),
          roll: MathUtils.lerp(before.plant.roll, after.plant.roll, progress),
          kneeOffset: MathUtils.lerp(before.plant.kneeOffset, after.plant.kneeOffset, progress),
          standing: before.plant.standing && after.plant.standing,
        },
    }));
  return keepOneTrunkAnchor(blended);
}

/** Interpolates from `start` to `end`. In a turn the path is an arc round her contacts. */
export function interpolatePosition(
  start: Vector3,
  end: Vector3,
  from: Posture,
  to: Posture,
  progress: number,
): Vector3 {
  const turn = to.facing - from.facing;
  if (turn === 0) return start.clone().lerp(end, progress);
  const stepping = getSteppingContacts(from, to);
  const anchors = getSharedContacts(from, to).flatMap(([{ anchor }, after]) =>
    anchor && after.anchor && !stepping.includes(after) ? anchor : [],
  );
  const pivot = anchors.length > 0 ? computeCentroid(anchors) : getRootPosition(from);
  const unturned = end.clone().sub(pivot).applyAxisAngle(Y, -turn);
  return start
    .clone()
    .sub(pivot)
    .lerp(unturned, progress)
    .applyAxisAngle(Y, turn * progress)
    .add(pivot);
}
