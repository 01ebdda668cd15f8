import {
  arm,
  arms,
  at,
  createRightLegPose,
  demiPlie,
  leg,
  legs,
  link,
  mirror,
  step,
  through,
  turnStep,
  withCounts,
  withPose,
  type Leg,
  type Pose,
  type Step,
} from '../../poses';
import { createClosedLegs, echappe, narrowFirst, secondArmsSide } from './poses';

export function repeatToEachWall(quarterTurn: Step[]): Step[] {
  return Array.from({ length: 4 }, () => quarterTurn).flat();
}

/** Turns a quarter to the right with the arms and rise of `pose`: the right foot opens, and the left joins it. */
export function createWalkedQuarterTurn(pose: Pose, counts: number): Step {
  return link(counts, [
    through(counts / 2, { ...pose, ...createClosedLegs(45) }, { turn: 45, steps: ['rightLeg'] }),
    through(counts, { ...pose, ...narrowFirst }, { turn: 45, steps: ['leftLeg'] }),
  ]);
}

const ballOfFootBehind: Leg = {
  lift: 14,
  toward: 75,
  knee: 52,
  turnout: 'ballet',
  point: 0.4,
  toes: -1,
  floor: 'foot',
};

const ballOfFootBeside: Leg = { ...ballOfFootBehind, lift: 27, toward: 58, knee: 56, point: 0.9, toes: -0.6 };

/** The same step, pushed off from a flat foot and with the working foot on its ball instead of on the standing leg. */
export function withToesOnFloor(standard: Step): Step {
  const lowerLeg = (original: Leg): Leg => {
    if (original.toeAt) return original.toeAt.place === 'back' ? ballOfFootBehind : ballOfFootBeside;
    return original.isKneeFree ? { ...original, heel: 0 } : original;
  };
  const keys = standard.keys.map(({ pose, ...key }) => ({
    ...key,
    pose: { ...pose, ...legs(lowerLeg(pose.rightLeg), lowerLeg(pose.leftLeg)) },
  }));
  return { ...standard, keys };
}

/** Aimed slightly forward, since narrowing the turnout for the turns moves her back. */
export const doubleChaines = withPose(turnStep.chaines(2), { facing: -1.5 });

const singleChaines = turnStep.chaines(1);
/** One turn for a low rise, on which the heels of `singleChaines` would overlap. */
export const lowChaines: Step = {
  ...singleChaines,
  keys: singleChaines.keys.map((key) => (key.turn ? { ...key, pose: { ...key.pose, ...createClosedLegs(40) } } : key)),
};

/** In metres. */
const BOURREE_STEP_LENGTH = 0.1;
const BOURREE_COUNTS = 4;

/** Travels to the right from and to `closed`, in `pairCount` steps of each foot. */
export function createBourree(closed: Pose, pairCount: number): Step {
  const widen = ({ stance, ...standingLeg }: Leg): Leg => ({
    ...standingLeg,
    stance: stance && { ...stance, out: stance.out + BOURREE_STEP_LENGTH / 2 },
  });
  const open = { ...closed, ...legs(widen(closed.rightLeg), widen(closed.leftLeg)) };
  // `steps` would lift each knee as in a walk.
  const keys = Array.from({ length: pairCount }, (_, index) => [
    through(index + 0.5, open, { slides: ['rightLeg'] }),
    through(index + 1, closed, { slides: ['leftLeg'] }),
  ]);
  return withCounts(step('bourree', pairCount, keys.flat()), BOURREE_COUNTS);
}

/** From `fifth`, rises into `sousSus` for `bourree`, and then changes feet with a tendu of the right leg. */
export function createBourreeCrossing(fifth: Pose, sousSus: Pose, bourree: Step): Step[] {
  return [
    step('sous-sus', 2, [at(0.8, { ...fifth, ...arms(arm.allongeLow) }), at(2, sousSus, { slides: ['rightLeg'] })]),
    bourree,
    step('tendu', 2, [at(1, createRightLegPose(leg.tendu('side'))), at(2, mirror(fifth))]),
  ];
}

/** The right foot steps out of `closed` for the rise, and closes with the feet changed. */
export function createSteppedEchappe(closed: Pose): Step {
  return step('echappe-releve', 8, [
    at(1, { ...closed, ...demiPlie }),
    at(2, secondArmsSide, { steps: ['rightLeg'] }),
    at(3, echappe, { hold: 1 }),
    at(5, secondArmsSide),
    at(7, mirror(closed), { steps: ['rightLeg'] }),
  ]);
}
