import { describe, expect, test } from 'vitest';
import { at, retireOnDemiPointe, stand, through } from '../../content/poses';
import { solveDance } from '../../dev/media/dancer/dance';
import { sampleEntries } from '../../dev/media/dancer/sheets/entries';
import { createExerciseBlocks } from '../../dev/media/dancer/sheets/exerciseBlocks';
import { listMoments, rankDistinctMoments, thinPassingMoments } from '../../dev/media/dancer/sheets/moments';
import { drawSheets, SHEET_WIDTH } from '../../dev/media/dancer/sheets/sheet';
import { createEntry, createVariant } from '../support/entries';

describe('the sheet of an exercise', () => {
  const entry = createEntry({}, { easierVariant: createVariant({ maxPlie: 30 }) });
  const blocks = createExerciseBlocks(entry, { zoom: 0.5, language: 'en' });

  test('has both angles of both variants', () => {
    const captions = blocks.filter(({ cells }) => cells.length > 0).map(({ caption }) => caption);
    expect(captions).toEqual(['Main: yaw 0', 'Second: yaw 80', 'Main: yaw 0', 'Second: yaw 80']);
  });

  test('is one picture', () => {
    expect(drawSheets(blocks).map(({ width }) => width)).toEqual([SHEET_WIDTH]);
  });
});

test.each([
  [360, 'passing'],
  [180, 'midpoint'],
])('the middle of a turn of %i degrees is a %s moment', (turn, expectedKind) => {
  const keys = [at(0, stand.fifth), at(1, retireOnDemiPointe), at(3, retireOnDemiPointe, { turn })];
  const moments = listMoments(solveDance(createEntry({ keys })));
  expect(moments.find(({ count }) => count === 2).kind).toBe(expectedKind);
});

test.each([
  [1, 1],
  [5, 2],
  [32, 4],
])('a run of %i passing keys between two stops is thinned to %i', (runLength, expectedCount) => {
  const createRun = (length) => [{ kind: 'stop' }, ...Array(length).fill({ kind: 'passing' }), { kind: 'stop' }];
  expect(thinPassingMoments(createRun(runLength))).toEqual(createRun(expectedCount));
});

test('distinct moments are ranked by how far their poses differ', () => {
  const keys = [0, 20, 0, 55].map((plie, count) => at(count, { ...stand.first, plie }));
  const stops = listMoments(solveDance(createEntry({ keys }))).filter(({ kind }) => kind === 'stop');
  expect(rankDistinctMoments(stops).map(({ count }) => count)).toEqual([0, 3, 1]);
});

test('the second angle shows the passing keys of a phrase that stops in one pose only', () => {
  const keys = [at(0, stand.first), through(1, { ...stand.first, plie: 55 }), at(2, stand.first)];
  const { cells } = createExerciseBlocks(createEntry({ keys }), { zoom: 0.5, language: 'en' }).at(-1);
  expect(cells.map(({ label }) => label)).toEqual(['0', '1']);
});

describe('a sample of entries', () => {
  const entries = Array.from({ length: 50 }, (_, index) => ({ id: `entry-${index}` }));

  test('does not depend on their order', () => {
    expect(sampleEntries(entries.toReversed(), 5, 'seed')).toEqual(sampleEntries(entries, 5, 'seed'));
  });

  test('changes with the seed', () => {
    expect(sampleEntries(entries, 5, 'other')).not.toEqual(sampleEntries(entries, 5, 'seed'));
  });
});
