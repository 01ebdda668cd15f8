import { expect } from 'vitest';
import { createLog } from '../support/builders';
import { test } from './support/serverTest';

test('a sync response is compressed, so that a page of history arrives before the timeout', async ({ learner }) => {
  const { headers } = await learner.http.post('/sync', { logs: [createLog()] }, { decompress: false });
  expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
});
