import { describe, expect, test } from 'vitest';
import { at, retireOnDemiPointe, stand } from '../../content/poses';
import { solveDance } from '../../dev/media/dancer/dance';
import { sampleEntries } from '../../dev/media/dancer/sheets/entries';
import { createExerciseBlocks } from '../../dev/media/dancer/sheets/exerciseBlocks';
import { listMoments, thinPassingMoments } from '../../dev/media/dancer/sheets/moments';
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
  [1, 0],
  [5, 2],
  [32, 4],
])('a run of %i passing keys between two stops is thinned to %i', (runLength, expectedCount) => {
  const createRun = (length) => [{ kind: 'stop' }, ...Array(length).fill({ kind: 'passing' }), { kind: 'stop' }];
  expect(thinPassingMoments(createRun(runLength))).toEqual(createRun(expectedCount));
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
