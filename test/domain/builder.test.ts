import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { resolveVariant } from '../../src/domain/adaptation/resolveVariant';
import { buildClass } from '../../src/domain/builder/buildClass';
import { improvesOn } from '../../src/domain/builder/builtClass';
import { CLASS_MINUTES, CLASS_TYPES, createDefaultChoice } from '../../src/domain/builder/choice';
import { indexEdition } from '../../src/domain/catalogue/catalogue';
import { sumDurationSec } from '../../src/domain/catalogue/exercise';
import { applyVariant, getVariantKey } from '../../src/domain/catalogue/variant';
import { BODY_PARTS, FOCUSES, LEVELS, PHASES } from '../../src/domain/catalogue/vocabulary';
import { getClassDurationSec } from '../../src/domain/classes/plan';
import { getSection } from '../../src/domain/classes/sections';
import { anyAdaptationContext, anyExercises, isMarked } from '../support/anyExercises';
import { createAuthoredProgramme, createExercise, createExerciseWithVariant } from '../support/builders';
import { createBuildOptions, createLargeCatalogue } from '../support/largeCatalogue';

const PARTS_BY_FOCUS = { fullBody: BODY_PARTS, legsAndHips: ['legs', 'hips'], backAndPosture: ['back'] };

const largeLibrary = createLargeCatalogue().exercises;

/** `splitsDays` are the days of a front-splits goal, as lists of exercise ids. */
function build(exercises, choice, { splitsDays = [], ...options } = {}) {
  const programmes = [createAuthoredProgramme({ id: 'splits', split: 'front', plan: splitsDays })];
  const days = splitsDays.map((exerciseIds, index) => ({ programmeId: 'splits', dayIndex: index + 1, exerciseIds }));
  const catalogue = indexEdition({ language: 'en', exercises, programmes, days, terms: [] });
  return buildClass(
    { ...createDefaultChoice('beginner'), minutes: 5, ...choice },
    createBuildOptions({ catalogue, ...options }),
  );
}

const createExercises = (count, fields) =>
  Array.from({ length: count }, () => createExercise({ phase: 'tendu', ...fields }));
const getPhases = ({ exercises }) => exercises.map(({ phase }) => phase);
const getIds = ({ exercises }) => exercises.map(({ id }) => id);
const getLevelIndex = ({ level }) => LEVELS.indexOf(level);
const isInFocus = ({ bodyParts }, { focus }) =>
  bodyParts.some((part) => (PARTS_BY_FOCUS[focus] ?? [focus]).includes(part));
const isOpening = ({ phase, position }) => phase === 'warmUp' && position === 'standing';
const getDeviationSec = (exercises, { minutes }, restSec) =>
  Math.abs(getClassDurationSec(exercises, restSec) - minutes * 60);

const anyLevel = fc.constantFrom(...LEVELS);
const anyRestSec = fc.constantFrom(0, 5, 10);
const anyWorkout = fc.record({
  focus: fc.constantFrom(...FOCUSES),
  minutes: fc.constantFrom(...CLASS_MINUTES),
  level: anyLevel,
});
const anyChoice = fc
  .tuple(anyWorkout, fc.constantFrom('workout', ...CLASS_TYPES))
  .map(([choice, type]) => ({ ...choice, type }));

