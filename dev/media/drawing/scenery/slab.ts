import type { SKRSContext2D } from '@napi-rs/canvas';
import { type Box3, Color, Vector3 } from 'three';
import type { Stage } from '../framing';
import { fillPolygon } from './shapes';

/** A level block with rounded corners: a mat, a mattress, a pillow. */
export interface Slab {
  box: Box3;
  cornerRadius: number;
  /** How far the upper edge is rounded over. */
  softness?: number;
  top: string;
  /** From the foot of the side to its upper edge. */
  side: readonly [string, string];
}

const CORNER_STEPS = 8;
/** Far edges are drawn a little shorter, as from this many metres away, or the eye takes them for longer. */
const VIEWING_DISTANCE = 9;

function outlineOf({ box, cornerRadius }: Slab, y: number, inset: number) {
  const radius = Math.max(0, cornerRadius - inset);
  const half = box
    .getSize(new Vector3())
    .divideScalar(2)
    .subScalar(radius + inset);
  const centre = box.getCenter(new Vector3());
  return [0, 1, 2, 3].flatMap((quarter) => {
    const middle = ((quarter + 0.5) * Math.PI) / 2;
    return Array.from({ length: CORNER_STEPS + 1 }, (_, step) => {
      const angle = ((quarter + step / CORNER_STEPS) * Math.PI) / 2;
      return new Vector3(
        centre.x + Math.sign(Math.cos(middle)) * half.x + radius * Math.cos(angle),
        y,
        centre.z + Math.sign(Math.sin(middle)) * half.z + radius * Math.sin(angle),
      );
    });
  });
}

/** The slab's outline in pixels, cut `depth` metres below its top. */
export function sliceOf(slab: Slab, depth: number, { footprint, camera: { projection } }: Stage) {
  const { box, softness = 0 } = slab;
  const y = box.max.y - depth;
  const inset = softness - Math.sqrt(softness ** 2 - Math.max(0, softness - depth) ** 2);
  const centre = footprint.getCenter(new Vector3()).setY(y).applyMatrix4(projection);
  return outlineOf(slab, y, inset).map((corner) => {
    corner.applyMatrix4(projection);
    return corner.setX(centre.x + (corner.x - centre.x) * (1 + (corner.z - centre.z) / VIEWING_DISTANCE));
  });
}

/** Stacks a slice for every pixel of height, from the bottom up. */
export function paintSlab(context: SKRSContext2D, slab: Slab, stage: Stage) {
  const thickness = slab.box.max.y - slab.box.min.y;
  const slices = Math.ceil(thickness * stage.camera.pixelsPerMetre);
  const [foot, edge] = slab.side;
  for (let slice = slices; slice >= 0; slice--) {
    context.fillStyle = slice === 0 ? slab.top : new Color(edge).lerp(new Color(foot), slice / slices).getStyle();
    fillPolygon(context, sliceOf(slab, (thickness * slice) / slices, stage));
  }
}
