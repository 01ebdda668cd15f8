import { createCanvas } from '@napi-rs/canvas';
import { MathUtils } from 'three';
import type { Scenery } from '../../dancer/performance';
import type { Framing, Stage } from '../framing';
import { readPixels } from '../raster/pixels';
import { bedFor, matFor } from './furniture';
import { EVENING, type Light, LIGHTS } from './light';
import { paintRoom } from './room';
import { paintGlow } from './shapes';
import { paintSlab, type Slab, sliceOf } from './slab';

export interface Decor {
  light: Light;
}

const FURNITURE: Record<Scenery, (stage: Stage) => Slab[]> = { studio: () => [], mat: matFor, bed: bedFor };
/** How far above the far edge of her floor space the wall begins, as the camera sees it. A bed stands higher. */
const WALL_RISE_METRES: Record<Scenery, number> = { studio: 0.2, mat: 0.17, bed: -0.34 };
/** The wall is set further back, down to this scale, until its windows fit in the picture. */
const FARTHEST_WALL_SCALE = 0.4;
const ROOM_METRES_HIGH = 2.05;
const LAMP_HEIGHT_METRES = 0.55;

function horizonOf(stage: Stage, scenery: Scenery) {
  const edge = matFor(stage).flatMap((space) => sliceOf(space, 0, stage));
  return Math.round(Math.min(...edge.map(({ y }) => y)) - WALL_RISE_METRES[scenery] * stage.camera.pixelsPerMetre);
}

/** Everything behind and under the dancer. A bedroom is always in evening light. */
export function renderBackdrop(stage: Stage, framing: Framing, { light }: Decor = { light: LIGHTS.day }) {
  const { camera, resting } = stage;
  const { width, height, scenery } = framing;
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  const horizon = horizonOf(stage, scenery);
  const roomScale = MathUtils.clamp(
    horizon / ROOM_METRES_HIGH,
    camera.pixelsPerMetre * FARTHEST_WALL_SCALE,
    camera.pixelsPerMetre,
  );
  paintRoom(context, framing, horizon, roomScale, scenery === 'bed' ? EVENING : light);
  if (scenery === 'bed') {
    const lamp = resting.head.position.clone().setY(LAMP_HEIGHT_METRES).applyMatrix4(camera.projection);
    paintGlow(context, lamp, { x: 1.4 * camera.pixelsPerMetre, y: 1.1 * camera.pixelsPerMetre }, EVENING.glow, 0.4);
  }
  for (const slab of FURNITURE[scenery](stage)) paintSlab(context, slab, stage);
  return readPixels(canvas);
}