describe('with a large library', () => {
  function assertForAnySeed(anyInput, check) {
    const property = fc.property(anyInput, anyRestSec, fc.nat(), (choice, restSec, seed) => {
      check(build(largeLibrary, choice, { restSec, seed }), choice, restSec);
    });
    fc.assert(property, { numRuns: 60 });
  }

  it('fills a workout within 15 seconds unless the matching exercises run out', () => {
    assertForAnySeed(anyWorkout, ({ exercises }, choice, restSec) => {
      const maxDeviationSec = choice.minutes <= 10 || choice.focus === 'fullBody' ? 15 : 60;
      expect(getDeviationSec(exercises, choice, restSec)).toBeLessThanOrEqual(maxDeviationSec);
    });
  });

  it('opens every class with a standing warm-up', () => {
    assertForAnySeed(anyChoice, ({ exercises }) => expect(isOpening(exercises[0])).toBe(true));
  });

  it('gives legs, core, arms and back an exercise each in a full-body workout of ten minutes or more', () => {
    assertForAnySeed(
      fc.record({ minutes: fc.constantFrom(...CLASS_MINUTES.slice(1)), level: anyLevel }),
      ({ exercises }) => {
        const regions = exercises.map(({ bodyParts: [part] }) => (part === 'hips' ? 'legs' : part));
        expect(regions).toEqual(expect.arrayContaining(['legs', 'core', 'arms', 'back']));
      },
    );
  });

  it('divides an hour’s workout in a teacher’s proportions', () => {
    const minutesBySection = { warmUp: [3, 8], barre: [14, 20], centre: [7, 12], floor: [12, 18], stretch: [8, 13] };
    assertForAnySeed(fc.record({ minutes: fc.constant(60), level: anyLevel }), ({ exercises }, _, restSec) => {
      for (const [section, [min, max]] of Object.entries(minutesBySection)) {
        const minutes =
          getClassDurationSec(
            exercises.filter((exercise) => getSection(exercise) === section),
            restSec,
          ) / 60;
        expect(minutes, section).toBeGreaterThan(min);
        expect(minutes, section).toBeLessThan(max);
      }
    });
  });

  it.each([
    ['workout', 60],
    ['barre', 5],
    ['centre', 15],
    ['fullBallet', 45],
  ])('ends a %s of %d minutes with its only révérence', (type, minutes) => {
    assertForAnySeed(
      anyLevel.map((level) => ({ type, minutes, level })),
      (built) => {
        expect(getPhases(built).indexOf('reverence')).toBe(built.exercises.length - 1);
      },
    );
  });

  it.each([
    ['barre', ['warmUp', 'barre', 'stretch', 'closing']],
    ['centre', ['warmUp', 'centre', 'stretch', 'closing']],
    ['fullBallet', ['warmUp', 'barre', 'centre', 'stretch', 'closing']],
  ])('gives a %s class the sections %j', (type, expected) => {
    const { exercises } = build(largeLibrary, { type, minutes: 20, level: 'intermediate' });
    expect([...new Set(exercises.map(getSection))]).toEqual(expected);
  });

  it('keeps turns and jumps out of a five-minute centre class', () => {
    assertForAnySeed(
      anyLevel.map((level) => ({ type: 'centre', level })),
      (built) => {
        expect(getPhases(built).filter((phase) => phase === 'turns' || phase === 'jumps')).toEqual([]);
      },
    );
  });

  it('prefers the chosen level', () => {
    const { exercises } = build(largeLibrary, { minutes: 30, level: 'advanced' });
    expect(exercises.filter(({ level }) => level === 'advanced').length).toBeGreaterThan(exercises.length / 2);
  });

  const buildWithSeed = (seed, options) => build(largeLibrary, { minutes: 20 }, { seed, ...options });
  const countShared = (a, b) => a.exercises.filter((exercise) => b.exercises.includes(exercise)).length;

  it('gives the same class for the same seed', () => {
    expect(buildWithSeed(7)).toEqual(buildWithSeed(7));
  });

  it('gives mostly other exercises for the next seed', () => {
    const first = buildWithSeed(7);
    expect(countShared(first, buildWithSeed(8))).toBeLessThan(first.exercises.length / 2);
  });

  it('avoids recent exercises', () => {
    const recent = buildWithSeed(1);
    expect(countShared(recent, buildWithSeed(1, { recentIds: new Set(getIds(recent)) }))).toBeLessThanOrEqual(1);
  });
});

