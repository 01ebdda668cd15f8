import { describe, expect, test } from 'vitest';
import { EXERCISE_ENTRIES, FAMILIES } from '../../content/exercises';
import { timelineOf } from '../../content/timeline';
import { twinsAmong } from '../../dev/media/dancer/checks/likeness';
import { problemsOf } from '../../dev/media/dancer/checks/problems';
import { entriesNamed, EXERCISES_FOLDER } from '../../dev/media/dancer/sheets/entries';

describe.each(Object.entries(FAMILIES))('%s', (_family, entries) => {
  test.each(entries)('$id can be danced, spoken and filmed as written', (entry) => {
    expect(problemsOf(entry)).toEqual([]);
  });
});

test('both sides of an exercise get the same time', () => {
  for (const entry of EXERCISE_ENTRIES.filter(({ movement }) => movement.twoSided)) {
    const [right, left] = timelineOf(entry).sides.map(({ fromSec, toSec }) => toSec - fromSec);
    expect(left, entry.id).toBeCloseTo(right, 1);
  }
});

test('no two exercises share an id, a title, a cue or a movement', () => {
  expect(twinsAmong(EXERCISE_ENTRIES)).toEqual([]);
});

test('every exercise that is written is listed in its family', async () => {
  const idsOf = (entries) => entries.map(({ id }) => id).sort();
  expect(idsOf(EXERCISE_ENTRIES)).toEqual(idsOf(await entriesNamed(EXERCISES_FOLDER)));
});
