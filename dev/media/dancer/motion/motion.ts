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
import { createEasing, isPassing, type Segment } from './easing';
import { getFreeLegs, applyFloorConstraints } from './grounding';
import type { Keyframe } from './keyframes';
import { applySpotting, findSpottedTurns } from './spotting';
import { interpolatePosition, interpolateContacts } from './supports';
import { getFlightPosition, liftSteppingLimbs, applyArcPath, openTravellingHand } from './trajectories';

type Solution = Pick<Posture, 'angles' | 'contacts' | 'chair' | 'chairGrips'>;

/** The dancer at one instant. */
export interface Instant extends Solution {
  body: Body;
}

export type Motion = (sec: number) => Instant;

/** Joints that share one easing curve. */
interface Track {
  joints: number[];
  balls: BallAngles[];
  getSegment: (sec: number) => Segment;
}

const LEG_HOLDS = ['thigh', 'knee', 'shin', 'calf', 'ankle', 'foot', 'leg'];

export function createInstant({ angles, contacts, chair, chairGrips }: Solution): Instant {
  return { angles, contacts, chair, chairGrips, body: computeBody(angles) };
}

/** Interpolates the keyframes' angles, then restores the contacts, which slip under interpolation alone. */
export function createMotion(keyframes: Keyframe[]): Motion {
  const { root, pelvis, lowerBack, upperBack, head, eyes, legs, arms } = JOINTS;
  const authoredKeyframes = keyframes.filter(({ kind }) => kind !== 'spring');
  const bodyTrack = createTrack(
    keyframes,
    [root, pelvis, lowerBack, upperBack, legs.right, legs.left],
    [legs.right, legs.left],
  );
  const armTracks = mapSides((side) =>
    createTrack(
      authoredKeyframes,
      [arms[side]],
      [arms[side]],
      (keyframe) => keyframe.posture.key.pose[`${side}Arm`].isPassing ?? isPassing(keyframe),
    ),
  );
  const tracks = [bodyTrack, createTrack(authoredKeyframes, [head, eyes], []), armTracks.right, armTracks.left];
  const jumpLegTracks = mapSides((side) => {
    const legKeyframes = keyframes.filter(
      ({ kind, posture }) => kind !== 'spring' || findContact(posture.contacts, { part: `${side}Foot` }),
    );
    return createTrack(legKeyframes, [legs[side]], [legs[side]]);
  });

  const spottedTurns = findSpottedTurns(keyframes);

  const solveFrame = (sec: number): Solution => {
    const segment = bodyTrack.getSegment(sec);
    const { progress } = segment;
    const [from, to] = [segment.from.posture, segment.to.posture];
    if (from === to) return from;

    const blended = createJointArray(0);
    const contacts = interpolateContacts(from, to, progress);
    for (const track of tracks) interpolateTrack(blended, track, sec);
    if (segment.from.kind === 'spring' || segment.to.kind === 'spring') {
      // A leg that does not push off has the whole jump for its own path.
      for (const side of getFreeLegs(contacts)) interpolateTrack(blended, jumpLegTracks[side], sec);
    }
    const flight = getFlightPosition(keyframes, segment, sec);
    (flight ?? interpolatePosition(getRootPosition(from), getRootPosition(to), from, to, progress)).toArray(
      blended,
      root.x,
    );
    liftSteppingLimbs(blended, segment);
    for (const side of SIDES) openTravellingHand(blended, side, armTracks[side].getSegment(sec));
    const turn = spottedTurns.find((candidate) => candidate.from.sec < sec && sec < candidate.to.sec);
    if (turn) applySpotting(blended, turn);

    const angles = applyFloorConstraints(blended, contacts, segment);
    for (const side of SIDES) maintainHold(angles, side, armTracks[side].getSegment(sec));
    const chairGrips = mapSides((side) => getChairGrip(armTracks[side].getSegment(sec), side));
    applyChairGrips(angles, chairGrips);
    return { angles, contacts, chair: from.chair, chairGrips };
  };

  // Framing, both sides and the checks all request the same frames.
  const solutions = new Map<string, Solution>();
  let latest: Instant | undefined;
  return (sec) => {
    const cacheKey = sec.toFixed(4);
    const solution = solutions.get(cacheKey) ?? solveFrame(sec);
    solutions.set(cacheKey, solution);
    // Every frame of a hold has the same angles.
    if (latest?.angles !== solution.angles) latest = createInstant(solution);
    return latest;
  };
}

function createTrack(
  keyframes: Keyframe[],
  groups: Record<string, number>[],
  balls: BallAngles[],
  passesThrough = isPassing,
): Track {
  const joints = groups.flatMap((group) => Object.values(group));
  return { joints, balls, getSegment: createEasing(keyframes, joints, passesThrough) };
}

function interpolateTrack(angles: Angles, { joints, balls, getSegment }: Track, sec: number): void {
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

/** Keeps a hand on a part that it holds at both ends of the segment. Between two holds on one leg it slides. */
function maintainHold(angles: Angles, side: Side, { from, to, progress }: Segment): void {
  const [before, after] = [from, to].map(({ posture }) => {
    const { hold } = posture.key.pose[`${side}Arm`];
    return hold && `${hold.side ?? side} ${LEG_HOLDS.includes(hold.part) ? 'leg' : hold.part}`;
  });
  const [start, end] = [from.posture.grips[side], to.posture.grips[side]];
  if (!start || !end || before !== after) return;
  reachGrip(angles, side, blendGrips(start, end, progress), getElbowDirection(computeBody(angles), side));
}
