import { CubicInterpolant, MathUtils, Matrix3, Matrix4, Vector3 } from 'three';
import type { Bone } from '../../dancer/skeleton';
import type { Fabric } from './fabric';
import { Surface, Vertex } from './surface';

/** An elliptical cross-section of a body part, `along` its y axis and set `forward` on its z axis, in metres. */
export type Section = readonly [along: number, halfWidth: number, halfDepth: number, forward: number];

export interface Shape {
  /** From the lowest up. Both ends are rounded off. */
  sections: Section[];
  /** Rings from one section to the next. */
  steps: number;
  /** Facets round each ring. */
  sides: number;
  /** How far a point blends into the part that it joins. */
  blendAt?: (point: Vector3) => number;
}

/** Where a ring's centre lies and how it is turned. */
export interface RingPose extends Bone {
  scale?: Vector3;
}

const CAP_ANGLES = [30, 60, 89.9].map(MathUtils.degToRad);
const UNSCALED = new Vector3(1, 1, 1);
const placement = new Matrix4();
const turn = new Matrix3();

function smoothed({ sections, steps }: Shape) {
  const alongs = sections.map(([along]) => along);
  const curve = new CubicInterpolant(Float64Array.from(alongs), Float64Array.from(sections.flat()), 4);
  return alongs
    .flatMap((from, index) => {
      const to = alongs[index + 1];
      return to === undefined
        ? [from]
        : Array.from({ length: steps }, (_, step) => MathUtils.lerp(from, to, step / steps));
    })
    .map((along): Section => {
      const [, halfWidth = 0, halfDepth = 0, forward = 0] = curve.evaluate(along);
      return [along, halfWidth, halfDepth, forward];
    });
}

function capOf([along, halfWidth, halfDepth, forward]: Section, direction: 1 | -1) {
  return CAP_ANGLES.map((angle): Section => [
    along + direction * Math.min(halfWidth, halfDepth) * Math.sin(angle),
    halfWidth * Math.cos(angle),
    halfDepth * Math.cos(angle),
    forward,
  ]);
}

function pointOn([along, halfWidth, halfDepth, forward]: Section, degrees: number) {
  const angle = MathUtils.degToRad(degrees);
  return new Vector3(halfWidth * Math.sin(angle), along, forward + halfDepth * Math.cos(angle));
}

export function anglesRound(sides: number) {
  return Array.from({ length: sides + 1 }, (_, side) => (side / sides) * 360 - 180);
}

/** A body part: a skin stretched over cross-sections, each of which follows the skeleton on its own. */
export class Loft {
  readonly surface: Surface;
  readonly rings: { along: number; points: { rest: Vector3; restNormal: Vector3; vertex: Vertex }[] }[];

  constructor(shape: Shape, fabric: Fabric) {
    const body = smoothed(shape);
    const sections = [
      ...body.slice(0, 1).flatMap((first) => capOf(first, -1).reverse()),
      ...body,
      ...body.slice(-1).flatMap((last) => capOf(last, 1)),
    ];
    this.rings = sections.map((section, row) => ({
      along: section[0],
      points: anglesRound(shape.sides).map((degrees) => {
        const round = pointOn(section, degrees + 1).sub(pointOn(section, degrees - 1));
        const up = pointOn(sections[row + 1] ?? section, degrees).sub(pointOn(sections[row - 1] ?? section, degrees));
        return {
          rest: pointOn(section, degrees).setY(0),
          restNormal: round.cross(up).normalize(),
          vertex: new Vertex(fabric, [degrees, section[0]], shape.blendAt?.(pointOn(section, degrees))),
        };
      }),
    }));
    this.surface = new Surface(
      this.rings.map(({ points }) => points.map(({ vertex }) => vertex)),
      fabric,
    );
  }

  pose(ringAt: (along: number) => RingPose) {
    for (const { along, points } of this.rings) {
      const { position, rotation, scale = UNSCALED } = ringAt(along);
      turn.setFromMatrix4(placement.makeRotationFromQuaternion(rotation));
      placement.scale(scale).setPosition(position);
      for (const { rest, restNormal, vertex } of points) {
        vertex.position.copy(rest).applyMatrix4(placement);
        vertex.normal.copy(restNormal).applyMatrix3(turn);
      }
    }
    return this.surface;
  }
}
