import { createTransfer } from '../poses/centre';
import { mirror } from './mirror';
import { isAirborne, mapKeys, type Key, type Movement } from './movement';
import { getOnlyStandingLeg, type Leg, type Pose } from './pose';
import { transformPose, type PoseTransforms } from './poseTransforms';

export interface Transforms extends PoseTransforms {
  /** Each pose in the air becomes a rise on the feet that she would have jumped from, or a step onto the other leg. */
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

/** In metres, for a step that replaces a jump. */
const MAX_STEP_LENGTH = 0.4;
const IN_PLACE_STEP_WIDTH = 0.09;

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
    const takeOff = keys.slice(0, index).findLast(({ pose }) => !isAirborne(pose));
    const landing = keys.slice(index).find(({ pose }) => !isAirborne(pose)) ?? keys[0];
    if (!takeOff || !isAirborne(key.pose)) return key;
    const { rightLeg, leftLeg } = createLegChange(takeOff, landing) ?? {
      rightLeg: getRisingLeg(takeOff.pose.rightLeg) ?? key.pose.rightLeg,
      leftLeg: getRisingLeg(takeOff.pose.leftLeg) ?? key.pose.leftLeg,
    };
    return { ...key, pose: { ...key.pose, rightLeg, leftLeg, plie: 0, rise: 1 } };
  });
}

/** For a jump from one leg to the other, returns the step over demi-pointe that replaces it. */
function createLegChange(takeOff: Key, { pose, travel = { right: IN_PLACE_STEP_WIDTH } }: Key): Pose | undefined {
  const [from, to] = [takeOff.pose, pose].map(getOnlyStandingLeg);
  if (!from || !to || from === to) return undefined;
  const { right = 0, forward = 0 } = travel;
  const scale = Math.min(1, MAX_STEP_LENGTH / Math.hypot(right, forward));
  const transfer = createTransfer('demiPointe', Math.abs(right) * scale, forward * scale);
  return to === 'right' ? transfer : mirror(transfer);
}

function getRisingLeg({ knee, heel, ...leg }: Leg): Leg | undefined {
  return leg.stance && leg;
}
