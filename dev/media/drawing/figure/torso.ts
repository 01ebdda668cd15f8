import { MathUtils, Vector3 } from 'three';
import { type Bone, PROPORTIONS, type Skeleton } from '../../dancer/skeleton';
import type { Appearance } from './appearance';
import { toWorld, translateBone } from './bones';
import { type BuildSection, getSections } from './build';
import { createBodiceDimmingSampler, NEUTRAL_LEG_DIMMING } from './depthCue';
import { createLoft } from './loft';
import type { PosedMesh, RingPose } from './mesh';
import { getShoulderDisplacement } from './shoulder';
import { type Brush, createTexture } from './texture';

const { smoothstep } = MathUtils;

const CHEST_Y = 6 * PROPORTIONS.spineSegment;
/** On the hip bones, so that it shows the tilt and the level of the pelvis. */
const HIP_BAND = { minY: 0.082, maxY: 0.116 };

/** From the seat to the top of the neck, with y = 0 between the hip joints. */
// prettier-ignore
export const TORSO_SECTIONS: BuildSection[] = [
  [-0.073, [0.03, 0.012, -0.014], [0.03, 0.012, -0.014]],
  [-0.064, [0.09, 0.058, -0.016], [0.108, 0.07, -0.016]],
  [-0.04, [0.126, 0.076, -0.016], [0.148, 0.09, -0.015]],
  [0, [0.144, 0.087, -0.013], [0.168, 0.102, -0.01]],
  [0.06, [0.138, 0.085, -0.008], [0.163, 0.105, 0.001]],
  [0.13, [0.113, 0.071, 0.002], [0.141, 0.095, 0.012]],
  [0.19, [0.099, 0.066, 0.006], [0.121, 0.087, 0.014]],
  [0.26, [0.108, 0.075, 0.008], [0.126, 0.094, 0.018]],
  [0.3, [0.118, 0.086, 0.014], [0.137, 0.105, 0.026]],
  [0.338, [0.124, 0.091, 0.015], [0.137, 0.104, 0.022]],
  [0.385, [0.133, 0.079, 0.005], [0.138, 0.088, 0.008]],
  [0.42, [0.15, 0.06, -0.004], [0.15, 0.07, -0.003]],
  [0.447, [0.146, 0.046, -0.009], [0.148, 0.056, -0.009]],
  [0.458, [0.122, 0.043, -0.011], [0.126, 0.052, -0.011]],
  [0.469, [0.092, 0.041, -0.012], [0.1, 0.049, -0.012]],
  [0.49, [0.05, 0.037, -0.012], [0.06, 0.044, -0.011]],
  [0.515, [0.036, 0.035, -0.01], [0.043, 0.041, -0.008]],
  [0.595, [0.035, 0.036, -0.004], [0.042, 0.043, 0]],
];

const RIBS = { y: 0.31, halfHeight: 0.16, halfDepth: 0.075, widthGain: 0.05, depthGain: 0.085 };

/** The tops of the shoulders are almost level. */
function toDistance(y: number): number {
  return y + 0.06 * smoothstep(y, 0.425, 0.5);
}

function getSeamWeight({ x, y }: Vector3): number {
  const atShoulder = smoothstep(Math.abs(x), 0.04, 0.12) * smoothstep(y, 0.3, 0.39);
  const atHips = 1 - smoothstep(y, 0.04, 0.16);
  return atShoulder + atHips;
}

