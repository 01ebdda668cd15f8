import { expect } from 'vitest';
import {
  createAuthoredCatalogue,
  createAuthoredExercise,
  createAuthoredProgramme,
  createAuthoredTerm,
} from '../support/builders';
import { buildTitleUpdate, getDraftTitles, getPublishedTitles } from './support/admin';
import { test } from './support/serverTest';

function importExercises(editor, englishTitle, { dryRun = false } = {}) {
  const exercises = ['a', 'b'].map((id) => createAuthoredExercise({ id, title: { en: englishTitle } }));
  return editor.admin.importCatalogue({ exercises, programmes: [], terms: [] }, { dryRun });
}

test('an import neither overwrites nor publishes an editor’s draft', async ({ server, editor }) => {
  await importExercises(editor, 'First');
  await editor.admin.save('exercises', [buildTitleUpdate((await editor.admin.list('exercises'))[0], 'Edited')]);

  const report = await importExercises(editor, 'Second');

  expect(report).toMatchObject({ drafted: [{ id: 'b', fields: ['title'] }], kept: [{ id: 'a' }] });
  expect(await getPublishedTitles(server)).toEqual(['Second', 'Second']);
  expect(await getDraftTitles(editor)).toEqual(['Edited', 'Second']);
});

test('a dry run returns the import’s report without publishing', async ({ server, editor }) => {
  await importExercises(editor, 'First');

  const dryRunReport = await importExercises(editor, 'Second', { dryRun: true });

  expect(await getPublishedTitles(server)).toEqual(['First', 'First']);
  expect(await importExercises(editor, 'Second')).toEqual(dryRunReport);
});

test('a repeated import does not undo a rollback', async ({ server, editor }) => {
  await importExercises(editor, 'First');
  await importExercises(editor, 'Second');
  await editor.admin.rollBack(1);

  await importExercises(editor, 'Second');

  expect(await getPublishedTitles(server)).toEqual(['First', 'First']);
});

test('an import with a problem stores nothing', async ({ editor }) => {
  const broken = {
    ...createAuthoredCatalogue(),
    programmes: [createAuthoredProgramme({ id: 'goal', plan: [['gone']] })],
  };

  await expect(editor.admin.importCatalogue(broken, { dryRun: false })).rejects.toThrow('programmes/goal, plan.0');
  expect(await getDraftTitles(editor)).toEqual([]);
});

test('an import without `terms` leaves the terms as they are', async ({ editor: { admin } }) => {
  await admin.importCatalogue({ exercises: [], programmes: [], terms: [createAuthoredTerm()] }, { dryRun: false });

  const report = await admin.importCatalogue({ exercises: [], programmes: [] }, { dryRun: false });

  expect(report).toEqual({ published: [], drafted: [], kept: [] });
});

test('an import that exceeds one Firestore commit is stored whole', async ({ editor: { admin } }) => {
  const plan = Array(10).fill(Array(360).fill('x'.repeat(120)));
  const programmes = Array.from({ length: 25 }, () => createAuthoredProgramme({ plan, published: false }));

  await admin.importCatalogue({ exercises: [], programmes, terms: [] }, { dryRun: false });

  expect((await admin.getOverview()).programmes).toHaveLength(25);
});