describe('with any catalogue', () => {
  const anyBuild = fc
    .tuple(anyExercises(40), anyChoice, anyAdaptationContext, anyRestSec, fc.nat())
    .map(([exercises, choice, context, restSec, seed]) => ({
      choice,
      context,
      restSec,
      built: build(exercises, choice, { ...context, restSec, seed }),
    }));
  const samples = fc.sample(anyBuild, { seed: 1, numRuns: 400 });
  const listExercises = () =>
    samples.flatMap((sample) => sample.built.exercises.map((exercise) => ({ ...sample, exercise })));

  it('repeats no exercise', () => {
    for (const { built } of samples) expect(new Set(built.exercises).size).toBe(built.exercises.length);
  });

  it('uses no lesson, dance or exercise in bed', () => {
    const isExcluded = ({ exercise: { kind, phase } }) => kind === 'lesson' || kind === 'dance' || phase === 'inBed';
    expect(listExercises().filter(isExcluded)).toEqual([]);
  });

  it('uses only what suits the learner and can play now', () => {
    for (const { exercise, context } of listExercises()) {
      const { variant } = resolveVariant(exercise, context);
      expect(context.premium || exercise.isFree).toBe(true);
      expect(isMarked(applyVariant(exercise, variant), context.concerns) || context.hiddenIds.has(exercise.id)).toBe(
        false,
      );
      expect(context.offlineKeys?.has(getVariantKey(exercise.id, variant))).not.toBe(false);
    }
  });

  it('reports whether the time is filled', () => {
    for (const { built, choice, restSec } of samples)
      expect(built.isFilled).toBe(getDeviationSec(built.exercises, choice, restSec) <= 60);
  });

  it('goes one level up only when it reports harder work', () => {
    for (const { built, choice } of samples) {
      const maxOffset = Math.max(
        0,
        ...built.exercises.map((exercise) => getLevelIndex(exercise) - getLevelIndex(choice)),
      );
      expect(maxOffset).toBe(built.hasHarderWork ? 1 : 0);
    }
  });

  it('orders standing work by phase', () => {
    for (const { built } of samples) {
      const indexes = built.exercises
        .filter(({ position }) => position === 'standing')
        .map(({ phase }) => PHASES.indexOf(phase));
      expect(indexes).toEqual(indexes.toSorted((a, b) => a - b));
    }
  });

  it('goes down to the floor once', () => {
    for (const { built, context } of samples) {
      const isStanding = (exercise) =>
        [exercise, applyVariant(exercise, resolveVariant(exercise, context).variant)].some(
          ({ position }) => position === 'standing',
        );
      expect(built.exercises.map((exercise) => (isStanding(exercise) ? 'S' : 'f')).join('')).toMatch(/^S*f*S*$/);
    }
  });

  it('starts no deep stretch in the first three minutes', () => {
    for (const { built, restSec } of samples) {
      const index = getPhases(built).indexOf('deepStretch');
      if (index >= 0)
        expect(sumDurationSec(built.exercises.slice(0, index)) + index * restSec).toBeGreaterThanOrEqual(180);
    }
  });

  /** Lists every subset of `exercises` that opens with a warm-up, and reaches its late phases after three minutes. */
  function listValidClasses(exercises, restSec) {
    const needsOpening = exercises.some(isOpening);
    const isEarly = ({ phase }) => !['deepStretch', 'coolDown', 'reverence'].includes(phase);
    return exercises
      .reduce((subsets, exercise) => subsets.flatMap((subset) => [subset, [...subset, exercise]]), [[]])
      .filter((subset) => !needsOpening || subset.some(isOpening))
      .filter(
        (subset) => subset.every(isEarly) || getClassDurationSec(subset.filter(isEarly), restSec) + restSec >= 180,
      );
  }

  it('relaxes a workout no further than an exhaustive search must, the level before the focus', () => {
    const anyDrills = anyExercises(11).map((exercises) =>
      exercises.map((exercise) => ({ ...exercise, kind: 'drill' })),
    );
    const anyShortWorkout = anyWorkout.filter(({ minutes }) => minutes <= 10);
    fc.assert(
      fc.property(anyDrills, anyShortWorkout, anyRestSec, fc.nat(), (exercises, choice, restSec, seed) => {
        const built = build(exercises, choice, { restSec, seed });
        const getPool = (levelOffset) =>
          exercises.filter(
            (exercise) => exercise.phase !== 'inBed' && getLevelIndex(exercise) <= getLevelIndex(choice) + levelOffset,
          );
        const getMinDeviationSec = (levelOffset) => {
          const pool = getPool(levelOffset).filter((exercise) => isInFocus(exercise, choice) || isOpening(exercise));
          const classes = listValidClasses(pool, restSec).filter(
            (subset) => subset.filter((exercise) => !isInFocus(exercise, choice)).length <= 1,
          );
          return Math.min(...classes.map((subset) => getDeviationSec(subset, choice, restSec)));
        };
        const [withinLevelSec, oneLevelUpSec] = [getMinDeviationSec(0), getMinDeviationSec(1)];

        if (withinLevelSec <= 60) expect(built.hasHarderWork).toBe(false);
        if (Math.min(withinLevelSec, oneLevelUpSec) <= 60) {
          expect(built.hasOtherWork).toBe(false);
          const expectedSec = withinLevelSec <= 60 ? withinLevelSec : oneLevelUpSec;
          expect(getDeviationSec(built.exercises, choice, restSec)).toBeLessThanOrEqual(Math.max(15, expectedSec));
        }
        if (!built.isFilled) {
          const durations = listValidClasses(getPool(1), restSec).map((subset) => getClassDurationSec(subset, restSec));
          const longestSec = Math.max(0, ...durations.filter((durationSec) => durationSec <= choice.minutes * 60 + 60));
          expect(getClassDurationSec(built.exercises, restSec)).toBe(longestSec);
        }
      }),
      { numRuns: 500 },
    );
  });
});

