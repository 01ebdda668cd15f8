import { Box3, Ray, Vector3 } from 'three';
import { radians, toLocalDirection, toLocalPoint } from '../body/geometry';
import type { BodySphere } from '../body/volume';
import type { View } from '../performance';
import { CHAIR_DIMENSIONS, type Chair } from '../skeleton';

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

/** Returns a function that measures how deep a sphere is inside the chair. A negative depth is clearance. */
export function createPenetrationTest(chair: Chair): (sphere: BodySphere) => number {
  const { back, seat, legs } = getBoxes(chair);
  const parts = [back, seat, ...legs];
  return ({ centre, radius }) => {
    const point = toLocalPoint(chair, centre);
    return radius - parts.reduce((nearest, box) => Math.min(nearest, box.distanceToPoint(point)), Infinity);
  };
}

/**
 * Returns a predicate for the leg and foot spheres whose centre is behind the chair, grown by `margin` metres, from
 * `view`. The chair counts as solid, since a leg seen between its legs is hard to read.
 */
export function createOcclusionTest(chair: Chair, view: View, margin = 0): (sphere: BodySphere) => boolean {
  const { base, back } = getBoxes(chair);
  const occluders = [base, back].map((box) => box.expandByScalar(margin));
  const toCamera = new Vector3().setFromSphericalCoords(1, radians(90 - view.pitch), -radians(view.yaw));
  const direction = toLocalDirection(chair, toCamera);
  return (sphere) => {
    if (!mustBeVisible(sphere)) return false;
    const ray = new Ray(toLocalPoint(chair, sphere.centre), direction);
    return !base.containsPoint(ray.origin) && occluders.some((box) => ray.intersectsBox(box));
  };
}

function mustBeVisible({ region, centre }: BodySphere): boolean {
  return region === 'foot' || region === 'shin' || (region === 'thigh' && centre.y < MAX_VISIBLE_THIGH_HEIGHT);
}
