import { MathUtils, Vector2, type Vector3 } from 'three';
import type { Side } from '../../../../content/movement/pose';
import { radians, type BallAngles } from '../body/geometry';
import { add, JOINTS, read, type Angles } from '../body/joints';
import { getRootPosition } from '../solver/posture';
import { ANKLE } from '../solver/targetAngles';
import type { Segment } from './easing';
import { isAirborne, type Keyframe } from './keyframes';
import { getSteppingContacts } from './supports';

const GRAVITY = 9.81;
/** The flexion that each joint gains at the middle of a step. */
const STEP = { hip: radians(20), hipOnFloor: radians(7), knee: radians(42), ankle: radians(30), elbow: radians(55) };
/** The fraction of a hand's path over which its fingers open or close. */
const GRIP_CHANGE_FRACTION = 0.12;

/** Curves a ball joint's path so that a limb keeps its height from front to side. A swing right across is unchanged. */
export function applyArcPath(angles: Angles, joint: BallAngles, { from, to, progress }: Segment): void {
  const getSwing = (source: Angles) => new Vector2(read(source, joint.forward), read(source, joint.out));
  const [start, end, swing] = [getSwing(from.posture.angles), getSwing(to.posture.angles), getSwing(angles)];
  // The bearing of a much smaller swing is incidental, and an arc from it would make the limb dip.
  const sizeRatio = Math.min(start.length(), end.length()) / Math.max(start.length(), end.length(), Number.EPSILON);
  const arcWeight =
    MathUtils.smoothstep(sizeRatio, 0.2, 0.4) *
    (1 - MathUtils.smoothstep(start.angleTo(end), radians(115), radians(140)));
  const arcRadius = MathUtils.lerp(start.length(), end.length(), progress);
  swing.setLength(MathUtils.lerp(swing.length(), arcRadius, arcWeight));
  angles[joint.forward] = swing.x;
  angles[joint.out] = swing.y;
}

/** Lifts each foot or hand that steps to a new anchor. */
export function liftSteppingLimbs(angles: Angles, { from, to, progress }: Segment): void {
  const lift = Math.sin(Math.PI * progress);
  for (const { plant } of getSteppingContacts(from.posture, to.posture)) {
    if (plant?.kind === 'palm') add(angles, JOINTS.arms[plant.side].elbow, STEP.elbow * lift);
    if (plant?.kind !== 'sole') continue;
    const leg = JOINTS.legs[plant.side];
    const turnout = read(angles, leg.twist);
    const hip = plant.standing ? STEP.hip : STEP.hipOnFloor;
    const { out = 0, forward = 0 } = to.posture.key.pose[`${plant.side}Leg`].stance ?? {};
    // Lifted forwards, a leg that crosses behind would pass through the other.
    const crossesBehind = out < 0 && forward < 0;
    if (!crossesBehind) add(angles, leg.forward, hip * lift * Math.cos(turnout));
    add(angles, leg.out, hip * lift * Math.sin(turnout));
    if (!plant.standing) continue;
    add(angles, leg.knee, STEP.knee * lift);
    add(angles, leg.ankle, Math.min(STEP.ankle, Math.max(0, radians(ANKLE.pointed) - read(angles, leg.ankle))) * lift);
  }
}

/** Opens the fingers as soon as a hand leaves a grip, and closes them only as it arrives at one. */
export function openTravellingHand(angles: Angles, side: Side, { from, to, progress }: Segment): void {
  const [wasGripping, willGrip] = [from, to].map(({ posture }) =>
    Boolean(posture.grips[side] ?? posture.chairGrips[side]),
  );
  if (wasGripping === willGrip) return;
  const start = wasGripping ? 0 : 1 - GRIP_CHANGE_FRACTION;
  const { fingers } = JOINTS.arms[side];
  angles[fingers] = MathUtils.lerp(
    read(from.posture.angles, fingers),
    read(to.posture.angles, fingers),
    MathUtils.smoothstep(progress, start, start + GRIP_CHANGE_FRACTION),
  );
}

/** Returns the ballistic position of the pelvis, or undefined while she is on the floor. */
export function getFlightPosition(keyframes: Keyframe[], { from, to }: Segment, sec: number): Vector3 | undefined {
  if (!isAirborne(from.posture) && !isAirborne(to.posture)) return undefined;
  const takeOff = keyframes.findLast((keyframe) => keyframe.kind === 'spring' && keyframe.sec <= from.sec);
  const landing = keyframes.find((keyframe) => keyframe.kind === 'spring' && keyframe.sec >= to.sec);
  if (!takeOff || !landing) return undefined;
  const position = getRootPosition(takeOff.posture).lerp(
    getRootPosition(landing.posture),
    MathUtils.inverseLerp(takeOff.sec, landing.sec, sec),
  );
  return position.setY(position.y + (GRAVITY / 2) * (sec - takeOff.sec) * (landing.sec - sec));
}
