import { describe, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../../src/domain/days';
import { MEDIA_TOKEN_LIFETIME_MS } from '../../src/domain/mediaAccess';
import { signOut } from '../../src/state/actions/account';
import { requestDownload } from '../../src/state/actions/downloads';
import { getMediaToken } from '../../src/state/actions/mediaToken';
import { flushPromises } from '../support/fakeDevice';
import { createFakeMediaStore } from '../support/fakeMediaStore';
import { launchWithBilling } from '../support/launchWithBilling';

const FREE_ID = 'video-step-1';
const PREMIUM_ID = 'video-premium';
const HOUR_MS = 60 * MINUTE_MS;

async function launchWithMedia(options = {}) {
  const media = createFakeMediaStore();
  const app = await launchWithBilling({ media, ...options });
  return Object.assign(app, {
    media,
    tokenRoute: vi.spyOn(app.server, 'getMediaToken'),
    getToken: (mediaId = PREMIUM_ID) => app.dispatch(getMediaToken([mediaId])),
    shiftClock: (offsetMs) => app.phone.clock.set(app.phone.clock.now() + offsetMs),
    stallNetwork: () => (app.phone.network = () => new Promise(() => {})),
  });
}

async function launchSubscribed() {
  const app = await launchWithMedia();
  await app.buyPlan();
  return app;
}

test.each([
  ['a guest', { signedIn: false }],
  ['an account without Premium', {}],
])('%s requests no token', async (_, options) => {
  const app = await launchWithMedia(options);
  expect(await app.getToken()).toBeNull();
  expect(app.tokenRoute).not.toHaveBeenCalled();
});

test('a purchase fetches a token before any file needs it', async () => {
  const app = await launchSubscribed();
  app.stallNetwork();
  expect(await app.getToken()).toBe('media-token-1');
});

test('one request serves many files', async () => {
  const app = await launchSubscribed();
  await app.getToken();
  await app.getToken();
  expect(app.tokenRoute).toHaveBeenCalledOnce();
});

test('a download is given the token', async () => {
  const app = await launchSubscribed();
  const download = vi.spyOn(app.media, 'download');
  await app.dispatch(requestDownload({ kind: 'exercise', id: 'step-2' }));
  expect(download).toHaveBeenCalledWith('step-2', expect.objectContaining({ token: 'media-token-1' }));
});

test.each([HOUR_MS, -HOUR_MS])(
  'a token is renewed in the background when the clock has moved %i ms',
  async (offsetMs) => {
    const app = await launchSubscribed();
    app.shiftClock(offsetMs);
    expect([await app.getToken(), await app.getToken()]).toEqual(['media-token-1', 'media-token-2']);
  },
);

describe('after a token has expired', () => {
  async function launchWithExpiredToken() {
    const app = await launchSubscribed();
    app.shiftClock(MEDIA_TOKEN_LIFETIME_MS);
    return app;
  }

  test('premium files wait for one new token', async () => {
    const app = await launchWithExpiredToken();
    expect(await Promise.all([app.getToken(), app.getToken()])).toEqual(['media-token-2', 'media-token-2']);
  });

  test('a free file does not wait for the server', async () => {
    const app = await launchWithExpiredToken();
    app.stallNetwork();
    expect(await app.getToken(FREE_ID)).toBeNull();
  });

  test('a failed request is repeated for the next file', async () => {
    const app = await launchWithExpiredToken();
    app.phone.online = false;
    expect(await app.getToken()).toBeNull();
    app.phone.online = true;
    expect(await app.getToken()).toBe('media-token-2');
  });

  test('a response that arrives after a change of account is discarded', async () => {
    const app = await launchWithExpiredToken();
    let respond;
    app.tokenRoute.mockReturnValueOnce(new Promise((resolve) => (respond = resolve)));
    await app.getToken(FREE_ID);
    await app.switchAccount('other');

    respond({ ok: true, value: 'late-token' });
    await flushPromises();

    expect(await app.getToken()).toBeNull();
  });
});

describe('when the subscription ends during a class', () => {
  async function launchLapsed() {
    const app = await launchSubscribed();
    app.billing.setStatus('expired');
    app.shiftClock(HOUR_MS);
    await app.getToken();
    expect(app.getAccess()).toBe('locked');
    return app;
  }

  test('the remaining files still get the token', async () => {
    expect(await (await launchLapsed()).getToken()).toBe('media-token-1');
  });

  test('the refused renewal is not repeated', async () => {
    const app = await launchLapsed();
    app.tokenRoute.mockClear();
    await app.getToken();
    expect(app.tokenRoute).not.toHaveBeenCalled();
  });

  test('the token is still there after a relaunch four hours later', async () => {
    const app = await launchLapsed();
    app.shiftClock(4 * HOUR_MS);
    await app.relaunch();
    expect(await app.getToken()).toBe('media-token-1');
  });
});

test('signing out discards the token', async () => {
  const app = await launchSubscribed();
  await app.dispatch(signOut());
  expect(await app.getToken()).toBeNull();
});
