import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isSameContent } from '../../../src/domain/admin/content';
import { listDays, splitDays } from '../../../src/domain/admin/days';
import { mergeItems } from '../../../src/domain/admin/merge';
import { listTextsBy, versionsArbitrary } from './support/arbitraries';
import { createDraftExercise, createDraftProgramme, createVariant, editItem, saveItem } from './support/items';

/** Merges two edits of `base`, and saves the result over the remote one. */
function mergeEdits(base, editLocal, editRemote, resolutions) {
  const remote = editItem(base, editRemote);
  const { item, conflicts } = mergeItems({ base, local: editItem(base, editLocal), remote }, resolutions);
  return { item: saveItem(item, remote), conflicts };
}

const exercise = createDraftExercise({ cautions: ['hips'] });
const programme = createDraftProgramme({ plan: [['a', 'b', 'c'], ['d'], ['e']] });
const reverseDays = (item) => Object.assign(item, splitDays(listDays(item).toReversed()));

describe('edits that do not conflict', () => {
  test('an inserted cue keeps the other editor’s translations on their cues', () => {
    const { item } = mergeEdits(
      exercise,
      ({ cues }) => cues.push({ key: 'new', atSec: 5, text: { en: 'Breathe' } }),
      ({ cues }) => ['Buig', 'Blijf', 'Strek'].forEach((nl, index) => (cues[index].text.nl = nl)),
    );

    expect(item.cues.map(({ text }) => [text.en, text.nl])).toEqual([
      ['Bend', 'Buig'],
      ['Breathe', undefined],
      ['Hold', 'Blijf'],
      ['Rise', 'Strek'],
    ]);
  });

  test('a set takes the additions and removals of both sides', () => {
    const { item } = mergeEdits(
      exercise,
      (local) => (local.cautions = ['knees']),
      ({ cautions }) => cautions.push('balance'),
    );

    expect(item.cautions.toSorted()).toEqual(['balance', 'knees']);
  });

  test('an edit follows a day that the other side moved', () => {
    const { item } = mergeEdits(programme, ({ plan }) => plan[2].push('f'), reverseDays);

    expect(item.plan).toEqual([['e', 'f'], ['d'], ['a', 'b', 'c']]);
  });

  test('edits to different parts of one day are combined', () => {
    const { item } = mergeEdits(
      programme,
      ({ plan }) => plan[0].shift(),
      ({ plan }) => plan[0].push('f'),
    );

    expect(item.plan[0]).toEqual(['b', 'c', 'f']);
  });

  test('a translation is outdated if the other side changed its English', () => {
    const { item } = mergeEdits(
      exercise,
      ({ cues }) => (cues[0].text.nl = 'Buig'),
      ({ cues }) => (cues[0].text.en = 'Bend softly'),
    );

    expect(item.cues[0].text).toMatchObject({ en: 'Bend softly', nl: 'Buig', translatedFrom: { nl: 'Bend' } });
  });

  test('two languages of a text that was null are combined', () => {
    const { item } = mergeEdits(
      exercise,
      (local) => (local.mistake = { en: 'Heels lift' }),
      (remote) => (remote.mistake = { en: '', nl: 'Hielen los' }),
    );

    expect(item.mistake).toMatchObject({ en: 'Heels lift', nl: 'Hielen los' });
  });
});

describe('conflicts', () => {
  const setDutchTitle = (nl) => (item) => (item.title.nl = nl);

  test.for([
    ['a text in one language', exercise, setDutchTitle('Mijn'), setDutchTitle('Hun'), 'title.nl'],
    ['a removed and edited cue', exercise, ({ cues }) => cues.pop(), ({ cues }) => (cues[2].text.ru = 'Да'), 'cues.20'],
    [
      'one exercise of a day',
      programme,
      ({ plan }) => (plan[1][0] = 'x'),
      ({ plan }) => (plan[1][0] = 'y'),
      'plan.2.exerciseIds',
    ],
    [
      'two different new variants',
      exercise,
      (item) => (item.easierVariant = createVariant()),
      (item) => (item.easierVariant = createVariant({ videoId: 'other' })),
      'easierVariant',
    ],
  ])('%s is reported', ([, base, editLocal, editRemote, expectedPath]) => {
    expect(mergeEdits(base, editLocal, editRemote).conflicts.map(({ path }) => path)).toEqual([expectedPath]);
  });

  test.for([
    ['local', 'Mijn'],
    ['remote', 'Hun'],
  ])('choosing the %s side keeps its value', ([side, expected]) => {
    const { item } = mergeEdits(exercise, setDutchTitle('Mijn'), setDutchTitle('Hun'), { 'title.nl': side });

    expect(item.title.nl).toBe(expected);
  });
});

describe('for any two edits', () => {
  test.for([
    ['local', 'remote'],
    ['remote', 'local'],
  ])('an unchanged %s side yields the %s side', ([unchangedSide, changedSide]) => {
    fc.assert(
      fc.property(versionsArbitrary, (versions) => {
        const { item, conflicts } = mergeItems({ ...versions, [unchangedSide]: versions.base });
        return conflicts.length === 0 && isSameContent(item, versions[changedSide]);
      }),
    );
  });

  test('no written text is lost without a conflict', () => {
    fc.assert(
      fc.property(versionsArbitrary, (versions) => {
        const { item, conflicts } = mergeItems(versions);
        fc.pre(conflicts.length === 0);
        for (const side of ['local', 'remote'])
          expect(listTextsBy(side, item)).toEqual(listTextsBy(side, versions[side]));
      }),
    );
  });

  test('the side that wins every conflict keeps all of its texts', () => {
    fc.assert(
      fc.property(versionsArbitrary, fc.constantFrom('local', 'remote'), (versions, side) => {
        const resolutions = Object.fromEntries(mergeItems(versions).conflicts.map(({ path }) => [path, side]));
        expect(listTextsBy(side, mergeItems(versions, resolutions).item)).toEqual(listTextsBy(side, versions[side]));
      }),
    );
  });

  test('the conflicts do not depend on who saved first', () => {
    const listConflictPaths = (versions) => new Set(mergeItems(versions).conflicts.map(({ path }) => path));
    fc.assert(
      fc.property(versionsArbitrary, ({ base, local, remote }) => {
        expect(listConflictPaths({ base, local: remote, remote: local })).toEqual(
          listConflictPaths({ base, local, remote }),
        );
      }),
    );
  });
});
