import { randomBytes } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { expect, vi } from 'vitest';
import { createEdition } from '../../src/domain/catalogue/edition';
import { createHttpApi } from '../../src/services/httpApi';
import {
  createAuthoredExercise,
  createAuthoredCatalogue,
  createAuthoredProgramme,
  createAuthoredTerm,
} from '../support/builders';
import { replaceCatalogue } from '../support/replaceCatalogue';
import { measureFirestoreCost } from './support/firestoreCost';
import { summarizeError, test } from './support/serverTest';

/** Random text does not compress, so this fills more than one chunk. */
function createMultiChunkCatalogue(title) {
  const createCues = () =>
    Array.from({ length: 40 }, () => ({ atSec: 1, text: { en: randomBytes(300).toString('base64') } }));
  const exercises = Array.from({ length: 90 }, (_, n) =>
    createAuthoredExercise({ id: `bulky-${n}`, title: { en: title }, cues: createCues() }),
  );
  return { exercises, programmes: [], terms: [] };
}

test('before the first publication the catalogue is empty, whatever the draft holds', async ({ server, editor }) => {
  await editor.admin.save('exercises', [{ item: createAuthoredExercise(), basedOn: null }]);

  expect((await server.guest.get('/catalogue')).data).toEqual({
    language: 'en',
    exercises: [],
    programmes: [],
    days: [],
    terms: [],
  });
});

test('the app gets titles in every language, longer text in its own, and no hidden programme', async ({
  server,
  editor,
}) => {
  const catalogue = createAuthoredCatalogue();
  catalogue.programmes = catalogue.programmes.map((programme, rank) => ({ ...programme, rank, published: rank > 0 }));
  await replaceCatalogue(editor.admin, catalogue);

  const { value } = await createHttpApi(server.url, null).getCatalogue('ru');

  expect(value.edition).toEqual(createEdition(catalogue, 'ru'));
  expect(value.edition.programmes.map(({ id }) => id)).toEqual(['posture', 'morning', 'bedtime']);
});

test('editing metadata is not in the response', async ({ server, editor }) => {
  const createCatalogueTitled = (en) => ({
    exercises: [createAuthoredExercise({ id: 'plie', title: { en, nl: 'Titel' } })],
    programmes: [
      createAuthoredProgramme({ id: 'course', plan: [['plie']], dayTitles: [{ en, nl: 'Dag' }], minutesPerDay: 1 }),
    ],
    terms: [createAuthoredTerm({ id: 'turnout', name: { en, nl: 'Naam' } })],
  });
  await replaceCatalogue(editor.admin, createCatalogueTitled('Old'));

  await replaceCatalogue(editor.admin, createCatalogueTitled('New'));

  expect((await server.guest.get('/catalogue')).data).toEqual(createEdition(createCatalogueTitled('New'), 'en'));
});

test('an unsupported language gets 400', async ({ server }) => {
  expect(summarizeError(await server.guest.get('/catalogue?language=de'))).toEqual([400, 'invalid', 'language']);
});

test('the API compresses the catalogue itself, for clients that accept it', async ({ server, editor }) => {
  await replaceCatalogue(editor.admin, createAuthoredCatalogue());
  const fetchWithEncoding = (encoding) =>
    server.guest.get('/catalogue', {
      headers: { 'Accept-Encoding': encoding },
      decompress: false,
      responseType: 'arraybuffer',
    });

  const [packed, plain] = [await fetchWithEncoding('gzip'), await fetchWithEncoding('identity')];

  expect(packed.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
  expect(gunzipSync(packed.data)).toEqual(plain.data);
});

test('an unchanged catalogue costs one read and a 304, also under a browser’s no-cache', async ({ server, editor }) => {
  await replaceCatalogue(editor.admin, createAuthoredCatalogue());
  const headers = { 'If-None-Match': (await server.guest.get('/catalogue')).headers.etag, 'Cache-Control': 'no-cache' };
  const getStatus = async (url) => (await server.guest.get(url, { headers })).status;

  expect(await measureFirestoreCost(async () => expect(await getStatus('/catalogue')).toBe(304))).toEqual({
    reads: 1,
    writes: 0,
  });
  expect(await getStatus('/catalogue?language=nl')).toBe(200);
  await replaceCatalogue(editor.admin, { ...createAuthoredCatalogue(), programmes: [] });
  expect(await getStatus('/catalogue')).toBe(200);
});

const origin = { Origin: 'https://app.example.com' };

test('a CORS preflight response is cacheable', async ({ server }) => {
  const preflightHeaders = {
    'Access-Control-Request-Method': 'DELETE',
    'Access-Control-Request-Headers': 'authorization',
  };

  expect((await server.guest.options('/me', { headers: { ...origin, ...preflightHeaders } })).headers).toMatchObject({
    'access-control-allow-methods': expect.stringContaining('DELETE'),
    'access-control-allow-headers': 'authorization',
    'access-control-max-age': '86400',
  });
});

test('success and error responses carry CORS headers', async ({ server }) => {
  for (const url of ['/catalogue', '/me']) {
    expect((await server.guest.get(url, { headers: origin })).headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'ETag,Retry-After',
    });
  }
});

test('while a catalogue of several chunks is published, learners see the old one or the new, never a mix', async ({
  server,
  editor,
}) => {
  await replaceCatalogue(editor.admin, createMultiChunkCatalogue('Old'));
  expect((await server.db.collection('publications/1/chunks').count().get()).data().count).toBeGreaterThan(1);

  const observedVersions = new Set();
  async function recordCatalogueVersion() {
    const { exercises } = (await server.guest.get('/catalogue')).data;
    observedVersions.add(`${exercises.length} ${[...new Set(exercises.map(({ title }) => title.en))]}`);
  }
  let isDone = false;
  const publishing = replaceCatalogue(editor.admin, createMultiChunkCatalogue('New')).finally(() => (isDone = true));
  while (!isDone) await recordCatalogueVersion();
  await publishing;
  await recordCatalogueVersion();

  expect([...observedVersions]).toEqual(['90 Old', '90 New']);
});

test('a snapshot that could not be read once is read again', async ({ server, editor }) => {
  await replaceCatalogue(editor.admin, createAuthoredCatalogue());
  vi.spyOn(server.db, 'collection').mockImplementationOnce(() => {
    throw Object.assign(new Error('Firestore is unavailable'), { code: 14 });
  });

  expect(summarizeError(await server.guest.get('/catalogue'))).toEqual([503, 'unavailable']);
  expect((await server.guest.get('/catalogue')).data.exercises).toHaveLength(5);
});
