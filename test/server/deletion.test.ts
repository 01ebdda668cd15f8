import { expect, vi } from 'vitest';
import { setEditor } from '../../functions/commands/roles';
import { sweepDeletions } from '../../functions/src/accounts/deletion';
import { createFunctions } from '../../functions/src/createFunctions';
import { DAY_MS } from '../../src/domain/days';
import { createLog, createSubscription } from '../support/builders';
import { createRecordOfEachKind } from './support/records';
import { summarizeError, test } from './support/serverTest';
import { readAllDocuments } from './support/documents';

const rejectOperation = () => Promise.reject(new Error('Cut short'));
const matchDeletionMarker = ({ uid }) => ({
  [`deletions/${uid}`]: expect.objectContaining({ finished: true, email: null }),
});
const hasAuthUser = async (server, { uid }) => (await server.auth.getUsers([{ uid }])).users.length > 0;

function sweepAfterDays(server, days) {
  return sweepDeletions({ ...server.backend, now: () => Date.now() + days * DAY_MS });
}

test('deleting removes the sign-in and all data at once, and confirms it in the learner’s language', async ({
  server,
  learner,
}) => {
  server.store.set('bought', { subscriptionId: 'one', ...createSubscription() });
  await learner.sync(createRecordOfEachKind());
  await learner.http.post('/entitlement/verify', { receipt: 'bought' });
  await setEditor(server.app, learner.email, true);

  expect((await learner.http.delete('/me')).status).toBe(204);

  expect(summarizeError(await learner.http.post('/sync', createRecordOfEachKind()))).toEqual([401, 'account-deleted']);
  expect(await readAllDocuments(server.db)).toEqual(matchDeletionMarker(learner));
  expect(await hasAuthUser(server, learner)).toBe(false);
  expect(server.mailbox).toMatchObject([{ to: learner.email, subject: 'Je Aplomb-account is verwijderd' }]);
});

test('the marker goes after a few days, and another learner loses nothing', async ({ server, learner }) => {
  await (await server.learner()).sync(createRecordOfEachKind());
  const before = await readAllDocuments(server.db);

  await learner.http.delete('/me?language=ru');
  await sweepAfterDays(server, 1);
  expect(await readAllDocuments(server.db)).toEqual({ ...before, ...matchDeletionMarker(learner) });
  await sweepAfterDays(server, 3);

  expect(await readAllDocuments(server.db)).toEqual(before);
  expect(server.mailbox).toMatchObject([{ subject: 'Ваш аккаунт Aplomb удалён' }]);
});

test('requests whose token was checked just before the deletion bring nothing back', async ({ server, learner }) => {
  server.store.set('bought', { subscriptionId: 'one', ...createSubscription() });
  await learner.sync(createRecordOfEachKind());
  vi.spyOn(server.auth, 'verifyIdToken').mockResolvedValue(await server.auth.verifyIdToken(learner.token));

  await Promise.all([learner.sync({ logs: [createLog()] }), learner.http.delete('/me')]);

  const late = [
    await learner.http.post('/sync', createRecordOfEachKind()),
    await learner.http.post('/entitlement/verify', { receipt: 'bought' }),
    await learner.http.patch('/me', { level: 'advanced' }),
    await learner.http.get('/me'),
  ];
  expect(late.map(summarizeError)).toEqual(late.map(() => [401, 'account-deleted']));
  expect(await readAllDocuments(server.db)).toEqual(matchDeletionMarker(learner));
});

test.for([
  ['auth', 'deleteUser'],
  ['db', 'recursiveDelete'],
  ['mail', 'send'],
])('the scheduled sweep finishes a deletion that was cut short at %s.%s', async ([part, step], { server, learner }) => {
  await learner.sync(createRecordOfEachKind());
  vi.spyOn(server.backend[part], step).mockImplementationOnce(rejectOperation);

  expect((await learner.http.delete('/me')).status).toBe(204);
  expect(summarizeError(await learner.http.post('/sync', {}))).toEqual([401, 'account-deleted']);
  expect(server.mailbox).toEqual([]);

  const { sweepDeletions: scheduled } = createFunctions({ verifier: null, mail: server.backend.mail }, server.app);
  await scheduled.run();
  await scheduled.run();

  expect(await readAllDocuments(server.db)).toEqual(matchDeletionMarker(learner));
  expect(await hasAuthUser(server, learner)).toBe(false);
  expect(server.mailbox).toHaveLength(1);
});

test('an address that cannot be mailed is not kept for ever', async ({ server, learner }) => {
  server.backend.mail = { send: rejectOperation };
  await learner.http.delete('/me');

  await sweepAfterDays(server, 3);

  expect(await readAllDocuments(server.db)).toEqual(matchDeletionMarker(learner));
});
