import type { Skeleton } from '../../dancer/skeleton';
import type { Camera } from '../camera';
import type { DepthPicture } from '../raster/depthPicture';
import { createArm } from './arm';
import { createHead } from './head';
import { SIDES } from './joints';
import { createLeg } from './leg';
import { createSkirt } from './skirt';
import type { Surface } from './surface';
import { createTorso } from './torso';

/** Keeps what the skirt rests on from breaking through it. */
const SKIRT_LIFT_METRES = 0.012;

// Each part is built once and posed afresh for every drawing.
const poseTorso = createTorso();
const poseHead = createHead();
const poseSkirt = createSkirt();
const limbs = SIDES.map(({ side, outward }) => ({ side, poseArm: createArm(outward), poseLeg: createLeg() }));

function posedLegs({ legs }: Skeleton) {
  return limbs.flatMap(({ side, poseLeg }) => poseLeg(legs[side]));
}

function drawSolids(picture: DepthPicture, surfaces: Surface[], camera: Camera) {
  for (const surface of surfaces) {
    surface.project(camera);
    surface.fill(picture, 'outside');
  }
  for (const surface of surfaces) surface.outline(picture, camera);
}

export function drawLegs(picture: DepthPicture, skeleton: Skeleton, camera: Camera) {
  drawSolids(picture, posedLegs(skeleton), camera);
}

export function drawFigure(picture: DepthPicture, skeleton: Skeleton, camera: Camera) {
  const arms = limbs.flatMap(({ side, poseArm }) => poseArm(skeleton.arms[side]));
  drawSolids(picture, [...arms, ...poseHead(skeleton.head), poseTorso(skeleton), ...posedLegs(skeleton)], camera);

  const skirt = poseSkirt(skeleton);
  skirt.project(camera, SKIRT_LIFT_METRES);
  skirt.fill(picture, 'inside');
  skirt.fill(picture, 'outside');
  skirt.outline(picture, camera);
}
