import type { Skeleton } from '../../dancer/skeleton';
import type { Camera } from '../camera';
import type { DepthLayer } from '../raster/depthLayer';
import { createArm } from './arm';
import { createHead } from './head';
import { SIDES } from './joints';
import { createLeg } from './leg';
import { createSkirt } from './skirt';
import { createTorso } from './torso';

const SKIRT_LIFT_METRES = 0.008;

/** Each part is built once and posed afresh for every drawing. */
const poseTorso = createTorso();
const poseHead = createHead();
const poseLeg = createLeg();
const poseSkirt = createSkirt();
const arms = SIDES.map(({ side, outward }) => ({ side, poseArm: createArm(outward) }));

export function drawLegs(layer: DepthLayer, { legs }: Skeleton, camera: Camera) {
  for (const { side } of SIDES) {
    for (const surface of poseLeg(legs[side])) surface.drawSolid(layer, camera);
  }
}

export function drawFigure(layer: DepthLayer, skeleton: Skeleton, camera: Camera) {
  const upperBody = [
    ...arms.flatMap(({ side, poseArm }) => poseArm(skeleton.arms[side])),
    ...poseHead(skeleton.head),
    poseTorso(skeleton),
  ];
  for (const surface of upperBody) surface.drawSolid(layer, camera);
  drawLegs(layer, skeleton, camera);
  poseSkirt(skeleton).drawSheer(layer, camera, SKIRT_LIFT_METRES);
}
