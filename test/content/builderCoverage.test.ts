import { describe, expect, test } from 'vitest';
import { buildClass } from '../../src/domain/builder/buildClass';
import { CLASS_MINUTES, CLASS_TYPES, createDefaultChoice } from '../../src/domain/builder/choice';
import { sumDurationSec } from '../../src/domain/catalogue/exercise';
import { FOCUSES, LEVELS, PHASES } from '../../src/domain/catalogue/vocabulary';
import { createBuildOptions } from '../support/largeCatalogue';
import { catalogue } from '../support/starterCatalogue';

const SEEDS = [1, 2, 3];
const TOLERANCE_SEC = 15;

function buildWithEachSeed(choice, options = {}) {
  return SEEDS.map((seed) =>
    buildClass({ ...createDefaultChoice('beginner'), ...choice }, createBuildOptions({ ...options, catalogue, seed })),
  );
}

function getMaxDeviationSec(classes, minutes) {
  return Math.max(...classes.map(({ exercises }) => Math.abs(sumDurationSec(exercises) - minutes * 60)));
}

const WORKOUTS_AND_BALLET_TYPES = [
  ...FOCUSES.map((focus) => ({ type: 'workout', focus })),
  ...CLASS_TYPES.filter((type) => type !== 'workout').map((type) => ({ type, focus: 'fullBody' })),
];

describe.each(LEVELS)('for a subscriber at level %s', (level) => {
  test.each(WORKOUTS_AND_BALLET_TYPES)('every length of $type ($focus) is filled', (choice) => {
    const isFilled = (minutes) => buildWithEachSeed({ ...choice, level, minutes }).every((built) => built.isFilled);
    expect(CLASS_MINUTES.filter(isFilled)).toEqual(CLASS_MINUTES);
  });

  test.each(WORKOUTS_AND_BALLET_TYPES)('five minutes of $type ($focus) have a stretch', (choice) => {
    for (const { exercises } of buildWithEachSeed({ ...choice, level, minutes: 5 }))
      expect(exercises.map(({ phase }) => phase)).toContain('stretch');
  });

  test('a full-body workout of five minutes trains legs, core, arms and back', () => {
    for (const { exercises } of buildWithEachSeed({ level, minutes: 5 })) {
      const regions = exercises.flatMap(({ bodyParts }) => bodyParts).map((part) => (part === 'hips' ? 'legs' : part));
      expect(regions).toEqual(expect.arrayContaining(['legs', 'core', 'arms', 'back']));
    }
  });

  test('a full ballet class of 45 minutes has every phase from the warm-up to the jumps', () => {
    for (const { exercises } of buildWithEachSeed({ type: 'fullBallet', level, minutes: 45 })) {
      const phases = [...new Set(exercises.map(({ phase }) => phase))];
      expect(phases).toEqual([...PHASES.slice(0, PHASES.indexOf('floor')), 'stretch', 'reverence']);
    }
  });

  test('a splits finish ends in a split', () => {
    for (const { exercises } of buildWithEachSeed({ level, minutes: 10, splitsFinish: true }))
      expect(exercises.findLast(({ phase }) => phase === 'deepStretch').id).toContain('split');
  });
});

describe.each([
  { focus: 'fullBody', minutes: 10, concerns: [] },
  { focus: 'legsAndHips', minutes: 10, concerns: [] },
  { focus: 'fullBody', minutes: 10, concerns: ['knees'] },
  { focus: 'legsAndHips', minutes: 10, concerns: ['knees'] },
  { focus: 'backAndPosture', minutes: 5, concerns: [] },
  { focus: 'arms', minutes: 5, concerns: [] },
  { focus: 'core', minutes: 5, concerns: [] },
  { focus: 'feet', minutes: 5, concerns: [] },
])('a free beginner class of $minutes minutes of $focus with concerns $concerns', ({ focus, minutes, concerns }) => {
  const buildFreeClasses = () => buildWithEachSeed({ focus, minutes, level: 'beginner' }, { premium: false, concerns });

  test('is filled within 15 s', () => {
    expect(getMaxDeviationSec(buildFreeClasses(), minutes)).toBeLessThanOrEqual(TOLERANCE_SEC);
  });

  test('has a stretch', () => {
    for (const { exercises } of buildFreeClasses()) expect(exercises.map(({ phase }) => phase)).toContain('stretch');
  });

  test('relaxes neither level nor focus', () => {
    for (const built of buildFreeClasses()) expect(built).toMatchObject({ hasHarderWork: false, hasOtherWork: false });
  });
});
