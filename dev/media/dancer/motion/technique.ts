import { MathUtils, Vector2, type Vector3 } from 'three';
import { radians, type BallAngles } from '../body/geometry';
import { add, JOINTS, read, type Angles } from '../body/joints';
import { getRootPosition } from '../solver/posture';
import type { Segment } from './easing';
import { isAirborne, type Keyframe } from './keyframes';
import { getSteppingContacts } from './supports';

const GRAVITY = 9.81;
const STEP = { hip: radians(20), hipOnFloor: radians(7), knee: radians(42), ankle: radians(10), elbow: radians(55) };

/** A limb that goes from front to side keeps its height and draws an arc. One that swings right across does not. */
export function applyArcPath(angles: Angles, joint: BallAngles, { from, to, progress }: Segment): void {
  const swingIn = (source: Angles) => new Vector2(read(source, joint.forward), read(source, joint.out));
  const [start, end, swing] = [swingIn(from.posture.angles), swingIn(to.posture.angles), swingIn(angles)];
  const roundness = 1 - MathUtils.smoothstep(start.angleTo(end), radians(115), radians(140));
  const onArc = MathUtils.lerp(start.length(), end.length(), progress);
  swing.setLength(MathUtils.lerp(swing.length(), onArc, roundness));
  angles[joint.forward] = swing.x;
  angles[joint.out] = swing.y;
}

/** Picks up a foot or hand that is on its way to a new place. */
export function liftSteppingLimbs(angles: Angles, { from, to, progress }: Segment): void {
  const lift = Math.sin(Math.PI * progress);
  for (const { plant } of getSteppingContacts(from.posture, to.posture)) {
    if (plant?.kind === 'palm') add(angles, JOINTS.arms[plant.side].elbow, STEP.elbow * lift);
    if (plant?.kind !== 'sole') continue;
    const leg = JOINTS.legs[plant.side];
    const turnout = read(angles, leg.twist);
    const hip = plant.standing ? STEP.hip : STEP.hipOnFloor;
    add(angles, leg.forward, hip * lift * Math.cos(turnout));
    add(angles, leg.out, hip * lift * Math.sin(turnout));
    add(angles, leg.knee, plant.standing ? STEP.knee * lift : 0);
    add(angles, leg.ankle, STEP.ankle * lift);
  }
}

/** Where gravity has her pelvis, while she is in the air. */
export function getFlightPosition(keyframes: Keyframe[], { from, to }: Segment, sec: number): Vector3 | undefined {
  if (!isAirborne(from.posture) && !isAirborne(to.posture)) return undefined;
  const takeOff = keyframes.findLast((keyframe) => keyframe.kind === 'spring' && keyframe.sec <= from.sec);
  const landing = keyframes.find((keyframe) => keyframe.kind === 'spring' && keyframe.sec >= to.sec);
  if (!takeOff || !landing) return undefined;
  const place = getRootPosition(takeOff.posture).lerp(
    getRootPosition(landing.posture),
    MathUtils.inverseLerp(takeOff.sec, landing.sec, sec),
  );
  return place.setY(place.y + (GRAVITY / 2) * (sec - takeOff.sec) * (landing.sec - sec));
}
