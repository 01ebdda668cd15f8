import { MathUtils, Vector2, Vector3 } from 'three';
import { type Bone, PROPORTIONS, type Skeleton } from '../../dancer/skeleton';
import { toLocal, translateBone } from './bones';
import { type BuildSection, getSections } from './build';
import { LEG_SECTIONS } from './leg';
import { createSectionSampler } from './loft';
import { TORSO_SECTIONS } from './torso';

/** The body is sampled in slices this far apart. */
const SLICE_SPACING = PROPORTIONS.spineSegment;
const THIGH_SLICE_HEIGHTS = [1, 2, 3, 4, 5, 6].map((index) => -index * SLICE_SPACING);
/** The distances from the slim surface over which the displacement falls to zero. */
const FALLOFF_METRES = { from: 0.03, to: 0.1 };

/** Returns a function for the displacement of `point` by the slice of a body part at height `y`, posed as `slice`. */
function createSliceSampler(buildSections: BuildSection[], fullness: number) {
  const sampleSlim = createSectionSampler(getSections(buildSections, 0));
  const sampleActual = createSectionSampler(getSections(buildSections, fullness));
  return (slice: Bone, y: number, point: Vector3): Vector3 => {
    const [, slimWidth, slimDepth, slimZ] = sampleSlim(y);
    const [, width, depth, z] = sampleActual(y);
    const local = toLocal(slice, point);
    const direction = new Vector2(local.x / slimWidth, (local.z - slimZ) / slimDepth).normalize();
    const slimSurface = new Vector3(direction.x * slimWidth, local.y, slimZ + direction.y * slimDepth);
    const surface = new Vector3(direction.x * width, local.y, z + direction.y * depth);
    const axialWeight = Math.max(0, 1 - Math.abs(local.y) / SLICE_SPACING);
    const radialWeight =
      1 - MathUtils.smoothstep(local.distanceTo(slimSurface), FALLOFF_METRES.from, FALLOFF_METRES.to);
    return surface
      .sub(slimSurface)
      .multiplyScalar(axialWeight * radialWeight)
      .applyQuaternion(slice.rotation);
  };
}

/**
 * The solver rests hands on the slim build. Returns a function for the displacement that carries a point near the
 * slim torso or thighs out to the surface of a build of `fullness`. It is continuous, so a moving arm does not jump.
 */
export function createClearanceSampler(fullness: number) {
  const sampleTorso = createSliceSampler(TORSO_SECTIONS, fullness);
  const sampleThigh = createSliceSampler(LEG_SECTIONS, fullness);
  return ({ spine, legs }: Skeleton, point: Vector3): Vector3 =>
    [
      ...spine.map((bone, index) => sampleTorso(bone, index * SLICE_SPACING, point)),
      ...[legs.left, legs.right].flatMap(({ thigh }) =>
        THIGH_SLICE_HEIGHTS.map((y) => sampleThigh(translateBone(thigh, y), y, point)),
      ),
    ].reduce((sum, displacement) => sum.add(displacement));
}
