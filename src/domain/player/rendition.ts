import type { CameraAngle, Variant } from '../catalogue/variant';

/** One recording of an exercise. All renditions share its timing, so the player can switch at any position. */
export interface Rendition {
  variant: Variant;
  angle: CameraAngle;
}

export function isSameRendition(a: Rendition, b: Rendition): boolean {
  return a.variant === b.variant && a.angle === b.angle;
}
