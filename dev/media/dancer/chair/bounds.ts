import { Box3, Matrix4, Ray, Vector3 } from 'three';
import type { BodySphere } from '../body/volume';
import type { View } from '../performance';
import { CHAIR_DIMENSIONS, type Chair } from '../skeleton';
import { getLineOfSight } from '../views';

const { width, seatDepth, seatHeight, railRadius } = CHAIR_DIMENSIONS;
const SEAT_THICKNESS = 0.04;
const LEG_THICKNESS = 0.03;
/** The chair may cover a thigh above this height, in metres. */
const MAX_VISIBLE_THIGH_HEIGHT = 0.65;

/** Returns the chair's parts as boxes in its own frame, whose origin is the centre of the top rail. */
function getBoxes({ position }: Chair) {
  const floor = -position.y;
  const seatTop = floor + seatHeight;
  const base = new Box3(new Vector3(-width / 2, floor, -railRadius), new Vector3(width / 2, seatTop, seatDepth));
  const back = new Box3(base.min.clone().setY(seatTop), new Vector3(width / 2, railRadius, railRadius));
  const seat = new Box3(base.min.clone().setY(seatTop - SEAT_THICKNESS), base.max);
  const legs = [base.min.x, base.max.x - LEG_THICKNESS].flatMap((x) =>
    [base.min.z, base.max.z - LEG_THICKNESS].map(
      (z) => new Box3(new Vector3(x, floor, z), new Vector3(x + LEG_THICKNESS, seatTop, z + LEG_THICKNESS)),
    ),
  );
  return { base, back, seat, legs };
}

/** Returns a function that measures how deep a sphere is inside the chair, grown by `margin` metres. Outside it is 0. */
export function createPenetrationTest(chair: Chair, margin = 0): (sphere: BodySphere) => number {
  const { base, back, seat, legs } = getBoxes(chair);
  const parts = [back, seat, ...legs];
  const bounds = base.clone().union(back);
  const worldToLocal = getWorldToLocal(chair);
  const point = new Vector3();
  return ({ centre, radius }) => {
    point.copy(centre).applyMatrix4(worldToLocal);
    if (bounds.distanceToPoint(point) >= radius + margin) return 0;
    return Math.max(0, ...parts.map((box) => radius + margin - box.distanceToPoint(point)));
  };
}

/**
 * Returns a predicate for the leg and foot spheres whose centre is behind the chair, grown by `margin` metres, from
 * `view`. The chair counts as solid, since a leg seen between its legs is hard to read. A foot under the seat is visible.
 */
export function createOcclusionTest(chair: Chair, view: View, margin = 0): (sphere: BodySphere) => boolean {
  const { base, back } = getBoxes(chair);
  const occluders = [base, back].map((box) => box.clone().expandByScalar(margin));
  const worldToLocal = getWorldToLocal(chair);
  const ray = new Ray(new Vector3(), getLineOfSight(view).transformDirection(worldToLocal));
  return (sphere) => {
    if (!mustBeVisible(sphere)) return false;
    ray.origin.copy(sphere.centre).applyMatrix4(worldToLocal);
    return !base.containsPoint(ray.origin) && occluders.some((box) => ray.intersectsBox(box));
  };
}

function getWorldToLocal({ position, rotation }: Chair): Matrix4 {
  return new Matrix4().makeRotationFromQuaternion(rotation).setPosition(position).invert();
}

function mustBeVisible({ region, centre }: BodySphere): boolean {
  return region === 'foot' || region === 'shin' || (region === 'thigh' && centre.y < MAX_VISIBLE_THIGH_HEIGHT);
}
