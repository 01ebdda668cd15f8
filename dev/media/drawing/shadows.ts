import { MathUtils, Sphere } from 'three';
import type { Skeleton } from '../dancer/skeleton';
import type { Camera } from './camera';
import { getChairEnvelope } from './figure/chair';
import { getEnvelope } from './figure/envelope';
import { markDirty, type Picture } from './raster/picture';
import { darkenColour } from './raster/shading';

const CONTACT_DIMMING = 0.18;
/** A sphere further than this above the floor casts no shadow. */
const MAX_GAP_METRES = 0.35;
/** From a low camera a true shadow would be a hairline, and the dancer would seem to float. */
const MIN_ASPECT_RATIO = 0.2;
const SEAT_RADIUS_METRES = 0.1;

function darkenEllipse(picture: Picture, x: number, y: number, radiusX: number, radiusY: number, dimming: number) {
  const { data, width, height } = picture;
  markDirty(picture, x - radiusX, x + radiusX, y - radiusY, y + radiusY);
  const inverseRadiusX = 1 / radiusX;
  for (let row = Math.max(0, Math.ceil(y - radiusY)); row < Math.min(height, y + radiusY); row++) {
    const rowFalloff = 1 - ((row - y) / radiusY) ** 2;
    const halfSpan = radiusX * Math.sqrt(rowFalloff);
    const endColumn = Math.min(width, Math.ceil(x + halfSpan)) | 0;
    const rowStart = (row * width) | 0;
    for (let column = Math.max(0, Math.ceil(x - halfSpan)) | 0; column < endColumn; column++) {
      const offset = (column - x) * inverseRadiusX;
      const falloff = rowFalloff - offset * offset;
      data[rowStart + column] = darkenColour(data[rowStart + column] ?? 0, dimming * falloff * falloff);
    }
  }
}

/** Draws soft shadows on the floor under the dancer and her chair: small and dark at a contact, faint above one. */
export function drawShadows(picture: Picture, skeleton: Skeleton, { view, projection, pixelsPerMetre }: Camera): void {
  const aspectRatio = Math.max(MIN_ASPECT_RATIO, Math.sin(MathUtils.degToRad(view.pitch)));
  const spheres = [
    ...getEnvelope(skeleton),
    new Sphere(skeleton.pelvis.position, SEAT_RADIUS_METRES),
    ...(skeleton.chair ? getChairEnvelope(skeleton.chair) : []),
  ];
  for (const { center, radius } of spheres) {
    const gap = Math.max(0, center.y - radius);
    if (gap >= MAX_GAP_METRES) continue;
    const { x, y } = center.clone().setY(0).applyMatrix4(projection);
    const radiusX = (0.055 + radius * 1.4 + gap * 0.4) * pixelsPerMetre;
    const dimming = (CONTACT_DIMMING * (1 - gap / MAX_GAP_METRES)) / (1 + gap * 6);
    darkenEllipse(picture, x, y, radiusX, radiusX * aspectRatio, dimming);
  }
}
