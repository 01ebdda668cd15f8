import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isSameContent } from '../../../src/domain/admin/content';
import { listDays, splitDays } from '../../../src/domain/admin/days';
import { listDifferences } from '../../../src/domain/admin/differences';
import { versionsArbitrary } from './support/arbitraries';
import { createDraftExercise, createDraftProgramme, createDraftTerm, createVariant, editItem } from './support/items';

const getTitle = ({ id }) => id.toUpperCase();
const diffEdit = (before, mutate) => listDifferences({ before, after: editItem(before, mutate) }, getTitle);

test('a changed translation is listed with its location and language', () => {
  const exercise = createDraftExercise({ easierVariant: createVariant() });

  expect(diffEdit(exercise, ({ easierVariant }) => (easierVariant.cues[0].text.nl = 'Buig'))).toEqual([
    { label: 'Easier variant › Cue 1', language: 'nl', before: 'Bend a little (nl)', after: 'Buig' },
  ]);
});

test('an inserted cue does not list the cues after it', () => {
  expect(diffEdit(createDraftExercise(), ({ cues }) => cues.push({ atSec: 5, text: { en: 'Breathe' } }))).toEqual([
    { label: 'Cue 2 › At second', before: '', after: '5' },
    { label: 'Cue 2', language: 'en', before: '', after: 'Breathe' },
  ]);
});

test('enum values and booleans are shown by name', () => {
  expect(diffEdit(createDraftExercise(), (item) => Object.assign(item, { phase: 'plie', isFree: true }))).toEqual([
    { label: 'Place in a class', before: 'Warm-up', after: 'Plié' },
    { label: 'Free for everyone', before: 'No', after: 'Yes' },
  ]);
});

test('referenced items are shown by title', () => {
  expect(diffEdit(createDraftProgramme(), ({ plan }) => plan[0].push('tendu'))).toEqual([
    { label: 'Day 1 › Exercises', before: 'PLIE', after: 'PLIE\nTENDU' },
  ]);
});

test('swapped days are listed as moves', () => {
  const programme = createDraftProgramme({ plan: [['a'], ['b']] });

  expect(diffEdit(programme, (item) => Object.assign(item, splitDays(listDays(item).toReversed())))).toEqual([
    { label: 'Day 1', before: 'Day 2', after: 'Day 1' },
    { label: 'Day 2', before: 'Day 1', after: 'Day 2' },
  ]);
});

test('a removed item lists what it held', () => {
  expect(listDifferences({ before: createDraftTerm() }, getTitle)).toContainEqual({
    label: 'Meaning',
    language: 'en',
    before: 'Meaning of turnout',
    after: '',
  });
});

test('two versions have differences exactly if their content differs', () => {
  fc.assert(
    fc.property(versionsArbitrary, ({ local, remote }) => {
      const differences = listDifferences({ before: local, after: remote }, getTitle);
      expect(differences.length === 0).toBe(isSameContent(local, remote));
    }),
  );
});
