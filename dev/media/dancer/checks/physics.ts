import { Vector3 } from 'three';
import type { Body } from '../body/body';
import { FULL_TURN, SIDES } from '../body/geometry';
import { computeCentreOfMass } from '../body/mass';
import { findLowest, formatPartName } from '../body/surface';
import type { Dance } from '../dance';
import { findContact, getContactPoint } from '../solver/contacts';
import { findViolations, measureAngle, measureDistance, sampleKeyframes, type Measure, type Sample } from './samples';

const MAX_CM = { heightError: 1, slide: 1, movePerFrame: 36, velocityChangePerFrame: 16, offBalance: 7 };
const MAX_DEGREES_PER_FRAME = 75;
/** A part within this distance of the surface under it, in metres, can bear weight. */
const SUPPORT_DISTANCE = 0.035;
/** A foot bears weight this far to each side of its centre line, in metres. */
const FOOT_RADIUS = 0.035;
const HORIZONTAL_DIRECTIONS = Array.from({ length: 16 }, (_, index) =>
  new Vector3().setFromCylindricalCoords(1, (index / 16) * FULL_TURN, 0),
);

/** Reports contacts that slip or leave their surface, and discontinuous motion. */
export function findPhysicsProblems(runs: Sample[][]): string[] {
  return [
    ...findViolations(runs.flat(), measureContacts),
    ...runs.flatMap((run) =>
      findViolations(run, (sample, index) => measureContinuity(sample, run[index - 1], run[index - 2])),
    ),
  ];
}

/** Reports keys in which she stops and would fall. */
export function findBalanceProblems(dance: Dance): string[] {
  return findViolations(sampleKeyframes(dance, ['arrival']), (sample) => [
    measureDistance('her weight falls outside her supports by', computeOverhang(sample), MAX_CM.offBalance),
  ]);
}

function measureContacts({ body, contacts, undersides }: Sample): Measure[] {
  const lowest = findLowest(undersides);
  return [
    measureDistance(`${formatPartName(lowest.part)}: through the floor by`, -lowest.point.y, MAX_CM.heightError),
    ...contacts
      .filter(({ bearsWeight }) => bearsWeight)
      .flatMap((contact) => [
        measureDistance(
          `${formatPartName(contact.part)}: above the floor by`,
          findLowest(undersides, contact.part).point.y - (contact.height ?? 0),
          MAX_CM.heightError,
        ),
        measureDistance(
          `${formatPartName(contact.part)}: slides`,
          contact.anchor?.distanceTo(getContactPoint(contact, body)) ?? 0,
          MAX_CM.slide,
        ),
      ]),
  ];
}

const TRACKED_BONES = [
  { name: 'the pelvis', getBone: (body: Body) => body.pelvis },
  { name: 'the head', getBone: (body: Body) => body.head },
  ...SIDES.flatMap((side) => [
    { name: `the ${side} knee`, getBone: (body: Body) => body.legs[side].shin },
    { name: `the ${side} foot`, getBone: (body: Body) => body.legs[side].foot },
    { name: `the ${side} elbow`, getBone: (body: Body) => body.arms[side].forearm },
    { name: `the ${side} hand`, getBone: (body: Body) => body.arms[side].hand },
  ]),
];

function measureContinuity(current: Sample, previous: Sample | undefined, beforePrevious = previous): Measure[] {
  if (!previous || !beforePrevious) return [];
  return TRACKED_BONES.flatMap(({ name, getBone }) => {
    const [bone, previousBone] = [getBone(current.body), getBone(previous.body)];
    const velocity = bone.position.clone().sub(previousBone.position);
    const previousVelocity = previousBone.position.clone().sub(getBone(beforePrevious.body).position);
    return [
      measureDistance(`in one frame ${name} moves`, velocity.length(), MAX_CM.movePerFrame),
      measureDistance(
        `in one frame ${name} lurches`,
        velocity.distanceTo(previousVelocity),
        MAX_CM.velocityChangePerFrame,
      ),
      measureAngle(`in one frame ${name} spins`, bone.rotation.angleTo(previousBone.rotation), MAX_DEGREES_PER_FRAME),
    ];
  });
}

/** Returns the horizontal distance of her centre of mass outside the convex hull of her supports. */
function computeOverhang({ body, contacts, undersides, chairGrips }: Sample): number {
  const centre = computeCentreOfMass(body);
  const supports = [
    ...undersides
      .filter(({ part, point }) => point.y - (findContact(contacts, { part })?.height ?? 0) < SUPPORT_DISTANCE)
      .map(({ part, point }) => ({ point, radius: part.endsWith('Foot') ? FOOT_RADIUS : 0 })),
    ...SIDES.flatMap((side) => chairGrips[side] ?? []).map(({ point }) => ({ point, radius: 0 })),
  ];
  return Math.max(
    ...HORIZONTAL_DIRECTIONS.map(
      (direction) =>
        direction.dot(centre) - Math.max(...supports.map(({ point, radius }) => direction.dot(point) + radius)),
    ),
  );
}
