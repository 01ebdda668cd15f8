import { expect } from 'vitest';
import { createAuthoredExercise, createAuthoredProgramme, createAuthoredCatalogue } from '../support/builders';
import { replaceCatalogue } from '../support/replaceCatalogue';
import { test } from './support/serverTest';

const buildCreateRequests = (...items) => items.map((item) => ({ item, basedOn: null }));
const buildTitleUpdate = ({ item, version }, en) => ({ item: { ...item, title: { en } }, basedOn: version });
const getPublishedTitles = async (server) =>
  (await server.guest.get('/catalogue')).data.exercises.map(({ title }) => title.en);
const getDraftTitles = async ({ admin }) => (await admin.list('exercises')).map(({ item }) => item.title.en);
const matchConflict = (messagePart) => ({ code: 'conflict', message: expect.stringContaining(messagePart) });

test('an editor creates, changes and removes a draft', async ({ editor }) => {
  const [created] = await editor.admin.save('exercises', buildCreateRequests(createAuthoredExercise({ id: 'plie' })));
  const [changed] = await editor.admin.save('exercises', [buildTitleUpdate(created, ' <b>Plié</b> ')]);

  expect(await editor.admin.list('exercises')).toEqual([changed]);
  expect(changed).toMatchObject({ item: { title: { en: '<b>Plié</b>' } }, updatedBy: editor.email });

  await editor.admin.remove('exercises', 'plie', changed.version);
  expect(await editor.admin.list('exercises')).toEqual([]);
});

test('the second of two editors is told instead of overwriting the first', async ({ server, editor }) => {
  const second = (await server.editor()).admin;
  const [opened] = await editor.admin.save('exercises', buildCreateRequests(createAuthoredExercise({ id: 'plie' })));
  const [first] = await editor.admin.save('exercises', [buildTitleUpdate(opened, 'First')]);

  const batch = [...buildCreateRequests(createAuthoredExercise()), buildTitleUpdate(opened, 'Second')];
  await expect(second.save('exercises', batch)).rejects.toMatchObject(matchConflict(editor.email));
  await expect(second.remove('exercises', 'plie', opened.version)).rejects.toMatchObject(matchConflict(editor.email));
  await expect(second.save('exercises', buildCreateRequests(opened.item))).rejects.toMatchObject(
    matchConflict('already in use'),
  );
  expect(await getDraftTitles(editor)).toEqual(['First']);

  await editor.admin.remove('exercises', 'plie', first.version);
  await expect(second.save('exercises', [buildTitleUpdate(first, 'Second')])).rejects.toMatchObject(
    matchConflict('removed'),
  );
});

test('of two saves at once one wins, and sending that one again is harmless', async ({ editor }) => {
  const [opened] = await editor.admin.save('exercises', buildCreateRequests(createAuthoredExercise()));
  const saveTitle = (title) => editor.admin.save('exercises', [buildTitleUpdate(opened, title)]);

  const outcomes = await Promise.allSettled([saveTitle('One'), saveTitle('Two')]);

  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  const stored = await editor.admin.list('exercises');
  expect(await saveTitle(stored[0].item.title.en)).toEqual(stored);
});

test('publishing reports every problem by item and field, and publishes nothing', async ({ editor }) => {
  await editor.admin.save(
    'exercises',
    buildCreateRequests(
      createAuthoredExercise({ id: 'long', durationSec: 601, voiceTrackIds: { en: '', nl: 'voice' } }),
      createAuthoredExercise({ id: 'short', durationSec: 9, title: { en: '', ru: 'Плие' } }),
    ),
  );
  await editor.admin.save(
    'programmes',
    buildCreateRequests(createAuthoredProgramme({ id: 'goal', days: 3, plan: [['gone'], []] })),
  );

  const { status, data } = await editor.http.post('/admin/publish');

  expect(status).toBe(400);
  expect(data.error.problems.map(({ id, field }) => `${id} ${field}`)).toEqual([
    'long durationSec',
    'long voiceTrackIds.en',
    'short title.en',
    'short durationSec',
    'goal days',
    'goal plan.0',
    'goal plan.1',
  ]);
  expect((await editor.admin.review()).problems).toEqual(data.error.problems);
  expect(await editor.admin.publications()).toEqual([]);
});

