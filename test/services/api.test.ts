import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createEdition } from '../../src/domain/catalogue/edition';
import { createApi } from '../../src/services/api';
import { createAuthoredCatalogue, createSubscription } from '../support/builders';

async function apiAnswering(answer) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request.headers);
    const [status, body, headers] = answer(request);
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const auth = { idToken: async (uid) => (uid === 'learner' ? 'secret' : null) };
  return { api: createApi(`http://127.0.0.1:${server.address().port}`, auth), requests };
}

test('a call carries its own account’s token, and none is sent for an account that is signed out', async () => {
  const { api, requests } = await apiAnswering(() => [200, createSubscription()]);
  expect(await api.entitlement('learner')).toEqual({ ok: true, value: createSubscription() });
  expect(await api.entitlement('other')).toEqual({ ok: false, failure: { kind: 'signedOut' } });
  expect(requests.map((headers) => headers.authorization)).toEqual(['Bearer secret']);
});

test('an unchanged catalogue is not fetched again, but another language is', async () => {
  const { api, requests } = await apiAnswering(({ headers }) =>
    headers['if-none-match'] ? [304, ''] : [200, createEdition(createAuthoredCatalogue(), 'en'), { ETag: '"first"' }],
  );
  const known = (await api.catalogue('en')).value;
  expect((await api.catalogue('en', known)).value).toBe(known);
  await api.catalogue('ru', known);
  expect(requests.map((headers) => headers['if-none-match'])).toEqual([undefined, '"first"', undefined]);
});

test('a refusal comes back with its code', async () => {
  const { api } = await apiAnswering(() => [401, { error: { code: 'account-deleted', message: 'Gone' } }]);
  expect((await api.sync('learner', { cursor: 0 })).failure).toEqual({ kind: 'refused', code: 'account-deleted' });
});

test('a deletion sends the language for the confirmation mail', async () => {
  const urls = [];
  const { api } = await apiAnswering(({ url }) => {
    urls.push(url);
    return [204, ''];
  });
  await api.deleteAccount('learner', 'ru');
  expect(urls).toEqual(['/me?language=ru']);
});

test('a hotel’s login page counts as offline, and never as a deleted account', async () => {
  const { api } = await apiAnswering(() => [200, '<html>Welcome to our Wi-Fi</html>']);
  const reports = [];
  api.onReachability((reachable) => reports.push(reachable));
  for (const result of [await api.catalogue('en'), await api.deleteAccount('learner')]) {
    expect(result).toEqual({ ok: false, failure: { kind: 'offline' } });
  }
  expect(reports).toEqual([false, false]);
});
