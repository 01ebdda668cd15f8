import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createEdition } from '../../src/domain/catalogue/edition';
import { createHttpApi } from '../../src/services/httpApi';
import { createAuthoredCatalogue, createSubscription } from '../support/builders';

const EDITION = createEdition(createAuthoredCatalogue(), 'en');

/** `respond` returns `[status, body, headers]`. Only the uid `learner` is signed in. */
async function startServer(respond) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const [status, body, headers] = respond(request);
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const auth = { idToken: async (uid) => (uid === 'learner' ? 'secret' : null) };
  return { api: createHttpApi(`http://127.0.0.1:${server.address().port}`, auth), requests };
}

const respondWithEdition = ({ headers }) =>
  headers['if-none-match'] ? [304, ''] : [200, EDITION, { ETag: '"first"' }];
const createErrorBody = (code) => ({ error: { code, message: 'Failed' } });

test('a request carries the token of its account', async () => {
  const { api, requests } = await startServer(() => [200, createSubscription()]);
  await api.getEntitlement('learner');
  expect(requests[0].headers.authorization).toBe('Bearer secret');
});

test('no request is sent for an account that is signed out', async () => {
  const { api, requests } = await startServer(() => [200, createSubscription()]);
  expect(await api.getEntitlement('other')).toEqual({ ok: false, failure: { kind: 'signedOut' } });
  expect(requests).toEqual([]);
});

test.each([
  ['reused for the same language', 'en', true],
  ['not reused for another language', 'ru', false],
])('the cached edition is %s', async (_, language, expected) => {
  const { api } = await startServer(respondWithEdition);
  const cached = (await api.getCatalogue('en')).value;
  expect((await api.getCatalogue(language, cached)).value === cached).toBe(expected);
});

test('an unknown exercise does not fail the catalogue request', async () => {
  const { api } = await startServer(() => [200, { ...EDITION, exercises: [{ id: 'unknown' }, ...EDITION.exercises] }]);
  expect((await api.getCatalogue('en')).value.edition).toEqual(EDITION);
});

test.each([
  ['a known code', [401, createErrorBody('account-deleted')], { code: 'account-deleted' }],
  ['an unknown code', [400, createErrorBody('newer-code')], { code: 'internal' }],
  [
    'Retry-After',
    [503, createErrorBody('unavailable'), { 'Retry-After': '7' }],
    { code: 'unavailable', retryAfterMs: 7000 },
  ],
  ['the platform’s own body', [429, 'Rate exceeded.'], { code: 'unavailable' }],
])('an error response with %s is a refusal', async (_, response, expected) => {
  const { api } = await startServer(() => response);
  expect((await api.sync('learner', { cursor: 0 })).failure).toEqual({ kind: 'refused', ...expected });
});

test('Retry-After may be a date', async () => {
  const inAnHour = new Date(Date.now() + 3_600_000).toUTCString();
  const { api } = await startServer(() => [503, '', { 'Retry-After': inAnHour }]);
  expect((await api.getCatalogue('en')).failure.retryAfterMs / 3_600_000).toBeCloseTo(1, 1);
});

test('a deletion sends the language of the confirmation mail', async () => {
  const { api, requests } = await startServer(() => [204, '']);
  await api.deleteAccount('learner', 'ru');
  expect(requests[0].url).toBe('/me?language=ru');
});

test.each([
  ['getCatalogue', 'en'],
  ['deleteAccount', 'learner'],
])('%s takes a captive portal’s page for no response', async (method, argument) => {
  const { api } = await startServer(() => [200, '<html>Welcome to our Wi-Fi</html>']);
  const reachability = [];
  api.onReachability((reachable) => reachability.push(reachable));
  expect(await api[method](argument)).toEqual({ ok: false, failure: { kind: 'offline' } });
  expect(reachability).toEqual([false]);
});
