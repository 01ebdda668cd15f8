import { computeBody } from '../body/body';
import { mapSides } from '../body/geometry';
import { getBodySpheres, type BodySphere } from '../body/volume';
import type { Keyframe } from '../motion/keyframes';
import { createMotion } from '../motion/motion';
import type { View } from '../performance';
import type { Posture } from '../solver/posture';
import { adjustGrip, applyChairGrips } from './grips';
import { placeChair, placeChairUnder, type PlacedChair, type PlacementInput } from './placement';
import { getHoldingHands, type Support } from './support';

/** Where the motion between two keyframes is sampled. */
const SAMPLE_FRACTIONS = [0, 1 / 3, 2 / 3, 1];
/** Spheres of one region within a cell of this size, in metres, count as one. */
const CELL_SIZE = 0.02;

/**
 * Places the chair that `support` or a seated pose needs, to suit all of `keyframeLists`. Returns a function that adds
 * it to a posture and puts the holding hands on it. Equal postures give the same object, which is how holds are detected.
 */
export function stageChair(
  keyframeLists: Keyframe[][],
  support: Support | undefined,
  views: View[],
): (posture: Posture) => Posture {
  if (support) {
    const placed = placeChair({ support, views, ...sampleMovement(keyframeLists, support) });
    return memoize((posture) => holdChair(posture, placed, support));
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

function sampleMovement(keyframeLists: Keyframe[][], support: Support): Omit<PlacementInput, 'support' | 'views'> {
  const samples = keyframeLists.flatMap((keyframes) => {
    const motion = createMotion(keyframes);
    return keyframes.flatMap((from, index) => {
      const to = keyframes[index + 1] ?? from;
      return SAMPLE_FRACTIONS.map((fraction) => {
        const ends = [...(fraction < 1 ? [from] : []), ...(fraction > 0 ? [to] : [])];
        return {
          body: motion(from.sec + fraction * (to.sec - from.sec)).body,
          handsByEnd: ends.map(({ posture }) => getHoldingHands(support, posture.key.pose)),
        };
      });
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
  return { facing: keyframeLists[0]?.[0]?.posture.facing ?? 0, shoulders, spheres: deduplicateSpheres(spheres) };
}

function deduplicateSpheres(spheres: BodySphere[]): BodySphere[] {
  const getCell = ({ region, centre }: BodySphere) =>
    [region, ...centre.clone().divideScalar(CELL_SIZE).round()].join();
  return [...new Map(spheres.map((sphere) => [getCell(sphere), sphere])).values()];
}

function holdChair(posture: Posture, { chair, grips }: PlacedChair, support: Support): Posture {
  const { arms } = computeBody(posture.angles);
  const hands = getHoldingHands(support, posture.key.pose);
  const chairGrips = mapSides((side) => {
    const grip = grips[side];
    return grip && hands.includes(side) ? adjustGrip(chair, grip, arms[side].upperArm.position) : undefined;
  });
  const angles = [...posture.angles];
  applyChairGrips(angles, chairGrips);
  return { ...posture, angles, chair, chairGrips };
}
