import { MathUtils } from 'three';
import type { Section } from './loft';

type Ellipse = readonly [halfWidth: number, halfDepth: number, z: number];

/** A body part's cross-section at height `y`, for the slim build and for the full build. */
export type BuildSection = readonly [y: number, slim: Ellipse, full: Ellipse];

/** Interpolates between the two builds. `fullness` is as in `Appearance`. */
export function getSections(buildSections: readonly BuildSection[], fullness: number): Section[] {
  return buildSections.map(([y, slim, full]) => {
    const interpolate = (index: 0 | 1 | 2) => MathUtils.lerp(slim[index], full[index], fullness);
    return [y, interpolate(0), interpolate(1), interpolate(2)];
  });
}
