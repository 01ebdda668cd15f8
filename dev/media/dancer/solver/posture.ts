import { MathUtils, Vector3 } from 'three';
import type { Key } from '../../../../content/movement/movement';
import type { Pose, Side } from '../../../../content/movement/pose';
import type { Level } from '../../../../src/domain/catalogue/vocabulary';
import { bodyOf } from '../body/body';
import { FULL_TURN, perSide, radians, SIDES, SIGN } from '../body/geometry';
import { add, JOINTS, read, type Angles } from '../body/joints';
import { lowestOf, getUndersides } from '../body/surface';
import { PROPORTIONS } from '../skeleton';
import { contactsOf, spotOf } from './contacts';
import { constrain, type ToeTouch } from './demands';
import { balancePointOf, footingOf, type Footing } from './footing';
import { giveOf } from './give';
import { gripOf, takeHold, type Grip } from './holds';
import { anglesOf, armDirection, turnoutOf } from './intent';

/** A key, solved. */
export interface Posture extends Footing {
  key: Key;
  angles: Angles;
  /** The angles as they were written. */
  wanted: Angles;
  give: number[];
  grips: Record<Side, Grip | undefined>;
}

const ROUNDS = 60;
const MOST_TILT_PASSES = 5;
const SETTLED_TILT = 0.01;
const TOE_PLACES = { front: [0.01, 0.055], side: [0.05, 0.015], back: [0.01, -0.06] } as const;

export function postureOf(key: Key, level: Level, before?: Posture): Posture {
  const { pose } = key;
  const facing = (before?.facing ?? 0) + radians((key.turn ?? 0) + (pose.facing ?? 0) - (before?.key.pose.facing ?? 0));
  const footing = footingOf(key, contactsOf(pose, level, facing), facing, before);
  const give = giveOf(pose);
  const { wanted, angles } = rest(pose, level, footing, give, before);
  const grips = perSide((side) => holdWith(angles, pose, side));
  const body = bodyOf(angles);
  const contacts = footing.contacts.map((contact) =>
    contact.bearsWeight ? { ...contact, spot: contact.spot ?? spotOf(contact, body) } : contact,
  );
  return { ...footing, key, contacts, angles, wanted, give, grips };
}

/** Rests her on her supports. When they tip her, whatever is aimed by the room is aimed again. */
function rest(pose: Pose, level: Level, { contacts, facing }: Footing, give: number[], before: Posture | undefined) {
  const constraints = { contacts, toeTouches: toeTouchesOf(pose, level), balance: balancePointOf(pose, contacts) };
  const { x, y, z, pitch } = JOINTS.root;
  let tilt = 0;
  for (let pass = 1; ; pass++) {
    const wanted = anglesOf(pose, level, facing, tilt);
    for (const joint of [x, z]) wanted[joint] = read(before?.angles ?? [], joint);
    wanted[y] = -lowestOf(getUndersides(bodyOf(wanted))).point.y;
    const angles = constrain(wanted, give, constraints, ROUNDS);
    const tipped = read(angles, pitch) - read(wanted, pitch);
    if (Math.abs(tipped) < SETTLED_TILT || pass === MOST_TILT_PASSES) return { wanted, angles };
    tilt += tipped;
  }
}

export function toeTouchesOf(pose: Pose, level: Level): ToeTouch[] {
  return SIDES.flatMap((side) => {
    const leg = pose[`${side}Leg`];
    if (!leg.toeAt) return [];
    const [out, forward] = TOE_PLACES[leg.toeAt.place];
    const down = MathUtils.lerp(PROPORTIONS.shin, 0, leg.toeAt.height);
    return { side, down, offset: new Vector3(SIGN[side] * out, 0, forward), turnout: turnoutOf(leg, level) };
  });
}

function holdWith(angles: Angles, pose: Pose, side: Side): Grip | undefined {
  const { hold, elbow } = pose[`${side}Arm`];
  if (!hold) return undefined;
  const body = bodyOf(angles);
  const grip = gripOf(hold, side, body);
  takeHold(angles, side, grip, elbow && armDirection(elbow, angles, body, pose, side));
  return grip;
}

/** The same posture, moved along the floor and wound on by whole turns. */
export function displaced(posture: Posture, by: Vector3, wholeTurns = 0): Posture {
  const angles = [...posture.angles];
  const turn = wholeTurns * FULL_TURN;
  add(angles, JOINTS.root.x, by.x);
  add(angles, JOINTS.root.z, by.z);
  add(angles, JOINTS.root.facing, turn);
  const contacts = posture.contacts.map(({ spot, print, ...contact }) => ({
    ...contact,
    spot: spot?.clone().add(by),
    print: print && { ...print, heading: print.heading + turn },
  }));
  return { ...posture, angles, contacts, facing: posture.facing + turn, origin: posture.origin.clone().add(by) };
}

export function placeOf({ angles }: Pick<Posture, 'angles'>): Vector3 {
  const { x, y, z } = JOINTS.root;
  return new Vector3(read(angles, x), read(angles, y), read(angles, z));
}
