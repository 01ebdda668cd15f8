import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { defineSecret } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { sweepDeletions } from './accounts/deletion';
import { createApi } from './api';
import type { Backend } from './backend';
import { createPageServer } from './pages';
import type { Adapters } from './ports';

const region = 'europe-west1';
const mediaTokenSecret = defineSecret('MEDIA_TOKEN_SECRET');

/** Below the app's timeout of 12 s, and the function's of 60 s. */
const TIMEOUTS_MS = { learner: 10_000, admin: 55_000 };

export function createFunctions(adapters: Adapters, app = initializeApp()) {
  const backend: Backend = {
    ...adapters,
    db: getFirestore(app),
    auth: getAuth(app),
    getMediaTokenSecret: () => mediaTokenSecret.value(),
    now: Date.now,
    timeoutsMs: TIMEOUTS_MS,
  };
  return {
    // The API answers CORS itself. Unless that is said here, the emulator answers for it and production does not.
    api: onRequest({ region, memory: '1GiB', cors: false, secrets: [mediaTokenSecret] }, createApi(backend)),
    account: onRequest({ region, cors: false }, createPageServer('account')),
    editors: onRequest({ region, cors: false }, createPageServer('console')),
    sweepDeletions: onSchedule({ region, schedule: 'every 60 minutes', timeoutSeconds: 540 }, () =>
      sweepDeletions(backend),
    ),
  };
}
