import { UnsecuredJWT } from 'jose';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MEDIA_TOKEN_AUDIENCE } from '../../functions/src/mediaToken';
import { MINUTE_MS } from '../../src/domain/days';
import { MEDIA_TOKEN_LIFETIME_MS } from '../../src/domain/mediaAccess';
import { signDevMediaToken } from '../support/mediaToken';
import { startStandIns } from './standIns';

async function startMediaHost() {
  const listFreeMediaIds = vi.fn().mockResolvedValue(['video-free']);
  const { http } = await startStandIns({ listFreeMediaIds });
  const getStatus = async (mediaId, token) => (await http.get(`/media/${mediaId}`, { params: { token } })).status;
  return { listFreeMediaIds, getStatus };
}

const INVALID_TOKENS = [
  ['an expired token', () => signDevMediaToken({ ageMs: MEDIA_TOKEN_LIFETIME_MS })],
  ['a token signed with another secret', () => signDevMediaToken({ secret: 'x'.repeat(32) })],
  ['an unsigned token', () => new UnsecuredJWT().setAudience(MEDIA_TOKEN_AUDIENCE).setExpirationTime('1h').encode()],
];

describe('a premium file', () => {
  test('gets 401 without a token', async () => {
    expect(await (await startMediaHost()).getStatus('video-premium')).toBe(401);
  });

  test.each(INVALID_TOKENS)('gets 403 with %s', async (_, createToken) => {
    expect(await (await startMediaHost()).getStatus('video-premium', await createToken())).toBe(403);
  });

  test('is served until its token expires', async () => {
    const token = await signDevMediaToken({ ageMs: MEDIA_TOKEN_LIFETIME_MS - MINUTE_MS });
    expect(await (await startMediaHost()).getStatus('video-premium', token)).toBe(200);
  });
});

describe('a free file', () => {
  test.each([['no token', () => undefined], ...INVALID_TOKENS])('is served with %s', async (_, createToken) => {
    expect(await (await startMediaHost()).getStatus('video-free', await createToken())).toBe(200);
  });

  test('is served as soon as it is published', async () => {
    const { listFreeMediaIds, getStatus } = await startMediaHost();
    await getStatus('video-free');
    listFreeMediaIds.mockResolvedValue(['video-new']);
    expect(await getStatus('video-new')).toBe(200);
  });

  test.each([
    [200, MEDIA_TOKEN_LIFETIME_MS - MINUTE_MS],
    [401, MEDIA_TOKEN_LIFETIME_MS],
  ])('gets %i when it left the list %i ms ago', async (expectedStatus, elapsedMs) => {
    const { listFreeMediaIds, getStatus } = await startMediaHost();
    await getStatus('video-free');
    listFreeMediaIds.mockResolvedValue(['video-new']);
    await getStatus('video-new');

    vi.setSystemTime(Date.now() + elapsedMs);
    onTestFinished(() => vi.useRealTimers());

    expect(await getStatus('video-free')).toBe(expectedStatus);
  });
});

test('serving many files calls the API once', async () => {
  const { listFreeMediaIds, getStatus } = await startMediaHost();
  await Promise.all([getStatus('video-free'), getStatus('video-free')]);
  await getStatus('video-free');
  await getStatus('video-premium', await signDevMediaToken());
  expect(listFreeMediaIds).toHaveBeenCalledOnce();
});

test('no token is signed with a short secret', async () => {
  await expect(signDevMediaToken({ secret: 'x'.repeat(31) })).rejects.toThrow('MEDIA_TOKEN_SECRET');
});
