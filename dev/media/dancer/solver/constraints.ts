import { MathUtils, Vector3 } from 'three';
import type { Side } from '../../../../content/movement/pose';
import { computeBody, type Body, type Link } from '../body/body';
import { OTHER_SIDE, radians, SIDES, SIGN, toWorldDirection, toWorldPoint, X, Y, Z } from '../body/geometry';
import { add, createJointArray, JOINTS, read, type Angles } from '../body/joints';
import { computeCentreOfMass } from '../body/mass';
import { findLowest, getUndersides, HEEL, type Part } from '../body/surface';
import { PROPORTIONS } from '../skeleton';
import { findContact, getJointOffset, getPlantRotation, type Contact } from './contacts';
import { setFootRotation, setHandRotation } from './extremities';
import type { Balance } from './footing';
import { solveAngles, type Residual } from './leastSquares';

/** The foot of one leg on the other's shin. */
export interface FootTouch {
  side: Side;
  part: 'toes' | 'heel';
  /** The distance down the other shin from its knee. */
  down: number;
  /** From the axis of that shin, in the pelvis's frame. */
  offset: Vector3;
  turnout: number;
}

export interface Constraints {
  contacts: Contact[];
  footTouches?: FootTouch[];
  balance?: Balance;
  /** Parts that may penetrate the floor, because the caller lifts them afterwards. */
  exempt?: Part[];
}

const TOLERANCE = { contact: 0.0004, resting: 0.001, grazing: 0.004, kneeLine: 0.01, range: 0.001, balance: 0.06 };
/** The derivative of her centre of mass by the pelvis's position. It is below 1 because her feet stay. */
const MASS_GRADIENT = 0.85;

const JOINT_RANGES = SIDES.flatMap((side) => [
  { joint: JOINTS.legs[side].knee, min: 0, max: radians(162) },
  { joint: JOINTS.legs[side].ankle, min: radians(-60), max: radians(75) },
  { joint: JOINTS.arms[side].elbow, min: 0, max: radians(158) },
]);

/** Returns the angles nearest to `targetAngles` that satisfy `constraints` and keep her out of the floor. */
export function solveConstraints(
  targetAngles: Angles,
  compliance: number[],
  constraints: Constraints,
  maxIterations: number,
): Angles {
  const angles = solveAngles(targetAngles, compliance, (trial) => computeResiduals(trial, constraints), maxIterations);
  const body = computeBody(angles);
  for (const { plant } of constraints.contacts) {
    if (plant?.kind === 'palm') setHandRotation(angles, body, plant.side, getPlantRotation(plant));
    if (plant?.kind !== 'sole') continue;
    setFootRotation(angles, body, plant.side, getPlantRotation(plant));
    const { toes } = JOINTS.legs[plant.side];
    angles[toes] = Math.min(read(targetAngles, toes), -Math.max(0, plant.raise));
  }
  return angles;
}

function computeResiduals(
  angles: Angles,
  { contacts, footTouches = [], balance, exempt = [] }: Constraints,
): Residual[] {
  const body = computeBody(angles);
  return [
    ...computeFloorResiduals(body, contacts, exempt),
    ...contacts.flatMap((contact) => computeContactResiduals(body, contact)),
    ...footTouches.flatMap((touch) => computeFootTouchResiduals(body, touch)),
    ...(balance ? computeBalanceResiduals(body, balance) : []),
    ...computeRangeResiduals(angles),
  ];
}

/** Pulls resting parts down to their surface, and pushes penetrating parts out of the floor. */
function computeFloorResiduals(body: Body, contacts: Contact[], exempt: Part[]): Residual[] {
  const undersides = getUndersides(body);
  const resting = contacts.filter(({ plant }) => !plant).map(({ part }) => findLowest(undersides, part));
  const penetrating = undersides.filter(
    ({ part, point }) => point.y < 0 && !exempt.includes(part) && !findContact(contacts, { part })?.plant,
  );
  return [...new Set([...resting, ...penetrating])].map(({ part, link, point }) => {
    const contact = findContact(contacts, { part });
    return {
      error: point.y - (contact?.height ?? 0),
      tolerance: contact ? TOLERANCE.resting : TOLERANCE.grazing,
      gradient: computeGradient(link, point, Y),
    };
  });
}

