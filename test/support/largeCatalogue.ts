import fc from 'fast-check';
import { CAUTIONS } from '../../src/domain/catalogue/vocabulary';
import { createCatalogue, createAuthoredExercise, createAuthoredVariant } from './builders';

const BARRE = ['plie', 'tendu', 'degage', 'rondDeJambe', 'fondu', 'frappe', 'releve', 'adagio', 'grandBattement'];
const FLOOR = ['kneeling', 'seated', 'lying'];

/** How many of each in 364, with their phases, main body parts and positions. */
const FAMILIES = [
  [24, ['warmUp'], ['legs', 'arms', 'back', 'hips', 'feet'], ['standing', 'standing', 'standing', 'kneeling']],
  [72, BARRE, ['legs', 'legs', 'hips', 'feet'], ['standing']],
  [36, ['portDeBras'], ['arms'], ['standing', 'standing', 'standing', 'seated']],
  [30, ['centre', 'centre', 'turns'], ['legs', 'core'], ['standing']],
  [14, ['jumps'], ['legs', 'feet'], ['standing']],
  [15, ['releve'], ['feet'], ['standing']],
  [15, ['floor'], ['feet'], ['seated']],
  [36, ['floor'], ['legs', 'hips'], FLOOR],
  [32, ['floor'], ['core'], FLOOR],
  [24, ['floor'], ['back'], FLOOR],
  [10, ['centre'], ['back'], ['standing']],
  [40, ['stretch', 'stretch', 'deepStretch'], ['legs', 'hips', 'back'], ['standing', ...FLOOR]],
  [9, ['inBed'], ['back', 'hips', 'legs'], ['lying']],
  [4, ['coolDown'], ['back'], ['standing', 'lying']],
  [3, ['reverence'], ['arms'], ['standing']],
].flatMap(([count, ...family]) => Array(count).fill(family));

/** A seeded catalogue with the size and make-up of a whole school's, or a multiple of it. */
export function createLargeCatalogue({ size = FAMILIES.length, seed = 1 } = {}) {
  const rolls = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: size * 16 });
  const oneOf = (options) => options[rolls.pop() % options.length];
  const percent = () => rolls.pop() / 100;
  const exercises = Array.from({ length: size }, (_, index) => {
    const [phases, mainParts, positions] = FAMILIES[index % FAMILIES.length];
    const difficulty = percent();
    const exercise = createAuthoredExercise({
      id: `step-${index}`,
      phase: oneOf(phases),
      position: oneOf(positions),
      bodyParts: [...new Set([oneOf(mainParts), oneOf([...mainParts, ...mainParts, 'core', 'back'])])],
      level: difficulty < 45 ? 'beginner' : difficulty < 80 ? 'intermediate' : 'advanced',
      isFree: difficulty < 14,
      durationSec: Math.round(percent() < 80 ? 45 + percent() * 0.3 : 30 + percent() * 0.9),
      cautions: CAUTIONS.filter(() => percent() < 12),
    });
    const { id, level, position, cautions } = exercise;
    const hasVariant = level !== 'beginner' || cautions.length > 0;
    const easierVariant = hasVariant ? createAuthoredVariant(id, { position, cautions: cautions.slice(1) }) : null;
    return { ...exercise, easierVariant };
  });
  return createCatalogue({ exercises, programmes: [] });
}

/** An advanced subscriber who is online and has made no choices. */
export function createAdaptationContext(overrides = {}) {
  return {
    concerns: [],
    variantChoices: new Map(),
    startEasier: false,
    level: 'advanced',
    hiddenIds: new Set(),
    premium: true,
    offlineKeys: null,
    downloadedSubstituteIds: {},
    ...overrides,
  };
}

export function createBuildOptions(overrides = {}) {
  return createAdaptationContext({ restSec: 0, recentIds: new Set(), seed: 1, ...overrides });
}
