import { Vector3 } from 'three';
import type { Body } from '../body/body';
import { SIDES, toWorldPoint } from '../body/geometry';

/** Points all over the body, relative to the floor under the pelvis. */
export type Shape = Vector3[];

/** In metres. */
export const SAME_SHAPE_TOLERANCE = 0.025;

/** The points lie beyond the toes, fingers and nose, so that a small rotation of those parts counts. */
export function computeShape({ pelvis, chest, head, legs, arms }: Body, isMirrored = false): Shape {
  const limbs = (isMirrored ? SIDES.toReversed() : SIDES).flatMap((side) => [
    legs[side].shin.position,
    legs[side].foot.position,
    toWorldPoint(legs[side].toes, 0, 0, 0.12),
    arms[side].upperArm.position,
    arms[side].forearm.position,
    toWorldPoint(arms[side].hand, 0, -0.15, 0.03 * (1 + arms[side].fingerCurl)),
  ]);
  const scale = new Vector3(isMirrored ? -1 : 1, 1, 1);
  const origin = pelvis.position.clone().setY(0);
  return [...limbs, toWorldPoint(pelvis, 0, 0, 0.2), chest.position, toWorldPoint(head, 0, 0.1, 0.15)].map((point) =>
    point.clone().sub(origin).multiply(scale),
  );
}

/** The greatest distance between corresponding points, in metres. */
export function getShapeDistance(first: Shape, second: Shape): number {
  return Math.max(...first.map((point, index) => second[index]?.distanceTo(point) ?? Infinity));
}

export function isSameShape(first: Shape, second: Shape | undefined): boolean {
  return first.every((point, index) => (second?.[index]?.distanceTo(point) ?? Infinity) < SAME_SHAPE_TOLERANCE);
}
