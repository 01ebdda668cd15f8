import { Vector3 } from 'three';
import type { Body } from '../body/body';
import { FULL_TURN, SIDES } from '../body/geometry';
import { computeCentreOfMass } from '../body/mass';
import { findLowest, formatPartName } from '../body/surface';
import type { Dance } from '../dance';
import { createInstant } from '../motion/motion';
import { getContactPoint } from '../solver/contacts';
import {
  formatCount,
  measureDistance,
  measureAngle,
  findViolations,
  createSample,
  type Measure,
  type Sample,
} from './samples';

const MOST_CM = { offFloor: 1, slide: 1, perFrame: 36, lurch: 16, offBalance: 7 };
const MOST_DEGREES_PER_FRAME = 75;
/** Whatever is this close to the floor can take some of her weight. */
const NEAR_FLOOR = 0.035;
const COMPASS = Array.from({ length: 16 }, (_, point) =>
  new Vector3().setFromCylindricalCoords(1, (point / 16) * FULL_TURN, 0),
);

export function findPhysicsProblems({ sequence }: Dance, runs: Sample[][]): string[] {
  const stops = sequence.keyframes
    .filter(({ kind }) => kind === 'arrival')
    .map(({ posture }) => createSample(createInstant(posture), formatCount(posture.key.count)));
  return [
    ...findViolations(runs.flat(), floorMeasures),
    ...runs.flatMap((run) =>
      findViolations(run, (sample, index) => jumpMeasures(sample, run[index - 1], run[index - 2])),
    ),
    ...findViolations(stops, (stop) => [
      measureDistance('her weight falls outside her supports by', overhangOf(stop), MOST_CM.offBalance),
    ]),
  ];
}

function floorMeasures({ body, contacts, undersides }: Sample): Measure[] {
  const lowest = findLowest(undersides);
  return [
    measureDistance(`${formatPartName(lowest.part)}: through the floor by`, -lowest.point.y, MOST_CM.offFloor),
    ...contacts
      .filter(({ bearsWeight }) => bearsWeight)
      .flatMap((contact) => [
        measureDistance(
          `${formatPartName(contact.part)}: above the floor by`,
          findLowest(undersides, contact.part).point.y,
          MOST_CM.offFloor,
        ),
        measureDistance(
          `${formatPartName(contact.part)}: slides`,
          contact.anchor?.distanceTo(getContactPoint(contact, body)) ?? 0,
          MOST_CM.slide,
        ),
      ]),
  ];
}

const WATCHED_BONES = [
  { name: 'the pelvis', of: (body: Body) => body.pelvis },
  { name: 'the head', of: (body: Body) => body.head },
  ...SIDES.flatMap((side) => [
    { name: `the ${side} knee`, of: (body: Body) => body.legs[side].shin },
    { name: `the ${side} foot`, of: (body: Body) => body.legs[side].foot },
    { name: `the ${side} elbow`, of: (body: Body) => body.arms[side].forearm },
    { name: `the ${side} hand`, of: (body: Body) => body.arms[side].hand },
  ]),
];

function jumpMeasures(now: Sample, before: Sample | undefined, earlier = before): Measure[] {
  if (!before || !earlier) return [];
  return WATCHED_BONES.flatMap(({ name, of }) => {
    const step = of(now.body).position.clone().sub(of(before.body).position);
    const lastStep = of(before.body).position.clone().sub(of(earlier.body).position);
    return [
      measureDistance(`in one frame ${name} moves`, step.length(), MOST_CM.perFrame),
      measureDistance(`in one frame ${name} lurches`, step.distanceTo(lastStep), MOST_CM.lurch),
      measureAngle(
        `in one frame ${name} spins`,
        of(now.body).rotation.angleTo(of(before.body).rotation),
        MOST_DEGREES_PER_FRAME,
      ),
    ];
  });
}

/** How far her centre of mass lies outside the outline of what is on the floor. */
function overhangOf({ body, undersides }: Sample): number {
  const centre = computeCentreOfMass(body);
  const supports = undersides.filter(({ point }) => point.y < NEAR_FLOOR);
  return Math.max(...COMPASS.map((way) => way.dot(centre) - Math.max(...supports.map(({ point }) => way.dot(point)))));
}
