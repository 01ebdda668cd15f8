import { beforeAll, expect, jest, test } from '@jest/globals';

// The SDK starts an interval when it is imported, which would keep Jest from exiting.
jest.useFakeTimers({ advanceTimers: true });
const { addBreadcrumb, getClient, getIsolationScope, setUser } = require('@sentry/react-native');
const { captureException, initSentry } = require('../../src/services/crashReports/sentry');

const EMAIL = 'learner@example.com';
const ID_TOKEN = 'eyJhbGciOiJSUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl';

beforeAll(() => {
  global.fetch = jest.fn(async () => ({ status: 200, headers: new Map() }));
  initSentry('http://public@127.0.0.1/1');
});

/** Runs `error` through the real SDK, and returns the envelope that it hands to its transport. */
function captureEnvelope(error) {
  return new Promise((resolve) => {
    getClient().on('beforeEnvelope', (envelope) => resolve(JSON.stringify(envelope)));
    captureException(error);
  });
}

test('an error message is sent without its email address and token', async () => {
  const envelope = await captureEnvelope(new Error(`Sign-in of ${EMAIL} failed with ${ID_TOKEN}`));
  expect(envelope).toContain('Sign-in of [redacted] failed with [redacted]');
});

test('the fields of a thrown object are not sent', async () => {
  expect(await captureEnvelope({ receipt: 'opaque-value' })).not.toContain('opaque-value');
});

test('the user is not sent', async () => {
  setUser({ id: 'uid-of-learner', email: EMAIL });
  expect(await captureEnvelope(new Error('Render failed'))).not.toContain('uid-of-learner');
});

test('no breadcrumb is recorded', () => {
  addBreadcrumb({ message: EMAIL });
  expect(getIsolationScope().getLastBreadcrumb()).toBeUndefined();
});
