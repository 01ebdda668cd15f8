import { computeBody } from '../body/body';
import { mapSides, radians } from '../body/geometry';
import { getBodySpheres, type BodySphere } from '../body/volume';
import type { Keyframe } from '../motion/keyframes';
import { createMotion } from '../motion/motion';
import type { View } from '../performance';
import type { Posture } from '../solver/posture';
import { adjustGrip, advanceGrip, applyChairGrips, getForwardGrip, slideGrip } from './grips';
import { placeChair, placeChairUnder, type PlacedChair, type PlacementInput } from './placement';
import { getHoldingHands, isBesideRail, type Support } from './support';

/** Spheres of one region within a cell of this size, in metres, count as one. */
const CELL_SIZE = 0.02;
/** Within this facing she is turned to a corner, and a chair beside her stays square to the room as a barre does. */
const MAX_EPAULEMENT = radians(50);

/**
 * Places the chair that `support` or a seated pose needs, to suit all of `keyframeLists`. Returns a function that adds
 * it to a posture and puts the holding hands on it. It is memoized, because holds are detected by posture identity.
 */
export function stageChair(
  keyframeLists: Keyframe[][],
  support: Support | undefined,
  views: View[],
): (posture: Posture) => Posture {
  if (support) {
    const input = { support, views, ...sampleMovement(keyframeLists, support) };
    const placed = placeChair(input);
    return memoize((posture) => holdChair(posture, placed, input));
  }
  const seated = keyframeLists.flat().find(({ posture }) => posture.key.pose.onChair);
  const chair = seated && placeChairUnder(seated.posture);
  return memoize((posture) => ({ ...posture, chair }));
}

function memoize(transform: (posture: Posture) => Posture): (posture: Posture) => Posture {
  const cache = new Map<Posture, Posture>();
  return (posture) => {
    const result = cache.get(posture) ?? transform(posture);
    cache.set(posture, result);
    return result;
  };
}

/** Samples each keyframe and the midpoint between each two. */
function sampleMovement(keyframeLists: Keyframe[][], support: Support): Omit<PlacementInput, 'support' | 'views'> {
  const samples = keyframeLists.flatMap((keyframes) => {
    const motion = createMotion(keyframes);
    return keyframes.flatMap((from, index) => {
      const to = keyframes[index + 1] ?? from;
      const createSample = (sec: number, ends: Keyframe[]) => ({
        body: motion(sec).body,
        handsByEnd: ends.map(({ posture }) => getHoldingHands(support, posture.key.pose)),
      });
      if (to.kind === 'held' && to !== from) return [];
      return [createSample(from.sec, [from]), createSample((from.sec + to.sec) / 2, [from, to])];
    });
  });

  const shoulders = mapSides((side) =>
    samples
      .filter(({ handsByEnd }) => handsByEnd.every((hands) => hands.includes(side)))
      .map(({ body }) => body.arms[side].upperArm.position),
  );
  const spheres = samples.flatMap(({ body, handsByEnd }) =>
    getBodySpheres(body).filter(
      ({ region, side }) => !(side && (region === 'arm' || region === 'hand') && handsByEnd.flat().includes(side)),
    ),
  );
  const firstFacing = keyframeLists[0]?.[0]?.posture.facing ?? 0;
  const isSquareToRoom = support.hands.length === 1 && Math.abs(firstFacing) <= MAX_EPAULEMENT;
  return { facing: isSquareToRoom ? 0 : firstFacing, shoulders, spheres: deduplicateSpheres(spheres) };
}

function deduplicateSpheres(spheres: BodySphere[]): BodySphere[] {
  const getCell = ({ region, centre: { x, y, z } }: BodySphere) =>
    `${region} ${Math.round(x / CELL_SIZE)} ${Math.round(y / CELL_SIZE)} ${Math.round(z / CELL_SIZE)}`;
  return [...new Map(spheres.map((sphere) => [getCell(sphere), sphere])).values()];
}

function holdChair(posture: Posture, { chair, grips }: PlacedChair, { support, facing }: PlacementInput): Posture {
  const body = computeBody(posture.angles);
  const hands = getHoldingHands(support, posture.key.pose);
  const chairGrips = mapSides((side) => {
    const grip = grips[side];
    if (!grip || !hands.includes(side)) return undefined;
    const shoulder = body.arms[side].upperArm.position;
    if (!isBesideRail(support)) return adjustGrip(chair, grip, shoulder);
    const advanced = advanceGrip(chair, grip, body, side, facing);
    return adjustGrip(chair, slideGrip(advanced, getForwardGrip(chair, grip, facing), shoulder), shoulder);
  });
  const angles = [...posture.angles];
  applyChairGrips(angles, chairGrips);
  return { ...posture, angles, chair, chairGrips };
}
