import { MathUtils, Vector3 } from 'three';
import { type LegBones, PROPORTIONS } from '../../dancer/skeleton';
import { type Brush, fabricOf, type Spot } from './fabric';
import { attached, placeOn, roundJoint, tilt } from './joints';
import { Loft, type Shape } from './loft';
import { PALETTE } from './palette';

const KNEE = -PROPORTIONS.thigh;
const ANKLE = KNEE - PROPORTIONS.shin;

const LEG: Shape = {
  blendAt: ({ y }) => MathUtils.smoothstep(y, -0.2, -0.06),
  sides: 14,
  steps: 2,
  sections: [
    [ANKLE - 0.016, 0.0205, 0.029, -0.002],
    [ANKLE, 0.022, 0.028, -0.001],
    [ANKLE + 0.03, 0.0215, 0.025, -0.001],
    [ANKLE + 0.08, 0.0235, 0.0265, -0.001],
    [KNEE - 0.26, 0.033, 0.036, -0.006],
    [KNEE - 0.19, 0.042, 0.046, -0.01],
    [KNEE - 0.13, 0.046, 0.05, -0.012],
    [KNEE - 0.06, 0.041, 0.044, -0.005],
    [KNEE - 0.025, 0.04, 0.042, -0.001],
    [KNEE, 0.041, 0.043, 0],
    [KNEE + 0.025, 0.042, 0.044, 0.001],
    [KNEE + 0.06, 0.044, 0.047, 0.002],
    [-0.31, 0.053, 0.056, 0.005],
    [-0.21, 0.066, 0.07, 0.007],
    [-0.1, 0.075, 0.08, 0.002],
    [-0.04, 0.075, 0.08, -0.003],
    [0, 0.07, 0.074, -0.004],
  ],
};

/** From the heel to the toes, measured from the ball. The sole is this shape's front. */
const FOOT: Shape = {
  sides: 14,
  steps: 2,
  sections: [
    [-0.137, 0.023, 0.026, -0.008],
    [-0.103, 0.026, 0.039, -0.023],
    [-0.06, 0.029, 0.029, -0.018],
    [-0.022, 0.033, 0.021, -0.005],
    [0, 0.034, 0.018, 0],
    [0.022, 0.031, 0.0155, 0.002],
    [0.049, 0.019, 0.012, 0.004],
  ],
};

const ALONG_THE_FOOT = tilt(90);
/** A pointed foot draws its heel up towards the calf and arches over the instep. */
const HEEL_TUCK_METRES = 0.011;

// prettier-ignore
const SLIPPER_EDGE: Spot[] = [[180, -0.152], [128, -0.142], [86, -0.11], [82, -0.075], [98, -0.04], [128, -0.014], [160, -0.005], [190, -0.004]];
// prettier-ignore
const SOLE_EDGE: Spot[] = [[0, -0.152], [30, -0.14], [26, -0.11], [16, -0.07], [30, -0.015], [30, 0.025], [0, 0.045]];

// prettier-ignore
function paintSlipper(brush: Brush) {
  brush.line([[80, -0.092], [135, -0.08], [190, -0.062]], 0.008, { colour: PALETTE.slipper });
  brush.line([[80, -0.056], [135, -0.058], [190, -0.07]], 0.008, { colour: PALETTE.slipper });
  brush.fill([SLIPPER_EDGE, [[190, 1], [0, 1]], [[0, -1], [190, -1]]], { colour: PALETTE.slipper });
  brush.line(SLIPPER_EDGE, 0.003, { colour: PALETTE.slipperTrim });
  brush.fill([SOLE_EDGE], { colour: PALETTE.sole });
}

/** The leotard covers the top of the thigh, wherever the leg goes. Its edge is soft, as it is seen through chiffon. */
// prettier-ignore
function paintLegLine(brush: Brush) {
  brush.line([[0, 0.02], [200, 0.02]], 0.24, { colour: PALETTE.underSkirt, blur: 0.018 });
}

function pointOf({ shin, foot }: LegBones) {
  const toes = new Vector3(0, 0, 1).applyQuaternion(foot.rotation);
  return MathUtils.smoothstep(toes.dot(new Vector3(0, -1, 0).applyQuaternion(shin.rotation)), 0.2, 0.9);
}

/** A leg in tights and a ballet slipper. */
export function createLeg() {
  const leg = new Loft(
    LEG,
    fabricOf({ from: -0.21, to: 0.04, girth: 0.45, texelsPerMetre: 300 }, PALETTE.tights, paintLegLine),
  );
  const slipper = fabricOf(
    { from: -0.165, to: 0.065, girth: 0.18, texelsPerMetre: 1000 },
    PALETTE.tights,
    paintSlipper,
  );
  const slipperedFoot = new Loft(FOOT, slipper);

  return (bones: LegBones) => {
    const { thigh, shin, foot, toes } = bones;
    const arch = attached(foot, [0, 0, 0], ALONG_THE_FOOT);
    const tip = attached(toes, [0, 0, 0], ALONG_THE_FOOT);
    const tuck = HEEL_TUCK_METRES * pointOf(bones);
    return [
      leg.pose((along) =>
        along > (KNEE + ANKLE) / 2
          ? roundJoint(shin.position, shin, thigh, along - KNEE, 0.06)
          : roundJoint(foot.position, foot, shin, along - ANKLE, 0.03),
      ),
      slipperedFoot.pose((along) => {
        const ring = roundJoint(toes.position, arch, tip, along, 0.022);
        const lift = tuck * MathUtils.smoothstep(-along, 0, 0.14);
        return {
          position: placeOn(ring, 0, 0, -lift),
          rotation: ring.rotation,
          scale: new Vector3(1, 1, 1 - lift * 9),
        };
      }),
    ];
  };
}
