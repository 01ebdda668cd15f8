import { isAirborne, mapKeys, type Key, type Movement } from './movement';
import type { Leg, Pose } from './pose';
import { transformPose, type PoseTransforms } from './poseTransforms';

export interface Transforms extends PoseTransforms {
  /** Each pose in the air becomes a rise on the feet that she would have jumped from. */
  riseForJump?: true;
  /** Multiplies every turn. 0 removes the turns. */
  turnScale?: number;
  /** Dances this many times slower, with as many times fewer repeats. It must divide `repeats`. */
  slowdown?: 2 | 3 | 4;
}

/**
 * How an easier variant's movement differs from the exercise's. Fields of `Movement` replace the exercise's, and the
 * transforms then apply to the result. `repeats` is derived, so that a side keeps its length.
 */
export type Simplification = Partial<Omit<Movement, 'repeats' | 'twoSided'>> & Transforms;

export function simplifyMovement(standard: Movement, simplification: Simplification): Movement {
  const { riseForJump, turnScale = 1, slowdown = 1 } = simplification;
  const base = mergeMovement(standard, simplification);
  const counts = base.counts * slowdown;
  return {
    ...base,
    counts,
    repeats: (standard.counts * standard.repeats) / counts,
    poster: base.poster * slowdown,
    start: base.start && simplifyPose(base.start, standard, simplification),
    namedSteps: base.namedSteps?.map((step) => ({ ...step, count: step.count * slowdown })),
    keys: mapKeys(riseForJump ? replaceJumps(base.keys) : base.keys, (key) => ({
      ...key,
      count: key.count * slowdown,
      hold: key.hold && key.hold * slowdown,
      turn: key.turn && key.turn * turnScale,
      pose: simplifyPose(key.pose, standard, simplification),
    })),
  };
}

export function simplifyPose(pose: Pose, standard: Movement, simplification: Simplification): Pose {
  const { start, keys } = mergeMovement(standard, simplification);
  return transformPose(pose, simplification, start ?? keys[0].pose);
}

/** The exercise's `start` and `namedSteps` describe its own keys, so other keys do not inherit them. */
function mergeMovement(standard: Movement, simplification: Simplification): Movement {
  const { start, namedSteps, ...independentOfKeys } = standard;
  return { ...(simplification.keys ? independentOfKeys : standard), ...simplification };
}

function replaceJumps(keys: Movement['keys']): Movement['keys'] {
  return mapKeys(keys, ({ travel, ...key }, index): Key => {
    const takeOff = keys.slice(0, index).findLast(({ pose }) => !isAirborne(pose))?.pose;
    if (!takeOff || !isAirborne(key.pose)) return key;
    const rightLeg = getRisingLeg(takeOff.rightLeg) ?? key.pose.rightLeg;
    const leftLeg = getRisingLeg(takeOff.leftLeg) ?? key.pose.leftLeg;
    return { ...key, pose: { ...key.pose, rightLeg, leftLeg, plie: 0, rise: 1 } };
  });
}

function getRisingLeg({ knee, heel, ...leg }: Leg): Leg | undefined {
  return leg.stance && leg;
}
