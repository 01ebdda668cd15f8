import type { Picture, ScreenVertex } from './picture';
import { type Pixels, sampleBilinear } from './pixels';
import { darkenColour, getShade } from './shading';

/** A solid colour, which is much cheaper to fill, or a texture. */
export type Fill = number | Pixels;

/** Fills with hard edges and a depth test. The caller marks the area dirty. */
export function fillTriangle(picture: Picture, a: ScreenVertex, b: ScreenVertex, c: ScreenVertex, fill: Fill): void {
  const upper = a.y < b.y ? a : b;
  const lower = a.y < b.y ? b : a;
  if (c.y < upper.y) fillScanlines(picture, c, upper, lower, fill);
  else if (c.y < lower.y) fillScanlines(picture, upper, c, lower, fill);
  else fillScanlines(picture, upper, lower, c, fill);
}

/** Returns the first pixel index after `coordinate`, clamped to the range from 0 to `limit`. */
function getNextPixel(coordinate: number, limit: number): number {
  return Math.min(limit, Math.max(0, (coordinate + 1) | 0));
}

/** The renderer's inner loop, which is why it is one function on plain numbers. */
function fillScanlines(picture: Picture, top: ScreenVertex, middle: ScreenVertex, bottom: ScreenVertex, fill: Fill) {
  const { data, depth: depthBuffer, width, height } = picture;
  const firstRow = getNextPixel(top.y, height);
  const endRow = getNextPixel(bottom.y, height);
  if (firstRow === endRow) return;

  const { x: topX, y: topY, depth: topDepth, light: topLight, dimming: topDimming, u: topU, v: topV } = top;
  const middleX = middle.x;
  const upperHeight = middle.y - topY;
  const inverseHeight = 1 / (bottom.y - topY);
  const longSlope = (bottom.x - topX) * inverseHeight;
  const upperSlope = (middleX - topX) / upperHeight;
  const lowerSlope = (bottom.x - middleX) / (bottom.y - middle.y);
  const inverseWidth = 1 / (middleX - topX - longSlope * upperHeight);

  // Each attribute's gradient along the long edge, and then along a row.
  const depthPerRow = (bottom.depth - topDepth) * inverseHeight;
  const lightPerRow = (bottom.light - topLight) * inverseHeight;
  const dimmingPerRow = (bottom.dimming - topDimming) * inverseHeight;
  const uPerRow = (bottom.u - topU) * inverseHeight;
  const vPerRow = (bottom.v - topV) * inverseHeight;
  const depthPerColumn = (middle.depth - topDepth - depthPerRow * upperHeight) * inverseWidth;
  const lightPerColumn = (middle.light - topLight - lightPerRow * upperHeight) * inverseWidth;
  const dimmingPerColumn = (middle.dimming - topDimming - dimmingPerRow * upperHeight) * inverseWidth;
  const uPerColumn = (middle.u - topU - uPerRow * upperHeight) * inverseWidth;
  const vPerColumn = (middle.v - topV - vPerRow * upperHeight) * inverseWidth;

  // Most triangles have one colour all over, and need only their depth interpolated.
  const isSolid = typeof fill === 'number';
  const topShade = getShade(topLight, topDimming);
  const isUniform =
    isSolid &&
    topShade === getShade(middle.light, middle.dimming) &&
    topShade === getShade(bottom.light, bottom.dimming);
  const uniformColour = isUniform ? darkenColour(fill, topShade) : 0;

  for (let row = firstRow; row < endRow; row++) {
    const dy = row - topY;
    const longX = topX + longSlope * dy;
    const shortX = dy <= upperHeight ? topX + upperSlope * dy : middleX + lowerSlope * (dy - upperHeight);
    const firstColumn = getNextPixel(inverseWidth > 0 ? longX : shortX, width);
    const endColumn = getNextPixel(inverseWidth > 0 ? shortX : longX, width);
    const dx = firstColumn - longX;
    const startIndex = (Math.imul(row, width) + firstColumn) | 0;
    const endIndex = (startIndex + endColumn - firstColumn) | 0;
    let depth = topDepth + depthPerRow * dy + depthPerColumn * dx;

    if (isUniform) {
      for (let index = startIndex; index < endIndex; index++, depth += depthPerColumn) {
        if (depth <= (depthBuffer[index] ?? 0)) continue;
        depthBuffer[index] = depth;
        data[index] = uniformColour;
      }
      continue;
    }

    let light = topLight + lightPerRow * dy + lightPerColumn * dx;
    let dimming = topDimming + dimmingPerRow * dy + dimmingPerColumn * dx;
    let u = topU + uPerRow * dy + uPerColumn * dx;
    let v = topV + vPerRow * dy + vPerColumn * dx;
    for (let index = startIndex; index < endIndex; index++, depth += depthPerColumn) {
      if (depth > (depthBuffer[index] ?? 0)) {
        depthBuffer[index] = depth;
        data[index] = darkenColour(isSolid ? fill : sampleBilinear(fill, u, v), getShade(light, dimming));
      }
      light += lightPerColumn;
      dimming += dimmingPerColumn;
      u += uPerColumn;
      v += vPerColumn;
    }
  }
}
