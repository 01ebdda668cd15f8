import { test as base } from 'vitest';
import { startTestServer } from './testServer';

/** Each test gets an empty project, and a learner or an editor if it asks for one. */
export const test = base.extend({
  async server({}, use) {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },
  learner: async ({ server }, use) => use(await server.learner()),
  editor: async ({ server }, use) => use(await server.editor()),
});

/** Returns `[status, code]`, followed by the invalid field if the response names one. */
export function summarizeError({ status, data }) {
  return [status, data.error?.code, data.error?.field].filter(Boolean);
}
