import { defineConfig } from 'vitest/config';
import { SlowFilesFirstSequencer } from './test/support/SlowFilesFirstSequencer';

export default defineConfig({
  test: {
    setupFiles: ['test/support/seed.ts'],
    sequence: { sequencer: SlowFilesFirstSequencer },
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
      {
        extends: true,
        // Each test has its own API instance and emulator project, so the files can share their imported modules.
        test: { name: 'server', include: ['test/server/**/*.test.ts'], fileParallelism: false, isolate: false },
      },
      { extends: true, test: { name: 'prebuild', include: ['test/release/prebuild.test.ts'] } },
    ],
  },
});
