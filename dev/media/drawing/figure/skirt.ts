import { Line3, MathUtils, Quaternion, Vector3 } from 'three';
import { type Bone, PROPORTIONS, type Skeleton } from '../../dancer/skeleton';
import { type Brush, fabricOf, type Spot } from './fabric';
import { anglesRound, type Section } from './loft';
import { PALETTE } from './palette';
import { Surface, Vertex } from './surface';
import { ringOfTrunk, WAIST } from './torso';

const HEM = -0.19;
/** Above this the skirt is wrapped tight and follows the trunk; below, it hangs and follows the thighs. */
const HIPS = 0.085;
const PANELS = 45;
const FOLDS = 9;

/** As it hangs when she stands, from the hem up. */
const SKIRT: Section[] = [
  [HEM, 0.192, 0.132, -0.01],
  [-0.13, 0.182, 0.124, -0.011],
  [-0.075, 0.172, 0.114, -0.012],
  [-0.035, 0.165, 0.108, -0.013],
  [-0.005, 0.159, 0.104, -0.013],
  [0.018, 0.155, 0.101, -0.012],
  [0.04, 0.15, 0.097, -0.01],
  [0.062, 0.144, 0.092, -0.007],
  [HIPS, 0.136, 0.087, -0.004],
  [0.125, 0.119, 0.076, 0.001],
  [WAIST, 0.105, 0.069, 0.005],
];

const THIGH_CLEARANCE = { atHip: 0.09, atKnee: 0.066 };
const FLOOR_CLEARANCE = 0.003;
/** The share of its length by which level cloth sinks. */
const SAG = 0.13;
/** The share of its length by which the skirt draws in round a raised thigh, where it no longer flares. */
const CLING = 0.2;
const SHEERNESS = 'a8';
const DOWN = new Vector3(0, -1, 0);
const NO_TURN = new Quaternion();

// prettier-ignore
function paintChiffon(brush: Brush) {
  for (let fold = 0; fold < FOLDS; fold++) {
    const degrees = ((fold + 0.25) / FOLDS) * 360 - 180;
    const wedge = (centre: number, top: number): Spot[][] => [[[centre, top], [centre - 5, HEM]], [[centre + 5, HEM], [centre, top]]];
    brush.fill(wedge(degrees, WAIST), { colour: PALETTE.chiffonFold, opacity: 0.3, blur: 0.004 });
    brush.fill(wedge(degrees + 17, 0.12), { colour: PALETTE.ribbon, opacity: 0.2, blur: 0.004 });
  }
  const wrapEdge: Spot[] = [[48, WAIST], [30, 0.04], [-2, -0.09], [-44, HEM]];
  brush.fill([wrapEdge, [[-60, HEM], [-60, WAIST]]], { colour: PALETTE.chiffon, opacity: 0.25 });
  brush.line(wrapEdge, 0.004, { colour: PALETTE.ribbon, opacity: 0.4, blur: 0.0015 });
}

/** How far a panel follows the left thigh and not the right. A leg that leads takes more of the front with it. */
function leftShareOf(outward: Vector3, leftLead: number) {
  return MathUtils.smoothstep(outward.x + 0.5 * leftLead * outward.z, -0.55, 0.55);
}

/** The cloth at rest: longer behind and on one side, as a wrap skirt is, and rippling towards the hem. */
function cut([along, halfWidth, halfDepth, forward]: Section, degrees: number) {
  const angle = MathUtils.degToRad(degrees);
  const outward = new Vector3(Math.sin(angle), 0, Math.cos(angle));
  const looseness = Math.max(0, along / HEM);
  const ripple = 0.007 * looseness * Math.sin(angle * FOLDS);
  const height = along + looseness * (0.012 * outward.z - 0.02 * outward.x) - ripple / 2;
  const pivot = new Vector3(PROPORTIONS.hipOffset * (2 * leftShareOf(outward, 0) - 1), 0, 0);
  return {
    outward,
    pivot,
    fromPivot: new Vector3((halfWidth + ripple) * outward.x, height, forward + (halfDepth + ripple) * outward.z).sub(
      pivot,
    ),
    freeLength: Math.max(0, HIPS / 2 - height),
  };
}

/** Where a thigh points, seen from the pelvis, without its turnout: cloth doesn't twist with the leg. */
function swingOf(pelvis: Bone, thigh: Bone) {
  const direction = DOWN.clone().applyQuaternion(thigh.rotation).applyQuaternion(pelvis.rotation.clone().invert());
  return new Quaternion().setFromUnitVectors(DOWN, direction);
}

const swing = new Quaternion();
const probe = new Vector3();

function keepOutside(thigh: Line3, place: Vector3) {
  const share = thigh.closestPointToPointParameter(place, true);
  const clearance = MathUtils.lerp(THIGH_CLEARANCE.atHip, THIGH_CLEARANCE.atKnee, share);
  thigh.at(share, probe);
  if (place.distanceTo(probe) < clearance) place.sub(probe).setLength(clearance).add(probe);
}

/** A chiffon wrap skirt. Its drape follows from the pose alone, so a repeated passage joins up. */
export function createSkirt() {
  const pattern = { from: HEM, to: WAIST, girth: 0.9, texelsPerMetre: 400 };
  const chiffon = fabricOf(pattern, PALETTE.chiffon + SHEERNESS, paintChiffon, { lopsided: true });
  const rings = SKIRT.map((section) => ({
    along: section[0],
    points: anglesRound(PANELS).map((degrees) => ({
      cloth: cut(section, degrees),
      vertex: new Vertex(chiffon, [degrees, section[0]]),
    })),
  }));
  const surface = new Surface(
    rings.map(({ points }) => points.map(({ vertex }) => vertex)),
    chiffon,
  );

  return (skeleton: Skeleton) => {
    const { pelvis, legs } = skeleton;
    const leftSwing = swingOf(pelvis, legs.left.thigh);
    const rightSwing = swingOf(pelvis, legs.right.thigh);
    const leftLead = MathUtils.clamp(
      DOWN.clone().applyQuaternion(leftSwing).z - DOWN.clone().applyQuaternion(rightSwing).z,
      -1,
      1,
    );
    const thighs = [legs.left, legs.right].map(({ thigh, shin }) => new Line3(thigh.position, shin.position));
    for (const { along, points } of rings) {
      const height = Math.max(0, along);
      const trunk = ringOfTrunk(skeleton, height);
      const tightness = MathUtils.smoothstep(along, -0.06, HIPS + 0.04);
      for (const { cloth, vertex } of points) {
        const { position } = vertex;
        swing.slerpQuaternions(rightSwing, leftSwing, leftShareOf(cloth.outward, leftLead)).slerp(NO_TURN, tightness);
        position.copy(cloth.fromPivot).applyQuaternion(swing).add(cloth.pivot);
        position.addScaledVector(DOWN, height).applyQuaternion(trunk.rotation).add(trunk.position);

        swing.premultiply(trunk.rotation);
        const raised = Math.min(1, 1 + probe.copy(DOWN).applyQuaternion(swing).y);
        position.addScaledVector(probe.copy(cloth.outward).applyQuaternion(swing), -cloth.freeLength * raised * CLING);
        position.y -= cloth.freeLength * raised * SAG;
        for (const thigh of thighs) keepOutside(thigh, position);
        position.y = Math.max(FLOOR_CLEARANCE, position.y);
      }
    }
    return surface;
  };
}
