import { MathUtils } from 'three';
import type { Side } from '../../../../content/movement/pose';
import { computeBody, type Body } from '../body/body';
import { mapSides, SIDES, type BallAngles } from '../body/geometry';
import { JOINTS, createJointArray, read, type Angles } from '../body/joints';
import { applyChairGrips, interpolateGrip, type ChairGrip } from '../chair/grips';
import { findContact } from '../solver/contacts';
import { getElbowDirection } from '../solver/extremities';
import { blendGrips, reachGrip } from '../solver/holds';
import { getRootPosition, type Posture } from '../solver/posture';
import { createEasing, type Segment } from './easing';
import { getFreeLegs, applyFloorConstraints } from './grounding';
import type { Keyframe } from './keyframes';
import { interpolatePosition, interpolateContacts } from './supports';
import { getFlightPosition, liftSteppingLimbs, applyArcPath, applySpotting } from './technique';

type Solution = Pick<Posture, 'angles' | 'contacts' | 'chair' | 'chairGrips'>;

/** The dancer at one instant. */
export interface Instant extends Solution {
  body: Body;
}

export type Motion = (sec: number) => Instant;

/** Joints that keep time together. */
interface Track {
  joints: number[];
  balls: BallAngles[];
  getSegment: (sec: number) => Segment;
}

const LEG_HOLDS = ['thigh', 'knee', 'shin', 'ankle', 'foot', 'leg'];

export function createInstant({ angles, contacts, chair, chairGrips }: Solution): Instant {
  return { angles, contacts, chair, chairGrips, body: computeBody(angles) };
}

/** Dances through the keyframes: blends their angles, then puts her back on her supports, which a blend alone lets slip. */
export function createMotion(keyframes: Keyframe[]): Motion {
  const { root, pelvis, lowerBack, upperBack, head, legs, arms } = JOINTS;
  const written = keyframes.filter(({ kind }) => kind !== 'spring');
  const carriage = trackOf(
    keyframes,
    [root, pelvis, lowerBack, upperBack, legs.right, legs.left],
    [legs.right, legs.left],
  );
  const armTracks = mapSides((side) => trackOf(written, [arms[side]], [arms[side]]));
  const tracks = [carriage, trackOf(written, [head], []), armTracks.right, armTracks.left];
  const jumpingLegs = mapSides((side) => {
    const pushing = keyframes.filter(
      ({ kind, posture }) => kind !== 'spring' || findContact(posture.contacts, { part: `${side}Foot` }),
    );
    return trackOf(pushing, [legs[side]], [legs[side]]);
  });

  const solveFrame = (sec: number): Solution => {
    const segment = carriage.getSegment(sec);
    const { progress } = segment;
    const [from, to] = [segment.from.posture, segment.to.posture];
    if (from === to) return from;

    const blended = createJointArray(0);
    const contacts = interpolateContacts(from, to, progress);
    for (const track of tracks) blend(blended, track, sec);
    if (segment.from.kind === 'spring' || segment.to.kind === 'spring') {
      // A leg that does not push off has the whole jump for its own path.
      for (const side of getFreeLegs(contacts)) blend(blended, jumpingLegs[side], sec);
    }
    const flight = getFlightPosition(keyframes, segment, sec);
    (flight ?? interpolatePosition(getRootPosition(from), getRootPosition(to), from, to, progress)).toArray(
      blended,
      root.x,
    );
    liftSteppingLimbs(blended, segment);
    applySpotting(blended, segment);

    const angles = applyFloorConstraints(blended, contacts, segment);
    for (const side of SIDES) keepLastingHold(angles, side, armTracks[side].getSegment(sec));
    const chairGrips = mapSides((side) => getChairGrip(armTracks[side].getSegment(sec), side));
    applyChairGrips(angles, chairGrips);
    return { angles, contacts, chair: from.chair, chairGrips };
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

function trackOf(keyframes: Keyframe[], groups: Record<string, number>[], balls: BallAngles[]): Track {
  const joints = groups.flatMap((group) => Object.values(group));
  return { joints, balls, getSegment: createEasing(keyframes, joints) };
}

function blend(angles: Angles, { joints, balls, getSegment }: Track, sec: number): void {
  const segment = getSegment(sec);
  const { from, to, progress } = segment;
  for (const joint of joints) {
    angles[joint] = MathUtils.lerp(read(from.posture.angles, joint), read(to.posture.angles, joint), progress);
  }
  for (const ball of balls) applyArcPath(angles, ball, segment);
}

/** Returns the grip of a hand that holds the chair at both ends of the segment. */
function getChairGrip({ from, to, progress }: Segment, side: Side): ChairGrip | undefined {
  const [start, end] = [from.posture.chairGrips[side], to.posture.chairGrips[side]];
  return start && end && interpolateGrip(start, end, progress);
}

/** A hand stays on what it holds at both ends of the way, and slides along a leg from one hold to another. */
function keepLastingHold(angles: Angles, side: Side, { from, to, progress }: Segment): void {
  const [before, after] = [from, to].map(({ posture }) => {
    const { hold } = posture.key.pose[`${side}Arm`];
    return hold && `${hold.side ?? side} ${LEG_HOLDS.includes(hold.part) ? 'leg' : hold.part}`;
  });
  const [start, end] = [from.posture.grips[side], to.posture.grips[side]];
  if (!start || !end || before !== after) return;
  reachGrip(angles, side, blendGrips(start, end, progress), getElbowDirection(computeBody(angles), side));
}
