import { expect, test as base } from '@playwright/test';
import { buildSync } from 'esbuild';
import { inRoot } from '../../dev/run/paths';
import { PUSH_SERVICE_CONTRACT } from '../contracts/pushService';
import { spyOnNotifications } from './support/notifications';

const START_TIME = Date.parse('2027-03-01T08:00:00Z');
const ASYNC_METHODS = ['requestPermission', 'getPermission', 'schedule', 'cancel', 'listScheduled', 'registerToken'];

const [bundle] = buildSync({
  bundle: true,
  write: false,
  stdin: {
    resolveDir: inRoot('dev/app/push'),
    contents: `import { createDevicePush } from './devicePush.web'; window.push = createDevicePush();`,
  },
}).outputFiles;

/** Forwards each call to the PushService inside `page`. */
function createRemotePush(page) {
  const createMethod = (name) => (argument) =>
    page.evaluate(([name, argument]) => window.push[name](argument), [name, argument]);
  return Object.fromEntries(ASYNC_METHODS.map((name) => [name, createMethod(name)]));
}

const test = base.extend({
  async rig({ page, context }, use) {
    const notifications = await spyOnNotifications(page);
    await page.clock.install({ time: START_TIME });
    await page.route('**', (route) =>
      route.fulfill({ contentType: 'text/html', body: `<script>${bundle.text}</script>` }),
    );
    await page.goto('/');

    await use({
      ...notifications,
      push: createRemotePush(page),
      startTime: START_TIME,
      advanceTime: (ms) => page.clock.runFor(ms),
      denyPermission: () => context.clearPermissions().then(() => context.grantPermissions([])),
      async subscribeToTaps() {
        const counter = await page.evaluateHandle(() => ({ tapCount: 0 }));
        await counter.evaluate((counter) => void window.push.onTap(() => counter.tapCount++));
        return () => counter.evaluate(({ tapCount }) => tapCount);
      },
    });
  },
});

for (const [name, check] of Object.entries(PUSH_SERVICE_CONTRACT)) test(name, ({ rig }) => check(rig, expect));
