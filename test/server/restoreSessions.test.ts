import { expect } from 'vitest';
import { restoreSessions } from '../../dev/run/restoreSessions';
import { test } from './support/serverTest';
import { tokenFor } from './support/testServer';

test('a session from before the emulator imported its account is valid again', async ({ server }) => {
  const account = { uid: 'imported', email: 'imported@example.com' };
  const signInTimeSec = Math.floor(Date.now() / 1000) - 60;
  const http = server.callerWith(tokenFor(server.projectId, account, { iat: signInTimeSec, auth_time: signInTimeSec }));
  await server.auth.importUsers([account]);
  expect((await http.get('/me')).status).toBe(401);

  await restoreSessions(server.app);

  expect((await http.get('/me')).status).toBe(200);
});
