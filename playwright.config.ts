import { defineConfig } from '@playwright/test';
import { LOCAL } from './dev/addresses';
import { LAUNCH_OPTIONS, PHONE } from './test/browser/support/chromium';

const CONSOLE = 'console*.spec.ts';
const RELEASE = 'release*.spec.ts';

// `npm test` starts the servers and chooses the projects.
export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: LOCAL.app,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testIgnore: CONSOLE },
    { name: 'console', testMatch: CONSOLE, fullyParallel: false, workers: 1 },
    { name: 'attached', testIgnore: [CONSOLE, RELEASE], use: { attached: true } },
  ],
});
