import { createHash } from 'node:crypto';
import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { LOCAL } from '../../dev/addresses';
import devApp from '../../dev/app.config';
import { startStandIns } from './standIns';

const VERIFIER = 'a-secret-that-only-the-phone-knows';
const CLIENT = { client_id: LOCAL.signIn.google.clientId, state: 'the-state' };
const BROWSER = { ...CLIENT, redirect_uri: LOCAL.app, response_type: 'id_token', nonce: 'the-nonce' };
const PHONE = {
  ...CLIENT,
  redirect_uri: `${devApp.android.package}:/oauthredirect`,
  response_type: 'code',
  code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
  code_challenge_method: 'S256',
};

const choose = (http, params, email = 'learner@example.com') =>
  http.post('/openid/authorize', new URLSearchParams({ email }), { params });

async function grantedCode() {
  const { http } = await startStandIns();
  const { location } = (await choose(http, PHONE)).headers;
  expect(location.split('?')[0]).toBe(PHONE.redirect_uri);
  const exchange = { ...PHONE, grant_type: 'authorization_code', code: new URL(location).searchParams.get('code') };
  return (code_verifier) => http.post('/openid/token', new URLSearchParams({ ...exchange, code_verifier }));
}

test('a browser gets its state back, with a token that names the account and the nonce', async () => {
  const { headers } = await choose((await startStandIns()).http, BROWSER);
  const answer = new URLSearchParams(new URL(headers.location).hash.slice(1));
  expect(answer.get('state')).toBe('the-state');
  expect(decodeJwt(answer.get('id_token'))).toMatchObject({ email: 'learner@example.com', nonce: 'the-nonce' });
});

test('a phone can exchange its code once', async () => {
  const exchange = await grantedCode();
  expect(decodeJwt((await exchange(VERIFIER)).data.id_token)).toMatchObject({ name: 'New learner' });
  expect((await exchange(VERIFIER)).data).toEqual({ error: 'invalid_grant' });
});

test('a code is worth nothing with the wrong verifier', async () => {
  const exchange = await grantedCode();
  expect((await exchange('another-secret')).data).toEqual({ error: 'invalid_grant' });
});

test.each([
  ['redirect_uri', { ...BROWSER, redirect_uri: 'http://elsewhere.example' }],
  ['nonce', { ...BROWSER, nonce: undefined }],
  ['code_challenge', { ...PHONE, code_challenge: undefined }],
  ['email', BROWSER, 'someone@example.org'],
])('a sign-in with a wrong or missing %s is refused by name', async (field, params, email?) => {
  const { status, data } = await choose((await startStandIns()).http, params, email);
  expect([status, data.error.split(':')[0]]).toEqual([400, field]);
});
