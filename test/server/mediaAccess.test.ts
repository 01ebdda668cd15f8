import { expect } from 'vitest';
import { fetchFreeMediaIds } from '../../dev/server/mediaGuard';
import { DAY_MS } from '../../src/domain/days';
import { startStandIns } from '../dev/standIns';
import { createAuthoredExercise, createSubscription } from '../support/builders';
import { buildCreateRequests, editExercise } from './support/admin';
import { summarizeError, test } from './support/serverTest';

async function getMediaStatus(server, mediaId, token) {
  const { http } = await startStandIns({ listFreeMediaIds: () => fetchFreeMediaIds(server.url) });
  return (await http.get(`/media/${mediaId}`, { params: { token } })).status;
}

const setStoreSubscription = (server, overrides) =>
  server.store.set('bought', { subscriptionId: 'store/bought', ...createSubscription(overrides) });

async function subscribe(server, learner, overrides = {}) {
  setStoreSubscription(server, overrides);
  await learner.http.post('/entitlement/verify', { receipt: 'bought' });
}

test('a subscriber’s token opens a premium file', async ({ server, learner }) => {
  await subscribe(server, learner);
  const { token } = (await learner.http.get('/media-token')).data;

  expect(await getMediaStatus(server, 'video-plie', token)).toBe(200);
});

test('an editor’s token opens an unpublished file', async ({ server, editor }) => {
  expect(await getMediaStatus(server, 'video-plie', await editor.admin.getMediaToken())).toBe(200);
});

test('an account without a subscription gets no token', async ({ learner }) => {
  expect(summarizeError(await learner.http.get('/media-token'))).toEqual([403, 'forbidden']);
});

test.for(['expired', 'refunded', 'onHold'])(
  'a subscription that the store now reports as %s gets no token',
  async (status, { server, learner }) => {
    await subscribe(server, learner);
    setStoreSubscription(server, { status });

    expect(summarizeError(await learner.http.get('/media-token'))).toEqual([403, 'forbidden']);
  },
);

test.for([
  [2, 200],
  [4, 503],
])(
  'a renewal that the store has not confirmed for %i days gets %i',
  async ([dayCount, expected], { server, learner }) => {
    await subscribe(server, learner, { expiresAt: new Date(Date.now() - dayCount * DAY_MS).toISOString() });
    server.backend.verifier = { verify: () => Promise.reject(new Error('The store is down')) };

    expect((await learner.http.get('/media-token')).status).toBe(expected);
  },
);

test('a video needs a token until its exercise is published as free', async ({ server, editor: { admin } }) => {
  await admin.save('exercises', buildCreateRequests(createAuthoredExercise({ id: 'plie' })));
  await admin.publish();
  await editExercise(admin, 'plie', { isFree: true });
  expect(await getMediaStatus(server, 'video-plie')).toBe(401);

  await admin.publish();

  expect(await getMediaStatus(server, 'video-plie')).toBe(200);
});
