import { Box3, Vector3 } from 'three';
import type { Stage } from '../framing';
import type { Slab } from './slab';

const MAT = { border: 0.17, width: 0.68, length: 1.3, thickness: 0.012 };
const BED = { border: 0.2, width: 1.1, length: 1.95, mattress: 0.2, base: 0.16, legs: 0.1, headboard: 0.4 };
const PILLOW = { width: 0.62, length: 0.4, height: 0.06 };
/** The cosine of the pelvis's tilt below which she is lying, and not sitting. */
const LYING_UPRIGHTNESS = 0.55;

type Range = readonly [number, number];

export function matFor({ footprint }: Stage): Slab[] {
  const used = footprint.getSize(new Vector3()).addScalar(2 * MAT.border);
  const least = used.x > used.z ? new Vector3(MAT.length, 0, MAT.width) : new Vector3(MAT.width, 0, MAT.length);
  const centre = footprint.getCenter(new Vector3()).setY(-MAT.thickness / 2);
  const box = new Box3().setFromCenterAndSize(centre, used.max(least).setY(MAT.thickness));
  return [{ box, cornerRadius: 0.06, top: '#7f948c', side: ['#55675f', '#66796f'] }];
}

/** Measures boxes from the head of the bed: `along` it towards the foot, `across` from its middle, and `up`. */
function bedPlan({ footprint, resting }: Stage) {
  const head = resting.head.position;
  const isLying = new Vector3(0, 1, 0).applyQuaternion(resting.pelvis.rotation).y < LYING_UPRIGHTNESS;
  const headward = isLying ? head.clone().sub(resting.pelvis.position) : new Vector3(0, 0, -1);
  const [long, short] = Math.abs(headward.x) > Math.abs(headward.z) ? (['x', 'z'] as const) : (['z', 'x'] as const);
  const sign = Math.sign(headward[long]);
  const used = footprint.getSize(new Vector3()).addScalar(2 * BED.border);
  const centre = footprint.getCenter(new Vector3());
  const spare = isLying ? -0.07 : PILLOW.length;
  const headEnd = centre[long] + sign * (used[long] / 2 + spare);
  const place = (along: number, across: number, up: number) => {
    const point = new Vector3(0, up, 0);
    point[long] = headEnd - sign * along;
    point[short] = centre[short] + across;
    return point;
  };
  return {
    length: Math.max(BED.length, used[long] + spare),
    half: Math.max(BED.width, used[short]) / 2,
    pillow: isLying
      ? {
          along: Math.max(PILLOW.length / 2, sign * (headEnd - head[long]) - 0.04),
          across: head[short] - centre[short],
        }
      : { along: PILLOW.length / 2 + 0.03, across: 0 },
    boxOf: (along: Range, across: Range, up: Range) =>
      new Box3().setFromPoints([place(along[0], across[0], up[0]), place(along[1], across[1], up[1])]),
  };
}

function around(middle: number, size: number): Range {
  return [middle - size / 2, middle + size / 2];
}

/** In the order of painting. A headboard that would stand between the camera and the dancer is left out. */
export function bedFor(stage: Stage): Slab[] {
  const { length, half, pillow, boxOf } = bedPlan(stage);
  const underside = -BED.mattress - BED.base;
  const wood = { cornerRadius: 0.025, top: '#7b554c', side: ['#4e3335', '#6d4a45'] } as const;
  const headboard: Slab = {
    box: boxOf([-0.08, 0], around(0, 2 * half + 0.06), [underside, BED.headboard]),
    cornerRadius: 0.035,
    softness: 0.03,
    top: '#b98a98',
    side: ['#6d4659', '#a9788a'],
  };
  const mattress: Slab = {
    box: boxOf([0, length], [-half, half], [-BED.mattress, 0]),
    cornerRadius: 0.08,
    softness: 0.035,
    top: '#b9a0bd',
    side: ['#7e6689', '#ab91b1'],
  };
  const nearnessOf = ({ box }: Slab) => box.getCenter(new Vector3()).setY(0).applyMatrix4(stage.camera.projection).z;
  const hidesDancer = nearnessOf(headboard) - nearnessOf(mattress) > length / 5;
  return [
    ...[0.1, length - 0.1].flatMap((along) =>
      [0.1 - half, half - 0.1].map((across) => ({
        ...wood,
        box: boxOf(around(along, 0.06), around(across, 0.06), [underside - BED.legs, underside]),
      })),
    ),
    ...(hidesDancer ? [] : [headboard]),
    { ...wood, box: boxOf([0, length], [-half, half], [underside, -BED.mattress]) },
    mattress,
    {
      box: boxOf([length - 0.56, length - 0.12], around(0, 2 * half + 0.016), [-BED.mattress - 0.05, 0.001]),
      cornerRadius: 0.01,
      top: '#94688f',
      side: ['#63405f', '#875c82'],
    },
    {
      box: boxOf(around(pillow.along, PILLOW.length), around(pillow.across, PILLOW.width), [0, PILLOW.height]),
      cornerRadius: 0.1,
      softness: 0.05,
      top: '#faeee9',
      side: ['#cdb4c0', '#f8ebe6'],
    },
  ];
}
