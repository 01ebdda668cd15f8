import { describe, expect, test } from 'vitest';
import { EXERCISE_ENTRIES, FAMILIES } from '../../content/exercises';
import { computeTimeline } from '../../content/timeline';
import { findDuplicateExercises } from '../../dev/media/dancer/checks/duplicates';
import { formatProblem, validateExercise } from '../../dev/media/dancer/checks/validateExercise';
import { loadEntries, EXERCISES_DIRECTORY } from '../../dev/media/dancer/sheets/entries';
import { MAX_FRAME_GAP } from '../support/contentChecks';

describe.each(Object.entries(FAMILIES))('%s', (_family, entries) => {
  test.each(entries)('$id passes the content checks', (entry) => {
    expect(validateExercise(entry, MAX_FRAME_GAP).map(formatProblem)).toEqual([]);
  });
});

test('both sides of an exercise get the same time', () => {
  for (const entry of EXERCISE_ENTRIES.filter(({ movement }) => movement.twoSided)) {
    const [right, left] = computeTimeline(entry).sides.map(({ fromSec, toSec }) => toSec - fromSec);
    expect(left, entry.id).toBeCloseTo(right, 1);
  }
});

test('no two exercises share an id, a title, a cue or a movement', () => {
  expect(findDuplicateExercises(EXERCISE_ENTRIES)).toEqual([]);
});

test('every exercise that is written is listed in its family', async () => {
  const getSortedIds = (entries) => entries.map(({ id }) => id).sort();
  expect(getSortedIds(EXERCISE_ENTRIES)).toEqual(getSortedIds(await loadEntries(EXERCISES_DIRECTORY)));
});
