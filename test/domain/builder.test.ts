import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { resolveVariant } from '../../src/domain/adaptation/resolveVariant';
import { buildClass } from '../../src/domain/builder/build';
import { totalSeconds } from '../../src/domain/catalogue/exercise';
import { applyVariant, getVariantKey } from '../../src/domain/catalogue/variant';
import { BODY_PARTS, CLASS_MINUTES, FOCUSES, LEVELS, PHASES } from '../../src/domain/catalogue/vocabulary';
import { getClassDurationSec } from '../../src/domain/classes/plan';
import { getSection } from '../../src/domain/classes/sections';
import { anyExercises, anyAdaptationContext, isMarked } from '../support/anyExercises';
import { createExercise } from '../support/builders';
import { createLargeCatalogue, createBuildOptions } from '../support/largeCatalogue';

const CHOICES = FOCUSES.flatMap((focus) =>
  CLASS_MINUTES.flatMap((minutes) => LEVELS.map((level) => ({ focus, minutes, level }))),
);
const PARTS = { fullBody: BODY_PARTS, legsAndHips: ['legs', 'hips'], backAndPosture: ['back'] };

const school = createLargeCatalogue().exercises;
const build = (exercises, choice, options = {}) =>
  buildClass(exercises, { focus: 'fullBody', minutes: 5, level: 'beginner', ...choice }, createBuildOptions(options));
const several = (count, traits) => Array.from({ length: count }, () => createExercise({ phase: 'tendu', ...traits }));

const rank = ({ level }) => LEVELS.indexOf(level);
const inFocus = ({ bodyParts }, { focus }) => bodyParts.some((part) => (PARTS[focus] ?? [focus]).includes(part));
const opens = ({ phase, position }) => phase === 'warmUp' && position === 'standing';
const missOf = (exercises, { minutes }, restSec = 0) =>
  Math.abs(getClassDurationSec(exercises, restSec) - minutes * 60);

function expectAClass({ exercises, filled, relaxedLevel, relaxedFocus }, choice, { restSec = 0 } = {}) {
  expect(new Set(exercises).size).toBe(exercises.length);
  expect(filled).toBe(missOf(exercises, choice, restSec) <= 60);
  expect(exercises.filter((one) => one.phase === 'inBed' || rank(one) > rank(choice) + 1)).toEqual([]);
  expect(relaxedLevel).toBe(exercises.some((one) => rank(one) > rank(choice)));
  expect(relaxedFocus).toBe(exercises.some((one, index) => !inFocus(one, choice) && !(index === 0 && opens(one))));

  const heights = exercises.map(({ position }) => (position === 'standing' ? 'S' : 'f')).join('');
  expect(heights).toMatch(/^S*f*S*$/);
  const standing = exercises
    .filter(({ position }) => position === 'standing')
    .map(({ phase }) => PHASES.indexOf(phase));
  expect(standing).toEqual(standing.toSorted((a, b) => a - b));
  const deep = exercises.findIndex(({ phase }) => phase === 'deepStretch');
  if (deep >= 0) expect(totalSeconds(exercises.slice(0, deep)) + deep * restSec).toBeGreaterThanOrEqual(180);
}

/** Tries every subset, and gives the lengths of those that open with a warm-up and stretch only when warm. */
function possibleLengths(exercises, restSec) {
  const mustOpen = exercises.some(opens);
  const isLate = ({ phase }) => ['deepStretch', 'coolDown', 'reverence'].includes(phase);
  return exercises
    .reduce((subsets, exercise) => subsets.flatMap((subset) => [subset, [...subset, exercise]]), [[]])
    .filter((subset) => !mustOpen || subset.some(opens))
    .filter(
      (subset) =>
        !subset.some(isLate) ||
        getClassDurationSec(
          subset.filter((one) => !isLate(one)),
          restSec,
        ) +
          restSec >=
          180,
    )
    .map((subset) => ({ subset, seconds: getClassDurationSec(subset, restSec) }));
}

