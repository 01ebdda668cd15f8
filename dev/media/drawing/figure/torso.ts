import { MathUtils, Vector3 } from 'three';
import { type Bone, PROPORTIONS, type Skeleton } from '../../dancer/skeleton';
import { type Brush, fabricOf, type Spot } from './fabric';
import { placeOn, SIDES, slid } from './joints';
import { Loft, type RingPose, type Shape } from './loft';
import { PALETTE } from './palette';

const CHEST = 6 * PROPORTIONS.spineSegment;
export const WAIST = 0.165;

/** From the seat to the top of the neck. */
const TORSO: Shape = {
  sides: 28,
  blendAt: ({ x, y }) =>
    MathUtils.smoothstep(Math.abs(x), 0.04, 0.12) * MathUtils.smoothstep(y, 0.34, 0.39) +
    MathUtils.smoothstep(-y, -WAIST, -0.08),
  steps: 2,
  sections: [
    [-0.08, 0.03, 0.012, -0.014],
    [-0.07, 0.07, 0.052, -0.018],
    [-0.04, 0.122, 0.083, -0.017],
    [0, 0.146, 0.093, -0.014],
    [0.06, 0.138, 0.086, -0.007],
    [0.13, 0.112, 0.071, 0.002],
    [0.19, 0.1, 0.066, 0.006],
    [0.26, 0.11, 0.076, 0.008],
    [0.3, 0.118, 0.088, 0.015],
    [0.338, 0.125, 0.094, 0.017],
    [0.385, 0.133, 0.08, 0.006],
    [0.422, 0.152, 0.06, -0.004],
    [0.446, 0.146, 0.047, -0.009],
    [0.468, 0.088, 0.041, -0.012],
    [0.488, 0.048, 0.037, -0.012],
    [0.515, 0.034, 0.034, -0.01],
    [0.55, 0.032, 0.034, -0.007],
    [0.595, 0.033, 0.035, -0.004],
  ],
};

const SHOULDER_AT_REST = new Vector3(0.143, -0.066, -0.008);
const RIBS = { along: 0.31, reach: 0.16, widening: 0.05, deepening: 0.085, halfDepth: 0.075 };

// prettier-ignore
const NECKLINE: Spot[] = [[0, 0.374], [18, 0.381], [40, 0.398], [66, 0.384], [92, 0.364], [125, 0.345], [155, 0.305], [182, 0.292]];

// prettier-ignore
function paintLeotard(brush: Brush) {
  brush.fill([[[0, 0.522], [45, 0.532], [100, 0.575], [110, 0.63]], [[110, 0.63], [0, 0.63]]], { colour: PALETTE.skinShadow, opacity: 0.75, blur: 0.003 });
  brush.line([[9, 0.455], [22, 0.456], [36, 0.453]], 0.003, { colour: PALETTE.skinShadow, opacity: 0.7 });
  brush.line([[180, 0.3], [180, 0.42]], 0.006, { colour: PALETTE.skinShadow, opacity: 0.5, blur: 0.003 });
  brush.fill([NECKLINE, [[182, -1], [0, -1]]], { colour: PALETTE.leotard });
  brush.line(NECKLINE, 0.005, { colour: PALETTE.leotardTrim });
  brush.line([[40, 0.396], [38, 0.425], [41, 0.446], [48, 0.454]], 0.007, { colour: PALETTE.leotard });
  brush.line([[46, 0.453], [60, 0.461], [90, 0.465], [120, 0.461], [134, 0.453]], 0.0038, { colour: PALETTE.leotard });
  brush.line([[132, 0.454], [139, 0.446], [142, 0.42], [138, 0.38], [136, 0.33]], 0.007, { colour: PALETTE.leotard });
  brush.fill([[[0, WAIST], [182, WAIST]], [[182, -1], [0, -1]]], { colour: PALETTE.underSkirt });
  brush.line([[0, WAIST + 0.004], [180, WAIST + 0.004]], 0.018, { colour: PALETTE.ribbon });
}

/** The middle of the body, `along` metres above the pelvis. */
export function ringOfTrunk({ spine, pelvis, chest, neck }: Skeleton, along: number): Bone {
  if (along >= CHEST) {
    const rotation = chest.rotation.clone().slerp(neck.rotation, MathUtils.smoothstep(along, CHEST, CHEST + 0.05));
    return slid({ position: chest.position, rotation }, along - CHEST);
  }
  const place = Math.max(0, along / PROPORTIONS.spineSegment);
  const index = Math.floor(place);
  const lower = slid(spine[index] ?? pelvis, along - index * PROPORTIONS.spineSegment);
  const upper = slid(spine[index + 1] ?? chest, along - (index + 1) * PROPORTIONS.spineSegment);
  return {
    position: lower.position.lerp(upper.position, place - index),
    rotation: lower.rotation.clone().slerp(upper.rotation, place - index),
  };
}

/** The ribs swell forwards and sideways only, since her back may be on the floor. */
function breathing(ring: Bone, along: number, breath: number): RingPose {
  const swell = breath * (1 - MathUtils.smoothstep(Math.abs(along - RIBS.along), 0, RIBS.reach));
  return {
    position: placeOn(ring, 0, 0, swell * RIBS.deepening * RIBS.halfDepth),
    rotation: ring.rotation,
    scale: new Vector3(1 + swell * RIBS.widening, 1, 1 + swell * RIBS.deepening),
  };
}

/** The skin that a shoulder takes with it when it lifts or rolls, and how closely each point follows. */
function shoulderSkin(torso: Loft, outward: number) {
  return torso.rings
    .flatMap(({ along, points }) =>
      points.map(({ rest, vertex }) => ({
        vertex,
        pull: MathUtils.smoothstep(rest.x * outward, 0.03, 0.14) * MathUtils.smoothstep(along, 0.3, 0.42),
      })),
    )
    .filter(({ pull }) => pull > 0);
}

export function createTorso() {
  const leotard = fabricOf({ from: -0.1, to: 0.63, girth: 0.66, texelsPerMetre: 700 }, PALETTE.skin, paintLeotard);
  const torso = new Loft(TORSO, leotard);
  const shoulders = SIDES.map(({ side, outward }) => ({ side, outward, skin: shoulderSkin(torso, outward) }));

  return (skeleton: Skeleton) => {
    const surface = torso.pose((along) => breathing(ringOfTrunk(skeleton, along), along, skeleton.breath));
    for (const { side, outward, skin } of shoulders) {
      const atRest = placeOn(skeleton.chest, outward * SHOULDER_AT_REST.x, SHOULDER_AT_REST.y, SHOULDER_AT_REST.z);
      const shift = skeleton.arms[side].upperArm.position.clone().sub(atRest);
      for (const { vertex, pull } of skin) vertex.position.addScaledVector(shift, pull);
    }
    return surface;
  };
}
