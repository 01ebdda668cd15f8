import { MathUtils, Vector3 } from 'three';
import { roundCount, type Key, type Movement } from '../../../../content/movement/movement';
import type { Bend, Leg, Pose } from '../../../../content/movement/pose';
import type { Level } from '../../../../src/domain/catalogue/vocabulary';
import { FULL_TURN } from '../body/geometry';
import { findContact } from '../solver/contacts';
import { getRootPosition, solvePosture, translatePosture, type Posture } from '../solver/posture';

export interface Keyframe {
  sec: number;
  posture: Posture;
  /** `held` ends a hold. `spring` is inserted where a jump leaves or meets the floor. */
  kind: 'arrival' | 'passing' | 'held' | 'spring';
}

/** One phrase, solved. */
export interface KeyframeSequence {
  keyframes: Keyframe[];
  first: Posture;
  last: Posture;
  /** The last key as solved, before a repeated phrase replaces it with `first` to close the loop. */
  unjoined: Posture;
}

/** Of the time between a plié and the top of the jump, the fraction spent in the air. */
const AIRBORNE_FRACTION = 0.55;
const MAX_ASCENT_SEC: Record<Level, number> = { beginner: 0.16, intermediate: 0.19, advanced: 0.22 };
/** The fraction of a jump's travel that her pelvis covers while she pushes off, and again while she lands. */
const GROUND_TRAVEL_FRACTION = 0.2;
/** In degrees: she leaves and meets the floor through almost straight knees and the balls of her feet. */
const PUSH_OFF = { knee: 12, heel: 45 };

/** Returns the posture of the key at `count`, or undefined if no key is there. */
export function findPosture({ keyframes }: KeyframeSequence, count: number): Posture | undefined {
  return keyframes.find(({ posture }) => roundCount(posture.key.count) === roundCount(count))?.posture;
}

export function isAirborne({ contacts }: Posture): boolean {
  return contacts.length === 0;
}

export function solveKeyframes({ keys, counts, repeats }: Movement, level: Level, countSec: number): KeyframeSequence {
  const [firstKey, ...laterKeys] = keys;
  const lastKey = laterKeys.at(-1) ?? firstKey;
  const closingKeys: Key[] =
    lastKey.count + (lastKey.hold ?? 0) < counts ? [{ ...firstKey, count: counts, hold: 0 }] : [];

  const first = solvePosture({ ...firstKey, turn: 0 }, level);
  const postures = [first];
  for (const key of [...laterKeys, ...closingKeys]) postures.push(solvePosture(key, level, postures.at(-1)));

  const unjoined = postures.at(-1) ?? first;
  const last = repeats > 1 ? { ...matchTurnCount(first, unjoined), key: unjoined.key } : unjoined;
  const keyframes = postures.with(-1, last).flatMap((posture) => createKeyframes(posture, countSec));
  return { keyframes: insertSprings(keyframes, level), first, last, unjoined };
}

/** Adds the whole turns to `posture` that bring its facing nearest to that of `other`. */
function matchTurnCount(posture: Posture, other: Posture): Posture {
  return translatePosture(posture, new Vector3(), Math.round((other.facing - posture.facing) / FULL_TURN));
}

/** Solves `Movement.start`, positioned so that it shares a contact with `neighbour`, an end of the phrase. */
export function solveStartPosture(pose: Pose, level: Level, neighbour: Posture): Posture {
  const start = matchTurnCount(solvePosture({ count: 0, pose }, level), neighbour);
  const [offset = getRootPosition(neighbour).sub(getRootPosition(start)).setY(0)] = start.contacts.flatMap(
    (contact) => {
      const target = findContact(neighbour.contacts, contact)?.anchor;
      return target && contact.anchor ? target.clone().sub(contact.anchor) : [];
    },
  );
  return translatePosture(start, offset);
}

function createKeyframes(posture: Posture, countSec: number): Keyframe[] {
  const { count, hold, passing } = posture.key;
  const arrival: Keyframe = {
    sec: count * countSec,
    posture,
    kind: passing || isAirborne(posture) ? 'passing' : 'arrival',
  };
  return hold ? [arrival, { sec: (count + hold) * countSec, posture, kind: 'held' }] : [arrival];
}

function insertSprings(keyframes: Keyframe[], level: Level): Keyframe[] {
  const grounded = keyframes.filter(({ posture }) => !isAirborne(posture));
  return keyframes.flatMap((keyframe, index) => {
    const next = keyframes[index + 1];
    if (!next || isAirborne(keyframe.posture) === isAirborne(next.posture)) return keyframe;
    const spring = isAirborne(next.posture)
      ? createSpring(keyframe, next, grounded[grounded.indexOf(keyframe) + 1] ?? keyframe, level)
      : createSpring(next, keyframe, grounded[grounded.indexOf(next) - 1] ?? next, level);
    return [keyframe, spring];
  });
}

/** `ground` is the plié at this end of the jump, `air` the key next to it, and `opposite` the plié at the other end. */
function createSpring(ground: Keyframe, air: Keyframe, opposite: Keyframe, level: Level): Keyframe {
  const gapSec = ground.sec - air.sec;
  const sec = air.sec + Math.sign(gapSec) * Math.min(Math.abs(gapSec) * AIRBORNE_FRACTION, MAX_ASCENT_SEC[level]);
  const { pose, count } = ground.posture.key;
  const extendLeg = (leg: Leg): Leg => (leg.stance ? { ...leg, ...PUSH_OFF } : { ...leg, floor: undefined });
  const trunk = interpolateTrunk(pose, air.posture.key.pose, (ground.sec - sec) / gapSec);
  const key = {
    count,
    pose: { ...pose, ...trunk, rightLeg: extendLeg(pose.rightLeg), leftLeg: extendLeg(pose.leftLeg) },
  };
  const travel = getRootPosition(opposite.posture).sub(getRootPosition(ground.posture)).setY(0);
  const posture = solvePosture(key, level, ground.posture, travel.multiplyScalar(GROUND_TRAVEL_FRACTION));
  return { sec, posture, kind: 'spring' };
}

function interpolateTrunk(from: Pose, to: Pose, progress: number): Pick<Pose, 'pelvis' | 'lowerBack' | 'upperBack'> {
  const interpolateBend = (start: Bend = {}, end: Bend = {}): Bend => {
    const [forward, right, turn] = (['forward', 'right', 'turn'] as const).map((axis) =>
      MathUtils.lerp(start[axis] ?? 0, end[axis] ?? 0, progress),
    );
    return { forward, right, turn };
  };
  return {
    pelvis: interpolateBend(from.pelvis, to.pelvis),
    lowerBack: interpolateBend(from.lowerBack, to.lowerBack),
    upperBack: interpolateBend(from.upperBack, to.upperBack),
  };
}