// prettier-ignore
function paintTorso(brush: Brush, { palette, neckline, strap, seams }: Appearance) {
  const skinLine = { colour: palette.skinLine, opacity: 0.45 };
  // The chin's shadow, the collarbones, the spine and the shoulder blades.
  brush.fillTo([[0, 0.52], [35, 0.532], [80, 0.57], [100, 0.62]], 1, { ...skinLine, blur: 0.002 });
  brush.stroke([[6, 0.448], [12, 0.452], [28, 0.455]], 0.0024, skinLine);
  brush.stroke([[180, 0.3], [180, 0.44]], 0.003, skinLine);
  brush.stroke([[163, 0.42], [163, 0.39], [157, 0.368]], 0.0024, skinLine);

  brush.stroke(neckline, 0.005, { colour: palette.leotardTrim });
  if (strap) brush.stroke(strap, 0.011, { colour: palette.leotard });
  brush.fillTo(neckline, -1, { colour: palette.leotard });
  for (const seam of seams) brush.stroke(seam, 0.003, { colour: palette.leotardTrim, isOneSided: true });
  brush.fillBand(-1, HIP_BAND.maxY, { colour: palette.hipBand });
  brush.fillBand(-1, HIP_BAND.minY, { colour: palette.leggings });
}

/** Returns the frame of the spine `y` metres above the pelvis. */
function sampleSpine({ spine, pelvis, chest, neck }: Skeleton, y: number): Bone {
  if (y >= CHEST_Y) {
    const rotation = chest.rotation.clone().slerp(neck.rotation, smoothstep(y, CHEST_Y, CHEST_Y + 0.05));
    return translateBone({ position: chest.position, rotation }, y - CHEST_Y);
  }
  const fractionalIndex = Math.max(0, y / PROPORTIONS.spineSegment);
  const index = Math.floor(fractionalIndex);
  const lower = translateBone(spine[index] ?? pelvis, y - index * PROPORTIONS.spineSegment);
  const upper = translateBone(spine[index + 1] ?? chest, y - (index + 1) * PROPORTIONS.spineSegment);
  return {
    position: lower.position.lerp(upper.position, fractionalIndex - index),
    rotation: lower.rotation.clone().slerp(upper.rotation, fractionalIndex - index),
  };
}

export function createTorso(appearance: Appearance, resolution: number) {
  const layout = { minY: 0.06, maxY: 0.6, circumference: 0.66, texelsPerMetre: resolution, toDistance };
  const mesh = createLoft(
    {
      sections: getSections(TORSO_SECTIONS, appearance.fullness),
      ringsPerSection: 2,
      segmentCount: 28,
      maxCapHeight: 0.002,
      getSeamWeight,
    },
    createTexture(layout, appearance.palette.skin, (brush) => paintTorso(brush, appearance)),
    resolution,
  );

  return (skeleton: Skeleton): PosedMesh => {
    const { chest, arms, breath } = skeleton;
    const leftShoulder = getShoulderDisplacement(chest, arms.left.upperArm, 1);
    const rightShoulder = getShoulderDisplacement(chest, arms.right.upperArm, -1);
    const getBodiceDimming = createBodiceDimmingSampler(arms, translateBone(chest, -CHEST_Y));

    const getRingPose = (y: number): RingPose => {
      const ring = sampleSpine(skeleton, y);
      const expansion = breath * (1 - smoothstep(Math.abs(y - RIBS.y), 0, RIBS.halfHeight));
      const shoulderWeight = smoothstep(y, 0.3, 0.42);
      return {
        // The ribs expand forwards and sideways only, since her back may be on the floor.
        position: toWorld(ring, [0, 0, expansion * RIBS.depthGain * RIBS.halfDepth]),
        rotation: ring.rotation,
        scale: new Vector3(1 + expansion * RIBS.widthGain, 1, 1 + expansion * RIBS.depthGain),
        dimming: NEUTRAL_LEG_DIMMING * (1 - smoothstep(y, HIP_BAND.minY, HIP_BAND.maxY)),
        getVertexDimming: ({ x, z }) => getBodiceDimming(x, y, z),
        deform: (worldPosition, { x }) =>
          worldPosition.addScaledVector(
            x > 0 ? leftShoulder : rightShoulder,
            shoulderWeight * smoothstep(Math.abs(x), 0.03, 0.14),
          ),
      };
    };
    return { mesh, getRingPose };
  };
}
