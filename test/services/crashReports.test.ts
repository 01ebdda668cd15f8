import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createCrashReporter } from '../../src/services/crashReports/CrashReporter';
import { redactSecrets } from '../../src/services/crashReports/redactSecrets';
import { captureException, initSentry } from '../../src/services/crashReports/sentry';

vi.mock('../../src/services/crashReports/sentry', () => ({ initSentry: vi.fn(), captureException: vi.fn() }));

describe('createCrashReporter', () => {
  const DSN = 'http://public@127.0.0.1/1';

  beforeEach(() => void vi.clearAllMocks());

  test('does not initialize the SDK before its first use', async () => {
    createCrashReporter(DSN);
    await vi.dynamicImportSettled();
    expect(initSentry).not.toHaveBeenCalled();
  });

  test('initializes the SDK once', async () => {
    const reporter = createCrashReporter(DSN);
    reporter.start();
    reporter.start();
    await vi.dynamicImportSettled();
    expect(initSentry).toHaveBeenCalledExactlyOnceWith(DSN);
  });

  test('reports an error that occurs before start()', async () => {
    const error = new Error('Storage is unreadable');
    createCrashReporter(DSN).reportError(error);
    await vi.dynamicImportSettled();
    expect(captureException).toHaveBeenCalledWith(error);
    expect(captureException).toHaveBeenCalledAfter(initSentry);
  });
});

describe('redactSecrets', () => {
  test('removes any email address', () => {
    fc.assert(
      fc.property(fc.emailAddress(), (email) => {
        expect(redactSecrets(`Received "${email}" instead`)).toBe('Received "[redacted]" instead');
      }),
    );
  });

  test.each([
    ['анна@почта.рф', 'No account for анна@почта.рф'],
    ['anna%40example.com', '/auth?login_hint=anna%40example.com'],
    ['eyJhbGci.eyJzdWIi.c2ln', 'Invalid eyJhbGci.eyJzdWIi.c2ln'],
    ['ya29.secret', 'Authorization: Bearer ya29.secret'],
    ['4/0Secret', 'app:/oauthredirect?code=4/0Secret&state=1'],
    ['AMf-secret', '{"refresh_token": "AMf-secret"}'],
    ['Ab1-'.repeat(20), `Unexpected ${'Ab1-'.repeat(20)}`],
  ])('removes %s', (secret, text) => {
    expect(redactSecrets(text)).not.toContain(secret);
  });

  test.each(['app.aplomb.ballet@1.0.0+7', 'app:///node_modules/@sentry/core/index.js', 'npm:@sentry/react-native'])(
    'keeps %s',
    (text) => expect(redactSecrets(text)).toBe(text),
  );
});
