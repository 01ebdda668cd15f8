import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { goalConflict } from '../../src/domain/adaptation/goalFit';
import { alternativesTo } from '../../src/domain/adaptation/substitutes';
import { indexEdition } from '../../src/domain/catalogue/catalogue';
import { LEVELS } from '../../src/domain/catalogue/vocabulary';
import { classSeconds, needsAnnouncing, planClass } from '../../src/domain/classes/plan';
import { requestToRepeat } from '../../src/domain/classes/request';
import { anyExerciseId, anyExercises, anyNeeds, isMarked } from '../support/anyExercises';
import {
  createCatalogue,
  createLog,
  createAuthoredExercise,
  createAuthoredProgramme,
  createExercise,
} from '../support/builders';
import { createNeeds } from '../support/largeCatalogue';

const DAY_ONE = { source: 'goal', programmeId: 'splits', dayIndex: 1 };

const plan = (request, context = {}) =>
  planClass(request, { ...createNeeds({ premium: false }), catalogue: createCatalogue(), enrollments: [], ...context });
const idsOf = (exercises) => exercises.map(({ id }) => id);

function withDayOne(exercises, day) {
  const days = [{ programmeId: 'splits', dayIndex: 1, exerciseIds: idsOf(day) }];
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
    expect(needsAnnouncing(planned)).toBe(true);
  });

  it('counts a rest between exercises, and none after the last', () => {
    expect([0, 1, 3].map((count) => classSeconds(Array(count).fill({ durationSec: 60 }), 10))).toEqual([0, 60, 200]);
  });

  it('repeats a past day as that day, or from its exercises once the programme is withdrawn', () => {
    expect(requestToRepeat(createLog(DAY_ONE), createCatalogue())).toEqual(DAY_ONE);
    const log = createLog({ source: 'special', programmeId: 'withdrawn', exerciseIds: ['step-1'] });
    expect(requestToRepeat(log, createCatalogue())).toEqual({ source: 'custom', exerciseIds: ['step-1'] });
  });
});

describe('fitting a class to the learner', () => {
  const anyPlannedDay = fc
    .tuple(anyExercises(40), anyNeeds, fc.dictionary(anyExerciseId, anyExerciseId))
    .map(([exercises, needs, swaps]) => {
      const day = exercises.slice(0, 8);
      return { day, needs, planned: plan({ ...DAY_ONE, swaps }, { ...needs, catalogue: withDayOne(exercises, day) }) };
    });

  it('never plays a marked or hidden exercise unannounced', () => {
    fc.assert(
      fc.property(anyPlannedDay, ({ needs, planned }) => {
        planned.plan.exercises.forEach((exercise, index) => {
          const unwanted = isMarked(exercise, needs.concerns) || needs.hiddenIds.has(exercise.id);
          expect(planned.slots[index].change === 'unsuited').toBe(unwanted);
          if (unwanted) expect(needsAnnouncing(planned)).toBe(true);
        });
      }),
      { numRuns: 300 },
    );
  });

  it('swaps for nothing harder, repeated, locked, out of bed or too deep for its place', () => {
    fc.assert(
      fc.property(anyPlannedDay, ({ day, needs, planned }) => {
        expect(planned.status).toBe('ready');
        expect(new Set(planned.plan.exercises).size).toBe(day.length);
        for (const { original, exercise, change } of planned.slots) {
          expect(exercise === original || exercise.isFree || needs.premium).toBe(true);
          if (change !== 'swapped') continue;
          expect(LEVELS.indexOf(exercise.level)).toBeLessThanOrEqual(LEVELS.indexOf(original.level));
          expect(exercise.phase === 'inBed').toBe(original.phase === 'inBed');
          if (exercise.phase === 'deepStretch') expect(original.phase).toBe('deepStretch');
        }
      }),
      { numRuns: 300 },
    );
  });

  const deepBend = createExercise({ id: 'deep', phase: 'plie', cautions: ['knees'] });
  const soreKnees = { concerns: ['knees'], premium: true };

  it('prefers the same body part and phase, and then a similar length', () => {
    const among = [
      createExercise({ id: 'unrelated', phase: 'portDeBras', bodyParts: ['arms'] }),
      createExercise({ id: 'far-too-long', phase: 'plie', durationSec: 300 }),
      createExercise({ id: 'on-the-floor', phase: 'floor', position: 'lying' }),
      createExercise({ id: 'next-phase', phase: 'tendu' }),
      createExercise({ id: 'longer', phase: 'plie', durationSec: 80 }),
      createExercise({ id: 'alike', phase: 'plie', durationSec: 55 }),
    ];
    const found = alternativesTo(deepBend, { among, inClass: [], needs: createNeeds() }, 9);
    expect(idsOf(found)).toEqual(['alike', 'longer', 'next-phase', 'on-the-floor']);
  });

  it('prefers a downloaded substitute while offline', () => {
    const others = [
      createExercise({ id: 'nearest', phase: 'plie' }),
      createExercise({ id: 'downloaded', phase: 'tendu' }),
    ];
    const offline = { catalogue: withDayOne([deepBend, ...others], [deepBend]), offlineIds: new Set(['downloaded']) };
    expect(idsOf(plan(DAY_ONE, { ...soreKnees, ...offline }).plan.exercises)).toEqual(['downloaded']);
  });

  it('leaves out what has no substitute when asked, unless nothing would remain', () => {
    const arms = createExercise({ id: 'arms', phase: 'portDeBras', bodyParts: ['arms'] });
    const played = (day) =>
      idsOf(
        plan({ ...DAY_ONE, withoutUnsuited: true }, { ...soreKnees, catalogue: withDayOne(day, day) }).plan.exercises,
      );
    expect([played([deepBend, arms]), played([deepBend])]).toEqual([['arms'], ['deep']]);
  });

  it('warns about a single marked exercise instead of swapping it', () => {
    const catalogue = withDayOne([deepBend, createExercise({ phase: 'plie' })], []);
    const planned = plan({ source: 'single', exerciseId: 'deep' }, { ...soreKnees, catalogue });
    expect(planned.slots).toMatchObject([{ exercise: deepBend, change: 'unsuited', concerns: ['knees'] }]);
  });
});

describe('a goal at odds with a concern', () => {
  const catalogue = createCatalogue({
    exercises: [
      createAuthoredExercise({ id: 'mild' }),
      createAuthoredExercise({ id: 'plank', cautions: ['wrists', 'hips'] }),
    ],
    programmes: [
      createAuthoredProgramme({ id: 'splits', split: 'front', plan: [['mild']] }),
      createAuthoredProgramme({ id: 'core', plan: [['plank'], ['plank', 'mild']] }),
      createAuthoredProgramme({ id: 'ballet', plan: [['plank', 'mild', 'mild']] }),
      createAuthoredProgramme({ id: 'pointe', level: 'advanced', plan: [['mild']] }),
      createAuthoredProgramme({ id: 'posture', plan: [['mild']] }),
    ],
  });
  const conflictOf = (id, concerns) => goalConflict(catalogue.getProgramme(id), concerns, catalogue);

  it('sets the splits against sore hips, and suggests the gentlest goal that is no harder', () => {
    expect(conflictOf('splits', ['knees', 'hips'])).toMatchObject({ concerns: ['hips'], instead: { id: 'posture' } });
  });

  it('is one in which most exercises would be swapped', () => {
    expect(conflictOf('core', ['wrists'])).toMatchObject({ concerns: ['wrists'] });
    expect(conflictOf('ballet', ['wrists'])).toBeNull();
  });
});
