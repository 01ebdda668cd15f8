import type { Caution, Position } from '../../../../src/domain/catalogue/vocabulary';
import { radians, SIDES, toWorldDirection, Y } from '../body/geometry';
import { JOINTS, read } from '../body/joints';
import { isHoldingChair } from '../chair/grips';
import type { SampledDance } from './frameSampling';
import {
  getBackBend,
  getStandingSides,
  getThighSpread,
  isKneeling,
  isTouchingFloor,
  restsOnTrunk,
} from './measurements';
import { reportIf, type Sample } from './samples';

const DEEP_BEND = radians(85);
const WIDE_SPLIT = radians(120);
const DEEP_ARCH = radians(50);
/** In metres. With the chest lower than this, as in child's pose, the hands bear no weight. */
const PROPPED_CHEST_HEIGHT = 0.36;

/** The loads that require a caution. An author may add cautions for lighter loads. */
const CAUTION_RULES: { caution: Caution; description: string; matches: (sample: Sample) => boolean }[] = [
  { caution: 'jumps', description: 'leaves the floor', matches: isInAir },
  { caution: 'knees', description: 'jumps', matches: isInAir },
  { caution: 'knees', description: 'kneels', matches: isKneeling },
  {
    caution: 'knees',
    description: 'bends a standing knee deeply',
    matches: (sample) =>
      getStandingSides(sample).some((side) => read(sample.angles, JOINTS.legs[side].knee) > DEEP_BEND),
  },
  {
    caution: 'wrists',
    description: 'has weight on her palms',
    matches: (sample) =>
      sample.contacts.some(({ plant }) => plant?.kind === 'palm' && plant.raise === 0) &&
      !restsOnTrunk(sample) &&
      sample.body.chest.position.y > PROPPED_CHEST_HEIGHT,
  },
  {
    caution: 'hips',
    description: 'opens her legs towards a split',
    matches: (sample) =>
      getThighSpread(sample) > WIDE_SPLIT &&
      SIDES.every((side) => read(sample.angles, JOINTS.legs[side].knee) < DEEP_BEND),
  },
  { caution: 'back', description: 'arches deeply', matches: (sample) => getBackBend(sample, 'forward') < -DEEP_ARCH },
];

/** Reports where `cautions` and `position` disagree with the solved phrase. */
export function findTagProblems({ entry, phraseSamples: samples }: SampledDance): string[] {
  const { cautions, position, movement } = entry;
  const missing = CAUTION_RULES.filter(({ caution, matches }) => !cautions.includes(caution) && samples.some(matches));
  const hasTurn = movement.keys.some(({ turn = 0 }) => Math.abs(turn) >= 180);
  const positions = new Set(samples.flatMap(getPositions));
  return [
    ...missing.map(({ caution, description }) => `she ${description}, so cautions must include '${caution}'`),
    ...reportIf(hasTurn && !cautions.includes('balance'), "she turns, so cautions must include 'balance'"),
    ...reportIf(
      cautions.includes('jumps') && !samples.some(isInAir),
      "cautions include 'jumps', but she never leaves the floor",
    ),
    ...reportIf(!positions.has(position), `position is '${position}', but she is ${[...positions].join(' or ')}`),
  ];
}

function getPositions(sample: Sample): Position[] {
  if (isTouchingFloor(sample, 'shoulders') || isTouchingFloor(sample, 'waist')) return ['lying'];
  if (isTouchingFloor(sample, 'hips')) {
    return toWorldDirection(sample.body.pelvis, Y).y > Math.SQRT1_2 ? ['seated'] : ['seated', 'lying'];
  }
  const leansOnChair = isHoldingChair(sample) && !isKneeling(sample);
  return isInAir(sample) || leansOnChair || getStandingSides(sample).length > 0 ? ['standing'] : ['kneeling'];
}

function isInAir({ contacts }: Sample): boolean {
  return contacts.length === 0;
}
