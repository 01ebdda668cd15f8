import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import axios from 'axios';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { UnsecuredJWT } from 'jose';
import { createAdminClient } from '../../../admin/client';
import { LOOPBACK } from '../../../dev/addresses';
import { DEV_MEDIA_TOKEN_SECRET } from '../../../dev/mediaTokenSecret';
import { EMULATOR_ENV } from '../../../dev/run/emulators';
import { setEditor } from '../../../functions/commands/roles';
import { createApi } from '../../../functions/src/api';
import { clearFirestore } from '../../stack/firestore';

Object.assign(process.env, EMULATOR_ENV);

/** Cloud Functions parses bodies like this before it calls the API. Unlike its emulator, it adds nothing else. */
function platformAround(api) {
  const parsing = { limit: '32mb', verify: (request, _response, bytes) => (request.rawBody = bytes) };
  return express()
    .disable('etag')
    .use(express.json(parsing), express.raw({ ...parsing, type: '*/*' }), (request, response) =>
      api(request, response),
    );
}

/** Has the form of the Auth emulator's own tokens, which it issues only for the project that it was started with. */
export function tokenFor(projectId, { uid, email }, claims = {}) {
  const now = Math.ceil(Date.now() / 1000);
  return new UnsecuredJWT({
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: uid,
    iat: now,
    auth_time: now,
    exp: now + 3600,
    email,
    name: 'Learner',
    firebase: { sign_in_provider: 'google.com' },
    ...claims,
  }).encode();
}

/** The API in this process, on a project of its own in the running emulators, with a store and a mailbox in memory. */
export async function startTestServer() {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const [db, auth] = [getFirestore(app), getAuth(app)];
  const store = new Map();
  const mailbox = [];
  const missingMediaIds = new Set();
  const backend = {
    timeoutsMs: { learner: 60_000, admin: 60_000 },
    db,
    auth,
    getMediaTokenSecret: () => DEV_MEDIA_TOKEN_SECRET,
    now: () => Date.now(),
    verifier: { verify: async (receipt) => store.get(receipt) ?? null },
    mail: { send: async (mail) => void mailbox.push(mail) },
    mediaHost: { hasMedia: async (mediaId) => !missingMediaIds.has(mediaId) },
  };
  const listener = platformAround(createApi(backend)).listen(0, LOOPBACK);
  await once(listener, 'listening');
  const url = `http://${LOOPBACK}:${listener.address().port}`;

  const callerWith = (token) =>
    axios.create({ baseURL: url, validateStatus: null, headers: token ? { Authorization: `Bearer ${token}` } : {} });

  async function learner(uid = randomUUID()) {
    const { email } = await auth.createUser({ uid, email: `${uid}@example.com` });
    const token = tokenFor(projectId, { uid, email });
    const http = callerWith(token);
    return { uid, email, token, http, sync: async (body = {}) => (await http.post('/sync', body)).data };
  }

  async function editor() {
    const account = await learner();
    await setEditor(app, account.email, true);
    return { ...account, admin: createAdminClient(url, async () => account.token) };
  }

  async function stop() {
    listener.close().closeAllConnections();
    await clearFirestore(projectId);
    await db.terminate();
    await deleteApp(app);
  }

  return {
    projectId,
    app,
    db,
    auth,
    backend,
    store,
    mailbox,
    missingMediaIds,
    url,
    guest: callerWith(null),
    callerWith,
    learner,
    editor,
    stop,
  };
}
