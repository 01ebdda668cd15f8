import { MathUtils, Vector3 } from 'three';
import { type Bone, type LegBones, PROPORTIONS } from '../../dancer/skeleton';
import type { Appearance, Palette } from './appearance';
import { blendHinge, getFoldAmount, type Offset, toWorld } from './bones';
import { type BuildSection, getSections } from './build';
import { NEUTRAL_LEG_DIMMING } from './depthCue';
import { createLoft } from './loft';
import type { PosedMesh } from './mesh';
import { type Brush, createTexture } from './texture';

const { lerp, smoothstep } = MathUtils;

const KNEE_Y = -PROPORTIONS.thigh;
const ANKLE_Y = KNEE_Y - PROPORTIONS.shin;
const HEM_Y = ANKLE_Y + 0.065;

/** From the ankle to the hip joint. */
// prettier-ignore
export const LEG_SECTIONS: BuildSection[] = [
  [ANKLE_Y - 0.036, [0.012, 0.025, -0.001], [0.012, 0.025, -0.001]],
  [ANKLE_Y - 0.014, [0.019, 0.0285, -0.001], [0.02, 0.029, -0.001]],
  [ANKLE_Y + 0.006, [0.0225, 0.027, -0.001], [0.024, 0.029, -0.001]],
  [ANKLE_Y + 0.03, [0.021, 0.025, -0.001], [0.0235, 0.027, -0.001]],
  [HEM_Y, [0.0225, 0.0255, -0.001], [0.026, 0.029, -0.001]],
  [KNEE_Y - 0.27, [0.032, 0.035, -0.005], [0.038, 0.041, -0.006]],
  [KNEE_Y - 0.19, [0.043, 0.047, -0.011], [0.049, 0.053, -0.012]],
  [KNEE_Y - 0.13, [0.046, 0.051, -0.013], [0.053, 0.057, -0.014]],
  [KNEE_Y - 0.06, [0.04, 0.043, -0.007], [0.048, 0.05, -0.008]],
  [KNEE_Y - 0.025, [0.04, 0.041, -0.001], [0.048, 0.048, -0.003]],
  [KNEE_Y, [0.042, 0.043, 0.002], [0.05, 0.05, -0.001]],
  [KNEE_Y + 0.025, [0.043, 0.045, 0.003], [0.052, 0.053, 0]],
  [KNEE_Y + 0.06, [0.045, 0.047, 0.002], [0.055, 0.057, 0]],
  [-0.31, [0.054, 0.057, 0.005], [0.066, 0.068, 0.003]],
  [-0.21, [0.066, 0.07, 0.006], [0.079, 0.082, 0.004]],
  [-0.1, [0.074, 0.078, 0.002], [0.088, 0.091, 0]],
  [-0.04, [0.074, 0.077, -0.001], [0.087, 0.089, -0.001]],
  [0, [0.07, 0.072, -0.002], [0.081, 0.082, -0.002]],
];

/** How far outside the hip joint the top of a full thigh is centred, in metres. */
const FULL_HIP_OFFSET = 0.012;

/** The thigh's shadow on the calf. The two intersect in a folded leg, so no outline separates them. */
const FOLDED_CALF_DIMMING = 0.16;

const CROTCH: Offset = [0, -0.065, -0.01];
/** The inner thigh is pulled towards the midline by up to the fraction `pull`, within `radius` metres of `CROTCH`. */
const INSEAM = { minY: -0.22, radius: 0.12, pull: 0.9 };

/** Returns a deformer that makes parted thighs meet in an arch, where they would meet the pelvis in two corners. */
function createInseamDeformer(pelvis: Bone) {
  const crotch = toWorld(pelvis, CROTCH);
  const sideways = new Vector3(1, 0, 0).applyQuaternion(pelvis.rotation);
  return (worldPosition: Vector3) => {
    const weight = INSEAM.pull * Math.max(0, 1 - worldPosition.distanceTo(crotch) / INSEAM.radius) ** 2;
    worldPosition.addScaledVector(sideways, weight * (crotch.dot(sideways) - worldPosition.dot(sideways)));
  };
}

function getSeamWeight({ y }: Vector3): number {
  const atHip = smoothstep(y, -0.2, -0.04);
  const atAnkle = 0.8 * (1 - smoothstep(y, ANKLE_Y + 0.01, HEM_Y));
  return atHip + atAnkle;
}

/** A highlight through the kneecap and a seam down the back show which way the knee points. */
// prettier-ignore
function paintLeggings(brush: Brush, palette: Palette) {
  const line = { colour: palette.leggingsLine };
  const highlight = { colour: palette.leggingsHighlight, blur: 0.003 };
  brush.fillBand(HEM_Y, 1, { colour: palette.leggings });
  brush.fillBand(HEM_Y, HEM_Y + 0.005, line);
  brush.stroke([[180, HEM_Y + 0.004], [180, -0.17]], 0.003, line);
  brush.fill([[[0, KNEE_Y + 0.24], [10, KNEE_Y + 0.12], [21, KNEE_Y + 0.04], [28, KNEE_Y + 0.008], [20, KNEE_Y - 0.012], [0, KNEE_Y - 0.02]]], highlight);
  brush.fill([[[0, KNEE_Y - 0.034], [12, KNEE_Y - 0.045], [9, KNEE_Y - 0.12], [0, KNEE_Y - 0.28]]], { ...highlight, opacity: 0.6 });
  brush.stroke([[0, KNEE_Y - 0.025], [20, KNEE_Y - 0.019], [33, KNEE_Y - 0.004]], 0.0024, { ...line, opacity: 0.7 });
}

export function createLeg({ palette, fullness }: Appearance, resolution: number) {
  const layout = { minY: HEM_Y - 0.02, maxY: -0.15, circumference: 0.28, texelsPerMetre: resolution };
  const mesh = createLoft(
    { sections: getSections(LEG_SECTIONS, fullness), ringsPerSection: 2, segmentCount: 14, getSeamWeight },
    createTexture(layout, palette.skin, (brush) => paintLeggings(brush, palette)),
    resolution,
  );

  return ({ thigh, shin }: LegBones, pelvis: Bone, dimming: { knee: number; foot: number }): PosedMesh => {
    const hipOffset = thigh.position
      .clone()
      .sub(pelvis.position)
      .setLength(fullness * FULL_HIP_OFFSET);
    const foldDimming = FOLDED_CALF_DIMMING * getFoldAmount(shin, thigh);
    const curveInseam = createInseamDeformer(pelvis);
    const getRingPose = (y: number) => {
      const ring = blendHinge(shin, thigh, y - KNEE_Y, -1);
      const lowerDimming = lerp(dimming.foot, dimming.knee, smoothstep(y, ANKLE_Y, KNEE_Y));
      ring.position.addScaledVector(hipOffset, smoothstep(y, KNEE_Y, -0.1));
      ring.dimming = lerp(lowerDimming, NEUTRAL_LEG_DIMMING, smoothstep(y, -0.3, -0.06));
      ring.dimming += foldDimming * smoothstep(y, ANKLE_Y, HEM_Y) * (1 - smoothstep(y, KNEE_Y - 0.06, KNEE_Y));
      if (y > INSEAM.minY) ring.deform = curveInseam;
      return ring;
    };
    return { mesh, getRingPose };
  };
}
