import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findGoalConflict } from '../../src/domain/adaptation/goalConflict';
import { listAlternatives } from '../../src/domain/adaptation/substitutes';
import { indexEdition } from '../../src/domain/catalogue/catalogue';
import { applyVariant } from '../../src/domain/catalogue/variant';
import { LEVELS } from '../../src/domain/catalogue/vocabulary';
import { getClassDurationSec, shouldAnnounceChanges, planClass } from '../../src/domain/classes/plan';
import { createRepeatRequest } from '../../src/domain/classes/request';
import { anyExerciseId, anyExercises, anyAdaptationContext, isMarked } from '../support/anyExercises';
import {
  createCatalogue,
  createLog,
  createAuthoredExercise,
  createAuthoredProgramme,
  createAuthoredVariant,
  createExercise,
  createExerciseWithVariant,
} from '../support/builders';
import { createAdaptationContext } from '../support/largeCatalogue';

const DAY_ONE = { source: 'goal', programmeId: 'splits', dayIndex: 1 };

const plan = (request, context = {}) =>
  planClass(request, {
    ...createAdaptationContext({ premium: false }),
    catalogue: createCatalogue(),
    enrollments: [],
    ...context,
  });
const getIds = (exercises) => exercises.map(({ id }) => id);

function createDayOneCatalogue(exercises, day) {
  const days = [{ programmeId: 'splits', dayIndex: 1, exerciseIds: getIds(day) }];
  return indexEdition({ language: 'en', exercises, programmes: createCatalogue().goals, days, terms: [] });
}

describe('planning a class', () => {
  it.each([
    [DAY_ONE, 'ready'],
    [{ ...DAY_ONE, dayIndex: 2 }, 'locked'],
    [{ ...DAY_ONE, dayIndex: 15 }, 'gone'],
    [{ source: 'special', programmeId: 'morning' }, 'ready'],
    [{ source: 'special', programmeId: 'bedtime' }, 'locked'],
    [{ source: 'special', programmeId: 'withdrawn' }, 'gone'],
    [{ source: 'single', exerciseId: 'step-1' }, 'ready'],
    [{ source: 'single', exerciseId: 'step-2' }, 'locked'],
    [{ source: 'custom', exerciseIds: ['step-1', 'step-2'] }, 'locked'],
    [{ source: 'custom', exerciseIds: ['withdrawn'] }, 'gone'],
  ])('finds %j to be %s for a guest', (request, status) => {
    expect(plan(request).status).toBe(status);
  });

  it('counts a goal day towards the live run of that goal', () => {
    const enrollments = [
      { id: 'old', programmeId: 'splits', state: 'completed' },
      { id: 'other', programmeId: 'posture', state: 'paused' },
      { id: 'live', programmeId: 'splits', state: 'active' },
    ];
    expect(plan(DAY_ONE, { enrollments }).plan).toMatchObject({ ...DAY_ONE, enrollmentId: 'live' });
  });

  it('plays a saved class without what an editor removed, and announces it', () => {
    const planned = plan({ source: 'custom', name: 'Mine', exerciseIds: ['withdrawn', 'step-1'] });
    expect(planned).toMatchObject({ removedCount: 1, plan: { name: 'Mine', exercises: [{ id: 'step-1' }] } });
    expect(shouldAnnounceChanges(planned)).toBe(true);
  });

  it('counts a rest between exercises, and none after the last', () => {
    expect([0, 1, 3].map((count) => getClassDurationSec(Array(count).fill({ durationSec: 60 }), 10))).toEqual([
      0, 60, 200,
    ]);
  });

  it('repeats a past day as that day, or from its exercises once the programme is withdrawn', () => {
    expect(createRepeatRequest(createLog(DAY_ONE), createCatalogue())).toEqual(DAY_ONE);
    const log = createLog({ source: 'special', programmeId: 'withdrawn', exerciseIds: ['step-1'] });
    expect(createRepeatRequest(log, createCatalogue())).toEqual({ source: 'custom', exerciseIds: ['step-1'] });
  });
});

