import type { Key, Movement } from '../../../../content/movement/movement';
import type { Side } from '../../../../content/movement/pose';
import { computeBody } from '../body/body';
import { wrapAngle, SIDES } from '../body/geometry';
import { JOINTS, read } from '../body/joints';
import { getPartHeight, formatPartName } from '../body/surface';
import type { Dance } from '../dance';
import { COMPLIANCE } from '../solver/compliance';
import { getPalmPosition } from '../solver/holds';
import { getRootPosition, type Posture } from '../solver/posture';
import { formatCount, measureDistance, measureAngle, findViolations, type Measure } from './samples';

const MOST = { missCm: 4, hoverCm: 1, driftCm: 4, forcedDegrees: 10, unjoinedDegrees: 12 };

/** Faults in how the keys are laid out, which leave nothing to solve. */
export function findLayoutProblems({ keys, counts, repeats, poster }: Movement): string[] {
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
  if (keys.some((key) => isOffFloor(key) && (key.hold || key.count === 0 || key.count === counts))) {
    problems.push('a pose with nothing on the floor is a jump: it cannot be held, or begin or end the phrase');
  }
  return problems;
}

function isOffFloor({ pose }: Key): boolean {
  return !pose.on?.length && SIDES.every((side) => !pose[`${side}Leg`].floor && !pose[`${side}Arm`].floor);
}

/** Where the solved keys are not what was written. */
export function findKeyProblems(dance: Dance): string[] {
  const keys = dance.sequence.keyframes
    .filter(({ kind }) => kind !== 'spring')
    .map(({ posture }) => ({ posture, location: formatCount(posture.key.count) }));
  const start = dance.approach ? [{ posture: dance.approach.waiting, location: 'start' }] : [];
  return [
    ...findViolations([...start, ...keys], ({ posture }) => [...missMeasures(posture), ...forcedMeasures(posture)]),
    ...findViolations([{ location: 'the end of the phrase' }], () => joinMeasures(dance)),
  ];
}

function missMeasures({ angles, grips, contacts }: Posture): Measure[] {
  const body = computeBody(angles);
  const getGripDistance = (side: Side) => grips[side]?.(body).point.distanceTo(getPalmPosition(body, side)) ?? 0;
  return [
    ...SIDES.map((side) => measureDistance(`the ${side} hand misses its hold by`, getGripDistance(side), MOST.missCm)),
    ...contacts.map(({ part }) =>
      measureDistance(`${formatPartName(part)}: short of the floor by`, getPartHeight(body, part), MOST.hoverCm),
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

/** A firm joint only yields when the supports cannot be reached in any other way. */
function forcedMeasures({ angles, targetAngles, compliance }: Posture): Measure[] {
  return FORCIBLE_JOINTS.map(({ name, joints }) => {
    const strays = joints
      .filter((joint) => compliance[joint] === COMPLIANCE.firm)
      .map((joint) => read(angles, joint) - read(targetAngles, joint));
    return measureAngle(
      `to reach her supports, ${name} is forced from what is written by`,
      Math.hypot(...strays),
      MOST.forcedDegrees,
    );
  });
}

function joinMeasures({ entry, sequence: { first, unjoined } }: Dance): Measure[] {
  if (entry.movement.repeats === 1) return [];
  const jointGaps = first.angles
    .map((angle, joint) => Math.abs(angle - read(unjoined.angles, joint)))
    .slice(JOINTS.root.pitch);
  return [
    measureDistance(
      'she has travelled from where it began by',
      getRootPosition(first).distanceTo(getRootPosition(unjoined)),
      MOST.driftCm,
    ),
    measureAngle('she faces away from how it began by', Math.abs(wrapAngle(unjoined.facing - first.facing, 0)), 0),
    measureAngle('her pose differs from the first by', Math.max(...jointGaps), MOST.unjoinedDegrees),
  ];
}
