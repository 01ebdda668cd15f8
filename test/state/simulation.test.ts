import fc from 'fast-check';
import { test } from 'vitest';
import { checkHistory, histories } from '../support/syncSimulation';

const HISTORIES = Number(process.env.HISTORIES ?? 300);
const NO_TIMEOUT = 0;

test(
  'through any faults no log is lost, doubled or in the wrong account, one goal at most is active, and three devices agree',
  () => fc.assert(fc.asyncProperty(histories, checkHistory), { numRuns: HISTORIES }),
  NO_TIMEOUT,
);
