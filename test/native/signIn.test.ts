import { createHash } from 'node:crypto';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { deleteApp, getApps } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { createFirebaseAuth } from '../../src/services/auth/firebaseAuth';

// expo-auth-session, expo-crypto's JavaScript and Firebase's React Native build are real. The rest is faked.
jest.mock('expo-application', () => ({ applicationId: 'app.aplomb.ballet' }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));
jest.mock('expo-crypto/build/ExpoCrypto', () => require('./support/fakeCrypto').fakeCryptoModule);
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => require('./support/fakeCrypto').fakeAesModule);
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(), maybeCompleteAuthSession() {} }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: async (name) => keychain.get(name)?.value ?? null,
    setItemAsync: async (name, value, options) => void keychain.set(name, { value, ...options }),
  };
});

// Firebase leaves its 60-second timeout running after a failed request, which would keep Jest from exiting.
jest.useFakeTimers();

const UID = 'learner-uid';
const EMAIL = 'learner@example.com';
const REFRESH_TOKEN = 'secret-refresh-token';
const ID_TOKEN = `header.${Buffer.from(JSON.stringify({ sub: UID, iat: 0, exp: 3600 })).toString('base64url')}.signature`;
const SETTINGS = {
  firebase: { apiKey: 'key' },
  google: {
    clientId: 'client',
    authorizationEndpoint: 'https://provider.test/authorize',
    tokenEndpoint: 'https://provider.test/token',
  },
};

const getAuthorizationQuery = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;

function redirectWith(params) {
  openAuthSessionAsync.mockImplementation(async (_url, redirectUri) => {
    const query = new URLSearchParams({ state: getAuthorizationQuery().get('state'), ...params });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

function exchangeCode(form) {
  const query = getAuthorizationQuery();
  const isValid =
    form.get('code') === 'valid-code' &&
    form.get('redirect_uri') === query.get('redirect_uri') &&
    createHash('sha256').update(form.get('code_verifier')).digest('base64url') === query.get('code_challenge');
  return isValid ? { access_token: 'unused', id_token: 'google-id-token' } : { error: 'invalid_grant' };
}

function getResponseBody(url, body) {
  if (url.startsWith(SETTINGS.google.tokenEndpoint)) return exchangeCode(new URLSearchParams(body));
  if (url.includes('accounts:lookup')) return { users: [{ localId: UID, email: EMAIL }] };
  if (url.includes('accounts:signInWithIdp') && body.includes('id_token=google-id-token')) {
    return { localId: UID, idToken: ID_TOKEN, refreshToken: REFRESH_TOKEN, expiresIn: '3600' };
  }
  throw new Error(`Unexpected request to ${url}`);
}

/** Creates the service as a new app process would. */
async function launchAuth() {
  await Promise.all(getApps().map(deleteApp));
  return createFirebaseAuth(SETTINGS);
}

const signIn = async () => (await launchAuth()).signIn();
const getTokenAfterRelaunch = async (uid = UID) => (await launchAuth()).idToken(uid);
const dumpStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

function restoreToNewDevice() {
  for (const [name, item] of keychain) if (item.keychainAccessible === 'thisDeviceOnly') keychain.delete(name);
}

beforeEach(async () => {
  keychain.clear();
  await AsyncStorage.clear();
  redirectWith({ code: 'valid-code' });
  global.fetch = jest.fn(async (url, { body }) => Response.json(getResponseBody(url, body)));
});

describe('signing in', () => {
  test('exchanges the code with PKCE for a Firebase account', async () => {
    expect(await signIn()).toEqual({ ok: true, account: { uid: UID, email: EMAIL, displayName: null } });
  });

  test('redirects to the scheme of the application id', async () => {
    await signIn();
    expect(getAuthorizationQuery().get('redirect_uri')).toBe('app.aplomb.ballet:/oauthredirect');
  });

  test.each(['cancel', 'dismiss'])('is cancelled when the browser reports %s', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });
    expect(await signIn()).toEqual({ ok: false, failure: 'cancelled' });
  });

  test.each([
    ['an error', { error: 'access_denied' }],
    ['the state of another request', { code: 'valid-code', state: 'other' }],
    ['a code that the provider rejects', { code: 'expired-code' }],
  ])('fails when the redirect carries %s', async (_, params) => {
    redirectWith(params);
    expect(await signIn()).toEqual({ ok: false, failure: 'failed' });
  });

  test('fails offline', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    expect(await signIn()).toEqual({ ok: false, failure: 'failed' });
  });
});

describe('the stored session', () => {
  beforeEach(signIn);

  test('survives a relaunch without a network', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    expect(await getTokenAfterRelaunch()).toBe(ID_TOKEN);
  });

  test('gives no token for another account', async () => {
    expect(await getTokenAfterRelaunch('other-uid')).toBeNull();
  });

  test('is removed by signing out', async () => {
    await (await launchAuth()).signOut();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('is in AsyncStorage without a readable refresh token', async () => {
    expect(await dumpStorage()).toContain('firebase:authUser');
    expect(await dumpStorage()).not.toContain(REFRESH_TOKEN);
  });

  test('is signed out on a device restored from a backup', async () => {
    restoreToNewDevice();
    expect(await getTokenAfterRelaunch()).toBeNull();
  });

  test('is replaced by a new sign-in on a restored device', async () => {
    restoreToNewDevice();
    await signIn();
    expect(await getTokenAfterRelaunch()).toBe(ID_TOKEN);
  });

  describe('in the plain text of format 1', () => {
    beforeEach(async () => {
      const [key] = await AsyncStorage.getAllKeys();
      await AsyncStorage.setItem(key, JSON.stringify(getAuth().currentUser));
      keychain.clear();
    });

    test('stays signed in', async () => {
      expect(await getTokenAfterRelaunch()).toBe(ID_TOKEN);
    });

    test('is encrypted by the first launch, even offline', async () => {
      fetch.mockRejectedValue(new TypeError('Network request failed'));
      await getTokenAfterRelaunch();
      expect(await dumpStorage()).not.toContain(REFRESH_TOKEN);
    });
  });
});
