import { Vector3 } from 'three';
import type { Key, Movement } from '../../../../content/movement/movement';
import type { Leg, Pose } from '../../../../content/movement/pose';
import type { Level } from '../../../../src/domain/catalogue/vocabulary';
import { FULL_TURN } from '../body/geometry';
import { findContact } from '../solver/contacts';
import { translatePosture, getRootPosition, solvePosture, type Posture } from '../solver/posture';

/** A posture at its moment. */
export interface Keyframe {
  sec: number;
  posture: Posture;
  /** `held` ends a hold, and `spring` is the instant of leaving or meeting the floor in a jump. */
  kind: 'arrival' | 'passing' | 'held' | 'spring';
}

/** One phrase, solved. */
export interface KeyframeSequence {
  keyframes: Keyframe[];
  first: Posture;
  last: Posture;
  /** Where the keys lead by themselves, before the end of a repeating phrase is joined to its beginning. */
  unjoined: Posture;
}

/** Of the time between a plié and the top of the jump, the part spent in the air. */
const AIRBORNE_SHARE = 0.55;
const LONGEST_ASCENT_SEC: Record<Level, number> = { beginner: 0.16, intermediate: 0.19, advanced: 0.22 };

export function isAirborne({ contacts }: Posture): boolean {
  return contacts.length === 0;
}

export function solveKeyframes({ keys, counts, repeats }: Movement, level: Level, countSec: number): KeyframeSequence {
  const [opening, ...later] = keys;
  const final = later.at(-1) ?? opening;
  const returnsByItself = final.count + (final.hold ?? 0) < counts;
  const closing: Key[] = returnsByItself ? [{ ...opening, count: counts, hold: 0 }] : [];

  const first = solvePosture({ ...opening, turn: 0 }, level);
  const postures = [first];
  for (const key of [...later, ...closing]) postures.push(solvePosture(key, level, postures.at(-1)));

  const unjoined = postures.at(-1) ?? first;
  const last = repeats > 1 ? { ...woundLike(first, unjoined), key: unjoined.key } : unjoined;
  const keyframes = postures.with(-1, last).flatMap((posture) => marksOf(posture, countSec));
  return { keyframes: withSprings(keyframes, level), first, last, unjoined };
}

/** The posture with as many whole turns behind it as another has. */
function woundLike(posture: Posture, other: Posture): Posture {
  return translatePosture(posture, new Vector3(), Math.round((other.facing - posture.facing) / FULL_TURN));
}

/** A pose to wait in, placed so that it shares a support with the posture that she reaches from it. */
export function solveStartPosture(pose: Pose, level: Level, beside: Posture): Posture {
  const waiting = woundLike(solvePosture({ count: 0, pose }, level), beside);
  const [shift = getRootPosition(beside).sub(getRootPosition(waiting)).setY(0)] = waiting.contacts.flatMap(
    (contact) => {
      const target = findContact(beside.contacts, contact)?.anchor;
      return target && contact.anchor ? target.clone().sub(contact.anchor) : [];
    },
  );
  return translatePosture(waiting, shift);
}

function marksOf(posture: Posture, countSec: number): Keyframe[] {
  const { count, hold, passing } = posture.key;
  const arrival: Keyframe = {
    sec: count * countSec,
    posture,
    kind: passing || isAirborne(posture) ? 'passing' : 'arrival',
  };
  return hold ? [arrival, { sec: (count + hold) * countSec, posture, kind: 'held' }] : [arrival];
}

function withSprings(keyframes: Keyframe[], level: Level): Keyframe[] {
  return keyframes.flatMap((keyframe, index) => {
    const next = keyframes[index + 1];
    if (!next || isAirborne(keyframe.posture) === isAirborne(next.posture)) return keyframe;
    return [
      keyframe,
      isAirborne(next.posture) ? springBetween(keyframe, next, level) : springBetween(next, keyframe, level),
    ];
  });
}

/** She leaves and meets the floor through stretched knees and the balls of her feet. */
function springBetween(ground: Keyframe, air: Keyframe, level: Level): Keyframe {
  const gap = ground.sec - air.sec;
  const sec = air.sec + Math.sign(gap) * Math.min(Math.abs(gap) * AIRBORNE_SHARE, LONGEST_ASCENT_SEC[level]);
  const { pose, count } = ground.posture.key;
  const sprung = (leg: Leg): Leg => (leg.stance ? { ...leg, knee: 12, heel: 45 } : { ...leg, floor: undefined });
  const key = { count, pose: { ...pose, rightLeg: sprung(pose.rightLeg), leftLeg: sprung(pose.leftLeg) } };
  return { sec, posture: solvePosture(key, level, ground.posture), kind: 'spring' };
}