test('nothing is published that was saved after the editor saw the list of changes', async ({ server, editor }) => {
  const [entry] = await editor.admin.save('exercises', buildCreateRequests(createAuthoredExercise({ id: 'plie' })));
  const review = await editor.admin.review();
  expect(review.changes).toMatchObject([{ kind: 'exercises', id: 'plie', type: 'added' }]);
  await editor.admin.save('exercises', [buildTitleUpdate(entry, 'Unseen')]);

  await expect(editor.admin.publish(review.version)).rejects.toMatchObject({ code: 'conflict' });
  await editor.admin.publish((await editor.admin.review()).version);

  expect(await getPublishedTitles(server)).toEqual(['Unseen']);
  expect((await editor.admin.publish()).number).toBe(1);
});

/** Creates publications 1 and 2, and returns the catalogue response of publication 1. */
async function publishTwice(server, editor) {
  await replaceCatalogue(editor.admin, createAuthoredCatalogue());
  const firstResponse = await server.guest.get('/catalogue');
  await replaceCatalogue(editor.admin, {
    exercises: [createAuthoredExercise({ title: { en: 'Later' } })],
    programmes: [],
  });
  return firstResponse;
}

test('a rollback restores the earlier catalogue and its ETag', async ({ server, editor }) => {
  const { data, headers } = await publishTwice(server, editor);

  await editor.admin.rollBack(1);

  expect(await server.guest.get('/catalogue')).toMatchObject({ data, headers: { etag: headers.etag } });
});

test('a rollback does not change the draft', async ({ server, editor }) => {
  await publishTwice(server, editor);

  await editor.admin.rollBack(1);

  expect(await getDraftTitles(editor)).toEqual(['Later']);
});

test('the history lists publications and rollbacks, newest first, in pages', async ({ server, editor }) => {
  await publishTwice(server, editor);

  await editor.admin.rollBack(1);

  expect(await editor.admin.publications()).toMatchObject([
    { number: 3, restores: 1, exercises: 5, programmes: 4, publishedBy: editor.email },
    { number: 2, restores: null, added: 1, changed: 0, removed: 9 },
    { number: 1, added: 9 },
  ]);
  expect(await editor.admin.publications(2)).toMatchObject([{ number: 1 }]);
});

test('a rollback can target an earlier rollback', async ({ server, editor }) => {
  const { data } = await publishTwice(server, editor);
  await editor.admin.rollBack(1);
  await editor.admin.rollBack(2);

  await editor.admin.rollBack(3);

  expect((await server.guest.get('/catalogue')).data).toEqual(data);
});

test('a rollback to an unknown publication is rejected', async ({ editor }) => {
  await expect(editor.admin.rollBack(9)).rejects.toMatchObject({ code: 'not-found' });
});

function importExercises(editor, englishTitle, { dryRun = false } = {}) {
  const exercises = ['a', 'b'].map((id) => createAuthoredExercise({ id, title: { en: englishTitle } }));
  return editor.admin.importCatalogue({ exercises, programmes: [] }, { dryRun });
}

test('an import neither overwrites nor publishes an editor’s draft', async ({ server, editor }) => {
  await importExercises(editor, 'First');
  await editor.admin.save('exercises', [buildTitleUpdate((await editor.admin.list('exercises'))[0], 'Edited')]);

  const report = await importExercises(editor, 'Second');

  expect(report).toMatchObject({ published: [{ id: 'b', fields: ['title'] }], kept: [{ id: 'a' }] });
  expect(await getPublishedTitles(server)).toEqual(['First', 'Second']);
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
