import { MathUtils, Vector3 } from 'three';
import type { LegBones } from '../../dancer/skeleton';
import type { Appearance, Palette } from './appearance';
import { blendJoint, createChildBone, createRotation, toWorld } from './bones';
import { createLoft, type LoftShape } from './loft';
import type { PosedMesh } from './mesh';
import { type Brush, createTexture, type Curve } from './texture';

const { smoothstep } = MathUtils;

/** From the heel to the toes, with y = 0 at the ball. The sole faces +z. */
const FOOT_SHAPE: LoftShape = {
  sections: [
    [-0.136, 0.023, 0.026, -0.008],
    [-0.105, 0.026, 0.039, -0.022],
    [-0.08, 0.027, 0.033, -0.022],
    [-0.055, 0.029, 0.027, -0.017],
    [-0.022, 0.034, 0.021, -0.005],
    [0, 0.035, 0.018, 0],
    [0.022, 0.032, 0.0145, 0.003],
    [0.048, 0.021, 0.011, 0.006],
  ],
  ringsPerSection: 2,
  segmentCount: 14,
  getSeamWeight: ({ y, z }) => 0.8 * smoothstep(-z, 0, 0.025) * smoothstep(-y, 0.04, 0.08),
};

/** Turns the loft's y axis to the foot bone's +z. */
const LOFT_ROTATION = createRotation(90);
/** A pointed foot draws its heel towards the calf and arches its instep, in metres. */
const POINTED = { heelLift: 0.011, archLift: 0.006 };

// prettier-ignore
const SLIPPER_EDGE: Curve = [[184, -0.151], [128, -0.142], [88, -0.112], [82, -0.075], [98, -0.04], [128, -0.016], [158, -0.007], [184, -0.006]];

// prettier-ignore
function paintSlipper(brush: Brush, palette: Palette) {
  const elastic: Curve = [[78, -0.078], [130, -0.068], [184, -0.064]];
  brush.stroke(elastic, 0.011, { colour: palette.slipperTrim });
  brush.stroke(elastic, 0.008, { colour: palette.slipper });
  brush.fill([SLIPPER_EDGE, [[184, 1], [0, 1]], [[0, -1], [184, -1]]], { colour: palette.slipper });
  brush.stroke(SLIPPER_EDGE, 0.0028, { colour: palette.slipperTrim });
  // A split sole: one pad under the heel and one under the ball.
  brush.fill([[[0, -0.15], [32, -0.143], [34, -0.12], [20, -0.104], [0, -0.1]]], { colour: palette.sole });
  brush.fill([[[0, -0.03], [30, -0.023], [42, 0], [34, 0.028], [0, 0.04]]], { colour: palette.sole });
}

/** From 0, for a flat or flexed foot, to 1 for a fully pointed one. */
function getPointAmount({ shin, foot }: LegBones): number {
  const footDirection = new Vector3(0, 0, 1).applyQuaternion(foot.rotation);
  return smoothstep(footDirection.dot(new Vector3(0, -1, 0).applyQuaternion(shin.rotation)), 0.2, 0.9);
}

export function createFoot({ palette }: Appearance, resolution: number) {
  const layout = { minY: -0.165, maxY: 0.065, circumference: 0.18, texelsPerMetre: 1.5 * resolution };
  const texture = createTexture(layout, palette.skin, (brush) => paintSlipper(brush, palette));
  const mesh = createLoft(FOOT_SHAPE, texture, resolution);

  return (bones: LegBones, dimming: number): PosedMesh => {
    const midfoot = createChildBone(bones.foot, [0, 0, 0], LOFT_ROTATION);
    const toes = createChildBone(bones.toes, [0, 0, 0], LOFT_ROTATION);
    const pointAmount = getPointAmount(bones);
    const getRingPose = (y: number) => {
      const ring = blendJoint(toes.position, midfoot, toes, y, 0.022);
      const heelWeight = pointAmount * smoothstep(-y, 0, 0.14);
      const archWeight = pointAmount * (1 - smoothstep(Math.abs(y + 0.06), 0, 0.06));
      return {
        position: toWorld(ring, [0, 0, -heelWeight * POINTED.heelLift - archWeight * POINTED.archLift]),
        rotation: ring.rotation,
        scale: new Vector3(1, 1, 1 - 0.1 * heelWeight),
        dimming,
      };
    };
    return { mesh, getRingPose };
  };
}
