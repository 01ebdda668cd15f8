import { describe, expect, test } from 'vitest';
import { EXERCISE_ENTRIES, FAMILIES } from '../../content/exercises';
import { timelineOf } from '../../content/timeline';
import { twinsAmong } from '../../dev/media/dancer/checks/likeness';
import { problemsOf } from '../../dev/media/dancer/checks/problems';
import { entriesNamed, EXERCISES_FOLDER } from '../../dev/media/dancer/sheets/entries';

describe.each(Object.entries(FAMILIES))('%s', (_family, entries) => {
  test.each(entries)('$id passes the movement, text and framing checks', (entry) => {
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
  const getSortedIds = (entries) => entries.map(({ id }) => id).sort();
  expect(getSortedIds(EXERCISE_ENTRIES)).toEqual(getSortedIds(await entriesNamed(EXERCISES_FOLDER)));
});
