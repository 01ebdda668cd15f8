import type { SKRSContext2D } from '@napi-rs/canvas';
import { type Box3, Color, Vector3 } from 'three';
import type { Stage } from '../framing';
import { fillPolygon } from './shapes';

/** A level block with rounded corners: a mat, a mattress, a pillow. */
export interface Slab {
  box: Box3;
  cornerRadius: number;
  /** The radius of the upper edge. */
  bevelRadius?: number;
  top: string;
  /** The colours at the bottom and the top of the side. */
  side: readonly [string, string];
}

const CORNER_SEGMENT_COUNT = 8;
/** In metres. Slabs get a slight perspective, because an orthographic far edge looks longer than the near one. */
const VIEWING_DISTANCE = 9;

function getOutline({ box, cornerRadius }: Slab, y: number, inset: number) {
  const radius = Math.max(0, cornerRadius - inset);
  const half = box
    .getSize(new Vector3())
    .divideScalar(2)
    .subScalar(radius + inset);
  const centre = box.getCenter(new Vector3());
  return [0, 1, 2, 3].flatMap((quadrant) => {
    const quadrantAngle = ((quadrant + 0.5) * Math.PI) / 2;
    return Array.from({ length: CORNER_SEGMENT_COUNT + 1 }, (_, step) => {
      const angle = ((quadrant + step / CORNER_SEGMENT_COUNT) * Math.PI) / 2;
      return new Vector3(
        centre.x + Math.sign(Math.cos(quadrantAngle)) * half.x + radius * Math.cos(angle),
        y,
        centre.z + Math.sign(Math.sin(quadrantAngle)) * half.z + radius * Math.sin(angle),
      );
    });
  });
}

/** Returns the slab's outline in pixels, `depth` metres below its top. */
export function projectSlice(slab: Slab, depth: number, { footprint, camera: { projection } }: Stage) {
  const { box, bevelRadius = 0 } = slab;
  const y = box.max.y - depth;
  const inset = bevelRadius - Math.sqrt(bevelRadius ** 2 - Math.max(0, bevelRadius - depth) ** 2);
  const centre = footprint.getCenter(new Vector3()).setY(y).applyMatrix4(projection);
  return getOutline(slab, y, inset).map((corner) => {
    corner.applyMatrix4(projection);
    return corner.setX(centre.x + (corner.x - centre.x) * (1 + (corner.z - centre.z) / VIEWING_DISTANCE));
  });
}

/** Stacks a slice for every pixel of height, from the bottom up. */
export function paintSlab(context: SKRSContext2D, slab: Slab, stage: Stage) {
  const thickness = slab.box.max.y - slab.box.min.y;
  const sliceCount = Math.ceil(thickness * stage.camera.pixelsPerMetre);
  const [bottomColour, topColour] = slab.side;
  for (let slice = sliceCount; slice >= 0; slice--) {
    context.fillStyle =
      slice === 0 ? slab.top : new Color(topColour).lerp(new Color(bottomColour), slice / sliceCount).getStyle();
    fillPolygon(context, projectSlice(slab, (thickness * slice) / sliceCount, stage));
  }
}
