import type { Vector3 } from 'three';
import type { Side } from '../../../../content/movement/pose';
import type { Caution } from '../../../../src/domain/catalogue/vocabulary';
import { radians, SIDES, SIGN, toLocalDirection, toWorldDirection, Y, Z } from '../body/geometry';
import { JOINTS, read } from '../body/joints';
import { findLowest } from '../body/surface';
import { isHoldingChair } from '../chair/grips';
import { createInstant } from '../motion/motion';
import type { SampledDance } from './frameSampling';
import {
  getBackBend,
  getStandingSides,
  getThighSpread,
  isKneeling,
  isTouchingFloor,
  restsOnTrunk,
} from './measurements';
import {
  findViolations,
  measureAngle,
  measureDistance,
  reportIf,
  sampleKeyframes,
  type Measure,
  type Sample,
} from './samples';

/** In degrees. Within these limits a load counts as gone. They are far below those at which `tags.ts` requires a caution. */
const LIMITS = {
  standingKnee: 35,
  foldedKnee: 135,
  sideSplit: 90,
  /** The heel's angle at half a demi-pointe. */
  rise: 26,
  thighSpread: 60,
  hipExtension: 30,
  hipCrossing: 20,
  hipRotation: 75,
  arch: 20,
  curl: 30,
  sideBend: 20,
  twist: 25,
  lean: 30,
  proneLift: 5,
  turn: 90,
};
/** In centimetres. Below this, a free foot is as good as on the floor. */
const MAX_FREE_FOOT_HEIGHT = 2;
/** With the pelvis facing within this angle of the ceiling or the floor, she is on her back or her front. */
const LYING_ANGLE = radians(60);

type GradedCaution = Exclude<Caution, 'jumps'>;

const LOAD_FINDERS: Record<GradedCaution, (dance: SampledDance) => string[]> = {
  knees: findKneeLoad,
  hips: ({ phraseSamples }) => findViolations(phraseSamples, measureHipLoad),
  back: ({ phraseSamples }) => findViolations(phraseSamples, measureBackLoad),
  wrists: findWristLoad,
  balance: findBalanceLoad,
};

/** Reports the loads of `dance` that come under `caution`. An easier variant may drop the caution only if it has none. */
export function findResidualLoads(caution: GradedCaution, dance: SampledDance): string[] {
  return LOAD_FINDERS[caution](dance);
}

/** The angle of the lowest standing heel, in radians. */
function getRiseAngle({ contacts }: Sample): number {
  const heelAngles = contacts.flatMap(({ plant }) => (plant?.standing ? plant.raise : []));
  return heelAngles.length > 0 ? Math.min(...heelAngles) : 0;
}

/** Kneeling also counts in the `start` pose, which she holds throughout the set-up. */
function findKneeLoad({ phraseSamples, approach }: SampledDance): string[] {
  const instants = approach ? [createInstant(approach.waiting), ...phraseSamples] : phraseSamples;
  return [...reportIf(instants.some(isKneeling), 'she kneels'), ...findViolations(phraseSamples, measureKneeLoad)];
}

function measureKneeLoad(sample: Sample): Measure[] {
  const knees = SIDES.map((side) => {
    const bend = read(sample.angles, JOINTS.legs[side].knee);
    const isOnSole = sample.contacts.some(({ plant }) => plant?.kind === 'sole' && plant.side === side);
    return isOnSole && !restsOnTrunk(sample)
      ? measureAngle('a standing knee bends', bend, LIMITS.standingKnee)
      : measureAngle('a knee folds', bend, LIMITS.foldedKnee);
  });
  if (getStandingSides(sample).length !== 1) return [...knees, ...measureSideSplit(sample)];
  return [...knees, measureAngle('on one leg, her heel rises', getRiseAngle(sample), LIMITS.rise)];
}

/** Legs that bear her weight in a side split load the inside of the knees, even when they are straight. */
function measureSideSplit(sample: Sample): Measure[] {
  if (restsOnTrunk(sample) || !SIDES.every((side) => isTouchingFloor(sample, `${side}Foot`))) return [];
  const getAbduction = (side: Side) => Math.asin(-SIGN[side] * getThighAxis(sample, side).x);
  const spread = getAbduction('right') + getAbduction('left');
  return [measureAngle('on her feet, the thighs open sideways', spread, LIMITS.sideSplit)];
}

