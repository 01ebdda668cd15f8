import { MathUtils, QuadraticBezierCurve3, Vector3 } from 'three';
import type { Skeleton } from '../dancer/skeleton';

/** Returns an arrow's points in world coordinates, from tail to head. */
export type ArrowPath = (skeleton: Skeleton) => Vector3[];

/** In metres from the floor under the pelvis. */
type Offset = [right: number, up: number, forward: number];

const SEGMENT_COUNT = 32;

/** Straight segments through `offsets`. */
export function createLine(...offsets: Offset[]): ArrowPath {
  return ({ pelvis }) => {
    const origin = pelvis.position.clone().setY(0);
    return offsets.map((offset) => new Vector3(...offset).add(origin));
  };
}

/** A quadratic Bézier curve. */
export function createBezier(from: Offset, control: Offset, to: Offset): ArrowPath {
  const curve = new QuadraticBezierCurve3(new Vector3(...from), new Vector3(...control), new Vector3(...to));
  return createLine(...curve.getPoints(SEGMENT_COUNT).map((point) => point.toArray()));
}

/** A horizontal arc around the dancer. 0 degrees is in front of her and 90 to the right. */
export function createArc(fromDegrees: number, toDegrees: number, radiusMetres: number, heightMetres = 0): ArrowPath {
  const offsets = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index): Offset => {
    const angle = MathUtils.degToRad(MathUtils.lerp(fromDegrees, toDegrees, index / SEGMENT_COUNT));
    return [radiusMetres * Math.sin(angle), heightMetres, radiusMetres * Math.cos(angle)];
  });
  return createLine(...offsets);
}
