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
import { getCompliance } from './compliance';
import { solveConstraints, type Constraints, type FootTouch } from './constraints';
import { createContacts, getContactPoint, type Contact } from './contacts';
import { computeBalance, computeFooting, type Footing } from './footing';
import { applyGrip, createGrip, type Grip } from './holds';
import { computeTargetAngles, getTurnout, toWorldArmDirection } from './targetAngles';

/** A solved key. */
export interface Posture extends Footing {
  key: Key;
  angles: Angles;
  /** The angles as written, before the constraints. */
  targetAngles: Angles;
  compliance: number[];
  grips: Record<Side, Grip | undefined>;
  chair?: Chair;
  chairGrips: ChairGrips;
}

const MAX_ITERATIONS = 60;
const MAX_TILT_PASSES = 5;
const TILT_TOLERANCE = 0.01;
/** From the axis of the supporting shin to the toes, in metres outward and forward. */
const TOE_OFFSETS = { front: [0.01, 0.055], side: [0.05, 0.015], back: [0.01, -0.06] } as const;
/** Up to this `toeAt.height`, a foot behind is sur le cou-de-pied: the heel touches the leg instead of the toes. */
const MAX_COU_DE_PIED_HEIGHT = 0.2;
/** As `TOE_OFFSETS`, to the centre of that heel. */
const HEEL_OFFSET = [0.042, -0.054] as const;
/** In metres along the supporting shin. */
const HEEL_ABOVE_TOES = 0.16;

/** `balanceOffset` moves her off balance, as when she pushes into a travelling jump. */
export function solvePosture(key: Key, level: Level, previous?: Posture, balanceOffset = new Vector3()): Posture {
  const { pose } = key;
  const turn = (key.turn ?? 0) + (pose.facing ?? 0) - (previous?.key.pose.facing ?? 0);
  const facing = (previous?.facing ?? 0) + radians(turn);
  const footing = computeFooting(key, createContacts(pose, level, facing), facing, previous);
  const compliance = getCompliance(pose);
  const balance = computeBalance(pose, footing);
  balance?.point.add(balanceOffset);
  const constraints = { contacts: footing.contacts, footTouches: getFootTouches(pose, level), balance };
  const position = balance?.point ?? (previous ? getRootPosition(previous) : new Vector3());
  const { targetAngles, angles } = solveSupports(pose, level, { position, facing }, compliance, constraints);
  const grips = mapSides((side) => solveHold(angles, pose, side));
  const body = computeBody(angles);
  const contacts = footing.contacts.map((contact): Contact =>
    contact.bearsWeight ? { ...contact, anchor: contact.anchor ?? getContactPoint(contact, body) } : contact,
  );
  return { ...footing, key, contacts, angles, targetAngles, compliance, grips, chairGrips: {} };
}

/** Puts her on her contacts. When they tilt her, limbs aimed in the room's frame are aimed again in another pass. */
function solveSupports(
  pose: Pose,
  level: Level,
  { position, facing }: { position: Vector3; facing: number },
  compliance: number[],
  constraints: Constraints,
) {
  const { x, y, z, pitch } = JOINTS.root;
  let tilt = 0;
  for (let pass = 1; ; pass++) {
    const targetAngles = computeTargetAngles(pose, level, facing, tilt);
    targetAngles[x] = position.x;
    targetAngles[z] = position.z;
    targetAngles[y] = -findLowest(getUndersides(computeBody(targetAngles))).point.y;
    const angles = solveConstraints(targetAngles, compliance, constraints, MAX_ITERATIONS);
    const tiltChange = read(angles, pitch) - read(targetAngles, pitch);
    if (Math.abs(tiltChange) < TILT_TOLERANCE || pass === MAX_TILT_PASSES) return { targetAngles, angles };
    tilt += tiltChange;
  }
}

function getFootTouches(pose: Pose, level: Level): FootTouch[] {
  return SIDES.flatMap((side) => {
    const leg = pose[`${side}Leg`];
    if (!leg.toeAt) return [];
    const { height, place } = leg.toeAt;
    const part = place === 'back' && height <= MAX_COU_DE_PIED_HEIGHT ? 'heel' : 'toes';
    const [out, forward] = part === 'heel' ? HEEL_OFFSET : TOE_OFFSETS[place];
    const down = MathUtils.lerp(PROPORTIONS.shin, 0, height) - (part === 'heel' ? HEEL_ABOVE_TOES : 0);
    return { side, part, down, offset: new Vector3(SIGN[side] * out, 0, forward), turnout: getTurnout(leg, level) };
  });
}

function solveHold(angles: Angles, pose: Pose, side: Side): Grip | undefined {
  const { hold, elbow } = pose[`${side}Arm`];
  if (!hold) return undefined;
  const body = computeBody(angles);
  const grip = createGrip(hold, side, body);
  applyGrip(angles, side, grip, elbow && toWorldArmDirection(elbow, angles, body, pose, side));
  return grip;
}

/** Returns `posture` moved along the floor by `offset`, with `turnCount` whole turns added to its facing. */
export function translatePosture(posture: Posture, offset: Vector3, turnCount = 0): Posture {
  const angles = [...posture.angles];
  const turn = turnCount * FULL_TURN;
  add(angles, JOINTS.root.x, offset.x);
  add(angles, JOINTS.root.z, offset.z);
  add(angles, JOINTS.root.facing, turn);
  const contacts = posture.contacts.map(({ anchor, plant, ...contact }): Contact => ({
    ...contact,
    anchor: anchor?.clone().add(offset),
    plant: plant && { ...plant, heading: plant.heading + turn },
  }));
  return { ...posture, angles, contacts, facing: posture.facing + turn, origin: posture.origin.clone().add(offset) };
}

export function getRootPosition({ angles }: Pick<Posture, 'angles'>): Vector3 {
  return new Vector3().fromArray(angles, JOINTS.root.x);
}
