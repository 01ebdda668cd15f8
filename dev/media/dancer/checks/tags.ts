import type { Caution, Position } from '../../../../src/domain/catalogue/vocabulary';
import { toWorldDirection, radians, SIDES, Y } from '../body/geometry';
import { JOINTS, read } from '../body/joints';
import type { Dance } from '../dance';
import type { Sample } from './samples';

const DEEP_BEND = radians(85);
const WIDE_SPLIT = radians(120);
const DEEP_ARCH = radians(50);
/** Lower than this, as in child's pose, her hands only lie on the floor. */
const PROPPED_CHEST_HEIGHT = 0.36;

const CAUTION_SIGNS: { caution: Caution; sign: string; showsIn: (sample: Sample) => boolean }[] = [
  { caution: 'jumps', sign: 'leaves the floor', showsIn: isInAir },
  { caution: 'knees', sign: 'jumps', showsIn: isInAir },
  { caution: 'knees', sign: 'kneels', showsIn: (sample) => touches(sample, 'Knee') && !restsOnTrunk(sample) },
  {
    caution: 'knees',
    sign: 'bends a standing knee deeply',
    showsIn: ({ contacts, angles }) =>
      contacts.some(({ plant }) => plant?.standing && read(angles, JOINTS.legs[plant.side].knee) > DEEP_BEND),
  },
  {
    caution: 'wrists',
    sign: 'has weight on her palms',
    showsIn: (sample) =>
      sample.contacts.some(({ plant }) => plant?.kind === 'palm' && plant.raise === 0) &&
      !restsOnTrunk(sample) &&
      sample.body.chest.position.y > PROPPED_CHEST_HEIGHT,
  },
  {
    caution: 'hips',
    sign: 'opens her legs towards a split',
    showsIn: ({ body: { legs }, angles }) =>
      toWorldDirection(legs.right.thigh, Y).angleTo(toWorldDirection(legs.left.thigh, Y)) > WIDE_SPLIT &&
      SIDES.every((side) => read(angles, JOINTS.legs[side].knee) < DEEP_BEND),
  },
  {
    caution: 'back',
    sign: 'arches deeply',
    showsIn: ({ angles }) =>
      read(angles, JOINTS.lowerBack.forward) + read(angles, JOINTS.upperBack.forward) < -DEEP_ARCH,
  },
];

/** Where the entry's tags disagree with what she does. */
export function tagProblems({ entry }: Dance, phrase: Sample[]): string[] {
  const { cautions, position, movement } = entry;
  const problems = CAUTION_SIGNS.filter(
    ({ caution, showsIn }) => !cautions.includes(caution) && phrase.some(showsIn),
  ).map(({ caution, sign }) => `she ${sign}, so cautions must include '${caution}'`);
  if (!cautions.includes('balance') && movement.keys.some(({ turn = 0 }) => Math.abs(turn) >= 180)) {
    problems.push("she turns, so cautions must include 'balance'");
  }
  if (cautions.includes('jumps') && !phrase.some(isInAir))
    problems.push("cautions include 'jumps', but she never leaves the floor");
  const shown = new Set(phrase.flatMap(positionsOf));
  if (!shown.has(position)) problems.push(`position is '${position}', but she is ${[...shown].join(' or ')}`);
  return problems;
}

function positionsOf(sample: Sample): Position[] {
  if (touches(sample, 'shoulders') || touches(sample, 'waist')) return ['lying'];
  if (touches(sample, 'hips'))
    return toWorldDirection(sample.body.pelvis, Y).y > Math.SQRT1_2 ? ['seated'] : ['seated', 'lying'];
  return isInAir(sample) || sample.contacts.some(({ plant }) => plant?.standing) ? ['standing'] : ['kneeling'];
}

function isInAir({ contacts }: Sample): boolean {
  return contacts.length === 0;
}

function touches({ contacts }: Sample, ending: string): boolean {
  return contacts.some(({ part }) => part.endsWith(ending));
}

function restsOnTrunk({ contacts }: Sample): boolean {
  return contacts.some(({ limb }) => limb === 'trunk');
}
