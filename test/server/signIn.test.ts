import { FirebaseAuthError } from 'firebase-admin/auth';
import { expect, vi } from 'vitest';
import { setEditor } from '../../functions/commands/roles';
import { ADMIN_ROUTES, LEARNER_ROUTES } from './support/routes';
import { summarizeError, test } from './support/serverTest';
import { readAllDocuments } from './support/documents';
import { tokenFor } from './support/testServer';

/** The distinct answers of all the routes. */
async function getDistinctErrors(http, routes) {
  const responses = await Promise.all(routes.map((route) => http.request(route)));
  return [...new Set(responses.map((response) => summarizeError(response).join(' ')))];
}

test('a missing, malformed, expired or foreign token is refused on every route but the catalogue', async ({
  server,
  learner,
}) => {
  const tokens = [
    null,
    'nonsense',
    'a.b.c',
    tokenFor(server.projectId, learner, { iat: 1, exp: 2 }),
    tokenFor('demo-another', learner),
    tokenFor(server.projectId, { uid: '' }),
  ];
  for (const http of tokens.map(server.callerWith)) {
    expect(await getDistinctErrors(http, [...LEARNER_ROUTES, ...ADMIN_ROUTES])).toEqual(['401 unauthenticated']);
    expect((await http.get('/catalogue')).status).toBe(200);
  }
  expect(await readAllDocuments(server.db)).toEqual({});
});

test('a disabled account is refused, by a check that only the emulator makes unasked', async ({ server, learner }) => {
  const verifyIdToken = vi.spyOn(server.auth, 'verifyIdToken');
  await server.auth.updateUser(learner.uid, { disabled: true });

  expect(summarizeError(await learner.http.get('/me'))).toEqual([401, 'unauthenticated']);
  expect(verifyIdToken).toHaveBeenCalledWith(learner.token, true);
});

test.for([
  new Error('socket hang up'),
  new FirebaseAuthError({ code: 'internal-error', message: 'An internal error has occurred.' }),
  new FirebaseAuthError({ code: 'argument-error', message: 'Error fetching public keys for Google certs: 503' }),
])('a failure of the sign-in service signs nobody out: %s', async (error, { server, learner }) => {
  vi.spyOn(server.auth, 'verifyIdToken').mockRejectedValue(error);

  expect(summarizeError(await learner.http.get('/me'))).toEqual([503, 'unavailable']);
});

test('a learner’s token is refused on every admin route, whatever it claims', async ({ server, learner }) => {
  const clientWithRoleClaims = server.callerWith(tokenFor(server.projectId, learner, { editor: true, role: 'editor' }));

  expect(ADMIN_ROUTES).toContainEqual({ method: 'post', url: '/admin/publish' });
  expect(await getDistinctErrors(learner.http, ADMIN_ROUTES)).toEqual(['403 forbidden']);
  expect(await getDistinctErrors(clientWithRoleClaims, ADMIN_ROUTES)).toEqual(['403 forbidden']);
  expect(await readAllDocuments(server.db)).toEqual({});
});

test('a revoked editor is refused on the next request', async ({ server, editor }) => {
  expect(await editor.admin.list('exercises')).toEqual([]);

  await setEditor(server.app, editor.email, false);

  expect(await getDistinctErrors(editor.http, ADMIN_ROUTES)).toEqual(['403 forbidden']);
});