describe('adapting a class', () => {
  const anyPlannedDay = fc
    .tuple(anyExercises(40), anyAdaptationContext, fc.dictionary(anyExerciseId, anyExerciseId))
    .map(([exercises, context, swaps]) => {
      const catalogue = createDayOneCatalogue(exercises, exercises.slice(0, 8));
      return { context, planned: plan({ ...DAY_ONE, swaps }, { ...context, catalogue }) };
    });
  const assertForAnyDay = (check) => fc.assert(fc.property(anyPlannedDay, check), { numRuns: 200 });
  const getSwappedSlots = ({ slots }) => slots.filter(({ change }) => change === 'swapped');

  it('never plays a marked variant or a hidden exercise unannounced', () => {
    assertForAnyDay(({ context, planned }) => {
      planned.plan.exercises.forEach((exercise, index) => {
        const played = applyVariant(exercise, planned.plan.variants[exercise.id]);
        const isUnsuited = isMarked(played, context.concerns) || context.hiddenIds.has(exercise.id);
        expect(planned.slots[index].change === 'unsuited').toBe(isUnsuited);
        if (isUnsuited) expect(shouldAnnounceChanges(planned)).toBe(true);
      });
    });
  });

  it('never swaps in a repeated or locked exercise', () => {
    assertForAnyDay(({ context, planned }) => {
      expect(new Set(planned.plan.exercises).size).toBe(planned.slots.length);
      for (const { original, exercise } of planned.slots)
        expect(exercise === original || exercise.isFree || context.premium).toBe(true);
    });
  });

  it('substitutes nothing above the level of the original or of the learner', () => {
    assertForAnyDay(({ context, planned }) => {
      for (const { original, exercise } of getSwappedSlots(planned)) {
        const maxLevelIndex = Math.min(LEVELS.indexOf(original.level), LEVELS.indexOf(context.level));
        expect(LEVELS.indexOf(exercise.level)).toBeLessThanOrEqual(maxLevelIndex);
      }
    });
  });

  it('substitutes nothing that adds balance or jumps', () => {
    assertForAnyDay(({ planned }) => {
      for (const { original, exercise, variant } of getSwappedSlots(planned)) {
        const added = applyVariant(exercise, variant).cautions.filter(
          (caution) => !original.cautions.includes(caution),
        );
        expect(added.filter((caution) => caution === 'balance' || caution === 'jumps')).toEqual([]);
      }
    });
  });

  it('substitutes only a drill or combination that fits the phase', () => {
    assertForAnyDay(({ planned }) => {
      for (const { original, exercise } of getSwappedSlots(planned)) {
        expect(['drill', 'combination']).toContain(exercise.kind);
        expect(exercise.phase === 'inBed').toBe(original.phase === 'inBed');
        if (exercise.phase === 'deepStretch') expect(original.phase).toBe('deepStretch');
      }
    });
  });

  const deepBend = createExercise({ id: 'deep', phase: 'plie', cautions: ['knees'] });
  const soreKnees = { concerns: ['knees'], premium: true };

  const gentleBend = createExercise({ id: 'gentle', phase: 'plie' });
  const bendWithVariant = createExerciseWithVariant({ id: 'bend', phase: 'plie', cautions: ['knees'] });
  const planWithSoreKnees = (day, others) =>
    plan(DAY_ONE, { ...soreKnees, catalogue: createDayOneCatalogue([...new Set(day), ...others], day) });

  it('prefers the easier variant to a substitute', () => {
    expect(planWithSoreKnees([bendWithVariant], [gentleBend]).slots).toMatchObject([
      { exercise: { id: 'bend' }, change: 'none', variant: 'easier', concerns: [], avoidedConcerns: ['knees'] },
    ]);
  });

  it('does not announce a class whose only changes are variants', () => {
    expect(shouldAnnounceChanges(planWithSoreKnees([bendWithVariant], [gentleBend]))).toBe(false);
  });

  it('substitutes the easier variant of another exercise', () => {
    expect(planWithSoreKnees([deepBend], [bendWithVariant]).plan.variants).toEqual({ bend: 'easier' });
  });

  it('gives each occurrence of a repeated exercise the same substitute', () => {
    expect(getIds(planWithSoreKnees([deepBend, deepBend], [gentleBend]).plan.exercises)).toEqual(['gentle', 'gentle']);
  });

  it('announces a marked lesson instead of replacing it', () => {
    const lesson = { ...deepBend, kind: 'lesson' };
    expect(planWithSoreKnees([lesson], [gentleBend]).slots).toMatchObject([{ exercise: lesson, change: 'unsuited' }]);
  });

  it('prefers the same body part and phase, and then a similar length', () => {
    const exercises = [
      createExercise({ id: 'unrelated', phase: 'portDeBras', bodyParts: ['arms'] }),
      createExercise({ id: 'far-too-long', phase: 'plie', durationSec: 300 }),
      createExercise({ id: 'on-the-floor', phase: 'floor', position: 'lying' }),
      createExercise({ id: 'next-phase', phase: 'tendu' }),
      createExercise({ id: 'longer', phase: 'plie', durationSec: 80 }),
      createExercise({ id: 'alike', phase: 'plie', durationSec: 55 }),
    ];
    const found = listAlternatives(
      deepBend,
      { excludedIds: [], maxCount: 9 },
      createAdaptationContext({ catalogue: createDayOneCatalogue(exercises, []) }),
    );
    expect(getIds(found)).toEqual(['alike', 'longer', 'next-phase', 'on-the-floor']);
  });

  it('prefers a downloaded substitute while offline', () => {
    const others = [
      createExercise({ id: 'nearest', phase: 'plie' }),
      createExercise({ id: 'downloaded', phase: 'tendu' }),
    ];
    const offline = {
      catalogue: createDayOneCatalogue([deepBend, ...others], [deepBend]),
      offlineKeys: new Set(['downloaded']),
    };
    expect(getIds(plan(DAY_ONE, { ...soreKnees, ...offline }).plan.exercises)).toEqual(['downloaded']);
  });

  it('leaves out what has no substitute when asked, unless nothing would remain', () => {
    const arms = createExercise({ id: 'arms', phase: 'portDeBras', bodyParts: ['arms'] });
    const played = (day) =>
      getIds(
        plan({ ...DAY_ONE, withoutUnsuited: true }, { ...soreKnees, catalogue: createDayOneCatalogue(day, day) }).plan
          .exercises,
      );
    expect([played([deepBend, arms]), played([deepBend])]).toEqual([['arms'], ['deep']]);
  });

  it('warns about a single marked exercise instead of swapping it', () => {
    const catalogue = createDayOneCatalogue([deepBend, createExercise({ phase: 'plie' })], []);
    const planned = plan({ source: 'single', exerciseId: 'deep' }, { ...soreKnees, catalogue });
    expect(planned.slots).toMatchObject([{ exercise: deepBend, change: 'unsuited', concerns: ['knees'] }]);
  });
});

