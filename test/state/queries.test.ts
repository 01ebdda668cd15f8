import { afterEach, describe, expect, test, vi } from 'vitest';
import { chooseLanguage, saveRecords } from '../../src/state/actions/records';
import { selectLanguage } from '../../src/state/selectors/learner';
import { selectPendingRecords } from '../../src/state/selectors/sync';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import { createFailure } from '../support/fakeServer';
import { dispatchAndWait, launchApp, launchAsSubscriber, launchSignedIn } from '../support/launchApp';
import { takeClass } from '../support/training';

afterEach(() => vi.useRealTimers());

async function advanceSeconds(phone, seconds) {
  for (let elapsed = 0; elapsed < seconds; elapsed++) {
    phone.clock.advance(1000);
    await flushPromises();
  }
}

describe.each(['getCatalogue', 'getEntitlement', 'sync'])('%s', (method) => {
  async function launchWithFailures(...failures) {
    const phone = createFakeDevice();
    const request = vi.spyOn(phone.server, method);
    for (const failure of failures) request.mockResolvedValueOnce(failure);
    await launchSignedIn(phone);
    return { phone, request };
  }

  test.each([1, 5])('is retried until it succeeds, after %i server errors', async (failureCount) => {
    const { phone, request } = await launchWithFailures(...Array(failureCount).fill(createFailure('unavailable')));
    await advanceSeconds(phone, 120);
    expect(request).toHaveBeenCalledTimes(failureCount + 1);
  });

  test.each([8, 120])('waits for a Retry-After of %i s', async (retryAfterSec) => {
    const { phone, request } = await launchWithFailures(createFailure('unavailable', retryAfterSec * 1000));
    await advanceSeconds(phone, retryAfterSec - 1);
    expect(request).toHaveBeenCalledTimes(1);
    await advanceSeconds(phone, 1);
    expect(request).toHaveBeenCalledTimes(2);
  });

  test('is repeated on reconnecting', async () => {
    const { phone, request } = await launchWithFailures();
    phone.setOnline(false);
    phone.setOnline(true);
    await flushPromises();
    expect(request).toHaveBeenCalledTimes(2);
  });
});

describe.each([
  ['a return to the app', ({ phone }) => [false, true].forEach((inForeground) => phone.setForeground(inForeground))],
  ['a reconnection', ({ phone }) => [false, true].forEach((online) => phone.setOnline(online))],
  ['a new record', (app) => app.dispatch(saveRecords('favouriteExercises', { id: 'step-1' }))],
])('after a Retry-After of 120 s, %s', (_, triggerSync) => {
  test.each([
    { elapsedSec: 60, expected: 1 },
    { elapsedSec: 120, expected: 2 },
  ])('at $elapsedSec s brings the sync requests to $expected', async ({ elapsedSec, expected }) => {
    const phone = createFakeDevice();
    const request = vi.spyOn(phone.server, 'sync').mockResolvedValueOnce(createFailure('unavailable', 120_000));
    const app = await launchSignedIn(phone);
    vi.setSystemTime(Date.now() + elapsedSec * 1000);
    triggerSync(app);
    await flushPromises();
    expect(request).toHaveBeenCalledTimes(expected);
  });
});

test.each([
  { minutes: 1, expected: ['sync'] },
  { minutes: 6, expected: ['getCatalogue', 'getEntitlement', 'sync'] },
])('a subscriber’s return after $minutes min calls $expected', async ({ minutes, expected }) => {
  const { phone } = await launchAsSubscriber(createFakeDevice());
  const methods = ['getCatalogue', 'getEntitlement', 'sync'];
  for (const method of methods) vi.spyOn(phone.server, method);
  phone.setForeground(false);
  vi.setSystemTime(Date.now() + minutes * 60_000);
  phone.setForeground(true);
  await flushPromises();
  expect(methods.filter((method) => phone.server[method].mock.calls.length > 0)).toEqual(expected);
});

test('pending records sync by themselves once Wi-Fi gains internet access', async () => {
  const app = await launchSignedIn();
  app.phone.network = async () => undefined;
  takeClass(app);
  await flushPromises();
  expect(app.select(selectPendingRecords)).toHaveLength(1);
  app.phone.network = (send) => send();
  await advanceSeconds(app.phone, 30);
  expect(app.select(selectPendingRecords)).toEqual([]);
});

test('a language chosen during the first catalogue request gets its own edition', async () => {
  const phone = createFakeDevice();
  vi.spyOn(phone, 'network').mockReturnValueOnce(new Promise(() => {}));
  const app = await launchApp(phone);
  await dispatchAndWait(app, chooseLanguage('nl'));
  expect(app.services.serverData.getCatalogue().language).toBe('nl');
});

test('a change of the device’s language applies on return to the foreground', async () => {
  const app = await launchApp();
  app.phone.setForeground(false);
  app.services.device.getLanguage = () => 'nl';
  app.phone.setForeground(true);
  expect(app.select(selectLanguage)).toBe('nl');
});
