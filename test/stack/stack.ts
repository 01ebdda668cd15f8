import { rm } from 'node:fs/promises';
import type { RequestHandler } from 'express';
import { startBackend } from '../../dev/run/backend';
import type { Run } from '../../dev/run/command';
import { inRoot } from '../../dev/run/paths';
import { BACKEND_CHECKS, createPortCheck } from '../../dev/run/prerequisites';
import { chromiumCheck } from '../browser/support/chromium';
import { ENTRIES } from './webExport';

/** Emptied before each run, and left afterwards for its logs. */
const DATA_DIRECTORY = inRoot('.cache/stack');

export const BROWSER_STACK_CHECKS = [
  chromiumCheck,
  ...BACKEND_CHECKS,
  ...Object.entries(ENTRIES).map(([name, { port }]) => createPortCheck(port, `the ${name} app`)),
];

/** The emulators and the stand-in server, with no data. */
export async function startEmptyBackend(run: Run, media: RequestHandler) {
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
  await startBackend(run, DATA_DIRECTORY, media);
}