describe('findGoalConflict', () => {
  const catalogue = createCatalogue({
    exercises: [
      createAuthoredExercise({ id: 'mild' }),
      createAuthoredExercise({
        id: 'plank',
        cautions: ['wrists', 'hips', 'back'],
        easierVariant: createAuthoredVariant('plank', { cautions: ['wrists', 'hips'] }),
      }),
    ],
    programmes: [
      createAuthoredProgramme({ id: 'splits', split: 'front', plan: [['mild']] }),
      createAuthoredProgramme({ id: 'core', plan: [['plank'], ['plank', 'mild']] }),
      createAuthoredProgramme({ id: 'ballet', plan: [['plank', 'mild', 'mild']] }),
      createAuthoredProgramme({ id: 'pointe', level: 'advanced', plan: [['mild']] }),
      createAuthoredProgramme({ id: 'posture', plan: [['mild']] }),
    ],
  });
  const findConflict = (id, concerns) => findGoalConflict(catalogue.getProgramme(id), concerns, catalogue);

  it('suggests the gentlest goal that is no harder in place of the splits with sore hips', () => {
    expect(findConflict('splits', ['knees', 'hips'])).toMatchObject({
      concerns: ['hips'],
      alternative: { id: 'posture' },
    });
  });

  it('reports a goal in which most exercises would be swapped', () => {
    expect(findConflict('core', ['wrists'])).toMatchObject({ concerns: ['wrists'] });
    expect(findConflict('ballet', ['wrists'])).toBeNull();
  });

  it('does not count an exercise whose easier variant suits the learner', () => {
    expect(findConflict('core', ['back'])).toBeNull();
  });
});
