import { MathUtils, Vector3 } from 'three';
import type { Side } from '../../../../content/movement/pose';
import { computeBody, type Body, type Link } from '../body/body';
import { toWorldDirection, OTHER_SIDE, toWorldPoint, radians, SIDES, SIGN, X, Y, Z } from '../body/geometry';
import { add, JOINTS, createJointArray, read, type Angles } from '../body/joints';
import { computeCentreOfMass } from '../body/mass';
import { findLowest, getUndersides, type Part } from '../body/surface';
import { PROPORTIONS } from '../skeleton';
import { getJointOffset, getPlantRotation, findContact, type Contact } from './contacts';
import { setFootRotation, setHandRotation } from './extremities';
import { solveAngles, type Residual } from './leastSquares';

/** The toes of one leg on the other's shin. */
export interface ToeTouch {
  side: Side;
  /** From the other knee, down its shin. */
  down: number;
  /** From the middle of that shin, in the pelvis's directions. */
  offset: Vector3;
  turnout: number;
}

/** All that a posture has to satisfy. */
export interface Constraints {
  contacts: Contact[];
  toeTouches?: ToeTouch[];
  /** The point on the floor to balance over. */
  balance?: Vector3;
  /** Parts that the caller will take out of the floor itself. */
  exempt?: Part[];
}

const TOLERANCE = { contact: 0.0004, resting: 0.001, grazing: 0.004, kneeLine: 0.01, range: 0.001, balance: 0.06 };
/** Her feet stay behind when the pelvis moves, so her centre of mass moves less than it does. */
const MASS_CARRIED_BY_PELVIS = 0.85;

const RANGES = SIDES.flatMap((side) => [
  { joint: JOINTS.legs[side].knee, least: 0, most: radians(162) },
  { joint: JOINTS.legs[side].ankle, least: radians(-60), most: radians(75) },
  { joint: JOINTS.arms[side].elbow, least: 0, most: radians(158) },
]);

/** The posture nearest to `targetAngles` that keeps the constraints and stays out of the floor. */
export function solveConstraints(
  targetAngles: Angles,
  compliance: number[],
  constraints: Constraints,
  rounds: number,
): Angles {
  const angles = solveAngles(targetAngles, compliance, (trial) => computeDemands(trial, constraints), rounds);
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

function computeDemands(angles: Angles, { contacts, toeTouches = [], balance, exempt = [] }: Constraints): Residual[] {
  const body = computeBody(angles);
  return [
    ...floorDemands(body, contacts, exempt),
    ...contacts.flatMap((contact) => pinDemands(body, contact)),
    ...toeTouches.flatMap((touch) => toeDemands(body, touch)),
    ...(balance ? balanceDemands(body, balance) : []),
    ...rangeDemands(angles),
  ];
}

/** What rests on the floor is drawn down to it, and whatever has sunk in is pushed out. */
function floorDemands(body: Body, contacts: Contact[], exempt: Part[]): Residual[] {
  const undersides = getUndersides(body);
  const resting = contacts.filter(({ plant }) => !plant).map(({ part }) => findLowest(undersides, part));
  const sunk = undersides.filter(
    ({ part, point }) => point.y < 0 && !exempt.includes(part) && !findContact(contacts, { part })?.plant,
  );
  return [...new Set([...resting, ...sunk])].map(({ part, link, point }) => ({
    error: point.y - (findContact(contacts, { part })?.height ?? 0),
    tolerance: findContact(contacts, { part }) ? TOLERANCE.resting : TOLERANCE.grazing,
    gradient: slopesOf(link, point, Y),
  }));
}

function pinDemands(body: Body, { getLink, plant, anchor }: Contact): Residual[] {
  const link = getLink(body);
  const miss = link.position.clone();
  if (plant) miss.sub(getJointOffset(plant));
  if (anchor) miss.sub(anchor);
  const demands = [...(plant ? [Y] : []), ...(anchor ? [X, Z] : [])].map((axis) => ({
    error: miss.dot(axis),
    tolerance: TOLERANCE.contact,
    gradient: slopesOf(link, link.position, axis),
  }));
  if (plant?.standing)
    demands.push(kneeLineDemand(body, plant.side, Z.clone().applyAxisAngle(Y, plant.heading + plant.kneeOffset)));
  return demands;
}

function toeDemands(body: Body, { side, down, offset, turnout }: ToeTouch): Residual[] {
  const { toes } = body.legs[side];
  const tip = toWorldPoint(toes, 0, 0, PROPORTIONS.toes);
  const target = toWorldPoint(body.legs[OTHER_SIDE[side]].shin, 0, -down, 0).add(toWorldDirection(body.pelvis, offset));
  const reaching = [X, Y, Z].map((axis) => ({
    error: tip.dot(axis) - target.dot(axis),
    tolerance: TOLERANCE.contact,
    gradient: ofLegAlone(slopesOf(toes, tip, axis), side),
  }));
  return [
    ...reaching,
    kneeLineDemand(body, side, toWorldDirection(body.pelvis, Z.clone().applyAxisAngle(Y, SIGN[side] * turnout))),
  ];
}

/** The knee bends towards `heading` when its hinge lies square to it. */
function kneeLineDemand(body: Body, side: Side, heading: Vector3): Residual {
  const { thigh } = body.legs[side];
  const hinge = toWorldDirection(thigh, X);
  const normal = hinge.clone().cross(heading);
  const gradient = createJointArray(0);
  for (let lever = thigh.jointChain; lever; lever = lever.next) add(gradient, lever.joint, lever.axis.dot(normal));
  return { error: hinge.dot(heading), tolerance: TOLERANCE.kneeLine, gradient: ofLegAlone(gradient, side) };
}

function ofLegAlone(gradient: number[], side: Side): number[] {
  const kept = createJointArray(0);
  for (const joint of Object.values(JOINTS.legs[side])) kept[joint] = read(gradient, joint);
  return kept;
}

function balanceDemands(body: Body, over: Vector3): Residual[] {
  const miss = computeCentreOfMass(body).sub(over);
  return (['x', 'z'] as const).map((axis) => ({
    error: miss[axis],
    tolerance: TOLERANCE.balance,
    gradient: createJointArray(0).with(JOINTS.root[axis], MASS_CARRIED_BY_PELVIS),
  }));
}

function rangeDemands(angles: Angles): Residual[] {
  return RANGES.flatMap(({ joint, least, most }) => {
    const error = read(angles, joint) - MathUtils.clamp(read(angles, joint), least, most);
    return error === 0 ? [] : { error, tolerance: TOLERANCE.range, gradient: createJointArray(0).with(joint, 1) };
  });
}

/** How fast each joint moves a point of a bone along a direction. */
function slopesOf(link: Link, point: Vector3, direction: Vector3): number[] {
  const gradient = createJointArray(0);
  gradient[JOINTS.root.x] = direction.x;
  gradient[JOINTS.root.y] = direction.y;
  gradient[JOINTS.root.z] = direction.z;
  const moment = new Vector3();
  for (let lever = link.jointChain; lever; lever = lever.next) {
    add(gradient, lever.joint, moment.subVectors(point, lever.origin).cross(direction).dot(lever.axis));
  }
  return gradient;
}
