import fc from 'fast-check';
import { test } from 'vitest';
import { anyHistory, checkHistory } from '../support/simulation/simulation';

const HISTORY_COUNT = Number(process.env.HISTORIES ?? 200);
const NO_TIMEOUT = 0;

test(
  'three devices converge on every saved change, through any sequence of faults',
  () => fc.assert(fc.asyncProperty(anyHistory, checkHistory), { numRuns: HISTORY_COUNT }),
  NO_TIMEOUT,
);
