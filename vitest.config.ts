import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['test/support/seed.ts'],
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          maxWorkers: '100%',
          include: ['test/{domain,state,services,content,media,dev,console,scripts}/**/*.test.ts'],
        },
      },
      { extends: true, test: { name: 'server', include: ['test/server/**/*.test.ts'], fileParallelism: false } },
      { extends: true, test: { name: 'prebuild', include: ['test/release/prebuild.test.ts'] } },
    ],
  },
});
