import { MathUtils } from 'three';
import type { DancerId, Shot } from '../../dancer/performance';
import type { LegBones, Skeleton } from '../../dancer/skeleton';
import type { Camera } from '../camera';
import type { Picture } from '../raster/picture';
import { type Appearance, APPEARANCES } from './appearance';
import { createArm } from './arm';
import { SIDES } from './bones';
import { createChair } from './chair';
import { createClearanceSampler } from './clearance';
import { getLegDimming } from './depthCue';
import { createFoot } from './foot';
import { createHead } from './head';
import { createLeg } from './leg';
import { drawMeshes, type PosedMesh } from './mesh';
import { createTorso } from './torso';

/** Poses the meshes of one dancer, and of her chair if the skeleton has one. */
type Rig = (skeleton: Skeleton, camera: Camera) => PosedMesh[];

/** The range of the levels of detail, in pixels per metre. */
const RESOLUTION = { min: 128, max: 2048 };
/** The most that a level of detail is magnified before the next one is used. */
const MAX_MAGNIFICATION = 1.3;

const rigs = new Map<string, Rig>();

function createRig(appearance: Appearance, resolution: number): Rig {
  const poseTorso = createTorso(appearance, resolution);
  const poseHead = createHead(appearance, resolution);
  const poseChair = createChair(resolution);
  const getClearance = createClearanceSampler(appearance.fullness);
  const limbs = SIDES.map(({ side, sign }) => ({
    side,
    poseArm: createArm(appearance, sign, resolution),
    poseLeg: createLeg(appearance, resolution),
    poseFoot: createFoot(appearance, resolution),
  }));

  return (skeleton, camera) => {
    const { pelvis, chest, legs, arms, chair } = skeleton;
    const getMidfoot = ({ foot, toes }: LegBones) => foot.position.clone().lerp(toes.position, 0.5);
    return [
      ...limbs.flatMap(({ side, poseArm, poseLeg, poseFoot }) => {
        const leg = legs[side];
        const otherLeg = side === 'left' ? legs.right : legs.left;
        const dimming = {
          knee: getLegDimming(leg.shin.position, otherLeg.shin.position, pelvis.position, camera),
          foot: getLegDimming(getMidfoot(leg), getMidfoot(otherLeg), pelvis.position, camera),
        };
        return [
          ...poseArm(arms[side], chest, (point) => getClearance(skeleton, point)),
          poseLeg(leg, pelvis, dimming),
          poseFoot(leg, dimming.foot),
        ];
      }),
      ...poseHead(skeleton),
      poseTorso(skeleton),
      ...(chair ? poseChair(chair) : []),
    ];
  };
}

/** Returns the cached rig whose meshes and textures suit `pixelsPerMetre`. */
function getRig(dancerId: DancerId, pixelsPerMetre: number): Rig {
  const resolution = MathUtils.ceilPowerOfTwo(
    MathUtils.clamp(pixelsPerMetre / MAX_MAGNIFICATION, RESOLUTION.min, RESOLUTION.max),
  );
  const key = `${dancerId}-${resolution}`;
  const rig = rigs.get(key) ?? createRig(APPEARANCES[dancerId], resolution);
  rigs.set(key, rig);
  return rig;
}

/** Draws the shot's dancer and her chair. */
export function drawFigure(picture: Picture, { skeleton, dancerId = 'young' }: Shot, camera: Camera): void {
  const poseRig = getRig(dancerId, camera.pixelsPerMetre);
  drawMeshes(picture, poseRig(skeleton, camera), camera);
}
