import fc from 'fast-check';
import { getVariantKey, VARIANTS } from '../../src/domain/catalogue/variant';
import {
  BODY_PARTS,
  CAUTIONS,
  CONCERNS,
  EXERCISE_KINDS,
  LEVELS,
  PHASES,
  POSITIONS,
} from '../../src/domain/catalogue/vocabulary';
import { createExercise, createExerciseWithVariant } from './builders';

const anyPosition = fc.constantFrom(...POSITIONS, 'standing', 'standing');
const anyCautions = fc.subarray([...CAUTIONS], { maxLength: 2 });

const anyFields = fc.record({
  kind: fc.constantFrom('drill', 'drill', 'drill', 'drill', ...EXERCISE_KINDS),
  phase: fc.constantFrom(...PHASES, 'warmUp', 'warmUp', 'floor', 'stretch', 'deepStretch', 'inBed'),
  position: anyPosition,
  level: fc.constantFrom(...LEVELS),
  bodyParts: fc.shuffledSubarray([...BODY_PARTS], { minLength: 1, maxLength: 3 }),
  cautions: anyCautions,
  durationSec: fc.oneof({ arbitrary: fc.integer({ min: 30, max: 120 }), weight: 4 }, fc.integer({ min: 10, max: 600 })),
  isFree: fc.boolean(),
  variantFields: fc.option(fc.record({ position: anyPosition, cautions: anyCautions }), { freq: 2 }),
});

/** Whatever an editor might publish, with the ids e0, e1 and so on. */
export function anyExercises(maxLength) {
  return fc.array(anyFields, { minLength: 1, maxLength, size: 'max' }).map((all) =>
    all.map(({ variantFields, ...fields }, index) => {
      const overrides = { id: `e${index}`, ...fields };
      return variantFields ? createExerciseWithVariant(overrides, variantFields) : createExercise(overrides);
    }),
  );
}

export const anyExerciseId = fc.nat(39).map((index) => `e${index}`);
const anyIdAndVariant = fc.tuple(anyExerciseId, fc.constantFrom(...VARIANTS));
const anyVariantKey = anyIdAndVariant.map(([id, variant]) => getVariantKey(id, variant));
const anySet = (anyItem, maxLength) => fc.array(anyItem, { maxLength, size: 'max' }).map((items) => new Set(items));

export const anyAdaptationContext = fc.record({
  concerns: fc.subarray([...CONCERNS], { maxLength: 3 }),
  variantChoices: fc.array(anyIdAndVariant).map((entries) => new Map(entries)),
  startEasier: fc.boolean(),
  hiddenIds: anySet(anyExerciseId, 4),
  level: fc.constantFrom(...LEVELS),
  premium: fc.boolean(),
  downloadedSubstituteIds: fc.constant({}),
  offlineKeys: fc.oneof(fc.constant(null), fc.constant(null), anySet(anyVariantKey, 60)),
});

/** Written apart from the app's own rule, so that tests do not take its word for it. */
export function isMarked({ cautions, position, phase }, concerns) {
  const onFloor = position !== 'standing' && phase !== 'inBed';
  return [...cautions, ...(onFloor ? ['floor'] : [])].some((mark) => concerns.includes(mark));
}