function computeContactResiduals(body: Body, { getLink, plant, anchor }: Contact): Residual[] {
  const link = getLink(body);
  const error = link.position.clone();
  if (plant) error.sub(getJointOffset(plant));
  if (anchor) error.sub(anchor);
  const residuals = [...(plant ? [Y] : []), ...(anchor ? [X, Z] : [])].map((axis) => ({
    error: error.dot(axis),
    tolerance: TOLERANCE.contact,
    gradient: computeGradient(link, link.position, axis),
  }));
  if (!plant?.standing) return residuals;
  const kneeDirection = Z.clone().applyAxisAngle(Y, plant.heading + plant.kneeOffset);
  return [...residuals, computeKneeLineResidual(body, plant.side, kneeDirection)];
}

function computeFootTouchResiduals(body: Body, { side, part, down, offset, turnout }: FootTouch): Residual[] {
  const { foot, toes } = body.legs[side];
  const link = part === 'heel' ? foot : toes;
  const point =
    part === 'heel' ? toWorldPoint(foot, 0, -HEEL.down, -HEEL.back) : toWorldPoint(toes, 0, 0, PROPORTIONS.toes);
  const target = toWorldPoint(body.legs[OTHER_SIDE[side]].shin, 0, -down, 0).add(toWorldDirection(body.pelvis, offset));
  const residuals = [X, Y, Z].map((axis) => ({
    error: point.dot(axis) - target.dot(axis),
    tolerance: TOLERANCE.contact,
    gradient: restrictToLeg(computeGradient(link, point, axis), side),
  }));
  const kneeDirection = toWorldDirection(body.pelvis, Z.clone().applyAxisAngle(Y, SIGN[side] * turnout));
  return [...residuals, computeKneeLineResidual(body, side, kneeDirection)];
}

/** The knee bends towards `direction` when its hinge is perpendicular to it. */
function computeKneeLineResidual(body: Body, side: Side, direction: Vector3): Residual {
  const { thigh } = body.legs[side];
  const hinge = toWorldDirection(thigh, X);
  const normal = hinge.clone().cross(direction);
  const gradient = createJointArray(0);
  for (let node = thigh.jointChain; node; node = node.next) add(gradient, node.joint, node.axis.dot(normal));
  return { error: hinge.dot(direction), tolerance: TOLERANCE.kneeLine, gradient: restrictToLeg(gradient, side) };
}

function restrictToLeg(gradient: number[], side: Side): number[] {
  const restricted = createJointArray(0);
  for (const joint of Object.values(JOINTS.legs[side])) restricted[joint] = read(gradient, joint);
  return restricted;
}

function computeBalanceResiduals(body: Body, { point, maxMassOffset }: Balance): Residual[] {
  const centre = computeCentreOfMass(body);
  const allowedOffset = centre.clone().sub(body.pelvis.position).setY(0).clampLength(0, maxMassOffset);
  const error = centre.sub(allowedOffset).sub(point);
  return (['x', 'z'] as const).map((axis) => ({
    error: error[axis],
    tolerance: TOLERANCE.balance,
    gradient: createJointArray(0).with(JOINTS.root[axis], MASS_GRADIENT),
  }));
}

function computeRangeResiduals(angles: Angles): Residual[] {
  return JOINT_RANGES.flatMap(({ joint, min, max }) => {
    const error = read(angles, joint) - MathUtils.clamp(read(angles, joint), min, max);
    return error === 0 ? [] : { error, tolerance: TOLERANCE.range, gradient: createJointArray(0).with(joint, 1) };
  });
}

/** Returns the derivative by each joint of the position of `point`, fixed to `link`, along `direction`. */
function computeGradient(link: Link, point: Vector3, direction: Vector3): number[] {
  const gradient = createJointArray(0);
  direction.toArray(gradient, JOINTS.root.x);
  const moment = new Vector3();
  for (let node = link.jointChain; node; node = node.next) {
    add(gradient, node.joint, moment.subVectors(point, node.origin).cross(direction).dot(node.axis));
  }
  return gradient;
}
