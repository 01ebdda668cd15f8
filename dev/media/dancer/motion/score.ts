import { Vector3 } from 'three';
import type { Key, Movement } from '../../../../content/movement/movement';
import type { Leg, Pose } from '../../../../content/movement/pose';
import type { Level } from '../../../../src/domain/catalogue/vocabulary';
import { FULL_TURN } from '../body/geometry';
import { sameContact } from '../solver/contacts';
import { displaced, placeOf, postureOf, type Posture } from '../solver/posture';

/** A posture at its moment. */
export interface Mark {
  sec: number;
  posture: Posture;
  /** `held` ends a hold, and `spring` is the instant of leaving or meeting the floor in a jump. */
  kind: 'arrival' | 'passing' | 'held' | 'spring';
}

/** One phrase, solved. */
export interface Score {
  marks: Mark[];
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

export function scoreOf({ keys, counts, repeats }: Movement, level: Level, countSec: number): Score {
  const [opening, ...later] = keys;
  const final = later.at(-1) ?? opening;
  const returnsByItself = final.count + (final.hold ?? 0) < counts;
  const closing: Key[] = returnsByItself ? [{ ...opening, count: counts, hold: 0 }] : [];

  const first = postureOf({ ...opening, turn: 0 }, level);
  const postures = [first];
  for (const key of [...later, ...closing]) postures.push(postureOf(key, level, postures.at(-1)));

  const unjoined = postures.at(-1) ?? first;
  const last = repeats > 1 ? { ...woundLike(first, unjoined), key: unjoined.key } : unjoined;
  const marks = postures.with(-1, last).flatMap((posture) => marksOf(posture, countSec));
  return { marks: withSprings(marks, level), first, last, unjoined };
}

/** The posture with as many whole turns behind it as another has. */
function woundLike(posture: Posture, other: Posture): Posture {
  return displaced(posture, new Vector3(), Math.round((other.facing - posture.facing) / FULL_TURN));
}

/** A pose to wait in, placed so that it shares a support with the posture that she reaches from it. */
export function waitingBeside(pose: Pose, level: Level, beside: Posture): Posture {
  const waiting = woundLike(postureOf({ count: 0, pose }, level), beside);
  const [shift = placeOf(beside).sub(placeOf(waiting)).setY(0)] = waiting.contacts.flatMap((contact) => {
    const target = sameContact(beside.contacts, contact)?.spot;
    return target && contact.spot ? target.clone().sub(contact.spot) : [];
  });
  return displaced(waiting, shift);
}

function marksOf(posture: Posture, countSec: number): Mark[] {
  const { count, hold, passing } = posture.key;
  const arrival: Mark = {
    sec: count * countSec,
    posture,
    kind: passing || isAirborne(posture) ? 'passing' : 'arrival',
  };
  return hold ? [arrival, { sec: (count + hold) * countSec, posture, kind: 'held' }] : [arrival];
}

function withSprings(marks: Mark[], level: Level): Mark[] {
  return marks.flatMap((mark, index) => {
    const next = marks[index + 1];
    if (!next || isAirborne(mark.posture) === isAirborne(next.posture)) return mark;
    return [mark, isAirborne(next.posture) ? springBetween(mark, next, level) : springBetween(next, mark, level)];
  });
}

/** She leaves and meets the floor through stretched knees and the balls of her feet. */
function springBetween(ground: Mark, air: Mark, level: Level): Mark {
  const gap = ground.sec - air.sec;
  const sec = air.sec + Math.sign(gap) * Math.min(Math.abs(gap) * AIRBORNE_SHARE, LONGEST_ASCENT_SEC[level]);
  const { pose, count } = ground.posture.key;
  const sprung = (leg: Leg): Leg => (leg.stance ? { ...leg, knee: 12, heel: 45 } : { ...leg, floor: undefined });
  const key = { count, pose: { ...pose, rightLeg: sprung(pose.rightLeg), leftLeg: sprung(pose.leftLeg) } };
  return { sec, posture: postureOf(key, level, ground.posture), kind: 'spring' };
}
