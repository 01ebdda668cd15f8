import { Quaternion, Sphere, Vector3 } from 'three';
import { type Chair, CHAIR_DIMENSIONS } from '../../dancer/skeleton';
import { plainFabric } from './fabric';
import { placeOn } from './joints';
import { Loft } from './loft';

const { width, seatDepth, seatHeight, railRadius } = CHAIR_DIMENSIONS;
const HALF_WIDTH = width / 2;
const LEG_RADIUS = 0.012;
const WOOD = '#8a5f48';
const UP = new Vector3(0, 1, 0);

function getRods(chair: Chair) {
  const railHeight = chair.position.y;
  const toWorld = (x: number, height: number, z: number) => placeOn(chair, x, height - railHeight, z);
  return [
    [toWorld(-HALF_WIDTH, railHeight, 0), toWorld(HALF_WIDTH, railHeight, 0)] as const,
    ...[-HALF_WIDTH, HALF_WIDTH].flatMap((x) => [
      [toWorld(x, LEG_RADIUS, 0), toWorld(x, railHeight, 0)] as const,
      [toWorld(x * 0.8, LEG_RADIUS, seatDepth), toWorld(x * 0.7, seatHeight - 0.02, seatDepth * 0.85)] as const,
    ]),
  ];
}

/** Returns spheres at the chair's extremities, for framing. */
export function getChairEnvelope(chair: Chair): Sphere[] {
  return getRods(chair).flatMap((ends) => ends.map((end) => new Sphere(end, railRadius)));
}

export function createChair() {
  const wood = plainFabric(WOOD);
  const createCylinder = (length: number, radius: number) =>
    new Loft({ sides: 8, steps: 1, sections: [0, length].map((along) => [along, radius, radius, 0]) }, wood);
  const rods = [railRadius, LEG_RADIUS, LEG_RADIUS, LEG_RADIUS, LEG_RADIUS].map((radius) => createCylinder(1, radius));
  const seat = new Loft(
    {
      sides: 12,
      steps: 1,
      sections: [
        [0, HALF_WIDTH, 0.014, 0],
        [seatDepth, HALF_WIDTH * 0.9, 0.014, 0],
      ],
    },
    wood,
  );

  return (chair: Chair) => [
    ...getRods(chair).flatMap(([start, end], index) => {
      const rotation = new Quaternion().setFromUnitVectors(UP, end.clone().sub(start).normalize());
      return rods[index]?.pose((along) => ({ position: start.clone().lerp(end, along), rotation })) ?? [];
    }),
    seat.pose((along) => ({
      position: placeOn(chair, 0, seatHeight - chair.position.y, along),
      rotation: chair.rotation.clone().multiply(new Quaternion().setFromUnitVectors(UP, new Vector3(0, 0, 1))),
    })),
  ];
}