describe('with a whole school to draw on', () => {
  it('makes a class of each of the 90 choices, within 15 seconds unless the matching exercises run out', () => {
    for (const [seed, choice] of [...CHOICES, ...CHOICES, ...CHOICES].entries()) {
      const restSec = Math.floor(seed / CHOICES.length) * 5;
      const { playable } = build(school, choice, { seed, restSec });
      expectAClass(playable, choice, { restSec });
      expect(playable.filled).toBe(true);
      expect(opens(playable.exercises[0])).toBe(true);
      if (choice.minutes <= 10 || choice.focus === 'fullBody')
        expect(missOf(playable.exercises, choice, restSec)).toBeLessThanOrEqual(15);
    }
  });

  it('works legs, core, arms and back in a full-body class, each with an exercise of its own from ten minutes', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(...CHOICES.filter(({ focus }) => focus === 'fullBody')), (seed, choice) => {
        const { exercises } = build(school, choice, { seed }).playable;
        const worked = exercises.flatMap(({ bodyParts }) => (choice.minutes < 10 ? bodyParts : bodyParts[0]));
        const regions = worked.map((part) => (part === 'hips' ? 'legs' : part));
        expect(regions).toEqual(expect.arrayContaining(['legs', 'core', 'arms', 'back']));
      }),
    );
  });

  it('divides an hour as a teacher would, with a whole barre and one révérence to end', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(...LEVELS), (seed, level) => {
        const { exercises } = build(school, { minutes: 60, level }, { seed }).playable;
        const bounds = { warmUp: [3, 8], barre: [14, 20], centre: [7, 12], floor: [12, 18], stretch: [8, 13] };
        for (const [section, [least, most]] of Object.entries(bounds)) {
          const minutes = totalSeconds(exercises.filter((exercise) => getSection(exercise) === section)) / 60;
          expect(minutes, section).toBeGreaterThan(least);
          expect(minutes, section).toBeLessThan(most);
        }
        const phases = exercises.map(({ phase }) => phase);
        expect(phases).toEqual(expect.arrayContaining(['plie', 'tendu', 'degage', 'rondDeJambe', 'portDeBras']));
        expect(phases.indexOf('reverence')).toBe(phases.length - 1);
      }),
    );
  });

  it('leans towards the chosen level', () => {
    const { exercises } = build(school, { minutes: 30, level: 'advanced' }).playable;
    expect(exercises.filter(({ level }) => level === 'advanced').length).toBeGreaterThan(exercises.length / 2);
  });

  it('gives the same class for the same seed, and mostly other exercises for the next', () => {
    const [first, again, next] = [7, 7, 8].map((seed) => build(school, { minutes: 20 }, { seed }).playable.exercises);
    expect(again).toEqual(first);
    expect(next.filter((exercise) => first.includes(exercise)).length).toBeLessThan(first.length / 2);
  });

  it('favours what was not done lately', () => {
    const lately = build(school, { minutes: 20 }).playable.exercises;
    const { exercises } = build(school, { minutes: 20 }, { recentIds: new Set(lately.map(({ id }) => id)) }).playable;
    expect(exercises.filter((exercise) => lately.includes(exercise)).length).toBeLessThanOrEqual(1);
  });
});

