import { Box3, Vector3 } from 'three';
import type { Stage } from '../framing';
import type { Slab } from './slab';

const MAT = { border: 0.17, width: 0.68, length: 1.3, thickness: 0.012 };
const BED = { border: 0.2, width: 1.1, length: 1.95, mattress: 0.2, base: 0.16, legs: 0.1, headboard: 0.4 };
const PILLOW = { width: 0.62, length: 0.4, height: 0.06 };
/** The cosine of the pelvis's tilt below which she is lying, and not sitting. */
const MAX_LYING_TILT_COSINE = 0.55;

type Range = readonly [number, number];

export function createMat({ footprint }: Stage): Slab {
  const usedSize = footprint.getSize(new Vector3()).addScalar(2 * MAT.border);
  const minSize =
    usedSize.x > usedSize.z ? new Vector3(MAT.length, 0, MAT.width) : new Vector3(MAT.width, 0, MAT.length);
  const centre = footprint.getCenter(new Vector3()).setY(-MAT.thickness / 2);
  const box = new Box3().setFromCenterAndSize(centre, usedSize.max(minSize).setY(MAT.thickness));
  return { box, cornerRadius: 0.06, top: '#c5d6cd', side: ['#8aa398', '#9db5aa'] };
}

/** Measures boxes from the head of the bed: `along` it towards the foot, `across` from its middle, and `up`. */
function computeBedLayout({ footprint, resting }: Stage) {
  const head = resting.head.position;
  const isLying = new Vector3(0, 1, 0).applyQuaternion(resting.pelvis.rotation).y < MAX_LYING_TILT_COSINE;
  const headDirection = isLying ? head.clone().sub(resting.pelvis.position) : new Vector3(0, 0, -1);
  const [long, short] =
    Math.abs(headDirection.x) > Math.abs(headDirection.z) ? (['x', 'z'] as const) : (['z', 'x'] as const);
  const sign = Math.sign(headDirection[long]);
  const usedSize = footprint.getSize(new Vector3()).addScalar(2 * BED.border);
  const centre = footprint.getCenter(new Vector3());
  const headMargin = isLying ? -0.07 : PILLOW.length;
  const headEnd = centre[long] + sign * (usedSize[long] / 2 + headMargin);
  const toWorld = (along: number, across: number, up: number) => {
    const point = new Vector3(0, up, 0);
    point[long] = headEnd - sign * along;
    point[short] = centre[short] + across;
    return point;
  };
  return {
    length: Math.max(BED.length, usedSize[long] + headMargin),
    halfWidth: Math.max(BED.width, usedSize[short]) / 2,
    pillow: isLying
      ? {
          along: Math.max(PILLOW.length / 2, sign * (headEnd - head[long]) - 0.04),
          across: head[short] - centre[short],
        }
      : { along: PILLOW.length / 2 + 0.03, across: 0 },
    createBox: (along: Range, across: Range, up: Range) =>
      new Box3().setFromPoints([toWorld(along[0], across[0], up[0]), toWorld(along[1], across[1], up[1])]),
  };
}

function centreRange(centre: number, size: number): Range {
  return [centre - size / 2, centre + size / 2];
}

/** In the order of painting. A headboard that would stand between the camera and the dancer is left out. */
export function createBed(stage: Stage): Slab[] {
  const { length, halfWidth, pillow, createBox } = computeBedLayout(stage);
  const underside = -BED.mattress - BED.base;
  const wood = { cornerRadius: 0.025, top: '#9c7c7c', side: ['#785c66', '#917278'] } as const;
  const headboard: Slab = {
    box: createBox([-0.08, 0], centreRange(0, 2 * halfWidth + 0.06), [underside, BED.headboard]),
    cornerRadius: 0.035,
    bevelRadius: 0.03,
    top: '#cfa5b3',
    side: ['#96708a', '#bf93a6'],
  };
  const mattress: Slab = {
    box: createBox([0, length], [-halfWidth, halfWidth], [-BED.mattress, 0]),
    cornerRadius: 0.08,
    bevelRadius: 0.035,
    top: '#e9dce8',
    side: ['#b7a0bf', '#dccbdf'],
  };
  const getDepth = ({ box }: Slab) => box.getCenter(new Vector3()).setY(0).applyMatrix4(stage.camera.projection).z;
  const hidesDancer = getDepth(headboard) - getDepth(mattress) > length / 5;
  return [
    ...[0.1, length - 0.1].flatMap((along) =>
      [0.1 - halfWidth, halfWidth - 0.1].map((across) => ({
        ...wood,
        box: createBox(centreRange(along, 0.06), centreRange(across, 0.06), [underside - BED.legs, underside]),
      })),
    ),
    ...(hidesDancer ? [] : [headboard]),
    { ...wood, box: createBox([0, length], [-halfWidth, halfWidth], [underside, -BED.mattress]) },
    mattress,
    {
      box: createBox([length - 0.56, length - 0.12], centreRange(0, 2 * halfWidth + 0.016), [
        -BED.mattress - 0.05,
        0.001,
      ]),
      cornerRadius: 0.01,
      top: '#e3c3cf',
      side: ['#b3879f', '#d5aebf'],
    },
    {
      box: createBox(centreRange(pillow.along, PILLOW.length), centreRange(pillow.across, PILLOW.width), [
        0,
        PILLOW.height,
      ]),
      cornerRadius: 0.1,
      bevelRadius: 0.05,
      top: '#fff8f4',
      side: ['#cdb4c0', '#f8ebe6'],
    },
  ];
}
