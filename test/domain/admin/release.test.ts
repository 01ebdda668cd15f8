import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { indexItems } from '../../../src/domain/admin/item';
import { findProblems } from '../../../src/domain/admin/problems';
import { planRelease } from '../../../src/domain/admin/release';
import { createDraftExercise, createDraftProgramme, createDraftTerm } from './support/items';

const plie = createDraftExercise();
const correctedPlie = createDraftExercise({ cautions: ['knees'] });
const unfinished = createDraftExercise({ id: 'tendu', videoId: '' });
const course = createDraftProgramme();

function planFor({ live, draft }, findMissingMedia = async () => []) {
  return planRelease({ live: indexItems(live), draft: indexItems(draft) }, findMissingMedia);
}

const listIds = (entries) => [...new Set(entries.map(({ id }) => id))];
const summarizeRelease = ({ changes, leftOut, problems }) => ({
  changes: listIds(changes),
  leftOut: listIds(leftOut),
  problems: listIds(problems),
});

test('an unfinished item that nothing uses does not block a correction', async () => {
  const release = await planFor({ live: [plie], draft: [correctedPlie, unfinished] });

  expect(summarizeRelease(release)).toEqual({ changes: ['plie'], leftOut: ['tendu'], problems: [] });
});

test('an unfinished item that only another unfinished item uses is left out with it', async () => {
  const newCourse = createDraftProgramme({ plan: [['tendu'], []] });

  const release = await planFor({ live: [plie], draft: [correctedPlie, unfinished, newCourse] });

  expect(summarizeRelease(release)).toEqual({ changes: ['plie'], leftOut: ['tendu', 'course'], problems: [] });
});

test('a new unfinished item that a finished one uses blocks the release', async () => {
  const release = await planFor({ live: [], draft: [unfinished, createDraftProgramme({ plan: [['tendu']] })] });

  expect(release.problems).toMatchObject([{ id: 'tendu', field: 'videoId' }]);
});

test('an unfinished edit keeps the live version', async () => {
  const release = await planFor({ live: [plie, course], draft: [createDraftExercise({ videoId: '' }), course] });

  expect(release.items).toEqual(indexItems([plie, course]));
});

test('removing a used exercise blocks the release with its title', async () => {
  const { problems } = await planFor({ live: [plie, course], draft: [course] });

  expect(problems).toMatchObject([
    { field: 'plan.0', message: 'Day 1 uses “Title of plie”, which is not in the draft' },
  ]);
});

test('a problem that is already live does not block a correction', async () => {
  const timing = { twoSided: true, sides: [{ fromSec: 4, toSec: 30 }] };

  const release = await planFor({ live: [{ ...plie, ...timing }], draft: [{ ...correctedPlie, ...timing }] });

  expect(summarizeRelease(release)).toEqual({ changes: ['plie'], leftOut: [], problems: [] });
});

test('only the media ids that an item gained are checked', async () => {
  const findMissingMedia = vi.fn(async () => []);

  await planFor({ live: [plie], draft: [createDraftExercise({ alternateVideoId: 'side' })] }, findMissingMedia);

  expect(findMissingMedia).toHaveBeenCalledExactlyOnceWith(['side']);
});

test('an item whose video is missing is left out', async () => {
  const { leftOut } = await planFor({ live: [], draft: [plie] }, async () => [plie.videoId]);

  expect(leftOut).toMatchObject([{ id: 'plie', field: 'videoId' }]);
});

test('a release without blocking problems is a valid catalogue', async () => {
  const lesson = createDraftExercise({ id: 'tendu', kind: 'lesson' });
  const alternatives = [
    [plie, createDraftExercise({ posterId: '' }), createDraftExercise({ termIds: ['turnout'] })],
    [lesson, unfinished, createDraftExercise({ id: 'tendu' })],
    [course, createDraftProgramme({ plan: [['tendu']] }), createDraftProgramme({ plan: [['tendu'], []] })],
    [createDraftTerm(), createDraftTerm({ lessonId: 'tendu' }), createDraftTerm({ pictureId: '' })],
  ];
  const catalogues = fc
    .tuple(...alternatives.map((versions) => fc.constantFrom(...versions, null)))
    .map((items) => items.filter(Boolean));
  const validCatalogues = catalogues.filter((items) => findProblems(indexItems(items)).length === 0);

  await fc.assert(
    fc.asyncProperty(validCatalogues, catalogues, async (live, draft) => {
      const { items, problems } = await planFor({ live, draft });
      fc.pre(problems.length === 0);
      expect(findProblems(items)).toEqual([]);
    }),
  );
});
