import { randomUUID } from 'node:crypto';
import { test as base, expect, type BrowserContext } from '@playwright/test';
import { LOCAL } from '../../../dev/addresses';
import { openLearner } from '../../../dev/run/seed/learner';
import { SANDBOX_KEY } from '../../../dev/sandbox';
import { createControlClient } from '../../../dev/server/controlClient';
import { attachToDevStack } from './attach';
import { createDevice, type Device } from './device';
import { emulateSafeAreaInsets } from './safeArea';

interface Fixtures {
  /** The tests run against `npm run dev` instead of a stack of their own. */
  attached: boolean;
  /** This test's store account and switches, which its devices share. */
  sandbox: string;
  prepare: (context: BrowserContext) => Promise<void>;
  /** The browser that `page` is in. */
  device: Device;
  secondDevice: Device;
  /** An account that no other test uses, as the server sees it. */
  account: Awaited<ReturnType<typeof openLearner>> & { email: string; mail: () => Promise<unknown[]> };
  control: ReturnType<typeof createControlClient>;
}

export const test = base.extend<Fixtures>({
  attached: [false, { option: true }],

  sandbox: ({}, use) => use(randomUUID()),

  async prepare({ attached, sandbox, baseURL }, use) {
    const pageErrors = [];
    await use(async (context) => {
      context.on('weberror', (event) => pageErrors.push(event.error()));
      await context.addInitScript(
        ([app, key, sandbox]) => location.origin === app && localStorage.setItem(key, sandbox),
        [baseURL, SANDBOX_KEY, sandbox],
      );
      if (attached) await attachToDevStack(context);
    });
    expect(pageErrors, 'Errors that no page caught').toEqual([]);
  },

  async context({ context, prepare }, use) {
    await prepare(context);
    await use(context);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },

  async page({ page }, use) {
    await emulateSafeAreaInsets(page);
    await use(page);
  },

  device: ({ page, baseURL }, use) => use(createDevice(page, baseURL)),

  async secondDevice({ browser, prepare, baseURL }, use) {
    const context = await browser.newContext();
    await prepare(context);
    const page = await context.newPage();
    await emulateSafeAreaInsets(page);
    await use(createDevice(page, baseURL));
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    await context.close();
  },

  async account({ sandbox, request }, use) {
    const email = `learner-${sandbox.slice(0, 8)}@example.com`;
    const mail = async () => (await request.get(`${LOCAL.standIns}/mail`, { params: { to: email } })).json();
    await use({ ...(await openLearner(email)), email, mail });
  },

  control: ({ sandbox }, use) => use(createControlClient(LOCAL.standIns, sandbox)),
});

export { clickButton } from './device';
export { expect };
