import { describe, expect, test } from 'vitest';
import { sumDurationSec } from '../../src/domain/catalogue/exercise';
import { getSection } from '../../src/domain/classes/sections';
import { listSuccessors } from '../../src/domain/goals/goalOrder';
import { authoredCatalogue, catalogue, findDays, findExercises, getDays } from '../support/starterCatalogue';

const firstCourse = catalogue.getProgramme('ballet-from-zero-28');
const courses = [firstCourse, ...listSuccessors(firstCourse, catalogue.goals)];
const pathDays = courses.flatMap(getDays);
const beginnerDays = pathDays.filter(({ programme }) => programme.level === 'beginner');
const steps = authoredCatalogue.terms.filter(({ lessonId }) => lessonId);

const isLesson = ({ kind }) => kind === 'lesson';
const listExercises = (days) => days.flatMap(({ exercises }) => exercises);
const findFinalDance = (course) => listExercises(getDays(course)).findLast(({ kind }) => kind === 'dance');
const findDayIndex = (days, exerciseId) =>
  days.findIndex(({ exercises }) => exercises.some(({ id }) => id === exerciseId));

/** The terms that `days` use outside their lessons. */
const listPractisedTermIds = (days) =>
  listExercises(days).flatMap((exercise) => (isLesson(exercise) ? [] : exercise.termIds));

describe('the ballet path', () => {
  const pathExercises = listExercises(pathDays);
  const lessonIndexByStepId = new Map(
    steps.map(({ id, lessonId }) => [id, pathExercises.findIndex((exercise) => exercise.id === lessonId)]),
  );

  function isUntaught(termId, exerciseIndex) {
    const lessonIndex = lessonIndexByStepId.get(termId);
    return lessonIndex === -1 || lessonIndex > exerciseIndex;
  }

  test('links five courses in order', () => {
    expect(courses).toMatchObject([
      { id: 'ballet-from-zero-28', level: 'beginner', minutesPerDay: 12, daysPerWeek: 7 },
      { id: 'ballet-next-steps-28', level: 'beginner', minutesPerDay: 15, daysPerWeek: 7 },
      { id: 'ballet-turns-and-jumps-28', level: 'beginner', minutesPerDay: 20, daysPerWeek: 7 },
      { id: 'back-to-ballet-18', level: 'intermediate', minutesPerDay: 30, daysPerWeek: 3 },
      { id: 'advanced-ballet-12', level: 'advanced', minutesPerDay: 45, daysPerWeek: 3 },
    ]);
  });

  test('opens with the stance, turnout and demi-plié lessons', () => {
    expect(pathExercises.slice(0, 3).map(({ id }) => id)).toEqual([
      'stance-lesson',
      'turnout-lesson',
      'demi-plie-lesson',
    ]);
  });

  test('uses no step before its lesson', () => {
    const earlyUses = pathExercises.flatMap(({ id, termIds }, index) =>
      termIds.filter((termId) => isUntaught(termId, index)).map((termId) => `${termId} in ${id}`),
    );
    expect(earlyUses).toEqual([]);
  });

  test('teaches no step before its prerequisites', () => {
    const earlyLessons = pathExercises.flatMap(({ id }, index) => {
      const prerequisiteIds = steps.find(({ lessonId }) => lessonId === id)?.prerequisiteIds ?? [];
      return prerequisiteIds.filter((termId) => isUntaught(termId, index)).map((termId) => `${id} needs ${termId}`);
    });
    expect(earlyLessons).toEqual([]);
  });

  test('teaches every step that an exercise practises', () => {
    const practisedIds = listPractisedTermIds([{ exercises: catalogue.exercises }]);
    expect(practisedIds.filter((termId) => isUntaught(termId, pathExercises.length))).toEqual([]);
  });

  test('has at most two lessons a day after its first day', () => {
    expect(findDays(pathDays.slice(1), ({ exercises }) => exercises.filter(isLesson).length > 2)).toEqual([]);
  });

  test('practises each new step on at least three later days of the same course', () => {
    for (const { id, lessonId } of steps.filter((step) => !isUntaught(step.id, pathExercises.length))) {
      const { programme, dayIndex } = pathDays[findDayIndex(pathDays, lessonId)];
      const laterDays = getDays(programme).slice(dayIndex);
      const practiceDays = laterDays.filter((day) => listPractisedTermIds([day]).includes(id));
      expect.soft(practiceDays.length, id).toBeGreaterThanOrEqual(3);
    }
  });

  test('has a different dance in each course', () => {
    expect(new Set(courses.map(findFinalDance)).size).toBe(courses.length);
  });
});

describe.each(courses)('the dance of $id', (course) => {
  const days = getDays(course);
  const dance = findFinalDance(course);

  test('is introduced a section at a time', () => {
    const [firstIndex, secondIndex, wholeIndex] = [`${dance.id}-part-1`, `${dance.id}-part-2`, dance.id].map((id) =>
      findDayIndex(days, id),
    );
    expect(firstIndex).toBeGreaterThanOrEqual(0);
    expect(secondIndex).toBeGreaterThan(firstIndex);
    expect(wholeIndex).toBeGreaterThan(secondIndex);
  });

  test('ends the centre work of the last day', () => {
    expect(days.at(-1).exercises.findLast((exercise) => getSection(exercise) === 'centre').id).toBe(dance.id);
  });
});

describe('the twelve weeks for beginners', () => {
  test('have no advanced exercise', () => {
    expect(findExercises(beginnerDays, ({ level }) => level === 'advanced')).toEqual([]);
  });

  test.each(['fondu', 'balance', 'pas-de-bourree', 'saute', 'changement'])('reach %s in the first course', (termId) => {
    expect(listPractisedTermIds(getDays(firstCourse))).toContain(termId);
  });

  test.each(['pirouette', 'glissade', 'assemble'])('have %s on the last day', (termId) => {
    expect(listPractisedTermIds(beginnerDays.slice(-1))).toContain(termId);
  });
});

describe('the full classes', () => {
  test.each([
    'back-to-ballet-18',
    'advanced-ballet-12',
    'beginners-ballet',
    'intermediate-barre',
    'intermediate-class',
    'advanced-class',
  ])('of %s spend at least half their time in combinations', (programmeId) => {
    const hasTooFewCombinations = ({ exercises }) =>
      sumDurationSec(exercises.filter(({ kind }) => kind === 'combination')) < sumDurationSec(exercises) / 2;
    expect(findDays(getDays(catalogue.getProgramme(programmeId)), hasTooFewCombinations)).toEqual([]);
  });

  test('include an intermediate special of 45 minutes', () => {
    expect(catalogue.getProgramme('intermediate-class')).toMatchObject({
      kind: 'special',
      level: 'intermediate',
      minutesPerDay: 45,
    });
  });

  test.each(['turns', 'jumps'])('have a combination of %s in the intermediate special', (phase) => {
    expect(catalogue.getDayExercises('intermediate-class', 1)).toContainEqual(
      expect.objectContaining({ kind: 'combination', phase }),
    );
  });
});
