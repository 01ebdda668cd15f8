import { isAirborne, type Movement } from '../../../../content/movement/movement';
import { getOnlyStandingLeg, type Side } from '../../../../content/movement/pose';
import { computeBody } from '../body/body';
import { SIDES, wrapAngle } from '../body/geometry';
import { JOINTS, read } from '../body/joints';
import { formatPartName, getPartHeight } from '../body/surface';
import type { Dance } from '../dance';
import { COMPLIANCE } from '../solver/compliance';
import { getPalmPosition } from '../solver/holds';
import { getRootPosition, type Posture } from '../solver/posture';
import { findViolations, formatCount, measureAngle, measureDistance, type Measure } from './samples';

const MAX_CM = { gripError: 4, contactHeight: 1, drift: 4 };
const MAX_DEGREES = { forced: 10, unjoined: 12 };

/** Reports faults in the layout of a movement, which make it impossible to solve. */
export function findLayoutProblems({ keys, counts, repeats, poster, barre }: Movement): string[] {
  const problems = keys.flatMap(({ count, hold = 0 }, index) => {
    const next = keys[index + 1];
    if (next)
      return count + hold < next.count
        ? []
        : `${formatCount(count)}: the key and its hold leave no time to reach the next key`;
    return count + hold <= counts
      ? []
      : `${formatCount(count)}: the key or its hold runs past the phrase's ${counts} counts`;
  });
  if (keys[0].count !== 0) problems.push('the first key must be at count 0');
  if (!Number.isInteger(counts) || !Number.isInteger(repeats) || Math.min(counts, repeats) < 1) {
    problems.push('counts and repeats must be whole numbers from 1');
  }
  if (poster < 0 || poster > counts) problems.push('the poster must be a count of the phrase');
  if (keys.some((key) => isAirborne(key.pose) && (key.hold || key.count === 0 || key.count === counts))) {
    problems.push('a pose with nothing on the floor is a jump: it cannot be held, or begin or end the phrase');
  }
  keys.forEach(({ count, pose }, index) => {
    const [before, after] = [keys[index - 1]?.pose ?? pose, pose].map(getOnlyStandingLeg);
    if (before && after && before !== after) {
      problems.push(`${formatCount(count)}: she changes legs with no key on both feet or in the air between`);
    }
  });
  if (barre && keys.some(({ pose }) => pose.onChair))
    problems.push('a movement cannot have both `barre` and `onChair`');
  return problems;
}

/** Reports solved keys that differ from the written ones, and a repeated phrase whose ends do not meet. */
export function findKeyProblems(dance: Dance): string[] {
  const keys = dance.sequence.keyframes
    .filter(({ kind }) => kind !== 'spring')
    .map(({ posture }) => ({ posture, location: formatCount(posture.key.count) }));
  const start = dance.approach ? [{ posture: dance.approach.waiting, location: 'start' }] : [];
  return [
    ...findViolations([...start, ...keys], ({ posture }) => [
      ...measureReachErrors(posture),
      ...measureForcedJoints(posture),
    ]),
    ...findViolations([{ location: 'the end of the phrase' }], () => measureLoopErrors(dance)),
  ];
}

function measureReachErrors({ angles, grips, contacts }: Posture): Measure[] {
  const body = computeBody(angles);
  const getGripError = (side: Side) => grips[side]?.(body).point.distanceTo(getPalmPosition(body, side)) ?? 0;
  return [
    ...SIDES.map((side) =>
      measureDistance(`the ${side} hand misses its hold by`, getGripError(side), MAX_CM.gripError),
    ),
    ...contacts.map(({ part, height = 0 }) =>
      measureDistance(
        `${formatPartName(part)}: short of the floor by`,
        getPartHeight(body, part) - height,
        MAX_CM.contactHeight,
      ),
    ),
  ];
}

const FORCIBLE_JOINTS = [
  { name: 'the pelvis', joints: [JOINTS.root.pitch, ...Object.values(JOINTS.pelvis)] },
  { name: 'the back', joints: [...Object.values(JOINTS.lowerBack), ...Object.values(JOINTS.upperBack)] },
  ...SIDES.flatMap((side) => [
    { name: `the ${side} knee`, joints: [JOINTS.legs[side].knee] },
    { name: `the ${side} elbow`, joints: [JOINTS.arms[side].elbow] },
  ]),
];

/** A firm joint deviates from its target only when the contacts cannot be reached in any other way. */
function measureForcedJoints({ angles, targetAngles, compliance }: Posture): Measure[] {
  return FORCIBLE_JOINTS.map(({ name, joints }) => {
    const deviations = joints
      .filter((joint) => compliance[joint] === COMPLIANCE.firm)
      .map((joint) => read(angles, joint) - read(targetAngles, joint));
    return measureAngle(
      `to reach her supports, ${name} is forced from what is written by`,
      Math.hypot(...deviations),
      MAX_DEGREES.forced,
    );
  });
}

function measureLoopErrors({ entry, sequence: { first, unjoined } }: Dance): Measure[] {
  if (entry.movement.repeats === 1) return [];
  const drift = getRootPosition(first).distanceTo(getRootPosition(unjoined));
  const jointErrors = first.angles
    .map((angle, joint) => Math.abs(angle - read(unjoined.angles, joint)))
    .slice(JOINTS.root.pitch);
  return [
    measureDistance('she has travelled from where it began by', drift, MAX_CM.drift),
    measureAngle('she faces away from how it began by', Math.abs(wrapAngle(unjoined.facing - first.facing, 0)), 0),
    measureAngle('her pose differs from the first by', Math.max(...jointErrors), MAX_DEGREES.unjoined),
  ];
}
