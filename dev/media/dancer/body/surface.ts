import type { Vector3 } from 'three';
import type { Side, TrunkPart } from '../../../../content/movement/pose';
import { PROPORTIONS } from '../skeleton';
import type { Body, Link } from './body';
import { toWorldPoint } from './geometry';

export type Part = TrunkPart | `${Side}${'Knee' | 'Foot' | 'Elbow' | 'Hand'}`;

export const HAND = { length: 0.15, radius: 0.014 };
export const HEEL = { down: 0.04, back: 0.02, radius: 0.026 };

/** Her surface, as far as the floor is concerned, is a set of balls fixed to the bones. */
interface Pad {
  part: Part;
  getLink: (body: Body) => Link;
  centre: readonly [x: number, y: number, z: number];
  radius: number;
}

/** The lowest point of one pad. */
export interface Underside {
  part: Part;
  link: Link;
  point: Vector3;
}

function pad(part: Part, getLink: Pad['getLink'], radius: number, centre: Pad['centre'] = [0, 0, 0]): Pad {
  return { part, getLink, centre, radius };
}

function padsOfSide(side: Side, sign: number): Pad[] {
  return [
    pad('hips', (body) => body.pelvis, 0.086, [sign * 0.064, 0, -0.012]),
    pad('waist', (body) => body.waist, 0.074, [sign * 0.035, 0, 0.006]),
    pad('shoulders', (body) => body.ribs, 0.088, [sign * 0.035, 0.015, 0.014]),
    pad('shoulders', (body) => body.blades, 0.072, [sign * 0.06, 0, 0.002]),
    pad('shoulders', (body) => body.arms[side].upperArm, 0.03),
    pad(`${side}Knee`, (body) => body.legs[side].shin, 0.041),
    pad(`${side}Foot`, (body) => body.legs[side].foot, 0.026),
    pad(`${side}Foot`, (body) => body.legs[side].foot, HEEL.radius, [0, -HEEL.down, -HEEL.back]),
    pad(`${side}Foot`, (body) => body.legs[side].toes, PROPORTIONS.ball.radius),
    pad(`${side}Foot`, (body) => body.legs[side].toes, 0.012, [0, -0.004, PROPORTIONS.toes]),
    pad(`${side}Elbow`, (body) => body.arms[side].forearm, 0.025),
    pad(`${side}Hand`, (body) => body.arms[side].hand, HAND.radius),
    pad(`${side}Hand`, (body) => body.arms[side].hand, 0.008, [0, -HAND.length, 0]),
  ];
}

const PADS = [
  pad('head', (body) => body.head, 0.086, [0, 0.015, -0.005]),
  ...padsOfSide('right', 1),
  ...padsOfSide('left', -1),
];

export function getUndersides(body: Body, pads = PADS): Underside[] {
  return pads.map(({ part, getLink, centre, radius }) => {
    const link = getLink(body);
    const point = toWorldPoint(link, centre[0], centre[1], centre[2]);
    point.y -= radius;
    return { part, link, point };
  });
}

export function findLowest(undersides: Underside[], part?: Part): Underside {
  return undersides
    .filter((underside) => part === undefined || underside.part === part)
    .reduce((lowest, underside) => (underside.point.y < lowest.point.y ? underside : lowest));
}

export function getPartHeight(body: Body, part: Part): number {
  const pads = PADS.filter((candidate) => candidate.part === part);
  return findLowest(getUndersides(body, pads)).point.y;
}

export function formatPartName(part: Part): string {
  return `the ${part.replace(/[A-Z]/, (capital) => ` ${capital.toLowerCase()}`)}`;
}
