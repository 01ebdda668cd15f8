import { type Corner, type Picture, markDirty } from './picture';
import { mixColours, FULL_WEIGHT } from './pixels';

interface Pen {
  colour: number;
  /** Pixels. */
  width: number;
  /** The line fades as what lies behind it comes within this many metres, so parts join without a seam. */
  fadeDepth: number;
}

/** A rounded part comes this much nearer within a pixel of its edge, and must not hide its own outline. */
const BULGE_METRES = 0.04;

/**
 * Strokes the edge of a surface that lies to the left of the way `from` → `to`. Triangles are filled with hard edges,
 * which is quick, and this soft line covers their steps.
 */
export function strokeEdge(picture: Picture, from: Corner, to: Corner, pen: Pen) {
  const { data, nearness, width, height } = picture;
  const isSteep = Math.abs(to.y - from.y) > Math.abs(to.x - from.x);
  const start = isSteep ? from.y : from.x;
  const run = (isSteep ? to.y : to.x) - start;
  const firstStep = Math.max(0, Math.ceil(Math.min(start, start + run))) | 0;
  const endStep = Math.min(isSteep ? height : width, Math.ceil(Math.max(start, start + run))) | 0;
  if (firstStep >= endStep) return;

  const offset = isSteep ? from.x : from.y;
  const slope = ((isSteep ? to.x : to.y) - offset) / run;
  const slant = Math.sqrt(1 + slope * slope);
  const reach = ((pen.width + 1) / 2) * slant;
  const isOutsideLower = isSteep === run > 0;
  const stepStride = isSteep ? width : 1;
  const crossStride = isSteep ? 1 : width;
  const lastCross = (isSteep ? width : height) - 1;
  const left = Math.min(from.x, to.x) - reach;
  const top = Math.min(from.y, to.y) - reach;
  markDirty(picture, left, Math.max(from.x, to.x) + reach, top, Math.max(from.y, to.y) + reach);

  for (let step = firstStep; step < endStep; step++) {
    const centre = offset + slope * (step - start);
    if (centre < reach || centre > lastCross - reach) continue;
    const near = from.nearness + ((to.nearness - from.nearness) * (step - start)) / run;
    const outside = (centre + (isOutsideLower ? -0.5 : 1.5)) | 0;
    const gap = near - (nearness[step * stepStride + outside * crossStride] ?? 0);
    if (gap <= 0) continue;
    const strength = Math.min(1, gap / pen.fadeDepth) * FULL_WEIGHT;
    for (let cross = (centre - reach + 1) | 0; cross < centre + reach; cross++) {
      const pixel = step * stepStride + cross * crossStride;
      if ((nearness[pixel] ?? 0) > near + BULGE_METRES) continue;
      const coverage = Math.min(1, (reach - Math.abs(cross - centre)) / slant);
      data[pixel] = mixColours(data[pixel] ?? 0, pen.colour, (coverage * strength) | 0);
    }
  }
}
