import { expect } from 'vitest';
import { createAuthoredExercise } from '../support/builders';
import { buildCreateRequests, buildTitleUpdate, editExercise, getDraftTitles, matchConflict } from './support/admin';
import { test } from './support/serverTest';

const PLIE = { kind: 'exercises', id: 'plie' };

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

test('a save without a newer field keeps its stored value', async ({ editor }) => {
  await editor.admin.save('exercises', buildCreateRequests(createAuthoredExercise({ id: 'plie', kind: 'dance' })));

  const { item } = await editExercise(editor.admin, 'plie', { kind: undefined, isFree: true });

  expect(item).toMatchObject({ kind: 'dance', isFree: true });
});

/** Publishes the exercise with the title "Live", then saves it with the title "Draft". */
async function publishAndEdit({ admin }) {
  await admin.save('exercises', buildCreateRequests(createAuthoredExercise({ id: 'plie', title: { en: 'Live' } })));
  await admin.publish();
  return editExercise(admin, 'plie', { title: { en: 'Draft' } });
}

test('an item is reverted to its live version', async ({ editor }) => {
  const { version } = await publishAndEdit(editor);

  await editor.admin.restore({ ...PLIE, basedOn: version });

  expect(await getDraftTitles(editor)).toEqual(['Live']);
});

test('a revert does not discard a save that the editor has not seen', async ({ editor }) => {
  const { version } = await publishAndEdit(editor);
  await editExercise(editor.admin, 'plie', { isFree: true });

  await expect(editor.admin.restore({ ...PLIE, basedOn: version })).rejects.toMatchObject({ code: 'conflict' });
});

test.for([
  [{}, 'Draft'],
  [{ publication: 1 }, 'Live'],
])(
  'after its removal is published, restoring an item with %j gives the %s version',
  async ([source, expected], { editor }) => {
    await editor.admin.remove('exercises', 'plie', (await publishAndEdit(editor)).version);
    await editor.admin.publish();

    await editor.admin.restore({ ...PLIE, ...source, basedOn: null });

    expect((await editor.admin.getEntry(PLIE)).item.title.en).toBe(expected);
  },
);

test('the overview lists a removed item apart from the draft', async ({ editor }) => {
  await editor.admin.remove('exercises', 'plie', (await publishAndEdit(editor)).version);

  expect(await editor.admin.getOverview()).toMatchObject({ exercises: [], removed: [PLIE], changeCount: 1 });
});

test('the overview follows a later save', async ({ editor }) => {
  const exercise = createAuthoredExercise({ id: 'plie' });
  await editor.admin.save('exercises', buildCreateRequests(exercise));
  await editor.admin.getOverview();

  await editExercise(editor.admin, 'plie', { title: { en: 'Plié', nl: exercise.title.nl }, videoId: '' });

  expect((await editor.admin.getOverview()).exercises).toMatchObject([
    { title: 'Plié', change: 'added', isUnfinished: true, outdatedTranslations: ['nl'], missingTranslations: ['ru'] },
  ]);
});
