import fc from 'fast-check';
import { BODY_PARTS, CAUTIONS, CONCERNS, LEVELS, PHASES, POSITIONS } from '../../src/domain/catalogue/vocabulary';
import { createExercise } from './builders';

const anyTraits = fc.record({
  phase: fc.constantFrom(...PHASES, 'warmUp', 'warmUp', 'floor', 'stretch', 'deepStretch', 'inBed'),
  position: fc.constantFrom(...POSITIONS, 'standing', 'standing'),
  level: fc.constantFrom(...LEVELS),
  bodyParts: fc.shuffledSubarray([...BODY_PARTS], { minLength: 1, maxLength: 3 }),
  cautions: fc.subarray([...CAUTIONS], { maxLength: 2 }),
  durationSec: fc.oneof({ arbitrary: fc.integer({ min: 30, max: 120 }), weight: 4 }, fc.integer({ min: 10, max: 600 })),
  isFree: fc.boolean(),
});

/** Whatever an editor might publish, with the ids e0, e1 and so on. */
export function anyExercises(maxLength) {
  return fc
    .array(anyTraits, { minLength: 1, maxLength, size: 'max' })
    .map((all) => all.map((traits, index) => createExercise({ id: `e${index}`, ...traits })));
}

export const anyExerciseId = fc.nat(39).map((index) => `e${index}`);
const anyIds = (maxLength) => fc.array(anyExerciseId, { maxLength, size: 'max' }).map((ids) => new Set(ids));

export const anyNeeds = fc.record({
  concerns: fc.subarray([...CONCERNS], { maxLength: 3 }),
  hiddenIds: anyIds(4),
  premium: fc.boolean(),
  offlineIds: fc.oneof(fc.constant(null), fc.constant(null), anyIds(40)),
});

/** Written apart from the app's own rule, so that tests do not take its word for it. */
export function isMarked({ cautions, position, phase }, concerns) {
  const onFloor = position !== 'standing' && phase !== 'inBed';
  return [...cautions, ...(onFloor ? ['floor'] : [])].some((mark) => concerns.includes(mark));
}