/** The direction from knee to hip, in the frame of the pelvis. */
function getThighAxis({ body: { pelvis, legs } }: Sample, side: Side): Vector3 {
  return toLocalDirection(pelvis, toWorldDirection(legs[side].thigh, Y));
}

function measureHipLoad(sample: Sample): Measure[] {
  return [
    measureAngle('the thighs open', getThighSpread(sample), LIMITS.thighSpread),
    ...SIDES.flatMap((side) => {
      const upThigh = getThighAxis(sample, side);
      return [
        measureAngle('a thigh is behind the pelvis by', Math.asin(upThigh.z), LIMITS.hipExtension),
        measureAngle('a hip rotates', Math.abs(read(sample.angles, JOINTS.legs[side].twist)), LIMITS.hipRotation),
        measureAngle('a thigh crosses the midline by', Math.asin(SIGN[side] * upThigh.x), LIMITS.hipCrossing),
      ];
    }),
  ];
}

function measureBackLoad(sample: Sample): Measure[] {
  return [
    measureAngle('the back arches', -getBackBend(sample, 'forward'), LIMITS.arch),
    measureAngle('the back curls', getBackBend(sample, 'forward'), LIMITS.curl),
    measureAngle('the back bends sideways', Math.abs(getBackBend(sample, 'right')), LIMITS.sideBend),
    measureAngle('the back twists', Math.abs(getBackBend(sample, 'turn')), LIMITS.twist),
    ...measureLeverage(sample),
  ];
}

/** A straight back is still loaded when it holds up both legs. */
function measureLeverage(sample: Sample): Measure[] {
  const { body, contacts } = sample;
  if (contacts.some(({ limb }) => limb.endsWith('Leg'))) return measureTrunkLean(sample);
  const pelvisAngle = toWorldDirection(body.pelvis, Z).angleTo(Y);
  const thighAngle = Math.max(...SIDES.map((side) => Math.PI - toWorldDirection(body.legs[side].thigh, Y).angleTo(Y)));
  if (pelvisAngle < LYING_ANGLE) {
    return [measureAngle('with both feet off the floor, a thigh lowers', thighAngle, LIMITS.lean)];
  }
  const proneLift = pelvisAngle > Math.PI - LYING_ANGLE ? Math.PI / 2 - thighAngle : 0;
  return [measureAngle('face down, both thighs lift', proneLift, LIMITS.proneLift), ...measureTrunkLean(sample)];
}

function measureTrunkLean(sample: Sample): Measure[] {
  const { body, contacts } = sample;
  const isPropped = contacts.some(({ limb, bearsWeight }) => limb.endsWith('Arm') && bearsWeight);
  if (isPropped || isTouchingFloor(sample, 'shoulders') || isHoldingChair(sample)) return [];
  const lean = body.chest.position.clone().sub(body.pelvis.position).angleTo(Y);
  return [measureAngle('without support, the trunk leans', lean, LIMITS.lean)];
}

function findWristLoad({ phraseSamples }: SampledDance): string[] {
  const loaded = phraseSamples.find(({ contacts }) => contacts.some(({ plant }) => plant?.kind === 'palm'));
  return loaded ? [`${loaded.location}: a hand bears weight`] : [];
}

function findBalanceLoad(dance: SampledDance): string[] {
  const isUnsupported = (sample: Sample) =>
    sample.contacts.every(({ part }) => part.endsWith('Foot')) && !isHoldingChair(sample);
  const facings = dance.phraseSamples.map(({ angles }) => read(angles, JOINTS.root.facing));
  return [
    ...findViolations(sampleKeyframes(dance, ['arrival', 'passing']).filter(isUnsupported), (sample) => [
      measureDistance('without a chair, a foot is lifted', getFreeFootHeight(sample), MAX_FREE_FOOT_HEIGHT),
      measureAngle('without a chair, her heels rise', getRiseAngle(sample), LIMITS.rise),
    ]),
    ...findViolations([{ location: 'the phrase' }], () => [
      measureAngle('she turns through', Math.max(...facings) - Math.min(...facings), LIMITS.turn),
    ]),
  ];
}

function getFreeFootHeight({ undersides }: Sample): number {
  return Math.max(...SIDES.map((side) => findLowest(undersides, `${side}Foot`).point.y));
}
