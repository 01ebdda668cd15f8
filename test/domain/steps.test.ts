import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addStepProgress,
  findNewSteps,
  getStepProgress,
  listSteps,
  listTaughtSteps,
} from '../../src/domain/progress/steps';
import { createCatalogue, createLog } from '../support/builders';
import { createStepCatalogue } from '../support/stepCatalogue';

const catalogue = createCatalogue(createStepCatalogue());
const getTermIds = (steps) => steps.map(({ term }) => term.id);
const getProgress = (...logs) => getStepProgress(logs.map(createLog), catalogue);
const getTenduProgress = (...logs) => getProgress(...logs).find(({ term }) => term.id === 'tendu');
const anyClass = fc.array(fc.constantFrom('tendus', 'tendu-with-plie', 'tendu-lesson', 'sautes', 'unpublished'));

test('only a term with a published lesson is a step', () => {
  expect(getTermIds(listSteps(catalogue))).toEqual(['plie', 'tendu', 'saute']);
});

test('the taught steps follow the order of the class', () => {
  const exercises = catalogue.getExercises(['tendu-lesson', 'sautes', 'plie-lesson']);
  expect(getTermIds(listTaughtSteps(exercises, catalogue))).toEqual(['tendu', 'plie']);
});

describe('the progress in a step', () => {
  test.each([
    ['notMet', 'a class without it', { exerciseIds: ['sautes'] }],
    ['notMet', 'skipping its lesson', { exerciseIds: ['tendu-lesson', 'sautes'], skippedIndexes: [0] }],
    ['notMet', 'another lesson that mentions it', { exerciseIds: ['saute-lesson'] }],
    ['learned', 'its lesson', { exerciseIds: ['tendu-lesson'] }],
    ['practised', 'an exercise that uses it', { exerciseIds: ['tendus'] }],
  ])('is %s after %s', (status, _, log) => {
    expect(getTenduProgress(log).status).toBe(status);
  });

  test('counts each time that an exercise with it was done', () => {
    fc.assert(
      fc.property(fc.array(anyClass), (classes) => {
        const expectedCount = classes.flat().filter((id) => id === 'tendus' || id === 'tendu-with-plie').length;
        expect(getTenduProgress(...classes.map((exerciseIds) => ({ exerciseIds }))).practiceCount).toBe(expectedCount);
      }),
    );
  });

  test('is the sum of the progress in each class', () => {
    fc.assert(
      fc.property(anyClass, anyClass, (firstIds, secondIds) => {
        const [first, second] = [{ exerciseIds: firstIds }, { exerciseIds: secondIds }];
        expect(addStepProgress(getProgress(first), getProgress(second))).toEqual(getProgress(first, second));
      }),
    );
  });
});

describe('the new steps of a class', () => {
  const exercises = catalogue.getExercises(['tendus', 'tendu-with-plie', 'saute-lesson']);

  test('are listed once each, in order of appearance', () => {
    expect(getTermIds(findNewSteps(exercises, getProgress(), 'beginner'))).toEqual(['tendu', 'plie', 'saute']);
  });

  test('exclude those that were learned or practised', () => {
    const progress = getProgress({ exerciseIds: ['plie-lesson', 'tendus'] });
    expect(getTermIds(findNewSteps(exercises, progress, 'beginner'))).toEqual(['saute']);
  });

  test('exclude those whose lesson is below the level of the learner', () => {
    expect(findNewSteps(exercises, getProgress(), 'intermediate')).toEqual([]);
  });
});
