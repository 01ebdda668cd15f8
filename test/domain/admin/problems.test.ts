import { expect, test } from 'vitest';
import { indexItems } from '../../../src/domain/admin/item';
import { findProblems } from '../../../src/domain/admin/problems';
import { createDraftExercise, createDraftProgramme, createDraftTerm, createVariant } from './support/items';

const OTHER_ITEMS = [
  createDraftExercise(),
  createDraftExercise({ id: 'lesson', kind: 'lesson' }),
  createDraftProgramme({ id: 'morning', kind: 'special' }),
  createDraftProgramme({ id: 'next' }),
  createDraftTerm({ id: 'first' }),
];

const listInvalidFields = (...items) => findProblems(indexItems([...OTHER_ITEMS, ...items])).map(({ field }) => field);
const createSides = (...spans) => spans.map(([fromSec, toSec]) => ({ fromSec, toSec }));

test('valid references and sides are accepted', () => {
  const fields = listInvalidFields(
    createDraftExercise({ termIds: ['first'], twoSided: true, sides: createSides([4, 30], [30, 56]) }),
    createDraftProgramme({ nextProgrammeId: 'next' }),
    createDraftTerm({ lessonId: 'lesson', prerequisiteIds: ['first'] }),
  );

  expect(fields).toEqual([]);
});

test.for([
  ['overlapping sides', { twoSided: true, sides: createSides([4, 30], [20, 56]) }, 'sides.1.fromSec'],
  ['two sides but one-sided', { sides: createSides([4, 30], [30, 56]) }, 'twoSided'],
  ['one of two sides timed', { twoSided: true, sides: createSides([4, 30]) }, 'twoSided'],
  ['an unknown term', { termIds: ['unknown'] }, 'termIds'],
  ['a mistake in Dutch alone', { mistake: { en: '', nl: 'Fout' } }, 'mistake.en'],
  ['a variant without a video', { easierVariant: createVariant({ videoId: '' }) }, 'easierVariant.videoId'],
  [
    'a variant cue after the end',
    { easierVariant: createVariant({ cues: [{ atSec: 61, text: { en: 'Late' } }] }) },
    'easierVariant.cues.0.atSec',
  ],
])('an exercise with %s is invalid', ([, overrides, expectedField]) => {
  expect(listInvalidFields(createDraftExercise(overrides))).toEqual([expectedField]);
});

test.for([
  ['no days', { plan: [] }, 'days'],
  ['an unknown next course', { nextProgrammeId: 'unknown' }, 'nextProgrammeId'],
  ['a special as its next course', { nextProgrammeId: 'morning' }, 'nextProgrammeId'],
  ['itself as its next course', { nextProgrammeId: 'course' }, 'nextProgrammeId'],
  ['a day title in Russian alone', { dayTitles: [{ en: '', ru: 'День' }] }, 'dayTitles.0.en'],
])('a programme with %s is invalid', ([, overrides, expectedField]) => {
  expect(listInvalidFields(createDraftProgramme({ days: 1, ...overrides }))).toEqual([expectedField]);
});

test.for([
  ['an unknown lesson', { lessonId: 'unknown' }, 'lessonId'],
  ['a drill as its lesson', { lessonId: 'plie' }, 'lessonId'],
  ['an unknown prerequisite', { prerequisiteIds: ['unknown'] }, 'prerequisiteIds'],
])('a term with %s is invalid', ([, overrides, expectedField]) => {
  expect(listInvalidFields(createDraftTerm(overrides))).toEqual([expectedField]);
});

test('each term in a cycle of prerequisites is invalid', () => {
  const terms = Object.entries({ a: 'b', b: 'c', c: 'a', outside: 'a' }).map(([id, prerequisiteId]) =>
    createDraftTerm({ id, prerequisiteIds: [prerequisiteId] }),
  );

  expect(findProblems(indexItems(terms)).map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('a hidden programme may be unfinished', () => {
  expect(listInvalidFields(createDraftProgramme({ published: false, coverId: '', plan: [[]] }))).toEqual([]);
});
