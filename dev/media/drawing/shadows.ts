import { MathUtils } from 'three';
import type { Skeleton } from '../dancer/skeleton';
import type { Camera } from './camera';
import { getEnvelope } from './figure/envelope';
import { type Picture, markDirty } from './raster/picture';
import { mixColours, FULL_WEIGHT } from './raster/pixels';

/** Opaque #3C2230. */
const SHADOW = 0xff30223c | 0;
const CONTACT_DARKNESS = 0.24;
/** A part higher than this above the floor casts nothing that shows. */
const REACH_METRES = 0.35;
/** Seen from low down a true shadow would be a hairline, and she would seem to float. */
const LEAST_ROUNDNESS = 0.2;

function darkenEllipse(picture: Picture, x: number, y: number, across: number, down: number, darkness: number) {
  const { data, width, height } = picture;
  markDirty(picture, x - across, x + across, y - down, y + down);
  const peak = darkness * FULL_WEIGHT;
  const perAcross = 1 / across;
  for (let row = Math.max(0, Math.ceil(y - down)); row < Math.min(height, y + down); row++) {
    const room = 1 - ((row - y) / down) ** 2;
    const reach = across * Math.sqrt(room);
    const end = Math.min(width, Math.ceil(x + reach)) | 0;
    const rowStart = (row * width) | 0;
    for (let column = Math.max(0, Math.ceil(x - reach)) | 0; column < end; column++) {
      const offset = (column - x) * perAcross;
      const closeness = room - offset * offset;
      data[rowStart + column] = mixColours(data[rowStart + column] ?? 0, SHADOW, (peak * closeness * closeness) | 0);
    }
  }
}

/** Soft pools under the body: small and dark where it touches the floor, wide and faint as it leaves. */
export function drawShadows(picture: Picture, skeleton: Skeleton, { view, projection, pixelsPerMetre }: Camera) {
  const roundness = Math.max(LEAST_ROUNDNESS, Math.sin(MathUtils.degToRad(view.pitch)));
  for (const { center, radius } of getEnvelope(skeleton)) {
    const gap = Math.max(0, center.y - radius);
    if (gap >= REACH_METRES) continue;
    const { x, y } = center.clone().setY(0).applyMatrix4(projection);
    const across = (0.07 + radius * 1.4 + gap * 0.5) * pixelsPerMetre;
    const darkness = (CONTACT_DARKNESS * (1 - gap / REACH_METRES)) / (1 + gap * 6);
    darkenEllipse(picture, x, y, across, across * roundness, darkness);
  }
}
