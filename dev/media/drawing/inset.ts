import { MathUtils, Vector2, Vector3 } from 'three';
import type { Shot } from '../dancer/performance';
import type { LegBones, Skeleton } from '../dancer/skeleton';
import { createCamera, getViewRotation } from './camera';
import { type Picture, markDirty } from './raster/picture';
import { mixColours, type Size, FULL_WEIGHT } from './raster/pixels';

/** A circle in the picture, in pixels. */
export interface Disc {
  centre: Vector2;
  radius: number;
}

const RADIUS_SHARE = 0.19;
const GAP_SHARE = 0.02;
const RING_SHARE = 0.03;
/** Shares of the picture's height, best first. None is in a top corner, where the player has its controls. */
const HEIGHTS = [0.66, 0.74, 0.58, 0.5, 0.42, 0.34, 0.28, 1];
const METRES_ACROSS = 0.4;
/** Feet up to this far apart are both shown. Beyond it the close-up goes with the working one. */
const BOTH_FEET_METRES = 0.24;
const CHANGE_OVER_METRES = 0.1;
const WHITE = -1;

/** The best place at either side that covers none of the dancer, if there is one. */
export function placeInset(dancer: Disc[], { width, height }: Size): Disc | undefined {
  const radius = Math.round(Math.min(width, height) * RADIUS_SHARE);
  const edge = radius + width * GAP_SHARE;
  const centre = HEIGHTS.map((share) => MathUtils.clamp(share * height, edge, height - edge))
    .flatMap((y) => [width - edge, edge].map((x) => new Vector2(x, y).round()))
    .find((place) => dancer.every((part) => part.centre.distanceTo(place) > part.radius + radius));
  return centre && { centre, radius };
}

function distanceFromUnder({ pelvis }: Skeleton, { toes }: LegBones) {
  return toes.position.distanceTo(pelvis.position.clone().setY(0));
}

/** Follows the feet at a steady magnification. It depends on the pose alone, so a repeated passage joins up. */
export function closeUpCamera({ skeleton, view }: Shot, radius: number) {
  const { left, right } = skeleton.legs;
  const seen = ({ foot, toes }: LegBones) =>
    new Vector3().lerpVectors(foot.position, toes.position, 0.6).applyMatrix4(getViewRotation(view));
  const [leftFoot, rightFoot] = [seen(left), seen(right)];
  const lead = distanceFromUnder(skeleton, right) - distanceFromUnder(skeleton, left);
  const apartness = Math.max(0, 1 - BOTH_FEET_METRES / leftFoot.distanceTo(rightFoot));
  const share = MathUtils.lerp(0.5, MathUtils.smoothstep(lead, 0, CHANGE_OVER_METRES), Math.min(1, 2 * apartness));
  const scale = (2 * radius) / METRES_ACROSS;
  const focus = leftFoot.lerp(rightFoot, share).multiplyScalar(scale);
  return createCamera(view, new Vector2(radius - focus.x, radius + focus.y), scale);
}

/** For each pixel of a square, how much of it lies within `radius` of the centre. */
function maskOf(side: number, radius: number) {
  const centre = (side - 1) / 2;
  return Uint16Array.from({ length: side * side }, (_, pixel) => {
    const distance = Math.hypot((pixel % side) - centre, Math.floor(pixel / side) - centre);
    return MathUtils.clamp(radius - distance, 0, 1) * FULL_WEIGHT;
  });
}

/** Returns a function that sets a square close-up into a picture, as a disc in a white ring. */
export function createPorthole({ centre, radius }: Disc) {
  const side = 2 * radius;
  const [left, top] = [centre.x - radius, centre.y - radius];
  const ring = maskOf(side, radius);
  const glass = maskOf(side, radius * (1 - RING_SHARE));
  return (picture: Picture, closeUp: Int32Array) => {
    const { data, width } = picture;
    markDirty(picture, left, left + side, top, top + side);
    for (let row = 0; row < side; row++) {
      let target = ((top + row) * width + left) | 0;
      for (let pixel = row * side; pixel < (row + 1) * side; pixel++, target++) {
        const seen = closeUp[pixel] ?? 0;
        const clearness = glass[pixel] ?? 0;
        data[target] =
          clearness === FULL_WEIGHT
            ? seen
            : mixColours(data[target] ?? 0, mixColours(WHITE, seen, clearness), ring[pixel] ?? 0);
      }
    }
  };
}
