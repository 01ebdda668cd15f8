import { rm } from 'node:fs/promises';
import axios from 'axios';
import type { RequestHandler } from 'express';
import { PROJECT_ID } from '../../dev/addresses';
import { startBackend } from '../../dev/run/backend';
import type { Run } from '../../dev/run/command';
import { EMULATOR_ENV } from '../../dev/run/emulators';
import { inRoot } from '../../dev/run/paths';
import { BACKEND_CHECKS, freePort } from '../../dev/run/prerequisites';
import { chromiumCheck } from '../browser/support/chromium';
import { ENTRIES } from './webExport';

/** Emptied before each run, and left afterwards for its logs. */
const DATA_DIRECTORY = inRoot('.cache/stack');

export const BROWSER_STACK_CHECKS = [
  chromiumCheck,
  ...BACKEND_CHECKS,
  ...Object.entries(ENTRIES).map(([name, { port }]) => freePort(port, `the ${name} app`)),
];

/** The emulators and the stand-in server, with no data. */
export async function startEmptyBackend(run: Run, media: RequestHandler) {
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
  await startBackend(run, DATA_DIRECTORY, media);
}

export async function clearFirestore() {
  const emulator = `http://${EMULATOR_ENV.FIRESTORE_EMULATOR_HOST}/emulator/v1`;
  await axios.delete(`${emulator}/projects/${PROJECT_ID}/databases/(default)/documents`);
}
