import type { Picture, ScreenVertex } from './picture';
import { FULL_WEIGHT, mixColours } from './pixels';

export interface Stroke {
  colour: number;
  /** The line fades as the surface behind it comes within this many metres, so that meshes join without a seam. */
  fadeDepth: number;
}

/** A rounded mesh comes this much nearer within a pixel of its silhouette, and must not hide its own outline. */
const DEPTH_BIAS_METRES = 0.025;

/**
 * Strokes the edge of a surface that lies to the left of the direction `from` → `to`, `lineWidth` pixels wide. The
 * antialiased line covers the hard edges of the triangles. The caller marks the area dirty.
 */
export function strokeEdge(picture: Picture, from: ScreenVertex, to: ScreenVertex, stroke: Stroke, lineWidth: number) {
  const { data, depth: depthBuffer, width, height } = picture;
  // The line is stepped along its major axis, and each step covers a few pixels of the minor axis.
  const isSteep = Math.abs(to.y - from.y) > Math.abs(to.x - from.x);
  const majorStart = isSteep ? from.y : from.x;
  const majorLength = (isSteep ? to.y : to.x) - majorStart;
  const firstMajor = Math.max(0, Math.ceil(Math.min(majorStart, majorStart + majorLength))) | 0;
  const endMajor = Math.min(isSteep ? height : width, Math.ceil(Math.max(majorStart, majorStart + majorLength))) | 0;
  if (firstMajor >= endMajor) return;

  const minorStart = isSteep ? from.x : from.y;
  const slope = ((isSteep ? to.x : to.y) - minorStart) / majorLength;
  const lengthPerStep = Math.sqrt(1 + slope * slope);
  const halfSpan = ((lineWidth + 1) / 2) * lengthPerStep;
  const outsideOffset = isSteep === majorLength > 0 ? -0.5 : 1.5;
  const majorStride = isSteep ? width : 1;
  const minorStride = isSteep ? 1 : width;
  const lastMinor = (isSteep ? width : height) - 1;

  for (let major = firstMajor; major < endMajor; major++) {
    const centre = minorStart + slope * (major - majorStart);
    if (centre < halfSpan || centre > lastMinor - halfSpan) continue;
    const depth = from.depth + ((to.depth - from.depth) * (major - majorStart)) / majorLength;
    const depthGap = depth - (depthBuffer[major * majorStride + ((centre + outsideOffset) | 0) * minorStride] ?? 0);
    if (depthGap <= 0) continue;
    const weight = Math.min(1, depthGap / stroke.fadeDepth) ** 2 * FULL_WEIGHT;
    for (let minor = (centre - halfSpan + 1) | 0; minor < centre + halfSpan; minor++) {
      const index = major * majorStride + minor * minorStride;
      if ((depthBuffer[index] ?? 0) > depth + DEPTH_BIAS_METRES) continue;
      const coverage = Math.min(1, (halfSpan - Math.abs(minor - centre)) / lengthPerStep);
      data[index] = mixColours(data[index] ?? 0, stroke.colour, (coverage * weight) | 0);
    }
  }
}
