import { MathUtils } from 'three';
import { FULL_TURN, getHeading, radians, wrapAngle } from '../body/geometry';
import { add, JOINTS, read, type Angles } from '../body/joints';
import { getRootPosition } from '../solver/posture';
import type { Keyframe } from './keyframes';

/** An unbroken rotation in one direction, which may span several keyframes. */
export interface Turn {
  from: Keyframe;
  to: Keyframe;
}

const MIN_ANGLE = radians(170);
/** A slower turn is a promenade, in which the head goes with the body. */
const MIN_SPEED_PER_SEC = radians(80);
/** A turn that covers this distance, in metres, spots where it travels. */
const MIN_TRAVEL = 0.35;
const MAX_NECK_TURN = radians(74);
const MAX_EYE_TURN = radians(25);
/** The fraction of the rotation between two spots during which the head whips from one shoulder to the other. */
const WHIP_FRACTION = 0.38;
/** The rotation over which the written head gives way to the spot, and takes over again at the end. */
const BLEND_ANGLE = radians(70);

export function findSpottedTurns(keyframes: Keyframe[]): Turn[] {
  const turns: Turn[] = [];
  keyframes.forEach((to, index) => {
    const segment = { from: keyframes[index - 1] ?? to, to };
    const current = turns.at(-1);
    if (current && getAngle(current) * getAngle(segment) > 0) current.to = to;
    else turns.push(segment);
  });
  return turns.filter((turn) => {
    const size = Math.abs(getAngle(turn));
    return size >= MIN_ANGLE && size / (turn.to.sec - turn.from.sec) >= MIN_SPEED_PER_SEC;
  });
}

/** Turns the head and eyes in `angles` so that they are last to leave the spot and first to return to it. */
export function applySpotting(angles: Angles, turn: Turn): void {
  const { facing: facingJoint } = JOINTS.root;
  const facing = read(angles, facingJoint);
  const { neck, eyes } = computeSpotAngles(turn, facing);
  angles[JOINTS.head.turn] = neck;
  angles[JOINTS.eyes.turn] = eyes;
  for (const { posture } of [turn.from, turn.to]) {
    const weight = 1 - MathUtils.smoothstep(Math.abs(facing - posture.facing), 0, BLEND_ANGLE);
    const atEnd = computeSpotAngles(turn, posture.facing);
    add(angles, JOINTS.head.turn, weight * (read(posture.angles, JOINTS.head.turn) - atEnd.neck));
    add(angles, JOINTS.eyes.turn, weight * (read(posture.angles, JOINTS.eyes.turn) - atEnd.eyes));
  }
}

function getAngle({ from, to }: Turn): number {
  return to.posture.facing - from.posture.facing;
}

/** Returns the heading of one spot, and the rotation between spots. A partial turn has a spot at each end. */
function getSpots(turn: Turn): { heading: number; period: number } {
  const size = Math.abs(getAngle(turn));
  const travel = getRootPosition(turn.to.posture).sub(getRootPosition(turn.from.posture)).setY(0);
  const turnCount = Math.max(1, Math.round(size / FULL_TURN));
  return travel.length() > MIN_TRAVEL && size > 0.75 * FULL_TURN
    ? { heading: getHeading(travel), period: FULL_TURN }
    : { heading: turn.to.posture.facing, period: size / turnCount };
}

function computeSpotAngles(turn: Turn, facing: number): { neck: number; eyes: number } {
  const { heading, period } = getSpots(turn);
  const toSpot = wrapAngle(heading - facing, 0, period);
  const whip = Math.min(1, (1 - (2 * Math.abs(toSpot)) / period) / WHIP_FRACTION);
  const neck = MathUtils.clamp(toSpot, -MAX_NECK_TURN, MAX_NECK_TURN);
  return { neck: whip * neck, eyes: whip * MathUtils.clamp(toSpot - neck, -MAX_EYE_TURN, MAX_EYE_TURN) };
}
