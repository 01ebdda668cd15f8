import { MathUtils, Vector3 } from 'three';
import type { Key } from '../../../../content/movement/movement';
import type { Pose, Side } from '../../../../content/movement/pose';
import type { Level } from '../../../../src/domain/catalogue/vocabulary';
import { computeBody } from '../body/body';
import { FULL_TURN, mapSides, radians, SIDES, SIGN } from '../body/geometry';
import { add, JOINTS, read, type Angles } from '../body/joints';
import { findLowest, getUndersides } from '../body/surface';
import type { ChairGrips } from '../chair/grips';
import { PROPORTIONS, type Chair } from '../skeleton';
import { createContacts, getContactPoint } from './contacts';
import { solveConstraints, type ToeTouch } from './constraints';
import { getBalancePoint, computeFooting, type Footing } from './footing';
import { getCompliance } from './compliance';
import { createGrip, applyGrip, type Grip } from './holds';
import { computeTargetAngles, toWorldArmDirection, getTurnout } from './targetAngles';

/** A key, solved. */
export interface Posture extends Footing {
  key: Key;
  angles: Angles;
  /** The angles as they were written. */
  targetAngles: Angles;
  compliance: number[];
  grips: Record<Side, Grip | undefined>;
  chair?: Chair;
  chairGrips: ChairGrips;
}

const ROUNDS = 60;
const MOST_TILT_PASSES = 5;
const SETTLED_TILT = 0.01;
const TOE_PLACES = { front: [0.01, 0.055], side: [0.05, 0.015], back: [0.01, -0.06] } as const;

export function solvePosture(key: Key, level: Level, before?: Posture): Posture {
  const { pose } = key;
  const facing = (before?.facing ?? 0) + radians((key.turn ?? 0) + (pose.facing ?? 0) - (before?.key.pose.facing ?? 0));
  const footing = computeFooting(key, createContacts(pose, level, facing), facing, before);
  const compliance = getCompliance(pose);
  const { targetAngles, angles } = rest(pose, level, footing, compliance, before);
  const grips = mapSides((side) => holdWith(angles, pose, side));
  const body = computeBody(angles);
  const contacts = footing.contacts.map((contact) =>
    contact.bearsWeight ? { ...contact, anchor: contact.anchor ?? getContactPoint(contact, body) } : contact,
  );
  return { ...footing, key, contacts, angles, targetAngles, compliance, grips, chairGrips: {} };
}

/** Rests her on her supports. When they tip her, whatever is aimed by the room is aimed again. */
function rest(
  pose: Pose,
  level: Level,
  { contacts, facing }: Footing,
  compliance: number[],
  before: Posture | undefined,
) {
  const constraints = { contacts, toeTouches: getToeTouches(pose, level), balance: getBalancePoint(pose, contacts) };
  const { x, y, z, pitch } = JOINTS.root;
  let tilt = 0;
  for (let pass = 1; ; pass++) {
    const targetAngles = computeTargetAngles(pose, level, facing, tilt);
    for (const joint of [x, z]) targetAngles[joint] = read(before?.angles ?? [], joint);
    targetAngles[y] = -findLowest(getUndersides(computeBody(targetAngles))).point.y;
    const angles = solveConstraints(targetAngles, compliance, constraints, ROUNDS);
    const tipped = read(angles, pitch) - read(targetAngles, pitch);
    if (Math.abs(tipped) < SETTLED_TILT || pass === MOST_TILT_PASSES) return { targetAngles, angles };
    tilt += tipped;
  }
}

export function getToeTouches(pose: Pose, level: Level): ToeTouch[] {
  return SIDES.flatMap((side) => {
    const leg = pose[`${side}Leg`];
    if (!leg.toeAt) return [];
    const [out, forward] = TOE_PLACES[leg.toeAt.place];
    const down = MathUtils.lerp(PROPORTIONS.shin, 0, leg.toeAt.height);
    return { side, down, offset: new Vector3(SIGN[side] * out, 0, forward), turnout: getTurnout(leg, level) };
  });
}

function holdWith(angles: Angles, pose: Pose, side: Side): Grip | undefined {
  const { hold, elbow } = pose[`${side}Arm`];
  if (!hold) return undefined;
  const body = computeBody(angles);
  const grip = createGrip(hold, side, body);
  applyGrip(angles, side, grip, elbow && toWorldArmDirection(elbow, angles, body, pose, side));
  return grip;
}

/** The same posture, moved along the floor and wound on by whole turns. */
export function translatePosture(posture: Posture, by: Vector3, wholeTurns = 0): Posture {
  const angles = [...posture.angles];
  const turn = wholeTurns * FULL_TURN;
  add(angles, JOINTS.root.x, by.x);
  add(angles, JOINTS.root.z, by.z);
  add(angles, JOINTS.root.facing, turn);
  const contacts = posture.contacts.map(({ anchor, plant, ...contact }) => ({
    ...contact,
    anchor: anchor?.clone().add(by),
    plant: plant && { ...plant, heading: plant.heading + turn },
  }));
  return { ...posture, angles, contacts, facing: posture.facing + turn, origin: posture.origin.clone().add(by) };
}

export function getRootPosition({ angles }: Pick<Posture, 'angles'>): Vector3 {
  const { x, y, z } = JOINTS.root;
  return new Vector3(read(angles, x), read(angles, y), read(angles, z));
}