describe('combinations', () => {
  const exercises = [...createExercises(9), ...createExercises(9, { kind: 'combination' })];
  const getKinds = (choice) => [...new Set(build(exercises, choice).exercises.map(({ kind }) => kind))];

  it('fill a ballet class above beginner level', () => {
    expect(getKinds({ type: 'barre', level: 'intermediate' })).toEqual(['combination']);
  });

  it('follow the drills of their phase in a beginner’s ballet class', () => {
    expect(getKinds({ type: 'barre', minutes: 10 })).toEqual(['drill', 'combination']);
  });

  it('are not used in a workout', () => {
    expect(getKinds({ minutes: 15 })).toEqual(['drill']);
  });
});

it('uses an exercise whose easier variant suits the learner', () => {
  const plie = createExerciseWithVariant({ cautions: ['knees'] });
  expect(build([plie], {}, { concerns: ['knees'] }).exercises).toEqual([plie]);
});

describe('a splits finish', () => {
  const createStretch = (id, fields) => createExercise({ id, phase: 'stretch', position: 'kneeling', ...fields });
  const stretches = [
    createStretch('lunge'),
    createStretch('half-split'),
    createStretch('high-split', { phase: 'deepStretch', cautions: ['hips'] }),
    createStretch('low-split', { phase: 'deepStretch', level: 'intermediate' }),
    createStretch('pigeon', { phase: 'deepStretch', level: 'intermediate' }),
  ];
  const splitsDays = ['high-split', 'pigeon', 'low-split', 'low-split'].map((id) => ['lunge', 'half-split', id]);
  const buildWithSplits = (choice, options, drillCount = 12) =>
    build(
      [...createExercises(drillCount), ...stretches],
      { type: 'barre', minutes: 10, splitsFinish: true, ...choice },
      { splitsDays, ...options },
    );

  it.each([
    ['beginner', 'high-split'],
    ['advanced', 'low-split'],
  ])('at level %s is two stretches and %s', (level, splitId) => {
    expect(getIds(buildWithSplits({ level })).slice(-3)).toEqual(['lunge', 'half-split', splitId]);
  });

  it('fits within the chosen minutes', () => {
    expect(sumDurationSec(buildWithSplits().exercises)).toBe(600);
  });

  it('is reported as missing if the learner goes easy on the split', () => {
    expect(buildWithSplits({}, { concerns: ['hips'] }).isSplitMissing).toBe(true);
  });

  it('is left out if too few exercises come before it to warm up', () => {
    expect(getPhases(buildWithSplits({}, {}, 2))).toEqual(['tendu', 'tendu']);
  });
});

describe('when too few exercises match', () => {
  const ARMS = { bodyParts: ['arms'] };

  it('goes one level up before it leaves the focus', () => {
    const exercises = [
      ...createExercises(2, ARMS),
      ...createExercises(9, { ...ARMS, level: 'intermediate' }),
      ...createExercises(9),
    ];
    expect(build(exercises, { focus: 'arms' })).toMatchObject({
      exercises: expect.arrayContaining(exercises.slice(0, 2)),
      hasHarderWork: true,
      hasOtherWork: false,
    });
  });

  it('leaves the focus before it gives a beginner an advanced step', () => {
    const exercises = [
      ...createExercises(2, ARMS),
      ...createExercises(9, { ...ARMS, level: 'advanced' }),
      ...createExercises(9),
    ];
    expect(build(exercises, { focus: 'arms' })).toMatchObject({ hasHarderWork: false, hasOtherWork: true });
  });

  it('reports the lower level of a guest’s advanced class', () => {
    const exercises = [...createExercises(9, { isFree: true }), ...createExercises(9, { level: 'advanced' })];
    expect(build(exercises, { level: 'advanced' }, { premium: false }).level).toBe('beginner');
  });

  it.each([
    ['fills the time', createExercises(9), { minutes: 10 }, true],
    ['reaches the level', createExercises(9, { level: 'advanced' }), { level: 'advanced' }, true],
    ['does not fill the time either', createExercises(2), { minutes: 10 }, false],
  ])('decides whether to offer a Premium class that %s', (_, premiumExercises, choice, expected) => {
    const exercises = [...createExercises(5, { isFree: true }), ...premiumExercises];
    expect(improvesOn(build(exercises, choice), build(exercises, choice, { premium: false }))).toBe(expected);
  });
});
