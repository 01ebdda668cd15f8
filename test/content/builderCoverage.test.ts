import { describe, expect, test } from 'vitest';
import { buildClass } from '../../src/domain/builder/build';
import { totalSeconds } from '../../src/domain/catalogue/exercise';
import { CLASS_MINUTES, FOCUSES, LEVELS } from '../../src/domain/catalogue/vocabulary';
import { createBuildOptions } from '../support/largeCatalogue';
import { catalogue } from '../support/starterCatalogue';

const SEEDS = [1, 2, 3];
const TOLERANCE_SEC = 15;

function buildWithEachSeed(choice, options = {}) {
  return SEEDS.map(
    (seed) => buildClass(catalogue.exercises, choice, createBuildOptions({ ...options, seed })).playable,
  );
}

function getMaxDeviationSec(classes, minutes) {
  return Math.max(...classes.map(({ exercises }) => Math.abs(totalSeconds(exercises) - minutes * 60)));
}

describe('for a subscriber', () => {
  const choices = FOCUSES.flatMap((focus) =>
    CLASS_MINUTES.flatMap((minutes) => LEVELS.map((level) => ({ focus, minutes, level }))),
  );

  test.each(choices)('$minutes minutes of $level $focus are filled within 15 s', (choice) => {
    expect(getMaxDeviationSec(buildWithEachSeed(choice), choice.minutes)).toBeLessThanOrEqual(TOLERANCE_SEC);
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

  test('relaxes neither level nor focus', () => {
    for (const built of buildFreeClasses()) expect(built).toMatchObject({ relaxedLevel: false, relaxedFocus: false });
  });
});
