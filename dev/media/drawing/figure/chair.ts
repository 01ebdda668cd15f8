import { MathUtils, Quaternion, Sphere, Vector3 } from 'three';
import { type Bone, type Chair, CHAIR_DIMENSIONS } from '../../dancer/skeleton';
import { createChildBone, type Offset, SIDES, toWorld, translateBone } from './bones';
import { createLoft, type LoftShape } from './loft';
import type { PosedMesh } from './mesh';
import { createSolidTexture } from './texture';

const { width, seatDepth, seatHeight, railRadius } = CHAIR_DIMENSIONS;
const ROD_RADIUS = 0.01;
const SEAT_THICKNESS = 0.014;
/** Paler than the dancer, so that the chair stays in the background. */
const WOOD_COLOUR = '#c4976b';
const Y_AXIS = new Vector3(0, 1, 0);

interface Rod {
  from: Offset;
  to: Offset;
  radius: number;
}

/** Returns the rods in a frame whose origin is on the floor under the centre of the top rail. */
function getRods(railHeight: number): Rod[] {
  const post = { footX: 0.18, seatX: 0.15, topX: width / 2 - 0.03 };
  const slatX = (post.seatX + post.topX) / 2;
  const slatY = (seatHeight + railHeight) / 2;
  const jointY = seatHeight - SEAT_THICKNESS;
  return [
    { from: [-width / 2, railHeight, 0], to: [width / 2, railHeight, 0], radius: railRadius },
    { from: [-slatX, slatY, 0.025], to: [slatX, slatY, 0.025], radius: 0.008 },
    ...SIDES.flatMap(({ sign }): Rod[] => [
      { from: [sign * post.seatX, jointY, 0.05], to: [sign * post.topX, railHeight, 0], radius: ROD_RADIUS },
      { from: [sign * post.footX, 0, 0], to: [sign * post.seatX, jointY, 0.05], radius: ROD_RADIUS },
      {
        from: [sign * post.footX, 0, seatDepth],
        to: [sign * post.seatX, jointY, seatDepth - 0.05],
        radius: ROD_RADIUS,
      },
    ]),
  ];
}

const SEAT_HALF_SIZE = seatDepth / 2 - 0.01;
const SEAT_SHAPE: LoftShape = {
  sections: [-SEAT_THICKNESS, -0.004].map((y) => [y, SEAT_HALF_SIZE, SEAT_HALF_SIZE, 0]),
  ringsPerSection: 1,
  segmentCount: 32,
  maxCapHeight: 0.004,
  // Maps each circle to a superellipse: a square with rounded corners.
  sculpt: (point) => {
    const scale = Math.hypot(point.x, point.z) / (point.x ** 6 + point.z ** 6) ** (1 / 6);
    point.set(point.x * scale, point.y, point.z * scale);
  },
};

function getFloorFrame({ position, rotation }: Chair): Bone {
  return { position: position.clone().setY(0), rotation };
}

/** Returns spheres at the ends of the chair's rods, for framing and shadows. */
export function getChairEnvelope(chair: Chair): Sphere[] {
  const frame = getFloorFrame(chair);
  return getRods(chair.position.y).flatMap(({ from, to, radius }) =>
    [from, to].map((end) => new Sphere(toWorld(frame, end), radius)),
  );
}

export function createChair(resolution: number) {
  const wood = createSolidTexture(WOOD_COLOUR);
  // A rod's mesh is 1 m long and is stretched when posed, because the rail's height varies.
  const rodMeshes = getRods(1).map(({ radius }) =>
    createLoft(
      { sections: [0, 1].map((y) => [y, radius, radius, 0]), ringsPerSection: 1, segmentCount: 8 },
      wood,
      resolution,
    ),
  );
  const seatMesh = createLoft(SEAT_SHAPE, wood, resolution);

  return (chair: Chair): PosedMesh[] => {
    const frame = getFloorFrame(chair);
    const seat = createChildBone(frame, [0, seatHeight, seatDepth - SEAT_HALF_SIZE], new Quaternion());
    const rods = getRods(chair.position.y).flatMap(({ from, to }, index): PosedMesh[] => {
      const mesh = rodMeshes[index];
      const span = new Vector3(...to).sub(new Vector3(...from));
      const extraLength = span.length() - 1;
      const bone = createChildBone(frame, from, new Quaternion().setFromUnitVectors(Y_AXIS, span.normalize()));
      return mesh
        ? [{ mesh, getRingPose: (y) => translateBone(bone, y + extraLength * MathUtils.clamp(y, 0, 1)) }]
        : [];
    });
    return [...rods, { mesh: seatMesh, getRingPose: (y) => translateBone(seat, y) }];
  };
}
