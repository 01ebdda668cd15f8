import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect } from 'vitest';
import { createAuthoredExercise, createAuthoredProgramme, createAuthoredTerm } from '../support/builders';
import { createRecordOfEachKind } from './support/records';
import { ADMIN_ROUTES, LEARNER_ROUTES } from './support/routes';
import { summarizeError, test } from './support/serverTest';
import { readAllDocuments } from './support/documents';

const exercise = createAuthoredExercise({ id: 'step-1' });
const programme = createAuthoredProgramme({ plan: [['step-1']] });
const term = createAuthoredTerm();
const restoreRequest = { basedOn: null, publication: 1 };

const VALID_BODIES = {
  '/sync': { cursor: 0, ...createRecordOfEachKind() },
  '/entitlement/verify': { receipt: 'bought' },
  '/me': { displayName: 'Odette', language: 'nl', level: 'advanced' },
  '/admin/exercises': { saves: [{ item: exercise, basedOn: null }] },
  '/admin/programmes': { saves: [{ item: programme, basedOn: null }] },
  '/admin/terms': { saves: [{ item: term, basedOn: null }] },
  '/admin/exercises/step-1/restore': restoreRequest,
  '/admin/programmes/step-1/restore': restoreRequest,
  '/admin/terms/step-1/restore': restoreRequest,
  '/admin/publish': { reviewed: 'version' },
  '/admin/rollback': { to: 1, basedOn: 1 },
  '/admin/import': { exercises: [exercise], programmes: [programme], terms: [term], dryRun: false },
};

const ROUTES = [
  { method: 'get', url: '/catalogue' },
  { method: 'get', url: '/free-media' },
  ...LEARNER_ROUTES,
  ...ADMIN_ROUTES,
];
const ROUTES_WITH_BODY = ROUTES.filter(({ method }) => method === 'post' || method === 'patch');
const JSON_HEADERS = { 'Content-Type': 'application/json' };

const edgeCaseArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    '',
    'a/b/c',
    '..',
    '__proto__',
    '__name__',
    'constructor',
    '\ud800',
    '\0',
    'x'.repeat(2000),
    -1,
    0.5,
    1e308,
    [[[]]],
    undefined,
  ),
);

/** Generates copies of `value` with one property, at any depth, replaced by an edge case. */
function createMutationArbitrary(value) {
  if (typeof value !== 'object' || value === null || Object.keys(value).length === 0) return edgeCaseArbitrary;
  return fc
    .constantFrom(...Object.keys(value))
    .chain((key) =>
      fc
        .oneof(
          { arbitrary: edgeCaseArbitrary, weight: 1 },
          { arbitrary: createMutationArbitrary(value[key]), weight: 5 },
        )
        .map((part) => Object.assign(structuredClone(value), { [key]: part })),
    );
}

function expectNoServerError({ status, data }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(data.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
}

test.for(ROUTES_WITH_BODY)('no generated body makes $method $url fail', async (route, { editor }) => {
  const bodies = fc.oneof(
    { arbitrary: createMutationArbitrary(VALID_BODIES[route.url]), weight: 5 },
    { arbitrary: fc.oneof(fc.object(), fc.array(edgeCaseArbitrary)), weight: 1 },
  );
  const checkBody = async (body) =>
    expectNoServerError(await editor.http.request({ ...route, headers: JSON_HEADERS, data: JSON.stringify(body) }));
  await fc.assert(fc.asyncProperty(bodies, checkBody), { numRuns: 60 });
});

test('no malformed query makes a route fail', async ({ editor }) => {
  const queries = ['language=%ff&before=1e999&basedOn=', 'language=en&language=nl&before=-1&basedOn=a&basedOn=b'];
  for (const { method, url } of ROUTES.filter((route) => !ROUTES_WITH_BODY.includes(route))) {
    for (const query of queries) expectNoServerError(await editor.http.request({ method, url: `${url}?${query}` }));
  }
});

test('an id that is not a valid document name gets 400', async ({ editor }) => {
  for (const id of ['a%2Fb%2Fc', '%E0%A4%A', '__name__']) {
    expect((await editor.http.delete(`/admin/exercises/${id}?basedOn=x`)).status).toBe(400);
  }
});

test('an unknown route gets 404', async ({ editor }) => {
  expect(summarizeError(await editor.http.get('/nowhere'))).toEqual([404, 'not-found']);
});

test('a malformed body is refused with its field, and nothing is written', async ({ server, editor }) => {
  const before = await readAllDocuments(server.db);
  const savesWithInvalidTempo = [exercise, { ...exercise, id: 'other', tempoBpm: 'fast' }].map((item) => ({
    item,
    basedOn: null,
  }));
  const responses = [
    await editor.http.post('/sync', { ...createRecordOfEachKind(), cursor: 'start' }),
    await editor.http.post('/sync', { logs: {} }),
    await editor.http.post('/sync', []),
    await editor.http.post('/sync', 'cursor=0'),
    await editor.http.patch('/me', { language: 'nl', level: 'prima' }),
    await editor.http.post('/entitlement/verify'),
    await editor.http.post('/admin/exercises', { saves: savesWithInvalidTempo }),
  ];

  expect(responses.map(summarizeError)).toEqual(
    ['cursor', 'logs', 'body', 'body', 'level', 'receipt', 'saves.1.item.tempoBpm'].map((field) => [
      400,
      'invalid',
      field,
    ]),
  );
  expect(await readAllDocuments(server.db)).toEqual(before);
});

test('an oversized body is refused on every route, also when it was small on the wire', async ({ editor }) => {
  for (const route of ROUTES_WITH_BODY) {
    const data = gzipSync(
      JSON.stringify({ padding: 'x'.repeat(route.url === '/admin/import' ? 31_000_000 : 4_000_000) }),
    );
    const response = await editor.http.request({
      ...route,
      data,
      headers: { ...JSON_HEADERS, 'Content-Encoding': 'gzip' },
    });
    expect(summarizeError(response)).toEqual([413, 'too-large']);
  }
});

test('a programme that would not fit a document is refused', async ({ editor }) => {
  const item = createAuthoredProgramme({ plan: Array(30).fill(Array(360).fill('x'.repeat(120))) });

  await expect(editor.admin.save('programmes', [{ item, basedOn: null }])).rejects.toMatchObject({ code: 'too-large' });
});
