import type { Side } from '../../../../content/movement/pose';
import type { Level } from '../../../../src/domain/catalogue/vocabulary';
import { toWorldDirection, radians, toLocalDirection, SIDES, SIGN, Y } from '../body/geometry';
import { JOINTS, read, type BendJoint } from '../body/joints';
import { TURNOUT } from '../solver/targetAngles';
import { getBackBend, getThighSpread } from './measurements';
import { measureAngle, findViolations, type Measure, type Sample } from './samples';

/** In degrees: the maximum that a learner of each level is shown. */
const LEVEL_RANGES = {
  beginner: {
    legHeight: 60,
    hamstring: 120,
    hipBack: 38,
    split: 128,
    straddle: 100,
    arch: 45,
    curl: 75,
    lean: 35,
    twist: 50,
  },
  intermediate: {
    legHeight: 92,
    hamstring: 140,
    hipBack: 85,
    split: 155,
    straddle: 135,
    arch: 65,
    curl: 85,
    lean: 45,
    twist: 60,
  },
  advanced: {
    legHeight: 125,
    hamstring: 165,
    hipBack: 95,
    split: 180,
    straddle: 180,
    arch: 90,
    curl: 95,
    lean: 55,
    twist: 75,
  },
} satisfies Record<Level, Record<string, number>>;

/** In degrees: the anatomical limits. */
const HUMAN_RANGES = { knee: 162, ankle: 52, ankleRoll: 38, wrist: 112, neck: 65, neckLean: 45, neckTurn: 85 };
const STRAIGHT_KNEE = radians(30);

export function findRangeProblems(samples: Sample[], level: Level): string[] {
  return findViolations(samples, (sample) => [
    ...measureTrunk(sample, level),
    measureLegSpread(sample, level),
    ...SIDES.flatMap((side) => measureLimbs(sample, side, level)),
  ]);
}

function measureTrunk(sample: Sample, level: Level): Measure[] {
  const limits = LEVEL_RANGES[level];
  const getNeckAngle = (axis: keyof BendJoint) => Math.abs(read(sample.angles, JOINTS.head[axis]));
  return [
    measureAngle('the back arches', -getBackBend(sample, 'forward'), limits.arch),
    measureAngle('the back curls', getBackBend(sample, 'forward'), limits.curl),
    measureAngle('the back bends sideways', Math.abs(getBackBend(sample, 'right')), limits.lean),
    measureAngle('the back twists', Math.abs(getBackBend(sample, 'turn')), limits.twist),
    measureAngle('the neck bends', getNeckAngle('forward'), HUMAN_RANGES.neck),
    measureAngle('the neck leans', getNeckAngle('right'), HUMAN_RANGES.neckLean),
    measureAngle('the neck turns', getNeckAngle('turn'), HUMAN_RANGES.neckTurn),
  ];
}

function measureLegSpread(sample: Sample, level: Level): Measure {
  const { body, angles } = sample;
  const [right, left] = [toWorldDirection(body.legs.right.thigh, Y), toWorldDirection(body.legs.left.thigh, Y)];
  const apart = toLocalDirection(body.pelvis, right.clone().sub(left)).normalize();
  const hasStraightLegs = SIDES.every((side) => read(angles, JOINTS.legs[side].knee) < STRAIGHT_KNEE);
  const kind = hasStraightLegs && Math.abs(apart.x) > Math.SQRT1_2 ? 'straddle' : 'split';
  return measureAngle(`the thighs open in a ${kind} of`, getThighSpread(sample), LEVEL_RANGES[level][kind]);
}

function measureLimbs({ angles, body, contacts, chairGrips }: Sample, side: Side, level: Level): Measure[] {
  const limits = LEVEL_RANGES[level];
  const leg = JOINTS.legs[side];
  const knee = read(angles, leg.knee);
  const measures = [
    measureAngle(`the ${side} hip bends, less its knee's bend,`, read(angles, leg.forward) - knee, limits.hamstring),
    measureAngle(`the ${side} thigh is behind the line of the pelvis by`, -read(angles, leg.forward), limits.hipBack),
    measureAngle(`the ${side} knee bends`, knee, HUMAN_RANGES.knee),
    measureAngle(`the ${side} ankle flexes`, -read(angles, leg.ankle), HUMAN_RANGES.ankle),
    measureAngle(`the ${side} ankle rolls`, Math.abs(read(angles, leg.ankleRoll)), HUMAN_RANGES.ankleRoll),
    measureAngle(`the ${side} wrist bends`, Math.abs(read(angles, JOINTS.arms[side].wrist)), HUMAN_RANGES.wrist),
  ];
  const [support, ...others] = contacts;
  const isPropped = others.length > 0 || SIDES.some((hand) => chairGrips[hand]?.surface === 'seat');
  if (support?.plant?.standing && !isPropped && knee < STRAIGHT_KNEE) {
    measures.push(
      measureAngle(
        `the ${side} leg is raised`,
        toWorldDirection(body.legs[side].thigh, Y).angleTo(Y),
        limits.legHeight,
      ),
    );
  }
  const print = contacts.find((contact) => contact.plant?.standing && contact.plant.side === side)?.plant;
  if (print) {
    const turnout = SIGN[side] * (print.heading - read(angles, JOINTS.root.facing));
    measures.push(measureAngle(`the ${side} foot turns out`, turnout, TURNOUT[level]));
  }
  return measures;
}