describe('with any catalogue', () => {
  const anyRest = fc.constantFrom(0, 5, 10);
  const anyShortChoice = fc.constantFrom(...CHOICES.filter(({ minutes }) => minutes <= 10));

  it('keeps its promises, and uses only what suits the learner, is theirs to play and is at hand', () => {
    const anyChoice = fc.oneof(anyShortChoice, fc.constantFrom(...CHOICES));
    fc.assert(
      fc.property(
        anyExercises(40),
        anyChoice,
        anyAdaptationContext,
        anyRest,
        fc.nat(),
        (exercises, choice, needs, restSec, seed) => {
          const { playable, withPremium } = build(exercises, choice, { ...needs, restSec, seed });
          expect(needs.premium || playable.exercises.every(({ isFree }) => isFree)).toBe(true);
          for (const mix of withPremium ? [playable, withPremium] : [playable]) {
            expectAClass(mix, choice, { restSec });
            for (const exercise of mix.exercises) {
              const { variant } = resolveVariant(exercise, needs);
              expect(
                isMarked(applyVariant(exercise, variant), needs.concerns) || needs.hiddenIds.has(exercise.id),
              ).toBe(false);
              expect(needs.offlineKeys?.has(getVariantKey(exercise.id, variant))).not.toBe(false);
            }
          }
        },
      ),
      { numRuns: 500 },
    );
  });

  it('comes as near the time as a search of every subset, relaxing the level before the focus and only if it must', () => {
    fc.assert(
      fc.property(anyExercises(11), anyShortChoice, anyRest, fc.nat(), (exercises, choice, restSec, seed) => {
        const mix = build(exercises, choice, { restSec, seed }).playable;
        const studio = exercises.filter(
          ({ phase, kind }) => phase !== 'inBed' && kind !== 'lesson' && kind !== 'dance',
        );
        const leastMiss = (levelsUp) => {
          const pool = studio.filter(
            (one) => rank(one) <= rank(choice) + levelsUp && (inFocus(one, choice) || opens(one)),
          );
          const focused = possibleLengths(pool, restSec).filter(
            ({ subset }) => subset.filter((one) => !inFocus(one, choice)).length <= 1,
          );
          return Math.min(...focused.map(({ seconds }) => Math.abs(seconds - choice.minutes * 60)));
        };
        const [strict, oneLevelUp] = [leastMiss(0), leastMiss(1)];
        const miss = missOf(mix.exercises, choice, restSec);

        if (strict <= 60) expect(mix.relaxedLevel).toBe(false);
        if (Math.min(strict, oneLevelUp) <= 60) {
          expect(mix.relaxedFocus).toBe(false);
          expect(miss).toBeLessThanOrEqual(Math.max(15, strict <= 60 ? strict : oneLevelUp));
        }
        if (!mix.filled) {
          const lengths = possibleLengths(
            studio.filter((one) => rank(one) <= rank(choice) + 1),
            restSec,
          ).map(({ seconds }) => seconds);
          expect(getClassDurationSec(mix.exercises, restSec)).toBe(
            Math.max(0, ...lengths.filter((seconds) => seconds <= choice.minutes * 60 + 60)),
          );
        }
      }),
      { numRuns: 1000 },
    );
  });
});

describe('when too few exercises match', () => {
  const arms = { bodyParts: ['arms'] };

  it('reaches one level up before it leaves the focus', () => {
    const exercises = [...several(2, arms), ...several(9, { ...arms, level: 'intermediate' }), ...several(9)];
    const mix = build(exercises, { focus: 'arms' }).playable;
    expect(mix).toMatchObject({ relaxedLevel: true, relaxedFocus: false, filled: true });
    expect(mix.exercises).toEqual(expect.arrayContaining(exercises.slice(0, 2)));
  });

  it('leaves the focus rather than give a beginner an advanced step', () => {
    const exercises = [...several(2, arms), ...several(9, { ...arms, level: 'advanced' }), ...several(9)];
    expect(build(exercises, { focus: 'arms' }).playable).toMatchObject({ relaxedLevel: false, relaxedFocus: true });
  });

  it('offers a guest the full class with Premium beside the longest free one', () => {
    const { playable, withPremium } = build(
      [...several(6, { isFree: true }), ...several(9)],
      { minutes: 10 },
      { premium: false },
    );
    expect([totalSeconds(playable.exercises), totalSeconds(withPremium.exercises)]).toEqual([360, 600]);
  });

  it('sells nothing when a subscription would not fill the time either', () => {
    const exercises = [...several(2, { isFree: true }), ...several(2)];
    expect(build(exercises, { minutes: 10 }, { premium: false }).withPremium).toBeUndefined();
  });
});
