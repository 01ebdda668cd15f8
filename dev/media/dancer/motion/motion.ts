import { MathUtils } from 'three';
import type { Side } from '../../../../content/movement/pose';
import { bodyOf, type Body } from '../body/body';
import { perSide, SIDES, type BallAngles } from '../body/geometry';
import { JOINTS, perJoint, read, type Angles } from '../body/joints';
import { sameContact } from '../solver/contacts';
import { elbowDirection } from '../solver/extremities';
import { blendGrips, keepHold } from '../solver/holds';
import { placeOf, type Posture } from '../solver/posture';
import { easingOf, type Stretch } from './easing';
import { getFreeLegs, applyFloorConstraints } from './grounding';
import type { Mark } from './score';
import { carry, contactsBetween } from './supports';
import { flightAt, liftSteps, roundThePath, spot } from './technique';

type Solution = Pick<Posture, 'angles' | 'contacts'>;

/** The dancer at one instant. */
export interface Instant extends Solution {
  body: Body;
}

export type Motion = (sec: number) => Instant;

/** Joints that keep time together. */
interface Track {
  joints: number[];
  balls: BallAngles[];
  stretchAt: (sec: number) => Stretch;
}

const LEG_HOLDS = ['thigh', 'knee', 'shin', 'ankle', 'foot', 'leg'];

export function createInstant({ angles, contacts }: Solution): Instant {
  return { angles, contacts, body: bodyOf(angles) };
}

/** Dances through the marks: blends their angles, then puts her back on her supports, which a blend alone lets slip. */
export function createMotion(marks: Mark[]): Motion {
  const { root, pelvis, lowerBack, upperBack, head, legs, arms } = JOINTS;
  const written = marks.filter(({ kind }) => kind !== 'spring');
  const carriage = trackOf(marks, [root, pelvis, lowerBack, upperBack, legs.right, legs.left], [legs.right, legs.left]);
  const armTracks = perSide((side) => trackOf(written, [arms[side]], [arms[side]]));
  const tracks = [carriage, trackOf(written, [head], []), armTracks.right, armTracks.left];
  const jumpingLegs = perSide((side) => {
    const pushing = marks.filter(
      ({ kind, posture }) => kind !== 'spring' || sameContact(posture.contacts, { part: `${side}Foot` }),
    );
    return trackOf(pushing, [legs[side]], [legs[side]]);
  });

  const solveFrame = (sec: number): Solution => {
    const stretch = carriage.stretchAt(sec);
    const { progress } = stretch;
    const [from, to] = [stretch.from.posture, stretch.to.posture];
    if (from === to) return from;

    const blended = perJoint(0);
    const contacts = contactsBetween(from, to, progress);
    for (const track of tracks) blend(blended, track, sec);
    if (stretch.from.kind === 'spring' || stretch.to.kind === 'spring') {
      // A leg that does not push off has the whole jump for its own path.
      for (const side of getFreeLegs(contacts)) blend(blended, jumpingLegs[side], sec);
    }
    const flight = flightAt(marks, stretch, sec);
    (flight ?? carry(placeOf(from), placeOf(to), from, to, progress)).toArray(blended, root.x);
    liftSteps(blended, stretch);
    spot(blended, stretch);

    const angles = applyFloorConstraints(blended, contacts, stretch);
    for (const side of SIDES) keepLastingHold(angles, side, armTracks[side].stretchAt(sec));
    return { angles, contacts };
  };

  // Framing, both sides and the checks all ask for the same frames.
  const solutions = new Map<string, Solution>();
  let latest: Instant | undefined;
  return (sec) => {
    const moment = sec.toFixed(4);
    const solution = solutions.get(moment) ?? solveFrame(sec);
    solutions.set(moment, solution);
    // Every frame of a hold has the same angles.
    if (latest?.angles !== solution.angles) latest = createInstant(solution);
    return latest;
  };
}

function trackOf(marks: Mark[], groups: Record<string, number>[], balls: BallAngles[]): Track {
  const joints = groups.flatMap((group) => Object.values(group));
  return { joints, balls, stretchAt: easingOf(marks, joints) };
}

function blend(angles: Angles, { joints, balls, stretchAt }: Track, sec: number): void {
  const stretch = stretchAt(sec);
  const { from, to, progress } = stretch;
  for (const joint of joints) {
    angles[joint] = MathUtils.lerp(read(from.posture.angles, joint), read(to.posture.angles, joint), progress);
  }
  for (const ball of balls) roundThePath(angles, ball, stretch);
}

/** A hand stays on what it holds at both ends of the way, and slides along a leg from one hold to another. */
function keepLastingHold(angles: Angles, side: Side, { from, to, progress }: Stretch): void {
  const [before, after] = [from, to].map(({ posture }) => {
    const { hold } = posture.key.pose[`${side}Arm`];
    return hold && `${hold.side ?? side} ${LEG_HOLDS.includes(hold.part) ? 'leg' : hold.part}`;
  });
  const [start, end] = [from.posture.grips[side], to.posture.grips[side]];
  if (!start || !end || before !== after) return;
  keepHold(angles, side, blendGrips(start, end, progress), elbowDirection(bodyOf(angles), side));
}
