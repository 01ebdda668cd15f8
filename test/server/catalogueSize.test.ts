import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { createAuthoredCatalogue, createAuthoredExercise } from '../support/builders';
import { replaceCatalogue } from '../support/replaceCatalogue';
import { test } from './support/serverTest';

const cues = Array(40).fill({ atSec: 1, text: { en: 'Bend', ru: 'я'.repeat(400) } });
const OVERSIZED_IN_RUSSIAN = {
  exercises: Array.from({ length: 95 }, () => createAuthoredExercise({ cues })),
  programmes: [],
  terms: [],
};
const SIZE_ERROR = { code: 'too-large', message: expect.stringMatching(/3\.\d+ MB.* 3 MB/) };

test('a draft that devices cannot store is not published', async ({ editor: { admin } }) => {
  await expect(replaceCatalogue(admin, OVERSIZED_IN_RUSSIAN)).rejects.toMatchObject(SIZE_ERROR);

  expect((await admin.review()).sizeError).toEqual(SIZE_ERROR.message);
});

test('an import that devices cannot store changes nothing', async ({ editor: { admin } }) => {
  await expect(admin.importCatalogue(OVERSIZED_IN_RUSSIAN, { dryRun: false })).rejects.toMatchObject(SIZE_ERROR);

  expect(await admin.list('exercises')).toEqual([]);
});

test('a publication that devices cannot store is not restored', async ({ server, editor: { admin } }) => {
  await admin.publish();
  await replaceCatalogue(admin, createAuthoredCatalogue());
  await server.db.doc('publications/1/chunks/0').update({ bytes: gzipSync(JSON.stringify(OVERSIZED_IN_RUSSIAN)) });

  await expect(admin.rollBack(1)).rejects.toMatchObject(SIZE_ERROR);
});
