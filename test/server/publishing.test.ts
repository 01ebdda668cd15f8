import { expect } from 'vitest';
import { createAuthoredCatalogue, createAuthoredExercise, createAuthoredProgramme } from '../support/builders';
import { replaceCatalogue } from '../support/replaceCatalogue';
import {
  buildCreateRequests,
  buildTitleUpdate,
  editExercise,
  getDraftTitles,
  getPublishedTitles,
} from './support/admin';
import { test } from './support/serverTest';

test('publishing a draft with nothing finished reports every problem by item and field', async ({ editor }) => {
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
    'goal plan.0',
    'goal plan.1',
  ]);
  expect((await editor.admin.review()).leftOut).toEqual(data.error.problems);
  expect(await editor.admin.listPublications()).toEqual([]);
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
    terms: [],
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

  expect(await editor.admin.listPublications()).toMatchObject([
    { number: 3, restores: 1, exercises: 5, programmes: 4, publishedBy: editor.email },
    { number: 2, restores: null, added: 1, changed: 0, removed: 9 },
    { number: 1, added: 9 },
  ]);
  expect(await editor.admin.listPublications(2)).toMatchObject([{ number: 1 }]);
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

test('a rollback is rejected if another publication has gone live since', async ({ server, editor }) => {
  await publishTwice(server, editor);
  await replaceCatalogue(editor.admin, { exercises: [], programmes: [], terms: [] });

  await expect(editor.admin.rollBack(1, 2)).rejects.toMatchObject({ code: 'conflict' });
});

test('an exercise whose video is not on the media host is left out', async ({ server, editor }) => {
  server.missingMediaIds.add('video-unfilmed');
  const exercises = ['ready', 'unfilmed'].map((id) => createAuthoredExercise({ id }));
  await editor.admin.save('exercises', buildCreateRequests(...exercises));

  await editor.admin.publish();

  expect(await getPublishedTitles(server)).toEqual(['Title of ready']);
});

test('an item that was left out of a review is not published with it once its video arrives', async ({
  server,
  editor,
}) => {
  server.missingMediaIds.add('video-plie');
  await editor.admin.save('exercises', buildCreateRequests(createAuthoredExercise({ id: 'plie' })));
  const { version } = await editor.admin.review();
  server.missingMediaIds.clear();

  await expect(editor.admin.publish(version)).rejects.toMatchObject({ code: 'conflict' });
});

test('a publication’s diff is the diff that the draft had', async ({ editor: { admin } }) => {
  await replaceCatalogue(admin, createAuthoredCatalogue());
  await editExercise(admin, 'step-2', { tempoBpm: 72 });
  const expected = {
    total: 1,
    changes: [{ id: 'step-2', differences: [{ label: 'Beats a minute', before: '60', after: '72' }] }],
  };

  expect(await admin.diffDraft()).toMatchObject(expected);
  expect(await admin.diffPublication((await admin.publish()).number)).toMatchObject(expected);
});

test('a diff since the live publication shows what a rollback would change', async ({ server, editor }) => {
  await publishTwice(server, editor);

  const { changes } = await editor.admin.diffPublication(1, { since: 2 });

  expect(changes.filter(({ type }) => type === 'removed')).toMatchObject([{ title: 'Later' }]);
});

test('the diff of a review that has gone stale is rejected', async ({ editor: { admin } }) => {
  const { version } = await admin.review();
  await admin.save('exercises', buildCreateRequests(createAuthoredExercise()));

  await expect(admin.diffDraft({ reviewed: version })).rejects.toMatchObject({ code: 'conflict' });
});
