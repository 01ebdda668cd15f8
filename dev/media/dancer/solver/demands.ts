import { MathUtils, Vector3 } from 'three';
import type { Side } from '../../../../content/movement/pose';
import { bodyOf, type Body, type Link } from '../body/body';
import { axisOf, OTHER, pointOn, radians, SIDES, SIGN, X, Y, Z } from '../body/geometry';
import { add, JOINTS, perJoint, read, type Angles } from '../body/joints';
import { centreOfMass } from '../body/mass';
import { lowestOf, getUndersides, type Part } from '../body/surface';
import { PROPORTIONS } from '../skeleton';
import { jointOffsetOf, rotationOf, sameContact, type Contact } from './contacts';
import { layFoot, layHand } from './extremities';
import { solveAngles, type Demand } from './leastSquares';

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

/** The posture nearest to `wanted` that keeps the constraints and stays out of the floor. */
export function constrain(targetAngles: Angles, give: number[], constraints: Constraints, rounds: number): Angles {
  const angles = solveAngles(targetAngles, give, (trial) => computeDemands(trial, constraints), rounds);
  const body = bodyOf(angles);
  for (const { print } of constraints.contacts) {
    if (print?.of === 'palm') layHand(angles, body, print.side, rotationOf(print));
    if (print?.of !== 'sole') continue;
    layFoot(angles, body, print.side, rotationOf(print));
    const { toes } = JOINTS.legs[print.side];
    angles[toes] = Math.min(read(targetAngles, toes), -Math.max(0, print.raise));
  }
  return angles;
}

function computeDemands(angles: Angles, { contacts, toeTouches = [], balance, exempt = [] }: Constraints): Demand[] {
  const body = bodyOf(angles);
  return [
    ...floorDemands(body, contacts, exempt),
    ...contacts.flatMap((contact) => pinDemands(body, contact)),
    ...toeTouches.flatMap((touch) => toeDemands(body, touch)),
    ...(balance ? balanceDemands(body, balance) : []),
    ...rangeDemands(angles),
  ];
}

/** What rests on the floor is drawn down to it, and whatever has sunk in is pushed out. */
function floorDemands(body: Body, contacts: Contact[], exempt: Part[]): Demand[] {
  const undersides = getUndersides(body);
  const resting = contacts.filter(({ print }) => !print).map(({ part }) => lowestOf(undersides, part));
  const sunk = undersides.filter(
    ({ part, point }) => point.y < 0 && !exempt.includes(part) && !sameContact(contacts, { part })?.print,
  );
  return [...new Set([...resting, ...sunk])].map(({ part, link, point }) => ({
    error: point.y,
    tolerance: sameContact(contacts, { part }) ? TOLERANCE.resting : TOLERANCE.grazing,
    slopes: slopesOf(link, point, Y),
  }));
}

function pinDemands(body: Body, { linkOf, print, spot }: Contact): Demand[] {
  const link = linkOf(body);
  const miss = link.position.clone();
  if (print) miss.sub(jointOffsetOf(print));
  if (spot) miss.sub(spot);
  const demands = [...(print ? [Y] : []), ...(spot ? [X, Z] : [])].map((axis) => ({
    error: miss.dot(axis),
    tolerance: TOLERANCE.contact,
    slopes: slopesOf(link, link.position, axis),
  }));
  if (print?.standing) demands.push(kneeLineDemand(body, print.side, Z.clone().applyAxisAngle(Y, print.heading)));
  return demands;
}

function toeDemands(body: Body, { side, down, offset, turnout }: ToeTouch): Demand[] {
  const { toes } = body.legs[side];
  const tip = pointOn(toes, 0, 0, PROPORTIONS.toes);
  const target = pointOn(body.legs[OTHER[side]].shin, 0, -down, 0).add(axisOf(body.pelvis, offset));
  const reaching = [X, Y, Z].map((axis) => ({
    error: tip.dot(axis) - target.dot(axis),
    tolerance: TOLERANCE.contact,
    slopes: ofLegAlone(slopesOf(toes, tip, axis), side),
  }));
  return [
    ...reaching,
    kneeLineDemand(body, side, axisOf(body.pelvis, Z.clone().applyAxisAngle(Y, SIGN[side] * turnout))),
  ];
}

/** The knee bends towards `heading` when its hinge lies square to it. */
function kneeLineDemand(body: Body, side: Side, heading: Vector3): Demand {
  const { thigh } = body.legs[side];
  const hinge = axisOf(thigh, X);
  const normal = hinge.clone().cross(heading);
  const slopes = perJoint(0);
  for (let lever = thigh.lever; lever; lever = lever.next) add(slopes, lever.joint, lever.axis.dot(normal));
  return { error: hinge.dot(heading), tolerance: TOLERANCE.kneeLine, slopes: ofLegAlone(slopes, side) };
}

function ofLegAlone(slopes: number[], side: Side): number[] {
  const kept = perJoint(0);
  for (const joint of Object.values(JOINTS.legs[side])) kept[joint] = read(slopes, joint);
  return kept;
}

function balanceDemands(body: Body, over: Vector3): Demand[] {
  const miss = centreOfMass(body).sub(over);
  return (['x', 'z'] as const).map((axis) => ({
    error: miss[axis],
    tolerance: TOLERANCE.balance,
    slopes: perJoint(0).with(JOINTS.root[axis], MASS_CARRIED_BY_PELVIS),
  }));
}

function rangeDemands(angles: Angles): Demand[] {
  return RANGES.flatMap(({ joint, least, most }) => {
    const error = read(angles, joint) - MathUtils.clamp(read(angles, joint), least, most);
    return error === 0 ? [] : { error, tolerance: TOLERANCE.range, slopes: perJoint(0).with(joint, 1) };
  });
}

/** How fast each joint moves a point of a bone along a direction. */
function slopesOf(link: Link, point: Vector3, direction: Vector3): number[] {
  const slopes = perJoint(0);
  slopes[JOINTS.root.x] = direction.x;
  slopes[JOINTS.root.y] = direction.y;
  slopes[JOINTS.root.z] = direction.z;
  const moment = new Vector3();
  for (let lever = link.lever; lever; lever = lever.next) {
    add(slopes, lever.joint, moment.subVectors(point, lever.origin).cross(direction).dot(lever.axis));
  }
  return slopes;
}
