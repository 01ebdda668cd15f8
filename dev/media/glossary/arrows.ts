import { MathUtils, QuadraticBezierCurve3, Vector3 } from 'three';

/** In metres from the floor under the pelvis. */
type Offset = [right: number, up: number, forward: number];
/** In metres. */
type Radii = [right: number, forward: number];
/** An arrow's points, from tail to head. */
export type ArrowPath = Offset[];

const SEGMENT_COUNT = 32;

/** Straight segments through `offsets`. */
export function createLine(...offsets: Offset[]): ArrowPath {
  return offsets;
}

/** A quadratic Bézier curve. */
export function createBezier(from: Offset, control: Offset, to: Offset): ArrowPath {
  const curve = new QuadraticBezierCurve3(new Vector3(...from), new Vector3(...control), new Vector3(...to));
  return curve.getPoints(SEGMENT_COUNT).map((point) => point.toArray());
}

function createEllipticalArc(centre: Offset, radii: Radii, fromDegrees: number, toDegrees: number): ArrowPath {
  const [right, up, forward] = centre;
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index): Offset => {
    const angle = MathUtils.degToRad(MathUtils.lerp(fromDegrees, toDegrees, index / SEGMENT_COUNT));
    return [right + radii[0] * Math.sin(angle), up, forward + radii[1] * Math.cos(angle)];
  });
}

/** A horizontal arc around the dancer. 0 degrees is in front of her and 90 to the right. */
export function createArc(fromDegrees: number, toDegrees: number, radiusMetres: number, heightMetres = 0): ArrowPath {
  return createEllipticalArc([0, heightMetres, 0], [radiusMetres, radiusMetres], fromDegrees, toDegrees);
}

/** A horizontal ellipse around `centre`, with a gap for the arrowhead. */
export function createOval(centre: Offset, ...radii: Radii): ArrowPath {
  return createEllipticalArc(centre, radii, -280, -10);
}
