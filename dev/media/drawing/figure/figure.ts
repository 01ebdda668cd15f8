import type { Shot } from '../../dancer/performance';
import type { Camera } from '../camera';
import type { Picture } from '../raster/picture';
import { createArm } from './arm';
import { createChair } from './chair';
import { createHead } from './head';
import { SIDES } from './joints';
import { createLeg } from './leg';
import { createSkirt } from './skirt';
import { createTorso } from './torso';

/** Keeps what the skirt rests on from breaking through it. */
const SKIRT_LIFT_METRES = 0.012;

// Each part is built once and posed afresh for every drawing.
const poseTorso = createTorso();
const poseHead = createHead();
const poseSkirt = createSkirt();
const poseChair = createChair();
const limbs = SIDES.map(({ side, outward }) => ({ side, poseArm: createArm(outward), poseLeg: createLeg() }));

export function drawFigure(picture: Picture, { skeleton }: Shot, camera: Camera) {
  const solids = [
    ...limbs.flatMap(({ side, poseArm }) => poseArm(skeleton.arms[side])),
    ...poseHead(skeleton.head),
    poseTorso(skeleton),
    ...limbs.flatMap(({ side, poseLeg }) => poseLeg(skeleton.legs[side])),
    ...(skeleton.chair ? poseChair(skeleton.chair) : []),
  ];
  const skirt = poseSkirt(skeleton);

  for (const solid of solids) {
    solid.project(camera);
    solid.fill(picture, 'outside');
  }
  for (const solid of solids) solid.outline(picture, camera);

  skirt.project(camera, SKIRT_LIFT_METRES);
  skirt.fill(picture, 'inside');
  skirt.fill(picture, 'outside');
  skirt.outline(picture, camera);
}
