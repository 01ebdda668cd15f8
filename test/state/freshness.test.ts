import { describe, expect, test, vi } from 'vitest';
import { signIn } from '../../src/state/actions/account';
import { selectLanguage, selectLogs } from '../../src/state/selectors/learner';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import { dispatchAndWait, launchApp, launchAsSubscriber } from '../support/launchApp';
import { takeClass } from '../support/training';

const RETRY_INTERVAL_MS = 30_000;

function failNextRequest(server, route) {
  vi.spyOn(server, route).mockResolvedValueOnce({ ok: false, failure: { kind: 'refused', code: 'unavailable' } });
}

async function waitForRetry(phone) {
  phone.clock.advance(RETRY_INTERVAL_MS);
  await flushPromises();
}

describe('after a 503, a retry fetches', () => {
  test('the entitlement', async () => {
    const phone = createFakeDevice();
    failNextRequest(phone.server, 'entitlement');
    const app = await launchAsSubscriber(phone);
    await waitForRetry(phone);
    expect(app.services.serverData.entitlement('learner').status).toBe('active');
  });

  test('the catalogue', async () => {
    const phone = createFakeDevice();
    failNextRequest(phone.server, 'catalogue');
    const app = await launchApp(phone);
    await waitForRetry(phone);
    expect(app.services.serverData.catalogue().getProgramme('splits')).toBeDefined();
  });

  test('the history of a device that has nothing to send', async () => {
    const firstPhone = createFakeDevice();
    const log = takeClass(await launchAsSubscriber(firstPhone));
    const phone = createFakeDevice({ server: firstPhone.server });
    const app = await launchApp(phone);
    failNextRequest(phone.server, 'sync');
    await dispatchAndWait(app, signIn());
    await waitForRetry(phone);
    expect(selectLogs(app.getState())).toEqual([log]);
  });
});

test.each(['entitlement', 'catalogue', 'sync'])('retries of %s stop after a success', async (route) => {
  const phone = createFakeDevice();
  failNextRequest(phone.server, route);
  await launchAsSubscriber(phone);
  await waitForRetry(phone);
  const network = vi.spyOn(phone, 'network');
  await waitForRetry(phone);
  expect(network).not.toHaveBeenCalled();
});

test('a change of the device’s language applies on return to the foreground', async () => {
  const phone = createFakeDevice();
  const app = await launchApp(phone);
  phone.setForeground(false);
  app.services.device.language = () => 'nl';
  phone.setForeground(true);
  expect(selectLanguage(app.getState())).toBe('nl');
});
